import { createAlbums, correctAssets, createFolders } from '@hearthroll/client';
import {
  makeDng,
  makeJpeg,
  makeLivePair,
  makePng,
  makeVideo,
} from '@hearthroll/dev/testing/media-files';
import { noop, omit, pick, sortBy } from 'es-toolkit';
import { join } from 'node:path';
import { folderOf, sha256 } from '../../__tests__/support';
import { allAssets } from '../../all-assets';
import { waitForDevice } from '../../import/wait';

export const LISBON = { lat: 38.7223, lon: -9.1393 };
export const CAPTION = 'Avó & "Zé" <3\n海 🎂';
export const ODD_TITLE = 'Lake: 2021/夏?';
const CROP = { rotate: 90, crop: { x: 0.1, y: 0.1, w: 0.5, h: 0.5 } };

export async function upload({ media }, bytes, filename, more = {}) {
  const handle = join(await folderOf({ file: bytes }), 'file');
  const open = () => media.initUpload(sha256(bytes), bytes.length, { filename, ...more });
  const { uploadId, assetId } = await open();
  if (!assetId) await media.putChunk(uploadId, 0, { handle, offset: 0, length: bytes.length }, {});
  await waitForDevice(media, [sha256(bytes)], noop);
  return (await open()).assetId;
}

/** One of everything that a library can hold. */
export async function fillLibrary(session) {
  const { media } = session;
  const [albums, folders] = [createAlbums(session), createFolders(session)];
  const add = (...args) => upload(session, ...args);
  const correct = (assetId, values, source = 'user') =>
    correctAssets(session, source, [{ assetId, ...values }]);
  const edit = (id, change, mode = 'replaceThis') => media.edit(id, { edit: change, mode });
  const shot = (year) => ({ takenAt: `${year}-07-04 10:30:00`, make: 'Fuji', model: 'X-T5' });

  const party = await add(await makeJpeg(shot(2011)), 'IMG_1.JPG');
  const takenAt = '1987-03-01T18:05:00+05:45';
  await correct(party, { takenAt, place: LISBON, caption: CAPTION, favourite: true });
  const namesake = await add(await makeJpeg({ ...shot(2012), gps: LISBON }), 'img_1.jpg');
  await correct(namesake, { place: null });
  const undated = {
    libraryTimeMs: Date.UTC(2013, 0, 1, 2, 3, 4, 567),
    timeZone: 'America/St_Johns',
  };
  const scan = await add(await makePng(), '../what? "a": scan.png', undated);
  await correct(scan, { place: { lat: -33.86, lon: 151.2 }, caption: 'From a sidecar' }, 'sidecar');
  await add(Buffer.from('\0 no picture'), `${'海'.repeat(120)}.jpg`, undated);

  const live = await makeLivePair({ ...shot(2014), offset: '-08:00' });
  const liveId = await add(live.still, 'Live.HEIC');
  const partOf = sha256(live.still);
  await add(live.clip, 'Live.MOV', { partOf, role: 'motion' });
  for (const bytes of [await makeJpeg(), await makeJpeg()]) {
    await add(bytes, 'FullSizeRender.jpg', { partOf, role: 'edit' });
  }
  const copy = await edit(liveId, CROP, 'copy');
  await correct(copy.id, { caption: 'The copy' });
  await correct((await edit(namesake, {}, 'copy')).id, { caption: 'Twin', favourite: true });

  const film = await add(await makeVideo({ seconds: 3 }), 'film.mp4', undated);
  await edit(film, { trimEndMs: 1500 });
  const home = await add(await makeJpeg({ ...shot(2015), gps: LISBON }), 'home.jpg');
  await edit(home, { withoutLocation: true });

  const { id: folderId } = await folders.create('Fuji: card/1', 3);
  await folders.create('Empty folder');
  const saves = [
    await makeJpeg(shot(2016)),
    await makeJpeg(shot(2016)),
    await makeJpeg(shot(2016)),
  ];
  let retouched;
  for (const bytes of saves) retouched = await add(bytes, 'DSCF1.JPG', { folderId });
  await add(await makeDng(shot(2016)), 'DSCF1.DNG', { folderId });
  await media.revert(retouched, (await media.listVersions(retouched)).versions[1].id);
  await add(live.still, 'On the card.HEIC', { folderId });

  const lake = await albums.create(ODD_TITLE, [party, copy.id, retouched]);
  await albums.change(lake.id, { coverAssetId: party });
  await albums.create(ODD_TITLE, [party, liveId]);
  await albums.create('..');
}

/** All that a person can see of a library, without the ids that differ between accounts. */
export async function describeLibrary(session) {
  const { media } = session;
  const folders = await createFolders(session).list();
  const fileOf = (file) => pick(file, ['fileName', 'role', 'contentHash', 'edit']);
  const inOrder = (items) => sortBy(items, [(item) => JSON.stringify(item)]);
  const assets = new Map();
  for (const asset of await allAssets(media)) {
    const { versions } = await media.listVersions(asset.id);
    assets.set(asset.id, {
      ...omit(
        asset,
        Object.keys(asset).filter((key) => /^id$|Id$/.test(key)),
      ),
      folder: folders.find(({ id }) => id === asset.folderId)?.name,
      parts: inOrder(asset.parts.map(fileOf)),
      versions: inOrder(versions.map(fileOf)),
      shows: fileOf(versions.find(({ id }) => id === asset.currentVersionId)),
    });
  }
  const client = createAlbums(session);
  const albums = await Promise.all((await client.list()).map(({ id }) => client.get(id)));
  return {
    assets: inOrder([...assets.values()]),
    folders: folders.map((folder) => pick(folder, ['name', 'keepVersions', 'assetCount'])),
    albums: albums.map(({ title, cover, assetIds }) => ({
      title,
      cover: cover?.contentHash,
      assets: inOrder(assetIds.map((id) => pick(assets.get(id), ['fileName', 'shows', 'caption']))),
    })),
  };
}
