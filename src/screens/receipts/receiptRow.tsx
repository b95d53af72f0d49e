import BrickWall from 'lucide-react-native/icons/brick-wall';
import Fuel from 'lucide-react-native/icons/fuel';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Glyph } from '@/components/Icon';
import type { RowProps } from '@/components/list/Row';
import type { Money } from '@/domain/common/types';
import { spentOn } from '@/domain/receipts/rules';
import type { Category, ReceiptSummary } from '@/domain/receipts/types';
import { dotted, formatDay } from '@/lib/common/format';
import { CATEGORY_LABELS } from '@/lib/common/labels';
import { receiptTitle } from '@/lib/receipts/names';

import { StoredThumbnail } from './Thumbnail';

export const NO_RECEIPTS = {
  icon: ReceiptText,
  title: 'No receipts yet',
  message: 'Photograph a receipt and its details are filled in for you. No signal needed.',
};

const ICONS: Record<Category, Glyph> = {
  materials: BrickWall,
  fuel: Fuel,
  tools: Wrench,
  other: ReceiptText,
};

export function receiptRow(receipt: ReceiptSummary, money: Money): RowProps {
  const { supplier, date, category, isRefund, imageUri, jobName } = receipt;
  return {
    title: receiptTitle(receipt),
    detail: dotted(formatDay(date), supplier !== '' && CATEGORY_LABELS[category], jobName),
    icon: ICONS[category],
    leading: imageUri === null ? undefined : <StoredThumbnail path={imageUri} />,
    amount: money(spentOn(receipt)),
    pill: isRefund ? { label: 'Refund', tone: 'primary' } : undefined,
  };
}
