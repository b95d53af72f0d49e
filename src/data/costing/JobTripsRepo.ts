import { desc, eq } from 'drizzle-orm';

import type { Database } from '@/data/common/sql';
import { trips } from '@/data/mileage/tables';
import type { Id, Page } from '@/domain/common/types';
import type { Trip } from '@/domain/mileage/types';

export class JobTripsRepo {
  constructor(private readonly db: Database) {}

  /** Newest first. */
  of(jobId: Id, { limit, offset }: Page): Promise<Trip[]> {
    return this.db
      .select()
      .from(trips)
      .where(eq(trips.jobId, jobId))
      .orderBy(desc(trips.date), desc(trips.entryNo))
      .limit(limit)
      .offset(offset);
  }
}
