import { setImmediate as letOthersRun } from 'node:timers/promises';
import { memoize } from 'es-toolkit';
import { findAssets } from '../assets/queries';
import { toAsset } from '../assets/record';
import type { KeyHolder } from '../context';
import type { Database } from '../database/tables';
import { hasPoint } from '../places/place';
import type { Places } from '../places/service';
import { endTurns, nextTurns } from './backlog';
import type { Dictionary } from './dictionary';
import { entryOf } from './entry';
import { findSightings } from './queries';
import { termOf } from './terms';
import { type Entry, type FacetUse, replaceEntries } from './writes';

export const BATCH_SIZE = 250;

interface Sources {
  places: Places;
  dictionary: Dictionary;
}

async function makeEntries(
  db: Database,
  { places, dictionary }: Sources,
  holder: KeyHolder,
  assetIds: string[],
) {
  const { accountId, key } = holder;
  const rows = (await findAssets(db, accountId, assetIds)).filter((row) => !row.deleted_at);
  const assets = rows.map((row) => ({ ...toAsset(key, row), row }));
  const located = assets.filter(hasPoint);
  const [found, memberships, sightings] = await Promise.all([
    places.at(located),
    dictionary.membershipsOf(accountId, assetIds),
    findSightings(
      db,
      accountId,
      rows.map((row) => row.current_version_id),
    ),
  ]);
  const placeOf = new Map(located.map((asset, at) => [asset.id, found[at]]));

  const term = memoize((text: string) => termOf(key, text));
  const entries: Entry[] = [];
  const uses = new Map<string, FacetUse>();
  for (const asset of assets) {
    const sighting = sightings.find(({ id }) => id === asset.currentVersionId);
    const { facets, words } = entryOf(asset, {
      ...(sighting && key.open('search_sightings', sighting)),
      place: placeOf.get(asset.id),
      hasScreenshotTag: key.open('assets', asset.row).isScreenshot,
      memberships: memberships[asset.id]?.map(({ facetId }) => facetId),
    });
    for (const facet of facets) {
      const use = uses.get(facet.id) ?? {
        term: term(facet.id),
        count: 0,
        cover_id: null,
        sealed: key.seal('search_facets', String(term(facet.id)), facet).toString('base64'),
      };
      use.count += 1;
      // By the term, so that the facets of one batch do not all get the same cover.
      const isItsTurn = !use.cover_id || use.term % use.count === 0;
      if (isItsTurn && asset.pictureState === 'ready') use.cover_id = asset.id;
      uses.set(facet.id, use);
    }
    entries.push({
      id: asset.id,
      account_id: accountId,
      day: asset.row.day,
      taken_at: asset.row.taken_at,
      facets: facets.map((facet) => term(facet.id)),
      words: words.map((word) => term(word)),
    });
    await letOthersRun();
  }
  return { entries, uses: [...uses.values()] };
}

/** Indexes the assets whose turn it is, and resolves to how many those were. */
export async function indexBatch(
  db: Database,
  sources: Sources,
  holder: KeyHolder,
): Promise<number> {
  const { accountId } = holder;
  const waiting = await nextTurns(db, accountId, BATCH_SIZE);
  if (waiting.length === 0) return 0;
  const assetIds = waiting.map(({ id }) => id);
  const made = await makeEntries(db, sources, holder, assetIds);
  await db.transaction().execute(async (tx) => {
    await replaceEntries(tx, accountId, assetIds, made);
    await endTurns(
      tx,
      accountId,
      waiting.map(({ turn }) => turn),
    );
  });
  return waiting.length;
}
