import { clearOldSharedFiles } from '@/features/common/sharedFiles';
import { markOverdue } from '@/features/documents/overdue';
import { keepMeasuring } from '@/features/mileage/tracking';
import { sweepPhotos } from '@/features/receipts/storedPhotos';
import type { Services } from '@/store/services';

/** What is done at every start, before the first screen. None of it may keep a full phone from opening. */
export async function startUp(services: Services): Promise<void> {
  keepMeasuring(services);
  const catchUp = (): Promise<void> => markOverdue(services).catch(console.error);
  services.clock.onWake(catchUp);
  await catchUp();
  for (const tidy of [clearOldSharedFiles, sweepPhotos]) tidy(services).catch(console.error);
}
