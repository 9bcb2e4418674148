import { execFile } from 'node:child_process';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { correctAssets, createAlbums, createFolders } from '@hearthroll/client';
import { MAX_SIDECAR_BYTES } from '@hearthroll/contracts';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { sum } from 'es-toolkit';
import { exiftoolPath } from 'exiftool-vendored';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { folderOf, userOn } from '../../__tests__/support';
import { readXmp } from '../../sidecars/xmp';
import { CAPTION, describeLibrary, fillLibrary, LISBON, ODD_TITLE, upload } from './sample-library';

let device;
beforeAll(async () => void (device = await startTestDevice()));
afterAll(() => device?.stop());

async function user(name) {
  const signedIn = await userOn(device, name);
  const albums = createAlbums(signedIn.session);
  for (const { id } of await albums.list()) await albums.delete(id);
  return { ...signedIn, albums };
}

const exiftool = async (...args) =>
  (await promisify(execFile)('perl', [await exiftoolPath(), ...args])).stdout;

const refusal = async (status, code) => ({
  status,
  headers: {},
  body: JSON.stringify({ code, message: 'No.', params: {} }),
});

const countedIn = (summary) => sum(summary.match(/\d+/g).map(Number));

/** By path: when each file was last written to, renamed or linked. */
async function changeTimes(folder) {
  const times = {};
  for (const path of await readdir(folder, { recursive: true })) {
    const stats = await stat(join(folder, path));
    if (stats.isFile()) times[path.replace(/-\w+\.jsonl$/, '')] = stats.ctimeMs;
  }
  return times;
}

test('an export that is imported into a new account gives the same library', async () => {
  const [anna, ben] = [await user('anna'), await user('ben')];
  await fillLibrary(anna.session);
  const library = await describeLibrary(anna.session);
  const out = await folderOf();
  expect(await anna.run('export', out)).toMatchObject({ exitCode: 0, stderr: '' });

  const sidecars = ['IMG_1.JPG', 'home.jpg', 'Live.HEIC', 'Live-edited.jpg'];
  const paths = sidecars.map((name) => join(out, `${name}.xmp`));
  const [party, home, live, copy] = JSON.parse(
    await exiftool('-j', '-n', '-validate', '-all', ...paths),
  );
  expect(party).toMatchObject({
    Validate: '0 0 0',
    DateTimeOriginal: '1987:03:01 18:05:00+05:45',
    GPSLatitude: LISBON.lat,
    GPSLongitude: LISBON.lon,
    Description: CAPTION,
    Rating: 5,
    Subject: ODD_TITLE,
  });
  expect(home).not.toHaveProperty('GPSLatitude');
  expect([live.Description, copy.Description]).toEqual([undefined, 'The copy']);
  expect(await readdir(join(out, 'Albums'))).toEqual(['Lake_ 2021_夏_', 'Lake_ 2021_夏_ (2)', '_']);
  expect((await stat(join(out, 'IMG_1.JPG'))).nlink).toBe(3);

  const written = await changeTimes(out);
  expect((await anna.run('export', out)).stdout).toBe('0 exported, 18 already there.\n');
  expect(await changeTimes(out)).toEqual(written);

  const { sendRange } = ben.ports.files;
  const filling = vi.spyOn(ben.ports.files, 'sendRange');
  filling.mockImplementation((...args) =>
    filling.mock.calls.length <= 9 ? sendRange(...args) : refusal(507, 'DEVICE_FULL'),
  );
  const fileCount = Object.keys(written).length;
  const stopped = await ben.run('import', out);
  expect(stopped).toMatchObject({ exitCode: 1, stdout: expect.stringContaining('not imported') });
  expect(countedIn(stopped.stdout)).toBe(fileCount);
  await Promise.all(filling.mock.results.map(({ value }) => value));
  filling.mockRestore();

  for (const [{ run, session }, summary] of [
    [ben, /^[1-9]\d* imported, /],
    [ben, /^0 imported, \d+ already on the device, \d+ sidecars read\.$/m],
    [anna, /^0 imported, \d+ already on the device, \d+ sidecars read\.$/m],
  ]) {
    const result = await run('import', out, '--wait=previews');
    expect(result).toMatchObject({
      exitCode: 0,
      stdout: expect.stringMatching(summary),
      stderr: '',
    });
    expect(countedIn(result.stdout)).toBe(fileCount);
    expect(await describeLibrary(session)).toEqual(library);
  }

  for (const { run, session, albums } of [ben, anna]) {
    const { assets } = await session.media.listAssets();
    const idOf = (text) => assets.find((each) => [each.fileName, each.caption].includes(text)).id;
    await session.media.delete([idOf('From a sidecar'), idOf('Twin')]);
    await session.media.revert(idOf('The copy'));
    for (const { id, assetCount } of await albums.list()) {
      await (assetCount === 3 ? albums.remove(id, [idOf('IMG_1.JPG')]) : albums.delete(id));
    }
    const thinned = await describeLibrary(session);
    expect(await run('import', out, '--wait=previews')).toMatchObject({
      exitCode: 0,
      stderr: expect.stringContaining('scan.png: It was deleted on the device.'),
    });
    expect(await describeLibrary(session)).toEqual(thinned);

    await run('import', out, '--restore-deleted');
    const captionsOf = (some) => some.map(({ caption }) => caption).sort();
    expect(captionsOf((await session.media.listAssets()).assets)).toEqual(captionsOf(assets));
  }
});

