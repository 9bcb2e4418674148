import { chown, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { attempt, retry } from 'es-toolkit';
import { execa } from 'execa';
import { queryOnce } from '../database';
import { freePort } from '../free-port';
import { LOOPBACK } from '../loopback';

/** PostgreSQL refuses to run as root. */
async function unprivileged() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = async (flag: string) => Number((await execa`id ${flag} nobody`).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** A PostgreSQL server of one test's own, which that test may kill. */
export async function startScratchPostgres() {
  const dir = await mkdtemp(join(tmpdir(), 'hearthroll-postgres-'));
  const user = await unprivileged();
  if (user) await chown(dir, user.uid, user.gid);
  const { stdout: bin } = await execa`pg_config --bindir`;
  const run = execa({ ...user, cwd: dir });
  await run`${join(bin, 'initdb')} --no-sync --auth trust --username scratch --pgdata ${dir}`;

  const port = await freePort();
  const url = `postgres://scratch@${LOOPBACK}:${port}/postgres`;
  const launch = () =>
    run({
      reject: false,
      stdio: 'ignore',
    })`${join(bin, 'postgres')} -D ${dir} -h ${LOOPBACK} -p ${port} -k ${dir}`;
  let server = launch();

  async function start(): Promise<void> {
    function ask() {
      // It also refuses to start for as long as any process of the last one is left.
      if (server.exitCode !== null || server.signalCode !== null) server = launch();
      return queryOnce(url, 'select');
    }
    await retry(ask, { retries: 1200, delay: 50 });
  }
  await start();

  return {
    url,
    start,

    /** Ends the server and each of its own processes, with no chance to tidy up. */
    async kill(): Promise<void> {
      const children = await readFile(`/proc/${server.pid}/task/${server.pid}/children`, 'utf8');
      server.kill('SIGKILL');
      for (const pid of children.match(/\d+/g) ?? [])
        attempt(() => process.kill(Number(pid), 'SIGKILL'));
      await server;
    },

    async stop(): Promise<void> {
      server.kill('SIGQUIT');
      await server;
      await rm(dir, { recursive: true });
    },
  };
}
