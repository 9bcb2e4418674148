import { setTimeout as sleep } from 'node:timers/promises';

const LOOK_MS = 100;
/** The share of its time above which the serving thread counts as busy. */
const BUSY = 0.5;
const MAX_WAIT_MS = 3000;

/** Has background work wait while requests keep the serving thread busy, though never for long. */
export function createGiveWay() {
  let seen = performance.eventLoopUtilization();
  let wasBusy = false;

  function isBusy(): boolean {
    const { active, idle, utilization } = performance.eventLoopUtilization(seen);
    if (active + idle < LOOK_MS) return wasBusy;
    seen = performance.eventLoopUtilization();
    return (wasBusy = utilization > BUSY);
  }

  return async function giveWay(): Promise<void> {
    for (let waitedMs = 0; waitedMs < MAX_WAIT_MS && isBusy(); waitedMs += LOOK_MS) {
      await sleep(LOOK_MS);
    }
  };
}
