import { daysBetween } from '@/domain/common/days';
import { sumOf } from '@/domain/common/money';
import type { Day, Minor } from '@/domain/common/types';

import type { Document, DocumentStatus, PaymentDetails } from './types';

/** An invoice with one of these has a balance that counts towards what is owed. */
export const OWING_STATUSES: readonly DocumentStatus[] = ['sent', 'partPaid', 'overdue'];

/** The part of an issued document that can still change. */
export type Standing = Pick<Document, 'status' | 'paidMinor' | 'settledOn'>;

/** Not voided. A draft is live. */
export function isLive({ status }: Pick<Document, 'status'>): boolean {
  return status !== 'void';
}

/** Issued and not voided. */
export function isInForce({ status }: Pick<Document, 'status'>): boolean {
  return status !== 'draft' && status !== 'void';
}

export function isOwing({ type, status }: Pick<Document, 'type' | 'status'>): boolean {
  return type === 'invoice' && OWING_STATUSES.includes(status);
}

export function balanceOf({ totalMinor, paidMinor }: Pick<Document, 'totalMinor' | 'paidMinor'>): Minor {
  return totalMinor - paidMinor;
}

/** 0 unless it is an invoice that is still owed after its due date. */
export function daysLate(document: Pick<Document, 'type' | 'status' | 'dueDate'>, today: Day): number {
  return isOwing(document) ? Math.max(0, daysBetween(document.dueDate, today)) : 0;
}

/** Where an issued invoice stands with these payments. One for nothing is settled on its issue date. */
export function standingOf(
  invoice: Pick<Document, 'totalMinor' | 'issueDate' | 'dueDate'>,
  payments: readonly PaymentDetails[],
  today: Day,
): Standing {
  const paidMinor = sumOf(payments, (payment) => payment.amountMinor);
  if (paidMinor >= invoice.totalMinor) {
    const days = payments.map((payment) => payment.date).sort();
    return { status: 'paid', paidMinor, settledOn: days.pop() ?? invoice.issueDate };
  }
  const unpaid = invoice.dueDate < today ? 'overdue' : 'sent';
  return { status: paidMinor > 0 ? 'partPaid' : unpaid, paidMinor, settledOn: null };
}

/** What of a quote, before VAT, is on no issued invoice. */
export function leftToBill(
  quote: Pick<Document, 'subtotalMinor'>,
  invoices: readonly Pick<Document, 'status' | 'subtotalMinor'>[],
): Minor {
  return quote.subtotalMinor - sumOf(invoices.filter(isInForce), (invoice) => invoice.subtotalMinor);
}
