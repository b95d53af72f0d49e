import { strToU8 } from 'fflate';

import type { Progress } from '@/domain/common/progress';
import type { StoredPath } from '@/domain/common/types';
import {
  centralHeader,
  ending,
  joined,
  localHeader,
  pack,
  type Packed,
  type ZipEntry,
} from '@/lib/common/zipFormat';
import type { Services } from '@/store/services';

export interface ZipWriter {
  /** Compressed. */
  add(name: string, content: string | Uint8Array, progress?: Progress): Promise<void>;
  /** Not compressed, as photos already are. False when the file is missing. */
  addStored(name: string, path: StoredPath): Promise<boolean>;
}

/** Streams a zip of any size to storage, one entry in memory at a time. If `fill` fails, no file is left. */
export async function writeZip(
  { files, clock }: Services,
  path: StoredPath,
  fill: (zip: ZipWriter) => Promise<void>,
): Promise<void> {
  const made = new Date(clock.now());
  const writer = await files.openWriter(path);
  const directory: Uint8Array[] = [];
  let offset = 0;

  async function append(name: string, size: number, { crc, method, chunks }: Packed): Promise<void> {
    const packedSize = chunks.reduce((length, chunk) => length + chunk.length, 0);
    const entry: ZipEntry = { name, crc, method, size, packedSize, offset };
    const header = localHeader(entry, made);
    for (const chunk of [header, ...chunks]) await writer.write(chunk);
    directory.push(centralHeader(entry, made));
    offset += header.length + packedSize;
  }

  try {
    await fill({
      async add(name, content, progress) {
        const bytes = typeof content === 'string' ? strToU8(content) : content;
        await append(name, bytes.length, await pack(bytes, true, progress));
      },
      async addStored(name, source) {
        const reader = await files.openReader(source);
        if (reader === null) return false;
        const bytes = await reader.read(0, reader.size).finally(() => reader.close());
        await append(name, bytes.length, await pack(bytes, false));
        return true;
      },
    });
    const headers = joined(directory);
    await writer.write(headers);
    await writer.write(ending(directory.length, offset, headers.length));
    await writer.close();
  } catch (error) {
    // The first failure is the one to report. What cannot be removed now is cleared at a later start.
    await writer.close().catch(() => undefined);
    await files.remove(path).catch(() => undefined);
    throw error;
  }
}
