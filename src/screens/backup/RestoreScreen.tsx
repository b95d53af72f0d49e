import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function RestoreScreen(): ReactElement {
  return <Screen title="Restore">{null}</Screen>;
}
