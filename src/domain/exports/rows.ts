import type { Decimal, Minor } from '@/domain/common/types';
import type { Totals } from '@/domain/documents/types';
import { distanceIn } from '@/domain/mileage/distance';
import type { DistanceUnit } from '@/domain/mileage/types';

import { shareOfPayment } from './shares';
import type {
  ExpenseRow,
  IncomeRow,
  InvoicePayment,
  IssuedInvoice,
  LoggedTrip,
  Position,
  TripRow,
} from './types';

/** Few enough for a phone to read or write between two draws of the screen. */
export const ROWS_AT_A_TIME = 500;

const NOTHING: Totals = { subtotalMinor: 0, taxMinor: 0, reverseChargeMinor: 0, cisMinor: 0, totalMinor: 0 };

export function inOrderOfEntry(a: Position, b: Position): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return a.createdAt === b.createdAt ? 0 : a.createdAt < b.createdAt ? -1 : 1;
}

/** Fills in the record that it is given, as copying thousands is slow. So does `withTravelled`. */
export function withShare(payment: InvoicePayment): IncomeRow {
  return Object.assign(
    payment,
    shareOfPayment(payment.invoice, payment.paidBeforeMinor, payment.amountMinor),
  );
}

/** A void invoice keeps its row, so that the numbers show no gap, and counts for nothing. */
export function figuresThatCount({ status, invoice }: IssuedInvoice): Totals {
  return status === 'void' ? NOTHING : invoice;
}

export function unpaidAtPeriodEnd(row: IssuedInvoice): Minor {
  return figuresThatCount(row).totalMinor - row.paidByPeriodEndMinor;
}

export function netOf({ grossMinor, taxMinor }: ExpenseRow): Minor {
  return grossMinor - taxMinor;
}

export function taxToClaimBack({ taxReclaimable, taxMinor }: ExpenseRow): Minor {
  return taxReclaimable ? taxMinor : 0;
}

function travelledIn(unit: DistanceUnit, { claimParts: [first, second], length }: LoggedTrip): Decimal {
  // A claim at one rate already holds the answer, and exact division is slow.
  return first?.unit === unit && !second ? first.distance : distanceIn(unit, length);
}

export function withTravelled(trip: LoggedTrip, unit: DistanceUnit): TripRow {
  return Object.assign(trip, { travelled: travelledIn(unit, trip) });
}
