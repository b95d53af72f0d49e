import type { ScreensFor } from '@/navigation/types';
import { ReceiptCaptureScreen } from '@/screens/receipts/ReceiptCaptureScreen';
import { ReceiptFormScreen } from '@/screens/receipts/ReceiptFormScreen';

export type ReceiptRoutes = {
  ReceiptCapture: { jobId?: string } | undefined;
  ReceiptForm: { receiptId?: string; jobId?: string } | undefined;
};

export const receiptScreens: ScreensFor<ReceiptRoutes> = {
  ReceiptCapture: ReceiptCaptureScreen,
  ReceiptForm: ReceiptFormScreen,
};
