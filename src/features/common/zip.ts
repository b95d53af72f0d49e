import { strToU8 } from 'fflate';

import type { StoredPath } from '@/domain/common/types';
import { centralHeader, ending, joined, localHeader, pack, type ZipEntry } from '@/lib/common/zipFormat';
import type { Services } from '@/store/services';

export interface ZipWriter {
  /** Compressed. */
  add(name: string, content: string | Uint8Array): Promise<void>;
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

  async function append(name: string, content: Uint8Array, compress: boolean): Promise<void> {
    const { crc, method, packed } = pack(content, compress);
    const packedSize = packed.reduce((length, chunk) => length + chunk.length, 0);
    const entry: ZipEntry = { name, crc, method, size: content.length, packedSize, offset };
    const header = localHeader(entry, made);
    for (const chunk of [header, ...packed]) await writer.write(chunk);
    directory.push(centralHeader(entry, made));
    offset += header.length + packedSize;
  }

  try {
    await fill({
      add: (name, content) => append(name, typeof content === 'string' ? strToU8(content) : content, true),
      async addStored(name, source) {
        const reader = await files.openReader(source);
        if (reader === null) return false;
        await append(name, await reader.read(0, reader.size).finally(() => reader.close()), false);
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
