import { HearthrollError } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import type { Api } from '../http/api';

/** Knows what is under way for each account, so that nothing can write behind its erasure. */
export function createActivity() {
  const underWay = new Map<Promise<unknown>, string>();
  const closed = new Set<string>();

  function track<Work>(accountId: string, work: Work): Work {
    const ended = Promise.resolve(work).catch(noop);
    underWay.set(ended, accountId);
    void ended.then(() => underWay.delete(ended));
    return work;
  }

  return {
    track,

    /** Covers every route that is added after this. */
    trackRequests(api: Api): void {
      api.addHook('onRoute', (route) => {
        const { handler } = route;
        route.handler = function (request, reply) {
          const accountId = (request.caller ?? request.visitor)?.accountId;
          if (!accountId) return handler.call(this, request, reply);
          if (!closed.has(accountId)) return track(accountId, handler.call(this, request, reply));
          throw new HearthrollError('ERASURE_UNDER_WAY', "This account's data is being erased.");
        };
      });
    },

    /** Turns new requests away, and resolves once all earlier work has ended. */
    async close(accountId: string): Promise<void> {
      closed.add(accountId);
      for (const [ended, id] of underWay) if (id === accountId) await ended;
    },

    reopen: (accountId: string) => void closed.delete(accountId),
  };
}
