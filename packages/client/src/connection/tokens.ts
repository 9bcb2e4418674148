import { HOME_PROBE_TIMEOUT_MS, SIGN_IN_TIMEOUT_MS } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import { z } from 'zod';
import { withDeadline } from './deadline';

/** Tokens last an hour. Counting from receipt keeps a wrongly set clock out of it. */
const RENEW_AFTER_MS = 50 * 60_000;
const RENEW_RETRY_MS = 60_000;

export const tokensSchema = z.object({
  newest: z.string(),
  receivedAtMs: z.number(),
  /** The last that the device is known to have taken. At home it stays good past its expiry. */
  accepted: z.string(),
});
type Tokens = z.infer<typeof tokensSchema>;

interface TokenKeeperOptions {
  tokens: Tokens;
  fetchToken: () => Promise<string>;
  save: (tokens: Tokens) => Promise<void>;
}

export type TokenKeeper = ReturnType<typeof createTokenKeeper>;

/** Chooses the ID token to send, so that an internet outage stops nothing at home. */
export function createTokenKeeper({ tokens, fetchToken, save }: TokenKeeperOptions) {
  let renewal: Promise<void> | undefined;
  let patience: Promise<void> | undefined;
  let triedAtMs = -Infinity;
  let passedOver: string | undefined;

  const isOlderThan = (ms: number, timeMs: number) => Math.abs(Date.now() - timeMs) >= ms;

  /** Never rejects, and carries on past `timeoutMs` for the sake of later calls. */
  function renew(timeoutMs: number): Promise<void> {
    triedAtMs = Date.now();
    const running = (renewal ??= fetchToken()
      .then(async (newest) => {
        // Saved before it is used: once the device has seen it, no earlier one is good.
        const renewed = { ...tokens, newest, receivedAtMs: Date.now() };
        await save(renewed);
        tokens = renewed;
        patience = undefined;
      })
      .finally(() => (renewal = undefined)));
    return withDeadline({ timeoutMs }, () => running).catch(noop);
  }

  const inHand = () => (tokens.newest === passedOver ? tokens.accepted : tokens.newest);

  return {
    inHand,
    renewNow: () => renew(SIGN_IN_TIMEOUT_MS),

    async current(): Promise<string> {
      const isDue = isOlderThan(RENEW_AFTER_MS, tokens.receivedAtMs);
      if (isDue && isOlderThan(RENEW_RETRY_MS, triedAtMs)) {
        const renewed = renew(HOME_PROBE_TIMEOUT_MS);
        // Only the first try of an outage is waited for.
        patience ??= renewed;
      }
      await patience;
      return inHand();
    },

    /** A token that the device has not just refused, if there is one to be had. */
    async otherThan(refused: string[]): Promise<string | undefined> {
      const untried = () =>
        [tokens.newest, tokens.accepted].find((token) => !refused.includes(token));
      if (!untried() && isOlderThan(RENEW_RETRY_MS, tokens.receivedAtMs)) {
        await renew(SIGN_IN_TIMEOUT_MS);
      }
      return untried();
    },

    async noteAccepted(token: string, refused: string[]): Promise<void> {
      if (refused.length > 0) passedOver = refused.find((each) => each === tokens.newest);
      if (token !== tokens.newest || token === tokens.accepted || renewal) return;
      tokens = { ...tokens, accepted: token };
      // The token itself is saved already, so a failure here loses nothing.
      await save(tokens).catch(noop);
    },
  };
}
