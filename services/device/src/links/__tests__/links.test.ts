import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import {
  DAY_MS,
  MAX_DEAD_LINK_REQUESTS_PER_MINUTE,
  MAX_LINKS_PER_ALBUM,
  MAX_ZIPS_PER_LINK,
} from '@hearthroll/contracts';
import { dropDatabase, ensureDatabase, queryOnce } from '@hearthroll/dev/database';
import { freePort } from '@hearthroll/dev/free-port';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { tracesOnDevice } from '@hearthroll/dev/testing/traces';
import { readZip } from '@hearthroll/dev/testing/zip';
import contentDisposition from 'content-disposition';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';
import { outcomeOf, sha256, useHome } from '../../__tests__/support';
import { zipOf } from '../zip';
import { bytesAt, itemUrl, share, shownBy } from './support';

const EXPIRED = '410 LINK_EXPIRED';
let fixedNowMs;
const home = useHome({
  linkPort: await freePort(),
  now: () => fixedNowMs ?? Date.now(),
});
afterEach(() => void (fixedNowMs = undefined));

const addPhoto = async (day, filename = `IMG_${day}.jpg`, api = home.api) =>
  api.add(
    await makeJpeg({
      takenAt: `2024-05-${day} 12:00:00`,
      offset: '+02:00',
      gps: { lat: 38.7, lon: -9.1 },
    }),
    { filename },
  );
const linksOf = (link) => home.api.get(`/albums/${link.albumId}/links`);
const revoke = (link, api = home.api) => outcomeOf(api.call('DELETE', `/links/${link.id}`));
const zipAt = async (link) => readZip(await bytesAt(`${link.url}/album.zip`));
const savedName = (reply) =>
  contentDisposition.parse(reply.headers.get('content-disposition')).parameters.filename;
/** A download whose headers have come, and of which nothing is read. */
const begin = async (url) => (await once(get(url, { agent: false }), 'response'))[0];

let first, second, unshared, large;
beforeAll(async () => {
  [first, second, unshared, large] = await Promise.all([
    ...[11, 12, 13].map((day) => addPhoto(day)),
    home.api.add(randomBytes(24_000_000), { filename: 'large.bin' }),
  ]);
});

