import type { Database } from '@/data/common/sql';

export class TripsRepo {
  constructor(private readonly db: Database) {}
}
