import { HearthrollError } from '@hearthroll/contracts';

interface Deadline {
  timeoutMs: number;
  /** Ends the work early, as `CANCELLED`. */
  signal?: AbortSignal;
  timeoutError?: () => HearthrollError;
}

export const cancelled = () => new HearthrollError('CANCELLED', 'The work was cancelled.');

const silentDevice = () =>
  new HearthrollError('DEVICE_UNREACHABLE', 'The device did not answer in time.');

export function stopIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw cancelled();
}

/**
 * Rejects on time even if `work` ignores its signal, so a late answer reaches nobody.
 * `allow` starts the clock again, for work that is timed by its progress.
 */
export async function withDeadline<Result>(
  { timeoutMs, signal, timeoutError = silentDevice }: Deadline,
  work: (signal: AbortSignal, allow: (ms: number) => void) => Promise<Result>,
): Promise<Result> {
  if (signal) stopIfAborted(signal);
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isOver = false;
  let interrupt: (error: HearthrollError) => void;
  const interrupted = new Promise<never>((_resolve, reject) => {
    interrupt = (error) => {
      reject(error);
      controller.abort();
    };
  });
  const cancel = () => interrupt(cancelled());
  const allow = (ms: number) => {
    clearTimeout(timer);
    if (!isOver) timer = setTimeout(() => interrupt(timeoutError()), ms);
  };

  allow(timeoutMs);
  signal?.addEventListener('abort', cancel);
  try {
    return await Promise.race([interrupted, work(controller.signal, allow)]);
  } finally {
    isOver = true;
    clearTimeout(timer);
    signal?.removeEventListener('abort', cancel);
  }
}
