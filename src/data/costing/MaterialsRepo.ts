import { and, desc, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';

import { firstOf, insertAll, upsert, type Database } from '@/data/common/sql';
import { receipts } from '@/data/receipts/tables';
import type { Id, Page } from '@/domain/common/types';
import type { MaterialEntry, MaterialWithReceipt } from '@/domain/costing/types';

import { materialEntries as materials } from './tables';

const WITH_RECEIPT = {
  ...getTableColumns(materials),
  receipt: {
    totalMinor: receipts.totalMinor,
    taxMinor: receipts.taxMinor,
    isRefund: receipts.isRefund,
    jobId: receipts.jobId,
  },
  linkedMinor: sql<number>`(select sum(cost_minor) from material_entries where receipt_id = ${receipts.id})`,
};
const EVERY_ROW: Page = { offset: 0, limit: Number.MAX_SAFE_INTEGER };

export class MaterialsRepo {
  constructor(private readonly db: Database) {}

  find(id: Id): Promise<MaterialEntry | null> {
    return firstOf(this.db.select().from(materials).where(eq(materials.id, id)));
  }

  /** Newest first. */
  ofJob(jobId: Id, page: Page): Promise<MaterialWithReceipt[]> {
    return this.withReceipts(jobId, [desc(materials.date), desc(materials.createdAt)], page);
  }

  /** Oldest first. */
  all(jobId: Id): Promise<MaterialWithReceipt[]> {
    return this.withReceipts(jobId, [sql`${materials.date}`, sql`${materials.createdAt}`], EVERY_ROW);
  }

  withoutReceipt(jobId: Id): Promise<MaterialEntry[]> {
    return this.db
      .select()
      .from(materials)
      .where(and(eq(materials.jobId, jobId), isNull(sql`+${materials.receiptId}`)));
  }

  save(entry: MaterialEntry): Promise<void> {
    return upsert(this.db, materials, entry);
  }

  addAll(entries: readonly MaterialEntry[]): Promise<void> {
    return insertAll(this.db, materials, entries);
  }

  async remove(id: Id): Promise<void> {
    await this.db.delete(materials).where(eq(materials.id, id));
  }

  private async withReceipts(
    jobId: Id,
    order: SQL[],
    { limit, offset }: Page,
  ): Promise<MaterialWithReceipt[]> {
    const rows = await this.db
      .select(WITH_RECEIPT)
      .from(materials)
      .leftJoin(receipts, eq(receipts.id, materials.receiptId))
      .where(eq(materials.jobId, jobId))
      .orderBy(...order)
      .limit(limit)
      .offset(offset);
    return rows.map(({ receipt, linkedMinor, ...entry }) => ({
      ...entry,
      receipt: receipt && { ...receipt, linkedMinor },
    }));
  }
}
