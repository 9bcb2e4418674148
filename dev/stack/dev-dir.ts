import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, realpath } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEFAULT_DEVICE_PORT, DEFAULT_LINK_PORT, DEFAULT_TUNNEL_PORT } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import { lock } from 'proper-lockfile';
import writeFileAtomic from 'write-file-atomic';
import firebaseJson from '../../firebase.json' with { type: 'json' };
import type { Cleanup } from '../cleanup';
import { dropDatabase, ensureDatabase } from '../database';
import { freePort } from '../free-port';
import { DEV_DIR } from '../stack-info';

const CONVENTIONAL_PORTS = {
  preview: 5173,
  device: DEFAULT_DEVICE_PORT,
  relay: 8463,
  tunnel: DEFAULT_TUNNEL_PORT,
  links: DEFAULT_LINK_PORT,
  secondDevice: 8453,
  friendHome: 8473,
  auth: firebaseJson.emulators.auth.port,
  firestore: firebaseJson.emulators.firestore.port,
  functions: firebaseJson.emulators.functions.port,
};
type Ports = Record<keyof typeof CONVENTIONAL_PORTS, number>;

const LOCK_STALE_MS = 10_000;

interface Remembered {
  installId: string;
  ports: Ports;
}

export const inDevDir = (name: string) => path.join(DEV_DIR, name);

/** For a further device, in a folder of its own. Deleting the folder empties its database too. */
export async function storageIn(folder: string, databaseName: string) {
  const stateDir = inDevDir(`${folder}/device`);
  if (!existsSync(stateDir)) await dropDatabase(databaseName);
  const diskDirs: [string, string] = [inDevDir(`${folder}/mount-a`), inDevDir(`${folder}/mount-b`)];
  return { stateDir, diskDirs, databaseUrl: await ensureDatabase(databaseName) };
}

/** Gives the way to release it, or null while another stack holds it. */
function tryLock(file: string, waitMs: number) {
  return lock(file, {
    realpath: false,
    stale: LOCK_STALE_MS,
    retries: { retries: waitMs / 1000, factor: 1, minTimeout: 1000 },
    // A computer that slept has let its locks go stale, which is no reason to stop.
    onCompromised: noop,
  }).then(
    (release) => () => release().catch(noop),
    (error: NodeJS.ErrnoException) => (error.code === 'ELOCKED' ? null : Promise.reject(error)),
  );
}

/** A port is bound long after it is chosen, so a lock keeps stacks that start together apart. */
async function reservePort(wanted: number | undefined, cleanup: Cleanup): Promise<number> {
  const port = await freePort(wanted);
  const release = await tryLock(path.join(tmpdir(), `hearthroll-port-${port}`), 0);
  if (!release) return reservePort(undefined, cleanup);
  cleanup.add(release);
  return port;
}

/** Takes DEV_DIR for this process, with the database and the ports that belong to it. */
export async function claimDevDir(cleanup: Cleanup) {
  await mkdir(DEV_DIR, { recursive: true });
  // The wait outlasts the lock of a stack that was killed.
  const release = await tryLock(inDevDir('stack'), LOCK_STALE_MS + 2000);
  if (!release)
    throw new Error(`Hearthroll already runs in ${DEV_DIR}: stop it, or set another DEV_DIR.`);
  cleanup.add(release);

  const pathHash = createHash('sha256')
    .update(await realpath(DEV_DIR))
    .digest('hex');
  const databaseName = `hearthroll_dev_${pathHash.slice(0, 16)}`;
  const diskDirs: [string, string] = [inDevDir('disk-a'), inDevDir('disk-b')];
  const memoryFile = inDevDir('remembered.json');

  let remembered: Remembered = { installId: randomUUID(), ports: { ...CONVENTIONAL_PORTS } };
  if (existsSync(memoryFile)) {
    remembered = JSON.parse(await readFile(memoryFile, 'utf8')) as Remembered;
  } else if (!diskDirs.some((dir) => existsSync(path.join(dir, 'disk.json')))) {
    // Only for a new folder: later, a missing disk folder stands for a failed disk.
    await Promise.all(diskDirs.map((dir) => mkdir(dir, { recursive: true })));
    await dropDatabase(databaseName);
  }

  const { ports } = remembered;
  for (const name of Object.keys(CONVENTIONAL_PORTS) as (keyof Ports)[]) {
    ports[name] = await reservePort(ports[name], cleanup);
  }
  await writeFileAtomic(memoryFile, JSON.stringify(remembered));
  return { ...remembered, diskDirs, databaseName, databaseUrl: await ensureDatabase(databaseName) };
}
