/** What is left of a restore once the rows are back. */
import { listCounters } from '../catalog/queries';
import type { Context, KeyHolder } from '../context';
import { paths } from '../disks/paths';
import { enqueueTelling } from '../family/cloud';
import { enqueueErasure, type Erasure } from '../family/erasure';
import { findStanding, listBuriedPhones } from '../family/queries';
import type { Feature } from '../feature';
import { enqueue, enqueueSnapshot, type Jobs } from '../jobs/queue';
import { keepDeviceBackup } from './device-backup';
import { insertClues, sealedAssets, setAfterRestore } from './queries';
import { createSweep } from './sweep';

export function restoreFeature(context: Context, { activity }: { activity: Erasure['activity'] }) {
  const { db, mirror, vault, catalog, log } = context;
  const closing = new AbortController();
  const sweepOriginals = createSweep(context, closing.signal);
  const deviceBackup = keepDeviceBackup(context);

  const enqueueSweep = (accountId: string) =>
    enqueue(db, 'sweep', { accountId }, { key: accountId });

  async function waitingFor(step: 'start' | 'unlock'): Promise<string[]> {
    const counters = await listCounters(db);
    return counters.filter((row) => row.after_restore === step).map((row) => row.account_id);
  }

  /** The job queue went with the old database. */
  async function queueAgain(accountId: string): Promise<void> {
    const standing = await findStanding(db, accountId);
    if (!standing || standing.erasing) await enqueueErasure(db, accountId);
    else if (standing.disabled_at) await enqueueTelling(db, accountId);
    await enqueueSweep(accountId);
    await enqueueSnapshot(db, accountId);

    for (const { id } of await listBuriedPhones(db, accountId)) {
      await vault.removePhoneKey(accountId, id);
    }
    const unfinished = await mirror.list(paths.incoming(accountId, ''));
    await mirror.remove(unfinished.map((name) => paths.incoming(accountId, name)));
    // Phones are about to be told of rows that only one of the two catalogs may hold.
    if (mirror.pair.working.some((disk) => disk.backlog)) {
      await catalog.snapshot(accountId).catch((error) => log.fault('A snapshot must wait', error));
    }
    await setAfterRestore(db, accountId, 'unlock');
  }

  async function restoreClues({ accountId, key }: KeyHolder): Promise<void> {
    for await (const assets of sealedAssets(db, accountId)) {
      closing.signal.throwIfAborted();
      const clues = assets.flatMap((asset) =>
        (key.open('assets', asset).pairing ?? []).map((clue) => ({
          assetId: asset.id,
          clueKey: key.keyedHash('pairing', clue.key),
          role: clue.role,
        })),
      );
      await insertClues(db, clues);
    }
  }

  async function sweep(accountId: string): Promise<void> {
    const key = vault.keyOf(accountId);
    const isOwed = key && (await waitingFor('unlock')).includes(accountId);
    if (isOwed) await restoreClues({ accountId, key });
    await sweepOriginals(accountId);
    if (isOwed) await setAfterRestore(db, accountId, null);
  }

  vault.onUnlock((accountId) => {
    waitingFor('unlock')
      .then((waiting) => (waiting.includes(accountId) ? enqueueSweep(accountId) : undefined))
      .catch((error) => log.fault('The rest of a restore was not begun', error));
  });

  return {
    jobs: { sweep: ({ accountId }: Jobs['sweep']) => activity.track(accountId, sweep(accountId)) },

    async start() {
      const accountIds = await waitingFor('start');
      if (accountIds.length > 0) mirror.doubt();
      for (const accountId of accountIds) {
        await queueAgain(accountId).catch((error) => log.fault('A restore is unfinished', error));
      }
    },

    async tidy() {
      for (const accountId of await catalog.accountIds()) await enqueueSweep(accountId);
      await deviceBackup.catchUp();
    },

    async close() {
      closing.abort();
      await deviceBackup.settled();
    },
  } satisfies Feature;
}
