import { daysBetween } from '@/domain/common/days';
import type { Currency, Day } from '@/domain/common/types';

import { verdict, type Clue } from './evidence';
import { daysIn, type PrintedDay } from './printedDays';
import { textAbove, xAt, type Row } from './rows';

// These are tested against the words before a date, with the spaces taken out.
const ANOTHER_DAY =
  /RETURN|EXCHANGE|VALID|UNTIL|BEFORE|EXPIR|WARRANTY|GUARANTEE|ORIGINAL|PROMO|OFFER|SORTCODE|(?:DUE|EXP|ENDS?|UPTO|BY|SINCE)(?:DATE|ON)?$/;
const NEARBY_DAY = /ORDER|DELIVER|DESPATCH|DISPATCH|COLLECT|PRINT|ENTRY|ARRIV|HIRE/;
const SALE_DAY = /TAXPOINT|INV(?:OICE)?DATE|ISSUE|EXIT/;
const ANY_DAY = /DATE|DATUM|FECHA/;
const TIME = /\d[:;] ?[0-5]\d/;
const LABEL_LENGTH = 32;

/** The words that lead up to a date: beside it or, where there are none, above it. */
function labelFor(days: readonly PrintedDay[], index: number, row: Row, above: Row | undefined): string {
  const start = days[index]?.start ?? 0;
  const beside = row.plain.slice(Math.max(days[index - 1]?.end ?? 0, start - LABEL_LENGTH), start);
  const overhead =
    /[A-Z]{2}/.test(beside) || TIME.test(row.plain) ? '' : textAbove(above, xAt(row, start + 4));
  // A label with a date of its own is not this one's.
  const label = /^\D+$/.test(overhead) ? overhead.toUpperCase() : beside;
  return label.replace(/(?<=[A-Z])0/g, 'O').replace(/[^A-Z]/g, '');
}

function labelWeight(label: string): number {
  if (SALE_DAY.test(label)) return 3;
  if (NEARBY_DAY.test(label)) return 0;
  return ANY_DAY.test(label) ? 2 : 0;
}

/** Most receipts are scanned within weeks, and a very old date is more often a misread year. */
function ageWeight(age: number): number {
  return age <= 120 ? 2 : age <= 2 * 366 ? 1 : age <= 5 * 366 ? 0 : -4;
}

/** The day of the sale. It is never after today, nor a day by which to return or pay. */
export function dateOf(rows: readonly Row[], currency: Currency, today: Day): Day | null {
  const clues = rows.flatMap((row, rowIndex) => {
    const days = /\d/.test(row.plain) ? daysIn(row.plain, currency, today) : [];
    return days.flatMap(({ day, doubtful }, index): Clue<Day>[] => {
      const label = labelFor(days, index, row, rows[rowIndex - 1]);
      // A day that is printed with its time is the till's clock, even on a ticket that says when it expires.
      const timed = TIME.test(row.plain);
      if (day > today) return [];
      if (ANOTHER_DAY.test(label) && !timed) return [];
      return [
        { value: day, reason: 'printed', weight: doubtful ? 0.5 : 2 },
        { value: day, reason: 'label', weight: ANOTHER_DAY.test(label) ? -2 : labelWeight(label) },
        { value: day, reason: 'time', weight: timed ? 1.5 : 0 },
        { value: day, reason: 'age', weight: ageWeight(daysBetween(day, today)) },
      ];
    });
  });
  return verdict(clues, { least: 2, lead: 0 });
}