test("later exports follow the library, and leave alone what is somebody else's", async () => {
  const [anna, ben] = [await user('anna'), await user('ben')];
  const ids = {};
  for (const name of ['dated', 'tagged', 'deleted', 'same']) {
    ids[name] = await upload(anna.session, await makeJpeg(), `${name}.jpg`);
  }
  const album = await anna.albums.create('Old', [ids.same]);
  const out = await folderOf({ 'Albums/New/dated.jpg': 'mine' });
  const at = (path) => join(out, path);
  await anna.run('export', out);

  await exiftool('-overwrite_original', '-Description=By hand', at('tagged.jpg.xmp'));
  const takenAt = '2001-02-03T04:05:06-07:00';
  await correctAssets(anna.session, 'user', [
    { assetId: ids.dated, takenAt },
    { assetId: ids.tagged, takenAt },
  ]);
  await anna.session.media.delete([ids.deleted]);
  await anna.albums.change(album.id, { title: 'New' });
  await anna.albums.add(album.id, [ids.dated]);
  expect(await anna.run('export', out)).toMatchObject({
    exitCode: 0,
    stdout: '0 exported, 3 already there, 2 with new details.\n',
    stderr: ['Albums/New/dated.jpg', 'tagged.jpg.xmp']
      .map((path) => `Left as it is: ${path}: Another program has written it.\n`)
      .join(''),
  });
  expect(readXmp(await readFile(at('dated.jpg.xmp'))).time.takenAt).toBe(takenAt);
  expect((await stat(at('dated.jpg'))).mtime).toEqual(new Date(takenAt));
  expect(await readFile(at('Albums/New/dated.jpg'), 'utf8')).toBe('mine');
  expect(await readdir(at('Albums'))).toEqual(['New']);
  expect(await readdir(at('Albums/New'))).toEqual(['dated.jpg', 'same.jpg', 'same.jpg.xmp']);
  await rm(at('Albums/New/dated.jpg'));
  expect((await anna.run('export', out, '--verify')).stdout).toBe('0 exported, 3 already there.\n');

  const { stderr } = await ben.run('import', out, '--wait=previews');
  expect(stderr).toContain('deleted.jpg: It had left the library');
  expect((await describeLibrary(ben.session)).assets).toEqual(
    (await describeLibrary(anna.session)).assets.map((asset) => ({
      ...asset,
      caption: asset.fileName === 'tagged.jpg' ? 'By hand' : null,
    })),
  );

  const original = await readFile(at('tagged.jpg'));
  const retouched = Buffer.from(original).fill(7, 500, 510);
  await writeFile(at('tagged.jpg'), retouched);
  expect((await anna.run('export', out)).stdout).toBe('1 exported, 2 already there.\n');
  expect(await readFile(at('tagged.jpg'))).toEqual(retouched);
  expect(await readFile(at('tagged (2).jpg'))).toEqual(original);
});

test('a missing file and a damaged manifest are named, and the rest arrives', async () => {
  const [anna, ben] = [await user('anna'), await user('ben')];
  await upload(anna.session, await makeJpeg(), 'lost.jpg');
  const assetId = await upload(anna.session, await makeJpeg(), 'a?.jpg');
  await correctAssets(anna.session, 'user', [{ assetId, caption: CAPTION }]);
  const out = await folderOf();
  await anna.run('export', out);
  await rm(join(out, 'lost.jpg'));
  const manifest = join(
    out,
    (await readdir(out)).find((name) => name.endsWith('.jsonl')),
  );
  const sound = await readFile(manifest, 'utf8');
  expect(await ben.run('import', out, '--dry-run')).toMatchObject({
    exitCode: 1,
    stdout: '1 to import, 3 sidecars read, 1 not imported. Nothing was changed.\n',
  });

  await writeFile(manifest, sound.replace('"name":"a_.jpg"', '"name":"../a_.jpg"'));
  expect((await ben.run('import', out)).stderr).toMatch(/\.jsonl: .*Its line \d is damaged/);
  const arrived = { assets: [{ fileName: 'a_.jpg', caption: CAPTION }] };
  expect(await ben.session.media.listAssets()).toMatchObject(arrived);

  await writeFile(manifest, `\ufeff${sound.replaceAll('\n', '\r\n')}`);
  const everything = (await readdir(out)).map((name) => join(out, name));
  expect(await ben.run('import', ...everything)).toMatchObject({
    exitCode: 1,
    stderr: `Not imported: ${out}/lost.jpg: No such file or directory.\n`,
  });
  expect(await ben.session.media.listAssets()).toMatchObject(arrived);

  await writeFile(join(out, 'a_.jpg.xmp'), Buffer.alloc(MAX_SIDECAR_BYTES + 1, ' '));
  expect((await ben.run('import', out)).stderr).toMatch(/Broken sidecar: .*xmp: It has more than/);
});

