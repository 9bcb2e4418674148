import { configFor } from './vitest.config.ts';

/** Long journeys, and checks that need more than the README's prerequisites. */
export default configFor('.system.test.ts', {
  // Projects start in the order of their names, and these hold the longest files. Some weigh their
  // own process.
  plain: { name: 'checks', isolate: true, testTimeout: 600_000 },
});
