import { Gunzip, Gzip, Inflate, ZipPassThrough } from 'fflate';
import { fingerprint } from '@/lib/domain/sync/cloudNames';
import { BadFile, decodeOr } from '@/lib/domain/sync/faults';
import { pace } from '@/lib/services/pace';

const STEP_BYTES = 64 * 1024;

// Packed bytes can grow a thousandfold, so few go in at a time.
const PACKED_STEP_BYTES = 8 * 1024;

async function feed(pieces: Uint8Array[], step: number, push: (bytes: Uint8Array, isLast: boolean) => void) {
  for (const piece of pieces) {
    for (let start = 0; start < piece.length; start += step) {
      push(piece.subarray(start, start + step), false);
      await pace();
    }
  }
  push(new Uint8Array(0), true);
}

export const lengthOfAll = (pieces: Uint8Array[]): number => pieces.reduce((sum, { length }) => sum + length, 0);

function joined(pieces: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(lengthOfAll(pieces));
  let offset = 0;
  for (const piece of pieces) {
    whole.set(piece, offset);
    offset += piece.length;
  }
  return whole;
}

export async function fingerprintOf(...pieces: Uint8Array[]): Promise<string> {
  // fflate offers its CRC-32 only through a zip entry.
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  await feed(pieces, STEP_BYTES, (bytes, isLast) => entry.push(bytes, isLast));
  return fingerprint(entry.crc, entry.size);
}

export async function gzip(pieces: Uint8Array[]): Promise<Uint8Array> {
  const packed: Uint8Array[] = [];
  const stream = new Gzip({ level: 3, mtime: 0 }, (bytes) => packed.push(bytes));
  await feed(pieces, STEP_BYTES, (bytes, isLast) => stream.push(bytes, isLast));
  return joined(packed);
}

/** Stops at the limit, whatever size the file claims. */
export async function unpack(bytes: Uint8Array, method: 'gzip' | 'deflate', limit: number): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  let length = 0;
  const stream = new (method === 'gzip' ? Gunzip : Inflate)((piece) => {
    length += piece.length;
    if (length > limit) throw new BadFile('tooLarge');
    pieces.push(piece);
  });
  await feed([bytes], PACKED_STEP_BYTES, (piece, isLast) => decodeOr('damaged', () => stream.push(piece, isLast)));
  return joined(pieces);
}
