/** The body of an age file (https://age-encryption.org/v1): chunks that each end in a tag. */
import { encrypt, NONCE_BYTES, TAG_BYTES } from './cipher';

export const CHUNK_BYTES = 64 * 1024;
export const STORED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;

/** The plaintext of chunks that follow one another. */
export interface Run {
  firstIndex: number;
  /** Infinity, while a file's end is not known. */
  fileSize: number;
  /** It has the `storedLength`, and begins with the `length` bytes of plaintext. */
  room: Uint8Array<ArrayBuffer>;
  length: number;
}

/** An empty file has one chunk too. */
export const chunkCountOf = (length: number) => Math.max(1, Math.ceil(length / CHUNK_BYTES));
export const storedLength = (length: number) => length + chunkCountOf(length) * TAG_BYTES;

/** An 11-byte counter, then a byte that marks the last chunk. */
export function chunkNonce(index: number, fileSize: number): Buffer {
  const nonce = Buffer.alloc(NONCE_BYTES);
  nonce.writeUIntBE(index, 5, 6);
  nonce[11] = Number((index + 1) * CHUNK_BYTES >= fileSize);
  return nonce;
}

/** In place and from the back, so that no tag covers plaintext that is still needed. */
export function encryptRun(key: Uint8Array, { firstIndex, fileSize, room, length }: Run) {
  for (let nth = chunkCountOf(length) - 1; nth >= 0; nth--) {
    const plain = room.subarray(nth * CHUNK_BYTES, Math.min(length, (nth + 1) * CHUNK_BYTES));
    const [encrypted, tag] = encrypt(key, chunkNonce(firstIndex + nth, fileSize), plain);
    room.set(encrypted, nth * STORED_CHUNK_BYTES);
    room.set(tag, nth * STORED_CHUNK_BYTES + encrypted.length);
  }
  return room.subarray(0, storedLength(length));
}
