import { randomBytes } from 'node:crypto';
import { cp, readFile, rm, stat } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { mapValues, omit } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import {
  BLOCK,
  filesUnder,
  flipByte,
  useHome,
} from '../../../../services/device/src/__tests__/support';
import { readXmp } from '../sidecars/xmp';
import { folderOf, hearthroll, sha256 } from './support';

const home = useHome();
const [older, newer] = await Promise.all(
  ['2019', '2021'].map((year) => makeJpeg({ takenAt: `${year}-07-04 10:30:00`, offset: '+02:00' })),
);
const [video, clip, binned, carded] = [3 * BLOCK + 5, 200, 201, 202].map((size) =>
  randomBytes(size),
);
const ALL = {
  'Library/IMG_1.jpg': older,
  'Library/IMG_1 (2).jpg': newer,
  'Library/IMG_1 (2).mov': clip,
  'Library/.._.._film.mp4': video,
  'Albums/Lake_ 2021_夏/IMG_1.jpg': newer,
  'Albums/Lake_ 2021_夏/IMG_1.mov': clip,
  'Camera folders/Fuji/DSCF1.mp4': carded,
  'Recently deleted/oops.mp4': binned,
};
const CORRECTED = {
  takenAt: '2021-07-05T09:00:00+09:00',
  place: { lat: 35.5, lon: 138.75 },
  caption: 'At the lake',
  favourite: true,
};
const fileIds = new Map();

beforeAll(async () => {
  const { api } = home;
  async function add(bytes, filename, more = {}) {
    fileIds.set(bytes, (await api.upload(bytes, { filename, ...more })).uploadId);
    return (await api.settled(bytes)).id;
  }
  const assetIds = [await add(newer, 'IMG_1.jpg')];
  await add(clip, 'IMG_1.mov', { partOf: sha256(newer), role: 'motion' });
  await add(older, 'IMG_1.jpg');
  await add(video, '../../film.mp4');
  await api.post('/albums', { title: 'Lake: 2021/夏', assetIds });
  await api.post('/assets/corrections', {
    source: 'user',
    corrections: [{ assetId: assetIds[0], ...CORRECTED }],
  });
  const folder = await (await api.post('/folders', { name: 'Fuji' })).json();
  await add(carded, 'DSCF1.mp4', { folderId: folder.id });
  await api.post('/assets/delete', { assetIds: [await add(binned, 'oops.mp4')] });
  await (await home.join('kit')).add(randomBytes(100), { filename: 'private.mp4' });
});

/** A copy of one disk, an empty folder, and a command line that can reach no device. */
async function awayFromHome() {
  const [disk, out] = [await folderOf(), await folderOf()];
  await cp(home.device.diskDirs[1], disk, { recursive: true });
  return {
    disk,
    out,
    onDisk: (path) => join(disk, relative(home.device.diskDirs[1], path)),
    recover: (input, ...args) =>
      hearthroll(undefined, ['recover', disk, out, '--password-stdin', ...args], { input }),
  };
}

async function hashesUnder(folder) {
  const paths = (await filesUnder(folder)).filter((path) => !path.endsWith('.xmp'));
  const entries = paths.map(async (path) => [relative(folder, path), sha256(await readFile(path))]);
  return Object.fromEntries(await Promise.all(entries));
}

test('one disk and a recovery code give the originals with their names, dates and albums', async () => {
  const { disk, out, recover } = await awayFromHome();
  const before = await hashesUnder(disk);
  const typed = `\ufeff${home.api.recoveryCode.toLowerCase().replaceAll('-', ' ')}\r\n`;
  expect(await recover(typed)).toMatchObject({ exitCode: 0, stdout: '6 recovered.\n', stderr: '' });
  expect(await hashesUnder(out)).toEqual(mapValues(ALL, sha256));
  expect((await stat(join(out, 'Library/IMG_1.jpg'))).mtime).toEqual(new Date('2019-07-04T08:30Z'));
  const { takenAt, place, ...rest } = CORRECTED;
  for (const path of ['Library/IMG_1 (2).jpg.xmp', 'Albums/Lake_ 2021_夏/IMG_1.jpg.xmp']) {
    expect(readXmp(await readFile(join(out, path)))).toEqual({
      ...rest,
      time: { kind: 'zoned', takenAt },
      location: place,
      fileName: 'IMG_1.jpg',
    });
  }

  const again = await recover(home.api.password, '--username', 'Owner');
  expect(again.stdout).toBe('0 recovered, 6 already there.\n');
  expect(await hashesUnder(out)).toEqual(mapValues(ALL, sha256));
  expect(await hashesUnder(disk)).toEqual(before);
});

test('a damaged disk gives all that it can, names the rest, and the other disk fills in', async () => {
  const { out, onDisk, recover } = await awayFromHome();
  const original = (bytes) => onDisk(home.originalOn(1, fileIds.get(bytes)));
  await flipByte(original(video), BLOCK + 1000);
  await flipByte(original(older), 40);
  await rm(original(binned));

  const { exitCode, stdout, stderr } = await recover(home.api.recoveryCode);
  expect([exitCode, stdout]).toEqual([1, '4 recovered, 1 damaged, 1 not recovered.\n']);
  expect(stderr).toContain('Not recovered: Recently deleted/oops.mp4: No such file');
  expect(stderr).toContain('Saved with 65.5 kB missing: Damaged/Library/.._.._film.mp4');
  const damaged = {
    'Damaged/Library/.._.._film.mp4': Buffer.from(video).fill(0, BLOCK, 2 * BLOCK),
  };
  const sound = omit(ALL, ['Library/.._.._film.mp4', 'Recently deleted/oops.mp4']);
  expect(await hashesUnder(out)).toEqual(mapValues({ ...sound, ...damaged }, sha256));

  const args = ['recover', home.device.diskDirs[0], out, '--password-stdin'];
  const second = await hearthroll(undefined, args, { input: home.api.recoveryCode });
  expect(second.stdout).toBe('2 recovered, 4 already there.\n');
  expect(await hashesUnder(out)).toEqual(mapValues({ ...ALL, ...damaged }, sha256));
});

test('with no catalog at all, every original still comes out', async () => {
  const { out, onDisk, recover } = await awayFromHome();
  await rm(onDisk(home.pathOn(1, 'catalog')), { recursive: true });
  const { stdout, stderr } = await recover(home.api.recoveryCode);
  expect([stdout, stderr]).toEqual([
    '6 recovered.\n',
    expect.stringContaining('catalog is damaged'),
  ]);
  const found = await hashesUnder(out);
  expect(Object.values(found).sort()).toEqual([...fileIds.keys()].map(sha256).sort());
  expect(found[`Unnamed/Recovered-${fileIds.get(older)}.jpg`]).toBe(sha256(older));
});

test('each mistake is named, and writes nothing', async () => {
  const { disk, out, recover } = await awayFromHome();
  const run = (...args) => hearthroll(undefined, ['recover', ...args]);
  for (const [attempt, advice] of [
    [() => recover('not the password'), 'opens no account'],
    [() => recover(home.api.password), 'Choose one with --username'],
    [() => recover('x', '--username', 'nobody'), 'no such account'],
    [() => run(disk, out), 'give --password-stdin'],
    [() => run(disk, join(disk, 'new/folder')), 'Choose a folder elsewhere'],
    [() => run(out, disk), 'Give the folder that holds disk.json'],
    [() => run(join(disk, 'nowhere'), out), 'Cannot read the disk'],
  ]) {
    expect(await attempt()).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(advice) });
  }
  expect(await filesUnder(out)).toEqual([]);
});
