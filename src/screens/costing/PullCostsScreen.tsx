import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function PullCostsScreen(): ReactElement {
  return <Screen title="PullCosts">{null}</Screen>;
}
