import { execFileSync } from 'node:child_process';
import { chmod, symlink } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { noop } from 'es-toolkit';
import { expect, test } from 'vitest';
import { folderOf } from '../../__tests__/support';
import { scan } from '../scan';

const JPEG_START = Buffer.from('ffd8ffe000104a464946', 'hex');
const UNKNOWN_BINARY = Buffer.from('0700070007000700', 'hex');

async function verdicts(...paths) {
  const { media, sidecars, leftOut } = await scan(paths, noop);
  return Object.fromEntries([
    ...media.map((file) => [file.name, file.kind]),
    ...sidecars.map((file) => [file.name, 'sidecar']),
    ...leftOut.map(({ path, isFailure }) => [basename(path), isFailure ? 'failed' : 'skipped']),
  ]);
}

test.each([
  ['no-ending', JPEG_START, 'photo', 'photo'],
  ['renamed.txt', JPEG_START, 'photo', 'photo'],
  ['._really-a-photo.jpg', JPEG_START, 'photo', 'photo'],
  ['damaged.CR3', UNKNOWN_BINARY, 'photo', 'photo'],
  ['00001.MTS', UNKNOWN_BINARY, 'video', 'video'],
  ['camera.xyz', UNKNOWN_BINARY, 'skipped', 'photo'],
  ['._IMG_1.jpg', Buffer.from('0005160700020000', 'hex'), 'skipped', 'failed'],
  ['notes.txt', 'BMW service is due', 'skipped', 'failed'],
  ['wide.txt', Buffer.from('\ufeffhello', 'utf16le'), 'skipped', 'failed'],
  ['go.mod', 'module example', 'skipped', 'failed'],
  ['IMG_1.CR2.xmp', '<x:xmpmeta/>', 'sidecar', 'sidecar'],
  ['ticket.pdf', '%PDF-1.7\n\0', 'skipped', 'failed'],
  ['photos.gz', gzipSync(JPEG_START), 'skipped', 'failed'],
  ['backup.zip', 'PK', 'skipped', 'failed'],
  ['takeout-001.zip', 'PK', 'failed', 'failed'],
  ['takeout-001.tgz', gzipSync(JPEG_START), 'failed', 'failed'],
  ['.nomedia', '', 'skipped', 'failed'],
  ['empty.jpg', '', 'failed', 'failed'],
])('%s, in a folder and named by itself', async (name, content, inFolder, named) => {
  const folder = await folderOf({ [name]: content });
  expect(await verdicts(folder)).toEqual({ [name]: inFolder });
  expect(await verdicts(folder, join(folder, name))).toEqual({ [name]: named });
});

test('follows links once, and passes loops, pipes and system folders', async () => {
  const folder = await folderOf({ 'a/b/one.jpg': JPEG_START, '@eaDir/thumb.jpg': JPEG_START });
  await symlink(await folderOf({ 'two.jpg': JPEG_START }), join(folder, 'elsewhere'));
  await symlink(folder, join(folder, 'a/b/up'));
  await symlink('itself', join(folder, 'itself'));
  await symlink('nothing', join(folder, 'gone.jpg'));
  execFileSync('mkfifo', [join(folder, 'pipe.jpg')]);

  expect((await scan([folder, `${folder}/a/`], noop)).media).toHaveLength(2);
  expect(await verdicts(folder, join(folder, 'missing'))).toEqual({
    'one.jpg': 'photo',
    'two.jpg': 'photo',
    '@eaDir': 'skipped',
    itself: 'skipped',
    'pipe.jpg': 'skipped',
    'gone.jpg': 'failed',
    missing: 'failed',
  });
});

test.skipIf(process.getuid?.() === 0)('what may hold photos but cannot be read fails', async () => {
  const folder = await folderOf({ 'shut/a.jpg': JPEG_START, 'b.jpg': JPEG_START, 'c.txt': 'c' });
  const setModes = (mode) =>
    Promise.all(['shut', 'b.jpg', 'c.txt'].map((name) => chmod(join(folder, name), mode)));
  await setModes(0);
  const found = await verdicts(folder);
  await setModes(0o700);
  expect(found).toEqual({ shut: 'failed', 'b.jpg': 'failed', 'c.txt': 'skipped' });
});
