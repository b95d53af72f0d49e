import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function MileageScreen(): ReactElement {
  return <Screen title="Mileage">{null}</Screen>;
}
