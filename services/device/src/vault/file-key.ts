import { hash, randomBytes } from 'node:crypto';
import type { PictureName } from '../disks/paths';
import { ageHeader } from './age-header';
import { decrypt, deriveKey, seal, unseal } from './cipher';
import { chunkNonce, STORED_CHUNK_BYTES } from './payload';

export const PAYLOAD_SALT_BYTES = 16;
const SECRET_BYTES = 16;

/** Only `vault/` is given this symbol, to hand the key to another thread. */
export const PAYLOAD_KEY = Symbol('payload key');

/**
 * The key of one age file (https://age-encryption.org/v1). Chunks go through `node:crypto`
 * rather than the age library, which cannot append or seek.
 */
export class FileKey {
  /** The length of the header and the payload's salt: where chunk 0 begins. */
  readonly payloadStart: number;
  readonly #secret: Buffer;
  readonly #salt: Buffer<ArrayBuffer>;
  #derivedPayloadKey: Buffer | undefined;

  constructor(secret: Uint8Array, salt: Uint8Array, payloadStart: number) {
    this.#secret = Buffer.from(secret);
    this.#salt = Buffer.from(salt);
    this.payloadStart = payloadStart;
  }

  /** A new key, and everything before chunk 0. */
  static generate(recipient: string): { header: Buffer; fileKey: FileKey } {
    const [secret, salt] = [randomBytes(SECRET_BYTES), randomBytes(PAYLOAD_SALT_BYTES)];
    const header = Buffer.concat([ageHeader(secret, recipient), salt]);
    return { header, fileKey: new FileKey(secret, salt, header.length) };
  }

  static unwrap(key: Buffer, context: string, wrapped: Buffer): FileKey {
    const bytes = unseal(key, context, wrapped);
    return new FileKey(
      bytes.subarray(0, SECRET_BYTES),
      bytes.subarray(SECRET_BYTES, -2),
      bytes.readUInt16BE(bytes.length - 2),
    );
  }

  wrap(key: Buffer, context: string): Buffer {
    const start = Buffer.alloc(2);
    start.writeUInt16BE(this.payloadStart);
    return seal(key, context, Buffer.concat([this.#secret, this.#salt, start]));
  }

  /** Everything before chunk 0, made anew, for writing the very same file again. */
  remakeHeader(recipient: string): Buffer {
    const header = Buffer.concat([ageHeader(this.#secret, recipient), this.#salt]);
    if (header.length !== this.payloadStart) throw new Error('The header has another length');
    return header;
  }

  /** The key of a headerless file that is made from this one. Each such file needs a new salt. */
  withSalt(salt: Uint8Array): FileKey {
    return new FileKey(this.#secret, salt, 0);
  }

  positionOfChunk(index: number): number {
    return this.payloadStart + index * STORED_CHUNK_BYTES;
  }

  decryptChunk(index: number, fileSize: number, stored: Buffer): Buffer {
    return decrypt(this[PAYLOAD_KEY], chunkNonce(index, fileSize), stored);
  }

  sealPicture(name: PictureName, picture: Uint8Array): Buffer {
    return seal(this.#pictureKey(name), name, picture);
  }

  openPicture(name: PictureName, sealed: Buffer): Buffer {
    return unseal(this.#pictureKey(name), name, sealed);
  }

  get [PAYLOAD_KEY](): Buffer {
    return (this.#derivedPayloadKey ??= deriveKey(this.#secret, 'payload', this.#salt));
  }

  /** The secret is random and of one length, so a single hash does what HKDF's four would. */
  #pictureKey(name: PictureName): Buffer {
    return hash('sha256', `hearthroll/${name}/${this.#secret.toString('hex')}`, 'buffer');
  }
}
