import type { ReceiptDetails } from '@/domain/receipts/types';
import { saveReceipt } from '@/features/receipts/actions';
import type { Services } from '@/store/services';

import { pictureHolding } from './device/photos';

export function receiptDetails(services: Services, details: Partial<ReceiptDetails> = {}): ReceiptDetails {
  return {
    jobId: null,
    supplier: 'Example Merchant',
    date: services.clock.today(),
    totalMinor: 4250,
    taxMinor: 0,
    category: 'materials',
    isRefund: false,
    ...details,
  };
}

/** An expense, or with `photoText` a receipt whose photo holds that text and was read as it. */
export async function addReceipt(
  services: Services,
  { photoText, ...details }: Partial<ReceiptDetails> & { photoText?: string } = {},
): Promise<string> {
  const id = services.newId();
  const photo = photoText === undefined ? undefined : { uri: pictureHolding(photoText), text: photoText };
  await saveReceipt(services, id, receiptDetails(services, details), photo);
  return id;
}
