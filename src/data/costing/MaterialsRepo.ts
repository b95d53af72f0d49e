import { and, desc, eq, getTableColumns, gt, inArray, isNull, sql } from 'drizzle-orm';

import { firstOf, insertAll, upsert, type Database } from '@/data/common/sql';
import { receipts } from '@/data/receipts/tables';
import type { Id, Page } from '@/domain/common/types';
import type { MaterialToBill } from '@/domain/costing/pricing';
import type { ListedMaterial, MaterialEntry, SharedReceipt } from '@/domain/costing/types';

import { materialEntries as materials } from './tables';

export class MaterialsRepo {
  constructor(private readonly db: Database) {}

  find(id: Id): Promise<MaterialEntry | null> {
    return firstOf(this.db.select().from(materials).where(eq(materials.id, id)));
  }

  /** Newest first. */
  ofJob(jobId: Id, { limit, offset }: Page): Promise<ListedMaterial[]> {
    return this.db
      .select({ ...getTableColumns(materials), receiptJobId: receipts.jobId })
      .from(materials)
      .leftJoin(receipts, eq(receipts.id, materials.receiptId))
      .where(eq(materials.jobId, jobId))
      .orderBy(desc(materials.date), desc(materials.createdAt))
      .limit(limit)
      .offset(offset);
  }

  /** Oldest first. */
  toBill(jobId: Id): Promise<MaterialToBill[]> {
    const { id, date, description, qty, unitCostMinor, receiptId } = materials;
    return this.db
      .select({ id, date, description, qty, unitCostMinor, receiptId })
      .from(materials)
      .where(eq(materials.jobId, jobId))
      .orderBy(date, materials.createdAt);
  }

  /** The receipts that the job's materials were bought on, where they show tax. */
  async taxedReceipts(jobId: Id): Promise<Map<Id, SharedReceipt>> {
    const { id, totalMinor, taxMinor } = receipts;
    const linked = this.db
      .select({ id: materials.receiptId })
      .from(materials)
      .where(eq(materials.jobId, jobId));
    const linkedMinor = sql<number>`(select sum(cost_minor) from ${materials} where receipt_id = ${receipts}.id)`;
    const rows = await this.db
      .select({ id, totalMinor, taxMinor, linkedMinor })
      .from(receipts)
      .where(and(inArray(id, linked), gt(taxMinor, 0), eq(receipts.isRefund, false)));
    return new Map(rows.map((receipt) => [receipt.id, receipt]));
  }

  withoutReceipt(jobId: Id): Promise<MaterialEntry[]> {
    // The plus keeps SQLite on the job's index.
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
}
