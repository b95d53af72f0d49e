import { profileOf } from '@/domain/business/rules';
import type { Business, BusinessProfile } from '@/domain/business/types';
import { followsUkRules } from '@/domain/common/currency';
import { daysAfter, daysBetween } from '@/domain/common/days';
import type { Day, Id, Instant } from '@/domain/common/types';

import { totalsOf } from './totals';
import type { Document, DocumentDates, DocumentType, DocumentView, Parties, StoredDocument } from './types';

function savedWording(type: DocumentType, business: Business): Pick<Document, 'notes' | 'terms'> {
  return { notes: business[`${type}Notes`], terms: business[`${type}Terms`] };
}

export function blankDraft(
  type: DocumentType,
  { business, job, client }: Pick<DocumentView, 'business' | 'job' | 'client'>,
  { id, today, now }: { id: Id; today: Day; now: Instant },
): DocumentView {
  const treatment = { vatRegistered: false, taxRate: '0', cisRate: null, reverseCharge: false };
  const document: StoredDocument = {
    ...treatment,
    ...totalsOf([], treatment, business.currency),
    ...savedWording(type, business),
    id,
    jobId: job.id,
    clientId: client.id,
    type,
    number: null,
    status: 'draft',
    issueDate: today,
    workDate: null,
    dueDate: daysAfter(today, type === 'quote' ? business.quoteValidDays : business.paymentTermsDays),
    paidMinor: 0,
    settledOn: null,
    sourceQuoteId: null,
    correctsId: null,
    frozen: null,
    choices: {},
    createdAt: now,
  };
  const unlinked = { quote: null, liveInvoices: [], original: null, correction: null };
  return upToDate({ document, lines: [], payments: [], business, job, client, ...unlinked });
}

/** The business as a draft is taxed: as it is today, or for a correction as it was on the original. */
export function profileFor({ document, business, original }: DocumentView): BusinessProfile {
  const then = document.choices?.keepsOriginalTax ? original?.frozen?.business : undefined;
  const today = profileOf(business);
  if (then?.currency !== today.currency) return today;
  const { vatRegistered, cisEnabled, cisRate } = then;
  const vatNumber = today.vatRegistered ? today.vatNumber : then.vatNumber;
  return { ...today, vatRegistered, vatNumber, cisEnabled, cisRate };
}

export function taxHasChangedSinceOriginal(view: DocumentView): boolean {
  const [then, today] = [profileFor(view), view.business];
  return (
    then.vatRegistered !== today.vatRegistered ||
    then.cisEnabled !== today.cisEnabled ||
    (today.cisEnabled && then.cisRate !== today.cisRate)
  );
}

export function offersCis(view: DocumentView): boolean {
  const { cisEnabled, currency } = profileFor(view);
  return cisEnabled && followsUkRules(currency);
}

export function needsCisAnswer(view: DocumentView): boolean {
  const { status, choices } = view.document;
  return status === 'draft' && offersCis(view) && choices?.deductsCis === undefined;
}

/** A client who does not deduct CIS from a CIS subcontractor is no contractor. */
export function offersReverseCharge(view: DocumentView): boolean {
  const { vatRegistered, currency } = profileFor(view);
  const mayBeContractor = !offersCis(view) || view.document.choices?.deductsCis === true;
  return vatRegistered && followsUkRules(currency) && mayBeContractor;
}

/** Gives a draft the client, tax and totals that it would be issued with now. Others are left as they are. */
export function upToDate(view: DocumentView): DocumentView {
  const { document, client, lines } = view;
  if (document.status !== 'draft') return view;
  const profile = profileFor(view);

  const { deductsCis, reverseCharge, ...others } = document.choices ?? {};
  const own = document.clientId === client.id ? { deductsCis, reverseCharge } : {};
  const choices = {
    ...others,
    deductsCis: own.deductsCis ?? client.deductsCis ?? undefined,
    reverseCharge: own.reverseCharge ?? client.reverseCharge,
  };
  const chosen = { ...view, document: { ...document, clientId: client.id, choices } };
  const treatment = {
    vatRegistered: profile.vatRegistered,
    taxRate: choices.taxRate ?? profile.defaultTaxRate,
    cisRate: offersCis(chosen) && choices.deductsCis ? profile.cisRate : null,
    reverseCharge: offersReverseCharge(chosen) && choices.reverseCharge,
  };
  const totals = totalsOf(lines, treatment, profile.currency);
  return { ...view, document: { ...chosen.document, ...treatment, ...totals } };
}

/** An issued document's own copy, or for a draft the details as they stand. */
export function partiesOf(view: DocumentView): Parties {
  const { name, email, phone, address } = view.client;
  return (
    view.document.frozen ?? {
      business: profileFor(view),
      client: { name, email, phone, address },
      job: { name: view.job.name, siteAddress: view.job.siteAddress },
      currency: view.business.currency,
    }
  );
}

/** Nothing would be lost by deleting it. */
export function isUntouched({ document, lines, business }: DocumentView): boolean {
  const { notes, terms } = savedWording(document.type, business);
  const { dated, taxRate, unfinishedLine } = document.choices ?? {};
  return (
    document.status === 'draft' &&
    lines.length === 0 &&
    document.notes === notes &&
    document.terms === terms &&
    !(dated || taxRate || unfinishedLine)
  );
}

/** It still has the date that it was started on, and that day has passed. */
export function hasStaleDate({ status, issueDate, choices }: StoredDocument, today: Day): boolean {
  return status === 'draft' && !choices?.dated && issueDate < today;
}

/** The client keeps the same number of days to pay or to answer. */
export function reissuedOn(
  dates: Omit<DocumentDates, 'workDate'>,
  issueDate: Day,
): Omit<DocumentDates, 'workDate'> {
  return { issueDate, dueDate: daysAfter(issueDate, daysBetween(dates.issueDate, dates.dueDate)) };
}
