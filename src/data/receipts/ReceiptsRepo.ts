import type { Database } from '@/data/common/sql';

export class ReceiptsRepo {
  constructor(private readonly db: Database) {}
}
