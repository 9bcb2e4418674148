import { randomUUID } from 'node:crypto';
import { MAX_ALBUM_ASSETS } from '@hearthroll/contracts';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { tracesOnDevice } from '@hearthroll/dev/testing/traces';
import sharp from 'sharp';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { outcomeOf, pathOf, PATIENTLY, sha256 } from '../../__tests__/support';
import { useUnluckyHome } from '../../restore/__tests__/support';

const home = useUnluckyHome();
let anna, ben, cleo;
beforeAll(async () => {
  [anna, ben, cleo] = [home.api, await home.join('ben'), await home.join('cleo')];
});

const idsOf = (records) => records.map((record) => record.id);
const send = (who, method, path, json?) => outcomeOf(who.call(method, path, { json }));
const photo = async (who, year, details = {}) =>
  who.add(
    await makeJpeg({ width: 64, height: 48, takenAt: `${year}-06-01 10:00:00`, ...details }),
    {
      filename: `${year}.jpg`,
    },
  );
const create = async (who, title, assets = []) =>
  (await who.post('/albums', { title, assetIds: idsOf(assets) })).json();
const read = (who, album) => who.get(`/albums/${album.id}`);
const shown = async (who, album) => (await who.get(`/albums/${album.id}/assets`)).assets;
const add = (who, album, assets) =>
  who.post(`/albums/${album.id}/assets`, { assetIds: idsOf(assets) });
const remove = (who, album, assets) =>
  send(who, 'POST', `/albums/${album.id}/assets/remove`, { assetIds: idsOf(assets) });
const share = (who, album, people) =>
  send(who, 'PUT', `/albums/${album.id}/members`, {
    accountIds: people.map(({ account }) => account.id),
  });

describe('an album', () => {
  test('is made, filled, paged, renamed and deleted, and its photos stay', async () => {
    const [a, b, c] = await Promise.all([2001, 2002, 2003].map((year) => photo(anna, year)));
    const album = await create(anna, '\ufeff Cafe\u0301 <b>"夏"</b>\n', [a, b, a]);
    expect(album).toMatchObject({
      accountId: anna.account.id,
      title: 'Café <b>"夏"</b>',
      assetIds: [b.id, a.id],
      assetCount: 2,
      cover: { id: b.id },
      members: [],
    });
    expect(await (await add(anna, album, [b, c])).json()).toEqual({ addedCount: 1 });

    const first = await anna.get(`/albums/${album.id}/assets?limit=2`);
    const rest = await anna.get(`/albums/${album.id}/assets?cursor=${first.nextCursor}`);
    expect(idsOf([...first.assets, ...rest.assets])).toEqual([c.id, b.id, a.id]);

    await send(anna, 'PATCH', `/albums/${album.id}`, { title: 'Zanzibar', coverAssetId: a.id });
    expect((await anna.get('/albums')).albums).toMatchObject([
      { title: 'Zanzibar', cover: { id: a.id } },
    ]);
    expect(await tracesOnDevice(home.device, ['Zanzibar'])).toEqual({ tables: [], files: [] });

    await anna.post('/assets/delete', { assetIds: [a.id] });
    expect(await read(anna, album)).toMatchObject({
      assetIds: [c.id, b.id],
      assetCount: 2,
      cover: { id: c.id },
    });
    const { nextCursor } = await anna.get(`/albums/${album.id}/assets?limit=1`);
    await anna.post('/assets/restore', { assetIds: [a.id] });
    const afterChange = await anna.get(`/albums/${album.id}/assets?cursor=${nextCursor}`);
    expect(idsOf(afterChange.assets)).toEqual([b.id, a.id]);
    await remove(anna, album, [c]);
    expect(await read(anna, album)).toMatchObject({ assetIds: [b.id, a.id], cover: { id: a.id } });

    expect(await send(anna, 'DELETE', `/albums/${album.id}`)).toBe('204');
    expect(await anna.get('/albums')).toEqual({ albums: [] });
    expect(idsOf(await anna.list())).toEqual([c.id, b.id, a.id]);
  });

  test('passes over a photo that was deleted for good in the meantime', async () => {
    const [kept, purged] = await Promise.all([photo(anna, 2004), photo(anna, 2005)]);
    await anna.post('/assets/delete', { assetIds: [purged.id] });
    await anna.post('/assets/purge', { assetIds: [purged.id] });
    expect((await create(anna, '🎂'.repeat(80), [kept, purged])).assetIds).toEqual([kept.id]);
  });
});

