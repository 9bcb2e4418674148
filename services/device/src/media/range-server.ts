import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { noop } from 'es-toolkit';
import parseRange from 'range-parser';
import type { MediaSource } from './types';

const BYTES_PER_WRITE = 1024 * 1024;

/**
 * Lets decoders seek in a file's plaintext without its ever being a file: `use` gets an
 * unguessable loopback URL, which works until it returns.
 */
export async function withRangeUrl<Result>(
  source: MediaSource,
  onReadError: (error: unknown) => void,
  use: (url: string) => Promise<Result>,
): Promise<Result> {
  const path = Buffer.from(`/${randomBytes(32).toString('hex')}`);

  async function* read(start: number, end: number) {
    try {
      for await (const chunk of source.read(start, end)) yield chunk;
    } catch (error) {
      onReadError(error);
      throw error;
    }
  }

  const server = createServer({ highWaterMark: BYTES_PER_WRITE }, (request, response) => {
    const asked = Buffer.from(request.url ?? '');
    if (asked.length !== path.length || !timingSafeEqual(asked, path)) {
      response.writeHead(404).end();
      return;
    }
    const ranges = parseRange(source.size, request.headers.range ?? 'bytes=0-');
    const range = typeof ranges === 'number' ? undefined : ranges[0];
    if (!range) {
      response.writeHead(416, { 'Content-Range': `bytes */${source.size}` }).end();
      return;
    }
    response.writeHead(206, {
      'Accept-Ranges': 'bytes',
      'Content-Length': range.end + 1 - range.start,
      'Content-Range': `bytes ${range.start}-${range.end}/${source.size}`,
    });
    // ffmpeg seeks by hanging up.
    pipeline(read(range.start, range.end + 1), response).catch(noop);
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    const { port } = server.address() as AddressInfo;
    return await use(`http://127.0.0.1:${port}${path.toString()}`);
  } finally {
    server.close();
    server.closeAllConnections();
  }
}
