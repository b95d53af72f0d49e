import { found } from '@/domain/common/refusal';
import type { Id } from '@/domain/common/types';
import type { ReceiptFilter } from '@/domain/receipts/types';
import { api, paging, reading } from '@/store/api';

export const receiptsApi = api.injectEndpoints({
  endpoints: (build) => ({
    receipt: build.query(
      reading(({ records }, id: Id) =>
        records.read(async ({ receipts }) => found(await receipts.find(id), 'receipt')),
      ),
    ),
    receipts: build.infiniteQuery(
      paging(({ records }, filter: ReceiptFilter, page) =>
        records.read(({ receiptList }) => receiptList.list(filter, page)),
      ),
    ),
  }),
});

export const { useReceiptQuery, useReceiptsInfiniteQuery } = receiptsApi;
