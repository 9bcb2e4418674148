import {
  HearthrollError,
  MAX_DEAD_LINK_REQUESTS_PER_MINUTE,
  MAX_LINK_REQUESTS_PER_MINUTE,
} from '@hearthroll/contracts';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context';
import type { Grants, OpenGrant } from '../grants';
import { GrantKey } from '../vault/grant-key';
import { findLinkHashes } from './queries';

/** One request by someone who holds a link that works. */
export interface Visit {
  linkId: string;
  token: string;
  grant: OpenGrant;
}

export type Door = ReturnType<typeof createDoor>;

export function linkBusy(retryAfterSeconds: number): never {
  const message = 'This link is being used too much just now.';
  throw new HearthrollError('LINK_BUSY', message, { retryAfterSeconds });
}

function perMinute(points: number) {
  const limiter = new RateLimiterMemory({ points, duration: 60 });
  return (key: string) =>
    limiter
      .consume(key)
      .catch((over: RateLimiterRes) => linkBusy(Math.ceil(over.msBeforeNext / 1000)));
}

/** Admits the holders of links. A token that was never a link's costs no query. */
export function createDoor({ db }: Context, grants: Grants) {
  /** By the hash of their token. */
  const linkIds = new Map<string, string>();
  const hashOf = (token: string) => new GrantKey(token).tokenHash.toString('hex');
  const spendOnLink = perMinute(MAX_LINK_REQUESTS_PER_MINUTE);
  const spendOnMiss = perMinute(MAX_DEAD_LINK_REQUESTS_PER_MINUTE);

  return {
    async start(): Promise<void> {
      for (const link of await findLinkHashes(db))
        linkIds.set(link.token_hash.toString('hex'), link.id);
    },

    expect: (linkId: string, token: string) => void linkIds.set(hashOf(token), linkId),

    /** A link that never was gets the same refusal as one that has ended. */
    async admit(typed: string, address: string): Promise<Visit> {
      // A link that ends a sentence is often copied with the full stop or bracket after it.
      const token = /^[0-9a-f]*/.exec(typed.toLowerCase())?.[0] ?? '';
      const linkId = linkIds.get(hashOf(token));
      if (linkId) await spendOnLink(linkId);
      const grant = linkId && (await grants.open(token));
      if (linkId && grant) return { linkId, token, grant };
      await spendOnMiss(address);
      throw new HearthrollError('LINK_EXPIRED', 'This link has expired.');
    },
  };
}
