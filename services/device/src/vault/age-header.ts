import { createHmac, createPublicKey, diffieHellman, generateKeyPairSync } from 'node:crypto';
import { base64nopad, bech32 } from '@scure/base';
import { deriveKey, encrypt, NONCE_BYTES } from './cipher';

/**
 * An age header (https://age-encryption.org/v1) that gives one X25519 recipient a file key. The
 * library makes headers only for keys that it has just drawn, and keeps those to itself.
 */
export function ageHeader(fileKey: Buffer, recipient: string): Buffer {
  const theirs = Buffer.from(bech32.decodeToBytes(recipient).bytes);
  const publicKey = createPublicKey({
    format: 'jwk',
    key: { kty: 'OKP', crv: 'X25519', x: theirs.toString('base64url') },
  });
  const ours = generateKeyPairSync('x25519');
  const share = ours.publicKey.export({ format: 'der', type: 'spki' }).subarray(-theirs.length);
  const wrappingKey = deriveKey(
    diffieHellman({ privateKey: ours.privateKey, publicKey }),
    'age-encryption.org/v1/X25519',
    Buffer.concat([share, theirs]),
  );
  const wrapped = Buffer.concat(encrypt(wrappingKey, Buffer.alloc(NONCE_BYTES), fileKey));

  const { encode } = base64nopad;
  const text = `age-encryption.org/v1\n-> X25519 ${encode(share)}\n${encode(wrapped)}\n---`;
  const mac = createHmac('sha256', deriveKey(fileKey, 'header')).update(text).digest();
  return Buffer.from(`${text} ${encode(mac)}\n`);
}
