/** Puts names and file keys under grants' tokens. Each function runs inside `catalog.commit`. */
import { posix } from 'node:path';
import { chunk, keyBy, uniq } from 'es-toolkit';
import type { KeyHolder } from '../context';
import type { Database } from '../database/tables';
import { notFound } from '../not-found';
import type { AccountKey } from '../vault/account-key';
import { GrantKey, type ItemDetails } from '../vault/grant-key';
import {
  findFollowedAlbum,
  findOwnGrants,
  findShownFiles,
  type Place,
  putItems,
  setTitle,
  type ShownFile,
} from './writes';

/** Other requests are answered between one batch and the next. */
const PLACES_PER_BATCH = 250;

async function grantKeys(tx: Database, { accountId, key }: KeyHolder, ids: string[]) {
  const grants = await findOwnGrants(tx, accountId, uniq(ids));
  const keys = new Map(grants.map((row) => [row.id, new GrantKey(key.open('grants', row).token)]));
  return (id: string) => keys.get(id) ?? notFound('grant');
}

/** An edit goes by its original's name, with its own ending: a phone gives all its edits one name. */
function nameOf(original: string, shown: string): string {
  return original.slice(0, original.length - posix.extname(original).length) + posix.extname(shown);
}

function detailsOf(key: AccountKey, file: ShownFile): ItemDetails {
  const origin = key.open('asset_parts', { id: file.origin_id, sealed: file.origin_sealed });
  const part =
    file.part_id === file.origin_id
      ? origin
      : key.open('asset_parts', { id: file.part_id, sealed: file.part_sealed });
  const version =
    file.version_sealed &&
    key.open('asset_versions', { id: file.version_id, sealed: file.version_sealed });
  return {
    contentHash: part.contentHash,
    fileName: nameOf(origin.fileName, part.fileName),
    mimeType: part.mimeType,
    thumbHash: version?.thumbHash ?? null,
  };
}

/** Seals each asset's current version into its place. Another account's asset gets none. */
export async function sealPlaces(tx: Database, holder: KeyHolder, places: Place[]): Promise<void> {
  const { accountId, key } = holder;
  if (places.length === 0) return;
  const grantIds = places.map((place) => place.grant_id);
  const keyOf = await grantKeys(tx, holder, grantIds);
  for (const batch of chunk(places, PLACES_PER_BATCH)) {
    const assetIds = batch.map((place) => place.asset_id);
    const files = keyBy(await findShownFiles(tx, accountId, assetIds), (file) => file.id);
    const items = batch.flatMap((place) => {
      const file = files[place.asset_id];
      if (!file) return [];
      const { version_id, day, taken_at } = file;
      const fileKey = key.openFileKey({ id: file.file_id, sealed: file.file_sealed });
      const sealed = file.deleted_at
        ? null
        : keyOf(place.grant_id).sealItem(version_id, fileKey, detailsOf(key, file));
      return { ...place, version_id, day, taken_at, sealed };
    });
    await putItems(tx, accountId, items);
  }
}

export async function sealTitle(tx: Database, holder: KeyHolder, grantId: string): Promise<void> {
  const album = (await findFollowedAlbum(tx, grantId)) ?? notFound('album');
  const keyOf = await grantKeys(tx, holder, [grantId]);
  await setTitle(tx, grantId, keyOf(grantId).sealTitle(holder.key.open('albums', album).title));
}
