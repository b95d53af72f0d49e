import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function ReceiptsScreen(): ReactElement {
  return <Screen title="Receipts">{null}</Screen>;
}
