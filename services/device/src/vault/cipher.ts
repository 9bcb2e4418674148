import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';

const ALGORITHM = 'chacha20-poly1305';
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;
const NO_CONTEXT = '';

/** Each request with a grant's token needs two, and Node's own HKDF takes twice as long. */
export function deriveKey(secret: Uint8Array | string, label: string, salt = Buffer.alloc(0)) {
  return Buffer.from(hkdf(sha256, Buffer.from(secret), salt, Buffer.from(label), 32));
}

/** The ciphertext and its tag. */
export function encrypt(key: Uint8Array, nonce: Buffer, plain: Uint8Array, context = NO_CONTEXT) {
  const cipher = createCipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES });
  if (context) cipher.setAAD(Buffer.from(context), { plaintextLength: 0 });
  const encrypted = cipher.update(plain);
  cipher.final();
  return [encrypted, cipher.getAuthTag()] as const;
}

/** Throws unless the bytes are exactly what was encrypted. */
export function decrypt(key: Buffer, nonce: Buffer, bytes: Buffer, context = NO_CONTEXT): Buffer {
  const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES });
  if (context) decipher.setAAD(Buffer.from(context), { plaintextLength: 0 });
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const plain = decipher.update(bytes.subarray(0, -TAG_BYTES));
  decipher.final();
  return plain;
}

/** A random nonce, the ciphertext and its tag. It opens only under the same `context`. */
export function seal(key: Buffer, context: string, plain: Uint8Array): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  return Buffer.concat([nonce, ...encrypt(key, nonce, plain, context)]);
}

export function unseal(key: Buffer, context: string, sealed: Buffer): Buffer {
  return decrypt(key, sealed.subarray(0, NONCE_BYTES), sealed.subarray(NONCE_BYTES), context);
}
