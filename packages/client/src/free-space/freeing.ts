import { HOUR_MS, MAX_REMOVALS_PER_PROMPT, MINUTE_MS } from '@hearthroll/contracts';
import { isEqual, partition, sumBy } from 'es-toolkit';
import { faultOf } from '../backup/faults';
import { untilAborted } from '../backup/watch';
import { stopIfAborted } from '../connection/deadline';
import { lookFor, objectionTo, stampOf, verify, type Findings } from './device-checks';
import { differenceFromSent, hindranceOf, standingsOf } from './phone-checks';
import { handToBackup } from './survey';
import type { Candidate, FreeingProgress, FreeingResult, FreeSpacePorts, Stayer } from './types';

const ITEMS_PER_CHECK = 20;
const ASK_EVERY_MS = 15 * MINUTE_MS;
/** A phone that slept between a check and its prompt checks again. */
const CHECK_HOLDS_MS = HOUR_MS;

interface Passed {
  candidate: Candidate;
  /** Of the copies that the device read. */
  stamps: (string | null)[];
  atMs: number;
}

interface FreeingOptions {
  signal: AbortSignal;
  onProgress?: (progress: FreeingProgress) => void;
}

const bytesOf = (candidates: Candidate[]) => sumBy(candidates, ({ byteSize }) => byteSize);
const hashesOf = (candidates: Candidate[]) => candidates.flatMap((each) => each.contentHashes);
const stampsOf = ({ contentHashes }: Candidate, findings: Findings) =>
  contentHashes.map((contentHash) => stampOf(findings.get(contentHash)));

/**
 * Removes those candidates whose every part, as it is on the phone now, the device has just read
 * on both disks. Whatever goes wrong, the rest stay, and the result says so: it never rejects.
 */
export async function freeUpSpace(
  ports: FreeSpacePorts,
  candidates: Candidate[],
  { signal, onProgress }: FreeingOptions,
): Promise<FreeingResult> {
  const waiting = [...candidates];
  const stayers: Stayer[] = [];
  const totalBytes = bytesOf(candidates);
  const freed = { count: 0, bytes: 0 };
  const checked = { count: 0, bytes: 0 };
  let goneCount = 0;

  /** Each byte is read twice: by the phone, and by the device. */
  function report(step: FreeingProgress['step'], readBytes = 0) {
    const fraction = Math.min(1, (checked.bytes + readBytes / 2) / totalBytes);
    onProgress?.({ step, fraction, checkedCount: checked.count, freedBytes: freed.bytes });
  }

  function countChecked(group: Candidate[], sign: 1 | -1) {
    checked.count += sign * group.length;
    checked.bytes += sign * bytesOf(group);
  }

  async function check(group: Candidate[]): Promise<Passed[]> {
    let readBytes = 0;
    const unchanged: Candidate[] = [];
    for (const candidate of group) {
      const reason = await differenceFromSent(ports, candidate, {
        signal,
        onProgress: (fraction) => report('checking', readBytes + fraction * candidate.byteSize),
      });
      readBytes += candidate.byteSize;
      if (reason) stayers.push({ item: candidate.item, reason });
      else unchanged.push(candidate);
    }

    const onRead = (bytes: number) => report('checking', (readBytes += bytes));
    const findings = await verify(ports.session, hashesOf(unchanged), { signal, onRead });
    countChecked(group, 1);
    report('checking');
    return unchanged.flatMap((candidate) => {
      const reason = objectionTo(candidate.contentHashes, findings);
      if (reason) stayers.push({ item: candidate.item, reason });
      return reason ? [] : { candidate, stamps: stampsOf(candidate, findings), atMs: Date.now() };
    });
  }

  async function checkForOnePrompt(): Promise<Passed[]> {
    const passed: Passed[] = [];
    const askAtMs = Date.now() + ASK_EVERY_MS;
    do {
      const count = Math.min(ITEMS_PER_CHECK, MAX_REMOVALS_PER_PROMPT - passed.length);
      passed.push(...(await check(waiting.splice(0, count))));
    } while (waiting.length > 0 && passed.length < MAX_REMOVALS_PER_PROMPT && Date.now() < askAtMs);

    await untilAborted(signal, () => ports.untilInFront(signal));
    const [fresh, stale] = partition(passed, ({ atMs }) => Date.now() - atMs < CHECK_HOLDS_MS);
    const again = stale.map(({ candidate }) => candidate);
    waiting.unshift(...again);
    countChecked(again, -1);
    return fresh;
  }

  /** Checking takes minutes, in which a photo can be edited here, or deleted on the device. */
  async function lookAgain(passed: Passed[]): Promise<Candidate[]> {
    const all = passed.map(({ candidate }) => candidate);
    const findings = await lookFor(ports.session, hashesOf(all), signal);
    const standings = await untilAborted(signal, () => standingsOf(ports, all));
    return passed.flatMap(({ candidate, stamps }) => {
      const { item, contentHashes } = candidate;
      const standing = standings.get(item.localId);
      if (!standing) {
        goneCount++;
        return [];
      }
      const reason =
        hindranceOf(item, standing) ??
        objectionTo(contentHashes, findings) ??
        (isEqual(stamps, stampsOf(candidate, findings)) ? null : 'unsound');
      if (reason) stayers.push({ item, reason });
      return reason ? [] : candidate;
    });
  }

  /** The library says what has gone, not the prompt: a removal can fail half-way. */
  async function countRemoved(offered: Candidate[]): Promise<Candidate[]> {
    const standings = await standingsOf(ports, offered);
    const [remaining, removed] = partition(offered, ({ item }) => standings.has(item.localId));
    freed.count += removed.length;
    freed.bytes += bytesOf(removed);
    await ports.backup.forget(removed.map(({ item }) => item.localId));
    return remaining;
  }

  async function run(): Promise<FreeingResult['ending']> {
    while (waiting.length > 0) {
      report('checking');
      const offered = await lookAgain(await checkForOnePrompt());
      if (offered.length === 0) continue;
      stopIfAborted(signal);
      report('asking');
      let remaining: Candidate[];
      try {
        if (!(await ports.askToRemove(offered.map(({ item }) => item.localId)))) return 'declined';
      } finally {
        remaining = await countRemoved(offered);
      }
      for (const { item } of remaining) stayers.push({ item, reason: 'protected' });
    }
    return 'finished';
  }

  const outcome = await run().then(
    (ending) => ({ ending, fault: null }),
    (error) =>
      signal.aborted
        ? { ending: 'stopped' as const, fault: null }
        : { ending: 'failed' as const, fault: faultOf(error) },
  );
  handToBackup(ports, stayers);
  return {
    ...outcome,
    freedCount: freed.count,
    freedBytes: freed.bytes,
    stayers,
    unreachedCount: candidates.length - freed.count - stayers.length - goneCount,
  };
}
