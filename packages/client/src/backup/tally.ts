import type { Job } from './job';

/** Running totals, kept up as jobs change so that a status never walks the queue. */
export function createTally() {
  let doneCount = 0;
  let remainingCount = 0;
  let remainingBytes = 0;
  let unsizedCount = 0;
  let lastDoneAtMs: number | null = null;
  /** What will be sent without anyone's help: the remaining jobs that have no fault. */
  const ahead = { count: 0, bytes: 0, unsizedCount: 0 };
  let round = { count: 0, bytes: 0 };
  const faulted = new Set<Job>();
  const inCloud = new Set<Job>();
  let faultedList: Job[] | undefined;
  /** One scan gives all that it queues the same time, so this has few keys. */
  const countByQueueTime = new Map<number, number>();
  let waitingSinceMs: number | undefined;

  function countQueueTime(queuedAtMs: number, sign: 1 | -1) {
    const before = countByQueueTime.get(queuedAtMs) ?? 0;
    if (before + sign === 0) countByQueueTime.delete(queuedAtMs);
    else countByQueueTime.set(queuedAtMs, before + sign);
    if (before === 0 || before + sign === 0) waitingSinceMs = undefined;
  }

  function count(job: Job, sign: 1 | -1) {
    if (job.state === 'done') {
      doneCount += sign;
      lastDoneAtMs = Math.max(lastDoneAtMs ?? 0, job.doneAtMs ?? 0);
      return;
    }
    const bytes = sign * (job.total - job.bytesSent);
    const unsized = job.byteSize === null && job.total === 0 ? sign : 0;
    unsizedCount += unsized;
    remainingCount += sign;
    remainingBytes += bytes;
    countQueueTime(job.queuedAtMs, sign);
    if (job.fault) {
      const group = job.fault.code === 'FILE_IN_CLOUD' ? inCloud : faulted;
      if (sign > 0) group.add(job);
      else group.delete(job);
      if (group === faulted) faultedList = undefined;
    } else {
      ahead.count += sign;
      ahead.bytes += bytes;
      ahead.unsizedCount += unsized;
    }
  }

  return {
    restore: (job: Job) => count(job, 1),

    replace(before: Job | undefined, after: Job | undefined) {
      if (after?.state === 'done') {
        if (before?.state !== 'done') {
          round = { count: round.count + 1, bytes: round.bytes + after.total };
        }
      } else if (after && !before?.fault && ahead.count === 0) {
        round = { count: 0, bytes: 0 };
      }
      if (after) count(after, 1);
      if (before) count(before, -1);
    },

    withFaults: () => [...faulted, ...inCloud],

    /** Items of unknown size count as the round's average; null until there is one. */
    estimateBytesAhead(): number | null {
      if (ahead.unsizedCount === 0) return ahead.bytes;
      return round.count > 0
        ? ahead.bytes + (ahead.unsizedCount * round.bytes) / round.count
        : null;
    },

    read: () => ({
      doneCount,
      remainingCount,
      remainingBytes,
      unsizedCount,
      roundDoneCount: round.count,
      faulted: (faultedList ??= [...faulted]),
      inCloudCount: inCloud.size,
      lastDoneAtMs,
      waitingSinceMs:
        remainingCount > 0 ? (waitingSinceMs ??= Math.min(...countByQueueTime.keys())) : null,
    }),
  };
}
