import { createHash } from 'node:crypto';
import { appendToMirror } from '../disks/append';
import { checksumOf } from '../disks/checksums';
import type { Mirror } from '../disks/mirror';
import type { AccountKey } from '../vault/account-key';
import { CHUNK_BYTES, type FileKey } from '../vault/file-key';

const CHUNKS_PER_WRITE = 16;

/**
 * An age file that is being written to both disks. It has one writer, and must be dropped after
 * a failed write: a chunk may have reached a disk, and its nonce may not be used again.
 */
export class IncomingFile {
  readonly size: number;
  readonly fileKey: FileKey;
  /** Of the age file so far. */
  checksum = 0;
  readonly #header: Buffer;
  readonly #hash = createHash('sha256');
  #chunkCount = 0;
  #head = Buffer.alloc(0);

  private constructor(size: number, header: Buffer, fileKey: FileKey) {
    this.size = size;
    this.#header = header;
    this.fileKey = fileKey;
  }

  static async begin(key: AccountKey, size: number): Promise<IncomingFile> {
    const { header, fileKey } = await key.beginFile();
    return new IncomingFile(size, header, fileKey);
  }

  /** Only for the very bytes that `fileKey` has encrypted before, which give the same chunks. */
  static again({ recipient }: AccountKey, size: number, fileKey: FileKey): IncomingFile {
    return new IncomingFile(size, fileKey.remakeHeader(recipient), fileKey);
  }

  /** How many bytes are flushed, whenever no `append` is under way. */
  get offset(): number {
    return Math.min(this.size, this.#chunkCount * CHUNK_BYTES);
  }

  /** The first chunk, which tells the file's type. */
  get head(): Buffer {
    return this.#head;
  }

  get sha256(): string {
    return this.#hash.copy().digest('hex');
  }

  /**
   * Stores and flushes the whole chunks in `plain`. Bytes that fill no chunk are dropped.
   * A file that is then whole must be moved before it is acknowledged.
   */
  async append(mirror: Mirror, path: string, plain: AsyncIterable<Buffer>): Promise<void> {
    const start = this.#chunkCount === 0 ? 0 : this.fileKey.positionOfChunk(this.#chunkCount);
    await appendToMirror(
      mirror,
      path,
      start,
      this.#batches(plain),
      () => this.offset === this.size,
    );
  }

  async *#batches(plain: AsyncIterable<Buffer>): AsyncGenerator<Buffer[]> {
    let batch: Buffer[] = [];
    let pieces: Buffer[] = [];
    let gathered = 0;
    for await (let rest of plain) {
      while (rest.length > 0 && this.offset < this.size) {
        const chunkLength = Math.min(CHUNK_BYTES, this.size - this.offset);
        const piece = rest.subarray(0, chunkLength - gathered);
        rest = rest.subarray(piece.length);
        pieces.push(piece);
        gathered += piece.length;
        if (gathered < chunkLength) break;

        batch = batch.concat(this.#encrypt(pieces));
        pieces = [];
        gathered = 0;
        if (this.#chunkCount % CHUNKS_PER_WRITE === 0) yield batch.splice(0);
      }
    }
    if (batch.length > 0) yield batch;
  }

  #encrypt(pieces: Buffer[]): Buffer[] {
    for (const piece of pieces) this.#hash.update(piece);
    const index = this.#chunkCount++;
    const stored = this.fileKey.encryptChunk(index, this.size, pieces);
    if (index === 0) {
      this.#head = Buffer.concat(pieces);
      stored.unshift(this.#header);
    }
    this.checksum = checksumOf(stored, this.checksum);
    return stored;
  }
}
