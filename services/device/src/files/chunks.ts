import type { FileKey } from '../vault/file-key';
import { CHUNK_BYTES, STORED_CHUNK_BYTES } from '../vault/payload';

const CHUNKS_PER_READ = 16;

export interface OpenFile {
  read(into: Buffer, offset: number, length: number, at: number): Promise<{ bytesRead: number }>;
}

/**
 * The plaintext of one copy of an age file, from `start` up to `end`. Throws at the first chunk
 * that is missing or damaged, having given everything before it.
 */
export async function* decryptRange(
  file: OpenFile,
  key: FileKey,
  size: number,
  start: number,
  end: number,
): AsyncGenerator<Buffer> {
  if (start >= end) return;
  const endIndex = Math.ceil(end / CHUNK_BYTES);
  let index = Math.floor(start / CHUNK_BYTES);
  const buffer = Buffer.allocUnsafe(
    Math.min(CHUNKS_PER_READ, endIndex - index) * STORED_CHUNK_BYTES,
  );

  while (index < endIndex) {
    const length = Math.min(buffer.length, (endIndex - index) * STORED_CHUNK_BYTES);
    const { bytesRead } = await file.read(buffer, 0, length, key.positionOfChunk(index));
    for (let at = 0; at < length; at += STORED_CHUNK_BYTES, index++) {
      const stored = buffer.subarray(at, Math.min(at + STORED_CHUNK_BYTES, bytesRead));
      const offset = index * CHUNK_BYTES;
      yield key
        .decryptChunk(index, size, stored)
        .subarray(Math.max(0, start - offset), end - offset);
    }
  }
}
