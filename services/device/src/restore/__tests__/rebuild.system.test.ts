import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { makeJpeg, makeLivePair } from '@hearthroll/dev/testing/media-files';
import { omit, range } from 'es-toolkit';
import { beforeAll, expect, test, vi } from 'vitest';
import { filesUnder, outcomeOf, pathOf, sha256 } from '../../__tests__/support';
import { SCHEMA_VERSION } from '../../database/migrations';
import { madeFileId } from '../made-files';
import { useUnluckyHome } from './support';

const onDatabaseUnfit = vi.fn();
const home = useUnluckyHome({ onDatabaseUnfit });
const files = range(24).map(() => randomBytes(300));

const bytesOnDisks = async () => {
  const paths = (await Promise.all(home.device.diskDirs.map((dir) => filesUnder(dir)))).flat();
  return Promise.all(paths.sort().map(async (path) => [path, sha256(await readFile(path))]));
};

/** The rows are compared before any phone has called, and so with every account locked. */
async function expectRebuiltAfter(mishap) {
  await home.idle();
  const [rows, epoch] = [await home.rows(), await home.epoch()];
  await home.device.restart(mishap);
  expect(await home.rows()).toEqual(rows);
  expect(await home.epoch()).not.toBe(epoch);
}

beforeAll(async () => {
  const { api } = home;
  await (await home.join('kit')).add(randomBytes(100));
  const assets = await Promise.all(
    files.map((bytes, n) => api.add(bytes, { filename: `${n}.mp4` })),
  );
  await home.snapshot();
  const purged = await api.add(randomBytes(100));
  await api.post('/assets/favourite', { assetIds: [assets[0].id], favourite: true });
  await api.post('/assets/delete', { assetIds: [assets[1].id, purged.id] });
  await api.post('/assets/purge', { assetIds: [purged.id] });
});

test.each([0, 1])(
  'the database and disk %i are lost together, and nothing else is',
  async (disk) => {
    const library = await home.api.list();
    let plugIn;
    await expectRebuiltAfter(async () => {
      plugIn = await home.shelve(disk);
      await home.pull(disk);
      await home.loseDatabase();
    });
    expect(await home.api.list()).toEqual(library);
    for (const asset of library) {
      expect(sha256(await home.api.bytes(pathOf(asset)))).toBe(asset.contentHash);
    }

    const { change, epoch } = await home.api.get('/timeline');
    const { id } = await home.api.add(randomBytes(100));
    expect(await home.api.get(`/changes?since=${change}`)).toMatchObject({ assets: [{ id }] });
    await home.device.restart(plugIn);
    expect(await home.epoch()).toBe(epoch);
  },
);

test.each([
  ['is an old copy', 'update change_counters set change = change - 2'],
  ['has lost a table', 'drop table phones cascade'],
  ['has had a table emptied', 'truncate phones cascade'],
  ['has had assets deleted by hand', 'delete from assets where favourite'],
])('a database that %s is rebuilt', async (_, statement) => {
  await home.api.add(randomBytes(100));
  await expectRebuiltAfter(() => home.query(statement));
});

test('rows that vanish unnoticed never reach a snapshot, and come back at the next start', async () => {
  await home.idle();
  const rows = await home.rows();
  await home.query(`
    alter table asset_parts disable trigger record_change;
    delete from asset_parts where id = (select id from asset_parts where asset_id in
      (select id from assets where favourite));
    select graphile_worker.add_job('tidy')`);
  await expect.poll(() => onDatabaseUnfit.mock.calls).toHaveLength(1);
  await home.device.restart();
  expect(await home.rows()).toEqual(rows);
});

test("damage in the middle of each disk's snapshot and journal is made good from the other", async () => {
  await home.snapshot();
  const added = [];
  for (const size of [101, 102, 103]) added.push(await home.api.add(randomBytes(size)));
  await expectRebuiltAfter(async () => {
    await home.loseDatabase();
    for (const disk of [0, 1]) {
      const isHit = (line) =>
        line.page === 3 + disk || JSON.stringify(line).includes(added[disk].id);
      await home.rewriteCatalog(disk, (line) => !isHit(line) && line);
    }
  });
});

