import { noop } from 'es-toolkit';
import { checksumOf } from '../disks/checksums';
import type { FileKey } from '../vault/file-key';
import { CHUNK_BYTES, type Run } from '../vault/payload';
import { createRunEncrypter } from '../vault/payload-thread';
import { giveBack, inRuns, type Plaintext } from './runs';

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
  sha256 = '';
  /** Of the age file so far. */
  checksum: number;
  readonly #header: Buffer;
  readonly #encrypt: ReturnType<typeof createRunEncrypter>;

  constructor({ header, fileKey }: { header: Buffer; fileKey: FileKey }) {
    this.#header = header;
    this.fileKey = fileKey;
    this.checksum = checksumOf([header]);
    this.#encrypt = createRunEncrypter(fileKey, this.checksum);
  }

  /**
   * What to write next. A batch's bytes last only until the next is asked for. Without a `size`,
   * the file ends with `plain`. With one, more may follow, and bytes that fill no chunk are dropped.
   */
  async *batches(plain: Plaintext, size = Infinity): AsyncGenerator<Uint8Array[]> {
    const before = this.offset === 0 ? [this.#header] : [];
    const runs = inRuns(plain, size - this.offset, (run, isLast) => this.#start(run, isLast, size));
    for await (const { encrypting } of runs) {
      const { stored, ...sums } = await encrypting;
      Object.assign(this, sums);
      yield [...before.splice(0), stored];
      giveBack(stored.buffer);
    }
  }

  #start({ room, length: given }: Pick<Run, 'room' | 'length'>, isLast: boolean, size: number) {
    const end = this.offset + given;
    const endsHere = isLast && size === Infinity;
    const fileSize = endsHere ? end : size;
    const length = end === fileSize ? given : given - (given % CHUNK_BYTES);
    if (length === 0 && !endsHere) return undefined;

    const firstIndex = this.offset / CHUNK_BYTES;
    if (firstIndex === 0) this.head = Buffer.from(room.subarray(0, Math.min(length, CHUNK_BYTES)));
    this.offset += length;
    const encrypting = this.#encrypt({ room, length, firstIndex, fileSize });
    encrypting.catch(noop);
    return { encrypting };
  }
}
