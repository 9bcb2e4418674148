/**
 * What systemd runs. It starts the newest version that has proved itself, puts an update on trial,
 * and goes back if that fails. It is built into one file that needs nothing but Node.
 */
import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { UpdateFailure } from '@hearthroll/contracts';
import { Folder } from './disks/folder';
import { pruneReleases } from './disks/prune-releases';
import { TUNING } from './tuning';
import {
  isNewer,
  type LaunchMode,
  readRecord,
  RELEASES,
  SERVER_FOLDER,
  type ToLauncher,
  type UpdateRecord,
  writeRecord,
} from './updates/releases';
import { SERVER_VERSION } from './version';

/** How long a new version has to stay alive once it listens. */
const STEADY_MS = 3000;
const STOP_TIMEOUT_MS = 60_000;
const LONGEST_TRIAL_SECONDS = 86_400;

function refuse(advice: string): never {
  console.error(advice);
  process.exit(1);
}

const bootMedium = new Folder(
  process.env.STATE_DIR?.trim() || refuse('Set STATE_DIR to a folder on the boot medium.'),
);
const trialSeconds = Number(process.env.UPDATE_TRIAL_SECONDS || 600);
if (!(trialSeconds >= 1 && trialSeconds <= LONGEST_TRIAL_SECONDS)) {
  refuse(`Set UPDATE_TRIAL_SECONDS to a number from 1 to ${LONGEST_TRIAL_SECONDS}.`);
}

let record = await readRecord(bootMedium);
let running: ChildProcess | undefined;
let isStopping = false;

const after = <T>(ms: number, value?: T) => sleep(ms, value, { ref: false });
const folderOf = (version: string) => join(bootMedium.root, RELEASES, version, SERVER_FOLDER);
/** A version that was installed by hand wins over an older update. */
const provenFolder = () =>
  record.kept && isNewer(record.kept, SERVER_VERSION) ? folderOf(record.kept) : import.meta.dirname;

async function save(change: UpdateRecord): Promise<void> {
  record = { ...record, ...change };
  await writeRecord(bootMedium, record);
}

function startServer(folder: string, mode: LaunchMode) {
  if (isStopping) process.exit(0);
  // Out of Ctrl-C's reach, so that it is told to stop only once.
  const child = (running = fork(join(folder, 'main.js'), [mode], {
    detached: true,
    env: { ...TUNING, ...process.env },
  }));
  const ended = once(child, 'exit').then(([code]) => (code as number | null) ?? 1);
  const says = <Type extends ToLauncher['type']>(type: Type) =>
    new Promise<ToLauncher & { type: Type }>((resolve) =>
      child.on('message', (message: ToLauncher & { type: Type }) => {
        if (message.type === type) resolve(message);
      }),
    );
  return { child, ended, up: says('up'), switching: says('switch') };
}
type Server = ReturnType<typeof startServer>;

async function stop({ child, ended }: Server, signal: NodeJS.Signals): Promise<void> {
  child.kill(signal);
  await Promise.race([ended, after(STOP_TIMEOUT_MS)]);
  child.kill('SIGKILL');
  await ended;
}

/** Resolves to whether it worked. */
async function databaseCopy(action: 'make' | 'restore' | 'drop'): Promise<boolean> {
  const tool = fork(join(provenFolder(), 'updates/database-copy.js'), [action]);
  return (await once(tool, 'exit'))[0] === 0;
}

/** Ends an update, also one that a power cut ended first. Each step can be done twice. */
async function settle(): Promise<void> {
  if (record.copy && (await databaseCopy(record.copy))) await save({ copy: undefined });
  if (record.copy === 'restore') refuse('The database is not yet put back. Start again to retry.');
  await pruneReleases(bootMedium).catch(console.error);
}

/** Resolves to the new server, if it passed. Until it is told so, it acknowledges nothing. */
async function tryVersion(version: string): Promise<Server | undefined> {
  const outcome = (failure: UpdateFailure | null) => ({ version, failure, atMs: Date.now() });
  await save({ copy: 'drop', outcome: outcome('interrupted') });
  if (!(await databaseCopy('make'))) return void (await save({ outcome: outcome('copyFailed') }));

  await save({ copy: 'restore' });
  const server = startServer(folderOf(version), '--on-trial');
  const crashed = server.ended.then(() => (isStopping ? 'interrupted' : 'crashed'));
  const timedOut = after(trialSeconds * 1000, 'timedOut' as const);
  const failure =
    (await Promise.race([crashed, timedOut, server.up.then(() => null)])) ??
    (await Promise.race([crashed, after(STEADY_MS, null)]));

  if (failure) {
    console.error(`Version ${version} failed its trial (${failure}) and is rolled back.`);
    await stop(server, 'SIGKILL');
    return void (await save({ outcome: outcome(failure) }));
  }
  // This one write is the switch.
  await save({ kept: version, copy: 'drop', outcome: outcome(null) });
  return server;
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => {
    isStopping = true;
    if (!running?.killed) running?.kill('SIGTERM');
  });
}

for (let passed: Server | undefined; ;) {
  await settle();
  passed?.child.send('kept');
  const server = passed ?? startServer(provenFolder(), '--launched');
  const next = await Promise.race([server.ended, server.switching]);
  if (typeof next === 'number') process.exit(next);
  await stop(server, 'SIGTERM');
  passed = await tryVersion(next.version);
}
