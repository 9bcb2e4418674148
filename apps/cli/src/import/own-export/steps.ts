/** The device remembers the steps that were taken, so that a rerun tells undone from not yet done. */
import { createHash } from 'node:crypto';
import { createImportMarks, type Session } from '@hearthroll/client';
import type { ImportMark } from '@hearthroll/contracts';
import { ridingOutDrops } from '../../patience';
import { type AssetRecord, originalOf } from '../../export/manifest';
import type { Tally } from './tally';

const markOf = <Hash extends string | undefined>(contentHash: Hash, ...facts: unknown[]) => ({
  contentHash,
  step: createHash('sha256').update(JSON.stringify(facts)).digest('base64url'),
});

/** An asset of this library, and its original. */
export interface Target {
  assetId: string;
  contentHash: string;
}

/** A run that brought this record has come to its end. */
export const finished = (record: AssetRecord) =>
  markOf(originalOf(record).contentHash, 'finished', record.id);

/** The library has had this album or camera folder; with `asId`, under that id. */
export const made = (recordId: string, asId?: string) => markOf(undefined, 'made', recordId, asId);

export const putInAlbum = ({ assetId, contentHash }: Target, albumId: string) =>
  markOf(contentHash, 'album', assetId, albumId);

/** A version that arrives late takes the place of what showed, so the step is then a new one. */
export function shown(
  { assetId, contentHash }: Target,
  { files, shows, edit }: AssetRecord,
  tally: Tally,
) {
  const uploaded = files
    .filter(({ role }) => role !== 'rendered')
    .map(({ name }) => tally.hashOf(name));
  return markOf(contentHash, 'shown', assetId, uploaded.sort(), shows && tally.hashOf(shows), edit);
}

export type Steps = ReturnType<typeof createSteps>;

export function createSteps(session: Session) {
  const client = createImportMarks(session);
  return {
    note: (marks: ImportMark[]) => ridingOutDrops(session.media, () => client.add(marks)),

    /** Those of the items whose step no run has taken yet. */
    async due<Item>(items: Item[], stepOf: (item: Item) => ImportMark): Promise<Item[]> {
      const found = await ridingOutDrops(session.media, () => client.find(items.map(stepOf)));
      const taken = new Set(found.map(({ step }) => step));
      return items.filter((item) => !taken.has(stepOf(item).step));
    },
  };
}
