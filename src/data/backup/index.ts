import type { Database } from '@/data/common/sql';

import { BackupRepo } from './BackupRepo';

export interface BackupRepos {
  backup: BackupRepo;
}

export function backupRepos(db: Database): BackupRepos {
  return { backup: new BackupRepo(db) };
}
