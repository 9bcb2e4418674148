/**
 * acme-client and the vault must load the same copy of @peculiar/x509. Two copies share one
 * registry of algorithms, and break each other.
 */
import { createServer, type Server } from 'node:tls';
import acme from 'acme-client';
import { asyncNoop, merge, noop } from 'es-toolkit';
import type { Folder } from '../disks/folder';

const ACCOUNT_FILE_NAME = 'acme-account.pem';
const REQUEST_TIMEOUT_MS = 30_000;
const MAX_REPLY_BYTES = 1_000_000;
const FIRST_POLL_MS = 1000;

// Its own retries would sleep for as long as an authority asks, and hold up a shutdown.
merge(acme.axios.defaults, {
  timeout: REQUEST_TIMEOUT_MS,
  maxContentLength: MAX_REPLY_BYTES,
  acmeSettings: { retryMaxAttempts: 0 },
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
