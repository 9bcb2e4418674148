import { randomBytes } from 'node:crypto';
import { appendFile, readdir, readFile } from 'node:fs/promises';
import { queryOnce } from '@hearthroll/dev/database';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { filesUnder, PATIENTLY, sha256, useHome } from '../../__tests__/support';
import { SCHEMA_VERSION } from '../../database/migrations';
import { encodeLine, isCatalogName, soundLines } from '../format';
import { CATALOGUED_TABLES } from '../tables';

const home = useHome();
const query = (statement) => queryOnce(home.device.databaseUrl, statement);
const namesOn = async (disk) =>
  (await readdir(home.pathOn(disk, 'catalog'))).filter(isCatalogName).sort();

async function linesOn(disk) {
  const files = (await namesOn(disk)).map((name) => readFile(home.pathOn(disk, 'catalog', name)));
  return (await Promise.all(files)).flatMap((file) => [...soundLines(file)]);
}

async function rowsOn(disk) {
  const rows = {};
  for (const { table, put, remove } of (await linesOn(disk)).flatMap(
    (line) => line.entries ?? [],
  )) {
    if (put) rows[`${table}/${put.id}`] = put;
    else delete rows[`${table}/${remove}`];
  }
  return rows;
}

async function expectDisksToMatchDatabase() {
  const selects = CATALOGUED_TABLES.map(
    (table) => `select '${table}/' || id as key, to_json(t) as row from ${table} t`,
  );
  const rows = Object.fromEntries(
    (await query(selects.join(' union all '))).map(({ key, row }) => [key, row]),
  );
  expect(await rowsOn(0)).toEqual(rows);
  expect(await rowsOn(1)).toEqual(rows);
}

test('a snapshot covers the same tables as the journal', async () => {
  const triggers = await query(
    "select tgrelid::regclass::text as name from pg_trigger where tgname = 'record_change'",
  );
  expect(triggers.map(({ name }) => name).sort()).toEqual([...CATALOGUED_TABLES].sort());
});

test('no answer runs ahead of the journal, whose changes are in order with none missing', async () => {
  const files = Array.from({ length: 12 }, () => randomBytes(200));
  await Promise.all(
    files.map(async (bytes) => {
      const { assetId } = await home.api.upload(bytes);
      for (const disk of [0, 1]) expect(await rowsOn(disk)).toHaveProperty([`assets/${assetId}`]);
    }),
  );
  const assetIds = (await Promise.all(files.map(home.api.settled))).map(({ id }) => id);
  await home.api.add(randomBytes(50), { partOf: sha256(files[5]), role: 'edit' });
  await home.api.post('/assets/favourite', { assetIds, favourite: true });
  await home.api.post('/assets/delete', { assetIds: assetIds.slice(0, 4) });
  await home.api.post('/assets/purge', { assetIds: assetIds.slice(0, 2) });

  await expectDisksToMatchDatabase();
  const changes = (await linesOn(0)).map((line) => line.change);
  expect(changes).toEqual(changes.map((_, index) => index + 1));
});

test('a change that a crash kept from the journal is written at the next start', async () => {
  await home.device.restart(async () => {
    await query('update assets set favourite = false');
    await appendFile(home.pathOn(0, 'catalog', (await namesOn(0)).at(-1)), '1a2b3c4d {"chan');
  });
  await expectDisksToMatchDatabase();
});

test('the nightly snapshot replaces the journal, which then goes on from it', async () => {
  const { change } = await home.api.get('/timeline');
  await query("select graphile_worker.add_job('tidy')");
  await vi.waitFor(async () => {
    for (const disk of [0, 1])
      expect(await namesOn(disk)).toEqual([expect.stringMatching(/snapshot$/)]);
  }, PATIENTLY);
  const lines = await linesOn(1);
  expect(lines[0]).toEqual({ schemaVersion: SCHEMA_VERSION, change });
  expect(lines.at(-1)).toEqual({ entryCount: Object.keys(await rowsOn(1)).length });

  await home.api.add(randomBytes(200));
  await expectDisksToMatchDatabase();
});

test('with an emptied database the device does not start, and the disks stay as they were', async () => {
  const hashes = async () =>
    Promise.all(
      (await filesUnder(home.device.diskDirs[0])).map(async (path) => sha256(await readFile(path))),
    );
  const before = await hashes();
  const emptied = home.device.restart(() =>
    query('drop schema public cascade; create schema public'),
  );
  await expect(emptied).rejects.toThrow(/database is behind/);
  expect(await hashes()).toEqual(before);
});

test('a cut or damaged file gives exactly the lines before the fault', () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ unit: 'binary' }), { minLength: 1 }),
      fc.nat(),
      fc.boolean(),
      (ids, spot, cut) => {
        const lines = ids.map((remove, change) => ({
          change,
          entries: [{ table: 'assets', remove }],
        }));
        const file = Buffer.concat(lines.map(encodeLine));
        const at = spot % file.length;
        const wholeCount = file.subarray(0, at).filter((byte) => byte === 10).length;
        file[at] ^= 1;
        expect([...soundLines(cut ? file.subarray(0, at) : file)]).toEqual(
          lines.slice(0, wholeCount),
        );
      },
    ),
    { seed: 3 },
  );
});
