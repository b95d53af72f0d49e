import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function DocumentScreen(): ReactElement {
  return <Screen title="Document">{null}</Screen>;
}
