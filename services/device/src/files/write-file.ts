import { appendToMirror, whileRoomLasts } from '../disks/append';
import type { Mirror } from '../disks/mirror';
import type { AccountKey } from '../vault/account-key';
import type { FileKey } from '../vault/file-key';
import { Encryption } from './encryption';
import type { Plaintext } from './runs';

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
  plain: Plaintext,
): Promise<WrittenFile> {
  const file = new Encryption(key.beginFile());
  try {
    await appendToMirror(mirror, path, 0, whileRoomLasts(mirror, file.batches(plain)));
  } catch (error) {
    await Promise.allSettled([mirror.remove([path])]);
    throw error;
  }
  const { fileKey, offset: size, checksum, sha256 } = file;
  return { fileKey, size, checksum, sha256 };
}
