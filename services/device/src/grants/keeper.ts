import { randomUUID } from 'node:crypto';
import { uniq } from 'es-toolkit';
import { countOwnAssets } from '../assets/queries';
import type { Context, KeyHolder } from '../context';
import type { Database } from '../database/tables';
import { enqueueSnapshot } from '../jobs/queue';
import { notFound } from '../not-found';
import { GrantKey } from '../vault/grant-key';
import { findExpiredGrants, findGrantingAccounts } from './queries';
import { sealPlaces, sealTitle } from './sealing';
import * as writes from './writes';

/** Until a snapshot replaces it, the journal holds what a revoked token would open. */
const SNAPSHOT_AFTER_REVOKING_MS = 60_000;

/** An album, whatever it holds from moment to moment, or these assets. */
export type GrantTerms = ({ albumId: string } | { assetIds: string[] }) & { expiresAt?: Date };

/** The account's side of its grants. What takes `tx` runs inside that account's `catalog.commit`. */
export function createGrantKeeper({ db, vault, catalog, log, now }: Context) {
  /** So that the commits of all other accounts cost no query. */
  const granting = new Set<string>();
  let knowsAllGranting = false;
  const mayHaveGrants = (accountId: string) => !knowsAllGranting || granting.has(accountId);

  catalog.beforeEveryCommit(async (tx, accountId, change) => {
    // With the account locked, readers pass over what is stale, and unlocking reseals it.
    const key = mayHaveGrants(accountId) && vault.keyOf(accountId);
    if (!key) return;
    const places = [];
    for (const touched of await writes.findTouched(tx, accountId, change)) {
      if (touched.asset_id === null) await sealTitle(tx, { accountId, key }, touched.grant_id);
      else places.push(touched);
    }
    await sealPlaces(tx, { accountId, key }, places);
  });

  async function resealStale(accountId: string): Promise<void> {
    const key = mayHaveGrants(accountId) && vault.keyOf(accountId);
    if (!key || (await writes.findStalePlaces(db, accountId)).length === 0) return;
    await catalog.commit(accountId, async (tx) =>
      sealPlaces(tx, { accountId, key }, await writes.findStalePlaces(tx, accountId)),
    );
  }

  vault.onUnlock((accountId) => {
    resealStale(accountId).catch((error) => log.fault('Grants were not resealed', error));
  });

  /** Refuses all of them unless each is the holder's own. */
  async function add(tx: Database, holder: KeyHolder, grantId: string, assetIds: string[]) {
    const ids = uniq(assetIds);
    if ((await countOwnAssets(tx, holder.accountId, ids)) < ids.length) notFound('asset');
    const places = ids.map((id) => ({ grant_id: grantId, asset_id: id, album_asset_id: null }));
    await sealPlaces(tx, holder, places);
  }

  async function revoke(tx: Database, accountId: string, grantIds: string[]): Promise<void> {
    if (grantIds.length === 0) return;
    await writes.deleteGrants(tx, accountId, grantIds);
    await enqueueSnapshot(tx, accountId, SNAPSHOT_AFTER_REVOKING_MS);
  }

  return {
    async create(tx: Database, holder: KeyHolder, terms: GrantTerms) {
      const [id, token] = [randomUUID(), GrantKey.newToken()];
      granting.add(holder.accountId);
      await writes.insertGrant(tx, {
        id,
        account_id: holder.accountId,
        token_hash: new GrantKey(token).tokenHash,
        album_id: 'albumId' in terms ? terms.albumId : null,
        expires_at: terms.expiresAt,
        sealed: holder.key.seal('grants', id, { token }),
      });
      if ('assetIds' in terms) {
        await add(tx, holder, id, terms.assetIds);
      } else {
        await sealTitle(tx, holder, id);
        await sealPlaces(tx, holder, await writes.findAlbumPlaces(tx, id));
      }
      return { id, token };
    },

    add,
    remove: writes.deleteItems,
    revoke,

    async tokenOf(asSeenBy: Database, { accountId, key }: KeyHolder, grantId: string) {
      const [grant] = await writes.findOwnGrants(asSeenBy, accountId, [grantId]);
      return key.open('grants', grant ?? notFound('grant')).token;
    },

    async start(): Promise<void> {
      for (const accountId of await findGrantingAccounts(db)) granting.add(accountId);
      knowsAllGranting = true;
    },

    async tidy(): Promise<void> {
      for (const { account_id, ids } of await findExpiredGrants(db, new Date(now()))) {
        await catalog.commit(account_id, (tx) => revoke(tx, account_id, ids));
      }
    },
  };
}
