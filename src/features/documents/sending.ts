import { Refusal, refuseIf } from '@/domain/common/refusal';
import type { Id } from '@/domain/common/types';
import { whyNotRemind } from '@/domain/documents/allowed';
import { shareFile } from '@/features/common/sharedFiles';
import { reminderFor } from '@/lib/documents/reminder';
import type { Services } from '@/store/services';

import { issueDocument } from './issuing';
import { printDocument } from './printing';
import { loadDocument, loadPrintable, moneyFor } from './view';

export async function previewDocument(services: Services, id: Id): Promise<void> {
  const path = await printDocument(services, await loadPrintable(services, id));
  if ((await services.printer.preview(path)) === 'unavailable') await shareFile(services, path);
}

/** Issues, prints, then shares. If a later step fails it stays issued, and sending again reuses the number. */
export async function sendDocument(services: Services, id: Id): Promise<void> {
  const number = await issueDocument(services, id);
  try {
    await shareFile(services, await printDocument(services, await loadPrintable(services, id)));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    console.error(error);
    throw new Refusal(
      `${number} is saved, but its PDF has not gone. If the phone is full, free some space. Then tap Send again.`,
    );
  }
}

export async function sendReminder(services: Services, id: Id): Promise<void> {
  const view = await loadDocument(services, id);
  refuseIf(whyNotRemind(view, services.clock.today()));
  const { subject, text } = reminderFor(view, moneyFor(view));
  const outcome = await services.sharer.shareText(text, subject);
  refuseIf(outcome === 'unavailable' ? 'Sharing is not available on this phone.' : null);
}