test("a deleted folder's versions come back, and a crop that cannot be rendered still shows", async () => {
  const [anna, ben] = [await user('anna'), await user('ben')];
  const folders = createFolders(anna.session);
  const { id: folderId } = await folders.create('Gone');
  const save = async () =>
    upload(anna.session, await makeJpeg({ takenAt: '2020-05-05 10:30:00' }), 'a.jpg', { folderId });
  await save();
  const edit = { crop: { x: 0, y: 0, w: 0.5, h: 0.5 } };
  await anna.session.media.edit(await save(), { edit, mode: 'replaceThis' });
  await folders.delete(folderId);
  const out = await folderOf();
  await anna.run('export', out);

  const { request } = ben.ports.transport;
  ben.ports.transport.request = (call) =>
    call.url.endsWith('/edits') ? refusal(422, 'NOT_EDITABLE') : request(call);
  expect(await ben.run('import', out, '--wait=previews')).toMatchObject({ exitCode: 0 });
  const essenceOf = async ({ session }) =>
    (await describeLibrary(session)).assets.map(({ contentHash, shows, versions }) => [
      [contentHash, shows.contentHash],
      versions.map((version) => version.contentHash).sort(),
    ]);
  expect(await essenceOf(ben)).toEqual(await essenceOf(anna));
  expect((await ben.session.media.listAssets()).assets).toMatchObject([{ edit: null, width: 200 }]);
});

test('a later export undoes no deletion or renaming of a camera folder or an empty album', async () => {
  const [anna, ben] = [await user('anna'), await user('ben')];
  for (const name of ['Deleted', 'Renamed']) {
    const { id: folderId } = await createFolders(anna.session).create(name);
    const shot = { takenAt: '2020-05-05 10:30:00' };
    for (const bytes of [await makeJpeg(shot), await makeJpeg(shot)]) {
      await upload(anna.session, bytes, 'a.jpg', { folderId });
    }
  }
  await anna.albums.create('Empty');
  const out = await folderOf();
  await anna.run('export', out);
  await ben.run('import', out, '--wait=previews');
  const added = await makeJpeg();
  for (const { session } of [anna, ben]) await upload(session, added, 'new.jpg');
  await anna.run('export', out);

  for (const { run, session, albums } of [ben, anna]) {
    const folders = createFolders(session);
    const idOf = async (name) => (await folders.list()).find((each) => each.name === name).id;
    await folders.delete(await idOf('Deleted'));
    await folders.change(await idOf('Renamed'), { name: 'Mine' });
    await albums.delete((await albums.list())[0].id);
    const before = await describeLibrary(session);
    expect(await run('import', out, '--wait=previews')).toMatchObject({ exitCode: 0, stderr: '' });
    expect(await describeLibrary(session)).toMatchObject({
      ...before,
      assets: before.assets.map(({ folder, versions }) => ({ folder, versions })),
    });
  }
});

test('the date that is guessed for a file which is still unread never overrules its own', async () => {
  const [anna, ben] = [await user('anna'), await user('ben')];
  const photo = await makeJpeg({ takenAt: '2020-05-05 10:30:00', offset: '+02:00' });
  await upload(anna.session, photo, 'a.jpg');
  const { request } = anna.ports.transport;
  anna.ports.transport.request = async (call) => {
    const reply = await request(call);
    const unread = reply.body.replace('"ready"', '"pending"').replace('2020-05-05T', '2024-01-01T');
    return { ...reply, body: unread };
  };
  const out = await folderOf();
  expect((await anna.run('export', out)).stderr).toContain('has yet to read 1 of these');
  expect(readXmp(await readFile(join(out, 'a.jpg.xmp')))).toEqual({ fileName: 'a.jpg' });
  await ben.run('import', out, '--wait=previews');
  const { assets } = await ben.session.media.listAssets();
  expect(assets).toMatchObject([{ takenAt: '2020-05-05T10:30:00+02:00' }]);
});
