import type { StoredPath } from '@/domain/common/types';

/** Refuses any path that is not strictly inside the app's storage. */
export function splitPath(path: StoredPath): { folders: string[]; name: string } {
  const steps = path.replace(/\/$/, '').split('/');
  if (steps.some((step) => /^\.{0,2}$|\\/.test(step))) {
    throw new Error(`"${path}" is not a place in the app's storage.`);
  }
  return { folders: steps.slice(0, -1), name: steps[steps.length - 1] ?? '' };
}

export function joinPath(folder: StoredPath, name: string): StoredPath {
  return `${folder.replace(/\/$/, '')}/${name}`;
}
