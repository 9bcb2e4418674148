import {
  MINUTE_MS,
  type DiskProblem,
  type DiskReport,
  hasErrorCode,
  type Smart,
  UPLOAD_CHUNK_BYTES,
} from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Context } from '../context';
import type { DiskCare } from '../disks/care';
import { systemCode } from '../disks/folder';
import { readOwnDiskId, writeLabel } from '../disks/labels';
import type { Member } from '../disks/pair';
import { removeRepairDrafts } from '../disks/survey';
import type { HealthRecord } from './record';
import { wearOf } from './wear';

/** Asking wakes a disk that sleeps. */
const EXAMINE_EVERY_MS = 6 * 60 * MINUTE_MS;
const REMOUNT_EVERY_MS = 5 * MINUTE_MS;
const LONGEST_REST_MS = 6 * 60 * MINUTE_MS;

/** What is known of one of the two places for a disk. */
const newBay = () => ({
  smart: null as Smart | null,
  examineAt: 0,
  remountAt: 0,
  /** A disk that keeps failing soon after it is taken back rests for longer each time. */
  relapses: 0,
  restUntil: 0,
});

export type Watch = ReturnType<typeof createWatch>;

/** Keeps up with the disks themselves: whether they are there, how full, and how worn. */
export function createWatch(
  { deviceId, mirror, catalog, log }: Context,
  care: DiskCare,
  record: HealthRecord,
  onReturn: () => void,
) {
  const { pair } = mirror;
  const bays = new Map(pair.disks.map(({ folder }) => [folder, newBay()]));
  const bayOf = ({ folder }: Member) => bays.get(folder) ?? newBay();
  /** Nothing is mounted or taken back while a disk is being replaced. */
  const inTurn = pLimit(1);
  let isFull = false;

  const errorsOf = ({ diskId = '' }: Member) => record.data.errorCounts[diskId] ?? 0;

  function problemOf(disk: Member): DiskProblem | null {
    if (disk.state === 'failed') return disk.refusesWrites ? 'notWriting' : 'missing';
    return disk.state === 'degraded' ? 'behind' : wearOf(bayOf(disk).smart, errorsOf(disk));
  }

  function judge(): void {
    mirror.wornDiskIds.clear();
    for (const disk of pair.working) {
      if (wearOf(bayOf(disk).smart, errorsOf(disk))) mirror.wornDiskIds.add(disk.diskId);
    }
  }

  pair.onError((disk) => {
    record.data.errorCounts[disk.diskId ?? ''] = errorsOf(disk) + 1;
    judge();
  });

  async function examine(disk: Member): Promise<void> {
    const bay = bayOf(disk);
    bay.examineAt = performance.now() + EXAMINE_EVERY_MS;
    try {
      const found = await care.examine(disk.folder.root);
      bay.smart = found?.smart ?? null;
      const index = [...bays.keys()].indexOf(disk.folder);
      record.data.seen[index] = found && { name: found.name, serial: found.serial };
    } catch (error) {
      log.fault('A disk could not be examined', error);
    }
  }

  async function tryToTakeBack(disk: Member, isAsked: boolean): Promise<void> {
    const { folder } = disk;
    const bay = bayOf(disk);
    const time = performance.now();
    if (!isAsked && time < bay.restUntil) return;
    if (isAsked || time >= bay.remountAt) {
      bay.remountAt = time + REMOUNT_EVERY_MS;
      await care.remount(folder.root).catch((error) => log.fault('A disk did not mount', error));
    }
    const diskId = await readOwnDiskId(folder, deviceId);
    if (!diskId || pair.working.some((other) => other.diskId === diskId)) {
      disk.refusesWrites = false;
      return;
    }
    try {
      // One that knows more must not be written to until it has been merged.
      await catalog.assertLevelWith({ ...disk, diskId });
    } catch (error) {
      return log.fault('A disk was not taken back yet', error);
    }
    try {
      await removeRepairDrafts(folder);
      await writeLabel(folder, deviceId, diskId);
    } catch (error) {
      if (systemCode(error) !== 'ENOSPC') return void (disk.refusesWrites = true);
    }
    if (disk.refusesWrites) {
      bay.restUntil = time + Math.min(MINUTE_MS * 2 ** bay.relapses++, LONGEST_REST_MS);
    }
    bay.examineAt = 0;
    onReturn();
    await pair.admit(disk, diskId);
  }

  async function measureRoom(): Promise<void> {
    const refusal: unknown = await mirror
      .assertRoomFor(UPLOAD_CHUNK_BYTES)
      .catch((e: unknown) => e);
    isFull = hasErrorCode(refusal, 'DEVICE_FULL');
  }

  return {
    inTurn,
    judge,
    measureRoom,
    isFull: () => isFull,

    /** For the place where a new disk has been put. */
    forget: ({ folder }: Member) => void bays.set(folder, newBay()),

    /** When the owner has asked, nothing is put off for being too soon. */
    look: (isAsked = false) =>
      inTurn(async () => {
        await pair.checkLabels();
        for (const disk of pair.disks) {
          if (disk.state === 'failed') await tryToTakeBack(disk, isAsked);
        }
        for (const disk of pair.working) {
          if (isAsked || performance.now() >= bayOf(disk).examineAt) await examine(disk);
        }
        judge();
        await measureRoom();
        await record.save();
      }),

    async report(disk: Member, index: number): Promise<DiskReport> {
      const isFailed = disk.state === 'failed';
      const space = isFailed ? null : ((await disk.folder.space().catch(noop)) ?? null);
      return {
        ...(record.data.seen[index] ?? { name: null, serial: null }),
        state: mirror.stateOf(disk),
        problem: problemOf(disk),
        space,
        errorCount: errorsOf(disk),
        smart: isFailed ? null : bayOf(disk).smart,
      };
    },
  };
}
