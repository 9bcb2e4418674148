import { randomUUID } from 'node:crypto';
import { MAX_CAPTION_CHARS } from '@hearthroll/contracts';
import { dropDatabase, ensureDatabase } from '@hearthroll/dev/database';
import { freePort } from '@hearthroll/dev/free-port';
import { makeDng, makeJpeg } from '@hearthroll/dev/testing/media-files';
import { tracesOnDevice } from '@hearthroll/dev/testing/traces';
import { expect, test, vi } from 'vitest';
import { outcomeOf, pathOf, PATIENTLY, sha256, useHome } from '../../__tests__/support';
import { share, shownBy } from '../../links/__tests__/support';

const reading = vi.hoisted(() => ({ mayGoOn: Promise.resolve() }));
vi.mock('../../media/processor', async (original) => {
  const { createMediaProcessor } = await original();
  return {
    createMediaProcessor(options) {
      const real = createMediaProcessor(options);
      return { ...real, analyse: (...args) => reading.mayGoOn.then(() => real.analyse(...args)) };
    },
  };
});

/** Runs `work` while no file can be read. */
async function beforeReading(work) {
  let release;
  reading.mayGoOn = new Promise((resolve) => (release = resolve));
  await work().finally(release);
}

const home = useHome({ linkPort: await freePort() });

const LISBON = { lat: 38.7139, lon: -9.1394 };
const TOKYO = { lat: 35.6895, lon: 139.6917 };
const SHOT = { width: 64, height: 48, takenAt: '2022-05-01 10:00:00', make: 'Nikon', model: 'Z 6' };
const MINE = { takenAt: '1985-07-14T15:00:00+09:00', place: TOKYO, caption: 'Quokka picnic' };
const SHOWS_MINE = { takenAt: MINE.takenAt, placeName: 'Tokyo, Japan', caption: MINE.caption };

const photo = (options = {}) => makeJpeg({ ...SHOT, ...options });
const send = async (source, corrections) =>
  (await home.api.post('/assets/corrections', { source, corrections })).json();
const assetOf = ({ id }) => home.api.get(`/assets/${id}`);
async function correct(asset, values, source = 'user') {
  expect(await send(source, [{ assetId: asset.id, ...values }])).toEqual({ missing: [] });
  return assetOf(asset);
}
const found = (q) => async () =>
  (await home.api.get(`/search?${new URLSearchParams({ q })}`)).assets.map(({ id }) => id);

test('the timeline, search, a link and a family album follow, also after a rebuild', async () => {
  const bytes = await photo({ gps: LISBON });
  const moved = await home.api.add(bytes);
  const other = await home.api.add(await photo({ takenAt: '2001-01-01 10:00:00' }));
  const link = await share(home.api, [moved, other]);
  const relative = await home.join('relative');
  const json = { accountIds: [relative.account.id] };
  await home.api.call('PUT', `/albums/${link.albumId}/members`, { json });
  expect(await shownBy(link)).toEqual([other.id, moved.id]);

  const corrected = await correct(moved, { ...MINE, caption: ' Quokka picnic\r\n外婆的生日\0' });
  expect(corrected).toMatchObject({
    ...SHOWS_MINE,
    ...TOKYO,
    caption: 'Quokka picnic\n外婆的生日',
    fileHasLocation: true,
    uncorrected: { takenAt: moved.takenAt, place: { placeName: 'Lisbon, Portugal' } },
  });
  expect(await home.api.bytes(pathOf(corrected))).toEqual(bytes);
  await expect.poll(found('quokka Tokyo 1985'), PATIENTLY).toEqual([moved.id]);
  expect(await found('生日')()).toEqual([moved.id]);
  expect(await found('Lisbon')()).toEqual([]);
  const words = ['Quokka', 'quokka', 'Tokyo'];
  const inHex = words.map((word) => Buffer.from(word).toString('hex'));
  expect(await tracesOnDevice(home.device, [...words, ...inHex])).toEqual({
    tables: [],
    files: [],
  });

  const name = new URL(home.device.databaseUrl).pathname.slice(1);
  await home.device.restart(() => dropDatabase(name).then(() => ensureDatabase(name)));
  expect(await shownBy(link)).toEqual([moved.id, other.id]);
  expect(await home.api.list()).toEqual([other, corrected]);
  expect((await home.api.get('/timeline')).days).toMatchObject([
    { day: '2001-01-01' },
    { day: '1985-07-14' },
  ]);
  expect((await relative.get(`/albums/${link.albumId}/assets`)).assets).toMatchObject([
    { id: other.id },
    { takenAt: MINE.takenAt, caption: null, placeName: null },
  ]);
  expect(await correct(moved, { reset: ['takenAt', 'place', 'caption'] })).toEqual(moved);
});

