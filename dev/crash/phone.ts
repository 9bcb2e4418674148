import { createHash } from 'node:crypto';
import {
  API_PREFIX,
  ASSET_ID_HEADER,
  formatUploadMetadata,
  newKeyReplySchema,
  PHONE_KEY_HEADER,
  TUS_CONTENT_TYPE,
  TUS_VERSION,
  UPLOAD_BLOCK_BYTES,
  uploadStatusSchema,
} from '@hearthroll/contracts';
import { Agent, fetch, type RequestInit } from 'undici';
import { LOOPBACK } from '../loopback';

export const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

/** The device answered, and the answer was no. */
export class Refusal extends Error {}

export type Phone = Awaited<ReturnType<typeof signUp>>;

/** The plainest client: it tries nothing twice, so every answer counts. */
export async function signUp(port: number, token: string) {
  // The certificate is self-signed, and the address is one that this process chose.
  const newAgent = () => new Agent({ connect: { rejectUnauthorized: false } });
  let dispatcher = newAgent();
  const credentials: Record<string, string> = { authorization: `Bearer ${token}` };

  async function call(path: string, init: RequestInit = {}, headers: object = {}) {
    const reply = await fetch(`https://${LOOPBACK}:${port}${API_PREFIX}${path}`, {
      ...init,
      dispatcher,
      headers: { ...credentials, 'tus-resumable': TUS_VERSION, ...headers },
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    if (!reply.ok) throw new Refusal(`${path}: ${reply.status} ${bytes.toString()}`);
    return { bytes, headers: reply.headers, json: () => JSON.parse(bytes.toString()) as unknown };
  }

  const post = (path: string, body: object) =>
    call(
      path,
      { method: 'POST', body: JSON.stringify(body) },
      { 'content-type': 'application/json' },
    );

  const made = await post('/sign-in/key', {
    password: 'walnut-lantern-orbit-92',
    phoneName: 'Test',
  });
  credentials[PHONE_KEY_HEADER] = newKeyReplySchema.parse(made.json()).phoneKey;

  return {
    post,
    get: async <Reply>(path: string) => (await call(path)).json() as Reply,
    download: async (path: string) => (await call(path)).bytes,

    /** Goes on from wherever the device stands, and tells of each offset that it vouches for. */
    async upload(bytes: Buffer, onOffset: (offset: number, fileId: string) => void) {
      const metadata = { sha256: sha256(bytes), filename: 'photo.jpg', intent: 'import' } as const;
      const offer = {
        'upload-length': bytes.length,
        'upload-metadata': formatUploadMetadata(metadata),
      };
      const status = uploadStatusSchema.parse(
        (await call('/uploads', { method: 'POST' }, offer)).json(),
      );
      let { offset, assetId } = status;
      for (onOffset(offset, status.uploadId); !assetId; onOffset(offset, status.uploadId)) {
        const { headers } = await call(
          `/uploads/${status.uploadId}`,
          { method: 'PATCH', body: bytes.subarray(offset, offset + 6 * UPLOAD_BLOCK_BYTES) },
          { 'upload-offset': offset, 'content-type': TUS_CONTENT_TYPE },
        );
        offset = Number(headers.get('upload-offset'));
        assetId = headers.get(ASSET_ID_HEADER);
      }
      return assetId;
    },

    /** Drops the connections to a server that has gone. */
    async hangUp(): Promise<void> {
      await dispatcher.destroy();
      dispatcher = newAgent();
    },
  };
}
