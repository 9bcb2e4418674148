/**
 * Setup's encryption, for both ends. Each sends a fresh X25519 key in a `hello`; all else is
 * `sealed` under keys that also depend on the setup code. The phone seals first, so the device
 * gives nothing that depends on the code to anyone who lacks it.
 */
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { numberToBytesBE } from '@noble/curves/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { hex, utf8 } from '@scure/base';
import { z } from 'zod';
import { MAX_SETUP_PACKET_BYTES } from './setup-frames';

const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const CHANNEL_ID_BYTES = 8;
const PURPOSE = 'hearthroll/setup/1';

/** A packet's first byte. A `refusal` is an error in the clear, for a phone with no channel. */
const KINDS = ['hello', 'sealed', 'refusal'] as const;

const packetOf = (kind: (typeof KINDS)[number], ...parts: Uint8Array[]) =>
  concatBytes(Uint8Array.of(KINDS.indexOf(kind)), ...parts);
const jsonBytes = (value: object) => utf8.decode(JSON.stringify(value));
const jsonOf = (bytes: Uint8Array): unknown => JSON.parse(utf8.encode(bytes));

export const kindOfPacket = (packet: Uint8Array) => KINDS[packet[0] ?? -1];
export const channelIdOf = (sealed: Uint8Array) =>
  hex.encode(sealed.subarray(1, 1 + CHANNEL_ID_BYTES));
export const refusalPacket = (refusal: object) => packetOf('refusal', jsonBytes({ refusal }));
export const readRefusalPacket = (packet: Uint8Array) => jsonOf(packet.subarray(1));

/** How a packet travels by address: to `POST /setup`, and back. */
export const setupEnvelopeSchema = z.object({
  packet: z.base64().max(Math.ceil(MAX_SETUP_PACKET_BYTES / 3) * 4),
});

export interface SetupChannel {
  id: string;
  seal(message: object): Uint8Array;
  /** Throws, and changes nothing, unless this is the other end's very next message. */
  open(packet: Uint8Array): unknown;
}

export function beginHandshake(end: 'phone' | 'device', setupCode: string) {
  const { secretKey, publicKey } = x25519.keygen();

  function complete(theirHello: Uint8Array): SetupChannel {
    const theirKey = theirHello.subarray(1);
    const [phoneKey, deviceKey] = end === 'phone' ? [publicKey, theirKey] : [theirKey, publicKey];
    const secret = concatBytes(x25519.getSharedSecret(secretKey, theirKey), utf8.decode(setupCode));
    const id = deviceKey.subarray(0, CHANNEL_ID_BYTES);

    /** A key for each direction stops reflection; counting messages stops replay. */
    function cipherFrom(sender: typeof end) {
      const info = utf8.decode(`${PURPOSE}/${sender}`);
      const key = hkdf(sha256, secret, concatBytes(phoneKey, deviceKey), info, KEY_BYTES);
      return (count: number) => chacha20poly1305(key, numberToBytesBE(count, NONCE_BYTES));
    }
    const outgoing = cipherFrom(end);
    const incoming = cipherFrom(end === 'phone' ? 'device' : 'phone');
    let sent = 0;
    let received = 0;

    return {
      id: hex.encode(id),
      seal: (message) => packetOf('sealed', id, outgoing(sent++).encrypt(jsonBytes(message))),
      open(packet) {
        const plain = incoming(received).decrypt(packet.subarray(1 + CHANNEL_ID_BYTES));
        received += 1;
        return jsonOf(plain);
      },
    };
  }

  return { hello: packetOf('hello', publicKey), complete };
}
