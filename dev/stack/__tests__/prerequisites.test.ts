import { once } from 'node:events';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import pg from 'pg';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { databaseServerUrl } from '../../database';
import { REPO_ROOT } from '../../stack-info';
import { adviceOnFfmpeg, missingPrerequisites } from '../prerequisites';

afterEach(() => vi.restoreAllMocks());

const aboutDatabase = async (url) =>
  (await missingPrerequisites(url)).filter((line) => !line.includes(' is missing: '));

test('with nothing installed, each prerequisite gets one line and nothing is started', async () => {
  const empty = await mkdtemp(path.join(tmpdir(), 'hearthroll-empty-'));
  const notPostgres = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(notPostgres, 'listening');
  onTestFinished(() => (notPostgres.close(), rm(empty, { recursive: true })));
  const address = `127.0.0.1:${notPostgres.address().port}`;

  const { exitCode, all } = await execa(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: REPO_ROOT,
    env: { PATH: empty, DEV_DIR: empty, DATABASE_URL: `postgres://ada:s3cret@${address}/postgres` },
    reject: false,
    all: true,
  });

  expect(all.split('\n')).toEqual([
    expect.stringContaining(`PostgreSQL at ${address} does not answer: install and start`),
    expect.stringContaining('install Java'),
    expect.stringContaining('npm install -g firebase-tools'),
    expect.stringContaining('install ffmpeg'),
    expect.stringContaining('install Perl'),
  ]);
  expect(all).not.toContain('s3cret');
  expect(exitCode).toBe(1);
  expect(await readdir(empty)).toEqual([]);
});

test('only an ffmpeg without zscale gets advice', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'hearthroll-ffmpeg-'));
  onTestFinished(() => (vi.unstubAllEnvs(), rm(folder, { recursive: true })));
  expect(await adviceOnFfmpeg()).toBeUndefined();

  const script = '#!/bin/sh\necho " ..C scale V->V Scale the input video size."\n';
  await writeFile(path.join(folder, 'ffmpeg'), script, { mode: 0o755 });
  vi.stubEnv('PATH', folder);
  expect(await adviceOnFfmpeg()).toContain('libzimg');
});

test('a working database needs nothing', async () => {
  expect(await aboutDatabase(databaseServerUrl())).toEqual([]);
});

test('a missing role gets the command that makes it', async () => {
  const url = databaseServerUrl().replace(/\/\/([^/]*@)?/, '//absent_role:absent_role@');
  expect(await aboutDatabase(url)).toEqual([
    expect.stringContaining("create role absent_role login createdb password 'absent_role'"),
  ]);
});

test('a role that may not create databases gets the command that lets it', async () => {
  // The tests' own role may not make such a role, so the answer is made up.
  vi.spyOn(pg.Client.prototype, 'query').mockResolvedValue({ rows: [{ allowed: false }] });
  expect(await aboutDatabase(databaseServerUrl())).toEqual([
    expect.stringMatching(/alter role \S+ createdb/),
  ]);
});

test.each(['localhost', 'mysql://localhost/db', 'postgres://a:b@localhost:port/db'])(
  '%s is named as not an address',
  async (url) => {
    expect(await aboutDatabase(url)).toEqual([
      expect.stringContaining('DATABASE_URL is not an address'),
    ]);
  },
);
