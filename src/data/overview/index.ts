import type { Database } from '@/data/common/sql';

import { OverviewRepo } from './OverviewRepo';

export interface OverviewRepos {
  overview: OverviewRepo;
}

export function overviewRepos(db: Database): OverviewRepos {
  return { overview: new OverviewRepo(db) };
}
