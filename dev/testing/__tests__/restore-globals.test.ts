import { expect, test, vi } from 'vitest';
import { restoreGlobals } from '../restore-globals';

test.each(['setTimeout', 'setInterval', 'setImmediate', 'Date'])(
  'a spy on a fake %s leaves the real one to the next file',
  (name) => {
    const real = globalThis[name];
    vi.useFakeTimers();
    vi.spyOn(globalThis, name).mockRestore();
    vi.useRealTimers();

    restoreGlobals();
    // As Vitest does between files.
    vi.restoreAllMocks();
    expect(globalThis[name]).toBe(real);
  },
);
