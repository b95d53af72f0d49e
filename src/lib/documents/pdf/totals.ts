import { taxLabel } from '@/domain/common/currency';
import { sumOf } from '@/domain/common/money';
import type { Minor } from '@/domain/common/types';
import type { LineItem, PrintableDocument } from '@/domain/documents/types';
import { formatDay } from '@/lib/common/format';
import { html, type Html } from '@/lib/common/html';

import type { Money } from './money';

interface Sum {
  label: string;
  amount: Minor;
  look?: 'aside' | 'total';
}

const amountOf = (lines: LineItem[]): Minor => sumOf(lines, (line) => line.amountMinor);

function taxSums({ document, parties, lines }: PrintableDocument, money: Money): Sum[] {
  if (!document.vatRegistered) return [];
  const taxed = amountOf(lines.filter((line) => line.taxable));
  const part = taxed === document.subtotalMinor ? '' : ` on ${money(taxed)}`;
  const label = `${taxLabel(parties.currency)} at ${document.taxRate}%${part}`;
  return document.reverseCharge
    ? [{ label: `${label} (reverse charge, not added)`, amount: document.reverseChargeMinor, look: 'aside' }]
    : [{ label, amount: document.taxMinor }];
}

function cisSums({ document, lines }: PrintableDocument, money: Money): Sum[] {
  if (document.cisRate === null) return [];
  const labour = amountOf(lines.filter((line) => line.kind === 'labour'));
  return [
    { label: `CIS deduction, ${document.cisRate}% of ${money(labour)} labour`, amount: -document.cisMinor },
  ];
}

function closingSums({ document, payments }: PrintableDocument): Sum[] {
  const { type, status, totalMinor, paidMinor } = document;
  if (payments.length === 0) {
    const isDue = type === 'invoice' && status !== 'void';
    return [{ label: isDue ? 'Total due' : 'Total', amount: totalMinor }];
  }
  return [
    { label: 'Total', amount: totalMinor, look: 'total' },
    ...payments.map(({ date, amountMinor }) => ({ label: `Paid ${formatDay(date)}`, amount: -amountMinor })),
    { label: 'Balance due', amount: totalMinor - paidMinor },
  ];
}

/** From the subtotal down to the one figure that matters, which is the last row. */
export function totalsTable(printable: PrintableDocument, money: Money): Html {
  const { document, parties } = printable;
  const adjustments = [...taxSums(printable, money), ...cisSums(printable, money)];
  const tax = taxLabel(parties.currency) === 'VAT' ? 'VAT' : 'tax';
  const subtotal: Sum = {
    label: document.vatRegistered ? `Subtotal before ${tax}` : 'Subtotal',
    amount: document.subtotalMinor,
  };
  const sums = [...(adjustments.length > 0 ? [subtotal] : []), ...adjustments, ...closingSums(printable)];
  return html`<table class="totals">
    ${sums.map(
      ({ label, amount, look }) =>
        html`<tr class="${look ?? null}">
          <th>${label}</th>
          <td class="figure">${money(amount)}</td>
        </tr>`,
    )}
  </table>`;
}
