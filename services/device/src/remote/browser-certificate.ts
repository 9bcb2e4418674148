import { X509Certificate } from 'node:crypto';
import type { Server } from 'node:tls';
import { DAY_MS, HOUR_MS, MINUTE_MS, type RouteStatus } from '@hearthroll/contracts';
import { z } from 'zod';
import type { Context } from '../context';

const FILE_NAME = 'browser-certificate.json';
/** Let's Encrypt allows five failed checks of a name in an hour, and asks for one try a day at last. */
const FIRST_RETRY_MS = 5 * MINUTE_MS;
const LAST_RETRY_MS = DAY_MS;
/** In the long run, it gives a name one certificate in 34 hours. */
const BETWEEN_CERTIFICATES_MS = 36 * HOUR_MS;
const ASK_INTERVAL_MS = 6 * HOUR_MS;
const SHORT_LIFE_MS = 10 * DAY_MS;

const savedSchema = z.object({ directory: z.string(), key: z.string(), cert: z.string() });
type Saved = z.infer<typeof savedSchema>;
type Held = Omit<Saved, 'key'> & { askAtMs: number; renewAtMs: number; expiresAtMs: number };

const waitAskedBy = (error: unknown) => (error as { retryAfterMs?: number }).retryAfterMs ?? 0;

/** As Let's Encrypt advises: with a third of its life left, or half of a short one. */
function renewalTime(fromMs: number, expiresAtMs: number): number {
  const lifeMs = expiresAtMs - fromMs;
  return expiresAtMs - lifeMs / (lifeMs < SHORT_LIFE_MS ? 2 : 3);
}

/** The certificate for the name that browsers use. `serve` gets it, and each one after it. */
export async function loadBrowserCertificate(
  { bootMedium, log, now }: Context,
  name: string,
  serve: (tls: { key: string; cert: string }) => void,
) {
  let held: Held | undefined;
  let stateWithout: RouteStatus['browser']['state'] = 'off';
  let isOrdering = false;
  let pause: { directory: string; untilMs: number } | undefined;
  let retryMs = FIRST_RETRY_MS;
  let challenge: Server | undefined;

  function adopt({ directory, key, cert }: Saved): void {
    const certificate = new X509Certificate(cert);
    if (!certificate.checkHost(name)) return;
    serve({ key, cert });
    const expiresAtMs = Date.parse(certificate.validTo);
    const renewAtMs = renewalTime(Date.parse(certificate.validFrom), expiresAtMs);
    held = { directory, cert, askAtMs: now() + ASK_INTERVAL_MS, renewAtMs, expiresAtMs };
  }

  /** An authority that is about to revoke a certificate brings its renewal forward. */
  async function askAbout(its: Held): Promise<void> {
    its.askAtMs = now() + ASK_INTERVAL_MS;
    try {
      const { askRenewalTime } = await import('./acme');
      const wantedMs = await askRenewalTime(its.directory, its.cert);
      its.renewAtMs = Math.min(its.renewAtMs, wantedMs ?? Infinity);
    } catch (error) {
      log.fault('The authority did not say when to renew', error, { why: String(error) });
      its.askAtMs += waitAskedBy(error);
    }
  }

  async function order(directory: string): Promise<void> {
    isOrdering = true;
    let pauseMs = retryMs;
    try {
      const { orderCertificate } = await import('./acme');
      const issued = await orderCertificate(bootMedium, directory, name, (to) => (challenge = to));
      // To a clock that runs far ahead, every new certificate looks old.
      pauseMs = BETWEEN_CERTIFICATES_MS;
      adopt({ directory, ...issued });
      await bootMedium.write(FILE_NAME, JSON.stringify({ directory, ...issued }));
      retryMs = FIRST_RETRY_MS;
    } catch (error) {
      // The authority's words are about a public name, and say what the operator must mend.
      log.fault('No certificate for browsers was issued', error, { why: String(error) });
      pauseMs = Math.max(pauseMs, waitAskedBy(error));
      retryMs = Math.min(retryMs * 2, LAST_RETRY_MS);
    }
    pause = { directory, untilMs: now() + pauseMs };
    challenge = undefined;
    isOrdering = false;
  }

  try {
    const saved = await bootMedium.read(FILE_NAME);
    if (saved) adopt(savedSchema.parse(JSON.parse(saved.toString())));
  } catch (error) {
    log.fault('The saved certificate for browsers is unreadable, and will be replaced', error);
  }

  return {
    /** Answers the authority, while it checks the name. */
    challenge: () => challenge,

    state(): RouteStatus['browser']['state'] {
      if (held && now() < held.expiresAtMs) return 'ready';
      return isOrdering ? 'requesting' : stateWithout;
    },

    /** Orders one if there is none from this authority, or it is due for renewal. */
    async keepFresh(directory: string | undefined): Promise<void> {
      stateWithout = directory ? 'failed' : 'noAuthority';
      if (!directory || isOrdering) return;
      if (held?.directory === directory && now() < held.renewAtMs) {
        if (now() >= held.askAtMs) await askAbout(held);
        return;
      }
      if (pause?.directory === directory && now() < pause.untilMs) return;
      await order(directory);
    },
  };
}
