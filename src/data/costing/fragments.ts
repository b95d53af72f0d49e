import { sql, type SQL } from 'drizzle-orm';

import type { Id } from '@/domain/common/types';

/** A table of any number of ids, in its `value` column, from one bound value. */
export function eachOf(ids: readonly Id[]): SQL {
  return sql`json_each(${JSON.stringify(ids)})`;
}

/** For a document called `invoice`. The plus keeps SQLite off the index of every invoice by status. */
export const isInvoiceInForce = sql`+invoice.type = 'invoice' and invoice.status not in ('draft', 'void')`;
