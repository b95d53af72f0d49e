import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function ChangeCurrencyScreen(): ReactElement {
  return <Screen title="ChangeCurrency">{null}</Screen>;
}
