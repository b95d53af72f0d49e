import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function MileageRatesScreen(): ReactElement {
  return <Screen title="MileageRates">{null}</Screen>;
}
