import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { idSchema, pageQuerySchema, sharedRenditionSchema } from '@hearthroll/contracts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { attachment, sendDownload } from '../downloads/send';
import type { Grants } from '../grants';
import type { Api } from '../http/api';
import { createErrorHandler } from '../http/errors';
import { notFound } from '../not-found';
import type { Door } from './door';
import type { ViewCounter } from './views';
import type { VisitService } from './visits';
import { createZipPlaces } from './zip-places';

const PUBLIC_HEADERS = {
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow, noarchive',
};
const PAGE_POLICY = [
  ...['default-src', 'base-uri', 'form-action', 'frame-ancestors'].map((name) => `${name} 'none'`),
  ...['script', 'style', 'img', 'media', 'connect'].map((kind) => `${kind}-src 'self'`),
].join('; ');

const method = ['GET', 'HEAD'];
const linkParams = z.object({ token: z.string() });
const itemParams = linkParams.extend({ id: idSchema, versionId: idSchema });

const loadPage = () => import('@hearthroll/share');
const compress = promisify(gzip);

async function sendText(
  { headers }: FastifyRequest,
  reply: FastifyReply,
  type: string,
  text: string,
) {
  reply.type(`${type}; charset=utf-8`).header('vary', 'accept-encoding');
  if (!headers['accept-encoding']?.includes('gzip')) return reply.send(text);
  return reply.header('content-encoding', 'gzip').send(await compress(text));
}

function sendPage(request: FastifyRequest, reply: FastifyReply, page: string) {
  return sendText(request, reply.header('content-security-policy', PAGE_POLICY), 'text/html', page);
}

interface Parts {
  door: Door;
  grants: Grants;
  views: ViewCounter;
  visits: VisitService;
}

/** All that a browser can ask of the device. Each route but that of the page's own files admits first. */
export function linkPages(
  site: Api,
  { log, now }: Context,
  { door, grants, views, visits }: Parts,
) {
  const takeZipPlace = createZipPlaces();
  const admit = (request: { params: { token: string }; ip: string }) =>
    door.admit(request.params.token, request.ip);

  async function findItem(request: { params: z.infer<typeof itemParams>; ip: string }) {
    const { grant } = await admit(request);
    return grants.find([grant], request.params.id, request.params.versionId);
  }

  site.addHook('onRequest', async (_, reply) => void reply.headers(PUBLIC_HEADERS));
  site.setNotFoundHandler(() => notFound('route'));
  site.setErrorHandler(
    createErrorHandler(log, async ({ code }, request, reply) => {
      const { refusalPage } = await loadPage();
      reply
        .removeHeader('etag')
        .removeHeader('content-disposition')
        .header('cache-control', 'no-store');
      return sendPage(request, reply, refusalPage(code, request.headers));
    }),
  );

  site.get(
    '/page/:name',
    { schema: { hide: true, params: z.object({ name: z.string() }) } },
    async (request, reply) => {
      const { findPageFile } = await loadPage();
      const { mimeType, text } = findPageFile(request.params.name) ?? notFound('file');
      reply.header('cache-control', 'public, max-age=31536000, immutable');
      return sendText(request, reply, mimeType, text);
    },
  );

  for (const url of ['/:token', '/:token/']) {
    site.route({
      method,
      url,
      schema: {
        hide: true,
        params: linkParams,
        querystring: pageQuerySchema.pick({ cursor: true }),
      },
      async handler(request, reply) {
        const { cursor } = request.query;
        const visit = await admit(request);
        const [{ albumPage }, view] = await Promise.all([loadPage(), visits.page(visit, cursor)]);
        if (request.method === 'GET' && !cursor) views.count(visit, request.headers['user-agent']);
        return sendPage(request, reply, albumPage(view, request.headers, now()));
      },
    });
  }

  site.route({
    method,
    url: '/:token/:id/:versionId/:rendition',
    schema: { hide: true, params: itemParams.extend({ rendition: sharedRenditionSchema }) },
    async handler(request, reply) {
      const { versionId, rendition } = request.params;
      const granted = await findItem(request);
      // A browser may keep a picture, but shows it again only once the link is known to give it.
      if (rendition === 'thumbnail' || rendition === 'preview') {
        reply.header('cache-control', 'private, no-cache');
      }
      // It also lets a browser resume a download. A playback copy may be made again, with other bytes.
      const etag = rendition !== 'playback' && `"${versionId}"`;
      if (etag) reply.header('etag', etag);
      if (request.headers['if-none-match'] === etag) return reply.code(304).send();
      return sendDownload(request, reply, await grants.download(granted, rendition));
    },
  });

  site.get(
    '/:token/:id/:versionId/playback/status',
    { schema: { hide: true, params: itemParams } },
    async (request) => grants.playbackStatus(await findItem(request)),
  );

  site.route({
    method,
    url: '/:token/album.zip',
    schema: { hide: true, params: linkParams },
    async handler(request, reply) {
      const visit = await admit(request);
      const { count } = await grants.count([visit.grant]);
      if (reply.raw.destroyed) return reply.hijack();
      reply.raw.once('close', takeZipPlace(visit.linkId, count));

      const { fileName, size, body } = await visits.zip(visit);
      if (request.method === 'HEAD' || reply.raw.destroyed) body.destroy();
      return reply
        .headers({
          'accept-ranges': 'none',
          'content-disposition': attachment(fileName),
          'content-length': size,
          'content-type': 'application/zip',
        })
        .send(body.destroyed ? undefined : body);
    },
  });
}
