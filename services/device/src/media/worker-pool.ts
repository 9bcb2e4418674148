import { createRequire } from 'node:module';
import type { PictureProblem } from '@hearthroll/contracts';
import { invariant, noop, pick } from 'es-toolkit';
import pLimit from 'p-limit';
import { Tinypool } from 'tinypool';
import { withTiedChildren } from '../tied-children';
import { ProblemError } from './decode/problem';
import { MEMORY_LIMIT_BYTES, NO_FACTS, RESTING_MEMORY_BYTES, TIME_LIMIT_MS } from './job';
import type { Facts, Job, Notice, Outcome, Products, Reply } from './job';
import { forgetMemory, noteMemory, type Standing } from './memory-budget';
import { withRangeUrl } from './range-server';
import { withScanLimit } from './scan-limit';
import type { MediaSource } from './types';

const IDLE_MS = 15_000;

/** For files that gave way to others' need of memory, in whichever pool. */
const oneAtATime = pLimit(1);

type Task = Omit<Job, 'url' | 'size'>;
type Result<Product> = Outcome<Product> & { facts: Facts };

interface WorkerPool {
  run<Name extends keyof Products>(
    name: Name,
    source: MediaSource,
    task: Task,
  ): Promise<Result<Products[Name]>>;
  close(): Promise<void>;
}

/** A pool of one: recycling a larger one strands any file that waits for a starting worker. */
function createSlot(): Tinypool {
  const slot = new Tinypool({
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    env: {
      ...(pick(process.env, ['PATH', 'TMPDIR']) as Record<string, string>),
      // libvips would otherwise unpack a large picture into a temporary file.
      VIPS_DISC_THRESHOLD: '1000g',
      // Its threads take turns, so each can have the memory that another has freed.
      MALLOC_ARENA_MAX: '1',
      // The worker watches its own memory, but cannot while JavaScript is busy.
      // With a small nursery, it lets go of one file's buffers before it reads many more.
      NODE_OPTIONS: '--max-old-space-size=512 --max-semi-space-size=1',
    },
  });
  // A worker that dies while idle is replaced when one is next needed.
  slot.on('error', noop);
  return slot;
}

/** Child processes for the worker's functions, started on demand and let go when idle. */
export function createWorkerPool(concurrency: number): WorkerPool {
  const filename = createRequire(import.meta.url).resolve('#workers/media');
  const slots = Array.from({ length: concurrency }, createSlot);
  const busy = new Set<Tinypool>();
  const recycling = new Map<Tinypool, Promise<void>>();
  // Files wait here and not in the pool, so that waiting does not count against their time.
  const limit = pLimit(concurrency);
  const closing = new AbortController();

  function rest(slot: Tinypool, bytes: number): void {
    const giveWay = () => recycling.set(slot, slot.recycleWorkers().catch(noop));
    noteMemory(slot, { bytes, standing: 'resting', giveWay });
  }

  async function attempt<Product>(
    slot: Tinypool,
    name: keyof Products,
    source: MediaSource,
    task: Task,
    isLast: boolean,
    standing: Standing = 'working',
  ): Promise<Result<Product>> {
    forgetMemory(slot);
    await recycling.get(slot);
    let hasStarted = false;
    let facts = NO_FACTS;
    let stopped: { problem: PictureProblem } | { error: unknown } | { gaveWay: true } | undefined;
    const kill = new AbortController();
    const stop = (reason: typeof stopped) => {
      stopped ??= reason;
      kill.abort();
    };
    function weigh(bytes: number): void {
      if (bytes > MEMORY_LIMIT_BYTES) stop({ problem: 'TOO_LARGE' });
      if (!stopped) noteMemory(slot, { bytes, standing, giveWay: () => stop({ gaveWay: true }) });
    }
    const channel = {
      postMessage(notice: Notice) {
        if ('started' in notice) hasStarted = true;
        if ('facts' in notice) facts = notice.facts;
        if ('memoryBytes' in notice) weigh(notice.memoryBytes);
      },
    };

    const reply = await withRangeUrl(
      withScanLimit(source, task.format),
      (error) => stop(error instanceof ProblemError ? error : { error }),
      async (url) => {
        closing.signal.throwIfAborted();
        const job: Job = { ...task, url, size: source.size };
        const timer = setTimeout(() => stop({ problem: 'TOO_SLOW' }), TIME_LIMIT_MS);
        const running = withTiedChildren(() =>
          slot.run(job, { filename, name, channel, signal: kill.signal }),
        );
        return (running as Promise<Reply<Product>>)
          .catch((failure: unknown) => ({ failure }))
          .finally(() => clearTimeout(timer));
      },
    ).finally(() => forgetMemory(slot));

    closing.signal.throwIfAborted();
    if (stopped && 'gaveWay' in stopped) {
      return oneAtATime(() => attempt<Product>(slot, name, source, task, isLast, 'insisting'));
    }
    if (stopped && 'error' in stopped) throw stopped.error;
    if (!hasStarted) throw new Error('The media worker did not start', { cause: reply });
    if (stopped) return { facts, product: null, problem: stopped.problem };
    if ('outcome' in reply) {
      if (reply.memoryBytes > RESTING_MEMORY_BYTES) await slot.recycleWorkers();
      else rest(slot, reply.memoryBytes);
      return { facts, ...reply.outcome };
    }
    // The worker died. A shutdown's signal or another program's memory can do that to any file.
    return isLast
      ? { facts, product: null, problem: 'DAMAGED' }
      : attempt(slot, name, source, task, true, standing);
  }

  return {
    async run(name, source, task) {
      closing.signal.throwIfAborted();
      if (!task.format.decoder)
        return { facts: NO_FACTS, product: null, problem: 'UNKNOWN_FORMAT' };
      return limit(() => {
        const slot = slots.find((candidate) => !busy.has(candidate));
        invariant(slot, 'There is a slot for every file that the limit lets through');
        busy.add(slot);
        const running = attempt<Products[typeof name]>(slot, name, source, task, false);
        return running.finally(() => busy.delete(slot));
      });
    },
    async close() {
      closing.abort(new Error('The media processor is closed'));
      slots.forEach(forgetMemory);
      await Promise.all(slots.map((slot) => slot.destroy()));
    },
  };
}
