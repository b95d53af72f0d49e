import { profileOf } from '@/domain/business/rules';
import type { Business, BusinessProfile } from '@/domain/business/types';
import type { Client, ClientTax } from '@/domain/clients/types';
import { followsUkRules } from '@/domain/common/currency';

import { totalsOf, type PricedLine } from './totals';
import type { Document, DocumentView, StoredDocument, TaxTreatment, Totals } from './types';

/** All that a draft's tax and totals depend on. A `DocumentView` is one. */
export interface DraftBasis {
  document: Pick<StoredDocument, 'id' | 'clientId' | 'choices'>;
  lines: readonly PricedLine[];
  business: Business;
  client: Pick<Client, 'id'> & ClientTax;
  original: Pick<Document, 'frozen'> | null;
}

export type DraftFigures = TaxTreatment & Totals & Pick<StoredDocument, 'clientId' | 'choices'>;

/** The business as a draft is taxed: as it is today, or for a correction as it was on the original. */
export function profileFor({ document, business, original }: DraftBasis): BusinessProfile {
  const then = document.choices?.keepsOriginalTax ? original?.frozen?.business : undefined;
  const today = profileOf(business);
  if (then?.currency !== today.currency) return today;
  const { vatRegistered, cisEnabled, cisRate } = then;
  const vatNumber = today.vatRegistered ? today.vatNumber : then.vatNumber;
  return { ...today, vatRegistered, vatNumber, cisEnabled, cisRate };
}

export function taxHasChangedSinceOriginal(draft: DraftBasis): boolean {
  const [then, today] = [profileFor(draft), draft.business];
  return (
    then.vatRegistered !== today.vatRegistered ||
    then.cisEnabled !== today.cisEnabled ||
    (today.cisEnabled && then.cisRate !== today.cisRate)
  );
}

export function offersCis(draft: DraftBasis): boolean {
  const { cisEnabled, currency } = profileFor(draft);
  return cisEnabled && followsUkRules(currency);
}

export function needsCisAnswer(view: DocumentView): boolean {
  const { status, choices } = view.document;
  return status === 'draft' && offersCis(view) && choices?.deductsCis === undefined;
}

/** A client who does not deduct CIS from a CIS subcontractor is no contractor. */
export function offersReverseCharge(draft: DraftBasis): boolean {
  const { vatRegistered, currency } = profileFor(draft);
  const mayBeContractor = !offersCis(draft) || draft.document.choices?.deductsCis === true;
  return vatRegistered && followsUkRules(currency) && mayBeContractor;
}

/** A draft takes its client's answers once and then keeps them, unless its job moves to another client. */
export function draftFigures(draft: DraftBasis): DraftFigures {
  const { document, client, lines } = draft;
  const profile = profileFor(draft);
  const { deductsCis, reverseCharge, ...others } = document.choices ?? {};
  const own = document.clientId === client.id ? { deductsCis, reverseCharge } : {};
  const choices = {
    ...others,
    deductsCis: own.deductsCis ?? client.deductsCis ?? undefined,
    reverseCharge: own.reverseCharge ?? client.reverseCharge,
  };
  const chosen = { ...draft, document: { ...document, choices } };
  const treatment = {
    vatRegistered: profile.vatRegistered,
    taxRate: choices.taxRate ?? profile.defaultTaxRate,
    cisRate: offersCis(chosen) && choices.deductsCis ? profile.cisRate : null,
    reverseCharge: offersReverseCharge(chosen) && choices.reverseCharge,
  };
  return { clientId: client.id, choices, ...treatment, ...totalsOf(lines, treatment, profile.currency) };
}
