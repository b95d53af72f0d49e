import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';

import { total, type Database } from '@/data/common/sql';
import { jobs } from '@/data/jobs/tables';
import { monthOf } from '@/domain/common/days';
import type { Minor, Month, Page } from '@/domain/common/types';
import type { ListedReceipt, ReceiptFilter } from '@/domain/receipts/types';
import { wordStartsOf } from '@/domain/receipts/words';

import { receiptMonths, receipts } from './tables';
import { rowid, rowidsWithWords } from './WordIndex';

const { id, supplier, date, totalMinor, category, isRefund, imageUri, createdAt } = receipts;
const ROW = { id, supplier, date, totalMinor, category, isRefund, imageUri, jobName: jobs.name };
const NEWEST_FIRST = sql`${date} desc, ${createdAt} desc`;
const SPENT = total(sql`iif(${isRefund}, -1, 1) * ${totalMinor}`);

// The statements below call their row of `receipt_months` "m".
const MONTH = sql`m.month`;
const IN_MONTH = sql`${date} between m.month || '-01' and m.month || '-31'`;

/** The filter apart from its search, or undefined when that lets every receipt through. */
function chosenBy(filter: ReceiptFilter): SQL | undefined {
  if (filter.jobId === undefined) return filter.category && eq(category, filter.category);
  return and(
    filter.jobId === null ? isNull(receipts.jobId) : eq(receipts.jobId, filter.jobId),
    // The plus keeps SQLite on the job's index, which holds the category too.
    filter.category && sql`+${category} = ${filter.category}`,
  );
}

const chosenInMonth = (chosen: SQL): SQL =>
  sql`select ${rowid} from ${receipts} where ${chosen} and ${IN_MONTH}`;

function matchesInMonth(starts: string[], chosen: SQL | undefined): SQL {
  const sets = [rowidsWithWords(starts, MONTH)];
  if (chosen) sets.push(chosenInMonth(chosen));
  // A block can hold other months' receipts too.
  return sql`${rowid} in (${sql.join(sets, sql` intersect `)}) and substr(${date}, 1, 7) = m.month`;
}

function rowidsOnPage(starts: string[], chosen: SQL | undefined, { limit, offset }: Page): SQL {
  const page = sql`${NEWEST_FIRST} limit ${limit} offset ${offset}`;
  if (starts.length === 0)
    return sql`select ${rowid} from ${receipts} where ${chosen ?? sql`1`} order by ${page}`;
  // A job's receipts lie in a few months, and the rest are passed over.
  const mayMatch = chosen ? sql`(select exists (${chosenInMonth(chosen)}))` : sql`1`;
  return sql`select ${rowid} from ${receiptMonths} m cross join ${receipts}
    where ${mayMatch} and ${matchesInMonth(starts, chosen)} order by m.month desc, ${page}`;
}

function monthTotal(starts: string[], chosen: SQL | undefined): SQL {
  const passing = starts.length > 0 ? matchesInMonth(starts, chosen) : chosen && and(chosen, IN_MONTH);
  return passing ? sql`(select ${SPENT} from ${receipts} where ${passing})` : sql`m.spent_minor`;
}

export class ReceiptListRepo {
  constructor(private readonly db: Database) {}

  /** Newest first. */
  async list(filter: ReceiptFilter, page: Page): Promise<ListedReceipt[]> {
    const starts = wordStartsOf(filter.search);
    const chosen = chosenBy(filter);
    const rows = await this.db
      .select(ROW)
      .from(receipts)
      .leftJoin(jobs, eq(jobs.id, receipts.jobId))
      .where(sql`${rowid} in (${rowidsOnPage(starts, chosen, page)})`)
      .orderBy(NEWEST_FIRST);
    if (rows.length === 0) return [];

    const months = JSON.stringify(rows.map((row) => monthOf(row.date)));
    const totals = new Map(
      await this.db.values<[Month, Minor]>(sql`
        select m.month, ${monthTotal(starts, chosen)} from ${receiptMonths} m
        where m.month in (select value from json_each(${months}))`),
    );
    return rows.map((row) => ({ ...row, monthTotalMinor: totals.get(monthOf(row.date)) ?? 0 }));
  }
}
