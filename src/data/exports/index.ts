import type { Database } from '@/data/common/sql';

import { ExportsRepo } from './ExportsRepo';

export interface ExportRepos {
  exports: ExportsRepo;
}

export function exportRepos(db: Database): ExportRepos {
  return { exports: new ExportsRepo(db) };
}
