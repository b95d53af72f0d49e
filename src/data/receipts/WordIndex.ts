import { and, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/data/common/sql';
import type { Receipt } from '@/domain/receipts/types';
import { wordsOf } from '@/domain/receipts/words';

import { receiptBlocks, receipts, receiptWords } from './tables';

export const rowid = sql<number>`${receipts}.rowid`;

/** Part of the stored format: the triggers that fill `receipt_blocks` use it too. */
const BLOCK_SIZE = 128;

type Entry = Pick<Receipt, 'supplier' | 'ocrText'> & { rowid: number };

const wordsIn = ({ supplier, ocrText }: Entry): string[] => wordsOf(supplier, ocrText ?? '');
const blockOf = (entry: Entry): number => Math.floor(entry.rowid / BLOCK_SIZE);
const placeOf = (entry: Entry): string => `${entry.rowid % BLOCK_SIZE},`;

/**
 * Full-text search, which the browser's SQLite lacks. Receipts are indexed in blocks, by rowid, so a save touches
 * the same few pages however many there are. A search works back through each month's blocks until its page is full.
 */
export class WordIndex {
  constructor(private readonly db: Database) {}

  async add(entries: readonly Entry[]): Promise<void> {
    const blocks = new Map<number, Record<string, string>>();
    for (const entry of entries) {
      const places: Record<string, string> = blocks.get(blockOf(entry)) ?? Object.create(null);
      blocks.set(blockOf(entry), places);
      for (const word of wordsIn(entry)) places[word] = (places[word] ?? '') + placeOf(entry);
    }
    for (const [block, places] of blocks) {
      await this.db.run(sql`
        insert into ${receiptWords} select ${block}, key, value from json_each(${JSON.stringify(places)}) order by key
        on conflict do update set places = places || excluded.places`);
    }
  }

  async remove(entry: Entry): Promise<void> {
    const itsRows = sql`block = ${blockOf(entry)}
      and word in (select value from json_each(${JSON.stringify(wordsIn(entry))}))`;
    await this.db.run(sql`delete from ${receiptWords} where ${itsRows} and places = ${placeOf(entry)}`);
    await this.db.run(sql`
      update ${receiptWords} set places = substr(replace(',' || places, ${`,${placeOf(entry)}`}, ','), 2)
      where ${itsRows}`);
  }
}

function wordsInBlock(start: string): SQL {
  return sql`${receiptWords} w where w.block = b.block and w.word >= ${start} and w.word < ${`${start}\ufffd`}`;
}

/** Selects the month's blocks in which every start is found, without reading their lists of places. */
export function blocksWithWords(starts: string[], month: SQL): SQL {
  const holdsAll = and(...starts.map((start) => sql`exists (select 1 from ${wordsInBlock(start)})`));
  return sql`select b.block from ${receiptBlocks} b where b.month = ${month} and ${holdsAll}`;
}

/** Selects the rowids of the receipts in those blocks that have a word with that start. */
export function rowidsWithWord(start: string, blocks: SQL): SQL {
  return sql`select b.block * ${sql.raw(String(BLOCK_SIZE))} + value from (${blocks}) b cross join json_each((
    select '[' || rtrim(group_concat(w.places, ''), ',') || ']' from ${wordsInBlock(start)}))`;
}
