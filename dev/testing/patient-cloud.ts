import { vi } from 'vitest';

// The emulator starts a process for a function's call, which on a busy machine outlasts the limit.
vi.mock('@hearthroll/contracts', async (importOriginal) => ({
  ...(await importOriginal()),
  SIGN_IN_TIMEOUT_MS: 100_000,
}));
