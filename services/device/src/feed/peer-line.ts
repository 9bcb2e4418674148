import { randomUUID, verify, X509Certificate } from 'node:crypto';
import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import type { IncomingMessage, OutgoingHttpHeaders } from 'node:http';
import { Agent, request } from 'node:https';
import { isIP } from 'node:net';
import { json } from 'node:stream/consumers';
import { connect, type TLSSocket } from 'node:tls';
import {
  API_PREFIX,
  deviceIdOfPin,
  hasErrorCode,
  parseRouteUrl,
  PEER_TIME_LIMITS,
  relayServerName,
  tunnelProofSchema,
  tunnelStatement,
} from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import type { Away } from '../vault/pair-key';
import { friendUnreachable, notGiven } from './faults';
import { isOnTheInternet } from './peer-address';

const MAX_CONNECTIONS = 6;
const MAX_PROOF_BYTES = 4096;
const TUNNEL_PROOF_LASTS_MS = 60_000;

export interface LineOptions {
  deviceId: string;
  away: NonNullable<Away>;
  /** For a relay that this device's own owner or settings name, which may be anywhere. */
  isVouchedFor: boolean;
  signal: AbortSignal;
  /** Who may certify a tunnel's name, in place of the public authorities. */
  ca?: string;
  limits?: typeof PEER_TIME_LIMITS;
}

export interface Question {
  path: string;
  headers?: OutgoingHttpHeaders;
  body?: object;
  maxBytes: number;
}

const idOf = (certificate?: X509Certificate) =>
  certificate && deviceIdOfPin(certificate.fingerprint256.replaceAll(':', ''));

/**
 * HTTPS to a friend's device, at an address that the friend chose. It reaches nothing but the
 * internet, follows no redirect, and says nothing of a grant until the device has proved its id.
 */
export function openLine(options: LineOptions) {
  const { deviceId, away, isVouchedFor, signal, ca, limits = PEER_TIME_LIMITS } = options;
  const isTunnel = away.kind === 'tunnel';
  let provenAtMs = -Infinity;

  async function dial(): Promise<TLSSocket> {
    const { host, port } = parseRouteUrl(away.url);
    const addresses = await lookup(host, { all: true });
    const isAllowed = isVouchedFor || addresses.every(({ address }) => isOnTheInternet(address));
    if (!isAllowed || signal.aborted) throw friendUnreachable();

    const tunnelName = isIP(host) ? undefined : host;
    const socket = connect({
      host,
      port,
      // The addresses that were checked, not whatever a second look-up would give.
      lookup: (_host, _options, found) => found(null, addresses),
      servername: isTunnel ? tunnelName : relayServerName(deviceId),
      rejectUnauthorized: isTunnel,
      ca,
    }).on('error', noop);
    try {
      await once(socket, 'secureConnect', { signal: AbortSignal.timeout(limits.connectMs) });
      if (isTunnel || idOf(socket.getPeerX509Certificate()) === deviceId) return socket;
      throw friendUnreachable();
    } catch (error) {
      socket.destroy();
      throw error;
    }
  }

  const agent = Object.assign(
    new Agent({ keepAlive: true, maxSockets: MAX_CONNECTIONS, timeout: limits.silenceMs }),
    {
      createConnection(_: unknown, done: (error: unknown, socket?: TLSSocket) => void) {
        dial().then((socket) => done(null, socket), done);
      },
    },
  );
  signal.addEventListener('abort', () => agent.destroy());

  async function* send({ path, headers, body, maxBytes }: Question): AsyncGenerator<Buffer> {
    const allowedMs = limits.answerMs + Math.ceil(maxBytes / limits.slowestBytesPerMs);
    let answer: IncomingMessage | undefined;
    try {
      const asking = request({
        ...parseRouteUrl(away.url),
        agent,
        path: API_PREFIX + path,
        method: body ? 'POST' : 'GET',
        headers: { ...headers, ...(body && { 'content-type': 'application/json' }) },
        signal: AbortSignal.timeout(Math.min(allowedMs, limits.longestAnswerMs)),
      });
      // Node leaves a `timeout` option to whatever makes the socket, which here is `dial`.
      asking
        .on('error', noop)
        .setTimeout(limits.silenceMs, () => asking.destroy(friendUnreachable()));
      asking.end(body && JSON.stringify(body));
      [answer] = (await once(asking, 'response', { signal })) as [IncomingMessage];
      const { statusCode = 0 } = answer;
      // The device's own 500 is about one file. The others come from what stands in front of it.
      if (statusCode > 500) throw friendUnreachable();
      if (statusCode !== (headers?.range ? 206 : 200)) throw notGiven();

      let bytes = 0;
      for await (const piece of answer as AsyncIterable<Buffer>) {
        if ((bytes += piece.length) > maxBytes) throw notGiven();
        yield piece;
      }
    } catch (error) {
      throw hasErrorCode(error, 'NOT_FOUND') ? error : friendUnreachable();
    } finally {
      answer?.destroy();
    }
  }

  /** A tunnel shows its own certificate, so the device behind it signs for the URL instead. */
  async function isBehindTunnel(): Promise<boolean> {
    const nonce = randomUUID();
    const reply = send({ path: `/route/proof?nonce=${nonce}`, maxBytes: MAX_PROOF_BYTES });
    const proof = tunnelProofSchema.parse(await json(reply));
    const certificate = new X509Certificate(Buffer.from(proof.certificate, 'base64'));
    const signer = { key: certificate.publicKey, dsaEncoding: 'ieee-p1363' } as const;
    const statement = Buffer.from(tunnelStatement(away.url, nonce));
    const signature = Buffer.from(proof.signature, 'base64');
    return idOf(certificate) === deviceId && verify('sha256', statement, signer, signature);
  }

  return async function* ask(question: Question): AsyncGenerator<Buffer> {
    if (isTunnel && performance.now() - provenAtMs > TUNNEL_PROOF_LASTS_MS) {
      if (!(await isBehindTunnel().catch(noop))) throw friendUnreachable();
      provenAtMs = performance.now();
    }
    yield* send(question);
  };
}
