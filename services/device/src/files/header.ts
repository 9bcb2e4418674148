import type { OpenFile } from './chunks';

const MAX_HEADER_BYTES = 1024;

/** Enough of an original's start to hold its age header. */
export async function readHeader(file: OpenFile): Promise<Buffer> {
  const start = Buffer.alloc(MAX_HEADER_BYTES);
  await file.read(start, 0, start.length, 0);
  return start;
}
