import type { Stats } from 'node:fs';
import { readdir, realpath, stat } from 'node:fs/promises';
import { basename, resolve, sep } from 'node:path';
import type { LocalItem } from '@hearthroll/client';
import { kindOfName } from '@hearthroll/contracts';
import { chunk } from 'es-toolkit';
import { reasonOf } from '../platform/files';
import { nameOfBytes, readableName, systemPath } from '../platform/paths';
import { classify } from './classify';

const ENTRIES_AT_ONCE = 16;
/** Bins, indexes and thumbnail caches, as found on cards, disks and network drives. */
const SYSTEM_FOLDER =
  /^(\.Trash(es|-\d+)?|\$RECYCLE\.BIN|\.thumbnails|@eaDir|\.Spotlight-V100|\.fseventsd|System Volume Information|lost\+found)$/i;

export interface LeftOut {
  path: string;
  reason: string;
  /** False for what nobody would miss: something in a folder that is not a photo or video. */
  isFailure: boolean;
}

/** Finds the photos and videos at and under `paths`, following links and entering no folder twice. */
export async function scan(paths: string[], onFound: (count: number) => void) {
  const items: LocalItem[] = [];
  const leftOut: LeftOut[] = [];
  const folders: string[] = [];
  const seenPaths = new Set<string>();
  const seenFolders = new Set<string>();

  async function visitFile(path: string, stats: Stats, isNamed: boolean): Promise<void> {
    if (stats.size === 0) throw new Error('It is empty.');
    const verdict = await classify(path, stats.size, isNamed);
    if ('reason' in verdict) {
      leftOut.push({ path, reason: verdict.reason, isFailure: isNamed });
      return;
    }
    items.push({
      localId: path,
      kind: verdict.kind,
      fileName: readableName(basename(path)),
      byteSize: stats.size,
      libraryTimeMs: null,
      modifiedMs: Math.round(stats.mtimeMs),
      durationMs: null,
    });
    onFound(items.length);
  }

  async function visit(path: string, isNamed: boolean): Promise<void> {
    if (seenPaths.has(resolve(path))) return;
    seenPaths.add(resolve(path));
    try {
      const stats = await stat(systemPath(path));
      if (stats.isFile()) {
        await visitFile(path, stats, isNamed);
      } else if (!stats.isDirectory()) {
        leftOut.push({ path, reason: 'It is not a regular file.', isFailure: isNamed });
      } else if (!isNamed && SYSTEM_FOLDER.test(basename(path))) {
        const reason = 'It is a system folder. Name it to import it anyway.';
        leftOut.push({ path, reason, isFailure: false });
      } else {
        folders.push(path);
      }
    } catch (error) {
      const isFailure = isNamed || kindOfName(basename(path)) !== undefined;
      leftOut.push({ path, reason: reasonOf(error), isFailure });
    }
  }

  async function visitAll(entries: string[], isNamed: boolean): Promise<void> {
    for (const some of chunk(entries, ENTRIES_AT_ONCE)) {
      await Promise.all(some.map((path) => visit(path, isNamed)));
    }
  }

  async function entriesOf(folder: string): Promise<string[]> {
    const identity = await realpath(systemPath(folder), 'latin1');
    if (seenFolders.has(identity)) return [];
    seenFolders.add(identity);
    const names = await readdir(systemPath(folder), 'buffer');
    // `join` would fold `link/..` away, which names another folder.
    const prefix = folder.endsWith(sep) ? folder : folder + sep;
    return names.map((name) => prefix + nameOfBytes(name));
  }

  await visitAll(paths, true);
  for (const folder of folders) {
    try {
      await visitAll(await entriesOf(folder), false);
    } catch (error) {
      leftOut.push({ path: folder, reason: reasonOf(error), isFailure: true });
    }
  }
  return { items, leftOut };
}
