import { strFromU8 } from 'fflate';
import { fingerprint } from '@/lib/domain/sync/cloudNames';
import { BadFile, decodeOr, SYNC_LIMITS } from '@/lib/domain/sync/faults';
import type { PickedFile } from '@/types/sync';
import { fingerprintOf, unpack } from './packing';

// fflate reads a zip only whole, in memory, and checks no CRC. The offsets here are those of PKWARE's APPNOTE.
const ENTRY = { signature: 0x04034b50, length: 30 };
const DIRECTORY_ENTRY = { signature: 0x02014b50, length: 46 };
const END = { signature: 0x06054b50, length: 22, maxComment: 65_535 };
const DEFLATED = 8;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

async function readDirectory(file: PickedFile): Promise<Uint8Array> {
  const tailLength = Math.min(file.size, END.length + END.maxComment);
  const tail = viewOf(await file.read(file.size - tailLength, tailLength));
  for (let at = tail.byteLength - END.length; at >= 0; at--) {
    if (tail.getUint32(at, true) !== END.signature) continue;
    const [length, offset] = [tail.getUint32(at + 12, true), tail.getUint32(at + 16, true)];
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
    entries.push({
      name: strFromU8(directory.subarray(nameAt, nameAt + short(28)), true).replace(/^.*[/\\]/, ''),
      isDeflated: short(10) === DEFLATED,
      crc: long(16),
      packedSize: long(20),
      size: long(24),
      offset: long(42),
    });
    at = nameAt + short(28) + short(30) + short(32);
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
    if (Math.max(entry.size, entry.packedSize) > SYNC_LIMITS.fileBytes) throw new BadFile('tooLarge');
    return entry;
  }

  return {
    has: (name: string) => entries.has(name),
    sizeOf: (name: string) => Math.max(entryOf(name).size, entryOf(name).packedSize),
    async read(name: string): Promise<Uint8Array> {
      const { offset, packedSize, size, crc, isDeflated } = entryOf(name);
      const header = viewOf(await file.read(offset, ENTRY.length));
      const start = offset + ENTRY.length + header.getUint16(26, true) + header.getUint16(28, true);
      if (start + packedSize > file.size) throw new BadFile('damaged');
      const packed = await file.read(start, packedSize);
      const bytes = isDeflated ? await unpack(packed, 'deflate', size) : packed;
      if ((await fingerprintOf(bytes)) !== fingerprint(crc, size)) throw new BadFile('damaged');
      return bytes;
    },
  };
}
