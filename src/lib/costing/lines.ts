import { MAX_TEXT_LENGTH } from '@/domain/common/limits';
import type { Decimal } from '@/domain/common/types';
import { priceOf, type BillableCost } from '@/domain/costing/pricing';
import type { LineDetails } from '@/domain/documents/types';
import { formatDay, formatNumber } from '@/lib/common/format';

/** What the client reads. It never shows the cost or the mark-up. */
export function lineFrom(cost: BillableCost, markUp: Decimal, dated: boolean): LineDetails {
  const { qty, unitPriceMinor } = priceOf(cost, markUp);
  const isLabour = cost.kind === 'labour';
  const day = isLabour && dated ? `, ${formatDay(cost.date)}` : '';
  const lot = qty === null ? ` (${formatNumber(cost.qty)}${isLabour ? ' hours' : ''})` : '';
  return {
    description: cost.description.slice(0, MAX_TEXT_LENGTH - day.length - lot.length) + day + lot,
    qty: qty ?? '1',
    unit: qty === null ? 'lot' : isLabour ? 'hour' : '',
    unitPriceMinor,
    kind: cost.kind,
    taxable: true,
    labourEntryId: isLabour ? cost.id : null,
    materialEntryId: isLabour ? null : cost.id,
  };
}
