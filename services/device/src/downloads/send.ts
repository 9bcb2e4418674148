import { once } from 'node:events';
import { Readable } from 'node:stream';
import { HearthrollError } from '@hearthroll/contracts';
import contentDisposition from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import type { Download } from './service';

const UNSATISFIABLE = -1;

/** `Readable.from` would throw a closed connection's error into the reader, as if a disk's. */
export function streamOf(pieces: AsyncIterable<Buffer>): Readable {
  const relay = async function* () {
    for await (const piece of pieces) yield piece;
  };
  return Readable.from(relay(), { objectMode: false });
}

/** Undefined, for the whole file, unless exactly one range of bytes is asked for. */
function rangeOf(header = '', size: number) {
  if (!header.startsWith('bytes=')) return undefined;
  // HTTP allows asking for a longer tail than there is; the parser does not.
  const asked = header.replace(/(?<==-)\d+$/, (tail) => String(Math.min(Number(tail), size)));
  const ranges = parseRange(size, asked, { combine: true });
  if (ranges === UNSATISFIABLE) return UNSATISFIABLE;
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

export const attachment = (fileName: string) =>
  contentDisposition(fileName, { fallback: fileName.replace(/[^ -~]/g, '_') });

export async function sendDownload(
  request: FastifyRequest,
  reply: FastifyReply,
  download: Download,
) {
  if ('bytes' in download) return reply.type(download.mimeType).send(download.bytes);

  const { source } = download;
  const range = rangeOf(request.headers.range, source.size);
  if (range === UNSATISFIABLE) {
    reply.header('content-range', `bytes */${source.size}`);
    throw new HearthrollError('RANGE_NOT_SATISFIABLE', `The file has ${source.size} bytes.`);
  }
  const { start, end } = range ?? { start: 0, end: source.size - 1 };

  const body = request.method === 'HEAD' ? undefined : streamOf(source.read(start, end + 1));
  // A file that cannot be read at all gets an error, not a download that breaks off.
  if (body) await once(body, 'readable');

  if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${source.size}`);
  return reply
    .headers({
      'accept-ranges': 'bytes',
      'content-disposition': attachment(download.fileName),
      'content-length': end + 1 - start,
      'content-type': download.mimeType,
    })
    .send(body);
}
