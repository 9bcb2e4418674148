/** The boxes that an MP4 file is made of (ISO/IEC 14496-12), as far as ffmpeg writes to a pipe. */
import { BOX_HEADER_BYTES } from '../media/metadata/boxes';

export interface Box {
  type: string;
  body: Buffer;
}

/** Stops before a box that is not all there. */
export function boxesIn(bytes: Buffer): Box[] {
  const boxes = [];
  for (let at = 0; at + BOX_HEADER_BYTES <= bytes.length;) {
    const [bodyStart, end] = [at + BOX_HEADER_BYTES, at + bytes.readUInt32BE(at)];
    if (end < bodyStart) throw new Error('An MP4 box does not state its length');
    if (end > bytes.length) break;
    const type = bytes.toString('latin1', at + 4, bodyStart);
    boxes.push({ type, body: bytes.subarray(bodyStart, end) });
    at = end;
  }
  return boxes;
}

export async function* boxesFrom(pieces: AsyncIterable<Buffer>): AsyncGenerator<Box> {
  let held = Buffer.alloc(0);
  for await (const piece of pieces) {
    held = Buffer.concat([held, piece]);
    for (const whole of boxesIn(held)) {
      held = held.subarray(BOX_HEADER_BYTES + whole.body.length);
      yield whole;
    }
  }
}

export const bodiesOf = (parent: Buffer, type: string) =>
  boxesIn(parent).flatMap((child) => (child.type === type ? [child.body] : []));

export function bodyAt(parent: Buffer, ...path: string[]): Buffer {
  return path.reduce((outer, type) => {
    const [body] = bodiesOf(outer, type);
    if (!body) throw new Error(`An MP4 file has no ${type} box`);
    return body;
  }, parent);
}

/** Throws for a value that does not fit. */
export function uint32s(values: number[]): Buffer {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes.writeUInt32BE(value, 4 * index));
  return bytes;
}

export const uint64s = (values: number[]) =>
  uint32s(values.flatMap((value) => [Math.floor(value / 2 ** 32), value % 2 ** 32]));
