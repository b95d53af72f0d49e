import type { Database } from '@/data/common/sql';

export class CostsRepo {
  constructor(private readonly db: Database) {}
}
