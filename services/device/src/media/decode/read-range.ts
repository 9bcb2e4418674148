import { get, type IncomingMessage } from 'node:http';
import type { Job } from '../job';

/** Up to `length` bytes of the job's file, from the serving process. */
export async function readRange({ url, size }: Job, start: number, length: number) {
  const bytes = Buffer.alloc(Math.min(length, size - start));
  const headers = { Range: `bytes=${start}-${start + bytes.length - 1}` };
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    get(url, { headers, agent: false }, resolve).on('error', reject);
  });
  let filled = 0;
  for await (const chunk of response as AsyncIterable<Buffer>) filled += chunk.copy(bytes, filled);
  return bytes;
}
