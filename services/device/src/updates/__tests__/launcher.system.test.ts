import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { appendFile, readFile, rm, symlink, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { flipByte, outcomeOf, PATIENTLY, sha256 } from '../../__tests__/support';
import { HARMFUL_MIGRATION, migration, NEVER_UP, useLaunchedHome } from './support';

const PLATFORM = `${process.platform}-${process.arch}`;
const home = useLaunchedHome();
const ask = (version, who = home.api) =>
  outcomeOf(who.call('POST', '/update', { json: { version } }));

describe('version and data stay as they were after', () => {
  let before, archive, file, bytes;
  const offer = (changes, key) =>
    home.source.publish({ version: '1.1.0', archives: { [PLATFORM]: archive }, ...changes }, key);
  const offerArchive = (changes) => offer({ archives: { [PLATFORM]: { ...archive, ...changes } } });

  async function expectFailure(failure, version = '1.1.0') {
    expect((await home.update(version)).outcome).toMatchObject({ version, failure });
    expect(await home.state()).toEqual(before);
  }

  async function forgeNotes() {
    const [header, payload, signature] = (await readFile(home.source.manifestFile, 'utf8')).split(
      '.',
    );
    const forged = JSON.stringify({
      ...JSON.parse(Buffer.from(payload, 'base64url')),
      notes: 'Hi',
    });
    await writeFile(
      home.source.manifestFile,
      [header, Buffer.from(forged).toString('base64url'), signature].join('.'),
    );
  }

  beforeAll(async () => {
    before = await home.state();
    expect(before).toMatchObject({ version: '1.0.0', originals: [before.assets[0].contentHash] });
    ({ archive, file } = await home.release('1.1.0'));
    bytes = await readFile(file);
  });

  test('a request by a member, or for a version that is not on offer', async () => {
    expect(await home.check()).toMatchObject({ check: 'available', obstacle: null });
    expect(await ask('1.1.0', home.member)).toBe('403 OWNER_ONLY');
    expect(await ask('1.2.0')).toBe('409 UPDATE_NOT_AVAILABLE');
    expect(await ask('../1.1.0')).toBe('400 BAD_REQUEST');
    expect(await home.state()).toEqual(before);
  });

  const UNTRUSTED = { check: 'untrusted', release: null };
  test.each([
    ['a tampered manifest', forgeNotes, UNTRUSTED],
    [
      'a manifest signed with another key',
      () => offer({}, generateKeyPairSync('ed25519').privateKey),
      UNTRUSTED,
    ],
    ['a missing manifest', () => rm(home.source.manifestFile), { check: 'unreachable' }],
    [
      'an older release',
      () => offer({ version: '0.10.0' }),
      { check: 'upToDate', release: null },
      '0.10.0',
    ],
    ['the same release', () => offer({ version: '1.0.0' }), { check: 'upToDate' }, '1.0.0'],
    [
      "another platform's release",
      () => offer({ archives: { 'linux-riscv64': archive } }),
      { obstacle: 'platform' },
    ],
    ['a release for a later Node', () => offer({ node: '>=999' }), { obstacle: 'node' }],
  ])('%s', async (_, spoil, status, version = '1.1.0') => {
    await offer();
    await spoil();
    expect(await home.check()).toMatchObject(status);
    expect(await ask(version)).toBe('409 UPDATE_NOT_AVAILABLE');
    expect(await home.state()).toEqual(before);
  });

  test.each([
    ['a tampered archive', () => flipByte(file, 5000), 'tampered'],
    ['an archive longer than was signed', () => appendFile(file, 'more'), 'tampered'],
    ['an archive shorter than was signed', () => truncate(file, 5000), 'tampered'],
    ['a missing archive', () => rm(file), 'downloadFailed'],
    [
      'an archive too large for the boot medium',
      () => offerArchive({ unpackedBytes: 2 ** 52 }),
      'noSpace',
    ],
    [
      'an archive that unpacks to more than was signed',
      () => offerArchive({ unpackedBytes: 9 }),
      'unpackFailed',
    ],
    ["another version's archive", () => offer({ version: '1.2.0' }), 'unpackFailed', '1.2.0'],
    [
      'an archive with a link in it',
      () => home.release('1.1.0', { alter: (folder) => symlink('main.js', join(folder, 'link')) }),
      'unpackFailed',
    ],
  ])('%s', async (_, spoil, ...failure) => {
    await writeFile(file, bytes);
    await offer();
    await spoil();
    await expectFailure(...failure);
  });

  test('a version that crashes at once', async () => {
    await home.release('1.1.0', { edits: { 'main.ts': () => 'throw new Error("Broken")' } });
    await expectFailure('crashed');
  });

  test('a version that migrates, comes up and then crashes', async () => {
    const crash = { 'main.ts': (source) => `${source}\nprocess.exit(1);` };
    await home.release('1.1.1', { edits: { ...HARMFUL_MIGRATION, ...crash } });
    await expectFailure('crashed', '1.1.1');
  });
});

test('a version on trial acknowledges nothing that its rollback would lose', async () => {
  const crashAfterUpload = `
    import { subscribe } from 'node:diagnostics_channel';
    subscribe('http.server.request.start', () => setTimeout(() => process.exit(1), 1500));`;
  await home.release('1.1.2', {
    edits: { ...NEVER_UP, 'main.ts': (source) => crashAfterUpload + source },
  });
  await home.begin('1.1.2');

  const acknowledged = [];
  await vi.waitFor(async () => {
    const bytes = randomBytes(100);
    await home.api.upload(bytes);
    acknowledged.push(bytes);
    expect((await home.api.get('/update')).outcome).toMatchObject({
      version: '1.1.2',
      failure: 'crashed',
    });
  }, PATIENTLY);
  await vi.waitFor(async () => expect((await home.api.get('/tasks')).tasks).toEqual([]), PATIENTLY);
  expect((await home.state()).originals).toEqual(expect.arrayContaining(acknowledged.map(sha256)));
});

test('a good update shows to a member, migrates, keeps the data and outlasts a restart', async () => {
  const before = await home.state();
  const { host, port } = home.device.address;
  const socket = new WebSocket(`wss://${host}:${port}/api/v1/events`, {
    headers: home.member.headers,
    rejectUnauthorized: false,
  });
  const tasks = [];
  socket.on('message', (text) => tasks.push(...(JSON.parse(text).payload.tasks ?? [])));
  await once(socket, 'message');

  await home.release('1.10.0', { edits: migration('create table novelty ()') });
  expect(await home.update('1.10.0')).toMatchObject({
    check: 'upToDate',
    release: { notes: 'Notes on 1.10.0' },
    outcome: { version: '1.10.0', failure: null },
  });
  expect(tasks).toContainEqual(expect.objectContaining({ kind: 'update', state: 'running' }));
  const after = {
    ...before,
    version: '1.10.0',
    migrations: [...before.migrations, '999'],
    releases: ['1.10.0'],
  };
  expect(await home.state()).toEqual(after);

  expect(await home.launcher.stop()).toMatchObject({ exitCode: 0 });
  const noSource = { UPDATE_URL: '', UPDATE_PUBLIC_KEY: '' };
  expect(await home.relaunch(noSource)).toMatchObject({ check: 'noSource' });
  expect(await home.state()).toEqual(after);
});
