import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { installOver } from '@hearthroll/dev/testing/launcher';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import pg from 'pg';
import { afterAll, beforeAll, expect, vi } from 'vitest';
import { pathOf, PATIENTLY, sha256, useHome } from '../../__tests__/support';

export const migration = (sql) => ({
  'database/migrations/index.ts': (source) => `${source}\nMIGRATIONS['999'] = script('${sql}');`,
});
/** It changes rows that the journal follows, and leaves a schema that the old version cannot use. */
export const HARMFUL_MIGRATION = migration(
  'update assets set favourite = true; alter table timeline_days rename day to lost',
);
/** It listens, but never tells the launcher. */
export const NEVER_UP = { 'device.ts': (source) => source.replace('trial.reportUp();', '') };

/** A family with one photo, whose device is the built server under the real launcher. */
export function useLaunchedHome() {
  const home = useHome();
  let handBack, restarted;

  async function query(text, values) {
    const client = new pg.Client(home.device.databaseUrl);
    await client.connect();
    return (await client.query(text, values).finally(() => client.end())).rows;
  }

  Object.assign(home, {
    /** The status, once the device answers and no update is under way. */
    settled: () =>
      vi.waitFor(async () => {
        const status = await home.api.get('/update');
        expect(status.progress).toBeNull();
        return status;
      }, PATIENTLY),
    check: async () => (await home.api.post('/update/check', {})).json(),
    async begin(version) {
      await home.check();
      await home.api.post('/update', { version });
    },
    update: (version) => home.begin(version).then(home.settled),
    async relaunch(...how) {
      await home.launcher?.stop();
      home.launcher = home.launch(...how);
      return home.settled();
    },

    /** Everything that a failed update must leave as it was. */
    async state() {
      const assets = await home.api.list();
      const [{ name }] = await query('select current_database() as name');
      const copy = `before_update_${sha256(name).slice(0, 16)}`;
      return {
        version: (await home.api.get('/device')).serverVersion,
        assets,
        timeline: await home.api.get('/timeline'),
        originals: (await Promise.all(assets.map((one) => home.api.bytes(pathOf(one))))).map(
          sha256,
        ),
        migrations: (await query('select name from kysely_migration order by 1')).map(
          (row) => row.name,
        ),
        databaseCopies: await query('select datname from pg_database where datname = $1', [copy]),
        releases: await readdir(join(home.device.stateDir, 'releases')).catch(() => []),
      };
    },
  });

  beforeAll(async () => {
    home.member = await home.join('member');
    await home.api.add(await makeJpeg());
    Object.assign(home, await installOver(home.device));
    await new Promise((stopped) => {
      restarted = home.device.restart(
        () => new Promise((resolve) => stopped((handBack = resolve))),
      );
    });
    await home.relaunch();
  });
  afterAll(async () => {
    await home.launcher?.stop();
    await home.source?.stop();
    handBack?.();
    // The checkout's server refuses a database that a later version has migrated.
    await restarted?.catch(() => {});
  });
  return home;
}
