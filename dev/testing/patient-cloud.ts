import { Agent, setGlobalDispatcher } from 'undici';
import { vi } from 'vitest';

// On a busy machine these limits are outlasted, as when the emulator starts a function's process.
vi.mock('@hearthroll/contracts', async (importOriginal) => ({
  ...(await importOriginal()),
  SIGN_IN_TIMEOUT_MS: 100_000,
  SIGN_OUT_TIMEOUT_MS: 100_000,
  FEED_REACH_TIMEOUT_MS: 100_000,
}));

// One connection for each `fetch`. An emulator that was held up for some seconds would take a kept
// one for idle, and close it with the request unread.
setGlobalDispatcher(new Agent({ pipelining: 0 }));