describe('a link', () => {
  it('gives its album, oldest first, to anyone, and nothing else', async () => {
    const link = await share(home.api, [second, first]);
    expect(link).toMatchObject({ revoked: false, expired: false, viewCount: 0 });
    expect(await shownBy(link)).toEqual([first.id, second.id]);
    expect(sha256(await bytesAt(itemUrl(link, first)))).toBe(first.contentHash);
    expect(await zipAt(link)).toEqual(
      [first, second].map((asset) => ({ name: asset.fileName, sha256: asset.contentHash })),
    );
    expect(
      (await sharp(await bytesAt(itemUrl(link, first, 'preview'))).metadata()).exif,
    ).toBeUndefined();

    const reply = await fetch(link.url);
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringMatching(
        /^default-src 'none'(; [\w-]+ '(none|self)')+$/,
      ),
      'referrer-policy': 'no-referrer',
      'x-robots-tag': expect.stringContaining('noindex'),
    });
    const page = await reply.text();
    for (const secret of [
      'owner',
      'Living room',
      home.api.account.id,
      home.device.id,
      link.albumId,
    ]) {
      expect(page).not.toContain(secret);
    }
    expect(await outcomeOf(fetch(itemUrl(link, unshared)))).toBe('404 NOT_FOUND');
    for (const path of ['/api/v1/hello', '/api/v1/assets', '/api/v1/openapi.json']) {
      expect(await outcomeOf(fetch(new URL(path, link.url), { headers: home.api.headers }))).toBe(
        '404 NOT_FOUND',
      );
    }
  });

  it('opens as people paste it, and counts visits but not previews', async () => {
    const link = await share(home.api, [first]);
    for (const url of [
      `${link.url}.`,
      `${link.url}/`,
      `${link.url}?fbclid=1`,
      link.url.replace(link.token, link.token.toUpperCase()),
    ]) {
      expect(await shownBy({ url })).toEqual([first.id]);
    }
    await bytesAt(link.url, { headers: { 'user-agent': 'WhatsApp/2.23' } });
    await bytesAt(link.url, { method: 'HEAD' });
    await bytesAt(itemUrl(link, first, 'thumbnail'));
    expect(await linksOf(link)).toEqual({ reach: 'home', links: [{ ...link, viewCount: 4 }] });
  });

  it.each([
    ['revoked', (link) => revoke(link)],
    ['expired', (link) => (fixedNowMs = Date.parse(link.expiresAt))],
  ])('refuses every address once it is %s', async (state, end) => {
    const link = await share(home.api, [first], { days: 1 });
    expect(Date.parse(link.expiresAt) - Date.parse(link.createdAt)).toBe(DAY_MS);
    const cursor = Buffer.from(`2000-01-01 2000-01-01T00:00:00Z ${first.id}`).toString('base64url');
    const urls = [
      ...['', `?cursor=${cursor}`, '/album.zip'].map((rest) => link.url + rest),
      ...['thumbnail', 'preview', 'file'].map((rendition) => itemUrl(link, first, rendition)),
    ];
    const outcomes = (headers) =>
      Promise.all(urls.map((url) => outcomeOf(fetch(url, { headers }))));
    const kept = { 'if-none-match': `"${first.currentVersionId}"` };
    fixedNowMs = Date.parse(link.expiresAt) - 1;
    expect(await outcomes()).toEqual(urls.map(() => '200'));
    expect((await outcomes(kept)).slice(3)).toEqual(['304', '304', '304']);

    await end(link);
    expect([...(await outcomes()), ...(await outcomes(kept))]).toEqual(Array(12).fill(EXPIRED));
    const page = await (await fetch(link.url)).text();
    expect(page).toContain('<h1>This link has expired</h1>');
    expect(page).toBe(await (await fetch(new URL('0'.repeat(32), link.url))).text());
    expect((await linksOf(link)).links).toMatchObject([{ [state]: true }]);
  });

  it('cuts the downloads that are under way when it ends, and only its own', async () => {
    const [link, brief, other] = await Promise.all(
      [7, 1, 7].map((days) => share(home.api, [large], { days })),
    );
    const [file, zip, late, spared] = await Promise.all(
      [
        itemUrl(link, large),
        `${link.url}/album.zip`,
        itemUrl(brief, large),
        itemUrl(other, large),
      ].map(begin),
    );
    await revoke(link);
    fixedNowMs = Date.parse(brief.expiresAt);
    await Promise.all(
      [file, zip, late].map((cut) => expect(buffer(cut)).rejects.toThrow('aborted')),
    );
    expect(sha256(await buffer(spared))).toBe(large.contentHash);
  });

  it('works after a restart, before any phone has called, and remakes a lost picture', async () => {
    const link = await share(home.api, [first], { title: 'Grandmother-turns-ninety' });
    const thumbnail = await bytesAt(itemUrl(link, first, 'thumbnail'));
    await home.device.restart(() =>
      Promise.all([0, 1].map((disk) => rm(home.pathOn(disk, 'derived'), { recursive: true }))),
    );
    expect(String(await bytesAt(link.url))).toContain('Grandmother-turns-ninety');
    expect(await bytesAt(itemUrl(link, first, 'thumbnail'))).toEqual(thumbnail);
    expect(await zipAt(link)).toMatchObject([{ sha256: first.contentHash }]);

    const secrets = [link.token, 'Grandmother', 'IMG_11'].flatMap((word) => [
      word,
      Buffer.from(word).toString('hex'),
    ]);
    expect(await tracesOnDevice(home.device, secrets)).toEqual({ tables: [], files: [] });
    expect((await linksOf(link)).links[0].viewCount).toBe(1);
  });

  it('comes back from the disks when the database is lost, unless it was revoked', async () => {
    const [kept, revoked] = [await share(home.api, [first]), await share(home.api, [first])];
    await revoke(revoked);
    const name = new URL(home.device.databaseUrl).pathname.slice(1);
    await home.device.restart(() => dropDatabase(name).then(() => ensureDatabase(name)));
    expect(await zipAt(kept)).toMatchObject([{ sha256: first.contentHash }]);
    expect(await outcomeOf(fetch(revoked.url))).toBe(EXPIRED);

    await home.api.post(`/albums/${kept.albumId}/assets`, { assetIds: [second.id] });
    expect(await shownBy(kept)).toEqual([first.id, second.id]);
  });
});

