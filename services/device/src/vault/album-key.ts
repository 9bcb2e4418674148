import { randomBytes } from 'node:crypto';
import { Decrypter, Encrypter } from 'age-encryption';
import { type AccountKey, IDENTITY } from './account-key';
import { seal, unseal } from './cipher';

const KEY_BYTES = 32;

/** What one person gives the others in a family album. The album's title is its maker's. */
export interface Offering {
  token: string;
  title: string;
}

/** Unwrapping takes milliseconds, and every thumbnail needs the key. These go when the account locks. */
const unwrapped = new WeakMap<AccountKey, Map<string, AlbumKey>>();

/**
 * The key of one family album. It is encrypted to each member's public key, so nobody has to be
 * unlocked to be given it, or for the others to see their photos.
 */
export class AlbumKey {
  readonly #key: Buffer;

  private constructor(key: Uint8Array) {
    this.#key = Buffer.from(key);
  }

  static generate(): AlbumKey {
    return new AlbumKey(randomBytes(KEY_BYTES));
  }

  static async unwrap(accountKey: AccountKey, wrapped: Buffer): Promise<AlbumKey> {
    const keys = unwrapped.get(accountKey) ?? new Map<string, AlbumKey>();
    unwrapped.set(accountKey, keys);
    const name = wrapped.toString('base64');
    let key = keys.get(name);
    if (!key) {
      const decrypter = new Decrypter();
      decrypter.addIdentity(accountKey[IDENTITY]);
      key = new AlbumKey(await decrypter.decrypt(wrapped));
      keys.set(name, key);
    }
    return key;
  }

  async wrapFor(keyId: string): Promise<Buffer> {
    const encrypter = new Encrypter();
    encrypter.addRecipient(keyId);
    return Buffer.from(await encrypter.encrypt(this.#key));
  }

  seal(albumRowId: string, offering: Offering): Buffer {
    return seal(this.#key, albumRowId, Buffer.from(JSON.stringify(offering)));
  }

  open(albumRowId: string, sealed: Buffer): Offering {
    return JSON.parse(unseal(this.#key, albumRowId, sealed).toString()) as Offering;
  }
}
