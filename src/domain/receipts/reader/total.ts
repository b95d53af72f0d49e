import { followsUkRules } from '@/domain/common/currency';
import { MAX_MINOR } from '@/domain/common/limits';
import type { Currency, Minor } from '@/domain/common/types';

import { arithmeticClues } from './arithmetic';
import { verdict, type Clue } from './evidence';
import { withRole, type Figure } from './figures';
import type { Role } from './labels';
import { couldBeTaxOn } from './taxRates';

const LABEL_WEIGHTS: Partial<Record<Role, number>> = {
  due: 5,
  total: 4,
  card: 3,
  amount: 2.5,
  gross: 2,
  inclusive: 2,
  subtotal: 1.5,
  cash: 1,
  item: 0.25,
};

function labelClue({ minor, role, clarity, doubtful, meanings }: Figure, currency: Currency): Clue<Minor> {
  // In the UK a net total is before VAT. Elsewhere it is often what is left after discounts.
  const beforeTax = role === 'total' && meanings.has('net') && followsUkRules(currency);
  const weight = LABEL_WEIGHTS[beforeTax ? 'subtotal' : role] ?? 0;
  const trust = role === 'item' ? 1 : (0.5 + clarity / 2) * (doubtful ? 0.35 : 1);
  return { value: minor, reason: role, weight: weight * trust };
}

/** A ticket often prints one price and no word for it. */
function onlyPrice(figures: readonly Figure[]): Clue<Minor>[] {
  const [first, ...others] = figures.filter(({ minor, doubtful }) => minor > 0 && !doubtful);
  if (!first || others.some(({ minor }) => minor !== first.minor)) return [];
  const couldBeTotal = [first, ...others].some(({ role }) => role in LABEL_WEIGHTS);
  return couldBeTotal ? [{ value: first.minor, reason: 'only price', weight: 2 }] : [];
}

/** A figure that is the tax on a larger one is not the total, whatever stands beside it. */
function reallyTax(figures: readonly Figure[], currency: Currency): Clue<Minor>[] {
  const largest = Math.max(
    0,
    ...withRole(figures, 'due', 'total', 'amount', 'card', 'subtotal', 'item')
      .filter(({ doubtful }) => !doubtful)
      .map(({ minor }) => minor),
  );
  return withRole(figures, 'inclusive')
    .filter(({ minor }) => couldBeTaxOn(minor, largest - minor, currency))
    .map(({ minor }) => ({ value: minor, reason: 'tax', weight: -2 }));
}

/** What was paid, tax included. */
export function totalOf(figures: readonly Figure[], currency: Currency): Minor | null {
  const clues = [
    ...figures.map((figure) => labelClue(figure, currency)),
    ...arithmeticClues(figures, currency),
    ...onlyPrice(figures),
    ...reallyTax(figures, currency),
  ];
  return verdict(
    clues.filter(({ value }) => value > 0 && value <= MAX_MINOR),
    { least: 2, lead: 0.5 },
  );
}
