import { readAmount } from '@/domain/common/typed';
import type { Currency, Minor } from '@/domain/common/types';

export function replay({ currency, text }: { currency: Currency; text: string }): { minor: Minor | null } {
  const reading = readAmount(text, currency);
  return { minor: reading.ok ? reading.value : null };
}
