import { queryOnce } from '@hearthroll/dev/database';
import { pictureOf, standInModels } from '@hearthroll/dev/stand-ins/models';
import { range } from 'es-toolkit';
import { beforeEach, expect, test, vi } from 'vitest';
import { holdLocks, pathOf, useHome } from '../../__tests__/support';
import { LookError } from '../types';
import { sightOf } from './support';

const models = { ...standInModels(), findObjects: vi.fn(async () => ['dog']), release: vi.fn() };
const home = useHome({ createModels: () => models });
const indexTasks = async () =>
  (await sightOf(home.api).tasks()).filter(({ kind }) => kind === 'index');
beforeEach(() => void vi.resetAllMocks());

test('work shows with its progress, waits for the key after a restart, and repeats nothing', async () => {
  const sight = sightOf(home.api);
  const waiting = [];
  models.findObjects.mockImplementation(
    () => new Promise((resolve, reject) => waiting.push({ resolve, reject })),
  );
  models.release.mockImplementation(() => waiting.pop()?.reject(new LookError('INTERRUPTED')));
  await Promise.all(range(4).map(async () => home.api.add(await pictureOf('ada'))));
  expect(await indexTasks()).toHaveLength(1);
  await expect.poll(indexTasks).toMatchObject([{ state: 'running', progress: 0, remaining: 4 }]);
  await expect.poll(() => waiting).toHaveLength(1);
  waiting.pop().resolve(['cat']);
  await expect.poll(indexTasks).toMatchObject([{ progress: 25, remaining: 3 }]);

  await home.device.restart(async () => models.findObjects.mockReset());
  await sightOf(await home.join('member')).show(pictureOf('ben'));
  expect(models.findObjects).toHaveBeenCalledTimes(1);
  await sight.idle();
  expect(models.findObjects).toHaveBeenCalledTimes(4);
  expect(await sight.search('kittens')).toHaveLength(1);
  expect(await sight.search('puppy open daily')).toHaveLength(3);
});

test('no picture is begun straight after someone has asked for a thumbnail', async () => {
  const [asset] = await home.api.list();
  const gaps = [];
  let browsedAt = -Infinity;
  models.findObjects.mockImplementation(async () => {
    gaps.push(performance.now() - browsedAt);
    browsedAt = performance.now();
    await home.api.bytes(pathOf(asset, 'thumbnail'));
    return [];
  });
  await sightOf(home.api).show(pictureOf('ada'), pictureOf('ada'));
  expect(gaps[1]).toBeGreaterThanOrEqual(1000);
});

test('a picture that crashes a model is left out, but none is lost to a model that fails to load', async () => {
  const sight = sightOf(home.api);
  models.findObjects
    .mockRejectedValueOnce(new LookError('BAD_PICTURE'))
    .mockRejectedValueOnce(new LookError('INTERRUPTED'))
    .mockRejectedValueOnce(new Error('Out of memory'))
    .mockResolvedValue(['horse']);
  await sight.show(pictureOf('ada'), pictureOf('ada'), pictureOf('ada'));
  expect(await sight.search('horse')).toHaveLength(2);
});

test('work still shows while a picture passes from the models to the search index', async () => {
  const { databaseUrl } = home.device;
  const left = (rows) => expect.poll(() => queryOnce(databaseUrl, `select from ${rows}`));
  let finish;
  models.findObjects.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  const { id } = await home.api.add(await pictureOf('ada'));
  await expect.poll(() => models.findObjects).toHaveBeenCalled();
  await left(`search_entries where id = '${id}'`).toHaveLength(1);

  const counting = await holdLocks(databaseUrl, 'lock table look_cursors');
  const asking = indexTasks();
  await counting.reached();
  await holdLocks(databaseUrl, 'lock table search_entries in share mode');
  finish(['dog']);
  await left('looks where not is_done').toEqual([]);
  await counting.release();
  expect(await asking).toHaveLength(1);
});

test('a purge leaves nothing in the list of work', async () => {
  const assetIds = (await home.api.list()).map((asset) => asset.id);
  for (const step of ['delete', 'purge']) await home.api.post(`/assets/${step}`, { assetIds });
  const listed = 'select from looks where asset_id = any($1)';
  await expect.poll(() => queryOnce(home.device.databaseUrl, listed, [assetIds])).toEqual([]);
});
