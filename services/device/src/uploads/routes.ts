/** tus 1.0 (https://tus.io/protocols/resumable-upload), with creation and termination. */
import {
  API_PREFIX,
  ASSET_ID_HEADER,
  formatUploadMetadata,
  HearthrollError,
  idSchema,
  lookupReplySchema,
  lookupRequestSchema,
  MAX_FILE_BYTES,
  TUS_CONTENT_TYPE,
  TUS_VERSION,
  type UploadStatus,
  uploadStatusSchema,
} from '@hearthroll/contracts';
import { z } from 'zod';
import { type Api, NO_CONTENT, noContent } from '../http/api';
import { notFound } from '../not-found';
import type { UploadService } from './service';
import { parseUploadMetadata } from './tus-metadata';

const byteCount = z.string().regex(/^\d+$/, 'Expected a whole number of bytes');
const params = z.object({ id: idSchema });

function progressHeaders({ offset, assetId }: UploadStatus) {
  return { 'upload-offset': offset, ...(assetId && { [ASSET_ID_HEADER]: assetId }) };
}

function tusRoutes(tus: Api, uploads: UploadService): void {
  // The one kind of body is left unread, for the service to stream.
  tus.removeAllContentTypeParsers();
  tus.addContentTypeParser(TUS_CONTENT_TYPE, (_request, _body, done) => done(null));
  // Every answer has these, also a refusal by a hook that runs before the one below.
  tus.addHook('onSend', (_request, reply, _payload, done) => {
    reply.headers({ 'tus-resumable': TUS_VERSION, 'tus-version': TUS_VERSION });
    done();
  });
  tus.addHook('onRequest', async (request) => {
    if (request.method === 'OPTIONS' || request.headers['tus-resumable'] === TUS_VERSION) return;
    throw new HearthrollError('TUS_VERSION_UNSUPPORTED', `Send Tus-Resumable: ${TUS_VERSION}.`);
  });

  tus.options(
    '/uploads',
    { schema: { summary: 'What this tus server supports', response: NO_CONTENT } },
    async (_, reply) => {
      reply
        .code(204)
        .headers({ 'tus-extension': 'creation,termination', 'tus-max-size': MAX_FILE_BYTES });
    },
  );

  tus.post(
    '/uploads',
    {
      schema: {
        summary: 'Begin an upload, continue one of the same bytes, or learn that they are stored',
        headers: z.looseObject({
          'upload-length': byteCount,
          'upload-metadata': z.string().default(''),
        }),
        response: { 201: uploadStatusSchema },
      },
    },
    async ({ caller, headers }, reply) => {
      const metadata = parseUploadMetadata(headers['upload-metadata']);
      const status = await uploads.begin(caller, Number(headers['upload-length']), metadata);
      const location = `${API_PREFIX}/uploads/${status.uploadId}`;
      reply.code(201).headers({ ...progressHeaders(status), location });
      return uploadStatusSchema.parse(status);
    },
  );

  tus.head(
    '/uploads/:id',
    { schema: { summary: 'How many bytes are safely stored', params } },
    async ({ caller, params }, reply) => {
      const status = await uploads.advance(caller, params.id);
      if (status.metadata) reply.header('upload-metadata', formatUploadMetadata(status.metadata));
      return reply.headers({ ...progressHeaders(status), 'upload-length': status.size }).send();
    },
  );

  tus.route({
    method: ['PATCH', 'POST'],
    url: '/uploads/:id',
    schema: {
      summary: 'Send bytes from the stored offset on. POST needs X-HTTP-Method-Override: PATCH',
      params,
      headers: z.looseObject({
        'upload-offset': byteCount,
        'content-length': byteCount.optional(),
      }),
      response: NO_CONTENT,
    },
    async handler({ caller, method, params, headers, raw }, reply) {
      if ((headers['x-http-method-override'] ?? method) !== 'PATCH') notFound('route');
      const length = headers['content-length'];
      const status = await uploads.advance(caller, params.id, {
        offset: Number(headers['upload-offset']),
        length: length === undefined ? undefined : Number(length),
        stream: raw,
      });
      reply.code(204).headers(progressHeaders(status));
    },
  });

  tus.delete(
    '/uploads/:id',
    { schema: { summary: 'Give up an unfinished upload', params, response: NO_CONTENT } },
    ({ caller, params }, reply) => noContent(reply, uploads.cancel(caller, params.id)),
  );
}

export function uploadRoutes(api: Api, uploads: UploadService): void {
  api.register(async (tus: Api) => tusRoutes(tus, uploads));

  api.post(
    '/files/lookup',
    {
      schema: {
        summary: 'Which of these files the account has, or has deleted',
        body: lookupRequestSchema,
        response: { 200: lookupReplySchema },
      },
    },
    async ({ caller, body }) => ({ files: await uploads.lookUp(caller, body.contentHashes) }),
  );
}
