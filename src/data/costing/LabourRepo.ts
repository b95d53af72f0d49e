import { and, desc, eq, inArray, lt, max, sql } from 'drizzle-orm';

import { eachOf, firstOf, insertAll, upsert, type Database } from '@/data/common/sql';
import type { Day, Id, Page } from '@/domain/common/types';
import type { LabourToBill } from '@/domain/costing/pricing';
import type { LabourEntry } from '@/domain/costing/types';

import { labourEntries as labour } from './tables';

// A repeated day's rows are made within one millisecond.
const ENTRY_ORDER = sql`rowid`;

export class LabourRepo {
  constructor(private readonly db: Database) {}

  find(id: Id): Promise<LabourEntry | null> {
    return firstOf(this.db.select().from(labour).where(eq(labour.id, id)));
  }

  /** Newest first. */
  ofJob(jobId: Id, { limit, offset }: Page): Promise<LabourEntry[]> {
    return this.db
      .select()
      .from(labour)
      .where(eq(labour.jobId, jobId))
      .orderBy(desc(labour.date), desc(labour.createdAt), desc(ENTRY_ORDER))
      .limit(limit)
      .offset(offset);
  }

  /** Oldest first. */
  chargeable(jobId: Id): Promise<LabourToBill[]> {
    const { id, date, description, hours, rateMinor } = labour;
    return this.db
      .select({ id, date, description, hours, rateMinor })
      .from(labour)
      .where(and(eq(labour.jobId, jobId), eq(labour.chargeable, true)))
      .orderBy(labour.date, labour.createdAt, ENTRY_ORDER);
  }

  /** The rows of that day, and of the last day worked before it. */
  recent(jobId: Id, day: Day): Promise<LabourEntry[]> {
    const dayBefore = this.db
      .select({ date: max(labour.date) })
      .from(labour)
      .where(and(eq(labour.jobId, jobId), lt(labour.date, day)));
    return this.db
      .select()
      .from(labour)
      .where(and(eq(labour.jobId, jobId), sql`${labour.date} in (${day}, ${dayBefore})`))
      .orderBy(labour.date, labour.createdAt, ENTRY_ORDER);
  }

  /** On that job, or on any when it is null. */
  lastEntered(jobId: Id | null): Promise<LabourEntry | null> {
    return firstOf(
      this.db
        .select()
        .from(labour)
        .where(jobId === null ? undefined : eq(labour.jobId, jobId))
        .orderBy(desc(labour.createdAt))
        .limit(1),
    );
  }

  save(entry: LabourEntry): Promise<void> {
    return upsert(this.db, labour, entry);
  }

  addAll(entries: readonly LabourEntry[]): Promise<void> {
    return insertAll(this.db, labour, entries);
  }

  async remove(ids: readonly Id[]): Promise<void> {
    await this.db.delete(labour).where(inArray(labour.id, sql`(select value from ${eachOf(ids)})`));
  }
}
