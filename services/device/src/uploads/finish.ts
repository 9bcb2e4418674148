import type { UploadMetadata } from '@hearthroll/contracts';
import { addAsset, addPart } from '../assets/intake';
import type { Context, KeyHolder } from '../context';
import { paths } from '../disks/paths';
import { findFileByHash, findHostId } from '../files/queries';
import { enqueue } from '../jobs/queue';
import { guessType } from '../media';
import { notFound } from '../not-found';
import type { IncomingFile } from './incoming-file';
import { reuseFile } from './known-files';
import { turnIntoFile } from './queries';

/**
 * Makes a whole, flushed and hash-checked file part of the library: rename, flush the folder,
 * commit, journal. Resolves to its asset's id.
 */
export async function finishUpload(
  { mirror, catalog, now }: Context,
  holder: KeyHolder,
  fileId: string,
  file: IncomingFile,
  metadata: UploadMetadata,
): Promise<string> {
  const { accountId, key } = holder;
  const { sha256: contentHash, filename: fileName, role } = metadata;
  const { kind, mimeType } = await guessType(file.head, fileName);
  const details = { contentHash, fileName, mimeType, byteSize: file.size };
  const hashKey = key.keyedHash('content', contentHash);
  const arrival = { fileId, now: new Date(now()) };

  await mirror.move(paths.incoming(accountId, fileId), paths.original(accountId, fileId));
  return catalog.commit(accountId, async (tx) => {
    const isNew = await turnIntoFile(tx, {
      id: fileId,
      account_id: accountId,
      hash_key: hashKey,
      byte_size: file.size,
      sealed: key.sealFileKey(fileId, file.fileKey),
      checksum: file.checksum,
    });
    // This upload can have begun in the very moment that another of the same bytes ended.
    if (!isNew) {
      const twin = (await findFileByHash(tx, accountId, hashKey)) ?? notFound('file');
      await enqueue(tx, 'erase', { accountId, fileIds: [fileId] });
      return reuseFile(tx, holder, twin, metadata, arrival.now);
    }

    // A part whose original was purged meanwhile is kept as an asset of its own.
    const assetId = await findHostId(tx, holder, metadata);
    if (!assetId || !role)
      return addAsset(tx, holder, { ...arrival, kind, hints: metadata }, details);
    await addPart(tx, holder, { ...arrival, assetId, role }, details);
    return assetId;
  });
}
