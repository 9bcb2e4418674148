/** Makes the disks agree on one file. Healing, the check and the rebuild all come down to this. */
import { SELF_CHECKED, writeNote } from './checksums';
import { kindOf } from './kinds';
import { wentOnAlone } from './labels';
import { soundestFirst } from './mirror';
import type { Pair } from './pair';
import { paths } from './paths';
import {
  beginAlike,
  type Copy,
  copyOver,
  find,
  type Job,
  land,
  measure,
  removeFrom,
  SMALL_BYTES,
} from './repair-steps';

export interface FileFacts {
  /** From an original's row. */
  checksum?: number | null;
  /** The catalog says that it is deleted. */
  isCondemned?: boolean;
  /** The catalog needs it, so it stays even if only a disk that is behind has it. */
  isPrecious?: boolean;
  /** A password's or recovery code's file, whose changes the catalog does not record. */
  isPassphrase?: boolean;
}

/** `unsettled`: no copy could be shown to be good, and none was harmed. */
export type Outcome = 'same' | 'copied' | 'removed' | 'unsettled' | 'busy';

/** The checksums that would show this copy to be good. */
function expectedOf({ path, copies }: Job, copy: Copy, facts: FileFacts) {
  const kind = kindOf(path);
  if (kind === 'original') return [facts.checksum];
  if (kind === 'picture') return [SELF_CHECKED];
  // A stale copy agrees with its own stale note. Only the device's key is still worth having then.
  const mayUseAny = copy.isCurrent || path === paths.deviceKey;
  return copies.filter((other) => mayUseAny || other.isCurrent).map((other) => other.note);
}

/** Of two disks that were used apart, the one that is behind may have the later password or code. */
async function preferLater(job: Job): Promise<void> {
  const [own, other] = job.copies;
  if (!own?.size || !other?.size || other.isCurrent || own.note === other.note) return;
  if (!(await wentOnAlone(other.disk))) return;
  const timeOf = ({ disk }: Copy) => disk.folder.writtenAtMs(job.path);
  await measure(job, other);
  const isGood = other.note !== undefined && other.checksum === other.note;
  if (!isGood || (await timeOf(other)) <= (await timeOf(own))) return;
  job.copies = [
    { ...other, isCurrent: true },
    { ...own, isCurrent: false },
  ];
}

async function settle(job: Job, facts: FileFacts, isThorough: boolean): Promise<Outcome> {
  const { path, copies } = job;
  const kind = kindOf(path);
  const held = copies.filter((copy) => copy.size !== undefined);
  const current = held.filter((copy) => copy.isCurrent);
  const currentNote = copies.find((copy) => copy.isCurrent && copy.note !== undefined)?.note;
  const [first] = held;

  if (!first || facts.isCondemned || (current.length === 0 && !facts.isPrecious)) {
    if (facts.isPrecious && !facts.isCondemned) return 'unsettled';
    const traces = copies.filter((copy) => (copy.size ?? copy.note) !== undefined);
    await removeFrom(job, traces);
    return first ? 'removed' : 'same';
  }

  const agreeOn = (field: 'size' | 'note' | 'checksum', among = copies) =>
    among.every((copy) => copy[field] !== undefined && copy[field] === among[0]?.[field]);
  if (!isThorough && agreeOn('size')) {
    const isAlike = kind === 'picture' || (agreeOn('note') && (first.size ?? 0) > SMALL_BYTES);
    if (kind === 'original' ? await beginAlike(job) : isAlike) return 'same';
  }

  // An only copy is better than none even if it is bad, so it is judged while it is copied.
  const lacking = copies.find((copy) => copy.size === undefined);
  const isCopiedUnseen = lacking && (first.isCurrent || currentNote === undefined);
  if (isCopiedUnseen) await copyOver(job, first, lacking);
  else await Promise.all(held.map((copy) => measure(job, copy)));

  const readable = held.filter((copy) => copy.checksum !== undefined);
  const good = readable.find((copy) => expectedOf(job, copy, facts).includes(copy.checksum));
  // Between them, two bad copies of an original may still have every chunk.
  if (!good && kind === 'original') return 'unsettled';
  if (!good && kind === 'picture') {
    await removeFrom(job, copies);
    return 'removed';
  }

  const isUndisputed = isCopiedUnseen || (first.isCurrent && agreeOn('checksum', current));
  const source = good ?? (isUndisputed ? first : undefined);
  if (source?.checksum === undefined) {
    // The note shows that these are outdated, such as the key under an old password.
    const outdated = readable.filter((copy) => !copy.isCurrent && currentNote !== undefined);
    await removeFrom(job, outdated);
    return 'unsettled';
  }
  const targets = copies.filter((copy) => copy.checksum !== source.checksum);
  for (const target of targets) await copyOver(job, source, target);

  const note = good ? source.checksum : (currentNote ?? source.checksum);
  for (const copy of kind === 'other' ? copies : []) {
    if (copy.note !== note) await land(job, copy, () => writeNote(copy.disk.folder, path, note));
  }
  if (note !== source.checksum) return 'unsettled';
  return isCopiedUnseen || targets.length > 0 ? 'copied' : 'same';
}

/**
 * Unless it `isThorough`, copies that look alike are not read. The name of a copy that it makes is
 * left for the caller to flush, once for a whole folder.
 */
export function reconcile(
  pair: Pair,
  path: string,
  facts: FileFacts,
  { isThorough, signal }: { isThorough: boolean; signal: AbortSignal },
): Promise<Outcome> {
  return pair.turns.repair(path, async (turn) => {
    signal.throwIfAborted();
    pair.assertSound();
    const disks = soundestFirst(pair.working);
    const copies = await Promise.all(disks.map((disk) => find(pair, disk, path)));
    const job = { pair, path, turn, copies, signal };
    if (facts.isPassphrase) await preferLater(job);
    return settle(job, facts, isThorough);
  });
}
