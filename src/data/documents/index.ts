import type { Database } from '@/data/common/sql';

import { DocsRepo } from './DocsRepo';

export interface DocumentRepos {
  docs: DocsRepo;
}

export function documentRepos(db: Database): DocumentRepos {
  return { docs: new DocsRepo(db) };
}
