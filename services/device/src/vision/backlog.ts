import { sumBy } from 'es-toolkit';
import pLimit from 'p-limit';
import { nthChange } from '../assets/queries';
import type { Context, KeyHolder } from '../context';
import * as queries from './queries';
import type { PassName } from './tables';

const LISTED_AT_ONCE = 5000;
/** In progress asks four times a second. A long list is counted afresh only now and then. */
const COUNT_LASTS_MS_PER_ROW = 0.1;

export interface Subject {
  assetId: string;
  versionId: string;
}

export interface Pass {
  isOn(accountId: string): Promise<boolean>;
  /** It can be done again for the same picture, with no harm. */
  look(holder: KeyHolder, subject: Subject, preview: Uint8Array): Promise<void>;
}

/**
 * The pictures that each pass has still to look at. The list follows the library's change numbers
 * in batches, so an upload does nothing for it, and it lies in PostgreSQL, so a restart loses nothing.
 */
export function createBacklog({ db, catalog }: Context, passes: Record<PassName, Pass>) {
  const inTurn = pLimit(1);
  const counted = new Map<string, { rows: { pass: PassName; count: number }[]; untilMs: number }>();
  let isOfThisEpoch = false;

  /** Lists one more batch, and says which passes are on and whether there is more to list. */
  const catchUp = (accountId: string) =>
    inTurn(async () => {
      if (!isOfThisEpoch) await queries.forgetEarlierEpochs(db);
      isOfThisEpoch = true;
      const { change: latest } = await catalog.markOf(accountId);
      const cursors = await queries.findCursors(db, accountId);
      const on: PassName[] = [];
      let isBehind = false;
      for (const pass of Object.keys(passes) as PassName[]) {
        if (!(await passes[pass].isOn(accountId))) continue;
        on.push(pass);
        const since = cursors.find((cursor) => cursor.pass === pass)?.change ?? 0;
        if (since >= latest || !(await nthChange(db, accountId, since, 1))) continue;
        const upTo = (await nthChange(db, accountId, since, LISTED_AT_ONCE)) ?? latest;
        await queries.listWork(db, { accountId, pass }, since, upTo);
        isBehind ||= upTo < latest;
      }
      return { on, isBehind };
    });

  async function next(accountId: string): Promise<queries.Look | undefined> {
    const { on, isBehind } = await catchUp(accountId);
    const look = await queries.findNextLook(db, accountId, on);
    return look ?? (isBehind ? next(accountId) : undefined);
  }

  return {
    next,

    async count(accountId: string): Promise<Partial<Record<PassName, number>>> {
      let last = counted.get(accountId);
      if (!last || performance.now() >= last.untilMs) {
        const rows = await queries.countWaiting(db, accountId, (await catchUp(accountId)).on);
        const lastsMs = COUNT_LASTS_MS_PER_ROW * sumBy(rows, (row) => row.count);
        counted.set(accountId, (last = { rows, untilMs: performance.now() + lastsMs }));
      }
      return Object.fromEntries(last.rows.map(({ pass, count }) => [pass, count]));
    },

    /** The pass starts over, for one account or for all, when it is next on. */
    forget: (pass: PassName, accountId?: string) =>
      inTurn(async () => {
        await queries.forgetPass(db, pass, accountId);
        counted.clear();
      }),
  };
}
