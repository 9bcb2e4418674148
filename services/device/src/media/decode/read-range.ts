import { get, type IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import type { Job } from '../job';

const MAX_KEPT_BYTES = 64 * 1024 * 1024;
let kept = Buffer.alloc(0);

async function readInto(bytes: Buffer, { url }: Job, start: number): Promise<Buffer> {
  const headers = { Range: `bytes=${start}-${start + bytes.length - 1}` };
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    get(url, { headers, agent: false }, resolve).on('error', reject);
  });
  let filled = 0;
  await finished(response.on('data', (chunk: Buffer) => (filled += chunk.copy(bytes, filled))));
  return bytes;
}

/** Up to `length` bytes of the job's file, from the serving process. */
export const readRange = (job: Job, start: number, length: number) =>
  readInto(Buffer.alloc(Math.min(length, job.size - start)), job, start);

/**
 * The file's first bytes, good until the next call. They go into the memory of the file before,
 * since a large new buffer for each photo makes V8 collect its whole heap as often.
 */
export function readStart(job: Job, length: number): Promise<Buffer> {
  if (length > MAX_KEPT_BYTES) return readRange(job, 0, length);
  kept = length > kept.length ? Buffer.alloc(length) : kept.fill(0);
  return readInto(kept.subarray(0, length), job, 0);
}
