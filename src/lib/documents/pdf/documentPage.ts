import type { Currency } from '@/domain/common/types';
import type { Document, PrintableDocument } from '@/domain/documents/types';
import { html } from '@/lib/common/html';
import { DOCUMENT_TYPE_LABELS } from '@/lib/common/labels';
import { printedPage } from '@/lib/common/page';

import { nextStep, reverseChargeNotice, wording } from './closing';
import { letterhead, particulars } from './heading';
import { linesTable } from './lines';
import { moneyAsIssued } from './money';
import { DOCUMENT_STYLE } from './style';
import { totalsTable } from './totals';

interface Options {
  /** The business's present currency, which every stored amount is in. */
  storedIn: Currency;
  /** A `data:` address, because iOS loads no local picture into a page that it prints. */
  logo: string | null;
}

function nameOf({ type, number }: Document): string {
  return number === null ? `Draft ${type}` : `${DOCUMENT_TYPE_LABELS[type]} ${number}`;
}

/** `Invoice INV-0001 O'Neill & Sons`, or `Draft invoice O'Neill & Sons`. */
export function documentTitle({ document, parties }: PrintableDocument): string {
  return `${nameOf(document)} ${parties.client.name}`;
}

/** A quote or invoice as the HTML that is printed to its PDF. */
export function documentPage(printable: PrintableDocument, { storedIn, logo }: Options): string {
  const { document, parties } = printable;
  const money = moneyAsIssued(storedIn, parties.currency);
  return printedPage({
    title: documentTitle(printable),
    foot: nameOf(document),
    style: DOCUMENT_STYLE,
    body: html`${letterhead(printable, logo)} ${particulars(printable)} ${linesTable(printable, money)}
      <div class="closing together">
        <table class="columns">
          <tr>
            <td class="next">${nextStep(printable)}</td>
            <td>${totalsTable(printable, money)}</td>
          </tr>
        </table>
        ${reverseChargeNotice(printable, money)}
      </div>
      ${wording('Notes', document.notes)} ${wording('Terms', document.terms)}`,
  });
}
