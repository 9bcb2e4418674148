import { createHash } from 'node:crypto';
import { noop } from 'es-toolkit';
import { checksumOf } from '../disks/checksums';
import type { FileKey } from '../vault/file-key';
import { CHUNK_BYTES } from '../vault/payload';
import { encryptInThread } from '../vault/payload-threads';
import { giveBack, inRuns, type Plaintext } from './runs';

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
   * What to write next. A batch's bytes last only until the next is asked for. Without a `size`,
   * the file ends with `plain`. With one, more may follow, and bytes that fill no chunk are dropped.
   */
  async *batches(plain: Plaintext, size = Infinity): AsyncGenerator<Uint8Array[]> {
    const before = this.offset === 0 ? [this.#header] : [];
    for await (const stored of oneAhead(this.#encrypt(plain, size))) {
      yield [...before.splice(0), stored];
      giveBack(stored.buffer);
    }
  }

  async *#encrypt(plain: Plaintext, size: number) {
    for await (const { room, ...run } of oneAhead(inRuns(plain, size - this.offset))) {
      const end = this.offset + run.length;
      const endsHere = run.isLast && size === Infinity;
      const fileSize = endsHere ? end : size;
      const length = end === fileSize ? run.length : run.length - (run.length % CHUNK_BYTES);
      if (length === 0 && !endsHere) return;

      const firstIndex = this.offset / CHUNK_BYTES;
      const taken = room.subarray(0, length);
      if (firstIndex === 0) this.head = Buffer.from(taken.subarray(0, CHUNK_BYTES));
      this.#hash.update(taken);
      this.offset += length;
      const task = { room, length, firstIndex, fileSize };
      const { stored, checksum } = await encryptInThread(this.fileKey, task, this.checksum);
      this.checksum = checksum;
      yield stored;
    }
  }
}
