import type { UploadJob } from '@hearthroll/client';
import type { PictureProblem } from '@hearthroll/contracts';
import { partition, sortBy } from 'es-toolkit';
import { awaitIndex } from '../await-index';
import type { CommandContext, ExitCode } from '../context';
import { readFolderName, sendToFolder } from '../import/folder';
import { scan, type LeftOut } from '../import/scan';
import { send } from '../import/send';
import { waitForDevice } from '../import/wait';
import { printLine, summarise } from '../output';
import { withProgress } from '../progress';

const PICTURE_PROBLEMS: Record<PictureProblem, string> = {
  UNKNOWN_FORMAT: 'The device does not know its format.',
  DAMAGED: 'The file is damaged.',
  TOO_LARGE: 'The picture is too large to decode.',
  TOO_SLOW: 'Decoding it took too long.',
  DECODER_MISSING: 'The device lacks the decoder for its format.',
};

const NO_LONGER_KEPT = 'It is an earlier version, which the folder no longer keeps.';

async function report({ terminal }: CommandContext, leftOut: LeftOut[]): Promise<void> {
  for (const { path, reason, isFailure } of sortBy(leftOut, ['path'])) {
    await printLine(
      terminal.stderr,
      `${isFailure ? 'Not imported' : 'Skipped'}: ${path}: ${reason}`,
    );
  }
}

async function awaitPictures({ session, terminal }: CommandContext, jobs: UploadJob[]) {
  const hashes = jobs.flatMap((job) => job.contentHash ?? []);
  const files = await withProgress(terminal, 'Making previews', (show) =>
    waitForDevice(session.media, hashes, show),
  );
  for (const { localId, contentHash } of sortBy(jobs, ['localId'])) {
    const problem = contentHash && files.get(contentHash)?.pictureProblem;
    if (!problem) continue;
    const reason = PICTURE_PROBLEMS[problem];
    await printLine(terminal.stderr, `Kept without a picture: ${localId}: ${reason}`);
  }
}

export async function importPaths(
  context: CommandContext,
  paths: string[],
  { wait, folder }: { wait?: boolean | 'previews'; folder?: string },
): Promise<ExitCode> {
  const { terminal } = context;
  const folderName = folder === undefined ? undefined : readFolderName(folder);
  // Before a long scan, so that a device that is away is reported at once.
  await context.session.media.describe();

  const { items, leftOut } = await withProgress(terminal, 'Looking', (show) =>
    scan(paths, (count) => show(0, `${count} found`)),
  );
  const [refused, skipped] = partition(leftOut, (entry) => entry.isFailure);
  await report(context, skipped);

  const { done: ended, failed } = await withProgress(terminal, 'Importing', (show) =>
    folderName ? sendToFolder(context, items, show, folderName) : send(context, items, show),
  );
  const [pruned, done] = partition(ended, (job) => job.outcome === 'deleted');
  await report(
    context,
    pruned.map(({ localId }) => ({ path: localId, reason: NO_LONGER_KEPT, isFailure: false })),
  );
  const failures = [...refused, ...failed];
  await report(context, failures);
  if (wait) await awaitPictures(context, done);
  if (wait === true && done.length > 0) await awaitIndex(context);

  const sentCount = done.filter((job) => job.outcome === 'sent').length;
  const summary = summarise({
    imported: sentCount,
    'already on the device': done.length - sentCount,
    skipped: skipped.length + pruned.length,
    'not imported': failures.length,
  });
  await printLine(terminal.stdout, summary);
  return failures.length > 0 ? 1 : 0;
}
