import Big from 'big.js';

import { roundHalfUp } from '@/domain/common/money';
import { Refusal } from '@/domain/common/refusal';
import type { Day, Decimal, Id, Minor } from '@/domain/common/types';

import { taxBaseOf } from './figures';
import type { EntryKind, LabourEntry, MaterialEntry, SharedReceipt } from './types';

export const MOST_MARK_UP = 1000;

/** A labour or material row, as it is offered to a draft. */
export interface BillableCost {
  id: Id;
  kind: EntryKind;
  date: Day;
  description: string;
  qty: Decimal;
  unitCostMinor: Minor;
  /** `taxMinor` in every `ofMinor` of the cost is tax that comes off before the mark-up goes on. */
  includes: { taxMinor: Minor; ofMinor: Minor } | null;
}

export interface Price {
  /** Null when the row is billed as one lot, and the price is for all of it. */
  qty: Decimal | null;
  unitPriceMinor: Minor;
  amountMinor: Minor;
}

export type LabourToBill = Pick<LabourEntry, 'id' | 'date' | 'description' | 'hours' | 'rateMinor'>;
export type MaterialToBill = Pick<
  MaterialEntry,
  'id' | 'date' | 'description' | 'qty' | 'unitCostMinor' | 'receiptId'
>;

export function billableLabour({ id, date, description, hours, rateMinor }: LabourToBill): BillableCost {
  return { id, kind: 'labour', date, description, qty: hours, unitCostMinor: rateMinor, includes: null };
}

/** `taxed` are the receipts whose tax comes off, so that tax is not charged on tax. */
export function billableMaterial(
  material: MaterialToBill,
  taxed: ReadonlyMap<Id, SharedReceipt> | null,
): BillableCost {
  const { id, date, description, qty, unitCostMinor, receiptId } = material;
  const receipt = receiptId === null ? undefined : taxed?.get(receiptId);
  const includes = receipt ? { taxMinor: receipt.taxMinor, ofMinor: taxBaseOf(receipt) } : null;
  return { id, kind: 'material', date, description, qty, unitCostMinor, includes };
}

// How far rounding a unit price may move its line: a penny, or this share of it.
const TOLERANCE = '0.001';

/** 5,000 screws at 3p would lose a 10% mark-up to the rounding of their unit price, so they become one lot. */
export function priceOf({ qty, unitCostMinor, includes }: BillableCost, markUp: Decimal): Price {
  const markedUp = new Big(markUp).plus(100).times('0.01').times(unitCostMinor);
  function priceFor(units: Decimal): Minor {
    const gross = markedUp.times(units);
    return roundHalfUp(
      includes ? gross.times(includes.ofMinor - includes.taxMinor).div(includes.ofMinor) : gross,
    );
  }
  const lotMinor = priceFor(qty);
  const unitPriceMinor = priceFor('1');
  const amountMinor = roundHalfUp(new Big(unitPriceMinor).times(qty));
  const drift = Math.abs(amountMinor - lotMinor);
  return drift <= 1 || new Big(lotMinor).times(TOLERANCE).gte(drift)
    ? { qty, unitPriceMinor, amountMinor }
    : { qty: null, unitPriceMinor: lotMinor, amountMinor: lotMinor };
}

/** Each row's line amount, for showing as the mark-up is typed. A row that comes to too much has none. */
export function amountsAt(costs: readonly BillableCost[], markUp: Decimal): Map<Id, Minor> {
  const amounts = new Map<Id, Minor>();
  for (const cost of costs) {
    try {
      amounts.set(cost.id, priceOf(cost, markUp).amountMinor);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return amounts;
}
