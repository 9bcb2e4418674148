import { HearthrollError, MAX_SECRET_GUESSES, SECRET_GUESS_WINDOW_MS } from '@hearthroll/contracts';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { PassphraseKind } from '../disks/paths';

function tooManyGuesses({ msBeforeNext }: RateLimiterRes): never {
  const seconds = Math.ceil(msBeforeNext / 1000);
  throw new HearthrollError('TOO_MANY_GUESSES', `Too many tries. Wait ${seconds} seconds.`, {
    retryAfterSeconds: seconds,
  });
}

/** Counts wrong guesses for each guesser and kind of secret. `check` gives nothing for one. */
export function createGuessLimit() {
  const guesses = new RateLimiterMemory({
    points: MAX_SECRET_GUESSES,
    duration: SECRET_GUESS_WINDOW_MS / 1000,
  });
  return async <Found>(
    guesser: string,
    kind: PassphraseKind,
    check: () => Promise<Found | undefined>,
  ): Promise<Found> => {
    await guesses.consume(`${kind}/${guesser}`).catch(tooManyGuesses);
    const found = await check();
    if (found === undefined) {
      throw kind === 'password'
        ? new HearthrollError('WRONG_PASSWORD', 'That password does not open this library.')
        : new HearthrollError('WRONG_RECOVERY_CODE', 'That code does not open this library.');
    }
    await guesses.delete(`${kind}/${guesser}`);
    return found;
  };
}