const UNDATED = { takenAt: undefined };
const INSTANT = '2019-07-14T23:30:00Z';
const CLOCK = '2019-07-14T23:30:00';

test.each([
  ["an instant, in the sender's zone", UNDATED, { takenAt: INSTANT }, '2019-07-14T16:30:00-07:00'],
  [
    "an instant, in its place's zone",
    UNDATED,
    { takenAt: INSTANT, place: TOKYO },
    '2019-07-15T08:30:00+09:00',
  ],
  [
    "a clock, in the file's place's zone",
    { ...UNDATED, gps: LISBON },
    { takenAt: CLOCK, place: TOKYO },
    `${CLOCK}+01:00`,
  ],
  ['an offset', { ...UNDATED, gps: LISBON }, { takenAt: `${CLOCK}+05:45` }, `${CLOCK}+05:45`],
  [
    'no more than a zone to a dated file',
    {},
    { takenAt: INSTANT, place: TOKYO },
    '2022-05-01T10:00:00+09:00',
  ],
  [
    'nothing to a file with an offset',
    { offset: '+02:00' },
    { takenAt: INSTANT, place: TOKYO },
    '2022-05-01T10:00:00+02:00',
  ],
  [
    'nothing with zeros',
    UNDATED,
    { takenAt: '1970-01-01T00:00:00Z', place: { lat: 0, lon: 0 } },
    '2020-01-01T04:00:00-08:00',
  ],
])('a sidecar gives %s, before or after the file is read', async (_, file, sidecar, takenAt) => {
  const hints = { timeZone: 'America/Los_Angeles', libraryTimeMs: Date.UTC(2020, 0, 1, 12) };
  const [early, late] = [await photo(file), await photo(file)];
  await beforeReading(async () => {
    const { assetId } = await home.api.upload(early, hints);
    expect(await correct({ id: assetId }, sidecar, 'sidecar')).toMatchObject({
      pictureState: 'pending',
    });
  });
  const { placeName, ...afterwards } = await correct(
    await home.api.add(late, hints),
    sidecar,
    'sidecar',
  );
  expect(afterwards.takenAt).toBe(takenAt);
  expect(afterwards.uncorrected).toEqual({});
  expect(await home.api.settled(early)).toMatchObject({ takenAt, placeName });
});

test('an import that is run again changes nothing, and undoes nothing that the user did', async () => {
  const sidecar = { takenAt: INSTANT, place: LISBON, caption: 'Tram 28', favourite: true };
  const imported = await correct(await home.api.add(await photo(UNDATED)), sidecar, 'sidecar');
  expect(imported).toMatchObject({
    placeName: 'Lisbon, Portugal',
    fileHasLocation: false,
    caption: 'Tram 28',
    favourite: true,
  });
  await home.api.post('/assets/favourite', { assetIds: [imported.id], favourite: false });
  const mine = await correct(imported, {
    takenAt: CLOCK,
    timeZone: 'Asia/Kolkata',
    place: null,
    caption: '',
  });
  expect(mine).toMatchObject({
    takenAt: `${CLOCK}+05:30`,
    lat: null,
    caption: null,
    favourite: false,
  });

  const { change } = await home.api.get('/timeline');
  expect(await correct(imported, sidecar, 'sidecar')).toEqual(mine);
  expect((await home.api.get(`/changes?since=${change}`)).assets).toEqual([]);
  expect(await correct(imported, { ...sidecar, caption: 'Tram 12' }, 'sidecar')).toEqual(mine);
});

test("a RAW's corrections go with it to its JPEG, sent before or after they pair", async () => {
  const shot = { takenAt: '2022-06-01 10:00:00' };
  const [raw, jpeg] = [await makeDng({ ...SHOT, ...shot }), await photo(shot)];
  const lone = await correct(await home.api.add(raw, { filename: 'DSC_7.DNG' }), MINE);
  await beforeReading(async () => {
    const { assetId } = await home.api.upload(jpeg, { filename: 'DSC_7.JPG' });
    await correct({ id: assetId }, { caption: 'Its own' });
  });
  const pair = await home.api.settled(jpeg);
  expect(pair).toMatchObject({ ...SHOWS_MINE, caption: 'Its own', parts: [{ role: 'alternate' }] });

  const late = [
    { assetId: lone.id, caption: 'Lost' },
    { assetId: lone.id, contentHash: sha256(raw), caption: 'Found' },
    { assetId: pair.id, favourite: true },
  ];
  expect(await send('user', late)).toEqual({ missing: [0] });
  expect(await assetOf(pair)).toEqual({ ...pair, caption: 'Found', favourite: true });
});

