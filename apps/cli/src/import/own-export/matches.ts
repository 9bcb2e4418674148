import type { MediaStore } from '@hearthroll/client';
import type { Asset } from '@hearthroll/contracts';
import { ridingOutDrops } from '../../patience';
import { type AssetRecord, originalOf } from '../../export/manifest';
import { walkLibrary } from '../../export/walk';

type Told = Pick<Asset, 'id' | 'takenAt'> & Partial<Pick<Asset, 'edit' | 'caption' | 'folderId'>>;
type Match = Told & Pick<Asset, 'contentHash' | 'uncorrected'>;

/** What tells copies of one file apart, the surest first. A rerun may find an asset half made. */
function marksOf({ id, folderId, edit, takenAt, caption }: Told): string[] {
  const marks = [id, [folderId, edit, takenAt, caption], [folderId, edit], [folderId]];
  return marks.map((mark) => JSON.stringify(mark));
}

const told = ({ id, folderId, edit, takenAt, caption }: Told) => {
  return { id, folderId, edit, takenAt, caption };
};

/** By id: as much of each of the library's assets as it takes to match it. */
export async function readLibrary(media: MediaStore): Promise<Map<string, Match>> {
  const library = new Map<string, Match>();
  const timeline = await ridingOutDrops(media, () => media.timeline());
  for await (const asset of walkLibrary(media, timeline)) {
    const { contentHash, uncorrected } = asset;
    library.set(asset.id, { ...told(asset), contentHash, uncorrected });
  }
  return library;
}

/** By a record's id: the asset that the library already has for it. No two get the same. */
export async function matchAssets(
  library: Map<string, Match>,
  records: AsyncIterable<AssetRecord>,
) {
  const families = new Map<string, { assets: Match[]; records: Told[] }>();
  for (const asset of library.values()) {
    const family = families.get(asset.contentHash) ?? { assets: [], records: [] };
    families.set(asset.contentHash, family);
    family.assets.push(asset);
  }
  for await (const record of records) {
    families.get(originalOf(record).contentHash)?.records.push(told(record));
  }

  const matches = new Map<string, Match>();
  for (const family of families.values()) {
    const free = new Map(family.assets.map((asset) => [asset, marksOf(asset)]));
    const pairs = family.records.flatMap((record) =>
      marksOf(record).map((mark, rank) => ({ id: record.id, mark, rank })),
    );
    for (const { id, mark, rank } of pairs.sort((a, b) => a.rank - b.rank)) {
      const [asset] = [...free].find(([, marks]) => marks[rank] === mark) ?? [];
      if (!asset || matches.has(id)) continue;
      matches.set(id, asset);
      free.delete(asset);
    }
  }
  return matches;
}
