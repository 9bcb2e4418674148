import { randomBytes } from 'node:crypto';
import { readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MIB, renditionPath } from '@hearthroll/contracts';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { makeJpeg, makeLivePair } from '@hearthroll/dev/testing/media-files';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { folderOf, hashesIn, hearthroll, sha256, signedInComputer, startWire } from './support';

let device;
beforeAll(async () => void (device = await startTestDevice()));
afterAll(() => device.stop());

async function newUser(address?) {
  const ports = await signedInComputer(device, address);
  const run = (...args) => hearthroll(ports, args);
  const assets = async () => JSON.parse((await run('list', '--json')).stdout);
  return { ports, run, assets };
}

const on = (day) => ({ takenAt: `${day} 20:45:00`, offset: '-08:00' });
const paddedJpeg = async (bytes) => Buffer.concat([await makeJpeg(), randomBytes(bytes)]);

test('a folder goes in, lists in order and comes out the same; a second run changes nothing', async () => {
  const { run, assets } = await newUser();
  const [older, newer] = [await makeJpeg(on('2019-01-02')), await makeJpeg(on('2023-12-09'))];
  const live = await makeLivePair(on('2021-06-07'));
  const folder = await folderOf({
    '2019/IMG_7.JPG': older,
    '2019/copy/IMG_7.JPG': older,
    '2023/IMG_7.JPG': newer,
    'Live 🎂.HEIC': live.still,
    'Live 🎂.MOV': live.clip,
    'notes.txt': 'Who is who',
  });

  expect(await run('import', folder, '--wait')).toMatchObject({
    exitCode: 0,
    stdout: '4 imported, 1 already on the device, 1 skipped.\n',
    stderr: `Skipped: ${folder}/notes.txt: It is text, not a photo or video.\n`,
  });
  expect(await assets()).toMatchObject([
    { contentHash: sha256(newer), pictureState: 'ready' },
    { contentHash: sha256(live.still), parts: [{ contentHash: sha256(live.clip) }] },
    { contentHash: sha256(older), pictureState: 'ready' },
  ]);
  expect((await run('list')).stdout).toMatch(/^2023-12-09 20:45 {2}photo .*B {2}IMG_7\.JPG\n/);
  expect((await run('import', folder)).stdout).toContain('0 imported, 5 already on the device');

  const out = await folderOf({ 'Live 🎂.MOV': 'mine' });
  const expected = {
    'IMG_7.JPG': sha256(older),
    'IMG_7 (2).JPG': sha256(newer),
    'Live 🎂.MOV': sha256('mine'),
    'Live 🎂 (2).HEIC': sha256(live.still),
    'Live 🎂 (2).MOV': sha256(live.clip),
  };
  expect(await run('export', out)).toMatchObject({
    exitCode: 0,
    stdout: '4 exported.\n',
    stderr: '',
  });
  expect(await hashesIn(out)).toEqual(expected);
  expect((await stat(join(out, 'IMG_7.JPG'))).mtime).toEqual(new Date('2019-01-02T20:45-08:00'));

  await rm(join(out, 'Live 🎂 (2).MOV'));
  expect((await run('export', out)).stdout).toBe('1 exported, 3 already there.\n');
  expect(await hashesIn(out)).toEqual(expected);
});

test('each refused or pictureless file is named with its reason, and the rest arrive', async () => {
  const { run, assets } = await newUser();
  const folder = await folderOf({
    'good.jpg': await makeJpeg(),
    'odd.xyz': Buffer.alloc(5000, 7),
    'empty\u001b[2J.jpg': '',
    'ticket.pdf': '%PDF-1.7\n\0',
  });
  const paths = [...(await readdir(folder)), 'missing.jpg'].map((name) => join(folder, name));

  const { exitCode, stdout, stderr } = await run('import', '--wait', ...paths);
  expect([exitCode, stdout]).toEqual([1, '2 imported, 3 not imported.\n']);
  expect(stderr.replaceAll(`${folder}/`, '').trimEnd().split('\n')).toEqual([
    'Not imported: empty\\u001b[2J.jpg: It is empty.',
    'Not imported: missing.jpg: No such file or directory.',
    'Not imported: ticket.pdf: Its format is PDF, not a photo or video.',
    'Kept without a picture: odd.xyz: The device does not know its format.',
  ]);
  expect(await assets()).toHaveLength(2);
  expect(await run('import', await folderOf())).toMatchObject({
    exitCode: 0,
    stdout: '0 imported.\n',
  });
});

