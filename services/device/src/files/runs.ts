/** Gathers plaintext, however it is cut up, into rooms in which it can be encrypted. */
import { debounce } from 'es-toolkit';
import { CHUNK_BYTES, storedLength } from '../vault/payload';

const RUN_BYTES = 16 * CHUNK_BYTES;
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

/** age marks a file's last chunk, so a full run waits until it is known that more follows. */
export async function* inRuns(plain: Plaintext, maxBytes: number) {
  let run = newRun();
  let left = maxBytes;
  for await (const piece of plain) {
    for (let at = 0; at < piece.length && left > 0;) {
      if (run.length === RUN_BYTES) {
        yield { ...run, isLast: false };
        run = newRun();
      }
      const part = piece.subarray(at, at + Math.min(left, RUN_BYTES - run.length));
      run.room.set(part, run.length);
      run.length += part.length;
      at += part.length;
      left -= part.length;
    }
  }
  yield { ...run, isLast: true };
}
