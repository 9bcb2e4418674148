import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync, rmSync } from 'node:fs';
import { link, mkdir, mkdtemp, rename, stat, unlink, utimes } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { noop } from 'es-toolkit';
import { reasonOf } from '../platform/files';

const WRITE_BUFFER_BYTES = 1024 * 1024;

/** Writes a file's bytes from its start, and resolves to their SHA-256. */
type Receive = (chunks: AsyncIterable<Buffer>) => Promise<string>;

export const isOutOfRoom = (error: unknown) =>
  ['ENOSPC', 'EDQUOT', 'EROFS'].includes((error as NodeJS.ErrnoException).code ?? '');

/** Gives `work` a place in `folder` for its partial files, which goes however the program ends. */
export async function withStagingDir<Result>(
  folder: string,
  work: (stagingDir: string) => Promise<Result>,
): Promise<Result> {
  const stagingDir = await mkdir(folder, { recursive: true })
    .then(() => mkdtemp(join(folder, '.hearthroll-partial-')))
    .catch((error: unknown) => {
      throw new Error(`Cannot export to the folder ${folder}: ${reasonOf(error)}`);
    });
  const tidyUp = () => rmSync(stagingDir, { recursive: true, force: true, maxRetries: 3 });
  process.once('exit', tidyUp);
  try {
    return await work(stagingDir);
  } finally {
    process.off('exit', tidyUp);
    tidyUp();
  }
}

/** A link fails where a rename would overwrite. FAT and exFAT disks have no links. */
async function publish(partial: string, target: string): Promise<void> {
  try {
    await link(partial, target);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EEXIST' || existsSync(target)) throw error;
    await rename(partial, target);
  }
}

/** The file appears at the path that `fill` resolves to, and only when it is whole and flushed. */
export async function saveFile(
  stagingDir: string,
  modifiedAt: Date,
  fill: (receive: Receive) => Promise<string>,
): Promise<void> {
  const partial = join(stagingDir, randomUUID());
  try {
    const target = await fill(async (chunks) => {
      const hash = createHash('sha256');
      async function* hashed() {
        for await (const bytes of chunks) {
          hash.update(bytes);
          yield bytes;
        }
      }
      const options = { flush: true, highWaterMark: WRITE_BUFFER_BYTES };
      await pipeline(hashed(), createWriteStream(partial, options));
      return hash.digest('hex');
    });
    // Some network drives refuse file times, which is no reason to go without the file.
    await utimes(partial, new Date(), modifiedAt).catch(noop);
    await publish(partial, target);
  } finally {
    await unlink(partial).catch(noop);
  }
}

/** A link takes no room. Where there are none, the file is copied. */
export async function repeatFile(stagingDir: string, source: string, target: string) {
  await mkdir(dirname(target), { recursive: true });
  await link(source, target).catch(async (error: NodeJS.ErrnoException) => {
    if (error.code === 'EEXIST') throw error;
    await saveFile(stagingDir, (await stat(source)).mtime, (receive) =>
      receive(createReadStream(source)).then(() => target),
    );
  });
}
