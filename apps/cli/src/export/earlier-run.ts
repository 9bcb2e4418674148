import { readFile, rm, rmdir, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fold } from '@hearthroll/contracts/file-names';
import { memoize, noop, pick } from 'es-toolkit';
import { hashFile } from '../platform/files';
import { isAsWritten } from '../sidecars/xmp-write';
import { type ManifestLine, readManifest } from './manifest';
import { SIDECAR_ENDING, statsOf, type StoredFile } from './names';

export type EarlierRun = Awaited<ReturnType<typeof readEarlierRun>>;
type Content = Pick<StoredFile, 'contentHash' | 'byteSize'>;

async function readSavedFiles(manifestPath: string) {
  const saved = new Map<string, Content>();
  for await (const line of readManifest(manifestPath)) {
    if (line.type === 'former') saved.set(line.name, line);
    for (const file of line.type === 'asset' ? line.files : []) {
      const content = pick(file, ['contentHash', 'byteSize']);
      for (const path of [file.name, ...(file.links ?? [])]) saved.set(path, content);
    }
  }
  return { saved, endedAtMs: (await stat(manifestPath)).mtimeMs };
}

/** What the last export left in `folder`. Without its manifest, files are hashed to find out. */
export async function readEarlierRun(folder: string, manifestPath: string, verify = false) {
  const { saved, endedAtMs } = await readSavedFiles(manifestPath).catch(() => ({
    saved: new Map<string, Content>(),
    endedAtMs: 0,
  }));
  let hasHashed = false;
  /** By folded path. On most computers, an album whose title changed only in case keeps its folder. */
  const newLinks = new Map<string, string>();
  const idOfFolder = memoize(
    async (path: string) => (await stat(join(folder, path), { bigint: true })).ino,
  );

  async function isKeptInOtherCase(path: string): Promise<boolean> {
    const kept = newLinks.get(fold(path));
    if (!kept) return false;
    return (await idOfFolder(dirname(kept))) === (await idOfFolder(dirname(path)));
  }

  /** A file's change time moves with any write, and no program can set it back. */
  async function hashOf(path: string): Promise<string | undefined> {
    const stats = statsOf(join(folder, path));
    if (!stats) return undefined;
    const known = verify ? undefined : saved.get(path);
    if (known?.byteSize === stats.size && stats.ctimeMs <= endedAtMs) return known.contentHash;
    hasHashed = true;
    return (await hashFile(join(folder, path)).catch(noop))?.sha256;
  }

  async function unlink(path: string): Promise<void> {
    const sidecar = path + SIDECAR_ENDING;
    await rm(path);
    if (isAsWritten(await readFile(sidecar, 'utf8').catch(() => ''))) await rm(sidecar);
    // This takes only a folder that is now empty.
    await rmdir(dirname(path)).catch(noop);
  }

  return {
    hashOf,
    hasHashed: () => hasHashed,

    /** For each path that this run has filled or found filled. */
    keep(path: string): void {
      if (!saved.delete(path) && path.includes('/')) newLinks.set(fold(path), path);
    },

    /**
     * Gives the files that were not kept, which stay. One that has left an album leaves that
     * album's folder, if the same bytes are still at the top.
     */
    async *leftOvers(): AsyncGenerator<ManifestLine> {
      for (const [path, { contentHash, byteSize }] of saved) {
        if ((await hashOf(path)) !== contentHash) continue;
        if (await isKeptInOtherCase(path)) continue;
        const name = path.slice(path.lastIndexOf('/') + 1);
        if (name === path) yield { type: 'former', name, contentHash, byteSize };
        else if ((await hashOf(name)) === contentHash) await unlink(join(folder, path));
      }
    },
  };
}