describe('what a link gives', () => {
  it('is the cropped photo, and no longer the whole one', async () => {
    const whole = await addPhoto(14);
    const link = await share(home.api, [whole]);
    const edit = { crop: { x: 0, y: 0, w: 0.5, h: 0.5 } };
    const cropped = await (
      await home.api.post(`/assets/${whole.id}/edits`, { edit, mode: 'replaceAll' })
    ).json();

    for (const rendition of ['file', 'preview', 'thumbnail']) {
      expect(await outcomeOf(fetch(itemUrl(link, whole, rendition)))).toBe('404 NOT_FOUND');
    }
    const bytes = await bytesAt(itemUrl(link, cropped));
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 200, height: 150 });
    expect(await zipAt(link)).toEqual([{ name: 'IMG_14.jpg', sha256: sha256(bytes) }]);

    await home.api.post(`/assets/${whole.id}/revert`);
    expect(await zipAt(link)).toMatchObject([{ sha256: whole.contentHash }]);
  });

  it.each(['an import', "a phone's edit"])('stays cropped after %s', async (way) => {
    const folder = await (await home.api.post('/folders', { name: way, keepVersions: 1 })).json();
    const shoot = () => makeJpeg({ takenAt: '2023-05-04 10:11:12', model: way });
    const imported = { filename: 'IMG_1.jpg', folderId: folder.id };
    const whole = await home.api.add(await shoot(), imported);
    const edited = { filename: 'edit.jpg', partOf: whole.contentHash, role: 'edit' };
    const link = await share(home.api, [whole]);
    async function editAndResave(edit) {
      await home.api.post(`/assets/${whole.id}/edits`, { edit, mode: 'replaceThis' });
      const [before, files] = [await zipAt(link), [await shoot(), await shoot()]];
      for (const file of files) await home.api.add(file, way === 'an import' ? imported : edited);
      return { before, newest: sha256(files[1]) };
    }

    const { newest: unturned } = await editAndResave({ rotate: 90 });
    expect(await zipAt(link)).toMatchObject([{ sha256: unturned }]);

    const { before, newest } = await editAndResave({ crop: { x: 0, y: 0, w: 0.5, h: 0.5 } });
    expect(await zipAt(link)).toEqual(before);
    const { versions, baseVersionId } = await home.api.get(`/assets/${whole.id}/versions`);
    expect(versions.find(({ id }) => id === baseVersionId).contentHash).toBe(unturned);

    await home.api.post(`/assets/${whole.id}/revert`, { versionId: versions[0].id });
    expect(await zipAt(link)).toMatchObject([{ sha256: newest }]);
  });

  it('follows each change to the album, resealing only what changed', async () => {
    const link = await share(home.api, [first, second]);
    const album = `/albums/${link.albumId}`;
    const sealedFirst = () =>
      queryOnce(
        home.device.databaseUrl,
        'select sealed from grant_items where asset_id = $1 order by id',
        [first.id],
      );
    const before = await sealedFirst();
    const steps = [
      ['/assets/delete', second, [first]],
      ['/assets/restore', second, [first, second]],
      [`${album}/assets`, unshared, [first, second, unshared]],
      [`${album}/assets/remove`, unshared, [first, second]],
    ];
    for (const [path, asset, shown] of steps) {
      await home.api.post(path, { assetIds: [asset.id] });
      expect(await shownBy(link)).toEqual(shown.map(({ id }) => id));
      expect(await outcomeOf(fetch(itemUrl(link, asset)))).toBe(
        shown.includes(asset) ? '200' : '404 NOT_FOUND',
      );
    }
    await home.api.call('PATCH', album, { json: { title: 'Winter' } });
    expect(String(await bytesAt(link.url))).toContain('<title>Winter</title>');
    expect(await sealedFirst()).toEqual(before);

    await home.api.call('DELETE', album);
    expect(await outcomeOf(fetch(link.url))).toBe(EXPIRED);
  });

  it('gains the picture and date of a photo that was shared before it was read', async () => {
    const bytes = await makeJpeg({ takenAt: '2001-01-01 12:00:00' });
    const link = await share(home.api, [first]);
    const { assetId } = await home.api.upload(bytes, { filename: 'early.jpg' });
    await home.api.post(`/albums/${link.albumId}/assets`, { assetIds: [assetId] });
    const { thumbHash } = await home.api.settled(bytes);
    expect(await shownBy(link)).toEqual([assetId, first.id]);
    expect(String(await bytesAt(link.url))).toContain(thumbHash.replaceAll('=', ''));
  });

  it('ends while its account is removed, and for good once that is erased', async () => {
    const member = await home.join('robin');
    const link = await share(member, [await addPhoto(15, 'own.jpg', member)]);
    await home.api.post(`/members/${member.account.id}/remove`, {
      phoneTime: new Date().toISOString(),
    });
    expect(await outcomeOf(fetch(link.url))).toBe(EXPIRED);
    await home.api.post(`/members/${member.account.id}/restore`);
    expect(await shownBy(link)).toHaveLength(1);
    await member.post('/account/erase', { password: member.password });
    expect(await outcomeOf(fetch(link.url))).toBe(EXPIRED);
    await expect
      .poll(() => tracesOnDevice(home.device, [link.id]))
      .toEqual({ tables: [], files: [] });
  });
});