describe('a family album', () => {
  let hers, his, herSecret;
  beforeAll(async () => {
    [hers, his, herSecret] = await Promise.all([
      photo(anna, 2010, { make: 'Nikon', gps: { lat: 38.7, lon: -9.1 } }),
      photo(ben, 2011),
      photo(anna, 2012),
    ]);
  });

  async function together() {
    const album = await create(anna, 'Together', [hers]);
    await share(anna, album, [ben]);
    await add(ben, album, [his]);
    onTestFinished(() => discard(album));
    return album;
  }
  const discard = (album) => send(anna, 'DELETE', `/albums/${album.id}`);

  test("shows each person the other's photos while that one is locked, and nothing else", async () => {
    const album = await together();
    await anna.post('/assets/favourite', { assetIds: [hers.id], favourite: true });
    await home.device.restart();

    expect((await ben.get('/albums')).albums).toMatchObject([
      {
        id: album.id,
        title: 'Together',
        assetCount: 2,
        cover: { id: hers.id },
        members: [
          { username: 'owner', assetCount: 1 },
          { username: 'ben', assetCount: 1 },
        ],
      },
    ]);
    expect(await shown(ben, album)).toMatchObject([
      { id: his.id },
      {
        id: hers.id,
        accountId: anna.account.id,
        fileName: '2010.jpg',
        favourite: false,
        lat: null,
      },
    ]);
    expect(sha256(await ben.bytes(pathOf(hers)))).toBe(hers.contentHash);
    for (const rendition of ['thumbnail', 'preview', 'large']) {
      expect(await sharp(await ben.bytes(pathOf(hers, rendition))).metadata()).toMatchObject({
        width: 64,
      });
    }
    for (const path of [pathOf(herSecret), `/assets/${hers.id}`, `/assets/${hers.id}/versions`]) {
      expect(await send(ben, 'GET', path)).toBe('404 NOT_FOUND');
    }
    expect(idsOf(await ben.list())).toEqual([his.id]);

    await home.device.restart(home.loseDatabase);
    await share(anna, album, [ben, cleo]);
    expect(sha256(await cleo.bytes(pathOf(his)))).toBe(his.contentHash);
    await discard(album);
    expect(await send(cleo, 'GET', pathOf(his))).toBe('404 NOT_FOUND');
  });

  test('refuses what is not theirs to do, and changes nothing', async () => {
    const album = await together();
    const at = `/albums/${album.id}`;
    const state = () => Promise.all([anna, ben, cleo].map((who) => who.get('/albums')));
    const before = await state();
    const tooMany = Array.from({ length: MAX_ALBUM_ASSETS + 1 }, () => randomUUID());

    for (const [outcome, ...request] of [
      ['400 BAD_REQUEST', anna, 'POST', '/albums', { title: ' \u200b ' }],
      ['400 BAD_REQUEST', anna, 'PATCH', at, { title: 'x'.repeat(81) }],
      ['400 BAD_REQUEST', anna, 'POST', `${at}/assets`, { assetIds: tooMany }],
      ['400 BAD_REQUEST', anna, 'POST', `${at}/leave`],
      ['404 NOT_FOUND', anna, 'POST', '/albums', { title: 'Mixed', assetIds: [hers.id, his.id] }],
      ['404 NOT_FOUND', anna, 'POST', `${at}/assets`, { assetIds: [herSecret.id, his.id] }],
      ['404 NOT_FOUND', anna, 'PATCH', at, { title: 'Other', coverAssetId: herSecret.id }],
      ['404 NOT_FOUND', anna, 'PUT', `${at}/members`, { accountIds: [cleo.account.id, 'nobody'] }],
      ['404 NOT_FOUND', ben, 'POST', `${at}/assets`, { assetIds: [herSecret.id] }],
      ['404 NOT_FOUND', ben, 'POST', '/assets/delete', { assetIds: [hers.id] }],
      [
        '404 NOT_FOUND',
        ben,
        'POST',
        `/assets/${hers.id}/edits`,
        { edit: { rotate: 90 }, mode: 'copy' },
      ],
      ['404 NOT_FOUND', ben, 'POST', `${at}/links`, { days: 1 }],
      ['403 ALBUM_MAKER_ONLY', ben, 'PATCH', at, { title: 'Mine' }],
      ['403 ALBUM_MAKER_ONLY', ben, 'DELETE', at],
      ['403 ALBUM_MAKER_ONLY', ben, 'PUT', `${at}/members`, { accountIds: [cleo.account.id] }],
      ['403 ALBUM_MAKER_ONLY', ben, 'POST', `${at}/assets/remove`, { assetIds: [his.id, hers.id] }],
      ['404 NOT_FOUND', cleo, 'GET', at],
      ['404 NOT_FOUND', cleo, 'GET', `${at}/assets`],
      ['404 NOT_FOUND', cleo, 'GET', pathOf(hers, 'thumbnail')],
      ['404 NOT_FOUND', cleo, 'DELETE', at],
      ['404 NOT_FOUND', cleo, 'POST', `${at}/leave`],
      ['404 NOT_FOUND', cleo, 'POST', `${at}/assets/remove`, { assetIds: [his.id] }],
    ]) {
      expect(await send(...request), `${request[1]} ${request[2]}`).toBe(outcome);
    }
    expect(await state()).toEqual(before);
  });

  test('gives only the current version, and tells the others of an edit', async () => {
    const album = await together();
    const markOf = async (who) => (await who.get('/timeline')).change;
    let before;
    const hasHeardAll = async () => before === (before = await markOf(anna));
    await expect.poll(hasHeardAll, { ...PATIENTLY, interval: 700 }).toBe(true);
    onTestFinished(() => ben.post(`/assets/${his.id}/revert`, {}));
    const edit = { crop: { x: 0, y: 0, w: 0.5, h: 1 } };
    const cropped = await (
      await ben.post(`/assets/${his.id}/edits`, { edit, mode: 'replaceThis' })
    ).json();

    const [seen] = await shown(anna, album);
    expect(seen).toMatchObject({
      width: 32,
      originalVersionId: cropped.currentVersionId,
      parts: [],
    });
    expect(await sharp(await anna.bytes(pathOf(seen))).metadata()).toMatchObject({ width: 32 });
    expect(await send(anna, 'GET', pathOf(his))).toBe('404 NOT_FOUND');
    await expect.poll(() => markOf(anna), PATIENTLY).toBeGreaterThan(before);
  });

  test("has a link that gives only its maker's photos", async () => {
    const album = await together();
    const { token } = await (await anna.post(`/albums/${album.id}/links`, { days: 1 })).json();
    const page = await (await home.device.call(`/../../s/${token}`)).text();
    expect(page).toContain(hers.id);
    expect(page).not.toContain(his.id);
  });

  test.each([
    ['leaves', (album) => ben.post(`/albums/${album.id}/leave`)],
    ['is taken off', (album) => share(anna, album, [cleo])],
  ])('loses the photos of someone who %s, also if they come back', async (_, part) => {
    const album = await together();
    await part(album);
    expect(await ben.get('/albums')).toEqual({ albums: [] });
    expect(await send(ben, 'GET', pathOf(hers))).toBe('404 NOT_FOUND');
    expect(await send(anna, 'GET', pathOf(his))).toBe('404 NOT_FOUND');

    await share(anna, album, [ben]);
    expect(idsOf(await shown(ben, album))).toEqual([hers.id]);
    expect(idsOf(await ben.list())).toEqual([his.id]);
  });

  test('loses a photo that its owner deletes, or its maker takes out', async () => {
    const album = await together();
    await ben.post('/assets/delete', { assetIds: [his.id] });
    expect(idsOf(await shown(anna, album))).toEqual([hers.id]);
    expect(await send(anna, 'GET', pathOf(his))).toBe('404 NOT_FOUND');
    await ben.post('/assets/restore', { assetIds: [his.id] });
    expect(idsOf(await shown(anna, album))).toEqual([his.id, hers.id]);

    expect(await remove(anna, album, [his])).toBe('204');
    expect(idsOf(await shown(ben, album))).toEqual([hers.id]);
    expect(idsOf(await ben.list())).toEqual([his.id]);
  });

  test('loses someone who is removed from the family, or deletes their data', async () => {
    const album = await together();
    const hisAlbum = await create(ben, 'His own', [his]);
    await share(ben, hisAlbum, [anna]);
    await add(anna, hisAlbum, [hers]);
    async function expectHimGone() {
      expect(await read(anna, album)).toMatchObject({ assetIds: [hers.id], assetCount: 1 });
      expect(await send(anna, 'GET', pathOf(his))).toBe('404 NOT_FOUND');
      expect(await send(anna, 'GET', `/albums/${hisAlbum.id}`)).toBe('404 NOT_FOUND');
    }

    const closed = await together();
    await anna.post(`/members/${ben.account.id}/remove`);
    await expectHimGone();
    await share(anna, closed, []);
    await anna.post(`/members/${ben.account.id}/restore`);
    expect(idsOf(await shown(anna, album))).toEqual([his.id, hers.id]);
    expect(await send(ben, 'GET', `/albums/${closed.id}`)).toBe('404 NOT_FOUND');

    await ben.post('/account/erase', { password: ben.password });
    await expectHimGone();
    const tables = async () =>
      (await tracesOnDevice(home.device, [ben.account.id, hisAlbum.id])).tables;
    await expect.poll(tables, PATIENTLY).toEqual(['change_counters', 'tombstones']);
    expect(sha256(await anna.bytes(pathOf(hers)))).toBe(hers.contentHash);
  });
});
