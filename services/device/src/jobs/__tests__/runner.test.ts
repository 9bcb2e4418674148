import { randomBytes } from 'node:crypto';
import {
  databaseServerUrl,
  dropDatabase,
  ensureDatabase,
  queryOnce,
} from '@hearthroll/dev/database';
import { runMigrations } from 'graphile-worker';
import { expect, onTestFinished, test, vi } from 'vitest';
import { holdLocks, PATIENTLY } from '../../__tests__/support';
import { connect } from '../../database/connect';
import { enqueue, enqueueSnapshot } from '../queue';
import { startJobs } from '../runner';

test('a job under way when PostgreSQL goes down is run again once it is back', async () => {
  const name = `hearthroll_test_${randomBytes(6).toString('hex')}`;
  const log = { fault: vi.fn() };
  const { db, pool } = connect(await ensureDatabase(name), log);
  const admin = (statement) => queryOnce(databaseServerUrl(), statement);

  const erase = vi
    .fn(async () => {})
    .mockImplementationOnce(async () => {
      await admin(`alter database ${name} allow_connections false`);
      await admin(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = user`,
      );
      throw new Error('holiday.jpg could not be read');
    });
  const jobs = await startJobs(pool, log, 1, { erase });
  onTestFinished(async () => {
    await jobs.stop();
    await db.destroy();
    await dropDatabase(name);
  });

  await enqueue(db, 'erase', { accountId: 'a', fileIds: [] });
  await vi.waitFor(
    () =>
      expect(log.fault).toHaveBeenCalledWith('The job queue will start again', expect.anything()),
    PATIENTLY,
  );
  await admin(`alter database ${name} allow_connections true`);
  await vi.waitFor(() => expect(erase).toHaveBeenCalledTimes(2), PATIENTLY);
});

test('a job is queued anew, also in the moment that a worker takes the one with its key', async () => {
  const name = `hearthroll_test_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(name);
  const { db, pool } = connect(url, { fault: vi.fn() });
  onTestFinished(() => db.destroy().then(() => dropDatabase(name)));
  await runMigrations({ pgPool: pool });

  await enqueueSnapshot(db, 'a');
  const taking = await holdLocks(url, 'update graphile_worker._private_jobs set locked_at = now()');
  await Promise.all([enqueueSnapshot(db, 'a'), taking.reached().then(taking.release)]);
  const waiting = 'select key from graphile_worker.jobs where locked_at is null';
  expect(await queryOnce(url, waiting)).toEqual([{ key: 'snapshot/a' }]);
});
