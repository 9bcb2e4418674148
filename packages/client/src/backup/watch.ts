import type { HearthrollError } from '@hearthroll/contracts';
import { cancelled } from '../connection/deadline';

const TICK_MS = 5000;
const MAX_SILENT_TICKS = 12;

/** Settles as `work` does, or rejects as soon as `signal` aborts, whether or not `work` heeds it. */
export function untilAborted<Result>(signal: AbortSignal, work: () => Promise<Result>) {
  return new Promise<Result>((resolve, reject) => {
    const onAbort = () => reject(cancelled());
    if (signal.aborted) return onAbort();
    signal.addEventListener('abort', onAbort);
    void work()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', onAbort));
  });
}

/**
 * Gives up on `work` after a minute in which it never called `advanced`. The minute is counted in
 * ticks and not read from the clock, so time that the app spends suspended is not held against it.
 */
export async function whileAdvancing<Result>(
  signal: AbortSignal,
  stalled: () => HearthrollError,
  work: (signal: AbortSignal, advanced: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let silentTicks = 0;
  let ticker: ReturnType<typeof setInterval> | undefined;
  const silence = new Promise<never>((_, reject) => {
    ticker = setInterval(() => {
      if (++silentTicks >= MAX_SILENT_TICKS) reject(stalled());
    }, TICK_MS);
  });
  try {
    return await untilAborted(signal, () =>
      Promise.race([work(controller.signal, () => (silentTicks = 0)), silence]),
    );
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    clearInterval(ticker);
  }
}
