/** Judges each disk's copy of an original by itself: one is never helped out by the other. */
import { createHash } from 'node:crypto';
import type { Folder } from '../disks/folder';
import type { Member } from '../disks/pair';
import { openUncached } from '../disks/uncached';
import { decryptRange } from '../files/chunks';
import type { AccountKey } from '../vault/account-key';
import type { FileKey } from '../vault/file-key';
import { CHUNK_BYTES, STORED_CHUNK_BYTES } from '../vault/payload';

export interface Original {
  id: string;
  path: string;
  size: number;
  key: FileKey;
}

function storedSizeOf({ key, size }: Original): number {
  const tagBytes = Math.ceil(size / CHUNK_BYTES) * (STORED_CHUNK_BYTES - CHUNK_BYTES);
  return key.payloadStart + size + tagBytes;
}

/** Names the copies as they now are. Rejects unless each disk has one of the right length. */
export async function stampOf(disks: readonly Member[], original: Original): Promise<string> {
  const marks = disks.map(async ({ folder, diskId }) => {
    if ((await folder.sizeOf(original.path)) !== storedSizeOf(original)) {
      throw new Error('A copy is missing, or has the wrong length');
    }
    return [diskId, await folder.writtenAtMs(original.path)];
  });
  return createHash('sha256')
    .update(JSON.stringify([original.id, await Promise.all(marks)]))
    .digest('base64url');
}

async function drain(pieces: AsyncIterator<Buffer>): Promise<void> {
  while (!(await pieces.next()).done);
}

/** Rejects unless that range of the copy is authentic. The file's start includes its header. */
export async function authenticate(
  folder: Folder,
  accountKey: AccountKey,
  { path, size, key }: Original,
  { start, end }: { start: number; end: number },
): Promise<void> {
  const file = await openUncached(folder, path);
  try {
    if (start === 0) {
      // The device reads by the key in its row, but `age` has only the header.
      const head = Buffer.alloc(key.payloadStart);
      await file.read(head, 0, head.length, 0);
      await drain(decryptRange(file, await accountKey.readFileKey(head), size, 0, 1));
    }
    await drain(decryptRange(file, key, size, start, end));
  } finally {
    await file.close();
  }
}
