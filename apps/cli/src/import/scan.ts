import { readdir, realpath, stat } from 'node:fs/promises';
import { basename, dirname, posix, resolve, sep } from 'node:path';
import { kindOfName } from '@hearthroll/contracts';
import { chunk, difference, groupBy, memoize, noop, uniq } from 'es-toolkit';
import type { ZipFile } from 'yauzl';
import { isManifestName, openExport } from '../export/read-back';
import { reasonOf } from '../platform/files';
import { nameOfBytes, systemPath } from '../platform/paths';
import { classify, SIDECAR_NAME } from './classify';
import { type Entry, type Folder, type MediaEntry, pathOf } from './entry';
import { filesIn, openZip } from './zip';

export const ENTRIES_AT_ONCE = 16;
/** Bins, indexes and thumbnail caches, as found on cards, disks and network drives. */
const SYSTEM_FOLDER =
  /^(\.Trash(es|-\d+)?|\$RECYCLE\.BIN|\.thumbnails|@eaDir|\.Spotlight-V100|\.fseventsd|System Volume Information|lost\+found)$/i;
const ZIP_NAME = /\.zip$/i;
const TAR_NAME = /\.(tgz|tar|tar\.gz)$/i;
const TAKEOUT_NAME = /^takeout/i;

export interface LeftOut {
  path: string;
  reason: string;
  /** False for what nobody would miss: something in a folder that is not a photo or video. */
  isFailure: boolean;
}

type OwnExport = Awaited<ReturnType<typeof openExport>>;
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
  const media: MediaEntry[] = [];
  const sidecars: Entry[] = [];
  const leftOut: LeftOut[] = [];
  const ownExports: OwnExport[] = [];
  const brokenManifests: Omit<LeftOut, 'isFailure'>[] = [];
  const zips = new Map<string, ZipFile>();
  const folders: string[] = [];
  const namedPaths = new Set<string>();
  const seenFolders = new Set<string>();
  const folderAt = memoize((prefix: string): Folder => ({
    prefix,
    name: basename(resolve(prefix)),
  }));

  function unreadable(path: string, error: unknown, isWanted = false) {
    const isFailure = isWanted || kindOfName(basename(path)) !== undefined;
    leftOut.push({ path, reason: reasonOf(error), isFailure });
  }

  async function visitFile(entry: Entry): Promise<void> {
    const verdict = await classify(entry);
    if ('reason' in verdict) {
      leftOut.push({ path: pathOf(entry), ...verdict, isFailure: entry.found === 'named' });
    } else if (verdict.kind === 'sidecar') {
      sidecars.push(entry);
    } else {
      onFound(media.push({ ...entry, kind: verdict.kind }));
    }
  }

  async function visitZip(zipPath: string): Promise<void> {
    const zip = await openZip(zipPath);
    zips.set(zipPath, zip);
    const folderIn = memoize((path: string): Folder => ({
      prefix: `${zipPath}/${path}`,
      name: posix.basename(path),
    }));
    const visits: Promise<void>[] = [];
    try {
      for await (const { path, size, modifiedMs, locate } of filesIn(zip)) {
        const name = posix.basename(path);
        const folder = folderIn(path.slice(0, -name.length));
        const visit = async () => {
          const zipped = await locate();
          await visitFile({ folder, name, size, modifiedMs, found: 'inside', zipped });
        };
        const label = pathOf({ folder, name });
        if (path.split('/').some((each) => SYSTEM_FOLDER.test(each))) {
          leftOut.push({ path: label, reason: 'It is in a system folder.', isFailure: false });
        } else if (isManifestName(name)) {
          const reason =
            "To get this export's albums and versions, unpack it and import the folder.";
          leftOut.push({ path: label, reason, isFailure: false });
        } else {
          visits.push(visit().catch((error) => unreadable(label, error)));
        }
        if (visits.length === ENTRIES_AT_ONCE) await Promise.all(visits.splice(0));
      }
    } finally {
      await Promise.all(visits);
    }
  }

  async function visit(path: string, isNamed: boolean): Promise<void> {
    if (namedPaths.has(resolve(path))) return;
    if (isNamed) namedPaths.add(resolve(path));
    const name = basename(path);
    const isWantedArchive = isNamed || TAKEOUT_NAME.test(name);
    const leave = (reason: string, isFailure = false) => leftOut.push({ path, reason, isFailure });
    try {
      const { stats, entry } = await look(path, isNamed ? 'named' : 'inside');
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

  async function look(path: string, found: Entry['found']) {
    const stats = await stat(systemPath(path));
    const name = basename(path);
    const folder = folderAt(path.slice(0, -name.length));
    const modifiedMs = Math.round(stats.mtimeMs);
    const entry: Entry = { folder, name, size: stats.size, modifiedMs, found, zipped: null };
    return { stats, entry };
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
    return withoutExports((await namesIn(folder)).map((name) => prefix + name));
  }

  async function withoutExports(entries: string[]): Promise<string[]> {
    const manifests = findsExports ? entries.filter((path) => isManifestName(basename(path))) : [];
    for (const ofOneFolder of Object.values(groupBy(manifests, (path) => dirname(resolve(path))))) {
      try {
        ownExports.push(await openExport(ofOneFolder));
      } catch (error) {
        brokenManifests.push(...ofOneFolder.map((path) => ({ path, reason: reasonOf(error) })));
      }
    }
    return difference(entries, manifests).filter(
      (path) => !ownExports.some((own) => own.claims(path)),
    );
  }

  async function findSidecarsIn({ prefix }: Folder): Promise<void> {
    if (seenFolders.has(await realpath(systemPath(prefix || '.'), 'latin1'))) return;
    for (const name of await namesIn(prefix || '.')) {
      if (!SIDECAR_NAME.test(name) || namedPaths.has(resolve(prefix + name))) continue;
      const found = await look(prefix + name, 'beside').catch(noop);
      if (found?.stats.isFile()) sidecars.push(found.entry);
    }
  }

  await visitAll(await withoutExports(paths), true);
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
