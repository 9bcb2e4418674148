/** Serves the dev entry to a debug build on a phone or simulator, beside `npm run dev`. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { execa } from 'execa';
import { LOOPBACK } from '../loopback';
import { readStackInfo, REPO_ROOT } from '../stack-info';
import { DEMO_PROJECT_ID } from '../stand-ins/emulator-token-verifier';

const METRO_PORT = 8081;

/** Makes these ports on an Android phone or emulator lead to the same ones here. */
async function reverseToAndroid(ports: (string | number)[]): Promise<boolean> {
  for (const port of ports) {
    const result = await execa('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], { reject: false });
    if (result.failed) return false;
  }
  return true;
}

async function start() {
  const { via } = parseArgs({ options: { via: { type: 'string', default: LOOPBACK } } }).values;
  const { authEmulatorUrl, firestoreEmulatorUrl, functionsUrl, deviceAddress } = readStackInfo();
  const authPort = new URL(authEmulatorUrl).port;
  const firestore = { host: via, port: Number(new URL(firestoreEmulatorUrl).port) };
  const functions = { host: via, port: Number(new URL(functionsUrl).port) };
  const stack = {
    projectId: DEMO_PROJECT_ID,
    firestore,
    functions,
    authEmulatorUrl: `http://${via}:${authPort}`,
  };
  await writeFile(
    path.join(import.meta.dirname, 'stack.json'),
    `${JSON.stringify(stack, null, 2)}\n`,
  );

  const ports = [METRO_PORT, authPort, firestore.port, functions.port, deviceAddress.port];
  const android = (await reverseToAndroid(ports)) ? 'adb passes them on' : 'adb found no phone';
  console.log(`The app needs the ports ${ports.join(', ')}; ${android}.`);
  console.log(`In the app, connect to ${via}:${deviceAddress.port}.`);

  const config = path.join(import.meta.dirname, 'metro.config.cjs');
  await execa('npm', ['start', '--', '--config', config, '--port', String(METRO_PORT)], {
    cwd: path.join(REPO_ROOT, 'apps/mobile'),
    stdio: 'inherit',
  });
}

await start().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
