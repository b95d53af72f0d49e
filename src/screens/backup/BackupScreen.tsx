import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export function BackupScreen(): ReactElement {
  return <Screen title="Backup">{null}</Screen>;
}
