import type { Document } from '@/domain/documents/types';
import { counted } from '@/lib/common/format';

/** `INV-0001` or `Draft invoice`. */
export function documentName({ type, number }: Pick<Document, 'type' | 'number'>): string {
  return number ?? `Draft ${type}`;
}

export function lateness(days: number): string {
  return `${counted(days, 'day')} late`;
}
