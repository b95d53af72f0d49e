import type { Choices } from '@/components/form/SearchSheet';
import type { ReceiptSummary } from '@/domain/receipts/types';
import { useMoney } from '@/features/business/queries';
import { useReceiptsInfiniteQuery } from '@/features/receipts/queries';

import { NO_RECEIPTS, receiptRow } from './receiptRow';

const useMatches: Choices<ReceiptSummary>['useMatches'] = (search) => useReceiptsInfiniteQuery({ search });

/** What a `SearchSheet` needs to choose a receipt. */
export function useReceiptChoices(): Omit<Choices<ReceiptSummary>, 'onChoose'> {
  const money = useMoney();
  return {
    searchLabel: 'Search receipts',
    useMatches,
    rowOf: (receipt) => receiptRow(receipt, money),
    empty: NO_RECEIPTS,
  };
}
