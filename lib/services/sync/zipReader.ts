import { strFromU8 } from 'fflate';
import { Refusal } from '@/lib/domain/errors';
import { fingerprint } from '@/lib/domain/sync/cloudNames';
import { BadFile, decodeOr, SYNC_LIMITS } from '@/lib/domain/sync/faults';
import type { PickedFile } from '@/types/sync';
import { fingerprintOf, unpack } from './packing';

// fflate reads a zip only whole, in memory, and checks no CRC. The offsets here are those of PKWARE's APPNOTE.
const ENTRY = { signature: 0x04034b50, length: 30 };
const DIRECTORY_ENTRY = { signature: 0x02014b50, length: 46 };
const END = { signature: 0x06054b50, length: 22, maxComment: 65_535 };
const ZIP64 = {
  locator: 0x07064b50,
  locatorLength: 20,
  end: 0x06064b50,
  endLength: 56,
  extraField: 1,
  marker: 0xffffffff,
};
const [STORED, DEFLATED] = [0, 8];
const ENCRYPTED_FLAG = 1;

const LOCKED = 'This file is protected by a password. Unzip it, then zip what it holds again without one.';
const REPACKED =
  'This file was zipped in a way that the app cannot read. Unzip it, then zip what it holds again with the usual settings.';

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const uint64 = (view: DataView, at: number) => view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

/** Some zip tools write the 64-bit records whatever the size. They then take the place of the plain ones. */
async function findZip64Directory(file: PickedFile, endAt: number) {
  if (endAt < ZIP64.locatorLength) return null;
  const locator = viewOf(await file.read(endAt - ZIP64.locatorLength, ZIP64.locatorLength));
  if (locator.getUint32(0, true) !== ZIP64.locator || uint64(locator, 8) + ZIP64.endLength > file.size) return null;
  const end = viewOf(await file.read(uint64(locator, 8), ZIP64.endLength));
  return end.getUint32(0, true) === ZIP64.end ? { length: uint64(end, 40), offset: uint64(end, 48) } : null;
}

/** Gives each of an entry's sizes and its offset, which must be asked for in the order of the 64-bit field. */
function widener(extra: DataView) {
  let at = 0;
  while (at + 4 <= extra.byteLength && extra.getUint16(at, true) !== ZIP64.extraField)
    at += 4 + extra.getUint16(at + 2, true);
  let taken = 0;
  return (value: number) => (value === ZIP64.marker ? uint64(extra, at + 4 + 8 * taken++) : value);
}

async function readDirectory(file: PickedFile): Promise<Uint8Array> {
  const tailLength = Math.min(file.size, END.length + END.maxComment);
  const tail = viewOf(await file.read(file.size - tailLength, tailLength));
  for (let at = tail.byteLength - END.length; at >= 0; at--) {
    if (tail.getUint32(at, true) !== END.signature) continue;
    const plain = { length: tail.getUint32(at + 12, true), offset: tail.getUint32(at + 16, true) };
    const { length, offset } = (await findZip64Directory(file, file.size - tailLength + at)) ?? plain;
    if (offset + length > file.size || length > SYNC_LIMITS.fileBytes) break;
    return file.read(offset, length);
  }
  const head = viewOf(await file.read(0, Math.min(file.size, 4)));
  throw new BadFile(head.byteLength === 4 && head.getUint32(0, true) === ENTRY.signature ? 'damaged' : 'foreign');
}

function listEntries(directory: Uint8Array) {
  const view = viewOf(directory);
  const entries = [];
  for (let at = 0; at < directory.length;) {
    const short = (offset: number) => view.getUint16(at + offset, true);
    const long = (offset: number) => view.getUint32(at + offset, true);
    if (long(0) !== DIRECTORY_ENTRY.signature) throw new BadFile('damaged');
    const nameAt = at + DIRECTORY_ENTRY.length;
    const extraAt = nameAt + short(28);
    const widen = widener(viewOf(directory.subarray(extraAt, extraAt + short(30))));
    entries.push({
      name: strFromU8(directory.subarray(nameAt, extraAt), true).replace(/^.*[/\\]/, ''),
      isEncrypted: (short(8) & ENCRYPTED_FLAG) !== 0,
      method: short(10),
      crc: long(16),
      size: widen(long(24)),
      packedSize: widen(long(20)),
      offset: widen(long(42)),
    });
    at = extraAt + short(30) + short(32);
  }
  return entries;
}

/**
 * Entries are found by their bare names, so a backup that was unpacked and zipped again in a folder still reads.
 * A name in the zip is only ever compared, and never used as a path.
 */
export async function openZip(file: PickedFile) {
  if (file.size > SYNC_LIMITS.backupBytes) throw new BadFile('tooLarge');
  const directory = await readDirectory(file);
  const entries = new Map(decodeOr('damaged', () => listEntries(directory)).map((entry) => [entry.name, entry]));

  function entryOf(name: string) {
    const entry = entries.get(name);
    if (!entry || entry.offset + ENTRY.length > file.size) throw new BadFile('damaged');
    if (entry.isEncrypted) throw new Refusal(LOCKED);
    if (entry.method !== STORED && entry.method !== DEFLATED) throw new Refusal(REPACKED);
    if (Math.max(entry.size, entry.packedSize) > SYNC_LIMITS.fileBytes) throw new BadFile('tooLarge');
    return entry;
  }

  return {
    has: (name: string) => entries.has(name),
    sizeOf: (name: string) => Math.max(entryOf(name).size, entryOf(name).packedSize),
    async read(name: string): Promise<Uint8Array> {
      const { offset, packedSize, size, crc, method } = entryOf(name);
      const header = viewOf(await file.read(offset, ENTRY.length));
      const start = offset + ENTRY.length + header.getUint16(26, true) + header.getUint16(28, true);
      if (start + packedSize > file.size) throw new BadFile('damaged');
      const packed = await file.read(start, packedSize);
      const bytes = method === DEFLATED ? await unpack(packed, 'deflate', size) : packed;
      if ((await fingerprintOf(bytes)) !== fingerprint(crc, size)) throw new BadFile('damaged');
      return bytes;
    },
  };
}
