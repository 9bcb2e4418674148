import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Correction, CorrectionReply, CorrectionRequest } from '@hearthroll/contracts';
import { compact } from 'es-toolkit';
import type { Caller, Context } from '../context';
import type { Database } from '../database/tables';
import type { Places } from '../places/service';
import { timeIn, withSidecarChange, withUserChange } from './layers';
import { type CorrectableRow, findHolders, findRows, updateRows } from './queries';
import { recorrected } from './rows';

export type CorrectionService = ReturnType<typeof createCorrectionService>;

const CORRECTIONS_PER_TURN = 50;

type Target = Pick<Correction, 'assetId' | 'contentHash'>;

/** In the targets' order. One that has become a part of another asset is found by its hash. */
async function findTargets(tx: Database, { accountId, key }: Caller, targets: Target[]) {
  const rowsById = async (ids: string[]) =>
    new Map((await findRows(tx, accountId, ids)).map((row) => [row.id, row]));
  const named = await rowsById(targets.map((target) => target.assetId));
  const hashKeys = targets.map(({ assetId, contentHash }) =>
    contentHash && !named.has(assetId) ? key.keyedHash('content', contentHash) : undefined,
  );
  if (!hashKeys.some(Boolean)) return targets.map(({ assetId }) => named.get(assetId));

  const holders = await findHolders(tx, accountId, compact(hashKeys));
  const heirs = await rowsById(holders.map((holder) => holder.id));
  const byHash = new Map(
    holders.map(({ id, hash_key }) => [hash_key.toString('hex'), heirs.get(id)]),
  );
  return targets.map(
    ({ assetId }, at) => named.get(assetId) ?? byHash.get(hashKeys[at]?.toString('hex') ?? ''),
  );
}

export function createCorrectionService({ catalog, now }: Context, places: Places) {
  return {
    async correct(caller: Caller, request: CorrectionRequest): Promise<CorrectionReply> {
      const { source, corrections } = request;
      const withName = await places.namerOf(compact(corrections.map(({ place }) => place)));
      const changes = corrections.map((correction) => ({
        ...correction,
        takenAt: timeIn(correction),
        place: correction.place && withName(correction.place),
      }));

      return catalog.commit(caller.accountId, async (tx) => {
        const rows = await findTargets(tx, caller, changes);
        const changed = new Map<string, CorrectableRow>();
        for (const [at, change] of changes.entries()) {
          const found = rows[at];
          if (!found) continue;
          const before = changed.get(found.id) ?? found;
          const after = recorrected(caller.key, before, (own) =>
            source === 'user' ? withUserChange(own, change) : withSidecarChange(own, change, now()),
          );
          const favourite = (source === 'user' ? change.favourite : undefined) ?? after.favourite;
          if (after !== before || favourite !== before.favourite) {
            changed.set(found.id, { ...after, favourite });
          }
          if ((at + 1) % CORRECTIONS_PER_TURN === 0) await letOthersRun();
        }
        await updateRows(tx, [...changed.values()]);
        return { missing: rows.flatMap((row, at) => (row ? [] : at)) };
      });
    },
  };
}
