/** Reading the originals of one disk with no help from their rows. */
import type { Folder } from '../disks/folder';
import { paths } from '../disks/paths';
import { readHeader } from '../files/header';
import type { AccountKey } from '../vault/account-key';
import { CHUNK_BYTES, STORED_CHUNK_BYTES } from '../vault/payload';

const ORIGINAL_NAME = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}(?=\.age$)/;

/** The ids of an account's originals, a folder at a time. */
export async function* listOriginals(
  list: (path: string) => Promise<string[]>,
  accountId: string,
): AsyncGenerator<string[]> {
  const root = `${paths.accounts}/${accountId}/originals`;
  for (const branch of (await list(root)).filter((name) => /^[\da-f]{2}$/.test(name))) {
    yield (await list(`${root}/${branch}`)).flatMap((name) => ORIGINAL_NAME.exec(name)?.[0] ?? []);
  }
}

export async function inspectOriginal(folder: Folder, accountId: string, fileId: string) {
  const file = await folder.open(paths.original(accountId, fileId), 'r');
  const [buffer, { size: storedBytes, mtimeMs }] = await Promise.all([
    readHeader(file),
    file.stat(),
  ]).finally(() => file.close());
  return {
    writtenAtMs: Math.floor(mtimeMs),

    /** Rejects if the header is damaged, or for another key. */
    async open(accountKey: AccountKey) {
      const key = await accountKey.readFileKey(buffer);
      const payloadBytes = storedBytes - key.payloadStart;
      const chunkCount = Math.ceil(payloadBytes / STORED_CHUNK_BYTES);
      const size = payloadBytes - chunkCount * (STORED_CHUNK_BYTES - CHUNK_BYTES);
      if (size <= 0) throw new Error('The file ends after its header');
      return { accountId, fileId, key, size };
    },
  };
}

/** For a file whose own name was lost with its rows. */
export async function recoveredName(fileId: string, firstBytes: Buffer): Promise<string> {
  const { fileTypeFromBuffer } = await import('file-type');
  const type = await fileTypeFromBuffer(firstBytes).catch(() => undefined);
  return `Recovered-${fileId}.${type?.ext ?? 'bin'}`;
}
