import type { Currency } from '@/domain/common/types';
import { lineAmount, totalsOf } from '@/domain/documents/totals';
import type { LineEntry, TaxTreatment, Totals } from '@/domain/documents/types';

interface Input extends TaxTreatment {
  currency: Currency;
  lines: Omit<LineEntry, 'description' | 'unit'>[];
}

export function replay({ currency, lines, ...treatment }: Input): Totals {
  const priced = lines.map((line) => ({ ...line, amountMinor: lineAmount(line) }));
  return totalsOf(priced, treatment, currency);
}
