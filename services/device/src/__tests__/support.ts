import { createHash } from 'node:crypto';
import { open, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { queryOnce } from '@hearthroll/dev/database';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import pg from 'pg';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, onTestFinished, vi } from 'vitest';

export const BLOCK = 65_536;
export const PATIENTLY = { timeout: 90_000, interval: 100 };
export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** Speaks plain HTTP to the device, with the given credentials. */
export function apiFor(device, credentials) {
  const call = (method, path, { json, headers, ...rest } = {}) =>
    device.call(path, {
      method,
      headers: { ...credentials, ...(json && { 'content-type': 'application/json' }), ...headers },
      body: json && JSON.stringify(json),
      ...rest,
    });
  const tus = (method, path, headers, rest) =>
    call(method, `/uploads${path}`, { headers: { 'tus-resumable': '1.0.0', ...headers }, ...rest });
  const ok = async (replying) => {
    const reply = await replying;
    if (!reply.ok) throw new Error(`${reply.status} ${await reply.text()}`);
    return reply;
  };

  const api = {
    call,
    tus,
    get: async (path) => (await ok(call('GET', path))).json(),
    /** Asks again for as long as the device says that it is still working, as a phone does. */
    async post(path, json) {
      const reply = await ok(call('POST', path, { json }));
      return reply.status === 202 ? api.post(path, json) : reply;
    },
    bytes: async (path) => Buffer.from(await (await ok(call('GET', path))).arrayBuffer()),
    list: async () => (await api.get('/assets')).assets,
    create(bytes, metadata = {}, size = bytes.length) {
      const pairs = Object.entries({ sha256: sha256(bytes), filename: 'clip.mp4', ...metadata });
      return tus('POST', '', {
        'upload-length': String(size),
        'upload-metadata': pairs
          .map(([k, v]) => `${k} ${Buffer.from(String(v)).toString('base64')}`)
          .join(),
      });
    },
    begin: async (...args) => (await ok(api.create(...args))).json(),
    patch: (id, offset, body, rest) =>
      tus(
        'PATCH',
        `/${id}`,
        { 'upload-offset': String(offset), 'content-type': 'application/offset+octet-stream' },
        { body, duplex: 'half', ...rest },
      ),
    offsetOf: async (id) => Number((await ok(tus('HEAD', `/${id}`))).headers.get('upload-offset')),
    async upload(bytes, metadata) {
      const { uploadId, offset, assetId } = await api.begin(bytes, metadata);
      if (assetId) return { uploadId, assetId };
      const reply = await ok(api.patch(uploadId, offset, bytes.subarray(offset)));
      return { uploadId, assetId: reply.headers.get('hearthroll-asset-id') };
    },
    async lookUp(bytes) {
      const reply = await api.post('/files/lookup', { contentHashes: [sha256(bytes)] });
      return (await reply.json()).files[0];
    },
    /** The asset that holds these bytes, once the device has finished with it. */
    settled: (bytes) =>
      vi.waitFor(async () => {
        const { state, assetId } = await api.lookUp(bytes);
        expect(state).toBe('ready');
        return api.get(`/assets/${assetId}`);
      }, PATIENTLY),
    async add(bytes, metadata) {
      await api.upload(bytes, metadata);
      return api.settled(bytes);
    },
  };
  return api;
}

/** A device with one signed-in account, for all the tests of a file. */
export function useHome(overrides) {
  const home = {
    log: [],
    async join(username, role) {
      const login = await home.device.signUp(username, role);
      return { ...login, ...apiFor(home.device, login.headers) };
    },
    /** A path in the first account's folder on one disk. */
    pathOn: (disk, ...path) =>
      join(home.device.diskDirs[disk], 'accounts', home.api.account.id, ...path),
    originalOn: (disk, id) => home.pathOn(disk, 'originals', id.slice(0, 2), `${id}.age`),
  };
  beforeAll(async () => {
    const logger = pino({}, { write: (line) => home.log.push(line) });
    home.device = await startTestDevice({ logger, ...overrides });
    home.api = await home.join('owner', 'owner');
  });
  afterAll(() => home.device?.stop());
  return home;
}

/** Runs a statement and keeps its locks, until `release` or the end of the test. */
export async function holdLocks(databaseUrl, statement) {
  const holder = new pg.Client(databaseUrl);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query(`begin; ${statement}`);
  const [{ pid }] = (await holder.query('select pg_backend_pid() as pid')).rows;
  const blocked = 'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';
  const heldUp = () => queryOnce(databaseUrl, blocked, [pid]);
  return {
    heldUp,
    reached: () => expect.poll(heldUp).not.toEqual([]),
    release: () => holder.query('commit'),
  };
}

export const pathOf = (asset, rendition = 'file', versionId = asset.currentVersionId) =>
  `/assets/${asset.id}/versions/${versionId}/${rendition}`;

/** `'409 OFFSET_MISMATCH'`, or just the status of an answer that is no refusal. */
export async function outcomeOf(replying) {
  const reply = await replying;
  await reply.arrayBuffer();
  return `${reply.status} ${reply.headers.get('hearthroll-error') ?? ''}`.trim();
}

export async function filesUnder(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true }).catch(() => []);
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

export async function flipByte(path, position) {
  const file = await open(path, 'r+');
  const { buffer } = await file.read(Buffer.alloc(1), 0, 1, position);
  await file.write(Buffer.from([buffer[0] ^ 0xff]), 0, 1, position);
  await file.close();
}
