import type { Database } from '@/data/common/sql';

import { CostsRepo } from './CostsRepo';

export interface CostingRepos {
  costs: CostsRepo;
}

export function costingRepos(db: Database): CostingRepos {
  return { costs: new CostsRepo(db) };
}
