import { found } from '@/domain/common/refusal';
import type { Id } from '@/domain/common/types';
import { api, paging, reading } from '@/store/api';

export const clientsApi = api.injectEndpoints({
  endpoints: (build) => ({
    client: build.query(
      reading(({ records }, id: Id) =>
        records.read(async ({ clients }) => found(await clients.find(id), 'client')),
      ),
    ),
    clients: build.infiniteQuery(
      paging(({ records }, search: string, page) =>
        records.read(({ clients }) => clients.list(search, page)),
      ),
    ),
  }),
});

export const { useClientQuery, useClientsInfiniteQuery } = clientsApi;
