import { idSchema, renditionSchema } from '@hearthroll/contracts';
import { z } from 'zod';
import type { Api } from '../http/api';
import { sendDownload } from './send';
import type { DownloadService } from './service';

const method = ['GET', 'HEAD'];

export function downloadRoutes(api: Api, downloads: DownloadService): void {
  api.route({
    method,
    url: '/assets/:id/versions/:versionId/:rendition',
    schema: {
      summary: "A version's file, with ranges, or a picture of it",
      params: z.object({ id: idSchema, versionId: idSchema, rendition: renditionSchema }),
    },
    async handler(request, reply) {
      const { id, versionId, rendition } = request.params;
      const isWaiting = () => !request.socket.destroyed;
      const download = await downloads.rendition(
        request.caller,
        id,
        versionId,
        rendition,
        isWaiting,
      );
      return sendDownload(request, reply, download);
    },
  });

  api.route({
    method,
    url: '/assets/:id/parts/:partId/file',
    schema: {
      summary: "A part's file, with ranges",
      params: z.object({ id: idSchema, partId: idSchema }),
    },
    async handler(request, reply) {
      const { id, partId } = request.params;
      return sendDownload(request, reply, await downloads.part(request.caller, id, partId));
    },
  });

  api.route({
    method,
    url: '/assets/:id/motion',
    schema: {
      summary: 'The clip of a Live or motion photo, with ranges',
      params: z.object({ id: idSchema }),
    },
    async handler(request, reply) {
      return sendDownload(
        request,
        reply,
        await downloads.motion(request.caller, request.params.id),
      );
    },
  });
}
