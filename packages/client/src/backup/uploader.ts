import { sumBy } from 'es-toolkit';
import { afterFault, faultOf, interrupted, pauseReasonOf } from './faults';
import { createFileSender } from './file-sender';
import { Hold } from './hold';
import { discardCopy, laneOf, type Job, type Lane } from './job';
import type { Queue } from './queue';
import { createSpeedMeter } from './speed';
import { Transfer, type TransferContext } from './transfer';
import type { BackupOptions, JobFault, PauseReason } from './types';

const SLOTS: [Lane, number][] = [
  ['photos', 4],
  ['largeVideos', 1],
];

interface UploaderEvents {
  onProgress: () => void;
  /** A slot has come free, or a pause may have ended. */
  onOpening: () => void;
}

export type Uploader = ReturnType<typeof createUploader>;

/** Keeps a few transfers going, and decides what each one's end means for the rest. */
export function createUploader(options: BackupOptions, queue: Queue, events: UploaderEvents) {
  const transfers = new Map<string, Transfer>();
  const sender = createFileSender(options.media);
  const speed = createSpeedMeter();
  const holdOnAll = new Hold<PauseReason>(events.onOpening);
  /** Where there is no room for a large video, there may still be for photos. */
  const holdOnVideos = new Hold<PauseReason>(events.onOpening);
  const holds = [holdOnAll, holdOnVideos];
  const holdsOn = (lane: Lane) => (lane === 'photos' ? [holdOnAll] : holds);
  const countIn = (lane: Lane) =>
    [...transfers.values()].filter(({ job }) => laneOf(job) === lane).length;

  const context: TransferContext = {
    ...options,
    sender,
    put: (job) => queue.put(job),
    save: queue.trySave,
    onProgress(bytesSent) {
      speed.add(bytesSent);
      events.onProgress();
    },
    onAcknowledged(job) {
      liftHoldsOn(job);
      events.onOpening();
    },
  };

  function liftHoldsOn(job: Job) {
    for (const hold of holdsOn(laneOf(job))) hold.lift();
  }

  function fail(job: Job, fault: JobFault) {
    const next = afterFault(job, fault);
    if (!next.staged) void discardCopy(options.files, job.staged);
    const reason = pauseReasonOf(fault);
    const lacksRoom = reason === 'deviceFull' || reason === 'phoneFull';
    const hold = lacksRoom && laneOf(job) === 'largeVideos' ? holdOnVideos : holdOnAll;
    if (reason) {
      hold.begin(reason);
      // Whatever stops the run may also have cut connections, and been taken for a size limit.
      sender.forgetLimit();
    }
    queue.put(next);
  }

  async function begin(job: Job) {
    const transfer = new Transfer(job, context);
    transfers.set(job.localId, transfer);
    const end = await transfer.run().catch(faultOf);
    if (transfer.signal.aborted) return;
    transfers.delete(job.localId);
    if ('code' in end) {
      fail(transfer.job, end);
    } else {
      liftHoldsOn(end);
      queue.put(end);
    }
    events.onOpening();
  }

  function halt(localId: string) {
    const transfer = transfers.get(localId);
    if (!transfer) return;
    transfers.delete(localId);
    transfer.abort();
    queue.put(interrupted(transfer.job));
  }

  function skipWaits() {
    for (const hold of holds) hold.skipWait();
  }

  return {
    skipWaits,
    isBusy: () => transfers.size > 0,
    forgetChunkLimit: () => sender.forgetLimit(),

    fillSlots() {
      for (const [lane, slots] of SLOTS) {
        const isOpen = () => countIn(lane) < slots && !holdsOn(lane).some((hold) => hold.isWaiting);
        for (let job = queue.line.next(lane); job && isOpen(); job = queue.line.next(lane)) {
          void begin(job);
        }
      }
      // With nothing left to try, nothing is being held up.
      if (!holdOnAll.isWaiting && transfers.size === 0) holdOnAll.lift();
      if (!holdOnVideos.isWaiting && countIn('largeVideos') === 0) holdOnVideos.lift();
    },

    haltAll() {
      for (const localId of [...transfers.keys()]) halt(localId);
      skipWaits();
    },

    /** Lets go of a job that is about to be replaced or removed. */
    release(localId: string) {
      halt(localId);
      void discardCopy(options.files, queue.jobs.get(localId)?.staged ?? null);
    },

    read() {
      const bytesPerSecond = speed.sample(transfers.size > 0);
      const bytesAhead = queue.tally.estimateBytesAhead();
      const onTheWayBytes = sumBy([...transfers.values()], (each) => each.unacknowledgedBytes);
      return {
        remainingBytes: queue.tally.read().remainingBytes - onTheWayBytes,
        heldFor: holdOnAll.reason ?? (countIn('photos') === 0 ? holdOnVideos.reason : null),
        active: [...transfers.values()].map(({ job, step, fraction }) => ({ job, step, fraction })),
        bytesPerSecond,
        secondsLeft:
          bytesPerSecond && bytesAhead !== null
            ? (bytesAhead - onTheWayBytes) / bytesPerSecond
            : null,
      };
    },
  };
}
