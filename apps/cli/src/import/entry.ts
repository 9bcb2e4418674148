import { createHash } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { LocalItem } from '@hearthroll/client';
import { hashFile, readRange } from '../platform/files';
import { systemPath } from '../platform/paths';
import { unzip, type ZipPlace } from './zip';

export const ENTRIES_AT_ONCE = 16;

/** A folder on a disk or in a ZIP. */
export interface Folder {
  /** What comes before a file's name in its path. */
  prefix: string;
  /** Empty for the top of a ZIP. */
  name: string;
}

/** A file on a disk or in a ZIP. An import holds one for every file, so it is kept small. */
export interface Entry {
  folder: Folder;
  name: string;
  size: number;
  modifiedMs: number;
  /** `beside` is for a sidecar that was not asked for, in the folder of a file that was. */
  found: 'named' | 'inside' | 'beside';
  zipped: ZipPlace | null;
}

export type MediaEntry = Entry & Pick<LocalItem, 'kind'>;

/** For a file in a ZIP this is only a label, and is never given to the file system. */
export const pathOf = ({ folder, name }: Pick<Entry, 'folder' | 'name'>) => folder.prefix + name;

export const folderOnDisk = (prefix: string): Folder => ({
  prefix,
  name: basename(resolve(prefix)),
});

export async function lookAt(path: string, found: Entry['found'], folderAt = folderOnDisk) {
  const stats = await stat(systemPath(path));
  const name = basename(path);
  const folder = folderAt(path.slice(0, -name.length));
  const modifiedMs = Math.round(stats.mtimeMs);
  const entry: Entry = { folder, name, size: stats.size, modifiedMs, found, zipped: null };
  return { stats, entry };
}

export async function readStart(entry: Entry, maxBytes: number): Promise<Buffer> {
  const length = Math.min(entry.size, maxBytes);
  if (!entry.zipped) return buffer(readRange({ handle: pathOf(entry), offset: 0, length }));
  const pieces = [];
  let byteCount = 0;
  for await (const piece of unzip(entry.zipped, entry.size)) {
    pieces.push(piece);
    byteCount += piece.length;
    if (byteCount > length) break;
  }
  return Buffer.concat(pieces, length);
}

/** `onProgress` may throw to end the reading. */
export async function hashEntry(entry: Entry, onProgress?: (fraction: number) => void) {
  const { zipped, size } = entry;
  if (!zipped) return hashFile(pathOf(entry), onProgress);
  const hash = createHash('sha256');
  let byteCount = 0;
  for await (const piece of unzip(zipped, size)) {
    hash.update(piece);
    byteCount += piece.length;
    onProgress?.(byteCount / size);
  }
  return { size, sha256: hash.digest('hex') };
}
