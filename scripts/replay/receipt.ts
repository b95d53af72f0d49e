import type { Currency, Day } from '@/domain/common/types';
import { readReceipt } from '@/domain/receipts/reader/readReceipt';
import type { ReceiptReading, RecognisedLine } from '@/domain/receipts/types';

interface Input {
  currency: Currency;
  today: Day;
  lines: RecognisedLine[];
}

export function replay({ lines, currency, today }: Input): ReceiptReading {
  return readReceipt(lines, { currency, today });
}
