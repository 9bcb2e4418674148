import { join } from 'node:path';
import { queryOnce } from '@hearthroll/dev/database';
import { startScratchPostgres } from '@hearthroll/dev/testing/scratch-postgres';
import { noop } from 'es-toolkit';
import { execaNode } from 'execa';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

/** Autovacuum takes minutes over it. */
const SLOW_TABLE = `
  create table novelty
  with (fillfactor = 10, autovacuum_vacuum_cost_delay = 100, autovacuum_vacuum_cost_limit = 1)
  as select generate_series(1, 30000)`;
const VACUUMS = "select from pg_stat_activity where query like 'autovacuum:%novelty'";

test('a rollback is stopped neither by autovacuum nor by a connection that was left', async () => {
  const postgres = await startScratchPostgres();
  onTestFinished(postgres.stop);
  for (const statement of [
    'create role plain login createdb',
    'create database library owner plain',
    'alter system set autovacuum_naptime = 1',
    'select pg_reload_conf()',
  ]) {
    await queryOnce(postgres.url, statement);
  }
  const url = `postgres://plain@${new URL(postgres.url).host}/library`;
  const run = (action) =>
    execaNode(join(import.meta.dirname, '../database-copy.ts'), [action], {
      nodeOptions: ['--import', 'tsx'],
      env: { DATABASE_URL: url },
    });

  await run('make');
  const left = new pg.Client(url).on('error', noop);
  await left.connect();
  await queryOnce(url, SLOW_TABLE);
  await expect.poll(() => queryOnce(postgres.url, VACUUMS)).toHaveLength(1);

  await run('restore');
  expect(await queryOnce(url, "select from pg_tables where tablename = 'novelty'")).toEqual([]);
});
