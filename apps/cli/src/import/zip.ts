/** Reads ZIPs in place. Nothing is unpacked, so an entry's path decides nothing but its label. */
import { isUtf8 } from 'node:buffer';
import { close, open } from 'node:fs';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import { HearthrollError } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import { type Entry, fromFdPromise, getFileNameLowLevel, type ZipFile } from 'yauzl';
import { type RangeReader, reasonOf } from '../platform/files';
import { systemPath } from '../platform/paths';

const FILE_TYPE_BITS = 0o170000;
const SYMBOLIC_LINK = 0o120000;

export interface ZipPlace {
  zip: ZipFile;
  start: number;
  packedSize: number;
  isDeflated: boolean;
  checksum: number;
}

function zipFault(error: unknown): never {
  const isSystemFault = (error as NodeJS.ErrnoException).syscall !== undefined;
  const damage = 'The ZIP is damaged or incomplete. Download it again.';
  throw new HearthrollError('FILE_UNREADABLE', isSystemFault ? reasonOf(error) : damage);
}

/** It stays open until it is closed. */
export async function openZip(path: string): Promise<ZipFile> {
  const descriptor = await promisify(open)(systemPath(path), 'r');
  // With decoded names, the library would give up on a whole ZIP at one odd path.
  return fromFdPromise(descriptor, { decodeStrings: false }).then(
    (zip) => zip.on('error', noop),
    (error: unknown) => {
      close(descriptor, noop);
      return zipFault(error);
    },
  );
}

/** macOS writes UTF-8 without saying so. */
function pathIn({ generalPurposeBitFlag, fileNameRaw, extraFields }: Entry): string {
  const flags = generalPurposeBitFlag | (isUtf8(fileNameRaw) ? 0x800 : 0);
  return getFileNameLowLevel(flags, fileNameRaw, extraFields, false);
}

async function locate(zip: ZipFile, entry: Entry): Promise<ZipPlace> {
  if (((entry.externalFileAttributes >>> 16) & FILE_TYPE_BITS) === SYMBOLIC_LINK) {
    throw new Error('It is a link, which is not followed from a ZIP.');
  }
  if (!entry.canDecodeFileData()) {
    const cause = entry.isEncrypted() ? 'has a password' : 'is compressed in an unusual way';
    throw new Error(`The ZIP ${cause}. Unpack it, and import the folder.`);
  }
  const header = await zip.readLocalFileHeaderPromise(entry, { minimal: true }).catch(zipFault);
  return {
    zip,
    start: header.fileDataStart,
    packedSize: entry.compressedSize,
    isDeflated: entry.compressionMethod !== 0,
    checksum: entry.crc32,
  };
}

export async function* filesIn(zip: ZipFile) {
  try {
    for await (const entry of zip.eachEntry()) {
      const path = pathIn(entry);
      if (path.endsWith('/')) continue;
      const modifiedMs = entry.getLastModDate().getTime();
      yield { path, size: entry.uncompressedSize, modifiedMs, locate: () => locate(zip, entry) };
    }
  } catch (error) {
    zipFault(error);
  }
}

/** A file's bytes. The library leaves checksums to its caller. */
export async function* unzip(place: ZipPlace, size: number): AsyncGenerator<Buffer, void> {
  const { zip, start, packedSize, isDeflated } = place;
  try {
    const stream = await new Promise<Readable>((resolve, reject) =>
      // Its promise form calls the wrong method in yauzl 3.4.0.
      zip.openReadStreamLowLevel(
        start,
        packedSize,
        0,
        packedSize,
        isDeflated,
        size,
        (error, opened) => (error ? reject(error) : resolve(opened)),
      ),
    );
    let checksum = 0;
    for await (const piece of stream as AsyncIterable<Buffer>) {
      checksum = crc32(piece, checksum);
      yield piece;
    }
    if (checksum !== place.checksum) throw new Error('Its checksum is wrong.');
  } catch (error) {
    zipFault(error);
  }
}

/** Deflated bytes can only be read from the start, so each range goes on where the last ended. */
export function zipRangeReader(place: ZipPlace, size: number): RangeReader {
  const begin = () => ({ pieces: unzip(place, size), piece: Buffer.alloc(0) as Buffer, start: 0 });
  let resting: ReturnType<typeof begin> | undefined;
  const rest = (cursor?: typeof resting) => {
    void resting?.pieces.return();
    resting = cursor;
  };

  return {
    close: () => rest(),

    async *read({ offset, length }) {
      if (resting && resting.start > offset) rest();
      const cursor = resting ?? begin();
      resting = undefined;
      try {
        for (let position = offset; position < offset + length;) {
          const { piece, start } = cursor;
          const bytes = piece.subarray(position - start, offset + length - start);
          position += bytes.length;
          if (bytes.length > 0) {
            yield bytes;
          } else {
            const next = await cursor.pieces.next();
            cursor.start += piece.length;
            cursor.piece = next.value ?? zipFault(new Error('It ends early.'));
          }
        }
      } finally {
        rest(cursor);
      }
    },
  };
}
