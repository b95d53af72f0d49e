// What counts in an export, written once for the screen's figures and the files' rows.
import { isNull, sql } from 'drizzle-orm';

import { materialEntries } from '@/data/costing/tables';
import { documents } from '@/data/documents/tables';

/** A material that has a receipt is exported as that receipt. */
export const HAS_NO_RECEIPT = isNull(materialEntries.receiptId);

// The plus keeps SQLite on the index of dates, where it would otherwise sort every invoice.
export const IS_ISSUED_INVOICE = sql`+${documents.type} = 'invoice' and ${documents.status} <> 'draft'`;
