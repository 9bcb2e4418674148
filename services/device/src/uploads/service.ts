import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import {
  ABANDONED_UPLOAD_DAYS,
  GIB,
  HearthrollError,
  MAX_FILE_BYTES,
  MAX_UNFINISHED_UPLOADS,
  UPLOAD_BLOCK_BYTES,
  type UploadMetadata,
  type UploadStatus,
} from '@hearthroll/contracts';
import type { Caller, Context } from '../context';
import { daysBefore } from '../days';
import { paths } from '../disks/paths';
import { rewriteOriginal } from '../files/mend';
import { findFileById } from '../files/queries';
import { openFile } from '../files/stored-file';
import { isSuspect } from '../health/queries';
import { notFound } from '../not-found';
import { finishUpload } from './finish';
import { IncomingFile } from './incoming-file';
import { type Progress, skipIfKnown, statusOfStored } from './known-files';
import { lookUp } from './look-up';
import * as queries from './queries';
import { reopenUpload } from './reopen';
import { RequestBody } from './request-body';
import { createSlots, type Slot } from './slots';

export type UploadService = ReturnType<typeof createUploadService>;

interface Chunk {
  offset: number;
  /** Undefined where the request does not say. */
  length: number | undefined;
  stream: Readable;
}

const sizeExceeded = (size: number) =>
  new HearthrollError('SIZE_EXCEEDED', `That is more than the ${size} bytes that were declared.`, {
    size,
  });

function checkSize(size: number): void {
  if (size === 0) throw new HearthrollError('EMPTY_FILE', 'The file is empty.');
  if (size <= MAX_FILE_BYTES) return;
  throw new HearthrollError(
    'FILE_TOO_LARGE',
    `A file can have at most ${MAX_FILE_BYTES / GIB} GiB.`,
    {
      maxBytes: MAX_FILE_BYTES,
    },
  );
}

type Upload = queries.UploadRow & { metadata: UploadMetadata };

const metadataOf = ({ key }: Caller, upload: queries.UploadRow) =>
  key.open('uploads', { id: upload.hash_key.toString('hex'), sealed: upload.sealed });

