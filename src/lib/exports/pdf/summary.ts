import { sumOf } from '@/domain/common/money';
import type { Currency } from '@/domain/common/types';
import type { Books } from '@/domain/exports/types';
import { counted, formatMoney } from '@/lib/common/format';
import { html, type Html } from '@/lib/common/html';
import { incomeAmounts, invoiceAmounts, shownIn, type Amount } from '@/lib/exports/amounts';
import { PHOTO_FOLDER } from '@/lib/exports/photoNames';

import { expensesByCategory } from './expenses';
import { incomeNotes } from './income';
import { mileageByVehicle } from './mileage';
import { notes, sheet, type Heading } from './sheet';

interface PhotoCount {
  included: number;
  missing: number;
}

function sums<Row>(
  title: string,
  count: string,
  amounts: Amount<Row>[],
  rows: Row[],
  currency: Currency,
): Html {
  return html`<h2>${title}</h2>
    <table class="rows">
      <thead>
        <tr>
          <th colspan="2">${count}</th>
        </tr>
      </thead>
      <tbody>
        ${shownIn('print', amounts, rows).map(
          ({ heading, amount }) =>
            html`<tr>
              <td>${heading}</td>
              <td class="figure">${formatMoney(sumOf(rows, amount), currency)}</td>
            </tr>`,
        )}
      </tbody>
    </table>`;
}

/** One page, however many records there are. It never adds expenses to mileage, as both may cover the same fuel. */
export function summaryHtml(books: Books, { included, missing }: PhotoCount, heading: Heading): string {
  const { income, invoices, expenses, mileage } = books;
  const { currency } = heading.business;
  const voided = invoices.filter(({ status }) => status === 'void').length;
  const issued =
    counted(invoices.length - voided, 'invoice') + (voided > 0 ? `, leaving out ${voided} void` : '');
  return sheet('Summary', heading, [
    html`<table class="pair">
      <tr>
        <td>
          ${sums('Income', counted(income.length, 'payment'), incomeAmounts(currency), income, currency)}
        </td>
        <td class="between"></td>
        <td>${sums('Invoices issued', issued, invoiceAmounts(currency), invoices, currency)}</td>
      </tr>
    </table>`,
    incomeNotes(income, currency),
    expensesByCategory('Expenses', expenses, currency),
    mileageByVehicle('Mileage', mileage, currency),
    html`<h2>The records behind these figures</h2>`,
    notes(
      'The CSV files beside this page have a row for each payment, invoice, expense and trip.',
      included > 0 &&
        `The folder "${PHOTO_FOLDER}" holds ${counted(included, 'photo')}. The Photo column of the expenses names each one.`,
      missing > 0 && `${counted(missing, 'photo')} could not be found. That column says Missing there.`,
    ),
  ]);
}
