/** Deals with the originals that no row names. None is erased for that reason alone. */
import { createHash } from 'node:crypto';
import { addAsset } from '../assets/intake';
import type { Context, KeyHolder } from '../context';
import type { Database } from '../database/tables';
import { daysBefore } from '../days';
import { writeAnew } from '../files/mend';
import { mendTwin } from '../files/mend-twin';
import { findFileByHash, findFileById, findPurgedHashes, insertFile } from '../files/queries';
import { type FileAccess, openFile, type StoredFile } from '../files/stored-file';
import { enqueue } from '../jobs/queue';
import { guessType } from '../media';
import { isMadeFileId } from './made-files';
import { buryFile, findUnnamed } from './queries';
import { inspectOriginal, listOriginals, recoveredName } from './unnamed';

type Found = Awaited<ReturnType<typeof inspectOriginal>>;

/** Whether no row and no tombstone names the file. */
async function isStray(db: Database, fileId: string): Promise<boolean> {
  const [unnamed] = await findUnnamed(db, [fileId]);
  return unnamed?.is_purged === false;
}

export function createSweep(context: Context, signal: AbortSignal) {
  const { db, mirror, vault, catalog, log, now } = context;
  /** So that they are not read again every night. */
  const passedOver = new Set<string>();

  async function readWhole(file: StoredFile) {
    const hash = createHash('sha256');
    let firstBytes: Buffer | undefined;
    for await (const bytes of file.read(0, file.size)) {
      signal.throwIfAborted();
      firstBytes ??= bytes;
      hash.update(bytes);
    }
    return { contentHash: hash.digest('hex'), firstBytes: firstBytes as Buffer };
  }

  const dropInFavourOf = (twinId: string, { accountId, fileId }: FileAccess) =>
    catalog.commit(accountId, async (tx) => {
      if (!(await isStray(tx, fileId)) || !(await findFileById(tx, accountId, twinId))) return;
      await buryFile(tx, accountId, fileId);
      await enqueue(tx, 'erase', { accountId, fileIds: [fileId] });
    });

  async function adopt(holder: KeyHolder, fileId: string, found: Found): Promise<void> {
    const { accountId, key } = holder;
    const access = await found.open(key);
    const file = openFile(context, access);
    const { contentHash, firstBytes } = await readWhole(file);
    const hashKey = key.keyedHash('content', contentHash);
    const wasPurged = async (from: Database) =>
      (await findPurgedHashes(from, accountId, [hashKey])).length > 0;

    // A phone may have sent it again.
    const twin = await findFileByHash(db, accountId, hashKey);
    if (twin) {
      await mendTwin(context, holder, contentHash, file);
      return dropInFavourOf(twin.id, access);
    }
    if (await wasPurged(db)) return void passedOver.add(fileId);

    const fileName = await recoveredName(fileId, firstBytes);
    const { kind, mimeType } = await guessType(firstBytes, fileName);
    // Its row tells phones that it is safe, yet a crash may have left it on one disk, or unflushed.
    const original = { ...access, plain: file.read(0, file.size, { doubts: false }) };
    await writeAnew(context, holder, original, async (tx, putInPlace) => {
      if (!(await isStray(tx, fileId)) || (await wasPurged(tx))) return;
      if (await findFileByHash(tx, accountId, hashKey)) return;
      await insertFile(tx, {
        id: fileId,
        account_id: accountId,
        hash_key: hashKey,
        byte_size: access.size,
        sealed: key.sealFileKey(fileId, access.key),
        checksum: await putInPlace(),
      });
      // The digits of an id could pass for a date, so the hints leave it out.
      const hints = { filename: fileName.replace(fileId, ''), fileTimeMs: found.writtenAtMs };
      const details = { contentHash, fileName, mimeType, byteSize: access.size };
      await addAsset(tx, holder, { fileId, kind, hints, now: new Date(now()) }, details);
    });
  }

  async function settle(accountId: string, fileId: string): Promise<void> {
    const key = vault.keyOf(accountId);
    if (!key || passedOver.has(fileId)) return;
    const failures: unknown[] = [];
    for (const folder of mirror.readable()) {
      try {
        const found = await inspectOriginal(folder, accountId, fileId);
        if (!isMadeFileId(fileId)) return await adopt({ accountId, key }, fileId, found);
        if (found.writtenAtMs > daysBefore(now(), 1).getTime()) return;
        return await enqueue(db, 'erase', { accountId, fileIds: [fileId] });
      } catch (error) {
        signal.throwIfAborted();
        failures.push(error);
      }
    }
    log.fault('An original with no row could not be adopted', failures[0], { fileId });
  }

  /** A purged file is erased also while its account is locked. The rest waits for the key. */
  return async (accountId: string): Promise<void> => {
    for await (const ids of listOriginals((path) => mirror.list(path), accountId)) {
      signal.throwIfAborted();
      const unnamed = await findUnnamed(db, ids);
      const fileIds = unnamed.filter((file) => file.is_purged).map(({ id }) => id);
      if (fileIds.length > 0) await enqueue(db, 'erase', { accountId, fileIds });
      for (const { id, is_purged } of unnamed) if (!is_purged) await settle(accountId, id);
    }
  };
}
