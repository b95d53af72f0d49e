import Big from 'big.js';

import { MAX_MINOR } from '@/domain/common/limits';
import { times, TOO_LARGE } from '@/domain/common/money';
import { refuseIf } from '@/domain/common/refusal';
import type { Day, Decimal, Minor } from '@/domain/common/types';

import type { LabourEntry } from './types';

export function fitsLimit(priceMinor: Minor, quantity: Decimal): boolean {
  return new Big(priceMinor).times(quantity).lte(MAX_MINOR);
}

/** `field` is the input that a cost past the limit is refused beside. */
export function costOf(priceMinor: Minor, quantity: Decimal, field: string): Minor {
  refuseIf(fitsLimit(priceMinor, quantity) ? null : TOO_LARGE, field);
  return times(priceMinor, quantity);
}

/** Of the rows from today and the last day worked before it, the earlier ones that today does not have yet. */
export function labourToRepeat(recent: readonly LabourEntry[], today: Day): LabourEntry[] {
  const whoAndWhat = ({ description, rateMinor }: LabourEntry): string => `${rateMinor} ${description}`;
  const done = new Set(recent.filter(({ date }) => date === today).map(whoAndWhat));
  return recent.filter((entry) => entry.date < today && !done.has(whoAndWhat(entry)));
}
