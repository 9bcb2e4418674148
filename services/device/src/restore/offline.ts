/** Reads an account from one disk, for the command line. It needs no server and writes nothing. */
import type { OwnerSecret } from '@hearthroll/contracts';
import { Folder } from '../disks/folder';
import { paths } from '../disks/paths';
import { decryptRange } from '../files/chunks';
import type { FileKey } from '../vault/file-key';
import { CHUNK_BYTES } from '../vault/payload';
import { openAccountKey } from '../vault/from-disk';
import { unwrap } from '../workers/passphrase';
import { listDiskAccounts } from './accounts';
import { isMadeFileId } from './made-files';
import { readLibrary } from './offline-library';
import { inspectOriginal, listOriginals, recoveredName } from './unnamed';

export type { DiskAsset, DiskFile } from './offline-library';
export type OfflineDisk = Awaited<ReturnType<typeof openDisk>>;
export type OfflineAccount = NonNullable<Awaited<ReturnType<OfflineDisk['unlock']>>>;

/** Gives zeros in the place of each chunk that is damaged or missing, and tells of it. */
async function* salvage(
  folder: Folder,
  path: string,
  { key, size }: { key: FileKey; size: number },
  onLoss: (byteCount: number) => void,
): AsyncGenerator<Buffer> {
  const file = await folder.open(path, 'r');
  try {
    for (let position = 0; position < size;) {
      try {
        for await (const plain of decryptRange(file, key, size, position, size)) {
          position += plain.length;
          yield plain;
        }
      } catch {
        const gap = Buffer.alloc(Math.min(CHUNK_BYTES, size - position));
        position += gap.length;
        onLoss(gap.length);
        yield gap;
      }
    }
  } finally {
    await file.close();
  }
}

export async function openDisk(root: string) {
  const folder = new Folder(root);

  /** Undefined if the secret is not that account's. */
  async function unlock(accountId: string, secret: OwnerSecret) {
    const key = await openAccountKey(folder, accountId, secret, unwrap);
    if (!key) return undefined;

    return {
      /** Every original on the disk is in an asset, unnamed or left out. */
      async survey() {
        const { assets, albums, purgedIds, isDamaged } = await readLibrary(folder, {
          accountId,
          key,
        });
        const named = new Set(assets.flatMap((asset) => asset.files.map((file) => file.id)));
        const unreadableFolders: string[] = [];
        const list = async (path: string) =>
          (await folder.list(path).catch(() => void unreadableFolders.push(path))) ?? [];
        const unnamedIds: string[] = [];
        let leftOutCount = 0;
        for await (const ids of listOriginals(list, accountId)) {
          for (const id of ids.filter((id) => !named.has(id))) {
            // Only a sound catalog shows that an edit was never finished.
            if (purgedIds.has(id) || (isMadeFileId(id) && !isDamaged)) leftOutCount += 1;
            else unnamedIds.push(id);
          }
        }
        return { assets, albums, unnamedIds, leftOutCount, unreadableFolders, isDamaged };
      },

      /** The row's copy of the file's key also opens one whose header is damaged. */
      async open(id: string, row?: { sealed: Buffer; size: number }) {
        const found = await inspectOriginal(folder, accountId, id);
        const access = row
          ? { ...row, key: key.openFileKey({ id, ...row }) }
          : await found.open(key);
        return {
          writtenAtMs: found.writtenAtMs,
          read: (onLoss: (byteCount: number) => void) =>
            salvage(folder, paths.original(accountId, id), access, onLoss),
        };
      },

      nameFor: recoveredName,
    };
  }

  return { accounts: await listDiskAccounts(folder), unlock };
}
