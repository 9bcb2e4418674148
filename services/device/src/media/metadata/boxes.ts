/** More than a camera writes in one place, and few enough that filler cannot hold a worker up. */
export const MAX_BOXES = 256;
export const BOX_HEADER_BYTES = 8;
export const MAX_BOX_HEADER_BYTES = 16;

/** The unit of MP4, QuickTime and HEIF files. */
interface Box {
  type: string;
  /** With its header. */
  size: number;
  /** As much of its content as the buffer holds. */
  body: Buffer;
}

/** The box that `bytes` starts with, if it fits into the `remaining` bytes of its parent. */
export function readBox(bytes: Buffer, remaining = bytes.length): Box | null {
  if (bytes.length < BOX_HEADER_BYTES) return null;
  const type = bytes.toString('latin1', 4, 8);
  const stated = bytes.readUInt32BE(0);
  const isLong = stated === 1 && bytes.length >= MAX_BOX_HEADER_BYTES;
  const header = isLong ? MAX_BOX_HEADER_BYTES : BOX_HEADER_BYTES;
  const size = isLong ? Number(bytes.readBigUInt64BE(8)) : stated || remaining;
  if (size < header || size > remaining) return null;
  return { type, size, body: bytes.subarray(header, size) };
}

export function readBoxes(bytes: Buffer): Box[] {
  const boxes: Box[] = [];
  for (let at = 0; boxes.length < MAX_BOXES;) {
    const box = readBox(bytes.subarray(at));
    if (!box) break;
    boxes.push(box);
    at += box.size;
  }
  return boxes;
}

/** The content of every box at a path such as `moov`, `trak`. */
export function findBoxes(bytes: Buffer, ...path: string[]): Buffer[] {
  const [type, ...rest] = path;
  if (!type) return [bytes];
  return readBoxes(bytes)
    .filter((box) => box.type === type)
    .flatMap((box) => findBoxes(box.body, ...rest));
}
