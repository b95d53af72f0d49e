import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SmallSettings } from './types';

export const settings: SmallSettings = {
  get: (key) => AsyncStorage.getItem(key).catch(() => null),
  set: (key, value) =>
    (value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value)).catch(() => undefined),
};
