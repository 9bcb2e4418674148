import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { asyncNoop } from 'es-toolkit';
import { execa } from 'execa';
import firebaseJson from '../../firebase.json' with { type: 'json' };
import { bundleFunctions } from '../../services/functions/bundle';
import { freePort } from '../free-port';
import { LOOPBACK } from '../loopback';
import { REPO_ROOT } from '../stack-info';
import { DEMO_PROJECT_ID } from '../stand-ins/emulator-token-verifier';

export interface Emulators {
  /** Resolves, with what they printed, once they have ended for any reason. */
  ended: Promise<string>;
  stop(): Promise<void>;
}

type Ports = Partial<Record<keyof typeof HOST_VARIABLES, number>>;

const HOST_VARIABLES = {
  auth: 'FIREBASE_AUTH_EMULATOR_HOST',
  firestore: 'FIRESTORE_EMULATOR_HOST',
  functions: 'FUNCTIONS_EMULATOR_HOST',
} as const;
const NAMES = Object.keys(HOST_VARIABLES) as (keyof Ports)[];

const READY_LINE = 'emulators-ready';

/**
 * `emulators:exec` keeps the emulators up while this runs, which is until its input closes. So
 * they save their data and end, Java included, even if the process that started them is killed.
 */
const HOLD_OPEN = `node -e "console.error('${READY_LINE}'); process.stdin.resume()"`;

async function writeFunctions(dir: string): Promise<void> {
  await rm(dir, { recursive: true, force: true });
  // The CLI first loads the bundle in a process that inherits none of its environment.
  const banner = { js: `'use strict'; process.env.METADATA_SERVER_DETECTION = 'none';` };
  await bundleFunctions(path.join(dir, firebaseJson.functions.source), { banner });
  // npm may have put Firebase's SDKs in either.
  for (const modules of ['node_modules', 'services/functions/node_modules']) {
    await symlink(path.join(REPO_ROOT, modules), path.join(dir, modules));
  }
}

async function writeSettings(dir: string, ports?: Ports) {
  const at = async (port?: number) => ({ host: LOOPBACK, port: port ?? (await freePort()) });
  const project = {
    firestore: { rules: path.join(REPO_ROOT, firebaseJson.firestore.rules) },
    functions: { source: path.join('functions', firebaseJson.functions.source) },
    emulators: {
      ...firebaseJson.emulators,
      auth: await at(ports?.auth),
      firestore: { ...(await at(ports?.firestore)), websocketPort: await freePort() },
      functions: await at(ports?.functions),
      eventarc: await at(),
      tasks: await at(),
      hub: await at(),
      logging: await at(),
    },
  };
  // No usage reports, and a fresh message of the day, so that the CLI does not fetch one.
  const preferences = { usage: false, motd: { fetched: Date.now() } };

  await mkdir(path.join(dir, 'configstore'), { recursive: true });
  await writeFile(path.join(dir, 'firebase.json'), JSON.stringify(project));
  await writeFile(path.join(dir, 'configstore/firebase-tools.json'), JSON.stringify(preferences));
  return project.emulators;
}

/**
 * Starts the Auth, Firestore and Functions emulators and names them in this process's environment.
 * Their settings, logs and saved data all stay in `dir`, so several sets can run at once.
 */
export async function startEmulators(dir: string, ports?: Ports): Promise<Emulators> {
  const addresses = await writeSettings(dir, ports);
  await writeFunctions(path.join(dir, 'functions'));
  // Each function listens on a socket here, whose path may have only about 100 characters.
  const scratch = await mkdtemp(path.join(tmpdir(), 'hearthroll-'));
  // A file, not a pipe: the CLI would crash, and leave Java, if the pipe's reader had gone.
  const logFile = path.join(dir, 'output.log');
  const log = createWriteStream(logFile);
  await once(log, 'open');
  const cli = execa(
    'firebase',
    [
      'emulators:exec',
      `--only=${NAMES.join()}`,
      `--project=${DEMO_PROJECT_ID}`,
      '--import=saved',
      '--export-on-exit=saved',
      '--non-interactive',
      HOLD_OPEN,
    ],
    {
      cwd: dir,
      env: {
        XDG_CONFIG_HOME: dir,
        TMPDIR: scratch,
        NO_UPDATE_NOTIFIER: '1',
        METADATA_SERVER_DETECTION: 'none',
        // The CLI would ask npm for the newest SDK, and list the functions over an open port.
        npm_config_offline: 'true',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
      // Ctrl-C must not reach the CLI: a signal while it starts would leave Java running.
      detached: true,
      stdout: log,
      reject: false,
    },
  );
  const ended = cli.then(async ({ message = '' }) => {
    log.close();
    await rm(scratch, { recursive: true, force: true });
    return (await readFile(logFile, 'utf8').catch(() => '')) + message;
  });
  const ready = new Promise<null>((resolve) => {
    createInterface(cli.stderr).on('line', (line) => line === READY_LINE && resolve(null));
  });

  const failure = await Promise.race([ready, ended]);
  if (failure !== null) throw new Error(`Firebase's emulators did not start:\n${failure}`);

  for (const name of NAMES) {
    process.env[HOST_VARIABLES[name]] = `${addresses[name].host}:${addresses[name].port}`;
  }
  return {
    ended,
    async stop() {
      cli.stdin.end();
      await ended;
    },
  };
}

/** For tests and benchmarks: the emulators that the environment names, or else throwaway ones. */
export async function ensureEmulators(): Promise<Pick<Emulators, 'stop'> & { areNew: boolean }> {
  if (process.env[HOST_VARIABLES.auth]) {
    return { areNew: false, stop: asyncNoop };
  }
  const dir = await mkdtemp(path.join(tmpdir(), 'hearthroll-firebase-'));
  const emulators = await startEmulators(dir);
  return {
    areNew: true,
    async stop() {
      await emulators.stop();
      for (const name of NAMES) delete process.env[HOST_VARIABLES[name]];
      await rm(dir, { recursive: true });
    },
  };
}

function urlOf(name: keyof Ports): string {
  const host = process.env[HOST_VARIABLES[name]];
  if (!host) throw new Error(`No emulator is running: ${HOST_VARIABLES[name]} is not set.`);
  return `http://${host}`;
}

export const authEmulatorUrl = () => urlOf('auth');
export const firestoreEmulatorUrl = () => urlOf('firestore');

/** What `getFunctions` takes as a custom domain, and the device as `functionsUrl`. */
export const functionsEmulatorUrl = (origin = urlOf('functions')) =>
  `${origin}/${DEMO_PROJECT_ID}/us-central1`;
