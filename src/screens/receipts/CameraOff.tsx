import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useAction } from '@/features/common/hooks';
import { openPhoneSettings } from '@/features/receipts/capture';

export function CameraOff(): ReactElement {
  const openSettings = useAction(openPhoneSettings);
  return (
    <Notice tone="warning" action={{ label: 'Open settings', onPress: () => openSettings() }}>
      The camera is turned off for this app. You can still choose a photo from your library, or type the
      details.
    </Notice>
  );
}
