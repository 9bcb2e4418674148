import { createHash } from 'node:crypto';
import { appendToMirror, whileRoomLasts } from '../disks/append';
import { checksumOf } from '../disks/checksums';
import type { Mirror } from '../disks/mirror';
import type { AccountKey } from '../vault/account-key';
import { CHUNK_BYTES, type FileKey } from '../vault/file-key';

const BYTES_PER_WRITE = 16 * CHUNK_BYTES;

export interface WrittenFile {
  fileKey: FileKey;
  size: number;
  sha256: string;
  /** Of the age file, for an original's row. */
  checksum: number;
}

/**
 * Encrypts what the device itself makes, whose length is not known beforehand, into a flushed age
 * file on both disks. If `plain` throws or the room runs out, nothing is left at `path`.
 */
export async function writeFile(
  mirror: Mirror,
  key: Pick<AccountKey, 'beginFile'>,
  path: string,
  plain: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<WrittenFile> {
  const { header, fileKey } = await key.beginFile();
  const hash = createHash('sha256');
  let size = 0;

  async function* batches(): AsyncGenerator<Buffer[]> {
    const batch = [header];
    const pieces: Buffer[] = [];
    let index = 0;
    for await (const bytes of plain) {
      hash.update(bytes);
      let rest = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
      while (rest.length > 0) {
        // age marks the last chunk, so a full one waits until it is known that more follows.
        if (size === (index + 1) * CHUNK_BYTES) {
          batch.push(...fileKey.encryptChunk(index++, Infinity, pieces.splice(0)));
          if (size % BYTES_PER_WRITE === 0) yield batch.splice(0);
        }
        const piece = rest.subarray(0, (index + 1) * CHUNK_BYTES - size);
        pieces.push(piece);
        size += piece.length;
        rest = rest.subarray(piece.length);
      }
    }
    yield [...batch, ...fileKey.encryptChunk(index, size, pieces)];
  }

  let checksum = 0;
  async function* summed(): AsyncGenerator<Buffer[]> {
    for await (const batch of whileRoomLasts(mirror, batches())) {
      checksum = checksumOf(batch, checksum);
      yield batch;
    }
  }

  try {
    await appendToMirror(mirror, path, 0, summed());
  } catch (error) {
    await Promise.allSettled([mirror.remove([path])]);
    throw error;
  }
  return { fileKey, size, checksum, sha256: hash.digest('hex') };
}