test('an original whose rows are lost is adopted, but no half-done edit and no purged file', async () => {
  const { api } = home;
  await home.idle();
  const [photo, doomed] = [await makeJpeg({ takenAt: '2021-07-04 10:30:00' }), randomBytes(100)];
  const lost = await api.upload(photo, { filename: 'picnic.jpg' });
  const purged = await api.upload(doomed);
  await home.idle();
  const purgedBytes = await readFile(home.originalOn(0, purged.uploadId));
  await api.post('/assets/delete', { assetIds: [purged.assetId] });
  await api.post('/assets/purge', { assetIds: [purged.assetId] });
  await home.idle();
  const others = (await api.list()).filter(({ id }) => id !== lost.assetId);

  const halfDone = home.originalOn(0, madeFileId());
  await home.device.restart(async () => {
    await home.loseDatabase();
    for (const disk of [0, 1]) {
      await home.rewriteCatalog(
        disk,
        (line) => !JSON.stringify(line).includes(lost.assetId) && line,
      );
    }
    await writeFile(home.originalOn(0, purged.uploadId), purgedBytes);
    await cp(home.originalOn(0, lost.uploadId), halfDone);
    await utimes(halfDone, 0, 0);
  });
  await home.idle();

  const adopted = await api.settled(photo);
  expect(adopted.fileName).toBe(`Recovered-${lost.uploadId}.jpg`);
  expect(adopted.takenAt).toMatch(/^2021-07-04T10:30/);
  expect(await api.bytes(pathOf(adopted))).toEqual(photo);
  expect((await api.list()).filter(({ id }) => id !== adopted.id)).toEqual(others);
  expect([halfDone, home.originalOn(0, purged.uploadId)].filter(existsSync)).toEqual([]);
  expect(await outcomeOf(api.create(doomed, { intent: 'backup' }))).toBe('410 DELETED_ON_DEVICE');
});

test('work under way goes on: an erasure, a preview, and a Live Photo that lacks its clip', async () => {
  const { still, clip } = await makeLivePair();
  const photo = await home.api.add(still, { filename: 'live.heic' });
  const unread = await home.api.add(await makeJpeg());
  const leaver = await home.join('leaver');
  await leaver.add(randomBytes(100));
  await home.query(`
    update accounts set erasing = 'account' where id = '${leaver.account.id}';
    update asset_versions set picture_state = 'pending' where asset_id = '${unread.id}'`);
  // Each of these writes its account's journal.
  await Promise.all([home.api, leaver].map((api) => api.lookUp(clip)));

  await home.device.restart(home.loseDatabase);
  await home.idle();
  expect(await home.api.add(clip)).toMatchObject({ id: photo.id, hasMotion: true });
  expect(await home.api.get(`/assets/${unread.id}`)).toMatchObject({ pictureState: 'ready' });
  const left = await filesUnder(join(home.device.diskDirs[0], 'accounts', leaver.account.id));
  expect(left).toEqual([expect.stringMatching(/snapshot$/)]);
});

test("an older server's catalog goes through the migrations since, between the right lines", async () => {
  await home.snapshot();
  await home.api.post('/albums', {
    title: 'Since the update',
    assetIds: [(await home.api.list())[0].id],
  });
  const laterColumns = ['folder_id', 'edit', 'base_version_id', 'request_key'];
  const aged = ({ table, put }) => ({ table, put: omit(put, laterColumns) });
  await home.idle();
  const [library, albums] = [await home.api.list(), await home.api.get('/albums')];
  await home.device.restart(async () => {
    await home.loseDatabase();
    for (const disk of [0, 1]) {
      await home.rewriteCatalog(disk, (line) =>
        'page' in line ? { ...line, schemaVersion: 2, entries: line.entries.map(aged) } : line,
      );
    }
  });
  expect(await home.api.list()).toEqual(library);
  expect(await home.api.get('/albums')).toEqual(albums);
});

test('what cannot be restored is refused, with the disks and the database untouched', async () => {
  await home.idle();
  const rows = await home.rows();
  async function expectRefusal(message, mishap) {
    let before;
    const start = home.device.restart(async () => {
      await mishap();
      before = await bytesOnDisks();
    });
    await expect(start).rejects.toThrow(message);
    expect(await bytesOnDisks()).toEqual(before);
  }

  let shelved;
  await expectRefusal("its table recipes is not Hearthroll's", async () => {
    shelved = [await home.shelve(0), await home.shelve(1)];
    await home.loseDatabase();
    await home.query("create table recipes as select 'soup' as name");
  });
  expect(await home.query('select name from recipes')).toEqual([{ name: 'soup' }]);
  await expectRefusal('written by a newer Hearthroll', async () => {
    await home.loseDatabase();
    await home.rewriteCatalog(1, (line) => ({ ...line, schemaVersion: SCHEMA_VERSION + 1 }));
  });
  expect(await home.query("select from pg_tables where schemaname = 'public'")).toEqual([]);
  await expectRefusal('`hearthroll recover` gets its originals back', async () => {
    for (const disk of [0, 1]) await rm(home.pathOn(disk, 'catalog'), { recursive: true });
  });

  await home.device.restart(() => Promise.all(shelved.map((plugIn) => plugIn())));
  expect(await home.rows()).toEqual(rows);
});
