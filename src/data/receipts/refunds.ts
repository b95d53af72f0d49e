import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { receipts } from './tables';

/** A refund is stored as a positive amount, and counts against what was spent. */
export function negativeIfRefund(amount: SQLWrapper): SQL<number> {
  return sql`iif(${receipts.isRefund}, -${amount}, ${amount})`;
}
