import { api, paging, reading } from '@/store/api';

import { listDocuments, loadHome } from './loaders';

export const overviewApi = api.injectEndpoints({
  endpoints: (build) => ({
    home: build.query(reading(loadHome)),
    documentList: build.infiniteQuery(paging(listDocuments)),
  }),
});

export const { useHomeQuery, useDocumentListInfiniteQuery } = overviewApi;
