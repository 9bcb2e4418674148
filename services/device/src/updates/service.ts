import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  DAY_MS,
  type DeviceTask,
  HearthrollError,
  UPDATE_STEP_STARTS,
  type UpdateFailure,
  type UpdateObstacle,
  type UpdateOutcome,
  type UpdateStatus,
} from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import semver from 'semver';
import { assertOwner } from '../auth/roles';
import type { Caller, Context } from '../context';
import { systemCode } from '../disks/folder';
import { pruneReleases } from '../disks/prune-releases';
import { unpackRelease } from '../disks/unpack-release';
import { SERVER_VERSION } from '../version';
import type { LauncherLink } from './launcher-link';
import type { Archive, Manifest } from './manifest';
import { inspectDatabase } from './queries';
import { isNewer, readRecord, RELEASES } from './releases';
import { fetchArchive, fetchManifest, UpdateError, type UpdateSource } from './source';

const PLATFORM = `${process.platform}-${process.arch}`;
const CHECK_LASTS_MS = 5 * 60_000;
const SUCCESS_IS_NEWS_MS = DAY_MS;
/** Left free on the boot medium, for PostgreSQL and the system's logs. */
const SPARE_BYTES = 256 * 1024 ** 2;
/** Time for the phones to hear of the restart before their sockets close. */
const RESTART_NOTICE_MS = 750;

export interface UpdateOptions {
  updateSource?: UpdateSource;
  launcher?: LauncherLink;
}

export type UpdateService = ReturnType<typeof createUpdateService>;

/** Finds and fetches a release. From the restart on, the update is the launcher's. */
export function createUpdateService(
  { bootMedium, db, log, now }: Context,
  { updateSource: source, launcher }: UpdateOptions,
) {
  const closing = new AbortController();
  const listeners: (() => void)[] = [];
  let lastCheck: { finding: ReturnType<typeof fetchManifest>; endedAtMs?: number } | undefined;
  let progress: number | null = null;
  let work = Promise.resolve();
  /** A failure that the launcher never heard of. */
  let failed: UpdateOutcome | undefined;

  function setProgress(next: number | null): void {
    if (next === progress) return;
    progress = next;
    for (const listener of listeners) listener();
  }

  /** One check at a time, and none while the release that the last one found is being installed. */
  async function find(maxAgeMs: number) {
    if (!source) return 'noSource';
    const isOld = now() - (lastCheck?.endedAtMs ?? Infinity) >= maxAgeMs;
    if (!lastCheck || (isOld && progress === null)) {
      const check: NonNullable<typeof lastCheck> = {
        finding: fetchManifest(source).finally(() => (check.endedAtMs = now())),
      };
      lastCheck = check;
    }
    return lastCheck.finding;
  }

  async function obstacleTo({ archives, node }: Manifest): Promise<UpdateObstacle | null> {
    if (!archives[PLATFORM]) return 'platform';
    if (!semver.satisfies(process.version, node)) return 'node';
    if (!launcher) return 'launcher';
    return (await inspectDatabase(db)).mayCopy ? null : 'databaseRole';
  }

  async function recentOutcome(): Promise<UpdateOutcome | null> {
    const { outcome } = await readRecord(bootMedium);
    if (!outcome) return null;
    const isNews = outcome.failure
      ? isNewer(outcome.version, SERVER_VERSION)
      : outcome.version === SERVER_VERSION && now() - outcome.atMs < SUCCESS_IS_NEWS_MS;
    return isNews ? outcome : null;
  }

  async function offerOf(
    found: Awaited<ReturnType<typeof find>>,
  ): Promise<Pick<UpdateStatus, 'check' | 'release' | 'obstacle'>> {
    if (typeof found === 'string') return { check: found, release: null, obstacle: null };
    const { version, notes, archives } = found;
    const release = { version, notes, byteSize: archives[PLATFORM]?.byteSize ?? null };
    return isNewer(version, SERVER_VERSION)
      ? { check: 'available', release, obstacle: await obstacleTo(found) }
      : { check: 'upToDate', release: version === SERVER_VERSION ? release : null, obstacle: null };
  }

  async function status(maxAgeMs = CHECK_LASTS_MS): Promise<UpdateStatus> {
    const offer = await offerOf(await find(maxAgeMs));
    const recorded = await recentOutcome();
    const outcome = progress === null ? (failed ?? recorded) : null;
    return { version: SERVER_VERSION, ...offer, progress, outcome };
  }

  function failureOf(error: unknown): UpdateFailure {
    if (error instanceof UpdateError) return error.code;
    if (systemCode(error) === 'ENOSPC') return 'noSpace';
    return progress === UPDATE_STEP_STARTS.unpacking ? 'unpackFailed' : 'downloadFailed';
  }

  async function download(from: UpdateSource, archive: Archive, path: string): Promise<void> {
    const file = await bootMedium.open(path, 'w');
    let received = 0;
    try {
      for await (const chunk of fetchArchive(from, archive, closing.signal)) {
        await file.appendFile(chunk);
        received += chunk.length;
        setProgress(Math.floor((received / archive.byteSize) * (UPDATE_STEP_STARTS.unpacking - 1)));
      }
    } finally {
      await file.close();
    }
  }

  /** A half-made folder is harmless: the launcher runs only what it is told to, and prunes it. */
  async function install(from: UpdateSource, version: string, archive: Archive): Promise<void> {
    const { signal } = closing;
    const { root } = bootMedium;
    const folder = join(RELEASES, version);
    const file = `${folder}.tar.gz`;
    try {
      await pruneReleases(bootMedium);
      const needed =
        archive.byteSize + archive.unpackedBytes + (await inspectDatabase(db)).byteSize;
      if ((await bootMedium.freeBytes()) < needed + SPARE_BYTES) throw new UpdateError('noSpace');
      await download(from, archive, file);
      setProgress(UPDATE_STEP_STARTS.unpacking);
      await unpackRelease(join(root, file), join(root, folder), version, archive.unpackedBytes);
      await bootMedium.remove([file]);
      setProgress(UPDATE_STEP_STARTS.restarting);
      await sleep(RESTART_NOTICE_MS, null, { signal });
      launcher?.tell({ type: 'switch', version });
    } catch (error) {
      if (!signal.aborted) log.fault('An update could not be installed', error, { version });
      await pruneReleases(bootMedium).catch(noop);
      failed = { version, failure: failureOf(error), atMs: now() };
      setProgress(null);
    }
  }

  return {
    status: () => status(),
    check: () => status(0),

    /** Answers at once. Asking again while it runs changes nothing. */
    async start(caller: Caller, version: string): Promise<UpdateStatus> {
      assertOwner(caller);
      const found = await find(CHECK_LASTS_MS);
      const { check, release, obstacle } = await offerOf(found);
      const archive = typeof found === 'object' && found.archives[PLATFORM];
      if (
        !source ||
        !archive ||
        check !== 'available' ||
        obstacle ||
        release?.version !== version
      ) {
        throw new HearthrollError(
          'UPDATE_NOT_AVAILABLE',
          'This device cannot install that version.',
        );
      }
      if (progress === null) {
        failed = undefined;
        setProgress(UPDATE_STEP_STARTS.downloading);
        work = install(source, version, archive);
      }
      return status();
    },

    /** The same for every account. */
    tasks: (): DeviceTask[] =>
      progress === null
        ? []
        : [{ id: 'update', kind: 'update', state: 'running', progress, remaining: 1 }],
    onChange: (listener: () => void) => void listeners.push(listener),

    close: (): Promise<void> => {
      closing.abort();
      return work;
    },
  };
}
