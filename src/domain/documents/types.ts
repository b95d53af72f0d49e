import type { BusinessProfile, CisRate } from '@/domain/business/types';
import type { ClientDetails } from '@/domain/clients/types';
import type { Currency, Day, Decimal, Id, Instant, Minor } from '@/domain/common/types';

export type DocumentType = 'quote' | 'invoice';
export type DocumentStatus =
  'draft' | 'sent' | 'accepted' | 'declined' | 'partPaid' | 'paid' | 'overdue' | 'void';

/** The Documents list's filters. Home's four tiles open the first four. */
export type DocumentFilter =
  'quoted' | 'unpaid' | 'overdue' | 'paid' | 'draft' | 'accepted' | 'declined' | 'void';

export const LINE_KINDS = ['labour', 'material', 'other'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export const PAYMENT_METHODS = ['bank', 'cash', 'card', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export interface LineDetails {
  description: string;
  qty: Decimal;
  unit: string;
  unitPriceMinor: Minor;
  kind: LineKind;
  taxable: boolean;
  /** The job's row that this line was pulled from, if any. */
  labourEntryId: Id | null;
  materialEntryId: Id | null;
}

export interface LineItem extends LineDetails {
  id: Id;
  documentId: Id;
  /** Quantity × price, rounded. Stored, so that a change of currency cannot round it afresh. */
  amountMinor: Minor;
  sort: number;
}

export interface TaxTreatment {
  vatRegistered: boolean;
  taxRate: Decimal;
  /** Null when no CIS is deducted. */
  cisRate: CisRate | null;
  reverseCharge: boolean;
}

export interface Totals {
  subtotalMinor: Minor;
  /** Tax that is added to the total. 0 under the reverse charge. */
  taxMinor: Minor;
  /** VAT that is shown, and that the customer pays to HMRC. */
  reverseChargeMinor: Minor;
  cisMinor: Minor;
  totalMinor: Minor;
}

/** Who and what a document is about. An issued document keeps its own copy. */
export interface Parties {
  business: BusinessProfile;
  client: ClientDetails;
  job: { name: string; siteAddress: string };
  /** The currency it prints in. Stored amounts are always in the business's present currency. */
  currency: Currency;
}

export interface Document extends TaxTreatment, Totals {
  id: Id;
  jobId: Id;
  clientId: Id;
  type: DocumentType;
  /** Null while a draft. */
  number: string | null;
  status: DocumentStatus;
  issueDate: Day;
  /** Null means the issue date. */
  workDate: Day | null;
  /** When an invoice is due, or the last day on which a quote is valid. */
  dueDate: Day;
  /** The sum of its payments. */
  paidMinor: Minor;
  /** The day of the payment that cleared it. */
  settledOn: Day | null;
  sourceQuoteId: Id | null;
  /** The issued document that this one replaces. */
  correctsId: Id | null;
  notes: string;
  terms: string;
  /** Null while a draft. */
  frozen: Parties | null;
  createdAt: Instant;
}

export interface Payment {
  id: Id;
  documentId: Id;
  date: Day;
  amountMinor: Minor;
  method: PaymentMethod;
  createdAt: Instant;
}

/** Everything that a document's PDF is made from. */
export interface PrintableDocument {
  document: Document;
  parties: Parties;
  lines: LineItem[];
  payments: Payment[];
  /** The numbers of the quote it was converted from, and of the document it replaces. */
  sourceQuoteNumber: string | null;
  correctsNumber: string | null;
}
