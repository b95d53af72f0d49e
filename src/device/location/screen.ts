import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'measure-drive';

/** For where fixes stop when the screen locks. If the system says no, measuring goes on without it. */
export function keepScreenOn(on: boolean): void {
  (on ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)).catch(() => undefined);
}
