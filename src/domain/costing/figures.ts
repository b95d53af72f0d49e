import Big from 'big.js';

import { shareOf, sumOf } from '@/domain/common/money';
import type { Decimal, Minor } from '@/domain/common/types';
import type { Category } from '@/domain/receipts/types';

import type { SectionName, SharedReceipt } from './types';

/** A job's records, added up by the database. Refunds are already taken off. */
export interface JobSums {
  labour: { count: number; costMinor: Minor };
  /** `onReceiptsMinor` is the part whose receipt has a job, and is counted there. */
  materials: { count: number; costMinor: Minor; onReceiptsMinor: Minor };
  receipts: { count: number; reclaimableMinor: Minor } & Record<Category, Minor>;
  /** Receipts with tax to claim back and no job, each with the cost of this job's materials on it. */
  sharedReceipts: (SharedReceipt & { ownMinor: Minor })[];
  trips: { count: number; claimMinor: Minor };
  /** Subtotals. `billedMinor` is what issued, unvoided invoices took from the accepted quotes. */
  quotes: { count: number; sentMinor: Minor; acceptedMinor: Minor; billedMinor: Minor };
  invoices: { count: number; subtotalMinor: Minor; taxMinor: Minor; cisMinor: Minor; paidMinor: Minor };
}

export interface Margin {
  /** What the margin is measured against. */
  priceMinor: Minor;
  amountMinor: Minor;
  /** To one place. Null when there is no price to divide by. */
  percent: Decimal | null;
}

export const SPENDING_KINDS = ['labour', 'materials', 'tools', 'travel', 'other'] as const;
export type SpendingKind = (typeof SPENDING_KINDS)[number];

export interface JobFigures {
  sections: Record<SectionName, { count: number; totalMinor: Minor }>;
  /** Adds up to the costs. A kind is negative where more was refunded than spent. */
  spending: Record<SpendingKind, Minor>;
  materialsOnReceiptsMinor: Minor;
  costsMinor: Minor;
  taxBackMinor: Minor;
  invoicedMinor: Minor;
  taxChargedMinor: Minor;
  cisMinor: Minor;
  incomeMinor: Minor;
  owedMinor: Minor;
  agreedMinor: Minor;
  leftToBillMinor: Minor;
  margin: Margin;
  /** The margin once what is left to bill is billed, if nothing more is spent. */
  finalMargin: Margin;
  /** Nothing is invoiced yet and a price is agreed, so the job leads with `finalMargin`. */
  onAgreedPrice: boolean;
}

/** What a receipt's tax is shared over. Materials that add up to more than the receipt share no more than its tax. */
export function taxBaseOf({ totalMinor, linkedMinor }: SharedReceipt): Minor {
  return Math.max(totalMinor, linkedMinor);
}

function marginOn(priceMinor: Minor, netCostsMinor: Minor): Margin {
  const amountMinor = priceMinor - netCostsMinor;
  if (priceMinor === 0) return { priceMinor, amountMinor, percent: null };
  const percent = new Big(amountMinor).times(100).div(priceMinor).round(1, Big.roundHalfUp);
  return { priceMinor, amountMinor, percent: percent.toFixed(1) };
}

/** The one definition of a job's figures, for the list and the job's own screen. */
export function figuresOf(sums: JobSums): JobFigures {
  const { labour, materials, receipts, sharedReceipts, trips, quotes, invoices } = sums;
  const materialsMinor = materials.costMinor - materials.onReceiptsMinor;
  const receiptsMinor = receipts.materials + receipts.tools + receipts.fuel + receipts.other;
  const costsMinor = labour.costMinor + materialsMinor + receiptsMinor + trips.claimMinor;
  const taxBackMinor =
    receipts.reclaimableMinor +
    sumOf(sharedReceipts, (receipt) => shareOf(receipt.taxMinor, receipt.ownMinor, taxBaseOf(receipt)));
  const invoicedMinor = invoices.subtotalMinor;
  const leftToBillMinor = quotes.acceptedMinor - quotes.billedMinor;

  return {
    sections: {
      labour: { count: labour.count, totalMinor: labour.costMinor },
      materials: { count: materials.count, totalMinor: materialsMinor },
      receipts: { count: receipts.count, totalMinor: receiptsMinor },
      trips: { count: trips.count, totalMinor: trips.claimMinor },
      quotes: { count: quotes.count, totalMinor: quotes.sentMinor + quotes.acceptedMinor },
      invoices: { count: invoices.count, totalMinor: invoicedMinor },
    },
    spending: {
      labour: labour.costMinor,
      materials: materialsMinor + receipts.materials,
      tools: receipts.tools,
      travel: receipts.fuel + trips.claimMinor,
      other: receipts.other,
    },
    materialsOnReceiptsMinor: materials.onReceiptsMinor,
    costsMinor,
    taxBackMinor,
    invoicedMinor,
    taxChargedMinor: invoices.taxMinor,
    cisMinor: invoices.cisMinor,
    incomeMinor: invoices.paidMinor,
    owedMinor: invoicedMinor + invoices.taxMinor - invoices.cisMinor - invoices.paidMinor,
    agreedMinor: quotes.acceptedMinor,
    leftToBillMinor,
    margin: marginOn(invoicedMinor, costsMinor - taxBackMinor),
    finalMargin: marginOn(invoicedMinor + leftToBillMinor, costsMinor - taxBackMinor),
    onAgreedPrice: invoicedMinor === 0 && quotes.acceptedMinor > 0,
  };
}

/** The margin that a job leads with, so that a healthy job does not look like a loss before it is invoiced. */
export function leadingMargin(figures: JobFigures): Margin {
  return figures.onAgreedPrice ? figures.finalMargin : figures.margin;
}
