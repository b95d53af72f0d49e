import type { Connection } from '@/data/common/connection';

import { AmountsRepo } from './AmountsRepo';
import { BackupRepo } from './BackupRepo';

export interface BackupRepos {
  backup: BackupRepo;
  amounts: AmountsRepo;
}

export function backupRepos(connection: Connection): BackupRepos {
  return { backup: new BackupRepo(connection), amounts: new AmountsRepo(connection) };
}
