/** Needs root, for a network namespace in which there is nothing but loopback. */
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, readdir, rm, stat, symlink } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { databaseServerUrl } from '@hearthroll/dev/database';
import { REPO_ROOT } from '@hearthroll/dev/stack-info';
import { groupPhoto } from '@hearthroll/dev/testing/portraits';
import { writeTinySiglip } from '@hearthroll/dev/testing/tiny-siglip';
import { noop } from 'es-toolkit';
import { execa } from 'execa';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { bundle } from '../../../scripts/bundle';
import { isUnusedModelFile } from '../../../scripts/model-files';
import { page, plain } from './support';

const MODEL_LIBRARIES = /^(@huggingface|@tensorflow|@vladmandic|onnxruntime|core-js$)/;

/** The built server, with only those files of the model libraries that a release has. */
async function install(root) {
  const filter = async (path) =>
    (await stat(path)).isDirectory() || !isUnusedModelFile(path, process.arch);
  await mkdir(join(root, 'node_modules'));
  for (const name of await readdir(join(REPO_ROOT, 'node_modules'))) {
    const [from, to] = [REPO_ROOT, root].map((folder) => join(folder, 'node_modules', name));
    await (MODEL_LIBRARIES.test(name)
      ? cp(from, to, { recursive: true, filter })
      : symlink(from, to));
  }
  await bundle(join(root, 'server/dist'));
  await symlink(join(REPO_ROOT, 'services/device/node_modules'), join(root, 'server/node_modules'));
  return join(root, 'server/dist/index.js');
}

/** PostgreSQL by way of a socket file, which needs no network. */
async function lendDatabase(folder) {
  const { host, port, user, password = '' } = new pg.Client(databaseServerUrl());
  const address = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const server = createServer((client) => pipeline(client, connect(address), client, noop));
  await once(server.listen(join(folder, '.s.PGSQL.5432')).unref(), 'listening');
  return `postgres://${user}:${encodeURIComponent(password)}@localhost/postgres?host=${folder}`;
}

test('with no network at all, a release runs every model and answers', async () => {
  const root = await mkdtemp(join(tmpdir(), 'hearthroll-offline-'));
  onTestFinished(() => rm(root, { recursive: true }));
  const found = { people: ['a.jpg'], 'boarding pass': ['b.png'], 'green hills': ['c.png'] };
  const ipcInput = {
    entry: await install(root),
    folder: await writeTinySiglip(root),
    pictures: {
      'a.jpg': await groupPhoto(6).toBuffer(),
      'b.png': await page(['Your boarding pass']),
      'c.png': await plain('green'),
    },
    searches: Object.keys(found),
  };
  const isolated = ['--net', 'sh', '-c', 'ip link set lo up && exec "$@"', 'sh', process.execPath];
  const script = ['--import', 'tsx', join(import.meta.dirname, 'index-offline.ts')];
  const { stdout, stderr } = await execa('unshare', [...isolated, ...script], {
    ipcInput,
    env: { DATABASE_URL: await lendDatabase(root) },
    // The models run at a low priority, so they wait for the tests beside them.
    timeout: 540_000,
  });

  expect(stderr).toBe('');
  expect(JSON.parse(stdout)).toEqual({ networks: ['lo'], found, peopleCount: 4 });
});
