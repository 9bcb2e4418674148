import { createHash } from 'node:crypto';
import { on, once } from 'node:events';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';

const OPTIONS = { lazyEntries: true, strictFileNames: true };

/** Each file in a ZIP, given as a path or as bytes. It rejects an unsafe name and a wrong checksum. */
export async function readZip(source: string | Buffer) {
  const zip = await (typeof source === 'string'
    ? promisify<string, Options, ZipFile>(yauzl.open)(source, OPTIONS)
    : promisify<Buffer, Options, ZipFile>(yauzl.fromBuffer)(source, OPTIONS));
  const open = promisify<Entry, Readable>(zip.openReadStream.bind(zip));
  const entries = on(zip, 'entry', { close: ['end'] }) as AsyncIterable<[Entry]>;
  const files = [];

  zip.readEntry();
  for await (const [entry] of entries) {
    const hash = createHash('sha256');
    let checksum = 0;
    // Not by `for await`, under which yauzl's file streams never end.
    const content = (await open(entry)).on('data', (piece: Buffer) => {
      hash.update(piece);
      checksum = crc32(piece, checksum);
    });
    await once(content, 'end');
    if (checksum !== entry.crc32) throw new Error(`${entry.fileName} has a wrong checksum.`);
    files.push({ name: entry.fileName, sha256: hash.digest('hex') });
    zip.readEntry();
  }
  return files;
}
