import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function ReceiptCaptureScreen(): ReactElement {
  return <Screen title="ReceiptCapture">{null}</Screen>;
}