test.runIf(process.platform === 'linux')('a name that is not UTF-8 is imported', async () => {
  const { run, assets } = await newUser();
  const folder = await folderOf();
  await writeFile(Buffer.from(`${folder}/été.jpg`, 'latin1'), await makeJpeg());
  expect((await run('import', folder)).exitCode).toBe(0);
  expect(await assets()).toMatchObject([{ fileName: 'été.jpg' }]);
});

test('a terminal gets a progress bar', async () => {
  const { ports } = await newUser();
  const folder = await folderOf({ 'a.jpg': await makeJpeg() });
  const { stderr, stdout } = await hearthroll(ports, ['import', folder], { isTTY: true });
  expect(stderr).toMatch(/Importing █+ 100% {2}1 of 1 files/);
  expect(stdout).toBe('1 imported.\n');
});

test('import and export ride out a cut connection, and the upload resumes', async () => {
  const wire = await startWire(device.address.port);
  const { run } = await newUser(wire.address);
  const photo = await paddedJpeg(28 * MIB);

  wire.cutAfterBytes = 18 * MIB;
  expect((await run('import', await folderOf({ 'a.jpg': photo }))).stdout).toBe('1 imported.\n');
  expect(wire.cutAfterBytes).toBe(Infinity);
  expect(wire.sentBytes).toBeLessThan(32 * MIB);

  const out = await folderOf();
  wire.cutAfterBytes = 5 * MIB;
  expect((await run('export', out)).exitCode).toBe(0);
  expect(wire.cutAfterBytes).toBe(Infinity);
  expect(await hashesIn(out)).toEqual({ 'a.jpg': sha256(photo) });

  wire.isUp = false;
  wire.cut();
  expect(await run('import', out)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^error: The device cannot be reached.*\n$/),
  });
});

test('a full device ends the import with that reason', async () => {
  const { run, ports } = await newUser();
  const body = JSON.stringify({ code: 'DEVICE_FULL', message: 'Full.', params: {} });
  vi.spyOn(ports.files, 'sendRange').mockResolvedValue({ status: 507, headers: {}, body });
  const folder = await folderOf({ 'a.jpg': await makeJpeg() });
  expect(await run('import', folder)).toMatchObject({
    exitCode: 1,
    stderr: `Not imported: ${folder}/a.jpg: The device is full.\n`,
  });
});

test('a download with the wrong bytes leaves nothing behind', async () => {
  const { run, ports } = await newUser();
  await run('import', await folderOf({ 'a.jpg': await makeJpeg() }));
  const { request } = ports.transport;
  ports.transport.request = ({ receive, ...rest }) =>
    request({ ...rest, receive: receive && (() => receive([Buffer.from('garbled')])) });

  const out = await folderOf();
  expect(await run('export', out)).toMatchObject({
    exitCode: 1,
    stderr: "Not exported: a.jpg: What arrived does not have the original's SHA-256.\n",
  });
  expect(await readdir(out)).toEqual([expect.stringMatching(/\.jsonl$/)]);
});

test('api passes JSON and bytes through, and fails on an error', async () => {
  const { run, assets } = await newUser();
  const photo = await paddedJpeg(MIB);
  await run('import', await folderOf({ 'a.jpg': photo }));
  const [{ id, originalVersionId }] = await assets();

  const original = await run('api', 'GET', renditionPath(id, originalVersionId, 'file'));
  expect(sha256(original.bytes)).toBe(sha256(photo));
  const data = JSON.stringify({ assetIds: [id], favourite: true });
  expect((await run('api', 'post', '/assets/favourite', '--data', data)).exitCode).toBe(0);
  expect(JSON.parse((await run('api', 'GET', `assets/${id}`)).stdout).favourite).toBe(true);

  const missing = await run('api', 'GET', '/no such thing');
  expect([missing.exitCode, JSON.parse(missing.stdout).code]).toEqual([1, 'NOT_FOUND']);
  expect(await run('api', 'POST', '/assets/delete', '--data', '{oops')).toMatchObject({
    exitCode: 1,
    stderr: 'error: --data is not valid JSON.\n',
  });
});
