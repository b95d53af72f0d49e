import { api, paging, reading } from '@/store/api';

import {
  listCostedJobs,
  listJobRows,
  loadJobOverview,
  loadLabour,
  loadLastRate,
  loadMaterial,
} from './loaders';
import { loadCostsToPull } from './pull';

export const costingApi = api.injectEndpoints({
  endpoints: (build) => ({
    costedJobs: build.infiniteQuery(paging(listCostedJobs)),
    jobOverview: build.query(reading(loadJobOverview)),
    jobRows: build.infiniteQuery(paging(listJobRows)),
    lastRate: build.query(reading(loadLastRate)),
    labour: build.query(reading(loadLabour)),
    material: build.query(reading(loadMaterial)),
    costsToPull: build.query(reading(loadCostsToPull)),
  }),
});

export const {
  useCostedJobsInfiniteQuery,
  useJobOverviewQuery,
  useJobRowsInfiniteQuery,
  useLastRateQuery,
  useLabourQuery,
  useMaterialQuery,
  useCostsToPullQuery,
} = costingApi;
