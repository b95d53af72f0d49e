import type { Fix } from '@/domain/mileage/types';

/** `off` is the phone's own location switch, as opposed to this app's permission. */
export type LocationAccess = 'precise' | 'approximate' | 'refused' | 'off';

/** Must not throw. The phone keeps the app awake until it resolves. */
export type FixListener = (fixes: Fix[]) => Promise<void>;

export interface Locator {
  /** Asks for foreground permission, if it has not been given. */
  requestAccess(): Promise<LocationAccess>;
  /** Whether the builder has said no for good. Asks nothing. */
  isRefused(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Starts the feeds, and is safe to repeat. Resolves to whether fixes will still come with the app out of sight. */
  start(): Promise<boolean>;
  stop(): Promise<void>;
  /** Sets the one listener, which first gets any fixes that came before it. The same fix may come twice. */
  listen(listener: FixListener): void;
}
