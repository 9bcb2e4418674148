import { randomUUID } from 'node:crypto';
import {
  HearthrollError,
  LINK_PREFIX,
  type LinkDays,
  MAX_LINKS_PER_ALBUM,
  type ShareLink,
} from '@hearthroll/contracts';
import type { Caller, Context } from '../context';
import { daysBefore } from '../days';
import type { Grants } from '../grants';
import { notFound } from '../not-found';
import type { Door } from './door';
import * as queries from './queries';
import type { ViewCounter } from './views';

const LISTED_LINKS = MAX_LINKS_PER_ALBUM + 10;
/** A link stays listed this long after its expiry, with its count of views. */
const REMEMBERED_DAYS = 30;

export type LinkService = ReturnType<typeof createLinkService>;

/** The side of whoever shares. `origin` is where links point on the present route. */
export function createLinkService(
  { db, catalog, now }: Context,
  { grants, door, views }: { grants: Grants; door: Door; views: ViewCounter },
) {
  function toLink({ key }: Caller, row: queries.LinkRow, origin: string): ShareLink {
    const { token } = key.open('share_links', row);
    return {
      id: row.id,
      albumId: row.album_id,
      token,
      createdAt: row.created_at.toISOString(),
      expiresAt: row.expires_at.toISOString(),
      revoked: row.revoked,
      expired: now() >= row.expires_at.getTime(),
      viewCount: row.view_count,
      url: `${origin}${LINK_PREFIX}/${token}`,
    };
  }

  return {
    async create(caller: Caller, albumId: string, days: LinkDays, origin: string) {
      const { accountId, key } = caller;
      const [id, createdAt] = [randomUUID(), new Date(now())];
      const expiresAt = daysBefore(createdAt.getTime(), -days);
      const row = await catalog.commit(accountId, async (tx) => {
        if (!(await queries.isOwnAlbum(tx, accountId, albumId))) notFound('album');
        if ((await queries.countWorkingLinks(tx, albumId, createdAt)) >= MAX_LINKS_PER_ALBUM) {
          const message = `An album can have ${MAX_LINKS_PER_ALBUM} links. Revoke one first.`;
          throw new HearthrollError('TOO_MANY_LINKS', message);
        }
        const { id: grantId, token } = await grants.create(tx, caller, { albumId, expiresAt });
        door.expect(id, token);
        return queries.insertLink(tx, {
          id,
          account_id: accountId,
          album_id: albumId,
          grant_id: grantId,
          created_at: createdAt,
          expires_at: expiresAt,
          sealed: key.seal('share_links', id, { token }),
        });
      });
      return toLink(caller, row, origin);
    },

    async list(caller: Caller, albumId: string, origin: string): Promise<ShareLink[]> {
      const { accountId } = caller;
      if (!(await queries.isOwnAlbum(db, accountId, albumId))) notFound('album');
      await views.save();
      const rows = await queries.findLinks(db, accountId, albumId, new Date(now()), LISTED_LINKS);
      return rows.map((row) => toLink(caller, row, origin));
    },

    revoke: ({ accountId }: Caller, id: string) =>
      catalog.commit(accountId, async (tx) => {
        const { grant_id } = (await queries.findLink(tx, accountId, id)) ?? notFound('link');
        await queries.markRevoked(tx, id);
        if (grant_id) await grants.revoke(tx, accountId, [grant_id]);
      }),

    async forgetOld(): Promise<void> {
      const expiry = daysBefore(now(), REMEMBERED_DAYS);
      for (const { account_id } of await queries.findAccountsWithLinksBefore(db, expiry)) {
        await catalog.commit(account_id, (tx) => queries.deleteLinksBefore(tx, account_id, expiry));
      }
    },
  };
}
