import { vi } from 'vitest';

const REAL_CLOCK = {
  Date,
  performance,
  setTimeout,
  clearTimeout,
  setInterval,
  clearInterval,
  setImmediate,
  clearImmediate,
};

/**
 * After each file Vitest restores every spy, even one that was restored already. A spy on a fake
 * timer would then put the fake back for good, and no timer would fire in the files that follow.
 */
export function restoreGlobals(): void {
  vi.restoreAllMocks().unstubAllGlobals().unstubAllEnvs().useRealTimers();
  Object.assign(globalThis, REAL_CLOCK);
}
