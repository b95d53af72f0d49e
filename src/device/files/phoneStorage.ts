import { Directory, File, Paths } from 'expo-file-system';

import type { StoredPath } from '@/domain/common/types';

import { splitPath } from './paths';

export function fileAt(path: StoredPath): File {
  const { folders, name } = splitPath(path);
  return new File(Paths.document, ...folders, name);
}

export function folderAt(path: StoredPath): Directory {
  const { folders, name } = splitPath(path);
  return new Directory(Paths.document, ...folders, name);
}

/** The file at `path`, with its folders made. */
export function placeFor(path: StoredPath): File {
  const file = fileAt(path);
  new Directory(Paths.document, ...splitPath(path).folders).create({ intermediates: true, idempotent: true });
  return file;
}

export async function moveInto(source: File, path: StoredPath): Promise<void> {
  await source.move(placeFor(path), { overwrite: true });
}

export function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