test("a date corrected in another program outlasts pairing, and a later import's guess", async () => {
  const shot = { takenAt: '2022-07-01 10:00:00' };
  const [raw, jpeg] = [await makeDng({ ...SHOT, ...shot }), await photo(shot)];
  const { takenAt } = MINE;
  const guess = { takenAt: INSTANT, place: LISBON, overrules: ['place'] };
  const lone = await home.api.add(raw, { filename: 'DSC_8.DNG' });
  await correct(lone, { takenAt, overrules: ['takenAt', 'place'] }, 'sidecar');
  await beforeReading(async () => {
    const { assetId } = await home.api.upload(jpeg, { filename: 'DSC_8.JPG' });
    await correct({ id: assetId }, { place: LISBON, overrules: ['takenAt', 'place'] }, 'sidecar');
  });
  const pair = await home.api.settled(jpeg);
  const shown = { takenAt, placeName: 'Lisbon, Portugal', parts: [{ role: 'alternate' }] };
  expect(pair).toMatchObject(shown);
  expect(await correct(pair, guess, 'sidecar')).toMatchObject(shown);
});

test('a later sidecar that only repeats the file leaves an earlier correction, read or not', async () => {
  const overrules = ['takenAt', 'place'];
  const takeout = { takenAt: '2022-05-01T09:00:00Z', place: LISBON, overrules };
  async function importBoth(asset, place) {
    await correct(asset, { takenAt: MINE.takenAt, place, overrules }, 'sidecar');
    return correct(asset, takeout, 'sidecar');
  }
  const unread = await photo({ gps: LISBON });
  await beforeReading(async () =>
    importBoth({ id: (await home.api.upload(unread)).assetId }, null),
  );
  expect(await home.api.settled(unread)).toMatchObject({ takenAt: MINE.takenAt, lat: null });

  const read = await importBoth(await home.api.add(await photo({ gps: LISBON })), TOKYO);
  expect(read).toMatchObject({ takenAt: MINE.takenAt, ...TOKYO });
  const { change } = await home.api.get('/timeline');
  await correct(read, takeout, 'sidecar');
  expect((await home.api.get(`/changes?since=${change}`)).assets).toEqual([]);

  const takenAt = '1990-01-02T03:04:05+09:00';
  expect(await correct(read, { takenAt, overrules }, 'sidecar')).toMatchObject({ takenAt });
});

test('corrections outlast an edit, a copy, a revert and a re-saved file', async () => {
  const folder = await (await home.api.post('/folders', { name: 'Z 6' })).json();
  const into = { folderId: folder.id, filename: 'DSC_9.JPG' };
  const first = await correct(await home.api.add(await photo(), into), MINE);
  const change = async (route, json) =>
    (await home.api.post(`/assets/${first.id}/${route}`, json)).json();
  for (const mode of ['replaceThis', 'copy']) {
    expect(await change('edits', { edit: { rotate: 90 }, mode })).toMatchObject(SHOWS_MINE);
  }
  expect(await change('revert', {})).toEqual(first);

  const resaved = await home.api.add(await photo({ gps: LISBON }), into);
  expect(resaved).toMatchObject({ id: first.id, ...SHOWS_MINE, fileHasLocation: true });
  await correct(first, { caption: 'Later' });
  expect(await change('revert', { versionId: first.originalVersionId })).toMatchObject({
    ...SHOWS_MINE,
    contentHash: first.contentHash,
    caption: 'Later',
  });
});

test('a bad value refuses its whole batch', async () => {
  const asset = await home.api.add(await photo());
  for (const bad of [
    { takenAt: '2023-02-29T10:00:00' },
    { takenAt: '0019-07-14T10:00:00Z' },
    { takenAt: '2201-01-01T10:00:00' },
    { takenAt: `${CLOCK}+15:00` },
    { takenAt: CLOCK, timeZone: 'Europe/Atlantis' },
    { timeZone: 'Asia/Tokyo' },
    { place: { lat: 91, lon: 0 } },
    { caption: 'a'.repeat(MAX_CAPTION_CHARS + 1) },
  ]) {
    const corrections = [MINE, bad].map((values) => ({ assetId: asset.id, ...values }));
    const reply = home.api.call('POST', '/assets/corrections', {
      json: { source: 'user', corrections },
    });
    expect.soft(await outcomeOf(reply), JSON.stringify(bad)).toBe('400 BAD_REQUEST');
  }
  expect(await assetOf(asset)).toEqual(asset);
  expect(await send('user', [{ assetId: randomUUID(), ...MINE }])).toEqual({ missing: [0] });
});
