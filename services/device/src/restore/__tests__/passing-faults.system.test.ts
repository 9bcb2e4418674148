/** A fault that passes must not turn into a loss that lasts. */
import { randomBytes } from 'node:crypto';
import { createStandInDisks } from '@hearthroll/dev/stand-ins/disks';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { outcomeOf, PATIENTLY } from '../../__tests__/support';
import { useUnluckyHome } from './support';

const disks = createStandInDisks();
const onDatabaseUnfit = vi.fn();
const home = useUnluckyHome({ ...disks.options, onDatabaseUnfit });
const plug = (...conditions) => disks.set({ conditions });

async function rowsAfterAnUpload() {
  await home.api.add(randomBytes(100));
  await home.idle();
  return home.rows();
}

async function expectBackAfterAStart(rows) {
  disks.hooks.before = undefined;
  await home.device.restart(async () => plug('sound', 'sound'));
  expect(await home.rows()).toEqual(rows);
}

beforeEach(() => home.snapshot());
afterEach(() => onDatabaseUnfit.mockClear());

test.each([
  ['is pulled', () => plug('unplugged', 'unplugged')],
  ['fails some reads', () => Promise.reject(new Error('EIO'))],
])('a rebuild keeps nothing if the disk %s half-way', async (_, mishap) => {
  const rows = await rowsAfterAnUpload();
  const start = home.device.restart(async () => {
    await home.loseDatabase();
    home.log.length = 0;
    let opened = 0;
    disks.hooks.before = (call, path) => {
      const isRebuilding = home.log.join().includes('being rebuilt');
      return (
        isRebuilding && call === 'open' && path.endsWith('.journal') && ++opened > 1 && mishap()
      );
    };
  });
  await expect(start).rejects.toThrow('stopped answering');
  await expectBackAfterAStart(rows);
});

test('with no database and no disk, no phone is told that it is signed out', async () => {
  const rows = await rowsAfterAnUpload();
  const start = home.device.restart(() => (plug('unplugged', 'unplugged'), home.loseDatabase()));
  await expect(start).rejects.toThrow('neither disk is there');
  await expectBackAfterAStart(rows);
});

test('a corrupt database is not given up for a disk that is behind', async () => {
  plug('unplugged', 'sound');
  const rows = await rowsAfterAnUpload();
  const assets = await home.query('select id from assets order by id');
  const start = home.device.restart(async () => {
    plug('sound', 'unplugged');
    await home.query('drop table phones cascade');
  });
  await expect(start).rejects.toThrow('the disk that has every change is missing');
  expect(await home.query('select id from assets order by id')).toEqual(assets);
  await expectBackAfterAStart(rows);
});

test('a disk that comes late and knows more is not written to before it is merged', async () => {
  plug('unplugged', 'sound');
  const rows = await rowsAfterAnUpload();
  await home.device.restart(() => (plug('sound', 'unplugged'), home.loseDatabase()));
  const writes = [];
  disks.hooks.before = (call, path) => /write|rename|unlink/.test(call) && writes.push(path);
  plug('sound', 'sound');
  await home.api.post('/disks/look');
  await expect.poll(() => onDatabaseUnfit.mock.calls, PATIENTLY).toHaveLength(1);
  expect(writes).toEqual([]);
  await expectBackAfterAStart(rows);
});

test('a database that goes back in time under a running server acknowledges nothing', async () => {
  const rows = await rowsAfterAnUpload();
  const [{ id }] = await home.api.list();
  await home.query('update change_counters set change = change - 2');
  const json = { assetIds: [id], favourite: true };
  expect(await outcomeOf(home.api.call('POST', '/assets/favourite', { json }))).toMatch(/^500/);
  await expect.poll(() => onDatabaseUnfit.mock.calls, PATIENTLY).toHaveLength(1);
  await expectBackAfterAStart(rows);
});
