/** `npm run dev`: Firebase's emulators, the real device, and the app's screens in a browser. */
import { once } from 'node:events';
import { formatAddress } from '@hearthroll/client';
import { createCleanup } from './cleanup';
import { databaseServerUrl } from './database';
import { FRIEND_LOGIN, TEST_LOGINS } from './logins';
import { DEV_DIR, type StackInfo } from './stack-info';
import { adviceOnFfmpeg, missingPrerequisites } from './stack/prerequisites';

const PARENT_CHECK_MS = 250;

function announce({ previewUrl, relayUrl, deviceAddress, friendHomeAddress }: StackInfo) {
  const rows = [
    ['Device address', formatAddress(deviceAddress)],
    ...Object.values(TEST_LOGINS).map((login) => [
      'Test login',
      `${login.username} / ${login.password}`,
    ]),
    ['Second home', formatAddress(friendHomeAddress)],
    ['Its test login', `${FRIEND_LOGIN.username} / ${FRIEND_LOGIN.password}`],
    ['Relay', relayUrl],
    ['Data', DEV_DIR],
  ];
  const table = rows.map(([label = '', value]) => `  ${label.padEnd(16)}${value}`).join('\n');
  console.log(`\nHearthroll is ready at ${previewUrl}\n\n${table}\n\nCtrl-C stops everything.`);
}

const stopping = new AbortController();
const stopRequested = once(stopping.signal, 'abort');
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopping.abort());
// npm does not pass on every signal that ends it.
const parentPid = process.ppid;
const parentCheck = setInterval(() => {
  if (process.ppid !== parentPid) stopping.abort();
}, PARENT_CHECK_MS);
void stopRequested.then(() => console.log('\nStopping…'));

const cleanup = createCleanup();
try {
  const missing = await missingPrerequisites(databaseServerUrl());
  if (missing.length) throw new Error(missing.join('\n'));
  const advice = await adviceOnFfmpeg();
  if (advice) console.warn(advice);

  console.log('Starting Firebase’s emulators, the device and the preview…');
  const { startStack } = await import('./stack/start-stack');
  const { info, failure } = await startStack(cleanup, stopping.signal);
  stopping.signal.throwIfAborted();
  announce(info);
  await Promise.race([stopRequested, failure.then((reason) => Promise.reject(new Error(reason)))]);
} catch (error) {
  if (!stopping.signal.aborted) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
} finally {
  clearInterval(parentCheck);
  await cleanup.run();
}
