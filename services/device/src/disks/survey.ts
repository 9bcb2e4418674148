import { compact, partition, uniq } from 'es-toolkit';
import { NOTE_ENDING } from './checksums';
import { DRAFT_ENDING, type Folder } from './folder';
import { kindOf } from './kinds';
import type { Pair } from './pair';

/** What the working disks have in a folder between them. A note stands for its file. */
export async function listOnBoth(pair: Pair, folder: string) {
  let isWhole = true;
  let isOnSoundDisk = false;
  const listings = pair.working.map(async (disk) => {
    try {
      const entries = await disk.folder.entries(folder);
      if (entries && disk.state === 'ok') isOnSoundDisk = true;
      return entries;
    } catch (error) {
      isWhole = false;
      await pair.blame(disk, error);
    }
  });
  const entries = compact(await Promise.all(listings)).flat();
  const [folders = [], names = []] = partition(entries, (entry) => entry.isDirectory()).map(
    (group) => uniq(group.map((entry) => `${folder}/${entry.name.replace(NOTE_ENDING, '')}`)),
  );
  const [drafts, files] = partition(names, (path) => DRAFT_ENDING.test(path));
  return { folder, folders, files, drafts, isWhole, isOnSoundDisk };
}

type Listing = Awaited<ReturnType<typeof listOnBoth>>;

/** A folder and all below it, whatever they hold, but for the catalog's: it keeps its own. */
export async function* walk(pair: Pair, folder: string): AsyncGenerator<Listing> {
  if (kindOf(folder) === 'catalog') return;
  const listing = await listOnBoth(pair, folder);
  yield listing;
  for (const below of listing.folders) yield* walk(pair, below);
}

/** Removes what a write left when the power went, unless that write is still under way. */
export async function removeDraft(pair: Pair, draft: string): Promise<void> {
  await pair.turns.repair(draft.replace(DRAFT_ENDING, '').replace(NOTE_ENDING, ''), () =>
    Promise.allSettled(pair.working.map(({ folder }) => folder.remove([draft]))),
  );
}

/** For a disk on which no repair is under way. */
export async function removeRepairDrafts(folder: Folder): Promise<void> {
  const names = (await folder.list('.')) ?? [];
  await folder.remove(names.filter((name) => name.replace(DRAFT_ENDING, '') === 'repair'));
}
