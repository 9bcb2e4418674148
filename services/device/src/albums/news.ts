import { throttle, uniq, xorBy } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Context } from '../context';
import type { FamilyAlbums } from './family';
import { findAlbumStates, findChangeCounters, findRowsAsMember } from './places';

const LOOK_EVERY_MS = 500;

/**
 * Lets everyone in a family album hear when another person has changed it. It looks after commits
 * rather than in them, so an upload never waits for it.
 */
export function createAlbumNews({ db, vault, catalog, log }: Context, family: FamilyAlbums) {
  let counters: Awaited<ReturnType<typeof findChangeCounters>> = [];
  let albums: Awaited<ReturnType<typeof findAlbumStates>> = [];
  let isClosed = false;
  const inTurn = pLimit(1);

  function inBackground(work: () => Promise<void>): void {
    inTurn(() => (isClosed ? undefined : work())).catch((error) =>
      log.fault('A change to a family album was not passed on', error),
    );
  }

  /** Any commit tells an account's phones to look again. A locked account has none listening. */
  async function tell(accountId: string): Promise<void> {
    const key = vault.keyOf(accountId);
    if (key) await catalog.commit(accountId, (tx) => family.copyTitles(tx, { accountId, key }));
  }

  async function look(): Promise<void> {
    // An erasure ends well after its person has left every album's state.
    await family.clearLeftovers();
    const [since, before] = [counters, albums];
    counters = await findChangeCounters(db);
    albums = await findAlbumStates(db, since);
    const changed = xorBy(before, albums, (album) => album.state);
    const touched = [...changed, ...albums.filter((album) => album.has_changed_assets)];
    for (const accountId of uniq(touched.flatMap((album) => album.people))) await tell(accountId);
  }

  const lookSoon = throttle(() => inBackground(look), LOOK_EVERY_MS, { edges: ['trailing'] });
  catalog.onChange(() => isClosed || lookSoon());
  vault.onUnlock((accountId) =>
    inBackground(async () => {
      if ((await findRowsAsMember(db, accountId)).length > 0) await tell(accountId);
    }),
  );

  return {
    async close(): Promise<void> {
      isClosed = true;
      lookSoon.cancel();
      await inTurn(() => undefined);
    },
  };
}
