import { appendToMirror } from '../disks/append';
import type { Mirror } from '../disks/mirror';
import { Encryption } from '../files/encryption';
import type { Plaintext } from '../files/runs';
import type { AccountKey } from '../vault/account-key';
import type { FileKey } from '../vault/file-key';
import { chunkCountOf } from '../vault/payload';

/** An age file of a known size that is being written to both disks, by one writer. */
export class IncomingFile extends Encryption {
  readonly size: number;
  /** False once the sound disk may have less of it than `offset`. */
  mayGoOn = () => true;

  private constructor(size: number, beginning: ReturnType<AccountKey['beginFile']>) {
    super(beginning);
    this.size = size;
  }

  static begin(key: AccountKey, size: number): IncomingFile {
    return new IncomingFile(size, key.beginFile());
  }

  /** Only for the very bytes that `fileKey` has encrypted before, which give the same chunks. */
  static again({ recipient }: AccountKey, size: number, fileKey: FileKey): IncomingFile {
    return new IncomingFile(size, { header: fileKey.remakeHeader(recipient), fileKey });
  }

  /**
   * Stores and flushes the whole chunks in `plain`, up to `offset`. A file that is then whole must
   * be moved before it is acknowledged.
   */
  async append(mirror: Mirror, path: string, plain: Plaintext): Promise<void> {
    const start = this.offset === 0 ? 0 : this.fileKey.positionOfChunk(chunkCountOf(this.offset));
    const isWhole = () => this.offset === this.size;
    await appendToMirror(mirror, path, start, this.batches(plain, this.size), isWhole);
    this.mayGoOn = mirror.pair.witness();
  }
}
