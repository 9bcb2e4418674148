import { createHash } from 'node:crypto';
import { noop } from 'es-toolkit';
import { checksumOf } from '../disks/checksums';
import type { FileKey } from '../vault/file-key';
import { CHUNK_BYTES, type Run, storedLength } from '../vault/payload';

const RUN_BYTES = 16 * CHUNK_BYTES;

export type Plaintext = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** age marks a file's last chunk, so a full run waits until it is known that more follows. */
async function* inRuns(plain: Plaintext, maxBytes: number) {
  const capacity = Math.min(RUN_BYTES, maxBytes);
  const newRun = () => ({ room: Buffer.allocUnsafeSlow(storedLength(capacity)), length: 0 });
  let run = newRun();
  let left = maxBytes;
  for await (const piece of plain) {
    for (let at = 0; at < piece.length && left > 0;) {
      if (run.length === capacity) {
        yield { ...run, isLast: false };
        run = newRun();
      }
      const part = piece.subarray(at, at + Math.min(left, capacity - run.length));
      run.room.set(part, run.length);
      run.length += part.length;
      at += part.length;
      left -= part.length;
    }
  }
  yield { ...run, isLast: true };
}

/** Has the next item made while the last one is in use. */
async function* oneAhead<Item>(items: AsyncGenerator<Item, void>) {
  try {
    for (let next = items.next(), item; !(item = await next).done;) {
      (next = items.next()).catch(noop);
      yield item.value;
    }
  } finally {
    await items.return();
  }
}

/**
 * Turns plaintext into an age file. It must be dropped after a failed write: a chunk may have
 * reached a disk, and its nonce may not be used again.
 */
export class Encryption {
  readonly fileKey: FileKey;
  /** How much plaintext has been taken. */
  offset = 0;
  /** The first chunk, which tells the file's type. */
  head = Buffer.alloc(0);
  /** Of the age file so far. */
  checksum: number;
  readonly #header: Buffer;
  readonly #hash = createHash('sha256');

  constructor({ header, fileKey }: { header: Buffer; fileKey: FileKey }) {
    this.#header = header;
    this.fileKey = fileKey;
    this.checksum = checksumOf([header]);
  }

  get sha256(): string {
    return this.#hash.copy().digest('hex');
  }

  /**
   * What to write next. Without a `size`, the file ends with `plain`. With one, more may follow in
   * another call, and bytes that fill no chunk are dropped.
   */
  async *batches(plain: Plaintext, size = Infinity): AsyncGenerator<Uint8Array[]> {
    for await (const { room, length, isLast } of oneAhead(inRuns(plain, size - this.offset))) {
      const end = this.offset + length;
      const endsHere = isLast && size === Infinity;
      const fileSize = endsHere ? end : size;
      const kept = end === fileSize ? length : length - (length % CHUNK_BYTES);
      if (kept > 0 || endsHere) yield this.#encrypt({ room, length: kept, fileSize });
    }
  }

  async #encrypt(run: Omit<Run, 'firstIndex'>): Promise<Uint8Array[]> {
    const plain = run.room.subarray(0, run.length);
    const firstIndex = this.offset / CHUNK_BYTES;
    if (firstIndex === 0) this.head = Buffer.from(plain.subarray(0, CHUNK_BYTES));
    this.#hash.update(plain);
    this.offset += run.length;
    const done = await this.fileKey.encryptRun({ ...run, firstIndex }, this.checksum);
    this.checksum = done.checksum;
    return firstIndex === 0 ? [this.#header, done.stored] : [done.stored];
  }
}
