import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { asyncNoop } from 'es-toolkit';
import { execa } from 'execa';
import getPort from 'get-port';
import firebaseJson from '../../firebase.json' with { type: 'json' };
import { LOOPBACK } from '../loopback';
import { REPO_ROOT } from '../stack-info';
import { DEMO_PROJECT_ID } from '../stand-ins/emulator-token-verifier';

export interface Emulators {
  /** Resolves, with what they printed, once they have ended for any reason. */
  ended: Promise<string>;
  stop(): Promise<void>;
}

const READY_LINE = 'emulators-ready';

/**
 * `emulators:exec` keeps the emulators up while this runs, which is until its input closes. So
 * they save their data and end, Java included, even if the process that started them is killed.
 */
const HOLD_OPEN = `node -e "console.error('${READY_LINE}'); process.stdin.resume()"`;

async function writeSettings(dir: string, ports?: { auth: number; firestore: number }) {
  const freePort = () => getPort({ host: LOOPBACK });
  const at = async (port?: number) => ({ host: LOOPBACK, port: port ?? (await freePort()) });
  const project = {
    firestore: { rules: path.join(REPO_ROOT, firebaseJson.firestore.rules) },
    emulators: {
      ...firebaseJson.emulators,
      auth: await at(ports?.auth),
      firestore: { ...(await at(ports?.firestore)), websocketPort: await freePort() },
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
 * Starts the Auth and Firestore emulators and names them in this process's environment. Their
 * settings, logs and saved data all stay in `dir`, so several sets can run at once.
 */
export async function startEmulators(
  dir: string,
  ports?: { auth: number; firestore: number },
): Promise<Emulators> {
  const { auth, firestore } = await writeSettings(dir, ports);
  // A file, not a pipe: the CLI would crash, and leave Java, if the pipe's reader had gone.
  const logFile = path.join(dir, 'output.log');
  const log = createWriteStream(logFile);
  await once(log, 'open');
  const cli = execa(
    'firebase',
    [
      'emulators:exec',
      '--only=auth,firestore',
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
        TMPDIR: dir,
        NO_UPDATE_NOTIFIER: '1',
        METADATA_SERVER_DETECTION: 'none',
      },
      // Ctrl-C must not reach the CLI: a signal while it starts would leave Java running.
      detached: true,
      stdout: log,
      reject: false,
    },
  );
  const ended = cli.then(async ({ message = '' }) => {
    log.close();
    return (await readFile(logFile, 'utf8').catch(() => '')) + message;
  });
  const ready = new Promise<null>((resolve) => {
    createInterface(cli.stderr).on('line', (line) => line === READY_LINE && resolve(null));
  });

  const failure = await Promise.race([ready, ended]);
  if (failure !== null) throw new Error(`Firebase's emulators did not start:\n${failure}`);

  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${auth.host}:${auth.port}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${firestore.host}:${firestore.port}`;
  return {
    ended,
    async stop() {
      cli.stdin.end();
      await ended;
    },
  };
}

/** For tests and benchmarks: the emulators that the environment names, or else throwaway ones. */
export async function ensureEmulators(): Promise<Pick<Emulators, 'stop'>> {
  if (process.env.FIREBASE_AUTH_EMULATOR_HOST && process.env.FIRESTORE_EMULATOR_HOST) {
    return { stop: asyncNoop };
  }
  const dir = await mkdtemp(path.join(tmpdir(), 'hearthroll-firebase-'));
  const emulators = await startEmulators(dir);
  return {
    async stop() {
      await emulators.stop();
      delete process.env.FIREBASE_AUTH_EMULATOR_HOST;
      delete process.env.FIRESTORE_EMULATOR_HOST;
      await rm(dir, { recursive: true });
    },
  };
}

export function authEmulatorUrl(): string {
  const host = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  if (!host)
    throw new Error('No Auth emulator is running: FIREBASE_AUTH_EMULATOR_HOST is not set.');
  return `http://${host}`;
}
