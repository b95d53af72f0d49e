import { found } from '@/domain/common/refusal';
import type { Id } from '@/domain/common/types';
import type { JobFilter } from '@/domain/jobs/types';
import { api, paging, reading } from '@/store/api';

export const jobsApi = api.injectEndpoints({
  endpoints: (build) => ({
    job: build.query(
      reading(({ records }, id: Id) => records.read(async ({ jobs }) => found(await jobs.find(id), 'job'))),
    ),
    jobs: build.infiniteQuery(
      paging(({ records }, filter: JobFilter, page) => records.read(({ jobs }) => jobs.list(filter, page))),
    ),
  }),
});

export const { useJobQuery, useJobsInfiniteQuery } = jobsApi;
