import type { Services } from '@/store/services';

import type { ReceiptFormOpening } from './forms';

export type PhotoSource = 'camera' | 'library';

/**
 * Opens the camera or the library. `resume` says which form the photos are for, in case Android kills the app
 * meanwhile. `uris` is empty when the builder cancels.
 */
export async function getPhotos(
  { photos, settings }: Services,
  source: PhotoSource,
  howMany: 'one' | 'several',
  resume: ReceiptFormOpening,
): Promise<{ denied: boolean; uris: string[] }> {
  await settings.set('pendingCapture', JSON.stringify(resume));
  try {
    return source === 'camera' ? await photos.take() : { denied: false, uris: await photos.choose(howMany) };
  } finally {
    await settings.set('pendingCapture', null);
  }
}

/** The form to open for a photo that arrived after the app was killed. It is given once. */
export async function recoverCapture({ photos, settings }: Services): Promise<ReceiptFormOpening | null> {
  const pending = await settings.get('pendingCapture');
  if (pending === null) return null;
  await settings.set('pendingCapture', null);
  const uris = await photos.recover();
  if (uris.length === 0) return null;
  const resume: ReceiptFormOpening = JSON.parse(pending);
  return { ...resume, photos: [...uris, ...(resume.photos ?? [])] };
}

export function openPhoneSettings({ photos }: Services): Promise<void> {
  return photos.openSettings();
}
