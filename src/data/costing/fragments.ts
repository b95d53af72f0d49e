import { sql } from 'drizzle-orm';

/** For a document called `invoice`. The plus keeps SQLite off the index of every invoice by status. */
export const isInvoiceInForce = sql`+invoice.type = 'invoice' and invoice.status not in ('draft', 'void')`;
