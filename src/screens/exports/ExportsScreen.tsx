import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function ExportsScreen(): ReactElement {
  return <Screen title="Exports">{null}</Screen>;
}
