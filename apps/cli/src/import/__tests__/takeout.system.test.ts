import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { correctAssets, createAlbums } from '@hearthroll/client';
import { UPLOAD_CHUNK_BYTES } from '@hearthroll/contracts';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { makeJpeg, makeVideo } from '@hearthroll/dev/testing/media-files';
import { keyBy, mapKeys } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ZipFile } from 'yazl';
import {
  folderOf,
  hearthroll,
  restoredClient,
  sessionOf,
  sha256,
  signedInComputer,
  startWire,
} from '../../__tests__/support';

let device;
beforeAll(async () => void (device = await startTestDevice()));
afterAll(() => device.stop());

const LISBON = { lat: 38.7223, lon: -9.1393 };
const TOKYO = { lat: 35.6762, lon: 139.6503 };
const YEAR = 'Takeout/Google Fotos/Fotos von 2023';
const TRIP = 'Takeout/Google Fotos/Sommer_ Lissabon';

async function newUser(address?) {
  const ports = await signedInComputer(device, address);
  const session = sessionOf(await restoredClient(ports));
  const albums = createAlbums(session);
  for (const { id } of await albums.list()) await albums.delete(id);
  return {
    session,
    albums,
    library: async () => keyBy((await session.media.listAssets()).assets, (each) => each.fileName),
    async importFrom(folder, ...args) {
      const { exitCode, stdout, stderr } = await hearthroll(ports, ['import', folder, ...args]);
      const notes = stderr.replaceAll(`${folder}/`, '').split('\n').filter(Boolean);
      return { exitCode, stdout, notes };
    },
  };
}

function zipOf(files, options = {}) {
  const zip = new ZipFile();
  for (const [path, bytes] of Object.entries(files))
    zip.addBuffer(Buffer.from(bytes), path, options);
  zip.end(options);
  return buffer(zip.outputStream);
}

const jpeg = (options = {}) => makeJpeg({ width: 32, height: 24, ...options });
const sidecar = (time, { lat = 0, lon = 0, ...rest } = {}) =>
  JSON.stringify({
    photoTakenTime: { timestamp: String(Date.parse(time) / 1000) },
    geoData: { latitude: lat, longitude: lon },
    ...rest,
  });
const xmp = (attributes) => `<x:xmpmeta xmlns:x="adobe:ns:meta/">
  <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" ${attributes}/>
  </rdf:RDF></x:xmpmeta>`;

async function makeTakeout() {
  const [cake, edit, clip] = [
    await jpeg(),
    await jpeg(),
    await makeVideo({ width: 32, height: 24 }),
  ];
  const ofCake = sidecar('2023-07-01T23:30Z', { ...LISBON, description: 'Nine!', favorited: true });
  const ofPixel = sidecar('2023-06-20T08:00Z', { title: 'PXL_20230615_101112345.jpg' });
  const parts = [
    {
      [`${YEAR}/IMG_0042.jpg`]: await jpeg(),
      [`${YEAR}/IMG_0042.jpg.supplemental-metadata.json`]: sidecar('2023-01-02T03:04Z', LISBON),
      [`${YEAR}/IMG_0042(1).jpg`]: await jpeg(),
      [`${YEAR}/Cake.jpg`]: cake,
      [`${YEAR}/PXL_20230615_101112345.jpg.supplemental-metada.json`]: ofPixel,
      [`${YEAR}/Lost.jpg.json`]: sidecar('2023-05-05T05:05Z', { title: 'Lost.jpg' }),
      [`${TRIP}/Metadaten.json`]: '{"title":"Sommer: Lissabon"}',
      'Takeout/Google Fotos/Papierkorb/Blur.jpg': await jpeg(),
      'Takeout/Archiv_Übersicht.html': '<html>',
    },
    {
      [`${YEAR}/IMG_0042.jpg.supplemental-metadata(1).json`]: sidecar('2023-03-04T20:00Z', TOKYO),
      [`${YEAR}/Cake.supplemental-metadata.json`]: ofCake,
      [`${YEAR}/Cake-bearbeitet.jpg`]: edit,
      [`${YEAR}/Cake.MP4`]: clip,
      [`${YEAR}/PXL_20230615_101112345.jpg`]: await jpeg(),
      [`${YEAR}/Bare.jpg`]: await jpeg(),
      [`${YEAR}/Torn.jpg`]: await jpeg(),
      [`${YEAR}/Torn.jpg.json`]: ofCake.slice(0, 30),
      [`${TRIP}/Cake.jpg`]: cake,
      [`${TRIP}/Cake.jpg.json`]: ofCake,
      [`${TRIP}/PXL_20230615_101112345.jpg.json`]: ofPixel,
      'Takeout/Google Fotos/Papierkorb/Blur.jpg.json': sidecar('2023-01-01', { trashed: true }),
    },
  ];
  const zipped = {
    'takeout-2024-001.zip': await zipOf(parts[0]),
    'takeout-2024-002.zip': await zipOf(parts[1], { forceZip64Format: true, compress: false }),
  };
  const unpacked = {
    ...parts[0],
    ...mapKeys(parts[1], (_, path) => path.replace('Takeout', 'Takeout 2')),
  };
  return { zipped, unpacked, cake, edit, clip };
}

