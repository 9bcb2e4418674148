/**
 * A CRC-32 tells a good copy from a bad one without any key. So that an upload costs no further
 * write, an original's is in its row and a picture's at its end. Any `other` file has a note.
 */
import { crc32 } from 'node:zlib';
import type { Folder } from './folder';
import { kindOf } from './kinds';

export const NOTE_ENDING = /\.crc32$/;
const CHECKSUM_BYTES = 4;
/** The CRC-32 of any bytes that are followed by their own. */
export const SELF_CHECKED = 0x2144df1c;

export function checksumOf(pieces: (Uint8Array | string)[], soFar = 0): number {
  // zlib starts afresh when it is given nothing.
  return pieces.reduce((sum: number, piece) => (piece.length ? crc32(piece, sum) : sum), soFar);
}

export function withChecksum(bytes: Buffer): Buffer {
  const checksum = Buffer.alloc(CHECKSUM_BYTES);
  checksum.writeUInt32LE(checksumOf([bytes]));
  return Buffer.concat([bytes, checksum]);
}

export const withoutChecksum = (bytes: Buffer) => bytes.subarray(0, -CHECKSUM_BYTES);

export const hasNote = (path: string) => kindOf(path) === 'other';
export const noteOf = (path: string) => `${path}.crc32`;
export const withNote = (path: string) => (hasNote(path) ? [path, noteOf(path)] : [path]);

export function writeNote(folder: Folder, path: string, checksum: number): Promise<void> {
  return folder.write(noteOf(path), `${checksum.toString(16).padStart(8, '0')}\n`);
}

export async function readNote(folder: Folder, path: string): Promise<number | undefined> {
  const text = String(await folder.read(noteOf(path)).catch(() => undefined));
  return /^[\da-f]{8}\n$/.test(text) ? Number.parseInt(text, 16) : undefined;
}
