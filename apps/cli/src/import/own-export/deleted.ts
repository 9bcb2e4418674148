import type { MediaStore } from '@hearthroll/client';
import { difference } from 'es-toolkit';
import type { AssetRecord } from '../../export/manifest';
import { ridingOutDrops } from '../../patience';
import { finished, type Steps } from './steps';

/** By hash, for those that the device has or had. */
export async function statesOf(media: MediaStore, files: { contentHash: string }[]) {
  const hashes = files.map(({ contentHash }) => contentHash);
  const known = await ridingOutDrops(media, () => media.lookUp(hashes));
  return new Map(known.map(({ contentHash, state }) => [contentHash, state]));
}

/** The ids of the records whose assets this library has had, and its owner has deleted. */
export async function findDeleted(
  { media, steps }: { media: MediaStore; steps: Steps },
  records: AsyncIterable<AssetRecord>,
  matches: Map<string, { id: string }>,
): Promise<Set<string>> {
  const absent: { id: string; mark: ReturnType<typeof finished> }[] = [];
  const [held, exportedFromHere] = [new Set<string>(), new Set<string>()];
  for await (const record of records) {
    const [match, mark] = [matches.get(record.id), finished(record)];
    if (match) held.add(mark.contentHash);
    else absent.push({ id: record.id, mark });
    if (match?.id === record.id) exportedFromHere.add(mark.contentHash);
  }
  const states = await statesOf(
    media,
    absent.map(({ mark }) => mark),
  );
  const gone = absent.filter(({ mark }) => states.get(mark.contentHash) === 'deleted');

  // The file of a deleted copy is still there, for the other copies.
  const copies = absent.filter(({ mark }) => held.has(mark.contentHash));
  const fromElsewhere = copies.filter(({ mark }) => !exportedFromHere.has(mark.contentHash));
  const neverHere = await steps.due(fromElsewhere, ({ mark }) => mark);
  return new Set([...gone, ...difference(copies, neverHere)].map(({ id }) => id));
}
