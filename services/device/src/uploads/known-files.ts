/** Answers for files that need no upload, since the account has them or has deleted them. */
import {
  HearthrollError,
  kindOfName,
  type KnownFile,
  type UploadMetadata,
  type UploadStatus,
} from '@hearthroll/contracts';
import { addAsset, addPart } from '../assets/intake';
import { setDeletedAt } from '../assets/writes';
import type { Context, KeyHolder } from '../context';
import type { Database } from '../database/tables';
import {
  findFileByHash,
  findFilesWithProgress,
  findHostId,
  findPartFiles,
  findPurgedHashes,
  type HeldFile,
} from '../files/queries';
import { wasPrunedFrom } from '../folders/history';
import { findFolder, findHolderIn } from '../folders/queries';
import { notFound } from '../not-found';

const deletedOnDevice = () =>
  new HearthrollError(
    'DELETED_ON_DEVICE',
    'This was deleted on the home device. Import it to bring it back.',
  );

const hostOf = async (...args: Parameters<typeof findHostId>) =>
  (await findHostId(...args)) ?? notFound('original for this part');

export type Progress = UploadStatus & { size: number; metadata?: UploadMetadata };

export function statusOfStored(file: HeldFile): Progress {
  return {
    uploadId: file.id,
    size: file.byte_size,
    offset: file.byte_size,
    assetId: file.asset_id,
  };
}

/**
 * The file as the folder holds it, if it does. With no folder, any asset that holds it will do;
 * but a phone is told "done" only of a file that will stay.
 */
async function heldIn(db: Database, file: HeldFile, metadata: UploadMetadata) {
  const { folderId, intent, partOf } = metadata;
  if (partOf) return file;
  if (!folderId && metadata.ifKnown === 'copy') return undefined;
  if (!folderId) return intent === 'backup' && file.is_passing ? undefined : file;
  const holder = await findHolderIn(db, folderId, file.id);
  return holder && { ...file, ...holder };
}

async function detailsOf(db: Database, holder: KeyHolder, file: HeldFile, fileName: string) {
  const parts = await findPartFiles(db, holder, file.asset_id);
  const { details } = parts.find(({ id }) => id === file.id) ?? notFound('file');
  return { ...details, fileName };
}

/** Does with stored bytes what uploading them would have done. Resolves to their asset. */
export async function reuseFile(
  tx: Database,
  holder: KeyHolder,
  file: HeldFile,
  metadata: UploadMetadata,
  now: Date,
): Promise<string> {
  const { partOf, role, intent, filename } = metadata;
  const arrival = { fileId: file.id, now };
  if (partOf && role) {
    const details = await detailsOf(tx, holder, file, filename);
    const assetId = await hostOf(tx, holder, metadata);
    await addPart(tx, holder, { ...arrival, assetId, role }, details);
    return assetId;
  }

  const held = await heldIn(tx, file, metadata);
  if (!held) {
    const details = await detailsOf(tx, holder, file, filename);
    const kind = kindOfName(filename) ?? 'photo';
    return addAsset(tx, holder, { ...arrival, kind, hints: metadata }, details);
  }
  if (held.deleted_at) {
    if (intent === 'backup') throw deletedOnDevice();
    await setDeletedAt(tx, holder.accountId, [held.asset_id], null);
  }
  return held.asset_id;
}

/** For bytes that the folder lacks. A pruned version would otherwise come back as the newest. */
async function assertWanted(db: Database, accountId: string, folderId: string, hashKey: Buffer) {
  if (!(await findFolder(db, accountId, folderId))) {
    throw new HearthrollError('FOLDER_MISSING', 'There is no such camera folder.');
  }
  if (await wasPrunedFrom(db, folderId, hashKey)) {
    throw new HearthrollError(
      'DELETED_ON_DEVICE',
      'This is an earlier version of a file, and its folder no longer keeps it.',
    );
  }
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
  const hostId = (metadata.partOf ?? metadata.hostId) && (await hostOf(db, holder, metadata));
  const folderId = hostId ? undefined : metadata.folderId;
  const seen = await findFileByHash(db, accountId, hashKey);
  const held = seen && (await heldIn(db, seen, metadata));
  if (folderId && !held) await assertWanted(db, accountId, folderId, hashKey);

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
  if (held && (hostId ? hostId === held.asset_id : !held.deleted_at)) {
    await catalog.settle(accountId);
    return statusOfStored(held);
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
