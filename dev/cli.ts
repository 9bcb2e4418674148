/** The real command line, against the running `npm run dev`, as the test login in DEV_USER. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { createNodePorts, runProcess } from '@hearthroll/cli';
import { createClient, formatAddress, type Client, type FoundDevice } from '@hearthroll/client';
import { isEqual } from 'es-toolkit';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { TEST_LOGINS } from './logins';
import { DEV_DIR, readStackInfo } from './stack-info';

const LOCK_OPTIONS = { stale: 30_000, retries: { retries: 300, factor: 1, minTimeout: 200 } };

function chosenLogin() {
  const name = process.env.DEV_USER || 'owner';
  if (name !== 'owner' && name !== 'member') {
    throw new Error(`DEV_USER is owner or member, not "${name}".`);
  }
  return TEST_LOGINS[name];
}

async function isSignedIn(client: Client, device: FoundDevice, uid: string) {
  await client.restore();
  const state = client.state.getState();
  return (
    'session' in state && state.session.account.id === uid && isEqual(state.session.device, device)
  );
}

// npm runs scripts from the repository's root, but paths are meant from where it was called.
if (process.env.npm_lifecycle_event === 'dev:cli') process.chdir(process.env.INIT_CWD ?? '.');

await runProcess(async () => {
  const { uid, username, password } = chosenLogin();
  const stack = readStackInfo();
  const auth = initializeAuth(initializeApp({ apiKey: 'emulator' }));
  connectAuthEmulator(auth, stack.authEmulatorUrl, { disableWarnings: true });
  const configDir = path.join(DEV_DIR, 'cli', username);
  const functions = getFunctions(auth.app, stack.functionsUrl);
  const ports = createNodePorts({ auth, functions, configDir });
  let client = createClient(ports);

  const device = await client.findDevice(formatAddress(stack.deviceAddress)).catch(() => undefined);
  if (device?.id !== stack.deviceId) {
    throw new Error(`The device of ${DEV_DIR} does not answer. Start it with \`npm run dev\`.`);
  }
  if (await isSignedIn(client, device, uid)) return { client, ports };

  // Of several runs at once, the first signs in and the others pick up its session.
  const { lock } = await import('proper-lockfile');
  await mkdir(configDir, { recursive: true, mode: 0o700 });
  const release = await lock(configDir, LOCK_OPTIONS);
  try {
    client = createClient(ports);
    if (!(await isSignedIn(client, device, uid))) await client.signIn(device, username, password);
  } finally {
    await release();
  }
  return { client, ports };
});
