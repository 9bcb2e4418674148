import type { Readable } from 'node:stream';

/** A phone that lost its Wi-Fi leaves a silent request behind, which must not block its retry. */
const YIELD_AFTER_SILENCE_MS = 1500;

/** The body of one `PATCH`. However it ends, the bytes that came are given, so they can be kept. */
export class RequestBody implements AsyncIterable<Buffer> {
  ending: 'whole' | 'cut' | 'tooLong' = 'whole';
  byteCount = 0;
  readonly #stream: Readable;
  readonly #maxBytes: number;
  readonly #isWanted: () => boolean;

  constructor(stream: Readable, maxBytes: number, isWanted: () => boolean) {
    this.#stream = stream;
    this.#maxBytes = maxBytes;
    this.#isWanted = isWanted;
  }

  async *[Symbol.asyncIterator](): AsyncGenerator<Buffer> {
    const silence = setInterval(() => {
      if (this.#isWanted() && this.#stream.readableLength === 0) this.#stream.destroy();
    }, YIELD_AFTER_SILENCE_MS);
    try {
      // The connection must outlive an early end, to carry the refusal.
      const pieces: AsyncIterable<Buffer> = this.#stream.iterator({ destroyOnReturn: false });
      for await (const piece of pieces) {
        this.byteCount += piece.length;
        if (this.byteCount > this.#maxBytes) {
          this.ending = 'tooLong';
          return;
        }
        silence.refresh();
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
