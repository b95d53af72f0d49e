import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { showSettingsHelp } from '@/device/common/settingsHelp';

import { fixFrom, FixInbox } from './inbox';
import { keepScreenOn } from './screen';
import type { Locator } from './types';

const inbox = new FixInbox();
let watchId: number | null = null;

export const locator: Locator = {
  async requestAccess() {
    return (await requestForegroundPermissionsAsync()).status === 'granted' ? 'precise' : 'refused';
  },

  async isRefused() {
    return (await getForegroundPermissionsAsync()).status === 'denied';
  },

  openSettings: async () => showSettingsHelp(),

  async start() {
    keepScreenOn(true);
    // The browser's own call, since expo-location's does not ask it for high accuracy.
    watchId ??= navigator.geolocation.watchPosition((at) => void inbox.deliver([fixFrom(at)]), null, {
      enableHighAccuracy: true,
    });
    return false;
  },

  async stop() {
    keepScreenOn(false);
    if (watchId !== null) navigator.geolocation.clearWatch(watchId);
    watchId = null;
  },

  listen: (listener) => inbox.listen(listener),
};
