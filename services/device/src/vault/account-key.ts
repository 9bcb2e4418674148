import { createHmac } from 'node:crypto';
import { Decrypter, generateX25519Identity, identityToRecipient } from 'age-encryption';
import type { SealedBytesTable } from '../vision/tables';
import { deriveKey, seal, unseal } from './cipher';
import { FileKey, PAYLOAD_SALT_BYTES } from './file-key';
import type { SealedRows } from './sealed-rows';

/** Only `vault/` is given this symbol, so only it can get at the identity, to wrap it. */
export const IDENTITY = Symbol('identity');

/** An account's age identity and the subkeys that derive from it. It lives in memory alone. */
export class AccountKey {
  readonly recipient: string;
  readonly #identity: string;
  readonly #sealingKey: Buffer;
  readonly #searchKey: Buffer;

  private constructor(identity: string, recipient: string) {
    this.recipient = recipient;
    this.#identity = identity;
    this.#sealingKey = deriveKey(identity, 'hearthroll/sealing');
    this.#searchKey = deriveKey(identity, 'hearthroll/search');
  }

  static async of(identity: string): Promise<AccountKey> {
    return new AccountKey(identity, await identityToRecipient(identity));
  }

  static async generate(): Promise<AccountKey> {
    return AccountKey.of(await generateX25519Identity());
  }

  get [IDENTITY](): string {
    return this.#identity;
  }

  /** The result opens only as the same row of the same table. */
  seal<Table extends keyof SealedRows>(table: Table, id: string, value: SealedRows[Table]): Buffer {
    return seal(this.#sealingKey, `${table}/${id}`, Buffer.from(JSON.stringify(value)));
  }

  open<Table extends keyof SealedRows>(table: Table, row: { id: string; sealed: Buffer }) {
    const json = unseal(this.#sealingKey, `${table}/${row.id}`, row.sealed).toString();
    return JSON.parse(json) as SealedRows[Table];
  }

  sealBytes(table: SealedBytesTable, id: string, bytes: Uint8Array): Buffer {
    return seal(this.#sealingKey, `${table}/${id}`, bytes);
  }

  openBytes(table: SealedBytesTable, row: { id: string; sealed: Buffer }): Buffer {
    return unseal(this.#sealingKey, `${table}/${row.id}`, row.sealed);
  }

  /** Lets SQL match a value that nobody without the key can recognise. */
  keyedHash(kind: 'content' | 'import' | 'pairing' | 'term', value: string): Buffer {
    return createHmac('sha256', this.#searchKey).update(`${kind}/${value}`).digest();
  }

  /** Shared with one phone, which can then tell whether the device has this key open. */
  unlockSecretFor(salt: string): string {
    return deriveKey(this.#identity, `hearthroll/unlock/${salt}`).toString('base64url');
  }

  sealFileKey(fileId: string, fileKey: FileKey): Buffer {
    return fileKey.wrap(this.#sealingKey, `files/${fileId}`);
  }

  openFileKey(file: { id: string; sealed: Buffer }): FileKey {
    return FileKey.unwrap(this.#sealingKey, `files/${file.id}`, file.sealed);
  }

  /** Begins an age file: everything before its first chunk, and the key for the rest. */
  beginFile() {
    return FileKey.generate(this.recipient);
  }

  /** Gets the key of an age file from its first bytes. Throws if the header is not sound. */
  async readFileKey(head: Buffer): Promise<FileKey> {
    const headerEnd = head.indexOf('\n', head.indexOf('\n--- ') + 1) + 1;
    const payloadStart = headerEnd + PAYLOAD_SALT_BYTES;
    const decrypter = new Decrypter();
    decrypter.addIdentity(this.#identity);
    const secret = await decrypter.decryptHeader(head.subarray(0, headerEnd));
    return new FileKey(secret, head.subarray(headerEnd, payloadStart), payloadStart);
  }
}
