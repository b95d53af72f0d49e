import { verdict, type Clue } from './evidence';
import { MERCHANTS, type Merchant } from './merchants';
import { capitals, nearlyHolds, squashed } from './misread';
import { ADDRESS, BUILDING_TRADE, COMPANY, isFilledIn, THANKS, WEB } from './phrases';
import { textAbove, type Row } from './rows';

const LONG_ENOUGH_TO_FORGIVE = 8;
const LONG_ENOUGH_TO_RUN_ON = 6;

const SPELLINGS = MERCHANTS.flatMap((merchant) =>
  merchant.spellings.map(capitals).map((spelling) => ({
    merchant,
    key: squashed(spelling),
    // A short name must stand alone, or ESSO would be found in ESPRESSO.
    alone: new RegExp(
      `(?<![A-Z])${[...spelling.replace(/[ '-]/g, '')].join('[ .-]?').replace(/O/g, '[O0]')}(?![A-Z])`,
    ),
  })),
);

function namedIn(plain: string): Merchant[] {
  const letters = squashed(plain);
  return SPELLINGS.filter(({ key, alone }) => {
    if (key.length >= LONG_ENOUGH_TO_FORGIVE) return nearlyHolds(letters, key);
    return letters.includes(key) && (key.length >= LONG_ENOUGH_TO_RUN_ON || alone.test(plain));
  }).map(({ merchant }) => merchant);
}

function weightOf(merchant: Merchant, plain: string, row: number, headLength: number): number {
  const signs = WEB.test(plain) || COMPANY.test(plain) || THANKS.test(plain);
  // "Jet Plumbing Supplies" and "Shell Lane" are not filling stations.
  if (merchant.category === 'fuel' && BUILDING_TRADE.test(plain)) return 0;
  if (!signs && row > 0 && ADDRESS.test(plain)) return 1;
  return row < headLength ? 4 - row / headLength : 2;
}

/** A merchant named at the head, or in its own web address or small print. One among the goods is a brand. */
export function knownSupplier(rows: readonly Row[], headLength: number): Merchant | null {
  const clues = rows.flatMap((row, index) => {
    const heads = index < headLength;
    if (!heads && ![WEB, COMPANY, THANKS].some((kind) => kind.test(row.plain))) return [];
    return row.boxes
      .map(({ text, x }) => ({ plain: capitals(text), above: capitals(textAbove(rows[index - 1], x)) }))
      .filter(({ plain, above }) => !isFilledIn(plain, above))
      .flatMap(({ plain }) =>
        namedIn(plain).map((value): Clue<Merchant> => ({
          value,
          reason: heads ? 'head' : 'small print',
          weight: weightOf(value, plain, index, headLength),
        })),
      );
  });
  return verdict(clues, { least: 2, lead: 0 });
}
