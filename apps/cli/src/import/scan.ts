import { readdir, realpath } from 'node:fs/promises';
import { basename, resolve, sep } from 'node:path';
import { chunk, memoize, noop, uniq } from 'es-toolkit';
import type { ZipFile } from 'yauzl';
import { nameOfBytes, systemPath } from '../platform/paths';
import { SIDECAR_NAME, SYSTEM_FOLDER } from './classify';
import { ENTRIES_AT_ONCE, type Folder, folderOnDisk, lookAt } from './entry';
import { createExportFinder } from './own-export/finder';
import { scanZip } from './scan-zip';
import { createSorter } from './sorter';
import { openZip } from './zip';

const ZIP_NAME = /\.zip$/i;
const TAR_NAME = /\.(tgz|tar|tar\.gz)$/i;
const TAKEOUT_NAME = /^takeout/i;

export type Findings = Awaited<ReturnType<typeof scan>>;

const namesIn = async (folder: string) =>
  (await readdir(systemPath(folder), 'buffer')).map(nameOfBytes);

/**
 * Finds the photos, videos and sidecars at and under `paths`, following links and entering no
 * folder twice. The ZIPs among them stay open until `close`. With `findsExports`, the files of
 * Hearthroll's own exports are left to their manifests.
 */
export async function scan(
  paths: string[],
  onFound: (count: number) => void,
  findsExports = false,
) {
  const sorter = createSorter(onFound);
  const { media, sidecars, leftOut, unreadable, visitFile } = sorter;
  const { ownExports, brokenManifests, withoutExports } = createExportFinder();
  const unclaimed = async (entries: string[]) => (findsExports ? withoutExports(entries) : entries);
  const zips = new Map<string, ZipFile>();
  const folders: string[] = [];
  const namedPaths = new Set<string>();
  const seenFolders = new Set<string>();
  const folderAt = memoize(folderOnDisk);

  async function visitZip(zipPath: string): Promise<void> {
    const zip = await openZip(zipPath);
    zips.set(zipPath, zip);
    await scanZip(zip, zipPath, sorter);
  }

  async function visit(path: string, isNamed: boolean): Promise<void> {
    if (namedPaths.has(resolve(path))) return;
    if (isNamed) namedPaths.add(resolve(path));
    const name = basename(path);
    const isWantedArchive = isNamed || TAKEOUT_NAME.test(name);
    const leave = (reason: string, isFailure = false) => leftOut.push({ path, reason, isFailure });
    try {
      const { stats, entry } = await lookAt(path, isNamed ? 'named' : 'inside', folderAt);
      if (stats.isDirectory()) {
        if (isNamed || !SYSTEM_FOLDER.test(name)) folders.push(path);
        else leave('It is a system folder. Name it to import it anyway.');
      } else if (!stats.isFile()) {
        leave('It is not a regular file.', isNamed);
      } else if (ZIP_NAME.test(name)) {
        if (isWantedArchive) await visitZip(path).catch((error) => unreadable(path, error, true));
        else leave('It is a ZIP. Name it to import what is in it.');
      } else if (TAR_NAME.test(name)) {
        leave('Unpack it first, with `tar -xf`, and import the folder.', isWantedArchive);
      } else {
        await visitFile(entry);
      }
    } catch (error) {
      unreadable(path, error, isNamed);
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
    // `join` would fold `link/..` away, which names another folder.
    const prefix = folder.endsWith(sep) ? folder : folder + sep;
    return unclaimed((await namesIn(folder)).map((name) => prefix + name));
  }

  async function findSidecarsIn({ prefix }: Folder): Promise<void> {
    if (seenFolders.has(await realpath(systemPath(prefix || '.'), 'latin1'))) return;
    for (const name of await namesIn(prefix || '.')) {
      if (!SIDECAR_NAME.test(name) || namedPaths.has(resolve(prefix + name))) continue;
      const found = await lookAt(prefix + name, 'beside', folderAt).catch(noop);
      if (found?.stats.isFile()) sidecars.push(found.entry);
    }
  }

  await visitAll(await unclaimed(paths), true);
  for (const folder of folders) {
    try {
      await visitAll(await entriesOf(folder), false);
    } catch (error) {
      unreadable(folder, error, true);
    }
  }
  const namedFiles = media.filter((file) => file.found === 'named');
  for (const folder of uniq(namedFiles.map((file) => file.folder))) {
    await findSidecarsIn(folder).catch(noop);
  }
  const close = () => zips.forEach((zip) => zip.close());
  return {
    media,
    sidecars,
    leftOut,
    ownExports,
    brokenManifests,
    zipPaths: [...zips.keys()],
    close,
  };
}
