import type { PassThrough, Readable } from 'node:stream';
import { fold, numbered, safeName } from '@hearthroll/contracts/file-names';
import { ZipFile } from 'yazl';
import { streamOf } from '../downloads/send';
import type { MediaSource } from '../media';

const WALL_CLOCK_CHARS = '2024-05-11T12:00:00'.length;

export interface ZipEntry {
  fileName: string;
  takenAt: string;
  byteSize: number;
  open(): MediaSource;
}

export const zipNameOf = (title: string) => numbered(safeName(`${title}.zip`), 1);

function createNamer() {
  const taken = new Set<string>();
  const lastNumbers = new Map<string, number>();
  return (fileName: string) => {
    const name = safeName(fileName.normalize('NFC'));
    const plain = fold(numbered(name, 1));
    let number = (lastNumbers.get(plain) ?? 0) + 1;
    while (taken.has(fold(numbered(name, number)))) number++;
    lastNumbers.set(plain, number);
    taken.add(fold(numbered(name, number)));
    return numbered(name, number);
  };
}

/** Nothing is compressed, so the length is known before any file is read. */
export async function zipOf(entries: ZipEntry[]): Promise<{ size: number; body: Readable }> {
  const zip = new ZipFile();
  const body = zip.outputStream as PassThrough;
  const fail = (error: Error) => body.destroy(error);
  const nameOf = createNamer();
  let reading: Readable | undefined;
  zip.on('error', fail);
  body.once('close', () => reading?.destroy());

  for (const entry of entries) {
    // By the clock where it was taken. yazl's other timestamp throws for a photo from before 1970.
    const mtime = new Date(entry.takenAt.slice(0, WALL_CLOCK_CHARS));
    const options = { size: entry.byteSize, compress: false, mtime, forceDosTimestamp: true };
    zip.addReadStreamLazy(nameOf(entry.fileName), options, (give) => {
      if (body.destroyed) return;
      reading = streamOf(entry.open().read(0, entry.byteSize));
      give(null, reading.on('error', fail));
    });
  }
  // Left to choose, yazl counts on a ZIP64 ending from 64 KiB of names on, and then writes none.
  const size = await new Promise<number>((resolve) =>
    zip.end({ forceZip64Format: true, comment: '' }, resolve as () => void),
  );
  return { size, body };
}
