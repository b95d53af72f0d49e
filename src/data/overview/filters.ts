import { and, inArray, sql, type SQL } from 'drizzle-orm';

import { within } from '@/data/common/sql';
import { documents } from '@/data/documents/tables';
import { searchWords } from '@/domain/common/search';
import { OWING_STATUSES } from '@/domain/documents/status';
import type { AsOf, ListFilter } from '@/domain/overview/types';

const { type, status, dueDate, settledOn, totalMinor, paidMinor } = documents;

// A part payment makes a late invoice part paid, so only its due date says whether it is late.
const OWED = sql`${type} = 'invoice' and ${inArray(status, [...OWING_STATUSES])}`;

/** The one definition of each filter, so that a tile and the list that it opens cannot disagree. */
export function passes(filter: ListFilter, { today, period }: AsOf): SQL {
  switch (filter) {
    case 'quoted':
      return sql`${type} = 'quote' and ${status} = 'sent'`;
    case 'unpaid':
      return sql`${OWED} and ${dueDate} >= ${today}`;
    case 'overdue':
      return sql`${OWED} and ${dueDate} < ${today}`;
    case 'paid':
      return sql`${status} = 'paid' and ${within(settledOn, period)}`;
    case 'paidEarlier':
      return sql`${status} = 'paid' and ${settledOn} < ${period.from}`;
    default:
      return sql`${status} = ${filter}`;
  }
}

/** What each document adds to its tile: the balance while it is owed, and otherwise its total. */
export function worth(filter: ListFilter): SQL {
  return filter === 'unpaid' || filter === 'overdue' ? sql`${totalMinor} - ${paidMinor}` : sql`${totalMinor}`;
}

/** Every word is in the document's number, its job or its client. */
export function matches(search: string): SQL | undefined {
  const holds = (word: string): SQL => sql`(
    instr(lower(number), ${word}) > 0
    or job_id in (select id from jobs where instr(search_text, ${word}) > 0)
    or client_id in (select id from clients where instr(search_text, ${word}) > 0)
  )`;
  return and(...searchWords(search).map(holds));
}
