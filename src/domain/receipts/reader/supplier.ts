import { followsUkRules } from '@/domain/common/currency';
import type { Currency } from '@/domain/common/types';
import type { Category } from '@/domain/receipts/types';

import { median } from './boxes';
import { verdict, type Clue } from './evidence';
import type { Figure } from './figures';
import { knownSupplier } from './knownSupplier';
import { capitals, squashed } from './misread';
import { ADDRESS, COMPANY, PAPERWORK, THANKS, TRADE, WEB } from './phrases';
import type { Row } from './rows';
import { tidyName } from './tidyName';

export interface Supplier {
  name: string;
  category: Category | null;
}

const LONGEST_HEAD = 12;
const RUNS_ON = /^(?:&|AND\b|\(\w+\))/;

/** From 0 to 1: how much of the text is words that could be said aloud, as specks on a photo are not. */
function wordiness(plain: string): number {
  const words = plain.match(/[A-Z']{3,}/g)?.filter((word) => /[AEIOUY]/.test(word) && !/(.)\1\1/.test(word));
  return (words ?? []).join('').length / plain.replace(/[ .&()]/g, '').length;
}

/** A name too long for one row ends on the next: "… & Sons Ltd". */
function nameAt(rows: readonly Row[], index: number): string {
  const [above, row] = [rows[index - 1], rows[index]];
  if (!row) return '';
  const ownWords = row.plain
    .replace(COMPANY, '')
    .replace(TRADE, '')
    .replace(/\(.*?\)|[^A-Z]/g, '');
  const isTail = RUNS_ON.test(row.plain) || ownWords.length < 2 || above?.plain.endsWith('&');
  const joins =
    above && isTail && (COMPANY.test(row.plain) || TRADE.test(row.plain)) && !PAPERWORK.test(above.plain);
  return tidyName(joins ? `${above.text} ${row.text}` : row.text);
}

function headName(rows: readonly Row[], headLength: number): string | null {
  const usualHeight = median(rows.flatMap(({ boxes }) => boxes.map(({ height }) => height)));
  const page = rows.map(({ plain }) => squashed(plain));
  let namesAbove = 0;
  const clues = rows.slice(0, headLength).flatMap((row, index): Clue<string>[] => {
    const name = nameAt(rows, index);
    const plain = capitals(name);
    const isCompany = COMPANY.test(plain);
    if (plain.replace(/[^A-Z]/g, '').length < 3 || WEB.test(plain)) return [];
    if (!isCompany && (PAPERWORK.test(plain) || wordiness(plain) < 0.5)) return [];

    const key = squashed(plain).slice(0, 8);
    const size = Math.max(...row.boxes.map(({ height }) => height)) / usualHeight;
    const weight =
      2 +
      wordiness(plain) -
      Math.min(namesAbove, 4) * 0.75 +
      Math.min(Math.max(size - 1, -0.5), 1) +
      (isCompany ? 3 : TRADE.test(plain) ? 1.5 : 0) +
      (THANKS.test(`${rows[index - 1]?.plain} ${row.plain}`) ? 1 : 0) +
      (key.length >= 4 && page.some((other, at) => at !== index && other.includes(key)) ? 1 : 0) -
      (!isCompany && ADDRESS.test(row.plain) ? 4 : 0) -
      (key.length < 5 ? 1.5 : 0);
    if (key.length >= 5) namesAbove += 1;
    return [{ value: name, reason: 'head', weight }];
  });
  return verdict(clues, { least: 1.5, lead: 0 });
}

/** A known merchant under its proper name, or else the likeliest name above the first price. */
export function supplierOf(
  rows: readonly Row[],
  figures: readonly Figure[],
  currency: Currency,
): Supplier | null {
  const firstPrice = figures.find(({ doubtful, clarity, row }) => !doubtful && row > 0 && clarity >= 0)?.row;
  const headLength = Math.min(firstPrice ?? rows.length, LONGEST_HEAD);
  const name = headName(rows, headLength);
  // Abroad, a brand that is known in the UK is often run by a local company, which is then the supplier.
  const isLocalCompany = !followsUkRules(currency) && name !== null && COMPANY.test(capitals(name));
  const known = isLocalCompany ? null : knownSupplier(rows, headLength);
  return known ?? (name === null ? null : { name, category: null });
}
