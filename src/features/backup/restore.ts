import { strFromU8 } from 'fflate';

import { badBackup, isPicturePath } from '@/domain/backup/rules';
import { isCurrency } from '@/domain/common/currency';
import { stage, type Progress } from '@/domain/common/progress';
import type { StoredPath } from '@/domain/common/types';
import type { Services } from '@/store/services';

import { openArchive, type Archive } from './archive';
import { RECORDS_SHARE } from './backUp';

const ARRIVING = 'restoring/arriving';

/** Null when the builder cancels. The caller closes the archive. */
export async function chooseBackup({ files, records }: Services): Promise<Archive | null> {
  const file = await files.pick();
  if (file === null) return null;
  try {
    return await openArchive(file, await records.read(async ({ backup }) => backup.format));
  } catch (error) {
    await file.close();
    throw error;
  }
}

/** Pictures have unique names and never change, so the backup's go in beside the phone's and replace none. */
async function addPictures(
  { files }: Services,
  archive: Archive,
  added: StoredPath[],
  progress: Progress,
): Promise<void> {
  const present = new Set(
    [...(await files.list('receipts')), ...(await files.list('logos'))].map(({ path }) => path),
  );
  const pictures = archive.manifest.files;
  for (const [at, path] of pictures.entries()) {
    await progress(at / pictures.length);
    const content = await archive.read(path);
    if (present.has(path)) continue;
    // Moved into place whole, so that being killed cannot leave half a photo under a real name.
    await files.write(ARRIVING, content);
    await files.move(ARRIVING, path);
    added.push(path);
  }
}

/** Returns the pictures that only the old records used. */
function replaceRecords(
  { records, clock }: Services,
  archive: Archive,
  progress: Progress,
): Promise<StoredPath[]> {
  const allParts = archive.manifest.tables.flatMap(({ parts }) => parts).length;
  return records.write(async ({ backup, business, docs }) => {
    const [before, oldPictures] = [await business.find(), await backup.picturePaths()];
    let partsDone = 0;
    await backup.replaceWith(archive.manifest, async (name) => {
      await progress(partsDone++ / allParts);
      return strFromU8(await archive.read(name));
    });

    const restored = await business.find();
    if (restored === null || !isCurrency(restored.currency)) throw badBackup('damaged');
    const pictures = new Set(await backup.picturePaths());
    if (![...pictures].every(isPicturePath)) throw badBackup('unsafePath');
    await business.update({
      nextQuoteNo: Math.max(restored.nextQuoteNo, before?.nextQuoteNo ?? 1),
      nextInvoiceNo: Math.max(restored.nextInvoiceNo, before?.nextInvoiceNo ?? 1),
    });
    await docs.markOverdue(clock.today());
    return oldPictures.filter((path) => !pictures.has(path));
  });
}

/** The old records and their photos stay whole until the one commit that puts the new ones in their place. */
export async function restore(services: Services, archive: Archive, progress: Progress): Promise<'restored'> {
  const { files, settings } = services;
  const added: StoredPath[] = [];
  let unused = added;
  try {
    await addPictures(services, archive, added, stage(progress, 0, 1 - RECORDS_SHARE));
    unused = await replaceRecords(services, archive, stage(progress, 1 - RECORDS_SHARE, 1));
  } finally {
    // A file that cannot be removed only takes up room, and is swept at a later start.
    for (const path of [...unused, ARRIVING]) await files.remove(path).catch(() => undefined);
  }
  await settings.set('lastBackupOn', archive.manifest.madeOn);
  return 'restored';
}
