import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { strToU8, unzipSync } from 'fflate';

import type { ByteReader } from '@/device/files/types';
import { writeZip } from '@/features/common/zip';
import { centralHeader, ending, joined, localHeader, pack } from '@/lib/common/zipFormat';
import { freshServices } from '@testing/services';

import { listEntries, readEntry } from './readZip';

/** A file whose first `gap` bytes are never read. */
const readerOn = (bytes: Uint8Array, gap = 0): ByteReader => ({
  size: gap + bytes.length,
  read: async (offset, length) =>
    (offset < gap ? joined([new Uint8Array(gap - offset), bytes]) : bytes.subarray(offset - gap)).subarray(
      0,
      length,
    ),
  close: async () => undefined,
});

it('writes what another zip reader reads, and reads it back itself', async () => {
  const services = await freshServices();
  const names = fc.string({ unit: 'grapheme', minLength: 1 }).map((name) => `${name}.bin`);
  await fc.assert(
    fc.asyncProperty(fc.dictionary(names, fc.uint8Array({ maxLength: 500 })), async (contents) => {
      await writeZip(services, 'any.zip', async (zip) => {
        for (const [name, content] of Object.entries(contents)) await zip.add(name, content);
      });
      const bytes = new Uint8Array(readFileSync(services.files.onDisk('any.zip')));
      expect(unzipSync(bytes)).toEqual(contents);
      const entries = (await listEntries(readerOn(bytes)))!;
      expect(entries.map(({ name }) => name)).toEqual(Object.keys(contents));
      for (const entry of entries)
        expect(await readEntry(readerOn(bytes), entry)).toEqual(contents[entry.name]);
    }),
    { numRuns: 25 },
  );
});

it('packs a long file in steps, and it comes out whole', async () => {
  const services = await freshServices();
  const content = strToU8(Array.from({ length: 100_000 }, (_row, at) => `row ${at}`).join('\n'));
  const progress = jest.fn(async () => undefined);
  await writeZip(services, 'long.zip', (zip) => zip.add('long.csv', content, progress));
  const file = readerOn(readFileSync(services.files.onDisk('long.zip')));
  expect(Buffer.compare(await readEntry(file, (await listEntries(file))![0]), content)).toBe(0);
  expect(progress).toHaveBeenCalledTimes(3);
});

it('finds an entry that lies past 4 GB', async () => {
  const offset = 5 * 2 ** 30;
  const content = strToU8('a photo');
  const entry = {
    name: 'far.jpg',
    ...(await pack(content, false)),
    size: content.length,
    packedSize: content.length,
    offset,
  };
  const [body, header] = [
    joined([localHeader(entry, new Date(2027, 0, 6)), content]),
    centralHeader(entry, new Date(2027, 0, 6)),
  ];
  const file = readerOn(joined([body, header, ending(1, offset + body.length, header.length)]), offset);

  const [found] = (await listEntries(file))!;
  expect(found).toMatchObject({ name: 'far.jpg', offset });
  expect(await readEntry(file, found!)).toEqual(content);
});

it('leaves no file when the work stops', async () => {
  const services = await freshServices();
  const stopped = writeZip(services, 'exports/half.zip', async (zip) => {
    await zip.add('first.txt', 'text');
    throw new Error('stopped');
  });
  await expect(stopped).rejects.toThrow('stopped');
  expect(await services.files.list('exports')).toEqual([]);
});
