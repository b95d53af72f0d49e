import type { Database } from '@/data/common/sql';

export class BackupRepo {
  constructor(private readonly db: Database) {}
}
