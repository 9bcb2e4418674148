import { randomBytes } from 'node:crypto';
import { appendFile, readdir, readFile } from 'node:fs/promises';
import { queryOnce } from '@hearthroll/dev/database';
import { expect, test, vi } from 'vitest';
import { PATIENTLY, sha256, useHome } from '../../__tests__/support';
import { SCHEMA_VERSION } from '../../database/migrations';
import { soundLines } from '../format';
import { CATALOGUED_TABLES } from '../tables';

const home = useHome();
const query = (statement) => queryOnce(home.device.databaseUrl, statement);
const namesOn = async (disk) =>
  (await readdir(home.pathOn(disk, 'catalog'))).filter((name) => name !== 'draft').sort();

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
  const lines = await linesOn(0);
  expect(lines.map((line) => line.after)).toEqual([
    0,
    ...lines.slice(0, -1).map((line) => line.change),
  ]);
  expect(lines.every((line) => line.change > line.after)).toBe(true);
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
  expect(lines[0]).toMatchObject({ schemaVersion: SCHEMA_VERSION, change, page: 0 });
  expect(lines.at(-1)).toMatchObject({ page: lines.length - 1, isLast: true });

  await home.api.add(randomBytes(200));
  await expectDisksToMatchDatabase();
});
