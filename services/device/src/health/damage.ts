import type { DamagedPage, DiskNews } from '@hearthroll/contracts';
import { keyBy } from 'es-toolkit';
import pLimit from 'p-limit';
import { findAssets } from '../assets/queries';
import { toAsset } from '../assets/record';
import type { Caller, Context } from '../context';
import { type PassphraseKind, paths } from '../disks/paths';
import type { Erasure } from '../family/erasure';
import { pieceTogether, recordWhole } from '../files/mend';
import * as queries from './queries';

const SECRETS: PassphraseKind[] = ['password', 'recovery'];
/** Each time that a phone hears of more damage, it goes through all that it has backed up. */
const FILES_PER_ANNOUNCEMENT = 500;

type Summary = Pick<DiskNews, 'damagedCount' | 'damageMark' | 'damagedSecrets'>;
const NO_DAMAGE: Summary = { damagedCount: 0, damageMark: '', damagedSecrets: [] };

export type Damage = ReturnType<typeof createDamage>;

/** Originals of which no disk has a whole copy: pieced together if possible, or else named. */
export function createDamage(
  context: Context,
  activity: Erasure['activity'],
  onChange: () => void,
  signal: AbortSignal,
) {
  const { db, mirror, vault, catalog, log } = context;
  const inTurn = pLimit(1);
  /** Phones are told with every change to their library, so the usual answer is kept. */
  let undamaged = new Set<string>();
  const secretsTold = new Map<string, number>();

  function announce(): void {
    undamaged = new Set();
    onChange();
  }

  async function trySuspects(accountId: string): Promise<void> {
    for (let key; !signal.aborted && (key = vault.keyOf(accountId));) {
      const files = await queries.findUntriedFiles(db, accountId, FILES_PER_ANNOUNCEMENT);
      if (files.length === 0) return;
      const tries = files.map((file) =>
        inTurn(async () => {
          signal.throwIfAborted();
          if (await pieceTogether(context, { accountId, key }, file)) return;
          await mirror.pair.checkLabels();
          mirror.pair.assertSound();
          await queries.confirmDamage(db, file.id);
        }),
      );
      // One that finds no room holds up no other.
      await activity.track(accountId, Promise.allSettled(tries));
      announce();
      await Promise.all(tries);
    }
  }

  const oneAccountAtATime = pLimit(1);

  /** It takes the account's key, so for a locked account it waits until a phone calls. */
  const resume = (accountId: string) =>
    oneAccountAtATime(trySuspects, accountId).catch((error: unknown) => {
      if (!signal.aborted) log.fault('A damaged file could not be looked at', error);
    });
  vault.onUnlock((accountId) => void resume(accountId));

  async function findDamagedSecrets(accountId: string): Promise<PassphraseKind[]> {
    const damaged: PassphraseKind[] = [];
    for (const kind of SECRETS) {
      const path = paths.passphraseWrap(accountId, kind);
      if ((await mirror.soundCopies(path)).length > 0) continue;
      if ((await mirror.currentCopies(path)).length > 0) damaged.push(kind);
    }
    return damaged;
  }

  return {
    resume,
    announce,
    settled: () => oneAccountAtATime(() => undefined),

    async suspect(accountId: string, fileIds: string[]): Promise<void> {
      if (fileIds.length === 0) return;
      await queries.suspectFiles(db, fileIds);
      await resume(accountId);
    },

    /** For files of which a good copy has been seen, as on a disk that came back. */
    async acquit(accountId: string, fileIds: string[]): Promise<void> {
      const suspects = fileIds.length > 0 ? await queries.findSuspectsAmong(db, fileIds) : [];
      if (suspects.length === 0) return;
      await catalog.commit(accountId, async (tx) => {
        for (const { id } of suspects) await recordWhole(tx, accountId, id);
      });
    },

    /** A new password or code changes no row, so nothing else would tell the phones. */
    async noticeNewSecrets(): Promise<void> {
      for (const [accountId, count] of secretsTold) {
        if ((await findDamagedSecrets(accountId)).length === count) continue;
        secretsTold.delete(accountId);
        announce();
      }
    },

    async summaryOf(accountId: string): Promise<Summary> {
      const known = undamaged;
      if (known.has(accountId)) return NO_DAMAGE;
      const { count, latest, has_any } = await queries.summariseDamage(db, accountId);
      const damagedSecrets = await findDamagedSecrets(accountId);
      if (damagedSecrets.length > 0) secretsTold.set(accountId, damagedSecrets.length);
      if (!has_any && damagedSecrets.length === 0) known.add(accountId);
      return { damagedCount: count, damageMark: latest?.toISOString() ?? '', damagedSecrets };
    },

    list: async (
      { accountId, key }: Caller,
      { limit, cursor }: { limit: number; cursor?: string },
    ): Promise<DamagedPage> => {
      const found = await queries.damagedPage(db, accountId, limit + 1, cursor);
      const rows = found.slice(0, limit);
      const assetIds = rows.map((row) => row.asset_id);
      const assets = keyBy(await findAssets(db, accountId, assetIds), (asset) => asset.id);
      const files = rows.flatMap(({ id, part_id, sealed, role, asset_id }) => {
        const asset = assets[asset_id];
        const { fileName, byteSize } = key.open('asset_parts', { id: part_id, sealed });
        return asset ? [{ id, fileName, byteSize, role, asset: toAsset(key, asset) }] : [];
      });
      return { files, nextCursor: found.length > limit ? (rows.at(-1)?.id ?? null) : null };
    },
  };
}
