import { randomBytes } from 'node:crypto';
import {
  databaseServerUrl,
  dropDatabase,
  ensureDatabase,
  queryOnce,
} from '@hearthroll/dev/database';
import { expect, onTestFinished, test, vi } from 'vitest';
import { PATIENTLY } from '../../__tests__/support';
import { connect } from '../../database/connect';
import { enqueue } from '../queue';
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
