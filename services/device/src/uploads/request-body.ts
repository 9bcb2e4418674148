import { finished, type Readable, Transform, type TransformCallback } from 'node:stream';
import type { Traffic } from '../traffic';

/** A phone that lost its Wi-Fi leaves a silent request behind, which must not block its retry. */
const YIELD_AFTER_SILENCE_MS = 1500;
const BYTES_PER_TURN = 512 * 1024;

/** The body of one `PATCH`. However it ends, the bytes that came are given, so they can be kept. */
export class RequestBody extends Transform {
  ending: 'whole' | 'cut' | 'tooLong' = 'whole';
  byteCount = 0;
  #turnEnd = 0;
  readonly #request: Readable;
  readonly #maxBytes: number;
  readonly #traffic: Traffic;
  readonly #silence: NodeJS.Timeout;

  constructor(request: Readable, maxBytes: number, isWanted: () => boolean, traffic: Traffic) {
    super({ highWaterMark: BYTES_PER_TURN });
    this.#request = request;
    this.#maxBytes = maxBytes;
    this.#traffic = traffic;
    this.#silence = setInterval(() => {
      if (isWanted() && !this.writableEnded && this.writableLength === 0) request.destroy();
    }, YIELD_AFTER_SILENCE_MS);
    request.pipe(this);
    finished(request, (error) => error && !this.writableEnded && this.#endAs('cut'));
  }

  override _transform(piece: Buffer, _: BufferEncoding, done: TransformCallback): void {
    this.#silence.refresh();
    this.byteCount += piece.length;
    if (this.byteCount > this.#maxBytes) {
      this.#endAs('tooLong');
      done();
    } else if (this.byteCount > this.#turnEnd) {
      this.#turnEnd = this.byteCount + BYTES_PER_TURN;
      this.#traffic.takeUploadTurn().then(() => done(null, piece), done);
    } else done(null, piece);
  }

  /** The connection must outlive an early end, to carry the refusal. */
  override _destroy(error: Error | null, done: (error: Error | null) => void): void {
    clearInterval(this.#silence);
    this.#request.unpipe(this).resume();
    done(error);
  }

  #endAs(ending: RequestBody['ending']): void {
    this.ending = ending;
    this.#request.unpipe(this);
    this.end();
  }
}
