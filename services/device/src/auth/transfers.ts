import type { FastifyReply } from 'fastify';
import type { Api } from '../http/api';
import type { AuthService } from './service';

/** Ends a phone's uploads and downloads the moment that it is signed out. */
export function cutTransfersAtSignOut(api: Api, auth: AuthService): void {
  const unfinished = new Set<FastifyReply>();

  api.addHook('preParsing', (request, reply, _, next) => {
    if (request.caller && !request.ws && !reply.raw.destroyed) {
      unfinished.add(reply);
      reply.raw.on('close', () => unfinished.delete(reply));
    }
    next();
  });

  auth.onSignOut((phoneId) => {
    for (const { request, raw } of unfinished) {
      // Any other call, such as the one that signs out, is brief and gets its answer.
      const isTransfer = request.method === 'GET' || !request.raw.complete;
      if (isTransfer && request.caller.phoneId === phoneId) raw.destroy();
    }
  });
}
