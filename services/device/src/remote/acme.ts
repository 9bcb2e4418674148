/**
 * acme-client and the vault must load the same copy of @peculiar/x509. Two copies share one
 * registry of algorithms, and break each other.
 */
import { createServer, type Server } from 'node:tls';
import { AuthorityKeyIdentifierExtension, X509Certificate } from '@peculiar/x509';
import acme from 'acme-client';
import { asyncNoop, merge, noop } from 'es-toolkit';
import { z } from 'zod';
import type { Folder } from '../disks/folder';

const ACCOUNT_FILE_NAME = 'acme-account.pem';
const REQUEST_TIMEOUT_MS = 30_000;
const MAX_REPLY_BYTES = 1_000_000;
const FIRST_POLL_MS = 1000;

const directorySchema = z.object({ renewalInfo: z.url().optional() });
const renewalInfoSchema = z.object({ suggestedWindow: z.object({ start: z.coerce.date() }) });

// Its own retries would sleep for as long as an authority asks, and hold up a shutdown.
merge(acme.axios.defaults, {
  timeout: REQUEST_TIMEOUT_MS,
  maxContentLength: MAX_REPLY_BYTES,
  acmeSettings: { retryMaxAttempts: 0 },
});
// It keeps nothing of a refusal but its words.
acme.axios.interceptors.response.use((reply) => {
  const wait = reply.headers['retry-after'] as string | undefined;
  if (reply.status < 400 || !wait) return reply;
  const { detail = `Status ${reply.status}` } = Object(reply.data) as { detail?: string };
  const retryAfterMs = Number(wait) * 1000 || Date.parse(wait) - Date.now() || 0;
  throw Object.assign(new Error(detail), { retryAfterMs });
});
// It stumbles over a request that got no answer.
acme.axios.interceptors.response.use(null, (error: unknown) => {
  throw error instanceof TypeError ? new Error('The authority could not be reached.') : error;
});

async function loadAccountKey(bootMedium: Folder): Promise<Buffer> {
  const saved = await bootMedium.read(ACCOUNT_FILE_NAME);
  if (saved) return saved;
  const made = await acme.crypto.createPrivateEcdsaKey();
  await bootMedium.write(ACCOUNT_FILE_NAME, made);
  return made;
}

/**
 * Proves the name by TLS-ALPN-01 (RFC 8737), which needs nothing of a relay but routing.
 * `answerWith` gets the server to which the authority's connections must go.
 */
export async function orderCertificate(
  bootMedium: Folder,
  directoryUrl: string,
  name: string,
  answerWith: (server: Server) => void,
) {
  const accountKey = await loadAccountKey(bootMedium);
  const key = await acme.crypto.createPrivateEcdsaKey();
  // A common name holds only 64 characters.
  const [, csr] = await acme.crypto.createCsr({ altNames: [name] }, key);
  const client = new acme.Client({ directoryUrl, accountKey, backoffMin: FIRST_POLL_MS });
  // For a known key this updates the account, and an authority may refuse an empty update.
  await client.createAccount({ termsOfServiceAgreed: true, contact: [] });
  const cert = await client.auto({
    csr,
    challengePriority: ['tls-alpn-01'],
    skipChallengeVerification: true,
    async challengeCreateFn(authorization, _, keyAuthorization) {
      const [, cert] = await acme.crypto.createAlpnCertificate(
        authorization,
        keyAuthorization,
        key,
      );
      const options = { key, cert, ALPNProtocols: ['acme-tls/1'] };
      answerWith(createServer(options, (socket) => socket.on('error', noop).destroySoon()));
    },
    challengeRemoveFn: asyncNoop,
  });
  return { key: key.toString(), cert };
}

/** From when the authority wants the certificate replaced (RFC 9773), if it tells. */
export async function askRenewalTime(directoryUrl: string, cert: string) {
  const { renewalInfo } = directorySchema.parse((await acme.axios.get(directoryUrl)).data);
  const leaf = new X509Certificate(cert);
  const issuerKeyId = leaf.getExtension(AuthorityKeyIdentifierExtension)?.keyId;
  if (!renewalInfo || !issuerKeyId) return undefined;
  // As DER has it, where a zero keeps the number positive.
  const serial = leaf.serialNumber.replace(/^[89a-f]/, '00$&');
  const id = [issuerKeyId, serial].map((hex) => Buffer.from(hex, 'hex').toString('base64url'));
  const reply = await acme.axios.get(`${renewalInfo}/${id.join('.')}`);
  return renewalInfoSchema.parse(reply.data).suggestedWindow.start.getTime();
}
