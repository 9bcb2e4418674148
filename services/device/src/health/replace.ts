import { randomUUID } from 'node:crypto';
import {
  HearthrollError,
  MIN_FREE_BYTES,
  type Replacement,
  type ReplaceRequest,
  type SetupDisk,
} from '@hearthroll/contracts';
import { isEqual } from 'es-toolkit';
import type { Context } from '../context';
import type { DiskCare } from '../disks/care';
import { assertEmpty, readLabel, writeLabel } from '../disks/labels';
import type { Member } from '../disks/pair';
import { paths } from '../disks/paths';
import { planCheck } from './check';
import type { HealthRecord } from './record';
import type { Watch } from './watch';

/** What a file system takes of a disk for itself, at most. */
const OVERHEAD = 1.02;

const stillNeeded = () =>
  new HearthrollError('DISK_STILL_NEEDED', 'The other disk does not hold everything.');

/** Puts another disk in the place of disk 1 or 2. Only the one that the owner names is erased. */
export function createReplacer(
  { deviceId, mirror, log }: Context,
  care: DiskCare,
  watch: Watch,
  record: HealthRecord,
) {
  const { pair } = mirror;

  function sidesOf(number: 1 | 2) {
    const [old, other] = (number === 1 ? pair.disks : pair.disks.toReversed()) as [Member, Member];
    const behind = old.state === 'ok' ? 'catchingUp' : 'behind';
    const source = ({ ok: 'complete', degraded: behind, failed: 'none' } as const)[other.state];
    return { old, other, source };
  }

  async function survey(number: 1 | 2): Promise<Replacement> {
    await pair.checkLabels();
    const { old, other, source } = sidesOf(number);
    if (source === 'none' || source === 'catchingUp') return { source, neededBytes: 0, offers: [] };

    const neededBytes =
      Math.ceil((await other.folder.space()).usedBytes * OVERHEAD) + MIN_FREE_BYTES;
    const kept = await care.examine(other.folder.root);
    // Unless the disk that stays can be told from the rest, none of them may be erased.
    if (!kept) return { source: 'none', neededBytes, offers: [] };
    const leaving = await care.examine(old.folder.root);
    const offers = (await care.list())
      .filter((disk) => disk.id !== kept.id)
      // One of ours may then be the only disk with the latest photos, readable elsewhere.
      .filter((disk) => source === 'complete' || disk.holds !== 'hearthroll')
      .map((disk) => {
        const isOld = disk.id === leaving?.id;
        const isLikeKept = disk.sizeBytes >= kept.sizeBytes;
        return { disk, isOld, isTooSmall: !isLikeKept && disk.sizeBytes < neededBytes };
      });
    return { source, neededBytes: Math.min(neededBytes, kept.sizeBytes), offers };
  }

  /** Rejects, so that nothing is erased, if the disk may hold a library and does not say whose. */
  async function mountToReadLabel(disk: SetupDisk, { folder }: Member) {
    await care.prepare(disk, folder.root, { keep: true });
    const label = await readLabel(folder);
    if (label) return label;
    const isUnused = !(await folder.list(paths.accounts));
    if (isUnused && (await care.examine(folder.root))?.id === disk.id) return undefined;
    throw new Error('Its label cannot be read');
  }

  async function replace(number: 1 | 2, { disk, acceptsLoss }: ReplaceRequest): Promise<void> {
    const { source, offers } = await survey(number);
    const { old, other, source: sourceNow } = sidesOf(number);
    const mayGoOn = source === 'complete' || (source === 'behind' && acceptsLoss);
    if (!mayGoOn || source !== sourceNow) throw stillNeeded();
    const offer = offers.find((offered) => isEqual(offered.disk, disk));
    if (!offer) throw new HearthrollError('DISK_CHANGED', 'That disk is not on offer as it was.');
    if (offer.isTooSmall) throw new HearthrollError('DISK_TOO_SMALL', 'That disk is too small.');

    pair.retire(old);
    try {
      if (disk.holds === 'hearthroll' && !offer.isOld) {
        // One of this device's own may hold photos that the other never had. It just comes back.
        const label = await mountToReadLabel(disk, old);
        if (label?.deviceId === deviceId && label.diskId !== other.diskId) return;
      }
      await care.prepare(disk, old.folder.root);
      await assertEmpty(old.folder);
      if (source === 'behind') {
        // The check clears it of what was deleted, and names what it lacks.
        planCheck(record);
        await record.save();
        await pair.promote(other);
      }
      // Before it has a label, so that no restart can take the empty disk for a complete one.
      await pair.markSole();
      const diskId = randomUUID();
      await writeLabel(old.folder, deviceId, diskId);
      watch.forget(old);
      await pair.admit(old, diskId);
    } catch (error) {
      if (error instanceof HearthrollError) throw error;
      log.fault('A disk could not be prepared', error);
      throw new HearthrollError('DISK_PREPARE_FAILED', 'A disk could not be prepared.');
    }
  }

  return {
    survey: (number: 1 | 2) => watch.inTurn(survey, number),
    replace: (number: 1 | 2, request: ReplaceRequest) => watch.inTurn(replace, number, request),
  };
}
