import { existsSync, realpathSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { dirname, resolve, sep } from 'node:path';
import {
  type DiskAsset,
  type DiskFile,
  type OfflineAccount,
  openDisk,
} from '@hearthroll/device/recovery';
import { memoize, sumBy } from 'es-toolkit';
import pLimit from 'p-limit';
import type { ExitCode, Terminal } from '../context';
import { ALBUMS_FOLDER } from '../export/manifest';
import { withStagingDir } from '../export/save';
import { printLine, summarise } from '../output';
import { reasonOf } from '../platform/files';
import { withProgress, type ShowProgress } from '../progress';
import { createPlaces, type Place, type Places } from '../recover/places';
import { unlockAccount, type UnlockOptions } from '../recover/unlock';
import { createWriter, type Writer } from '../recover/writer';

const FILES_AT_ONCE = 4;
const FILES_PLANNED_AHEAD = 256;

type Survey = Awaited<ReturnType<OfflineAccount['survey']>>;

function isInside(folder: string, path: string): boolean {
  if (!existsSync(path)) return path !== dirname(path) && isInside(folder, dirname(path));
  return (realpathSync(path) + sep).startsWith(realpathSync(folder) + sep);
}

async function openForReading(diskDir: string, folder: string) {
  await readdir(diskDir).catch((error: unknown) => {
    throw new Error(`Cannot read the disk at ${diskDir}: ${reasonOf(error)}`);
  });
  const disk = await openDisk(diskDir);
  if (disk.accounts.length === 0) {
    throw new Error(
      `${diskDir} has no account that can be read. Give the folder that holds disk.json.`,
    );
  }
  if (isInside(diskDir, resolve(folder))) {
    throw new Error('Nothing is ever written to the disk. Choose a folder elsewhere.');
  }
  return disk;
}

async function writeAll(survey: Survey, places: Places, writer: Writer, show: ShowProgress) {
  const total = sumBy(survey.assets, ({ files }) => files.length) + survey.unnamedIds.length;
  const cameraFolder = memoize((name: string) => places.folderFor('Camera folders', name));
  const folderOf = ({ isDeleted, folderName }: DiskAsset) => {
    if (isDeleted) return 'Recently deleted';
    return folderName === undefined ? 'Library' : cameraFolder(folderName);
  };

  let doneCount = 0;
  const planned: (() => Promise<unknown>)[] = [];
  const limit = pLimit(FILES_AT_ONCE);
  const runPlanned = () =>
    limit
      .map(planned.splice(0), async (write) => {
        await write();
        show(++doneCount / total, `${doneCount} of ${total} files`);
      })
      .finally(limit.clearQueue);

  const titles = new Map<string, string[]>();
  for (const { title, assetIds } of survey.albums) {
    for (const id of assetIds) titles.set(id, (titles.get(id) ?? []).concat(title));
  }
  const describe = (place: Place<DiskFile>, asset: DiskAsset) =>
    writer.describe(place, asset, titles.get(asset.id) ?? []);

  /** By asset: where its whole files are, for its albums. */
  const shown = new Map<string, { asset: DiskAsset; files: (DiskFile & { path: string })[] }>();
  for (const asset of survey.assets) {
    if (titles.has(asset.id) && !asset.isDeleted) shown.set(asset.id, { asset, files: [] });
    for (const place of await places.place(folderOf(asset), asset.files)) {
      planned.push(async () => {
        if (!(await writer.named(place, asset.takenAtMs))) return;
        shown.get(asset.id)?.files.push({ ...place.file, path: place.path });
        await describe(place, asset);
      });
    }
    if (planned.length >= FILES_PLANNED_AHEAD) await runPlanned();
  }
  for (const id of survey.unnamedIds) {
    if (planned.push(() => writer.unnamed(id)) >= FILES_PLANNED_AHEAD) await runPlanned();
  }
  await runPlanned();

  for (const { title, assetIds } of survey.albums) {
    const folder = places.folderFor(ALBUMS_FOLDER, title);
    for (const { asset, files } of assetIds.flatMap((id) => shown.get(id) ?? [])) {
      for (const place of await places.place(folder, files)) {
        const isThere = place.isPresent || (await writer.repeat(place.file.path, place.path));
        if (isThere) await describe(place, asset);
      }
    }
  }
}

export async function recover(
  terminal: Terminal,
  diskDir: string,
  folder: string,
  options: UnlockOptions,
): Promise<ExitCode> {
  const account = await unlockAccount(await openForReading(diskDir, folder), terminal, options);
  const survey = await withProgress(terminal, 'Reading the catalog', () => account.survey());
  const { counts, problems, notices } = await withStagingDir(folder, async (stagingDir) => {
    const writer = createWriter(account, folder, stagingDir);
    await withProgress(terminal, 'Recovering', (show) =>
      writeAll(survey, createPlaces(folder), writer, show),
    );
    return writer;
  });

  for (const path of survey.unreadableFolders) problems.push(`The disk cannot list ${path}.`);
  if (survey.isDamaged) {
    problems.push("This disk's catalog is damaged or missing, so some names and albums are lost.");
  }
  for (const line of [...notices, ...problems].sort()) await printLine(terminal.stderr, line);
  if (problems.length > 0) {
    await printLine(
      terminal.stderr,
      'Run this on the other disk, into the same folder, to fill in.',
    );
  }
  const leftOut = { 'left out as deleted for good or never finished': survey.leftOutCount };
  await printLine(terminal.stdout, summarise({ ...counts, ...leftOut }));
  return problems.length > 0 ? 1 : 0;
}
