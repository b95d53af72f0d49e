import type { Database } from '@/data/common/sql';

export class ExportsRepo {
  constructor(private readonly db: Database) {}
}
