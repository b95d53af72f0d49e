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

function shortestOf(lists: SQL[]): SQL {
  const byLength = lists.map((list) => sql`printf('%06d', length(${list})) || ${list}`);
  return sql`substr(min(${sql.join(byLength, sql`, `)}), 7)`;
}

/** Selects the rowids, in the month's blocks, of the receipts that have a word with each start. */
export function rowidsWithWords(starts: string[], month: SQL): SQL {
  const lists = starts.map((_start, at) => sql.raw(`list${at}`));
  const placesOfEach = starts.map(
    (start, at) =>
      sql`(select ',' || group_concat(w.places, '') from ${wordsInBlock(start)}) as ${lists[at]}`,
  );
  const holdsAll = and(...starts.map((start) => sql`exists (select 1 from ${wordsInBlock(start)})`));
  // The offset stops SQLite from merging this into the query below, and so making each list again for every place.
  const blocks = sql`select b.block, ${sql.join(placesOfEach, sql`, `)} from ${receiptBlocks} b
    where b.month = ${month} and ${holdsAll} limit -1 offset 0`;

  // Only the shortest list is gone through, and its places are looked for in the others.
  const several = lists.length > 1;
  const inEvery = several ? and(...lists.map((list) => sql`instr(${list}, ',' || value || ',')`)) : sql`1`;
  return sql`select block * ${sql.raw(String(BLOCK_SIZE))} + value from (${blocks})
    cross join json_each('[' || trim(${several ? shortestOf(lists) : lists[0]}, ',') || ']') where ${inEvery}`;
}
