import { currencySymbol } from '@/domain/common/currency';
import { toMajor } from '@/domain/common/money';
import type { Period } from '@/domain/common/periods';
import type { Currency, Day, Decimal, Minor, Month } from '@/domain/common/types';

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');

/** `1250.5` becomes `1,250.5`. */
export function formatNumber(value: Decimal | number): string {
  return String(value).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** `£1,250.50`, `−£5.00` or `BHD 1.250`. */
export function formatMoney(amount: Minor, currency: Currency): string {
  const symbol = currencySymbol(currency);
  const gap = /[a-zà-ž]$/i.test(symbol) ? '\u00a0' : '';
  return `${amount < 0 ? '−' : ''}${symbol}${gap}${formatNumber(toMajor(Math.abs(amount), currency))}`;
}

export function monthName(dayOrMonth: Day | Month): string {
  return MONTH_NAMES[Number(dayOrMonth.slice(5, 7)) - 1] ?? '';
}

/** `6 Apr 2026`. */
export function formatDay(day: Day): string {
  return `${Number(day.slice(8))} ${monthName(day).slice(0, 3)} ${day.slice(0, 4)}`;
}

/** `April 2026`. */
export function formatMonth(month: Month): string {
  return `${monthName(month)} ${month.slice(0, 4)}`;
}

/** `2026/27`, `2026` or `2026/27 Q1`. */
export function formatPeriod({ kind, year, quarter }: Period): string {
  const name = kind === 'tax' ? `${year}/${String(year + 1).slice(2)}` : String(year);
  return quarter === null ? name : `${name} Q${quarter}`;
}

/** `1 job` or `1,200 jobs`. */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

/** The parts that are present, as one quiet detail line. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts
    .filter(Boolean)
    .join(' · ')
    .replace(/\s*\n\s*/g, ', ');
}
