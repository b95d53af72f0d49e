// fflate packs and checks the bytes. Its own zip writer stops at 4 GB and 65,535 files, which a few years of
// photos pass, so the headers are written here, in the Zip64 form where they need it (PKWARE APPNOTE 4.3).
import { strToU8, ZipDeflate, ZipPassThrough } from 'fflate';

import type { Progress } from '@/domain/common/progress';

export const SIGNATURE = {
  local: 0x04034b50,
  central: 0x02014b50,
  end: 0x06054b50,
  end64: 0x06064b50,
  locator64: 0x07064b50,
};
export const METHOD = { stored: 0, deflated: 8 };
export const MAX_16 = 0xffff;
export const MAX_32 = 0xffffffff;
export const ZIP64_FIELD = 1;

const VERSION = { plain: 20, zip64: 45 };
const UTF8_NAMES = 0x800;
// Info-ZIP garbles accented names in a file that claims to come from MS-DOS.
const UNIX = { madeBy: 0x300, plainFile: 0o100644 * 0x10000 };

export interface ZipEntry {
  name: string;
  method: number;
  crc: number;
  size: number;
  packedSize: number;
  /** Where its local header starts. */
  offset: number;
}

type Field = [bytes: 2 | 4 | 8, value: number];

export function joined(parts: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  parts.reduce((at, part) => (whole.set(part, at), at + part.length), 0);
  return whole;
}

function littleEndian(...fields: Field[]): Uint8Array {
  return Uint8Array.from(
    fields.flatMap(([bytes, value]) =>
      Array.from({ length: bytes }, (_byte, at) => Math.floor(value / 256 ** at) % 256),
    ),
  );
}

export interface Packed {
  crc: number;
  method: number;
  chunks: Uint8Array[];
}

const PACKING_STEP = 256 * 1024;

/** Works a slice at a time, as a year's CSV would otherwise hold up the screen. */
export async function pack(content: Uint8Array, compress: boolean, progress?: Progress): Promise<Packed> {
  const packer = compress ? new ZipDeflate('', { level: 1 }) : new ZipPassThrough('');
  const chunks: Uint8Array[] = [];
  packer.ondata = (_error, chunk) => chunks.push(chunk);
  let at = 0;
  for (; content.length - at > PACKING_STEP; at += PACKING_STEP) {
    packer.push(content.subarray(at, at + PACKING_STEP), false);
    await progress?.(at / content.length);
  }
  packer.push(content.subarray(at), true);
  return { crc: packer.crc >>> 0, method: packer.compression, chunks };
}

function sharedFields(
  { method, crc, size, packedSize, offset }: ZipEntry,
  name: Uint8Array,
  made: Date,
): Field[] {
  return [
    [2, offset >= MAX_32 ? VERSION.zip64 : VERSION.plain],
    [2, UTF8_NAMES],
    [2, method],
    [2, made.getHours() * 2048 + made.getMinutes() * 32],
    [2, (made.getFullYear() - 1980) * 512 + (made.getMonth() + 1) * 32 + made.getDate()],
    [4, crc],
    [4, packedSize],
    [4, size],
    [2, name.length],
  ];
}

export function localHeader(entry: ZipEntry, made: Date): Uint8Array {
  const name = strToU8(entry.name);
  return joined([littleEndian([4, SIGNATURE.local], ...sharedFields(entry, name, made), [2, 0]), name]);
}

export function centralHeader(entry: ZipEntry, made: Date): Uint8Array {
  const name = strToU8(entry.name);
  const extra =
    entry.offset >= MAX_32 ? littleEndian([2, ZIP64_FIELD], [2, 8], [8, entry.offset]) : new Uint8Array();
  const commentDiskAndAttributes: Field[] = [
    [2, 0],
    [2, 0],
    [2, 0],
    [4, UNIX.plainFile],
  ];
  const header = littleEndian(
    [4, SIGNATURE.central],
    [2, UNIX.madeBy + VERSION.zip64],
    ...sharedFields(entry, name, made),
    [2, extra.length],
    ...commentDiskAndAttributes,
    [4, Math.min(entry.offset, MAX_32)],
  );
  return joined([header, name, extra]);
}

/** What follows the central headers, which start at `offset` and take `size` bytes. */
export function ending(count: number, offset: number, size: number): Uint8Array {
  const shortCount: Field = [2, Math.min(count, MAX_16)];
  const end = littleEndian(
    [4, SIGNATURE.end],
    [4, 0],
    shortCount,
    shortCount,
    [4, size],
    [4, Math.min(offset, MAX_32)],
    [2, 0],
  );
  if (count < MAX_16 && offset < MAX_32) return end;
  const version: Field = [2, VERSION.zip64];
  return joined([
    littleEndian(
      [4, SIGNATURE.end64],
      [8, 44],
      version,
      version,
      [8, 0],
      [8, count],
      [8, count],
      [8, size],
      [8, offset],
    ),
    littleEndian([4, SIGNATURE.locator64], [4, 0], [8, offset + size], [4, 1]),
    end,
  ]);
}
