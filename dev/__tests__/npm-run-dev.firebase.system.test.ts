import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { nodePbkdf2 } from '@hearthroll/cli';
import { signInSecret } from '@hearthroll/client';
import { signInEmail } from '@hearthroll/contracts';
import { execa } from 'execa';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { createCleanup } from '../cleanup';
import { dropDatabase } from '../database';
import { launchChromium } from '../preview/chromium';
import { REPO_ROOT } from '../stack-info';

const CHOSEN_PASSWORD = 'velvet-compass-tuesday';
const START_TIMEOUT_MS = 300_000;

const scratch = await mkdtemp(path.join(tmpdir(), 'hearthroll-dev-'));
const devDir = path.join(scratch, 'dev data');
const npm = execa({
  cwd: REPO_ROOT,
  env: { DEV_DIR: devDir, DEV_SAMPLES: '0', NODE_ENV: undefined },
});
const cli = async (user, ...args) =>
  (await npm({ env: { DEV_USER: user } })`npm run -s dev:cli -- ${args}`).stdout;
const namesOf = async (user) =>
  JSON.parse(await cli(user, 'list', '--json')).map((asset) => asset.fileName);

const cleanup = createCleanup();
cleanup.add(() => rm(scratch, { recursive: true }));
cleanup.add(() => stack && dropDatabase(stack.databaseName));
cleanup.add(() => stack && dropDatabase(`${stack.databaseName}_second`));
cleanup.add(() => stack && dropDatabase(`${stack.databaseName}_friend`));
afterAll(cleanup.run);

async function livingProcesses() {
  const { stdout } = await execa({ lines: true })`ps -A -o pid= -o ppid= -o stat= -o comm=`;
  return stdout
    .map((line) => line.trim().split(/\s+/))
    .map(([pid, parent, state, name]) => ({
      pid: Number(pid),
      parent: Number(parent),
      state,
      name,
    }))
    .filter(({ state }) => !state.startsWith('Z'));
}

const descendants = (all, pid) =>
  all
    .filter(({ parent }) => parent === pid)
    .flatMap((child) => [child, ...descendants(all, child.pid)]);

async function start() {
  const running = npm({ detached: true, reject: false, all: true })`npm run dev`;
  cleanup.add(() => (running.kill(), running));
  const output = await new Promise((resolve, reject) => {
    let text = '';
    running.stdout.on('data', (chunk) => (text += chunk).includes('Ctrl-C') && resolve(text));
    running.then(({ all }) => reject(new Error(all)));
  });
  const info = JSON.parse(await readFile(path.join(devDir, 'stack.json'), 'utf8'));

  async function expectToStop(send) {
    const started = descendants(await livingProcesses(), running.pid);
    expect(started.map(({ name }) => path.basename(name))).toContain('java');
    expect(started.map(({ pid }) => pid)).toContain(info.devicePid);
    send(running.pid);
    await expect
      .poll(async () =>
        (await livingProcesses()).filter(({ pid }) => started.some((one) => one.pid === pid)),
      )
      .toEqual([]);
  }
  return { ...info, output, expectToStop };
}

async function signInToFirebase(username, password) {
  const auth = initializeAuth(initializeApp({ apiKey: 'emulator' }, crypto.randomUUID()));
  connectAuthEmulator(auth, stack.authEmulatorUrl, { disableWarnings: true });
  const email = signInEmail(username, stack.deviceId);
  const secret = await signInSecret(nodePbkdf2, email, password);
  return (await signInWithEmailAndPassword(auth, email, secret)).user;
}

// One stack serves these steps in order, since a start takes long.
let stack;
let tokenBeforeRestart;

test(
  'it says where it is ready, with two disks and empty libraries',
  { timeout: START_TIMEOUT_MS },
  async () => {
    stack = await start();
    expect(stack.output).toContain(`Hearthroll is ready at ${stack.previewUrl}`);
    expect(await readdir(devDir)).toEqual(expect.arrayContaining(['disk-a', 'disk-b']));
    expect(await namesOf(undefined)).toEqual([]);
  },
);

test('the command line imports and lists as either test login', async () => {
  for (const [user, background] of [
    ['owner', 'teal'],
    ['member', 'coral'],
  ]) {
    const file = path.join(scratch, `${user}.jpg`);
    await sharp({ create: { width: 40, height: 30, channels: 3, background } }).toFile(file);
    await cli(user, 'import', file, '--wait');
    expect(await namesOf(user)).toEqual([`${user}.jpg`]);
  }
});

test('the panel signs the newcomer in, who chooses a password', async ({ onTestFinished }) => {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ locale: 'en-US', viewport: { width: 1400, height: 960 } });
  page.setDefaultTimeout(90_000);
  const app = page.frameLocator('iframe');

  await page.goto(stack.previewUrl);
  await app.getByRole('button', { name: 'Connect to an existing device' }).waitFor();
  await page.getByRole('button', { name: 'Sign in as newcomer' }).click();
  await app.getByLabel('New password', { exact: true }).fill(CHOSEN_PASSWORD);
  await app.getByLabel('Type it again', { exact: true }).fill(CHOSEN_PASSWORD);
  await app.getByRole('button', { name: 'Save password' }).click();
  await app.getByRole('checkbox', { name: 'I have saved my recovery code' }).waitFor();

  expect(await page.getByRole('heading', { name: 'Camera roll' }).textContent()).toContain(
    ': 0 items',
  );
  await page.getByRole('button', { name: 'Sign in as friend' }).waitFor();
  tokenBeforeRestart = await (await signInToFirebase('newcomer', CHOSEN_PASSWORD)).getIdToken();
});

test('Ctrl-C leaves no process behind', async () => {
  await stack.expectToStop((pid) => process.kill(-pid, 'SIGINT'));
  await expect(namesOf('owner')).rejects.toThrow('Start it with `npm run dev`');
});

test(
  'a restart keeps photos, sign-ins and changed passwords',
  { timeout: START_TIMEOUT_MS },
  async () => {
    const { deviceId } = stack;
    stack = await start();
    expect(stack.deviceId).toBe(deviceId);
    expect(await namesOf(undefined)).toEqual(['owner.jpg']);
    expect(await signInToFirebase('newcomer', CHOSEN_PASSWORD)).toMatchObject({
      uid: 'dev-newcomer',
    });

    // What Firebase's SDK asks at launch; a refusal would sign the phone out.
    const lookup = `${stack.authEmulatorUrl}/identitytoolkit.googleapis.com/v1/accounts:lookup?key=emulator`;
    const reply = await fetch(lookup, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ idToken: tokenBeforeRestart }),
    });
    expect(reply.status).toBe(200);
  },
);

test('SIGTERM to npm alone leaves no process behind', async () => {
  await stack.expectToStop((pid) => process.kill(pid, 'SIGTERM'));
});
