import { taxLabel } from '@/domain/common/currency';
import type { Document, DocumentStatus, PrintableDocument } from '@/domain/documents/types';
import { formatDay } from '@/lib/common/format';
import { html, type Html } from '@/lib/common/html';
import { DOCUMENT_TYPE_LABELS } from '@/lib/common/labels';
import { asTyped } from '@/lib/common/page';

const STAMPS: Partial<Record<DocumentStatus, string>> = { draft: 'DRAFT', paid: 'PAID', void: 'VOID' };

const plain = (text: string): string => text.toLowerCase().replace(/[\s,]+/g, ' ');

/** The logo, or else the business's name, and what the document is. */
export function letterhead({ document, parties }: PrintableDocument, logo: string | null): Html {
  const stamp = STAMPS[document.status];
  const brand = logo === null ? asTyped(parties.business.name) : html`<img alt="" src="${logo}" />`;
  return html`<table class="letterhead">
    <tr>
      <td class="brand">${brand}</td>
      ${stamp !== undefined && html`<td><div class="stamp ${document.status}">${stamp}</div></td>`}
      <td class="title">
        <h1>${DOCUMENT_TYPE_LABELS[document.type]}</h1>
        ${document.number !== null && html`<div class="number">${document.number}</div>`}
      </td>
    </tr>
  </table>`;
}

function sender({ document, parties }: PrintableDocument): Html {
  const { name, ownerName, address, phone, email, vatNumber, utr } = parties.business;
  const showsVatNumber = document.vatRegistered && vatNumber !== '';
  return html`<h2>From</h2>
    <div class="strong">${asTyped(name)}</div>
    ${plain(ownerName) !== plain(name) && asTyped(ownerName)} ${[address, phone, email].map(asTyped)}
    ${showsVatNumber && asTyped(`${taxLabel(parties.currency)} number ${vatNumber}`)}
    ${document.cisRate !== null && utr !== '' && asTyped(`UTR ${utr}`)}`;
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

/** Who it is from and for, its dates, and which job it is about. */
export function particulars(printable: PrintableDocument): Html {
  const { document, parties, sourceQuoteNumber, correctsNumber } = printable;
  const { client, job } = parties;
  const clientAddress = client.address || job.siteAddress;
  const hasOwnSite = job.siteAddress !== '' && plain(job.siteAddress) !== plain(clientAddress);
  const facts: [string, string | null][] = [
    ...datesOf(document),
    ['Quote', sourceQuoteNumber],
    ['Replaces', correctsNumber],
  ];
  return html`<table class="columns particulars">
      <tr>
        <td>${sender(printable)}</td>
        <td>
          <h2>${document.type === 'quote' ? 'Prepared for' : 'Bill to'}</h2>
          <div class="strong">${asTyped(client.name)}</div>
          ${asTyped(clientAddress)}
          ${
            hasOwnSite &&
            html`<h2 class="site">Site</h2>
              ${asTyped(job.siteAddress)}`
          }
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
    </table>
    <div class="job">${asTyped(job.name)}</div>`;
}
