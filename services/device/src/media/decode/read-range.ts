import { connect } from 'node:net';
import { finished } from 'node:stream/promises';
import type { Job } from '../job';
import { createKeptBuffer } from '../kept-buffer';

const END_OF_HEAD = '\r\n\r\n';

/** For all sockets: each read is copied out of it before the next begins. */
const landing = Buffer.alloc(256 * 1024);
const bufferForStart = createKeptBuffer();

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

/** The file's first bytes, good until the next call. */
export const readStart = (job: Job, length: number) => readInto(bufferForStart(length), job, 0);
