/**
 * What a device and a relay say to each other: lines of JSON over plain TCP. Nothing in them is
 * secret, and what they set up is already TLS from end to end, so nothing is encrypted twice.
 */
import { createHash, sign, verify, X509Certificate } from 'node:crypto';
import type { Readable, Writable } from 'node:stream';
import { deviceIdOfPin } from '@hearthroll/contracts';
import { base32nopad } from '@scure/base';
import { z } from 'zod';

export const WIRE_VERSION = 1;
export const HEARTBEAT_MS = 25_000;
export const MAX_MESSAGE_BYTES = 2048;

const randomSchema = z.string().regex(/^[\w-]{22}$/);

/** `acme` is a certificate authority that checks the browsers' name. */
const visitorSchema = z.enum(['app', 'browser', 'acme']);
export type VisitorKind = z.infer<typeof visitorSchema>;

export const acmeDirectorySchema = z.url({ protocol: /^https$/, error: 'an https URL' }).max(500);

/** A device's connection opens as its standing link, or as the answer to one visit. */
export const openingSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), version: z.int(), relayHost: z.string() }),
  z.object({ type: z.literal('answer'), visit: randomSchema }),
]);
export const proofSchema = z.object({
  type: z.literal('proof'),
  certificate: z.string(),
  signature: z.base64(),
});
export const pongSchema = z.object({ type: z.literal('pong') });

export const relayMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('challenge'), nonce: randomSchema }),
  z.object({ type: z.literal('welcome'), acmeDirectory: acmeDirectorySchema.optional() }),
  z.object({ type: z.literal('refusal'), reason: z.enum(['wrongName', 'relayFull', 'refused']) }),
  z.object({ type: z.literal('visit'), visit: randomSchema, kind: visitorSchema }),
  z.object({ type: z.literal('ping') }),
]);

type Proof = z.infer<typeof proofSchema>;
type Message = z.infer<
  typeof openingSchema | typeof proofSchema | typeof pongSchema | typeof relayMessageSchema
>;

export function send(socket: Writable, message: Message, sent?: (error?: Error | null) => void) {
  socket.write(`${JSON.stringify(message)}\n`, sent);
}

function moreOrEnd(socket: Readable): Promise<void> {
  return new Promise((resolve) => {
    const done = () => {
      socket.off('readable', done).off('end', done).off('close', done);
      resolve();
    };
    socket.on('readable', done).on('end', done).on('close', done);
  });
}

/** Waits until the bytes that have come are enough, and leaves them unread. */
export async function peek(socket: Readable, isEnough: (bytes: Buffer) => boolean) {
  let bytes: Buffer | undefined;
  for (;;) {
    const more = socket.read() as Buffer | null;
    if (more) bytes = bytes ? Buffer.concat([bytes, more]) : more;
    else if (socket.readable) await moreOrEnd(socket);
    else throw socket.errored ?? new Error('The connection has ended.');
    if (bytes && isEnough(bytes)) {
      socket.unshift(bytes);
      return bytes;
    }
  }
}

export async function receive<T>(socket: Readable, schema: z.ZodType<T>): Promise<T> {
  const bytes = await peek(socket, (has) => has.length >= MAX_MESSAGE_BYTES || has.includes('\n'));
  const length = bytes.subarray(0, MAX_MESSAGE_BYTES).indexOf('\n') + 1;
  if (!length) throw new Error('The message is too long.');
  return schema.parse(JSON.parse(String(socket.read(length))));
}

/** It names the relay, so one relay cannot pass another's challenge on and use the answer. */
const claim = (relayHost: string, nonce: string) =>
  Buffer.from(`hearthroll relay proof\n${relayHost}\n${nonce}`);

export function prove(tls: { key: string; cert: string }, relayHost: string, nonce: string): Proof {
  const signature = sign('sha256', claim(relayHost, nonce), tls.key).toString('base64');
  return { type: 'proof', certificate: tls.cert, signature };
}

/** Undefined unless the certificate's own key signed this challenge. */
export function provenDeviceId(proof: Proof, relayHost: string, nonce: string) {
  const { publicKey, fingerprint256 } = new X509Certificate(proof.certificate);
  const isProven =
    publicKey.asymmetricKeyDetails?.namedCurve === 'prime256v1' &&
    verify('sha256', claim(relayHost, nonce), publicKey, Buffer.from(proof.signature, 'base64'));
  return isProven ? deviceIdOfPin(fingerprint256.replaceAll(':', '')) : undefined;
}

/**
 * The name by which browsers reach a device. Links and certificate logs make it public, so it
 * does not give away the device id, which leads to the account API.
 */
export function browserName(deviceId: string, relayHost: string): string {
  const hash = createHash('sha256').update(`hearthroll browser name\n${deviceId}`).digest();
  return `${base32nopad.encode(hash.subarray(0, 15)).toLowerCase()}.${relayHost}`;
}
