import { minorDigits } from './currency';
import type { Currency, Minor } from './types';

/** The same figure in another currency's minor units: £600.00 is ¥600. Null when digits would be lost. */
export function atFaceValue(amount: Minor, from: Currency, to: Currency): Minor | null {
  const extraDigits = minorDigits(to) - minorDigits(from);
  const scale = 10 ** Math.abs(extraDigits);
  if (extraDigits >= 0) return amount * scale;
  return amount % scale === 0 ? amount / scale : null;
}
