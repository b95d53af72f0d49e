import { between, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/data/common/sql';
import { monthOf } from '@/domain/common/days';
import type { Month } from '@/domain/common/types';
import type { Receipt } from '@/domain/receipts/types';
import { wordsOf } from '@/domain/receipts/words';

import { receiptMonths, receipts, receiptWords } from './tables';

export const rowid = sql<number>`${receipts}.rowid`;

/** A receipt's rowid lasts as long as its row, and is a sixth of the size of its id. */
type Entry = Pick<Receipt, 'date' | 'supplier' | 'ocrText'> & { rowid: number };

const wordsIn = ({ supplier, ocrText }: Entry): string[] => wordsOf(supplier, ocrText ?? '');

/**
 * Full-text search, which the browser's SQLite lacks. It is kept month by month, so a save touches only its own
 * month, and a search works back from the newest month and stops when its page is full.
 */
export class WordIndex {
  constructor(private readonly db: Database) {}

  async add(entries: readonly Entry[]): Promise<void> {
    const months = new Map<Month, Entry[]>();
    for (const entry of entries) {
      const month = monthOf(entry.date);
      if (!months.get(month)?.push(entry)) months.set(month, [entry]);
    }
    for (const [month, itsEntries] of months) await this.addToMonth(month, itsEntries);
  }

  private async addToMonth(month: Month, entries: readonly Entry[]): Promise<void> {
    const rowids: Record<string, string> = Object.create(null);
    for (const entry of entries) {
      for (const word of wordsIn(entry)) rowids[word] = `${rowids[word] ?? ''}${entry.rowid},`;
    }
    await this.db.run(sql`
      insert into ${receiptWords} select ${month}, key, value from json_each(${JSON.stringify(rowids)}) order by key
      on conflict do update set rowids = rowids || excluded.rowids`);
  }

  async remove(entry: Entry): Promise<void> {
    const itsRows = sql`month = ${monthOf(entry.date)}
      and word in (select value from json_each(${JSON.stringify(wordsIn(entry))}))`;
    await this.db.run(sql`delete from ${receiptWords} where ${itsRows} and rowids = ${`${entry.rowid},`}`);
    await this.db.run(sql`
      update ${receiptWords} set rowids = substr(replace(',' || rowids, ${`,${entry.rowid},`}, ','), 2)
      where ${itsRows}`);
  }

  /** For code that has replaced the rows of `receipts` itself, as a restore does. */
  async rebuild(): Promise<void> {
    await this.db.delete(receiptWords);
    for (const { month } of await this.db.select().from(receiptMonths)) {
      const { date, supplier, ocrText } = receipts;
      const inMonth = between(date, `${month}-01`, `${month}-31`);
      const entries = await this.db.select({ rowid, date, supplier, ocrText }).from(receipts).where(inMonth);
      await this.addToMonth(month, entries);
    }
  }
}

function startingWith(start: string, month: SQL): SQL {
  return sql`w.month = ${month} and w.word >= ${start} and w.word < ${`${start}\ufffd`}`;
}

export function monthHasWord(start: string, month: SQL): SQL {
  return sql`exists (select 1 from ${receiptWords} w where ${startingWith(start, month)})`;
}

/** Selects the rowids of the month's receipts that have a word with that start, and 0, which no receipt has. */
export function rowidsWithWord(start: string, month: SQL): SQL {
  return sql`select value from json_each((
    select '[' || group_concat(w.rowids, '') || '0]' from ${receiptWords} w where ${startingWith(start, month)}))`;
}
