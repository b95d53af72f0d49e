import { Refusal } from '@/domain/common/refusal';

// Long enough for a page that is being reloaded to let go.
const WAIT_MS = 2000;

let claimed = false;

/** Only one tab can open the database. This one holds a lock for as long as it lives. */
export async function claimDatabase(): Promise<void> {
  if (claimed) return;
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('builder-invoicing', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() => reject(new Refusal('The app is open in another tab. Close that one, then try again.')));
  });
  claimed = true;
  // Asks the browser not to clear the records when the disk runs low.
  void navigator.storage.persist();
}
