/** Answers for files that need no upload, since the account has them or has deleted them. */
import {
  HearthrollError,
  type KnownFile,
  type UploadMetadata,
  type UploadStatus,
} from '@hearthroll/contracts';
import { addPart, hostOf } from '../assets/intake';
import { setDeletedAt } from '../assets/writes';
import type { Context, KeyHolder } from '../context';
import type { Database } from '../database/tables';
import {
  findFileByHash,
  findFilesWithProgress,
  findPartFiles,
  findPurgedHashes,
  type HeldFile,
} from '../files/queries';
import { notFound } from '../not-found';

const deletedOnDevice = () =>
  new HearthrollError(
    'DELETED_ON_DEVICE',
    'This was deleted on the home device. Import it to bring it back.',
  );

export type Progress = UploadStatus & { size: number; metadata?: UploadMetadata };

export function statusOfStored(file: HeldFile): Progress {
  return {
    uploadId: file.id,
    size: file.byte_size,
    offset: file.byte_size,
    assetId: file.asset_id,
  };
}

/** Does with stored bytes what uploading them would have done. Resolves to their asset. */
export async function reuseFile(
  tx: Database,
  holder: KeyHolder,
  file: HeldFile,
  { partOf, role, intent, filename }: UploadMetadata,
  now: Date,
): Promise<string> {
  if (partOf && role) {
    const parts = await findPartFiles(tx, holder, file.asset_id);
    const { details } = parts.find(({ id }) => id === file.id) ?? notFound('file');
    const assetId = await hostOf(tx, holder, partOf);
    await addPart(
      tx,
      holder,
      { assetId, role, fileId: file.id, now },
      { ...details, fileName: filename },
    );
    return assetId;
  }
  if (file.deleted_at) {
    if (intent === 'backup') throw deletedOnDevice();
    await setDeletedAt(tx, holder.accountId, [file.asset_id], null);
  }
  return file.asset_id;
}

/** Resolves to undefined where the bytes have to be sent. */
export async function skipIfKnown(
  { db, catalog, now }: Context,
  holder: KeyHolder,
  size: number,
  metadata: UploadMetadata,
): Promise<UploadStatus | undefined> {
  const { accountId } = holder;
  const hashKey = holder.key.keyedHash('content', metadata.sha256);
  const hostId = metadata.partOf && (await hostOf(db, holder, metadata.partOf));
  const seen = await findFileByHash(db, accountId, hashKey);

  if (!seen) {
    const staysDeleted = metadata.intent === 'backup' && !hostId;
    if (staysDeleted && (await findPurgedHashes(db, accountId, [hashKey])).length > 0) {
      throw deletedOnDevice();
    }
    return undefined;
  }
  if (seen.byte_size !== size) {
    throw new HearthrollError(
      'HASH_MISMATCH',
      `The file with that SHA-256 is not ${size} bytes long.`,
    );
  }
  if (hostId ? hostId === seen.asset_id : !seen.deleted_at) {
    await catalog.settle(accountId);
    return statusOfStored(seen);
  }
  return catalog.commit(accountId, async (tx) => {
    // Looked up again under the account's lock, as a purge may have come between.
    const file = await findFileByHash(tx, accountId, hashKey);
    if (!file) return undefined;
    const assetId = await reuseFile(tx, holder, file, metadata, new Date(now()));
    return { ...statusOfStored(file), assetId };
  });
}

export async function lookUpFiles(
  { db, catalog }: Context,
  { accountId, key }: KeyHolder,
  contentHashes: string[],
): Promise<KnownFile[]> {
  const asked = [...new Set(contentHashes)].map((contentHash) => ({
    contentHash,
    hashKey: key.keyedHash('content', contentHash),
  }));
  const hashKeys = asked.map(({ hashKey }) => hashKey);
  const stored = await findFilesWithProgress(db, accountId, hashKeys);
  const purged = await findPurgedHashes(db, accountId, hashKeys);
  await catalog.settle(accountId);

  const known = new Map<string, Omit<KnownFile, 'contentHash'>>();
  for (const hashKey of purged) {
    known.set(hashKey.toString('hex'), { state: 'deleted', assetId: null, pictureProblem: null });
  }
  for (const file of stored) {
    const progress = file.pending ? 'processing' : 'ready';
    known.set(file.hash_key.toString('hex'), {
      state: file.deleted_at ? 'deleted' : progress,
      assetId: file.asset_id,
      pictureProblem: file.picture_problem,
    });
  }
  return asked.flatMap(({ contentHash, hashKey }) => {
    const file = known.get(hashKey.toString('hex'));
    return file ? [{ contentHash, ...file }] : [];
  });
}
