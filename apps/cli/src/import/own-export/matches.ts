import type { MediaStore } from '@hearthroll/client';
import type { Asset } from '@hearthroll/contracts';
import { isSubset, sortBy } from 'es-toolkit';
import { ridingOutDrops } from '../../patience';
import { type AssetRecord, originalOf } from '../../export/manifest';
import { walkLibrary } from '../../export/walk';

type Told = Pick<Asset, 'id' | 'takenAt'> & Partial<Pick<Asset, 'edit' | 'caption' | 'folderId'>>;
/** `partHashes` are those of its uploaded files, but for the original. */
type Copy = Told & { partHashes: string[] };
type Match = Copy & Pick<Asset, 'contentHash' | 'uncorrected'>;
/** The assets and the records that have one original. */
type Family = { assets: Match[]; records: Copy[] };

/** What tells copies of one file apart, the surest first. A rerun may find an asset half made. */
function marksOf({ id, folderId, edit, takenAt, caption }: Told): string[] {
  const marks = [id, [folderId, edit, takenAt, caption], [folderId, edit], [folderId]];
  return marks.map((mark) => JSON.stringify(mark));
}

function copyOf(told: Told, parts: { contentHash: string }[]): Copy {
  const { id, folderId, edit, takenAt, caption } = told;
  const partHashes = parts.map(({ contentHash }) => contentHash);
  return { id, folderId, edit, takenAt, caption, partHashes };
}

/** Which asset may be which record's, the likeliest first. Half made, they differ only in parts. */
function pairsIn({ assets, records }: Family) {
  const pairs = assets.flatMap((asset) => {
    const marks = marksOf(asset);
    const sources = records.filter(({ partHashes }) => isSubset(partHashes, asset.partHashes));
    return records.flatMap((record) => {
      const rank = marksOf(record).findIndex((mark, index) => mark === marks[index]);
      if (rank < 0) return [];
      const hasOthersParts = rank > 0 && sources.length > 0 && !sources.includes(record);
      return { id: record.id, asset, hasOthersParts, rank, choices: sources.length };
    });
  });
  return sortBy(pairs, ['hasOthersParts', 'rank', 'choices']);
}

/** By id: as much of each of the library's assets as it takes to match it. */
export async function readLibrary(media: MediaStore): Promise<Map<string, Match>> {
  const library = new Map<string, Match>();
  const timeline = await ridingOutDrops(media, () => media.timeline());
  for await (const asset of walkLibrary(media, timeline)) {
    const { contentHash, uncorrected, edit, currentPartId } = asset;
    const uploaded = asset.parts.filter(({ id }) => !edit || id !== currentPartId);
    library.set(asset.id, { ...copyOf(asset, uploaded), contentHash, uncorrected });
  }
  return library;
}

/** By a record's id: the asset that the library already has for it. No two get the same. */
export async function matchAssets(
  library: Map<string, Match>,
  records: AsyncIterable<AssetRecord>,
) {
  const families = new Map<string, Family>();
  for (const asset of library.values()) {
    const family = families.get(asset.contentHash) ?? { assets: [], records: [] };
    families.set(asset.contentHash, family);
    family.assets.push(asset);
  }
  for await (const record of records) {
    const parts = record.files.filter(({ role }) => role !== 'original');
    families.get(originalOf(record).contentHash)?.records.push(copyOf(record, parts));
  }

  const matches = new Map<string, Match>();
  for (const family of families.values()) {
    const free = new Set(family.assets);
    for (const { id, asset } of pairsIn(family)) {
      if (!matches.has(id) && free.delete(asset)) matches.set(id, asset);
    }
  }
  return matches;
}
