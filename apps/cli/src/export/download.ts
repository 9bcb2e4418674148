import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { link, rename, rm, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { expectSuccess } from '@hearthroll/client';
import { noop } from 'es-toolkit';
import type { CommandContext } from '../context';
import type { StoredFile } from './names';

export interface RemoteFile extends StoredFile {
  /** Where the device serves it. */
  path: string;
  takenAt: string;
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

/** The file appears at `target` only when it is whole, checked and flushed. */
export async function download(
  { session, ports }: CommandContext,
  file: RemoteFile,
  { stagingDir, target }: { stagingDir: string; target: string },
): Promise<void> {
  const partial = join(stagingDir, randomUUID());
  const hash = createHash('sha256');
  async function* hashed(chunks: AsyncIterable<Buffer>) {
    for await (const bytes of chunks) {
      hash.update(bytes);
      yield bytes;
    }
  }
  const receive = (chunks: AsyncIterable<Buffer>) =>
    pipeline(hashed(chunks), createWriteStream(partial, { flush: true }));

  try {
    expectSuccess(
      await session.exchange(file.path, (from) =>
        ports.transport.request({ ...from, method: 'GET', receive }),
      ),
    );
    if (hash.digest('hex') !== file.contentHash) {
      throw new Error("What arrived does not have the original's SHA-256.");
    }
    // Some network drives refuse file times, which is no reason to go without the file.
    await utimes(partial, new Date(), new Date(file.takenAt)).catch(noop);
    await publish(partial, target);
  } finally {
    await rm(partial, { force: true });
  }
}
