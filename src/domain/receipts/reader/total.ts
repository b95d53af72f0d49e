import { MAX_MINOR } from '@/domain/common/limits';
import type { Currency, Minor } from '@/domain/common/types';

import { arithmeticClues } from './arithmetic';
import { verdict, type Clue } from './evidence';
import type { Figure } from './figures';
import type { Role } from './labels';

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

function labelClue({ minor, role, clarity, doubtful }: Figure): Clue<Minor> {
  const trust = role === 'item' ? 1 : (0.5 + clarity / 2) * (doubtful ? 0.5 : 1);
  return { value: minor, reason: role, weight: (LABEL_WEIGHTS[role] ?? 0) * trust };
}

/** A ticket often prints one price and no word for it. */
function onlyPrice(figures: readonly Figure[]): Clue<Minor>[] {
  const [first, ...others] = figures.filter(({ minor, doubtful }) => minor > 0 && !doubtful);
  if (!first || others.some(({ minor }) => minor !== first.minor)) return [];
  const couldBeTotal = [first, ...others].some(({ role }) => role in LABEL_WEIGHTS);
  return couldBeTotal ? [{ value: first.minor, reason: 'only price', weight: 2 }] : [];
}

/** What was paid, tax included. */
export function totalOf(figures: readonly Figure[], currency: Currency): Minor | null {
  const clues = [...figures.map(labelClue), ...arithmeticClues(figures, currency), ...onlyPrice(figures)];
  return verdict(
    clues.filter(({ value }) => value > 0 && value <= MAX_MINOR),
    { least: 2, lead: 0.5 },
  );
}
