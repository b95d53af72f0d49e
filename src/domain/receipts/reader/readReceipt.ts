import { isDay } from '@/domain/common/days';
import { readAmount } from '@/domain/common/typed';
import type { Currency, Day, Minor } from '@/domain/common/types';
import type { ReceiptReading, RecognisedLine } from '@/domain/receipts/types';

import { rowsOf, type Row } from './rows';

function amountAfter(label: RegExp, rows: readonly Row[], currency: Currency): Minor | null {
  const amounts = rows.flatMap(({ text }) => {
    const reading = readAmount(label.exec(text)?.[1] ?? '', currency);
    return reading.ok ? [reading.value] : [];
  });
  return amounts.length > 0 ? Math.max(...amounts) : null;
}

/** Reads what it can from recognised text. A field stays null rather than hold a guess. */
export function readReceipt(
  lines: readonly RecognisedLine[],
  { currency, today }: { currency: Currency; today: Day },
): ReceiptReading {
  const rows = rowsOf(lines);
  const days = rows.map(
    ({ text }) => /\d\d\/\d\d\/\d{4}/.exec(text)?.[0].split('/').reverse().join('-') ?? '',
  );
  return {
    supplier: rows.find(({ text }) => /^\D{3,}$/.test(text))?.text ?? null,
    date: days.find((day) => isDay(day) && day <= today) ?? null,
    totalMinor: amountAfter(/total\D*([\d,]+[.,]\d\d)/i, rows, currency),
    taxMinor: amountAfter(/^(?:vat|tax)\D*([\d,]+[.,]\d\d)(?!\s*%)/i, rows, currency),
    isRefund: false,
    category: null,
  };
}
