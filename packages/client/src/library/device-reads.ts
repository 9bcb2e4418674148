import { dayOf, type Asset, type Delta, type LibraryMark } from '@hearthroll/contracts';
import { groupBy } from 'es-toolkit';
import type { MediaStore } from '../media-store/types';
import { ASSETS_PER_REQUEST, MAX_DELTA_ASSETS } from './limits';
import type { DayStamp, Outline } from './outline';
import type { DayCopy } from './saved-copy';

/** The wanted days as runs of neighbours, each of one request or else of one large day. */
export function runsOf(outline: Outline, isWanted: (stamp: DayStamp) => boolean): DayStamp[][] {
  const runs: DayStamp[][] = [];
  let room = 0;
  for (const stamp of outline.days.values()) {
    if (!isWanted(stamp)) {
      room = 0;
      continue;
    }
    if (stamp.count > room) {
      runs.push([]);
      room = ASSETS_PER_REQUEST;
    }
    runs.at(-1)?.push(stamp);
    room -= stamp.count;
  }
  return runs;
}

/** Between pages `goOn` sees what has come so far. If it says no, nothing is returned. */
export async function readRun(
  media: MediaStore,
  run: DayStamp[],
  goOn: (soFar: DayCopy[]) => boolean,
): Promise<DayCopy[]> {
  const query = { from: run.at(-1)?.day, to: run[0]?.day, limit: ASSETS_PER_REQUEST };
  const assets = new Map<string, Asset>();
  let cursor: string | undefined;
  for (;;) {
    const page = await media.listAssets({ ...query, cursor });
    for (const asset of page.assets) assets.set(asset.id, asset);
    const days = groupBy([...assets.values()], ({ takenAt }) => dayOf(takenAt));
    const copies = run.map((stamp) => ({ stamp, assets: days[stamp.day] ?? [] }));
    if (page.nextCursor === null) return copies;
    if (!goOn(copies)) return [];
    cursor = page.nextCursor;
  }
}

/** Every change from one mark to another, or null where deltas are not the way to catch up. */
export async function readDeltas(
  media: MediaStore,
  from: LibraryMark | null,
  to: LibraryMark,
): Promise<Delta[] | null> {
  if (from?.epoch !== to.epoch) return null;
  const behind = to.change - from.change;
  if (behind === 0) return [];
  if (behind < 0 || behind > MAX_DELTA_ASSETS) return null;

  const deltas: Delta[] = [];
  for (let since = from.change, read = 0; read < MAX_DELTA_ASSETS;) {
    const delta = await media.changes(since);
    if (delta.epoch !== to.epoch) return null;
    deltas.push(delta);
    if (!delta.hasMore) return deltas;
    since = delta.change;
    read += Math.max(delta.assets.length + delta.removedIds.length, 1);
  }
  return null;
}
