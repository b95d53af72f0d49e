import { taxLabel } from '@/domain/common/currency';
import type { Document, DocumentStatus, PrintableDocument } from '@/domain/documents/types';
import { formatDay } from '@/lib/common/format';
import { html, type Html } from '@/lib/common/html';
import { DOCUMENT_TYPE_LABELS } from '@/lib/common/labels';
import { asTyped } from '@/lib/common/page';

const STAMPS: Partial<Record<DocumentStatus, string>> = { draft: 'DRAFT', paid: 'PAID', void: 'VOID' };

const plain = (text: string): string => text.toLowerCase().replace(/[\s,]+/g, ' ');

/** The business on the left, and what the document is on the right. */
export function letterhead({ document, parties }: PrintableDocument, logo: string | null): Html {
  const { name, ownerName, address, phone, email, vatNumber, utr } = parties.business;
  const stamp = STAMPS[document.status];
  const showsVatNumber = document.vatRegistered && vatNumber !== '';
  return html`<table class="columns letterhead">
    <tr>
      <td class="business">
        ${logo !== null && html`<img class="logo" alt="" src="${logo}" />`}
        <div class="name">${asTyped(name)}</div>
        <div class="quiet">
          ${plain(ownerName) !== plain(name) && asTyped(ownerName)} ${asTyped(address)}
          ${asTyped([phone, email].filter(Boolean).join(' · '))}
          ${showsVatNumber && asTyped(`${taxLabel(parties.currency)} number ${vatNumber}`)}
          ${document.cisRate !== null && utr !== '' && asTyped(`UTR ${utr}`)}
        </div>
      </td>
      <td class="title">
        <h1>${DOCUMENT_TYPE_LABELS[document.type]}</h1>
        <div class="number">${asTyped(document.number ?? '')}</div>
        ${stamp !== undefined && html`<div class="stamp ${document.status}">${stamp}</div>`}
      </td>
    </tr>
  </table>`;
}

function datesOf({ type, issueDate, workDate, dueDate }: Document): [string, string][] {
  if (type === 'quote') {
    return [
      ['Quote date', formatDay(issueDate)],
      ['Valid until', formatDay(dueDate)],
    ];
  }
  return [
    ['Invoice date', formatDay(issueDate)],
    ['Work date', formatDay(workDate ?? issueDate)],
    ['Due date', formatDay(dueDate)],
  ];
}

/** Who it is for, which job it is about, and its dates. */
export function particulars(printable: PrintableDocument): Html {
  const { document, parties, sourceQuoteNumber, correctsNumber } = printable;
  const { client, job } = parties;
  const clientAddress = client.address || job.siteAddress;
  const facts: [string, string | null][] = [
    ...datesOf(document),
    ['Quote', sourceQuoteNumber],
    ['Replaces', correctsNumber],
  ];
  return html`<table class="columns particulars">
    <tr>
      <td>
        <h2>${document.type === 'quote' ? 'Prepared for' : 'Bill to'}</h2>
        <div class="strong">${asTyped(client.name)}</div>
        ${asTyped(clientAddress)}
      </td>
      <td>
        <h2>Job</h2>
        <div class="strong">${asTyped(job.name)}</div>
        ${plain(job.siteAddress) !== plain(clientAddress) && asTyped(job.siteAddress)}
      </td>
      <td class="facts">
        <table>
          ${facts.map(
            ([label, value]) =>
              value !== null &&
              html`<tr>
                <th class="quiet">${label}</th>
                <td>${asTyped(value)}</td>
              </tr>`,
          )}
        </table>
      </td>
    </tr>
  </table>`;
}
