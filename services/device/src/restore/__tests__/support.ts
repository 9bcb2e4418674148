import { cp, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { queryOnce } from '@hearthroll/dev/database';
import { expect, vi } from 'vitest';
import { PATIENTLY, useHome } from '../../__tests__/support';
import { encodeLine, soundLines } from '../../catalog/format';
import { CATALOGUED_TABLES } from '../../catalog/tables';

const EVERYTHING = [
  ...CATALOGUED_TABLES.map((table) => `select '${table}/' || id, to_jsonb(t) from ${table} t`),
  "select 'day/' || account_id || day, to_jsonb(count) from timeline_days where count > 0",
  "select 'use/' || account_id, to_jsonb(bytes) from storage_use where bytes > 0",
].join(' union all ');

/** Every catalogued row and every counter. */
export async function rowsIn(databaseUrl) {
  const rows = await queryOnce(databaseUrl, `select * from (${EVERYTHING}) found (key, value)`);
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

/** A home, with the ways to give it a bad day. */
export function useUnluckyHome(overrides) {
  const home = useHome(overrides);
  const query = (statement, values) => queryOnce(home.device.databaseUrl, statement, values);
  const dirOf = (disk) => home.device.diskDirs[disk];

  async function pull(disk) {
    await rm(dirOf(disk), { recursive: true });
    await mkdir(dirOf(disk));
  }

  /** Until all that was queued is done, and no disk is catching up or being checked. */
  const idle = () =>
    vi.waitFor(async () => {
      // Asking begins a check that is due, which would otherwise begin seconds into another test.
      const { disks, work } = await home.api.get('/disks');
      expect(disks.map(({ state }) => state)).not.toContain('degraded');
      expect(work).toBeNull();
      const due = await query(`
        select task_identifier from graphile_worker.jobs where run_at <= now() union all
        select after_restore from change_counters
        where account_id = '${home.api.account.id}' and after_restore is not null`);
      expect(due).toEqual([]);
      expect((await home.api.get('/tasks')).tasks).toEqual([]);
    }, PATIENTLY);

  const catalogFiles = async (disk, ending = '') =>
    (await readdir(home.pathOn(disk, 'catalog')))
      .filter((name) => name.endsWith(ending))
      .sort()
      .map((name) => home.pathOn(disk, 'catalog', name));

  return Object.assign(home, {
    query,
    pull,
    idle,
    catalogFiles,
    rows: () => rowsIn(home.device.databaseUrl),
    epoch: async () => (await query('select epoch from device'))[0].epoch,
    loseDatabase: () =>
      query('drop schema if exists public, graphile_worker cascade; create schema public'),

    async snapshot() {
      await query("select graphile_worker.add_job('tidy')");
      await idle();
    },

    /** Keeps a stopped device's disk as it is. Resolves to the way to plug that in again. */
    async shelve(disk) {
      const shelf = `${dirOf(disk)}-${crypto.randomUUID()}`;
      await cp(dirOf(disk), shelf, { recursive: true, preserveTimestamps: true });
      // In one step, or a running device could find its label before its catalog.
      return () => pull(disk).then(() => rename(shelf, dirOf(disk)));
    },

    /** `change` gives each line anew, or nothing for one that is to be damaged. */
    async rewriteCatalog(disk, change) {
      for (const path of await catalogFiles(disk)) {
        const lines = [...soundLines(await readFile(path))].map((line) => {
          const changed = change(line);
          return changed ? encodeLine(changed) : encodeLine(line).fill(0, 30, 40);
        });
        await writeFile(path, Buffer.concat(lines));
      }
    },
  });
}
