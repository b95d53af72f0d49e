import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function TripFormScreen(): ReactElement {
  return <Screen title="TripForm">{null}</Screen>;
}
