/** Gathers plaintext, however it is cut up, into rooms in which it can be encrypted. */
import { pipeline, Readable, Transform } from 'node:stream';
import { debounce, noop } from 'es-toolkit';
import { CHUNK_BYTES, storedLength } from '../vault/payload';

const RUN_BYTES = 32 * CHUNK_BYTES;
/** So that receiving, encrypting and writing all go on at once. */
const RUNS_AHEAD = 3;
const KEEP_ROOMS_MS = 1000;

export type Plaintext = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** A new room for each megabyte would keep the garbage collector as busy as the cipher. */
const spareRooms: ArrayBuffer[] = [];
const letRoomsGo = debounce(() => spareRooms.splice(0), KEEP_ROOMS_MS);

export function giveBack(room: ArrayBuffer): void {
  spareRooms.push(room);
  letRoomsGo();
}

function newRun() {
  const room = spareRooms.pop() ?? new ArrayBuffer(storedLength(RUN_BYTES));
  return { room: new Uint8Array(room), length: 0 };
}

/** A piece is taken whole, so a long one would fill all of its rooms at once. */
async function* inShortPieces(plain: Plaintext) {
  for await (const piece of plain) {
    for (let at = 0; at < piece.length; at += RUN_BYTES) yield piece.subarray(at, at + RUN_BYTES);
  }
}

/**
 * Gives what `start` makes of each run, which it is handed a few runs ahead of the reader. A reader
 * that stops does not wait for `plain`.
 */
export function inRuns<Started extends object>(
  plain: Plaintext,
  maxBytes: number,
  start: (run: ReturnType<typeof newRun>, isLast: boolean) => Started | undefined,
): AsyncIterable<Started> {
  let run = newRun();
  let left = maxBytes;
  const runs = new Transform({
    writableHighWaterMark: 4 * CHUNK_BYTES,
    readableObjectMode: true,
    readableHighWaterMark: RUNS_AHEAD,
    transform(piece: Buffer, _, done) {
      for (let at = 0; at < piece.length && left > 0;) {
        // age marks a file's last chunk, so a full run waits until it is known that more follows.
        if (run.length === RUN_BYTES) {
          this.push(start(run, false));
          run = newRun();
        }
        const part = piece.subarray(at, at + Math.min(left, RUN_BYTES - run.length));
        run.room.set(part, run.length);
        run.length += part.length;
        at += part.length;
        left -= part.length;
      }
      done();
    },
    flush: (done) => done(null, start(run, true)),
  });
  // The reader hears of any error.
  return pipeline(plain instanceof Readable ? plain : inShortPieces(plain), runs, noop);
}
