import {
  hasErrorCode,
  HearthrollError,
  UPLOAD_BLOCK_BYTES,
  UPLOAD_CHUNK_BYTES,
} from '@hearthroll/contracts';
import type { MediaStore, UploadDetails } from '../media-store/types';
import type { PreparedFile } from '../ports';
import { untilAborted } from './watch';

/** One dropped connection is chance. Two in a row, to a device that answers, is a size limit. */
const DROPS_BEFORE_SHRINKING = 2;
const MAX_FRUITLESS_REQUESTS = 3;

export interface SendEvents {
  signal: AbortSignal;
  /** Where the upload stood when it was opened. */
  onOpened(offset: number): void;
  /** `bytes` more have left, up to `position` in the file. */
  onLeft(bytes: number, position: number): void;
  /** The device has safely stored more than it had. */
  onAcknowledged(offset: number): void;
}

export type FileSender = ReturnType<typeof createFileSender>;

/** Gets prepared files onto the device, from wherever the device says that each stands. */
export function createFileSender(media: MediaStore) {
  const underWay = new Map<string, Promise<unknown>>();
  let chunkBytes = UPLOAD_CHUNK_BYTES;

  /** False if no smaller chunk is possible. */
  function shrinkBelow(refusedBytes: number): boolean {
    if (refusedBytes <= UPLOAD_BLOCK_BYTES) return false;
    const blocks = Math.ceil(refusedBytes / 2 / UPLOAD_BLOCK_BYTES);
    chunkBytes = Math.min(chunkBytes, blocks * UPLOAD_BLOCK_BYTES);
    return true;
  }

  async function upload(file: PreparedFile, details: UploadDetails, events: SendEvents) {
    const { signal } = events;
    const open = () =>
      untilAborted(signal, () => media.initUpload(file.sha256, file.size, details));

    async function putChunk(uploadId: string, offset: number, length: number) {
      let left = 0;
      const onProgress = (bytes: number) => {
        if (bytes <= left) return;
        events.onLeft(bytes - left, offset + bytes);
        left = bytes;
      };
      const range = { handle: file.handle, offset, length };
      const answer = await untilAborted(signal, () =>
        media.putChunk(uploadId, offset, range, { signal, onProgress }),
      );
      onProgress(length);
      return answer;
    }

    let status = await open();
    events.onOpened(status.offset);
    const sent = status.assetId === null;
    let furthest = status.offset;
    let drops = 0;
    let fruitless = 0;

    while (status.assetId === null) {
      const { uploadId, offset } = status;
      const length = Math.min(chunkBytes, file.size - offset);
      let refusal: HearthrollError | undefined;
      try {
        status = await putChunk(uploadId, offset, length);
        drops = 0;
      } catch (error) {
        if (!isRecoverable(error)) throw error;
        refusal = error;
        status = await (error.code === 'NOT_FOUND'
          ? open()
          : untilAborted(signal, () => media.status(uploadId)));
        const tooLarge =
          error.code === 'BODY_TOO_LARGE' ||
          (error.code === 'DEVICE_UNREACHABLE' && ++drops >= DROPS_BEFORE_SHRINKING);
        if (tooLarge && shrinkBelow(length)) fruitless = 0;
      }

      if (status.offset > furthest || status.assetId !== null) {
        furthest = status.offset;
        fruitless = 0;
        events.onAcknowledged(status.offset);
      } else if (++fruitless >= MAX_FRUITLESS_REQUESTS) {
        throw refusal ?? new HearthrollError('UNEXPECTED_REPLY', 'The device stored nothing.');
      }
    }
    // Two senders of the same bytes share one upload, which ends up where the later one said.
    const placed = sent && details.folderId ? await open() : status;
    return { assetId: placed.assetId ?? status.assetId, sent };
  }

  return {
    /** A file waits for any twin that is under way, and then finds itself a duplicate. */
    async send(file: PreparedFile, details: UploadDetails, events: SendEvents) {
      while (underWay.has(file.sha256)) {
        await untilAborted(events.signal, async () => underWay.get(file.sha256));
      }
      const result = upload(file, details, events).finally(() => underWay.delete(file.sha256));
      underWay.set(
        file.sha256,
        result.catch(() => undefined),
      );
      return result;
    },

    forgetLimit() {
      chunkBytes = UPLOAD_CHUNK_BYTES;
    },
  };
}

function isRecoverable(error: unknown): error is HearthrollError {
  return hasErrorCode(
    error,
    'BODY_TOO_LARGE',
    'DEVICE_UNREACHABLE',
    'NOT_FOUND',
    'OFFSET_MISMATCH',
  );
}