describe('names', () => {
  it('stay text in the page, the headers and the ZIP', async () => {
    const names = [
      '../../etc/passwd.jpg',
      '"><img src=x onerror=alert(1)>.jpg',
      'C:\\a\r\nb: c.jpg',
      'AUX.jpg',
      '奶奶 🎂.jpg',
      'a (2).jpg',
      'a.jpg',
      'A.JPG',
    ];
    const assets = await Promise.all(names.map((name, index) => addPhoto(20 + index, name)));
    const link = await share(home.api, assets, {
      title: `</title><script>alert("x")</script> 'a/b' عيد`,
    });

    const page = String(await bytesAt(link.url));
    expect(page).not.toMatch(/<script>|<img src=x|onerror=/);
    expect(page).toContain('&#60;/title&#62;&#60;script&#62;alert(&#34;x&#34;)');
    expect((await zipAt(link)).map(({ name }) => name)).toEqual([
      '.._.._etc_passwd.jpg',
      '___img src=x onerror=alert(1)_.jpg',
      'C__a__b_ c.jpg',
      '_AUX.jpg',
      '奶奶 🎂.jpg',
      'a (2).jpg',
      'a.jpg',
      'A (3).JPG',
    ]);
    const head = (url) => fetch(url, { method: 'HEAD' });
    expect(savedName(await head(`${link.url}/album.zip`))).toBe(
      `__title__script_alert(_x_)__script_ 'a_b' عيد.zip`,
    );
    const replies = await Promise.all(assets.map((asset) => head(itemUrl(link, asset))));
    expect(replies.map(savedName)).toEqual([
      'passwd.jpg',
      names[1],
      'a\r\nb: c.jpg',
      ...names.slice(3),
    ]);
  });

  it('leave a ZIP exactly as long as it said, however many, long or old', async () => {
    const open = () => ({
      size: 3,
      async *read() {
        yield Buffer.from('abc');
      },
    });
    const entry = {
      fileName: `${'长'.repeat(200)}.jpg`,
      takenAt: '1965-01-01T00:00:00+00:00',
      byteSize: 3,
      open,
    };
    const { size, body } = await zipOf(Array(300).fill(entry));
    const bytes = await buffer(body);
    expect(bytes).toHaveLength(size);
    expect(new Set((await readZip(bytes)).map(({ name }) => name)).size).toBe(300);
  });
});

describe('limits', () => {
  it("keep others from an album's links, and refuse other spans", async () => {
    const link = await share(home.api, [first]);
    const stranger = await home.join('stranger');
    const create = (api, days, albumId = link.albumId) =>
      outcomeOf(api.call('POST', `/albums/${albumId}/links`, { json: { days } }));
    expect([
      await create(stranger, 1),
      await create(home.api, 1, randomUUID()),
      await outcomeOf(stranger.call('GET', `/albums/${link.albumId}/links`)),
      await revoke(link, stranger),
    ]).toEqual(Array(4).fill('404 NOT_FOUND'));
    expect(await create(home.api, 2)).toBe('400 BAD_REQUEST');

    await Promise.all(range(1, MAX_LINKS_PER_ALBUM).map(() => create(home.api, 30)));
    expect(await create(home.api, 1)).toBe('409 TOO_MANY_LINKS');
    expect([await revoke(link), await revoke(link), await create(home.api, 1)]).toEqual([
      '204',
      '204',
      '201',
    ]);
  });

  it('make one ZIP too many wait, until another is given up', async () => {
    const url = `${(await share(home.api, [large])).url}/album.zip`;
    const underWay = await Promise.all(range(MAX_ZIPS_PER_LINK).map(() => begin(url)));
    const another = () => outcomeOf(fetch(url, { method: 'HEAD' }));
    expect(await another()).toBe('429 LINK_BUSY');
    for (const download of underWay) download.destroy();
    await expect.poll(another).toBe('200');
  });

  it('turn away mistyped links in bulk, without holding up one that works', async () => {
    const link = await share(home.api, [first]);
    const miss = () => outcomeOf(fetch(new URL('mistyped', link.url), { method: 'HEAD' }));
    for (let count = 0; count < MAX_DEAD_LINK_REQUESTS_PER_MINUTE; count++) await miss();
    await expect.poll(miss, { interval: 1 }).toBe('429 LINK_BUSY');
    expect(await shownBy(link)).toEqual([first.id]);
  });
});
