import type { Minor } from '@/domain/common/types';
import type { Document, LineEntry } from '@/domain/documents/types';
import { counted, formatNumber } from '@/lib/common/format';

/** `INV-0001` or `Draft invoice`. */
export function documentName({ type, number }: Pick<Document, 'type' | 'number'>): string {
  return number ?? `Draft ${type}`;
}

export function lateness(days: number): string {
  return `${counted(days, 'day')} late`;
}

/** `12.5 m² × £50.00`. */
export function lineSum({ qty, unit, unitPriceMinor }: LineEntry, money: (amount: Minor) => string): string {
  return `${`${formatNumber(qty)} ${unit}`.trim()} × ${money(unitPriceMinor)}`;
}
