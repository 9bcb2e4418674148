/** What is merely found on a disk is not vouched for, and no good copy gives way to it. */
import { randomBytes } from 'node:crypto';
import { cp, readFile, rm, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { queryOnce } from '@hearthroll/dev/database';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { afterEach, expect, test } from 'vitest';
import { flipByte, holdLocks, outcomeOf, pathOf, sha256 } from '../../__tests__/support';
import { useDisks } from './support';

const { disks, home, until, states, look, setDisk, store, holdAt, untilWhole } = useDisks();
const query = (statement, values) => queryOnce(home.device.databaseUrl, statement, values);
const flip = async (path) => flipByte(path, (await stat(path)).size - 20);

afterEach(() => (disks.hooks.before = undefined));

test('a copy that a killed rebuild left is flushed before its disk counts as sound', async () => {
  setDisk(1, 'unplugged');
  const file = await store();
  await cp(file.on(0), file.on(1));
  const flushed = [];
  let isLevel = false;
  disks.hooks.before = (call, path) => {
    isLevel ||= call === 'unlink' && path.endsWith('sole-complete-disk');
    if (call === 'sync' && !isLevel) flushed.push(path);
  };
  setDisk(1, 'sound');
  await look();
  await untilWhole();

  expect(await states()).toEqual(['ok', 'ok']);
  expect(flushed).toContain(dirname(file.on(1)));
  expect(flushed).toContain(home.pathOn(1, 'originals'));
});

test('a file that the check meets just before its commit is not suspected', async () => {
  const bytes = randomBytes(100);
  const { uploadId } = await home.api.begin(bytes);
  const lockRow = `select from uploads where id = '${uploadId}' for update`;
  const committing = await holdLocks(home.device.databaseUrl, lockRow);
  const sending = outcomeOf(home.api.patch(uploadId, 0, bytes));
  await until(async () => expect(await committing.heldUp()).toHaveLength(1));

  const original = home.originalOn(0, uploadId);
  const written = sha256(await readFile(original));
  const looking = holdAt((call, path) => call === 'stat' && path === original);
  await home.api.post('/disks/check');
  await looking.reached;
  await committing.release();
  expect(await sending).toBe('204');
  looking.release();
  await untilWhole();
  expect(sha256(await readFile(original))).toBe(written);
});

test.each([
  ['both disks', [0, 1]],
  ['one disk', [1]],
])('an edit that is saved again mends its stored twin, which is bad on %s', async (_, bad) => {
  const photo = await home.api.add(await makeJpeg({ width: 100 + bad.length }));
  const json = { edit: { rotate: 90 }, mode: 'copy' };
  const save = async () => (await home.api.post(`/assets/${photo.id}/edits`, json)).json();
  const first = await save();
  const edited = await home.api.bytes(pathOf(first));
  const [{ file_id }] = await query('select file_id from asset_versions where id = $1', [
    first.currentVersionId,
  ]);
  for (const disk of bad) await flip(home.originalOn(disk, file_id));

  const second = await save();
  await rm(home.originalOn(0, file_id));
  expect(sha256(await home.api.bytes(pathOf(second)))).toBe(sha256(edited));
});

test('a file that is suspected to be damaged is taken again when it is offered', async () => {
  const file = await store();
  for (const disk of [0, 1]) await flip(file.on(disk));
  // As the check leaves it, for as long as others are ahead of it or there is no room.
  await query('insert into damaged_files (id, account_id) values ($1, $2)', [
    file.id,
    home.api.account.id,
  ]);

  expect(await outcomeOf(home.api.tus('HEAD', `/${file.id}`))).toBe('404 NOT_FOUND');
  expect(await home.api.upload(file.bytes)).toMatchObject({ assetId: file.asset.id });
  await file.expectWhole();
});

test('a duplicate stays while its stored twin is only on a disk that is away', async () => {
  setDisk(1, 'unplugged');
  const file = await store();
  const strayId = file.id.slice(0, 24) + '0'.repeat(12);
  await cp(file.on(0), home.originalOn(1, strayId));
  disks.set({ conditions: ['unplugged', 'sound'] });
  await look();

  await query("select graphile_worker.add_job('sweep', $1)", [{ accountId: home.api.account.id }]);
  const sweeps = "select from graphile_worker.jobs where task_identifier = 'sweep'";
  await until(async () => expect(await query(sweeps)).toEqual([]));
  expect(await query('select from tombstones where id = $1', [strayId])).toEqual([]);
  expect(home.log.join()).toContain(strayId);
});
