import type { FileHandle } from 'node:fs/promises';

const MAX_HEADER_BYTES = 1024;

/** Enough of an original's start to hold its age header. */
export async function readHeader(file: FileHandle): Promise<Buffer> {
  const { buffer } = await file.read(Buffer.alloc(MAX_HEADER_BYTES), 0, MAX_HEADER_BYTES, 0);
  return buffer;
}
