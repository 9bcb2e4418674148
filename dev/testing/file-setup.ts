import { afterAll, vi } from 'vitest';

// Files share a process, so each leaves the clock and the environment as it found them.
afterAll(() => {
  vi.useRealTimers().unstubAllEnvs().unstubAllGlobals();
});
