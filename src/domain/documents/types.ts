import type { Business, BusinessProfile, CisRate } from '@/domain/business/types';
import type { Client, ClientDetails } from '@/domain/clients/types';
import type { Currency, Day, Decimal, Id, Instant, Minor } from '@/domain/common/types';
import type { Job } from '@/domain/jobs/types';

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

/** What the builder enters for a line. */
export interface LineEntry {
  description: string;
  qty: Decimal;
  unit: string;
  unitPriceMinor: Minor;
  kind: LineKind;
  taxable: boolean;
}

/** A line as its form holds it, finished or not. */
export type TypedLine = Omit<LineEntry, 'unitPriceMinor'> & { price: string };

export interface LineDetails extends LineEntry {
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

/** What is settled for one draft. Whatever is absent follows the business's and the client's settings. */
export interface DraftChoices {
  deductsCis?: boolean;
  reverseCharge?: boolean;
  taxRate?: Decimal;
  /** The dates were picked, so a past issue date is meant. */
  dated?: boolean;
  /** An invoice's correction is taxed as its original was, whatever has changed since. */
  keepsOriginalTax?: boolean;
  /** What the line editor held when the app was closed. */
  unfinishedLine?: { id: Id; typed: TypedLine };
}

export interface StoredDocument extends Document {
  /** Null once issued. */
  choices: DraftChoices | null;
}

export type DocumentDates = Pick<Document, 'issueDate' | 'workDate' | 'dueDate'>;

/** What a row in a list shows. Leave out a name that the screen already gives. */
export type DocumentSummary = Pick<
  Document,
  'id' | 'type' | 'number' | 'status' | 'issueDate' | 'dueDate' | 'totalMinor' | 'paidMinor'
> & { clientName?: string; jobName?: string };

/** A document with all that its rules and its screen need. */
export interface DocumentView {
  document: StoredDocument;
  lines: LineItem[];
  payments: Payment[];
  business: Business;
  job: Job;
  /** The job's present client. */
  client: Client;
  /** The quote that an invoice was made from. */
  quote: Document | null;
  /** The unvoided invoices, drafts included, of this quote or of this invoice's quote. */
  liveInvoices: Document[];
  /** The document that this one corrects, and the one that corrects it. */
  original: Document | null;
  correction: Document | null;
}

export interface PaymentDetails {
  date: Day;
  amountMinor: Minor;
  method: PaymentMethod;
}

export interface Payment extends PaymentDetails {
  id: Id;
  documentId: Id;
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
