import type { Records } from '@/data/records';
import type { Device } from '@/device/types';

/** All that an action can reach. The entry supplies the real ones, and tests their stand-ins. */
export interface Services extends Device {
  records: Records;
}

export type Action<Args extends unknown[], Result> = (services: Services, ...args: Args) => Promise<Result>;
