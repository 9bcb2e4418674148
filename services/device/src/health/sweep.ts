import { basename, dirname } from 'node:path';
import { MAX_BATCH_SIZE } from '@hearthroll/contracts';
import { chunk, sortBy, sumBy, union } from 'es-toolkit';
import type { Context } from '../context';
import { kindOf, placeOf } from '../disks/kinds';
import { paths } from '../disks/paths';
import { listOnBoth, removeDraft, walk } from '../disks/survey';
import type { Mender } from './mender';
import { findFilesStartingWith, findOneFilePerFolder } from './queries';

/** What cannot be made again goes first. Any area that is not named comes before the pictures. */
const AREA_RANKS: Record<string, number> = { keys: 0, incoming: 1, originals: 2, derived: 4 };
const OTHER_RANK = 3;
/** About how long a picture takes beside an original. */
const PICTURE_WEIGHT = 0.1;

export type OnProgress = (progress: { progress: number; remaining: number }) => void;

interface SweepOptions {
  isThorough: boolean;
  signal: AbortSignal;
  onProgress: OnProgress;
  /** The `place` of the last folder that an earlier sweep finished. */
  after?: string;
}

/** Every folder on either disk or in the catalog, with how many files it has, in order. */
async function survey({ db, mirror }: Context, signal: AbortSignal) {
  const found = new Map<string, { count: number; isOnSoundDisk: boolean }>();
  for (const file of await findOneFilePerFolder(db)) {
    found.set(dirname(paths.original(file.account_id, file.id)), { count: 1, isOnSoundDisk: true });
  }
  for await (const { folder, files, isOnSoundDisk } of walk(mirror.pair, paths.accounts)) {
    signal.throwIfAborted();
    found.set(folder, { count: files.length, isOnSoundDisk });
  }
  const stops = [...found].map(([folder, facts]) => {
    const { area = '' } = placeOf(folder);
    const place = `${AREA_RANKS[area] ?? OTHER_RANK}/${folder}`;
    return { ...facts, folder, place, weight: area === 'derived' ? PICTURE_WEIGHT : 1 };
  });
  return sortBy(stops, ['place']);
}

async function expectedIn({ db }: Context, folder: string): Promise<string[]> {
  const { accountId = '' } = placeOf(folder);
  const prefix = basename(folder);
  if (kindOf(folder) !== 'original' || !/^[\da-f]{2}$/.test(prefix)) return [];
  const files = await findFilesStartingWith(db, accountId, prefix);
  return files.map(({ id }) => paths.original(accountId, id));
}

/** Goes through all that the disks hold, and tells after each folder what became of its files. */
export async function* sweep(context: Context, mender: Mender, options: SweepOptions) {
  const { mirror, catalog } = context;
  const { pair } = mirror;
  const { isThorough, signal, after = '' } = options;

  // The database is the truth about the catalog, so its files are written afresh, not compared.
  for (const accountId of await catalog.accountIds()) {
    signal.throwIfAborted();
    await catalog.snapshot(accountId);
  }
  const stops = await survey(context, signal);
  const totalWeight = sumBy(stops, (stop) => stop.count * stop.weight);
  let remaining = sumBy(stops, (stop) => stop.count);
  let doneWeight = 0;

  function advance(count: number, weight: number): void {
    remaining = Math.max(0, remaining - count);
    doneWeight += count * weight;
    const progress = Math.min(99, Math.floor((100 * doneWeight) / (totalWeight || 1)));
    options.onProgress({ progress, remaining });
  }

  async function visit(place: string, filePaths: string[], weight: number, errors: unknown[] = []) {
    const result = {
      place,
      errors,
      fileCount: filePaths.length,
      mendedCount: 0,
      busy: [] as string[],
    };
    const onFile = () => advance(1, weight);
    for (const batch of chunk(filePaths, MAX_BATCH_SIZE)) {
      const { those, errors } = await mender.mend(batch, { isThorough, signal, onFile });
      result.mendedCount += those('copied').length;
      result.busy.push(...those('busy'));
      result.errors.push(...errors.slice(0, 1));
    }
    return result;
  }

  if (!after && (await mirror.list('.')).includes(paths.deviceKey)) {
    yield await visit('', [paths.deviceKey], 0);
  }
  for (const { folder, place, count, weight } of stops) {
    signal.throwIfAborted();
    // The copies of an unfinished upload may rightly differ, and it checks them when it goes on.
    if (place <= after || (isThorough && kindOf(folder) === 'incoming')) {
      advance(count, weight);
      continue;
    }
    const { files, drafts, isWhole } = await listOnBoth(pair, folder);
    for (const draft of drafts) await removeDraft(pair, draft);
    const errors = isWhole ? [] : [new Error('A folder could not be listed')];
    yield await visit(place, union(files, await expectedIn(context, folder)), weight, errors);
  }

  const leftOver = stops.filter((stop) => !stop.isOnSoundDisk).map((stop) => stop.folder);
  for (const path of leftOver.sort().reverse()) {
    for (const disk of pair.working) if (disk.backlog) await disk.folder.removeIfEmpty(path);
  }
}
