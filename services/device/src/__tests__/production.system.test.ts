import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  DEMO_PROJECT_ID,
  mintEmulatorToken,
} from '@hearthroll/dev/stand-ins/emulator-token-verifier';
import { makeHeic } from '@hearthroll/dev/testing/media-files';
import { execa } from 'execa';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { bytesAt, share } from '../links/__tests__/support';
import { apiFor, filesUnder, outcomeOf, useHome } from './support';

const root = join(import.meta.dirname, '../..');
const home = useHome();

const start = (env) =>
  execa(process.execPath, ['dist/main.js'], {
    cwd: root,
    env: { PATH: process.env.PATH, HOST: '127.0.0.1', LINK_PORT: '0', ...env },
    extendEnv: false,
    reject: false,
  });

beforeAll(() => execa('npm', ['run', 'build'], { cwd: root }).then(() => {}));

test('the build holds nothing from dev/', async () => {
  const maps = (await filesUnder(join(root, 'dist'))).filter((path) => path.endsWith('.map'));
  const sources = await Promise.all(
    maps.map(async (path) => JSON.parse(await readFile(path)).sources),
  );
  expect(sources.flat()).toContain('../src/main.ts');
  expect(sources.flat().filter((path) => path.includes('/dev/'))).toEqual([]);
});

test('each missing setting gets one line', async () => {
  const { exitCode, stderr } = await start({ STATE_DIR: 'state', DISK_A: 'a', DISK_B: 'b' });
  expect(exitCode).toBe(1);
  expect(stderr.split('\n')).toEqual([
    expect.stringMatching(/^Set DATABASE_URL to /),
    expect.stringMatching(/^Set FIREBASE_PROJECT_ID to /),
  ]);
});

test('the built server takes in a photo, shares it, refuses an unsigned token whatever is set, and stops', () =>
  home.device.restart(async () => {
    const { id, address, databaseUrl, diskDirs, stateDir } = home.device;
    const server = start({
      DATABASE_URL: databaseUrl,
      STATE_DIR: stateDir,
      DISK_A: diskDirs[0],
      DISK_B: diskDirs[1],
      PORT: String(address.port),
      FIREBASE_PROJECT_ID: DEMO_PROJECT_ID,
      FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9099',
      NODE_ENV: 'development',
    });
    onTestFinished(() => void server.kill('SIGKILL'));
    const firstLine = once(server.stdout, 'data').then(JSON.parse);
    const failure = server.then(({ stderr }) => stderr);
    expect(await Promise.race([firstLine, failure])).toMatchObject({ deviceId: id });

    // This phone's token was verified before the restart, so it is still good at home.
    const photo = await home.api.add(await makeHeic());
    expect(photo).toMatchObject({ pictureState: 'ready' });
    const { url } = await share(home.api, [photo]);
    const [script] = /\/s\/page\/\w+\.js/.exec(String(await bytesAt(url)));
    expect(String(await bytesAt(new URL(script, url)))).toContain('IntersectionObserver');
    const authorization = `Bearer ${mintEmulatorToken({ uid: home.api.account.id, deviceId: id })}`;
    const unsigned = apiFor(home.device, { ...home.api.headers, authorization });
    expect(await outcomeOf(unsigned.call('GET', '/assets'))).toBe('401 TOKEN_INVALID');

    server.kill('SIGTERM');
    expect(await server).toMatchObject({ exitCode: 0, stderr: '' });
  }));
