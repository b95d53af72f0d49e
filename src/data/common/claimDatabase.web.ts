import { Refusal } from '@/domain/common/refusal';

// Long enough, in all, for a page that is being reloaded to let go.
const TRIES = 10;
const PAUSE_MS = 200;

let claimed = false;

/** Takes the lock if it is free, and holds it for as long as this tab lives. */
function takeLock(): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('builder-invoicing', { ifAvailable: true }, (lock) => {
        resolve(lock !== null);
        return lock && new Promise<never>(() => undefined);
      })
      .catch(reject);
  });
}

/** Only one tab can open the database. */
export async function claimDatabase(): Promise<void> {
  for (let tries = 0; !claimed; tries++) {
    if (tries === TRIES) throw new Refusal('The app is open in another tab. Close that one, then try again.');
    if (tries > 0) await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    claimed = await takeLock();
  }
  // Asks the browser not to clear the records when the disk runs low.
  void navigator.storage.persist();
}
