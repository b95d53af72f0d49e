import { shareOf } from '@/domain/common/money';
import type { Minor } from '@/domain/common/types';
import type { Totals } from '@/domain/documents/types';

import type { Share } from './types';

/**
 * Rounds the running total, not each payment. So the shares of a paid invoice add up to its figures, and a share
 * never depends on a later payment. Net takes the rounding, and stays at 0 or more because tax never exceeds the
 * invoice's total.
 */
export function shareOfPayment(invoice: Totals, paidBefore: Minor, amount: Minor): Share {
  const settled = (figure: Minor, paid: Minor): Minor => {
    // Most payments clear the whole invoice, and exact division is slow.
    if (figure === 0 || paid === 0) return 0;
    return paid === invoice.totalMinor ? figure : shareOf(figure, paid, invoice.totalMinor);
  };
  const partOf = (figure: Minor): Minor => settled(figure, paidBefore + amount) - settled(figure, paidBefore);
  const taxMinor = partOf(invoice.taxMinor);
  const cisMinor = partOf(invoice.cisMinor);
  return {
    netMinor: amount - taxMinor + cisMinor,
    taxMinor,
    reverseChargeMinor: partOf(invoice.reverseChargeMinor),
    cisMinor,
  };
}
