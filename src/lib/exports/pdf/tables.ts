import { sumOf } from '@/domain/common/money';
import type { Currency } from '@/domain/common/types';
import { formatMoney, formatNumber } from '@/lib/common/format';
import { html, type Html } from '@/lib/common/html';
import { asTyped } from '@/lib/common/page';
import { shownIn, type Amount } from '@/lib/exports/amounts';

/** A column that adds up. Its amounts are whole numbers. */
export interface Figure<Row> {
  heading: string;
  amount: (row: Row) => number;
  format: (amount: number) => string;
}

interface Totals<Row> {
  title: string;
  /** What the groups are, such as "Month". */
  heading: string;
  /** What the rows are, such as "Payments". */
  counting: string;
  groups: [label: string, rows: readonly Row[]][];
  figures: readonly Figure<Row>[];
}

// A bold digit, with enough over for a minus sign and clear space.
const CHARACTER_MM = 2;
export const GAP_MM = 2.5;
const NARROWEST_FIGURE = 8;
const ROOM_FOR_TOTALS_MM = 126;

export function moneyFigures<Row>(
  amounts: Amount<Row>[],
  rows: readonly Row[],
  currency: Currency,
): Figure<Row>[] {
  const format = (sum: number): string => formatMoney(sum, currency);
  return shownIn('print', amounts, rows).map(({ heading, amount }) => ({ heading, amount, format }));
}

interface FigureColumns {
  headings: Html;
  /** For the table's style attribute. Very large amounts shrink the type, as a figure must never wrap. */
  typeSize: string;
  columns: Html;
  widthMm: number;
  scale: number;
}

/** Wide enough for any group's total, so that the groups' tables line up. */
export function figureColumns<Row>(
  figures: readonly Figure<Row>[],
  groups: readonly (readonly Row[])[],
  roomMm: number,
): FigureColumns {
  const widths = figures.map(({ amount, format }) => {
    const largest = Math.max(0, ...groups.map((rows) => sumOf(rows, (row) => Math.abs(amount(row)))));
    return Math.max(NARROWEST_FIGURE, format(largest).length) * CHARACTER_MM + GAP_MM;
  });
  const wanted = sumOf(widths, (width) => width);
  const scale = Math.min(1, roomMm / wanted);
  return {
    headings: html`${figures.map(({ heading }) => html`<th class="figure">${heading}</th>`)}`,
    widthMm: wanted * scale,
    scale,
    typeSize: `font-size: ${Math.floor(scale * 100)}%`,
    columns: html`${widths.map((width) => html`<col style="width: ${(width * scale).toFixed(1)}mm" />`)}`,
  };
}

export function figureCells<Row>(figures: readonly Figure<Row>[], rows: readonly Row[]): Html[] {
  return figures.map(({ amount, format }) => html`<td class="figure">${format(sumOf(rows, amount))}</td>`);
}

export function totalsTable<Row>({ title, heading, counting, groups, figures }: Totals<Row>): Html {
  const everyRow = groups.flatMap(([, rows]) => rows);
  const { headings, typeSize, columns } = figureColumns(figures, [everyRow], ROOM_FOR_TOTALS_MM);
  const cells = (label: string, rows: readonly Row[]): Html =>
    html`<td>${asTyped(label)}</td>
      <td class="figure">${formatNumber(rows.length)}</td>
      ${figureCells(figures, rows)}`;
  return html`<div class="together">
    <h2>${title}</h2>
    <table class="rows" style="${typeSize}">
      <colgroup>
        <col />
        <col style="width: 18mm" />
        ${columns}
      </colgroup>
      <thead>
        <tr>
          <th>${heading}</th>
          <th class="figure">${counting}</th>
          ${headings}
        </tr>
      </thead>
      <tbody>
        ${groups.map(
          ([label, rows]) =>
            html`<tr>
              ${cells(label, rows)}
            </tr>`,
        )}
        <tr class="total">
          ${cells('Total', everyRow)}
        </tr>
      </tbody>
    </table>
  </div>`;
}
