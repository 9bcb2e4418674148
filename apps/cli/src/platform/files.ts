import { createHash, randomUUID } from 'node:crypto';
import { constants, open, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { Readable } from 'node:stream';
import { getSystemErrorMap } from 'node:util';
import { cancelled, type FileAccess, type FileRange } from '@hearthroll/client';
import { HearthrollError } from '@hearthroll/contracts';
import { upperFirst } from 'es-toolkit';
import { readableName, systemPath } from './paths';
import type { NodeTransport } from './transport';

const READ_BYTES = 512 * 1024;

/** The system's words for a fault, without the call and path that Node adds. */
export function reasonOf(error: unknown): string {
  const { errno, message } = error as NodeJS.ErrnoException;
  const description = errno === undefined ? undefined : getSystemErrorMap().get(errno)?.[1];
  return description ? `${upperFirst(description)}.` : message;
}

function fileFault(error: unknown): never {
  const isMissing = ['ENOENT', 'ENOTDIR'].includes((error as NodeJS.ErrnoException).code ?? '');
  throw new HearthrollError(isMissing ? 'FILE_MISSING' : 'FILE_UNREADABLE', reasonOf(error));
}

/** Gives exactly that range, or fails as the file's own fault. */
export async function* readRange({ handle, offset, length }: FileRange): AsyncGenerator<Buffer> {
  // Without O_NONBLOCK, opening a pipe that took a file's place would wait for ever.
  const flags = constants.O_RDONLY | constants.O_NONBLOCK;
  const file = await open(systemPath(handle), flags).catch(fileFault);
  try {
    for (let done = 0; done < length;) {
      const buffer = Buffer.allocUnsafe(Math.min(READ_BYTES, length - done));
      const { bytesRead } = await file.read({ buffer, position: offset + done }).catch(fileFault);
      if (bytesRead === 0) fileFault(new Error('The file became shorter while it was read.'));
      done += bytesRead;
      yield buffer.subarray(0, bytesRead);
    }
  } finally {
    await file.close();
  }
}

/** `onProgress` may throw to end the reading. */
export async function hashFile(path: string, onProgress?: (fraction: number) => void) {
  const stats = await stat(systemPath(path)).catch(fileFault);
  if (!stats.isFile()) fileFault(new Error('It is not a regular file.'));
  const hash = createHash('sha256');
  let done = 0;
  for await (const bytes of readRange({ handle: path, offset: 0, length: stats.size })) {
    hash.update(bytes);
    done += bytes.length;
    onProgress?.(done / stats.size);
  }
  return { size: stats.size, sha256: hash.digest('hex') };
}

export interface RangeReader {
  read(range: FileRange): AsyncIterable<Buffer>;
  close(): void;
}

export interface NodeFiles extends FileAccess {
  /** A handle for bytes that have no path. Discarding it closes the reader. */
  adopt(reader: RangeReader): string;
}

/** A computer's files. A local id, a ref and a handle are all the file's path. */
export function createNodeFiles(transport: NodeTransport): NodeFiles {
  const adopted = new Map<string, RangeReader>();
  return {
    adopt(reader) {
      const handle = randomUUID();
      adopted.set(handle, reader);
      return handle;
    },

    listParts: async (path) => [
      { ref: path, role: 'original', fileName: readableName(basename(path)) },
    ],

    async prepare(path, options) {
      const file = await hashFile(path, (fraction) => {
        if (options.signal.aborted) throw cancelled();
        options.onProgress('hashing', fraction);
      });
      return { handle: path, ...file };
    },

    async sendRange(range, { url, headers }, options) {
      async function* countedBytes() {
        let sentBytes = 0;
        for await (const bytes of adopted.get(range.handle)?.read(range) ?? readRange(range)) {
          sentBytes += bytes.length;
          options.onProgress?.(sentBytes);
          yield bytes;
        }
      }
      const body = Readable.from(countedBytes(), { objectMode: false });
      return transport
        .request({
          method: 'PATCH',
          url,
          headers: { ...headers, 'content-length': String(range.length) },
          body,
          signal: options.signal,
        })
        .finally(() => body.destroy());
    },

    // Files are read in place, so there is no copy to remove.
    async discard(handle) {
      adopted.get(handle)?.close();
      adopted.delete(handle);
    },
  };
}
