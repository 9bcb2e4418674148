import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { makeHeic } from '@hearthroll/dev/testing/media-files';
import { execa } from 'execa';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { REPO_ROOT } from '../../../scripts/pack';
import { PATIENTLY, sha256 } from '../../__tests__/support';
import { unpackRelease } from '../../disks/unpack-release';
import { SERVER_VERSION } from '../../version';
import { verifyManifest } from '../manifest';
import { HARMFUL_MIGRATION, NEVER_UP, useLaunchedHome } from './support';

const RELEASE_TIMEOUT_MS = 900_000;
const home = useLaunchedHome();
const release = (...args) =>
  execa('npm', ['run', '--silent', 'release', '--', ...args], { cwd: REPO_ROOT });
const readJson = async (...path) => JSON.parse(await readFile(join(...path), 'utf8'));

test(
  'the release script signs archives that run outside the repository',
  async () => {
    const folder = await mkdtemp(join(tmpdir(), 'hearthroll release '));
    onTestFinished(async () => {
      await home.relaunch();
      await rm(folder, { recursive: true });
    });
    const [key, notes] = [join(folder, 'key.pem'), join(folder, 'notes.txt')];
    await writeFile(notes, '\uFEFFFaster previews.\r\n更快。\r\n');
    const publicKey = (await release('--new-key', key)).stdout.replace('UPDATE_PUBLIC_KEY=', '');
    expect((await stat(key)).mode & 0o077).toBe(0);
    await expect(release('--new-key', key)).rejects.toThrow('already exists');
    await expect(release('--new-key', 'key.pem')).rejects.toThrow('outside the repository');

    await release('--key', key, '--notes', notes, '--out', folder);
    const manifest = await verifyManifest(
      await readFile(join(folder, 'manifest.jws'), 'utf8'),
      publicKey,
    );
    expect(manifest).toMatchObject({ version: SERVER_VERSION, notes: 'Faster previews.\n更快。' });

    const locked = (await readJson(REPO_ROOT, 'package-lock.json')).packages;
    for (const platform of ['linux-arm64', 'linux-x64']) {
      const archive = manifest.archives[platform];
      const [file, unpacked] = [join(folder, archive.fileName), join(folder, platform)];
      const bytes = await readFile(file);
      expect(archive).toMatchObject({ byteSize: bytes.length, sha256: sha256(bytes) });
      await unpackRelease(file, unpacked, SERVER_VERSION, archive.unpackedBytes);
      const own = await readdir(join(unpacked, 'services/device/dist'), { recursive: true });
      expect(own.filter((name) => name.endsWith('.map'))).toEqual([]);
      const licences = await readFile(join(unpacked, 'THIRD-PARTY-LICENCES.txt'), 'utf8');
      expect(
        ['kysely', 'NanoDet', 'GNU LESSER'].filter((name) => !licences.includes(name)),
      ).toEqual([]);

      const native = (await readdir(join(unpacked, 'node_modules/@img'))).filter((name) =>
        name.includes('linux'),
      );
      expect(native).toEqual([`sharp-libvips-${platform}`, `sharp-${platform}`]);
      const shipped = Object.keys(locked).filter(
        (path) => path.includes('node_modules') && existsSync(join(unpacked, path)),
      );
      for (const path of shipped) {
        expect(locked[path].dev, path).toBeUndefined();
        expect((await readJson(unpacked, path, 'package.json')).version).toBe(locked[path].version);
      }
      expect(
        shipped.filter((path) => /\/(react-native|firebase|vitest|esbuild)$/.test(path)),
      ).toEqual([]);
    }

    const before = await home.state();
    await home.relaunch({}, join(folder, `linux-${process.arch}`));
    expect(await home.state()).toEqual({ ...before, version: SERVER_VERSION });
    expect(await home.api.add(await makeHeic())).toMatchObject({ pictureState: 'ready' });
  },
  RELEASE_TIMEOUT_MS,
);

test('a version that migrates and then hangs is rolled back', async () => {
  await home.relaunch({ UPDATE_TRIAL_SECONDS: '10' });
  onTestFinished(() => home.relaunch());
  const before = await home.state();
  const hang = { 'device.ts': (source) => source.replace('trial.reportUp();', 'for (;;);') };
  await home.release('1.1.0', { edits: { ...HARMFUL_MIGRATION, ...hang } });
  expect((await home.update('1.1.0')).outcome).toMatchObject({ failure: 'timedOut' });
  expect(await home.state()).toEqual(before);
});

test('a power cut after the new version has migrated ends in a rollback', async () => {
  const before = await home.state();
  const pidFile = join(home.device.stateDir, 'pid');
  const tellPid = (source) =>
    `${source}\n(await import('node:fs')).writeFileSync(${JSON.stringify(pidFile)}, String(process.pid));`;
  await home.release('1.2.0', { edits: { ...HARMFUL_MIGRATION, ...NEVER_UP, 'main.ts': tellPid } });
  await home.begin('1.2.0');

  const pid = await vi.waitFor(() => readJson(pidFile), PATIENTLY);
  process.kill(pid, 'SIGSTOP');
  const stopped = home.launcher.stop('SIGKILL');
  process.kill(pid, 'SIGKILL');
  await stopped;

  expect((await home.relaunch()).outcome).toMatchObject({
    version: '1.2.0',
    failure: 'interrupted',
  });
  expect(await home.state()).toEqual(before);
});

test('no version is tried without a copy of the database', async () => {
  const before = await home.state();
  // PostgreSQL copies no database that someone is connected to.
  const visitor = new pg.Client(home.device.databaseUrl);
  await visitor.connect();
  onTestFinished(() => visitor.end());
  await home.release('1.3.0', { edits: HARMFUL_MIGRATION });
  expect((await home.update('1.3.0')).outcome).toMatchObject({ failure: 'copyFailed' });
  expect(await home.state()).toEqual(before);
});

test('only the newest good release is kept, and a rollback returns to it', async () => {
  const before = await home.state();
  for (const [version, edits] of [['1.9.0'], ['1.10.0'], ['1.11.0', { 'main.ts': () => '' }]]) {
    await home.release(version, { edits });
    await home.update(version);
  }
  expect(await home.state()).toEqual({ ...before, version: '1.10.0', releases: ['1.10.0'] });
});
