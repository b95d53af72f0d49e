import type { Fix } from '@/domain/mileage/types';

import type { FixListener } from './types';

/** Holds fixes until there is a listener: Android can start the app for a fix before its database is open. */
export class FixInbox {
  private listener: FixListener | null = null;
  private waiting: (() => void)[] = [];

  listen(listener: FixListener): void {
    this.listener = listener;
    for (const release of this.waiting.splice(0)) release();
  }

  /** Resolves once the listener has dealt with the fixes. */
  async deliver(fixes: Fix[]): Promise<void> {
    if (this.listener === null) await new Promise<void>((release) => this.waiting.push(release));
    await this.listener?.(fixes);
  }
}

interface Position {
  timestamp: number;
  coords: Omit<Fix, 'time'>;
}

export function fixFrom({ timestamp, coords: { latitude, longitude, accuracy, speed } }: Position): Fix {
  return { time: timestamp, latitude, longitude, accuracy, speed };
}