test.each(['zipped', 'unpacked'])('a Takeout, %s, arrives as its dry run said', async (form) => {
  const { importFrom, library, albums, session } = await newUser();
  const takeout = await makeTakeout();
  const folder = await folderOf(takeout[form]);
  const rest = '1 already on the device, 8 sidecars read, 1 broken sidecar, 3 skipped.';

  const before = await session.media.timeline();
  const dry = await importFrom(folder, '--dry-run', '--folder', 'Never made');
  expect(dry.stdout).toBe(`Albums: Sommer: Lissabon\n8 to import, ${rest} Nothing was changed.\n`);
  expect(await session.media.timeline()).toEqual(before);

  const { exitCode, stdout, notes } = await importFrom(folder, '--wait=previews');
  expect([exitCode, stdout]).toEqual([0, `Albums: Sommer: Lissabon\n8 imported, ${rest}\n`]);
  expect(notes).toEqual(dry.notes);
  expect(notes.map((note) => note.replace(/: .*\//, ': ')).sort()).toEqual([
    'Broken sidecar: Torn.jpg.json: It is not valid JSON.',
    'No sidecar: Bare.jpg: Only what the file itself says is known.',
    'Skipped: Archiv_Übersicht.html: It is text, not a photo or video.',
    'Skipped: Blur.jpg: It was in the bin of Google Photos.',
    'Skipped: Lost.jpg.json: It is a sidecar whose photo or video is not in this import.',
  ]);

  const assets = await library();
  expect(Object.keys(assets)).toHaveLength(6);
  expect(assets).toMatchObject({
    'IMG_0042.jpg': { takenAt: '2023-01-02T03:04:00+00:00', ...LISBON, favourite: false },
    'IMG_0042(1).jpg': { takenAt: '2023-03-05T05:00:00+09:00', ...TOKYO },
    'Cake.jpg': {
      contentHash: sha256(takeout.cake),
      takenAt: '2023-07-02T00:30:00+01:00',
      caption: 'Nine!',
      favourite: true,
    },
    'Torn.jpg': { pictureState: 'ready' },
  });
  const { 'Cake.jpg': cake, 'PXL_20230615_101112345.jpg': pixel } = assets;
  expect([new Date(pixel.takenAt), pixel.lat]).toEqual([new Date('2023-06-20T08:00Z'), null]);
  expect(keyBy(cake.parts, (part) => part.role)).toMatchObject({
    edit: { contentHash: sha256(takeout.edit), id: cake.currentPartId },
    motion: { contentHash: sha256(takeout.clip) },
  });
  const [album, ...others] = await albums.list();
  expect([(await albums.get(album.id)).assetIds, others]).toEqual([[cake.id, pixel.id], []]);
});

test('photos that the device has get their details, and a second run undoes nothing that was changed since', async () => {
  const { importFrom, library, albums, session } = await newUser();
  const { media } = session;
  const { zipped, cake } = await makeTakeout();
  const folder = await folderOf(zipped);
  await importFrom(await folderOf({ 'Cake.jpg': cake }), '--wait=previews');
  await importFrom(folder, '--wait=previews');
  const first = await library();
  expect(Object.keys(first)).toHaveLength(6);
  expect(first['Cake.jpg']).toMatchObject({ takenAt: '2023-07-02T00:30:00+01:00', ...LISBON });

  const [assetId, binnedId, purgedId] = ['Cake', 'Bare', 'IMG_0042'].map(
    (stem) => first[`${stem}.jpg`].id,
  );
  const [album] = await albums.list();
  const takenAt = '2001-02-03T04:05:06+01:00';
  await correctAssets(session, 'user', [{ assetId, takenAt, place: null, caption: '' }]);
  await media.setFavourite([assetId], false);
  await media.revert(assetId);
  await albums.remove(album.id, [assetId]);
  await albums.change(album.id, { title: 'Lisbon' });
  await media.delete([binnedId, purgedId]);
  await media.purge([purgedId]);
  const changed = [await library(), await albums.list()];

  expect((await importFrom(folder)).stdout).toContain('0 imported, 7 already on the device');
  expect([await library(), await albums.list()]).toEqual(changed);

  await albums.delete(album.id);
  await importFrom(folder, '--restore-deleted');
  expect([Object.keys(await library()).length, await albums.list()]).toEqual([6, []]);
});

test("a sidecar wins over the file only where it holds someone's correction", async () => {
  const { importFrom, library } = await newUser();
  const shot = { takenAt: '2021-06-07 20:45:00', offset: '+01:00', gps: LISBON };
  const uploaded = { creationTime: { timestamp: Date.parse('2024-01-01') / 1000 } };
  const sidecars = {
    'zone.json': sidecar('2021-06-08T03:45Z', { lat: 38.7224, lon: -9.1393 }),
    'upload.json': sidecar('2024-01-01', uploaded),
    'scan.json': sidecar('1975-08-09T01:30Z', TOKYO),
    'same.xmp': xmp('exif:DateTimeOriginal="2021-06-07T12:45:00-07:00"'),
    'shifted.xmp': xmp('exif:DateTimeOriginal="2021-06-07T21:45:00"'),
  };
  const files = { ...sidecars };
  for (const name of Object.keys(sidecars)) files[name.replace(/\w+$/, 'jpg')] = await jpeg(shot);
  const folder = await folderOf(files);
  expect(await importFrom(join(folder, 'shifted.jpg'))).toEqual({
    exitCode: 0,
    stdout: '1 imported, 1 sidecar read.\n',
    notes: [],
  });
  await importFrom(folder, '--wait=previews');

  const asShot = { takenAt: '2021-06-07T20:45:00+01:00', lat: expect.closeTo(LISBON.lat, 4) };
  expect(await library()).toMatchObject({
    'zone.jpg': asShot,
    'upload.jpg': asShot,
    'same.jpg': asShot,
    'scan.jpg': { takenAt: '1975-08-09T10:30:00+09:00', ...TOKYO },
    'shifted.jpg': { ...asShot, takenAt: '2021-06-07T21:45:00+01:00' },
  });
});

test("a ZIP entry's path leads nowhere, and damage is named", async () => {
  const { importFrom, library } = await newUser();
  const [odd, rotten] = [await jpeg(), await jpeg()];
  const sound = await zipOf(
    { 'up/up/a.jpg': odd, '_b.jpg': await jpeg(), 'C__up_c.jpg': await jpeg(), 'd.jpg': rotten },
    { compress: false },
  );
  // The library refuses to write such paths.
  const renamed = sound
    .toString('latin1')
    .replaceAll('up/up/a.jpg', '../../a.jpg')
    .replaceAll('_b.jpg', '/b.jpg')
    .replaceAll('C__up_c.jpg', 'C:\\..\\c.jpg');
  const zip = Buffer.from(renamed, 'latin1');
  zip[zip.indexOf(rotten) + rotten.length - 5] ^= 1;
  const folder = await folderOf({
    'a.jpg': await jpeg(),
    'in/takeout-x-001.zip': zip,
    'in/takeout-x-003.zip': await zipOf({ 'link.jpg': '../../a.jpg' }, { mode: 0o120777 }),
    'in/takeout-x-004.zip': sound.subarray(0, 900),
  });
  const listing = await readdir(folder, { recursive: true });

  const damaged = 'The ZIP is damaged or incomplete. Download it again.';
  expect(await importFrom(join(folder, 'in'))).toEqual({
    exitCode: 1,
    stdout: '3 imported, 3 not imported.\n',
    notes: [
      'Missing: takeout-x-002.zip: Import all the parts of a Takeout together. This one may be a large video, whose name ends in that number.',
      `Not imported: takeout-x-001.zip/d.jpg: ${damaged}`,
      'Not imported: takeout-x-003.zip/link.jpg: It is a link, which is not followed from a ZIP.',
      `Not imported: takeout-x-004.zip: ${damaged}`,
    ],
  });
  const assets = await library();
  expect(Object.keys(assets).sort()).toEqual(['a.jpg', 'b.jpg', 'c.jpg']);
  expect(assets['a.jpg'].contentHash).toBe(sha256(odd));
  expect(await readdir(folder, { recursive: true })).toEqual(listing);
});

test('a large file in a ZIP goes on after the network drops', async () => {
  const wire = await startWire(device.address.port);
  const { importFrom, library } = await newUser(wire.address);
  const large = Buffer.concat([await jpeg(), randomBytes(1.8 * UPLOAD_CHUNK_BYTES)]);
  const zip = await zipOf({ 'large.jpg': large }, { compressionLevel: 1 });
  wire.cutAfterBytes = 1.5 * UPLOAD_CHUNK_BYTES;

  expect((await importFrom(await folderOf({ 'takeout.zip': zip }))).stdout).toBe('1 imported.\n');
  expect((await library())['large.jpg'].contentHash).toBe(sha256(large));
  expect(wire.cutAfterBytes).toBe(Infinity);
  expect(wire.sentBytes).toBeLessThan(large.length + UPLOAD_CHUNK_BYTES);
});
