import { strFromU8 } from 'fflate';
import { z } from 'zod';

import type { ByteReader } from '@/device/files/types';
import { badBackup, isPicturePath, leavesItsFolder } from '@/domain/backup/rules';
import type { Manifest } from '@/domain/backup/types';
import { isDay } from '@/domain/common/days';

import { firstEntryName, listEntries, readEntry } from './readZip';

/** The first entry. It tells a backup that is cut short from a file that is not one, and a person what this is. */
export const MARKER = 'builder-invoicing-backup.txt';
export const MANIFEST = 'manifest.json';

/** A backup whose list of contents has been checked. Each entry is checked as it is read. */
export interface Archive {
  manifest: Manifest;
  read(name: string): Promise<Uint8Array>;
  close(): Promise<void>;
}

const count = z.int().min(0);
const identity = z.object({ app: z.literal('builder-invoicing'), format: z.int().min(1) });
const manifestSchema: z.ZodType<Manifest> = identity.extend({
  madeOn: z.string().refine(isDay),
  holdings: z.object({
    businessName: z.string(),
    clients: count,
    jobs: count,
    documents: count,
    receipts: count,
    trips: count,
  }),
  tables: z.array(
    z.object({ name: z.string(), columns: z.array(z.string()), rows: count, parts: z.array(z.string()) }),
  ),
  files: z.array(z.string()),
});

function parseManifest(content: Uint8Array, newestFormat: number): Manifest {
  let json: unknown;
  try {
    json = JSON.parse(strFromU8(content));
  } catch {
    throw badBackup('damaged');
  }
  if ((identity.safeParse(json).data?.format ?? 0) > newestFormat) throw badBackup('newer');
  const { data } = manifestSchema.safeParse(json);
  if (data === undefined) throw badBackup('damaged');
  return data;
}

/** Judges a file by its content, whatever it is called. */
export async function openArchive(file: ByteReader, newestFormat: number): Promise<Archive> {
  const entries = await listEntries(file);
  if (entries === null) throw badBackup((await firstEntryName(file)) === MARKER ? 'cutShort' : 'notOurs');

  // A backup that was unzipped and zipped again has gained a folder.
  const marker = entries.find(({ name }) => name.split('/').pop() === MARKER);
  if (marker === undefined) throw badBackup((await firstEntryName(file)) === MARKER ? 'damaged' : 'notOurs');
  const folder = marker.name.slice(0, -MARKER.length);

  if (entries.some(({ name }) => leavesItsFolder(name))) throw badBackup('unsafePath');
  // Entries that share their bytes would unpack many times over.
  if (entries.reduce((bytes, { packedSize }) => bytes + packedSize, 0) > file.size)
    throw badBackup('oversized');

  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  function read(name: string): Promise<Uint8Array> {
    const entry = byName.get(folder + name);
    return entry ? readEntry(file, entry) : Promise.reject(badBackup('damaged'));
  }

  const manifest = parseManifest(await read(MANIFEST), newestFormat);
  if (!manifest.files.every(isPicturePath)) throw badBackup('unsafePath');
  const listed = [...manifest.files, ...manifest.tables.flatMap(({ parts }) => parts)];
  if (!listed.every((name) => byName.has(folder + name))) throw badBackup('damaged');
  return { manifest, read, close: () => file.close() };
}
