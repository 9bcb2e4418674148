import { clamp, noop } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Context } from '../context';
import { paths } from '../disks/paths';
import type { Erasure } from '../family/erasure';
import type { FileAccess } from '../files/stored-file';
import { ProblemError } from '../media/decode/problem';
import { examine, makeCopy } from './copy';
import { findPlayback, insertPlayback, isFileLive, type PlaybackRow } from './queries';
import type { Copy } from './tables';

/** Whoever waits for a copy asks again well within this time. */
const STILL_WAITING_MS = 15_000;
const EXAMINED_AT_ONCE = 2;

interface Order {
  original: FileAccess;
  /** When someone last asked for it. */
  askedAtMs: number;
  progress(): number;
}

/**
 * Makes playback copies one at a time, first those that someone is waiting for. An order holds a
 * file key, which no job may, so the line is in memory; after a restart, asking fills it again.
 */
export function createWorkshop(context: Context, activity: Erasure['activity']) {
  const { db, mirror, catalog, log } = context;
  const orders = new Map<string, Order>();
  /** What stopped a copy through no fault of the video's, until someone is told. */
  const setbacks = new Map<string, unknown>();
  const closing = new AbortController();
  const fewAtOnce = pLimit(EXAMINED_AT_ONCE);
  let current: { order: Order; stop: AbortController; ended: Promise<void> } | undefined;

  const isAwaited = (order: Order) => performance.now() - order.askedAtMs < STILL_WAITING_MS;

  const record = (file: FileAccess, state: PlaybackRow['state'], copy: Copy | null = null) =>
    insertPlayback(db, { file_id: file.fileId, account_id: file.accountId, state, copy });

  async function recordFailure(original: FileAccess, error: unknown): Promise<undefined> {
    if (!(error instanceof ProblemError)) throw error;
    await record(original, 'failed');
  }

  /** Undefined if there is no copy to make, which the file's row then explains. */
  async function plan(original: FileAccess) {
    if (await findPlayback(db, original.fileId)) return undefined;
    const video = await examine(context, original, closing.signal).catch((error: unknown) =>
      recordFailure(original, error),
    );
    if (!video?.playsAsItIs) return video;
    await record(original, 'unneeded');
    return undefined;
  }

  async function fill(order: Order, signal: AbortSignal): Promise<void> {
    const { original } = order;
    const video = (await isFileLive(db, original.fileId)) && (await plan(original));
    if (!video) return;
    const { made, seconds } = makeCopy(context, original, video.tracks, signal);
    order.progress = () => clamp(Math.floor((100 * seconds()) / video.seconds) || 0, 0, 99);
    const copy = await made.catch((error: unknown) => recordFailure(original, error));
    if (!copy) return;
    await record(original, 'ready', copy).catch(async (error: unknown) => {
      await mirror.remove([paths.playback(original.accountId, original.fileId)]);
      throw error;
    });
  }

  function advance(): void {
    const waiting = [...orders.values()];
    const order = waiting.find(isAwaited) ?? waiting[0];
    if (!order || closing.signal.aborted) return;
    if (current) {
      if (isAwaited(order) && !isAwaited(current.order)) current.stop.abort();
      return;
    }

    const { accountId, fileId } = order.original;
    const stop = new AbortController();
    const ended = activity
      .track(accountId, fill(order, stop.signal))
      .catch((error: unknown) => {
        if (stop.signal.aborted) return;
        log.fault('A playback copy was not made', error, { fileId });
        if (isAwaited(order)) setbacks.set(fileId, error);
      })
      .then(() => {
        if (stop.signal.aborted) order.progress = () => 0;
        else orders.delete(fileId);
        current = undefined;
        advance();
      });
    current = { order, stop, ended };
  }

  function orderOf(original: FileAccess): Order {
    const order = orders.get(original.fileId) ?? {
      original,
      askedAtMs: -Infinity,
      progress: () => 0,
    };
    orders.set(original.fileId, order);
    return order;
  }

  // An erasure waits for the account's work to end.
  catalog.onChange((accountId) => {
    if (current?.order.original.accountId !== accountId) return;
    const { order, stop } = current;
    isFileLive(db, order.original.fileId).then((isLive) => isLive || stop.abort(), noop);
  });

  return {
    /** For videos that someone may ask for later. */
    prepare(originals: FileAccess[]): void {
      originals.forEach(orderOf);
      advance();
    },

    /** The file's row if there is one by now, or else how far its copy has got. */
    async askFor(original: FileAccess): Promise<PlaybackRow | number> {
      const { fileId } = original;
      const setback = setbacks.get(fileId);
      if (setbacks.delete(fileId)) throw setback;
      const known = await findPlayback(db, fileId);
      if (known) return known;

      // A video that needs no copy must not wait behind one that does.
      const earlier = orders.get(fileId);
      const needsCopy = (earlier && isAwaited(earlier)) || (await fewAtOnce(plan, original));
      const settled = needsCopy ? undefined : await findPlayback(db, fileId);
      if (settled) return settled;

      const order = orderOf(original);
      order.askedAtMs = performance.now();
      advance();
      return order.progress();
    },

    async close(): Promise<void> {
      closing.abort();
      current?.stop.abort();
      await current?.ended;
    },
  };
}
