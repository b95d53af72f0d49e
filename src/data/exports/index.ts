import type { Database } from '@/data/common/sql';

import { ExportExtentsRepo } from './ExportExtentsRepo';
import { ExportRowsRepo } from './ExportRowsRepo';

export interface ExportRepos {
  exportExtents: ExportExtentsRepo;
  exportRows: ExportRowsRepo;
}

export function exportRepos(db: Database): ExportRepos {
  return { exportExtents: new ExportExtentsRepo(db), exportRows: new ExportRowsRepo(db) };
}
