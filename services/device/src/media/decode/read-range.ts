import { connect } from 'node:net';
import { finished } from 'node:stream/promises';
import type { Job } from '../job';

const END_OF_HEAD = '\r\n\r\n';
const MAX_KEPT_BYTES = 64 * 1024 * 1024;

/** For all sockets: each read is copied out of it before the next begins. */
const landing = Buffer.alloc(256 * 1024);
let kept = Buffer.alloc(0);

/** Not with `node:http`, which leaves two more copies of every byte for V8 to collect. */
async function readInto(bytes: Buffer, { url }: Job, start: number): Promise<Buffer> {
  const { hostname: host, port, pathname } = new URL(url);
  let head: Buffer | null = Buffer.alloc(0);
  let filled = 0;
  function callback(length: number): boolean {
    let body = landing.subarray(0, length);
    if (head) {
      head = Buffer.concat([head, body]);
      const end = head.indexOf(END_OF_HEAD);
      if (end < 0) return true;
      body = body.subarray(length - (head.length - end - END_OF_HEAD.length));
      head = null;
    }
    filled += body.copy(bytes, filled);
    return true;
  }
  const socket = connect({ host, port: Number(port), onread: { buffer: landing, callback } });
  const range = `Range: bytes=${start}-${start + bytes.length - 1}`;
  socket.write(`GET ${pathname} HTTP/1.0\r\n${range}${END_OF_HEAD}`);
  await finished(socket.resume());
  if (filled < bytes.length) throw new Error('The file was not sent whole');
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
