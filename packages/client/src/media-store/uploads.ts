import {
  API_PREFIX,
  ASSET_ID_HEADER,
  formatUploadMetadata,
  TUS_CONTENT_TYPE,
  TUS_VERSION,
  uploadStatusSchema,
  type UploadStatus,
} from '@hearthroll/contracts';
import { withDeadline } from '../connection/deadline';
import type { DeviceLink } from '../connection/link';
import { expectSuccess, readReply, unexpectedReply } from '../connection/replies';
import type { FileAccess, HttpReply } from '../ports';
import type { MediaStore } from './types';

const UPLOADS_PATH = `${API_PREFIX}/uploads`;
const TUS_HEADERS = { 'tus-resumable': TUS_VERSION };

/** Covers the device's hash check and flush after the last byte, too. */
const STALL_TIMEOUT_MS = 60_000;
/** Bytes that count as sent may still sit in socket buffers, and drain with no sign of progress. */
const SOCKET_BUFFER_BYTES = 4 * 1024 * 1024;
const SLOW_LINK_BYTES_PER_MS = 32;

function readStatus(uploadId: string, reply: HttpReply): UploadStatus {
  const offset = expectSuccess(reply).headers['upload-offset'] ?? '';
  if (!/^\d+$/.test(offset)) throw unexpectedReply(reply);
  return { uploadId, offset: Number(offset), assetId: reply.headers[ASSET_ID_HEADER] ?? null };
}

const pathOf = (uploadId: string) => `${UPLOADS_PATH}/${encodeURIComponent(uploadId)}`;

/** The client's side of tus 1.0. */
export function createUploads(
  link: DeviceLink,
  files: FileAccess,
): Pick<MediaStore, 'initUpload' | 'putChunk' | 'status'> {
  return {
    async initUpload(sha256, size, details) {
      const headers = {
        ...TUS_HEADERS,
        'upload-length': String(size),
        'upload-metadata': formatUploadMetadata({ ...details, sha256 }),
      };
      const reply = await link.send('POST', UPLOADS_PATH, { headers, isRepeatable: true });
      return readReply(uploadStatusSchema, reply);
    },

    async putChunk(id, offset, bytes, options) {
      const headers = {
        ...TUS_HEADERS,
        'content-type': TUS_CONTENT_TYPE,
        'upload-offset': String(offset),
      };
      const deadline = { timeoutMs: STALL_TIMEOUT_MS, signal: options.signal };
      const reply = await withDeadline(deadline, (signal, allow) => {
        const onProgress = (sentBytes: number) => {
          if (signal.aborted) return;
          const bufferedBytes = Math.min(sentBytes, SOCKET_BUFFER_BYTES);
          allow(STALL_TIMEOUT_MS + bufferedBytes / SLOW_LINK_BYTES_PER_MS);
          options.onProgress?.(sentBytes);
        };
        return link.exchange(pathOf(id), (upload) => {
          const to = { url: upload.url, headers: { ...upload.headers, ...headers } };
          return link.untilMoved(signal, (sending) =>
            files.sendRange(bytes, to, { signal: sending, onProgress }),
          );
        });
      });
      return readStatus(id, reply);
    },

    async status(id) {
      return readStatus(id, await link.send('HEAD', pathOf(id), { headers: TUS_HEADERS }));
    },
  };
}
