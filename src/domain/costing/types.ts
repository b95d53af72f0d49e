import type { Day, Decimal, Id, Instant, Minor } from '@/domain/common/types';

export type EntryKind = 'labour' | 'material';

interface EntryDetails {
  jobId: Id;
  date: Day;
  description: string;
}

interface Stored {
  id: Id;
  /** Hours × rate, or quantity × unit cost, rounded. Stored so that SQL can add it exactly. */
  costMinor: Minor;
  createdAt: Instant;
}

export interface LabourDetails extends EntryDetails {
  hours: Decimal;
  rateMinor: Minor;
  chargeable: boolean;
}

export interface MaterialDetails extends EntryDetails {
  qty: Decimal;
  /** As paid, tax included. */
  unitCostMinor: Minor;
  receiptId: Id | null;
}

export type LabourEntry = LabourDetails & Stored;
export type MaterialEntry = MaterialDetails & Stored;

/** What a material's share of its receipt's tax is worked out from. */
export interface SharedReceipt {
  totalMinor: Minor;
  taxMinor: Minor;
  /** The cost of all the materials that are linked to it, on any job. */
  linkedMinor: Minor;
}

export interface ListedMaterial extends MaterialEntry {
  /** The job of its receipt, where the cost is then counted. */
  receiptJobId: Id | null;
}

/** A row, with the number of an issued, unvoided invoice that bills it. */
export type WithBilling<Entry> = Entry & { billedOn: string | null };

/** The parts of the job screen, in order. */
export const SECTIONS = ['labour', 'materials', 'receipts', 'trips', 'quotes', 'invoices'] as const;
export type SectionName = (typeof SECTIONS)[number];