export function createUploadService(context: Context) {
  const { db, mirror, catalog, traffic, now } = context;
  const withSlot = createSlots();

  async function discard(accountId: string, uploadId: string, slot: Slot): Promise<void> {
    slot.file = undefined;
    await mirror.remove([paths.incoming(accountId, uploadId), paths.rekeyed(accountId, uploadId)]);
    await queries.deleteUpload(db, uploadId);
  }

  async function receive(upload: queries.UploadRow, slot: Slot, file: IncomingFile, chunk: Chunk) {
    const { offset, size } = file;
    if (chunk.offset !== offset) throw offsetMismatch(offset);
    if (offset + (chunk.length ?? 0) > size) throw sizeExceeded(size);
    await mirror.assertTakesUpload(chunk.length ?? size - offset);
    if (upload.touched_at < daysBefore(now(), 1)) {
      await queries.touchUpload(db, upload.id, new Date(now()));
    }

    const body = new RequestBody(chunk.stream, size - offset, () => slot.isWanted(), traffic);
    slot.file = undefined;
    await file.append(mirror, paths.incoming(upload.account_id, upload.id), body);
    slot.file = file;

    if (body.ending === 'tooLong') {
      await discard(upload.account_id, upload.id, slot);
      throw sizeExceeded(size);
    }
    if (body.ending === 'whole' && body.byteCount > 0 && file.offset === offset) {
      throw new HearthrollError(
        'CHUNK_TOO_SMALL',
        `Send at least ${UPLOAD_BLOCK_BYTES} bytes, or all ${size - offset} that are left of the declared size.`,
      );
    }
  }

  async function complete(caller: Caller, upload: Upload, slot: Slot, file: IncomingFile) {
    const { accountId } = caller;
    const { id: fileId, byte_size: size, metadata } = upload;
    if (file.sha256 !== metadata.sha256) {
      await discard(accountId, fileId, slot);
      throw new HearthrollError(
        'HASH_MISMATCH',
        'The bytes that arrived do not have the declared SHA-256. Nothing was kept.',
      );
    }
    slot.file = undefined;
    if (upload.mends) {
      const path = paths.incoming(accountId, fileId);
      const sent = openFile(context, { accountId, fileId, size, key: file.fileKey, path });
      await rewriteOriginal(context, caller, upload.mends, sent.read(0, size));
      const known = await skipIfKnown(context, caller, size, metadata);
      if (known) return discard(accountId, fileId, slot).then(() => known.assetId);
    }
    return finishUpload(context, caller, fileId, file, metadata);
  }

  /** Takes a chunk, if there is one, and finishes the upload if it is then whole. */
  function advance(caller: Caller, uploadId: string, chunk?: Chunk): Promise<Progress> {
    const { accountId } = caller;
    return withSlot(accountId, uploadId, async (slot) => {
      const upload = await queries.findUpload(db, accountId, uploadId);
      if (!upload) {
        // A stored file keeps its upload's id, so a sender who missed the last answer can ask.
        const stored = await findFileById(db, accountId, uploadId);
        if (!stored || (await isSuspect(db, uploadId))) notFound('upload');
        if (chunk && chunk.offset !== stored.byte_size) throw offsetMismatch(stored.byte_size);
        await catalog.settle(accountId);
        return statusOfStored(stored);
      }
      if (!slot.file?.mayGoOn()) slot.file = undefined;
      const file = (slot.file ??= await reopenUpload(mirror, caller, uploadId, upload.byte_size));
      if (chunk) await receive(upload, slot, file, chunk);
      const { offset, size } = file;
      const metadata = metadataOf(caller, upload);
      const assetId =
        offset === size ? await complete(caller, { ...upload, metadata }, slot, file) : null;
      return { uploadId, size, offset, assetId, metadata };
    });
  }

  return {
    async begin(caller: Caller, size: number, metadata: UploadMetadata): Promise<UploadStatus> {
      checkSize(size);
      const known = await skipIfKnown(context, caller, size, metadata);
      if (known && !(await isSuspect(db, known.uploadId))) return known;

      const { accountId, key } = caller;
      const hashKey = key.keyedHash('content', metadata.sha256);
      const newId = randomUUID();
      const uploadId = await queries.upsertUpload(db, {
        id: newId,
        account_id: accountId,
        hash_key: hashKey,
        byte_size: size,
        // Bound to the hash, as the row's id is not known before the upsert.
        sealed: key.seal('uploads', hashKey.toString('hex'), metadata),
        touched_at: new Date(now()),
        mends: known?.uploadId ?? null,
      });
      if (!uploadId) {
        throw new HearthrollError(
          'TOO_MANY_UPLOADS',
          `Finish or cancel some of the ${MAX_UNFINISHED_UPLOADS} uploads that are under way.`,
        );
      }
      if (uploadId !== newId) return advance(caller, uploadId);

      return withSlot(accountId, uploadId, async (slot) => {
        await mirror.assertTakesUpload(size).catch(async (error: unknown) => {
          if (!slot.file) await queries.deleteUpload(db, uploadId);
          throw error;
        });
        slot.file ??= IncomingFile.begin(key, size);
        return { uploadId, offset: slot.file.offset, assetId: null };
      });
    },

    advance,

    cancel: ({ accountId }: Pick<Caller, 'accountId'>, uploadId: string) =>
      withSlot(accountId, uploadId, async (slot) => {
        if (!(await queries.findUpload(db, accountId, uploadId))) notFound('unfinished upload');
        await discard(accountId, uploadId, slot);
      }),

    lookUp: (caller: Caller, contentHashes: string[]) => lookUp(context, caller, contentHashes),

    async clearAbandoned(): Promise<void> {
      const since = daysBefore(now(), ABANDONED_UPLOAD_DAYS);
      for (const { id, account_id } of await queries.findUploadsUntouchedSince(db, since)) {
        await withSlot(account_id, id, (slot) => discard(account_id, id, slot));
      }
    },
  };
}

function offsetMismatch(offset: number): HearthrollError {
  return new HearthrollError('OFFSET_MISMATCH', `The upload stands at byte ${offset}.`, { offset });
}
