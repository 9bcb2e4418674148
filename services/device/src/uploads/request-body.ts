import type { Readable } from 'node:stream';
import type { Traffic } from '../traffic';

/** A phone that lost its Wi-Fi leaves a silent request behind, which must not block its retry. */
const YIELD_AFTER_SILENCE_MS = 1500;
/** After waiting for someone who browses, it takes this much before it waits again. */
const BYTES_PER_TURN = 512 * 1024;

/** The body of one `PATCH`. However it ends, the bytes that came are given, so they can be kept. */
export class RequestBody implements AsyncIterable<Buffer> {
  ending: 'whole' | 'cut' | 'tooLong' = 'whole';
  byteCount = 0;
  readonly #stream: Readable;
  readonly #maxBytes: number;
  readonly #isWanted: () => boolean;
  readonly #traffic: Traffic;

  constructor(stream: Readable, maxBytes: number, isWanted: () => boolean, traffic: Traffic) {
    this.#stream = stream;
    this.#maxBytes = maxBytes;
    this.#isWanted = isWanted;
    this.#traffic = traffic;
  }

  async *[Symbol.asyncIterator](): AsyncGenerator<Buffer> {
    const silence = setInterval(() => {
      if (this.#isWanted() && this.#stream.readableLength === 0) this.#stream.destroy();
    }, YIELD_AFTER_SILENCE_MS);
    try {
      // The connection must outlive an early end, to carry the refusal.
      const pieces: AsyncIterable<Buffer> = this.#stream.iterator({ destroyOnReturn: false });
      let turnEnd = 0;
      for await (const piece of pieces) {
        this.byteCount += piece.length;
        if (this.byteCount > this.#maxBytes) {
          this.ending = 'tooLong';
          return;
        }
        silence.refresh();
        if (this.#traffic.mustUploadWait() && this.byteCount > turnEnd) {
          await this.#traffic.waitForBrowsing();
          turnEnd = this.byteCount + BYTES_PER_TURN;
        }
        yield piece;
      }
    } catch {
      this.ending = 'cut';
    } finally {
      clearInterval(silence);
      this.#stream.resume();
    }
  }
}
