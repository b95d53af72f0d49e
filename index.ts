import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { openServices } from '@/app/openServices';

// Outside React, because Android may start the app with no screen to hand it a drive's positions.
// If this fails, App says why.
openServices().catch(() => undefined);

registerRootComponent(App);
