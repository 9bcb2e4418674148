import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Api } from './http/api';

/** Someone who has just read something counts as browsing for this long. */
const BROWSING_MS = 20;
const MAX_WAIT_FOR_BROWSING_MS = 200;

const LOOK_MS = 100;
/** The share of its time above which the serving thread counts as busy. */
const BUSY = 0.5;
const MAX_WAIT_FOR_REQUESTS_MS = 3000;

export type Traffic = ReturnType<typeof createTraffic>;

async function waitWhile(holds: () => boolean, stepMs: number, maxMs: number): Promise<void> {
  const endMs = performance.now() + maxMs;
  while (holds() && performance.now() < endMs) await sleep(stepMs);
}

/** The right of way on the serving thread: browsing, uploads, background work. None waits long. */
export function createTraffic() {
  let requestAtMs = -Infinity;
  let readAtMs = -Infinity;
  let seen = performance.eventLoopUtilization();
  let wasBusy = false;

  const isBrowsing = () => performance.now() - readAtMs < BROWSING_MS;

  function isBusy(): boolean {
    const { active, idle, utilization } = performance.eventLoopUtilization(seen);
    if (active + idle < LOOK_MS) return wasBusy;
    seen = performance.eventLoopUtilization();
    // Background work alone can keep the thread busy too.
    return (wasBusy = utilization > BUSY && performance.now() - requestAtMs < 2 * LOOK_MS);
  }

  return {
    /** Takes every `GET` of these routes for browsing. */
    watch(api: Api): void {
      api.addHook('onRequest', ({ method }, _, next) => {
        if (method === 'GET') readAtMs = requestAtMs = performance.now();
        next();
      });
    },

    /** An upload waits for whoever browses, and has background work wait for it. */
    takeUploadTurn(): Promise<void> {
      requestAtMs = performance.now();
      return waitWhile(isBrowsing, BROWSING_MS / 2, MAX_WAIT_FOR_BROWSING_MS);
    },

    waitForRequests: () => waitWhile(isBusy, LOOK_MS, MAX_WAIT_FOR_REQUESTS_MS),
  };
}
