import { dirname } from 'node:path';
import { createFolders } from '@hearthroll/client';
import type { PictureProblem } from '@hearthroll/contracts';
import { sortBy } from 'es-toolkit';
import { awaitIndex } from '../await-index';
import type { CommandContext, ExitCode } from '../context';
import { importPhotos } from '../import/batches';
import { createDetailReader } from '../import/details';
import { pathOf } from '../import/entry';
import { readFolderName } from '../import/folder';
import { importExport } from '../import/own-export';
import { mayBeLoose, planImport } from '../import/plan';
import { createRehearsal } from '../import/rehearse';
import { createReport } from '../import/report';
import { type Findings, scan } from '../import/scan';
import { createCourier } from '../import/send';
import { missingZipNames } from '../import/takeout-names';
import { waitForDevice } from '../import/wait';
import { printLine } from '../output';
import { withProgress } from '../progress';

export interface ImportOptions {
  wait?: true | 'previews';
  folder?: string;
  dryRun?: boolean;
  restoreDeleted?: boolean;
}

interface Stored {
  path?: string;
  sha256: string;
}

const PICTURE_PROBLEMS: Record<PictureProblem, string> = {
  UNKNOWN_FORMAT: 'The device does not know its format.',
  DAMAGED: 'The file is damaged.',
  TOO_LARGE: 'The picture is too large to decode.',
  TOO_SLOW: 'Decoding it took too long.',
  DECODER_MISSING: 'The device lacks the decoder for its format.',
};

const MISSING_ZIP =
  'Import all the parts of a Takeout together. This one may be a large video, whose name ends in that number.';

async function awaitPictures({ session, terminal }: CommandContext, awaited: Stored[]) {
  const hashes = awaited.map(({ sha256 }) => sha256);
  const files = await withProgress(terminal, 'Making previews', (show) =>
    waitForDevice(session.media, hashes, show),
  );
  for (const { path, sha256 } of sortBy(awaited, ['path'])) {
    const problem = files.get(sha256)?.pictureProblem;
    if (!problem || !path) continue;
    const reason = PICTURE_PROBLEMS[problem];
    await printLine(terminal.stderr, `Kept without a picture: ${path}: ${reason}`);
  }
}

async function chooseCourier(context: CommandContext, { dryRun, folder }: ImportOptions) {
  if (dryRun) return createRehearsal(context.session.media);
  const found = folder ? await createFolders(context.session).findOrCreate(folder) : undefined;
  return createCourier(context, found?.id);
}

async function importFindings(context: CommandContext, found: Findings, options: ImportOptions) {
  const { session, terminal } = context;
  const report = createReport(terminal, options.dryRun === true);
  for (const file of found.leftOut) report.leaveOut(file);
  for (const { path, reason } of found.brokenManifests) report.noteBroken(path, reason);
  const zipFolders = new Set(found.zipPaths.map(dirname));
  const looseNames = found.media
    .filter((file) => mayBeLoose(file) && zipFolders.has(dirname(pathOf(file))))
    .map(({ name }) => name);
  for (const name of missingZipNames(found.zipPaths, looseNames)) {
    report.note('Missing', name, MISSING_ZIP);
  }
  await report.printNotes('Skipped');

  const doing = options.dryRun ? 'Reading' : 'Importing';
  const awaited: Stored[] = [];
  for (const own of found.ownExports) {
    const hashes = await withProgress(terminal, doing, (show) =>
      importExport({ context, report, options }, own, show),
    );
    for (const sha256 of hashes) awaited.push({ sha256 });
  }
  const plan = planImport(found.media, found.sidecars);
  const reader = await createDetailReader(plan, report);
  // No camera folder is made for nothing.
  const courier = await chooseCourier(context, plan.photos.length > 0 ? options : {});
  const albumTitles = await withProgress(terminal, doing, (show) =>
    importPhotos(
      {
        ...{ session, courier, reader, report, options },
        onArrival({ file, sha256 }) {
          if (options.wait) awaited.push({ path: pathOf(file), sha256 });
        },
      },
      plan.photos,
      show,
    ),
  );
  reader.leaveOutTheRest();
  await report.printNotes();

  try {
    if (options.wait) await awaitPictures(context, awaited);
    if (options.wait === true && awaited.length > 0) await awaitIndex(context);
  } finally {
    await report.printSummary(albumTitles);
  }
  return report.hasFailed() ? 1 : 0;
}

export async function importPaths(
  context: CommandContext,
  paths: string[],
  typed: ImportOptions,
): Promise<ExitCode> {
  const folder = typed.folder === undefined ? undefined : readFolderName(typed.folder);
  const options = { ...typed, folder, wait: typed.dryRun ? undefined : typed.wait };
  // Before a long scan, so that a device that is away is reported at once.
  await context.session.media.describe();

  const found = await withProgress(context.terminal, 'Looking', (show) =>
    scan(paths, (count) => show(0, `${count} found`), folder === undefined),
  );
  return importFindings(context, found, options).finally(found.close);
}
