import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function ReceiptFormScreen(): ReactElement {
  return <Screen title="ReceiptForm">{null}</Screen>;
}
