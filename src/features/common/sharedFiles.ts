import { Refusal } from '@/domain/common/refusal';
import type { StoredPath } from '@/domain/common/types';
import type { Services } from '@/store/services';

/** Files that are made to be shared, and can be made again. */
export const SHARED_FOLDERS = { documents: 'documents', exports: 'exports', backups: 'backups' } as const;

// The app that a file was shared with may read it some time later.
const KEPT_FOR_MS = 24 * 60 * 60 * 1000;

/** Opens the share sheet. Where there is none, the file stays and the builder is told. */
export async function shareFile({ sharer }: Services, path: StoredPath): Promise<void> {
  if ((await sharer.shareFile(path)) === 'unavailable') {
    throw new Refusal(
      `Sharing is not available on this phone. ${path.split('/').pop()} is saved in the app.`,
    );
  }
}

export async function clearOldSharedFiles({ files, clock }: Services): Promise<void> {
  const oldestKept = Date.parse(clock.now()) - KEPT_FOR_MS;
  for (const folder of Object.values(SHARED_FOLDERS)) {
    for (const { path, modifiedAt } of await files.list(folder)) {
      if (modifiedAt < oldestKept) await files.remove(path);
    }
  }
  await files.clearTemporary?.(oldestKept);
}
