import { verdict, type Clue } from './evidence';
import { MERCHANTS, type Merchant } from './merchants';
import { capitals, nearlyHolds, squashed } from './misread';
import { ADDRESS, COMPANY, THANKS, WEB } from './phrases';
import type { Row } from './rows';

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

/** A merchant named at the head, or in its own web address or small print. One among the goods is a brand. */
export function knownSupplier(rows: readonly Row[], headLength: number): Merchant | null {
  const clues = rows.flatMap(({ plain }, index): Clue<Merchant>[] => {
    const signs = WEB.test(plain) || COMPANY.test(plain) || THANKS.test(plain);
    const heads = index < headLength;
    if (!signs && !heads) return [];
    return namedIn(plain).map((merchant) => {
      // "Jet Plumbing Supplies" and "Shell Lane" are not filling stations.
      const otherWords = squashed(plain).length - squashed(capitals(merchant.name)).length;
      const byChance = !signs && (merchant.name.length <= 4 ? otherWords > 14 : false);
      const inAddress = !signs && index > 0 && ADDRESS.test(plain);
      const weight = byChance || inAddress ? 1 : heads ? 4 - index / headLength : 2;
      return { value: merchant, reason: heads ? 'head' : 'small print', weight };
    });
  });
  return verdict(clues, { least: 2, lead: 0 });
}
