import type { Minor } from '@/domain/common/types';

import type { ReceiptDetails } from './types';

/** What a receipt adds to costs. */
export function spentOn({ totalMinor, isRefund }: Pick<ReceiptDetails, 'totalMinor' | 'isRefund'>): Minor {
  return isRefund ? 0 - totalMinor : totalMinor;
}

export function whyTaxIsWrong({ totalMinor, taxMinor }: ReceiptDetails): string | null {
  return taxMinor > totalMinor ? 'This is part of the total, so it cannot be more than the total.' : null;
}
