import { Heap } from 'heap-js';
import { laneOf, type Job, type Lane } from './job';

const takenMs = (job: Job) => job.libraryTimeMs ?? job.modifiedMs;
const dueMs = (job: Job | undefined) => job?.retryAtMs ?? Infinity;

/** What was begun goes first, which frees its staged copy. Then the newest. */
function byTurn(a: Job, b: Job): number {
  return Number(b.staged !== null) - Number(a.staged !== null) || takenMs(b) - takenMs(a);
}

/** Whose turn it is. An entry whose job has changed since is dropped when it reaches the front. */
export function createLine(isCurrent: (job: Job) => boolean) {
  const lanes = { photos: new Heap(byTurn), largeVideos: new Heap(byTurn) };
  const resting = new Heap<Job>((a, b) => dueMs(a) - dueMs(b));

  function front(heap: Heap<Job>): Job | undefined {
    for (let job = heap.peek(); job && !isCurrent(job); job = heap.peek()) heap.pop();
    return heap.peek();
  }

  function wakeDue() {
    for (let job = front(resting); job && dueMs(job) <= Date.now(); job = front(resting)) {
      resting.pop();
      lanes[laneOf(job)].add(job);
    }
  }

  return {
    add(job: Job) {
      if (job.state !== 'queued' && job.state !== 'paused') return;
      (job.retryAtMs === null ? lanes[laneOf(job)] : resting).add(job);
    },

    next(lane: Lane): Job | undefined {
      wakeDue();
      return front(lanes[lane]);
    },

    /** When the next retry falls due; Infinity if none will. */
    nextRetryAtMs: () => dueMs(front(resting)),
  };
}
