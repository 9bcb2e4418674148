import { randomBytes } from 'node:crypto';
import { GRANT_TOKEN_BYTES, type SharedItem } from '@hearthroll/contracts';
import { deriveKey, seal, unseal } from './cipher';
import { FileKey } from './file-key';

export type ItemDetails = Pick<SharedItem, 'contentHash' | 'fileName' | 'mimeType' | 'thumbHash'>;

/** What a grant's token opens. It takes no account key, so a grant works while that is locked. */
export class GrantKey {
  /** Finds the grant, and opens nothing. */
  readonly tokenHash: Buffer;
  readonly #key: Buffer;

  constructor(token: string) {
    this.tokenHash = deriveKey(token, 'hearthroll/grant-id');
    this.#key = deriveKey(token, 'hearthroll/grant');
  }

  static newToken(): string {
    return randomBytes(GRANT_TOKEN_BYTES).toString('hex');
  }

  sealTitle(title: string): Buffer {
    return seal(this.#key, 'title', Buffer.from(title));
  }

  openTitle(sealed: Buffer): string {
    return unseal(this.#key, 'title', sealed).toString();
  }

  /** The length of the wrapped file key, that key, and the details. They open for one version. */
  sealItem(versionId: string, fileKey: FileKey, details: ItemDetails): Buffer {
    const wrapped = fileKey.wrap(this.#key, `file/${versionId}`);
    const rest = seal(this.#key, `details/${versionId}`, Buffer.from(JSON.stringify(details)));
    return Buffer.concat([Buffer.of(wrapped.length), wrapped, rest]);
  }

  openFileKey(versionId: string, item: Buffer): FileKey {
    return FileKey.unwrap(this.#key, `file/${versionId}`, item.subarray(1, 1 + item.readUInt8()));
  }

  openDetails(versionId: string, item: Buffer): ItemDetails {
    const json = unseal(this.#key, `details/${versionId}`, item.subarray(1 + item.readUInt8()));
    return JSON.parse(json.toString()) as ItemDetails;
  }
}
