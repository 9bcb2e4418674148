import { createRequire } from 'node:module';
import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { Tinypool } from 'tinypool';
import { withTiedChildren } from '../tied-children';
import type { Engines } from '../workers/vision';
import { LookError, type Models } from './types';

const PICTURES_IDLE_MS = 30_000;
/** It takes seconds to load, and one search is often followed by another. */
const WORDS_IDLE_MS = 5 * 60_000;
/** A page of small print takes a minute on a slow board, and longer while that is busy. */
const TIME_LIMIT_MS = 5 * 60_000;
/** WebAssembly never gives memory back, so a process that has grown this large is replaced. */
const RESTING_MEMORY_BYTES = 800_000_000;

interface Reply<Name extends keyof Engines> {
  result: Awaited<ReturnType<Engines[Name]>>;
  memoryBytes: number;
}

/** One child process, which starts when it is needed and ends when it has been idle. */
function createHost(idleTimeout: number) {
  const filename = createRequire(import.meta.url).resolve('#workers/vision');
  let current: Tinypool | undefined;
  let ended: Promise<unknown> = Promise.resolve();

  function begin() {
    const pool = new Tinypool({
      runtime: 'child_process',
      serialization: 'advanced',
      minThreads: 0,
      maxThreads: 1,
      idleTimeout,
      // Large buffers go straight back to the system, or the heap grows with every picture.
      env: { MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: String(2 ** 20) },
    });
    pool.on('error', noop);
    return pool;
  }

  return {
    async call(name: 'load' | 'run', task: object): Promise<unknown> {
      const pool = (current ??= begin());
      await ended;
      if (pool !== current) throw new LookError('INTERRUPTED');
      const signal = AbortSignal.timeout(TIME_LIMIT_MS);
      const running = withTiedChildren(() => pool.run(task, { filename, name, signal }));
      return running.catch((error: unknown) => {
        throw pool === current ? error : new LookError('INTERRUPTED');
      });
    },
    async end(): Promise<void> {
      if (current) ended = Promise.all([ended, current.destroy()]).then(noop, noop);
      current = undefined;
      await ended;
    },
  };
}

/**
 * The real models. Those for pictures share one process, and SigLIP's half for words has another.
 * A small board has room for only one of the two, so each ends the other, and a search wins.
 */
export function createModels({ idleMs = PICTURES_IDLE_MS } = {}): Models {
  const pictures = createHost(idleMs);
  const words = createHost(WORDS_IDLE_MS);
  const searches = pLimit(1);

  async function lookAt<Name extends keyof Engines>(
    name: Name,
    input: Uint8Array,
    folder?: string,
    isLastTry = false,
  ): Promise<Reply<Name>['result']> {
    if (searches.activeCount > 0) throw new LookError('INTERRUPTED');
    await Promise.all([words.end(), pictures.call('load', { name, folder })]);
    try {
      const reply = (await pictures.call('run', { name, folder, input })) as Reply<Name>;
      if (reply.memoryBytes > RESTING_MEMORY_BYTES) await pictures.end();
      return reply.result;
    } catch (cause) {
      if (cause instanceof LookError) throw cause;
      await pictures.end();
      if (isLastTry) throw new LookError('BAD_PICTURE', { cause });
      // Another program's memory can end a process over any picture.
      return lookAt(name, input, folder, true);
    }
  }

  const askWords = (step: 'load' | 'run', folder: string, input?: string) =>
    searches(async () => {
      await pictures.end();
      return words.call(step, { name: 'embedWords', folder, input });
    });

  return {
    findObjects: (preview) => lookAt('findObjects', preview),
    readText: (preview) => lookAt('readText', preview),
    findFaces: (preview) => lookAt('findFaces', preview),
    embedPicture: (preview, folder) => lookAt('embedPicture', preview, folder),
    embedWords: async (text, folder) =>
      ((await askWords('run', folder, text)) as Reply<'embedWords'>).result,
    async tryOut(folder) {
      await pictures.call('load', { name: 'embedPicture', folder });
      await askWords('load', folder);
    },
    release: async () => void (await Promise.all([pictures.end(), words.end()])),
  };
}
