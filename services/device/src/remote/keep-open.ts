import type { RouteFailure } from '@hearthroll/contracts';
import { random } from 'es-toolkit';
import type { LinkStatus } from './types';

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 60_000;

/** Calls `opened` once it stands, and resolves to the reason when it no longer does. */
type Open = (signal: AbortSignal, opened: () => void) => Promise<RouteFailure>;

/** Opens something again whenever it fails, less and less often. */
export function keepOpen(open: Open) {
  let status: LinkStatus = { state: 'connecting', reason: null };
  let current: { stopping: AbortController; outcome: Promise<void> } | undefined;
  let retry: NodeJS.Timeout | undefined;
  let retryMs = FIRST_RETRY_MS;

  async function run(signal: AbortSignal, known: () => void): Promise<void> {
    let steady: NodeJS.Timeout | undefined;
    const reason = await open(signal, () => {
      status = { state: 'ready', reason: null };
      // What breaks again at once is still failing.
      steady ??= setTimeout(() => (retryMs = FIRST_RETRY_MS), LAST_RETRY_MS);
      known();
    });
    clearTimeout(steady);
    status = { state: 'failed', reason };
    known();
    if (signal.aborted) return;
    current = undefined;
    // Spread out, so that a relay's devices do not all return in the same instant.
    retry = setTimeout(() => void attempt(), random(retryMs / 2, retryMs));
    retryMs = Math.min(retryMs * 2, LAST_RETRY_MS);
  }

  function attempt(): Promise<void> {
    clearTimeout(retry);
    const stopping = new AbortController();
    current ??= { stopping, outcome: new Promise((known) => void run(stopping.signal, known)) };
    return current.outcome;
  }

  void attempt();
  return {
    attempt,
    status: () => status,
    stop(): void {
      clearTimeout(retry);
      current?.stopping.abort();
    },
  };
}
