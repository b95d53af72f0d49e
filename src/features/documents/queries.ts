import { api, reading } from '@/store/api';

import { suggestLines } from './lines';
import { loadDocument } from './view';

export const documentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    document: build.query(reading(loadDocument)),
    lineSuggestions: build.query(reading(suggestLines)),
  }),
});

export const { useDocumentQuery, useLineSuggestionsQuery } = documentsApi;
