import type { Database } from '@/data/common/sql';

export class OverviewRepo {
  constructor(private readonly db: Database) {}
}
