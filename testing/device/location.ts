import { FixInbox } from '@/device/location/inbox';
import type { FixListener, LocationAccess, Locator } from '@/device/location/types';
import type { Fix } from '@/domain/mileage/types';

export class StandInLocator implements Locator {
  /** What the builder answers when asked. */
  answer: LocationAccess = 'precise';
  worksOutOfSight = true;
  running = false;
  settingsOpened = 0;
  private asked = false;
  private readonly inbox = new FixInbox();

  async requestAccess() {
    this.asked = true;
    return this.answer;
  }

  async isRefused() {
    return this.asked && this.answer === 'refused';
  }

  async openSettings() {
    this.settingsOpened += 1;
  }

  async start() {
    this.running = true;
    return this.worksOutOfSight;
  }

  async stop() {
    this.running = false;
  }

  listen(listener: FixListener) {
    this.inbox.listen(listener);
  }

  /** Delivers fixes as the phone would: only while it has been told to. */
  async report(fixes: Fix[]) {
    if (this.running) await this.inbox.deliver(fixes);
  }
}
