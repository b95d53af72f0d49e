import { found } from '@/domain/common/refusal';
import type { Id } from '@/domain/common/types';
import type { ReceiptFilter } from '@/domain/receipts/types';
import { api, paging, reading } from '@/store/api';
import type { Services } from '@/store/services';

/** The job that the form was opened from, or else the last receipt's, unless that is deleted or archived. */
async function suggestedJob({ records, settings }: Services, openedFrom: Id | null): Promise<Id | null> {
  const id = openedFrom ?? (await settings.get('lastReceiptJob'));
  const job = id === null ? null : await records.read(({ jobs }) => jobs.find(id));
  return job && (openedFrom !== null || job.status !== 'archived') ? job.id : null;
}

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
    suggestedJob: build.query(reading(suggestedJob)),
    lastCategory: build.query(
      reading(({ records }, supplier: string) =>
        records.read(({ receipts }) => receipts.lastCategoryFor(supplier)),
      ),
    ),
    cameraDenied: build.query(reading(({ photos }) => photos.cameraDenied())),
  }),
});

export const {
  useReceiptQuery,
  useReceiptsInfiniteQuery,
  useSuggestedJobQuery,
  useLastCategoryQuery,
  useCameraDeniedQuery,
} = receiptsApi;
