import { join } from 'node:path';
import { hasErrorCode, partPath, renditionPath, type Asset } from '@hearthroll/contracts';
import { pick, sumBy } from 'es-toolkit';
import pLimit from 'p-limit';
import { allAssets } from '../all-assets';
import type { CommandContext, ExitCode } from '../context';
import { download, type RemoteFile } from '../export/download';
import { createNamer, type Placement } from '../export/names';
import { isOutOfRoom, withStagingDir } from '../export/save';
import { printLine, summarise } from '../output';
import { DeviceGoneError, ridingOutDrops } from '../patience';
import { reasonOf } from '../platform/files';
import { withProgress, type ShowProgress } from '../progress';

const DOWNLOADS_AT_ONCE = 4;

function filesOf(asset: Asset): RemoteFile[] {
  const original = { ...asset, path: renditionPath(asset.id, asset.originalVersionId, 'file') };
  const parts = asset.parts.map((part) => ({ ...part, path: partPath(asset.id, part.id) }));
  return [original, ...parts].map((file) => ({
    ...pick(file, ['fileName', 'contentHash', 'byteSize', 'path']),
    takenAt: asset.takenAt,
  }));
}

const stopsEveryFile = (error: unknown) =>
  error instanceof DeviceGoneError ||
  hasErrorCode(error, 'SIGNED_OUT', 'DEVICE_MISMATCH') ||
  isOutOfRoom(error);

async function plan({ session }: CommandContext, folder: string, show: ShowProgress) {
  const assets = (await allAssets(session.media)).map(filesOf);
  const nameFiles = await createNamer(folder);
  const placements: Placement<RemoteFile>[] = [];
  const planned = new Set<string>();
  const identityOf = (file: RemoteFile) => `${file.contentHash}/${file.fileName}`;
  // Oldest first, so that the first photo to bear a name keeps it.
  for (const [index, files] of assets.reverse().entries()) {
    // An edited copy adds its edit, and not the same original once more.
    const unseen = files.filter((file) => !planned.has(identityOf(file)));
    for (const file of unseen) planned.add(identityOf(file));
    placements.push(...(await nameFiles(unseen)));
    show(index / assets.length, '');
  }
  return placements;
}

async function downloadAll(
  context: CommandContext,
  wanted: Placement<RemoteFile>[],
  { folder, stagingDir }: { folder: string; stagingDir: string },
  show: ShowProgress,
) {
  const totalBytes = sumBy(wanted, ({ file }) => file.byteSize);
  const failures: string[] = [];
  let writtenCount = 0;
  let writtenBytes = 0;
  let hasGivenUp = false;

  await pLimit(DOWNLOADS_AT_ONCE).map(wanted, async ({ file, name }) => {
    if (hasGivenUp) return;
    try {
      const paths = { stagingDir, target: join(folder, name) };
      await ridingOutDrops(context.session.media, () => download(context, file, paths));
      writtenCount += 1;
      writtenBytes += file.byteSize;
      show(writtenBytes / totalBytes, `${writtenCount} of ${wanted.length} files`);
    } catch (error) {
      failures.push(`Not exported: ${name}: ${reasonOf(error)}`);
      hasGivenUp ||= stopsEveryFile(error);
    }
  });
  if (hasGivenUp) failures.push('The export stopped early. Run it again to fetch the rest.');
  return { writtenCount, failures };
}

export function exportLibrary(context: CommandContext, folder: string): Promise<ExitCode> {
  const { terminal } = context;
  return withStagingDir(folder, async (stagingDir) => {
    const placements = await withProgress(terminal, 'Comparing', (show) =>
      plan(context, folder, show),
    );
    const wanted = placements.filter(({ isPresent }) => !isPresent);
    const { writtenCount, failures } = await withProgress(terminal, 'Exporting', (show) =>
      downloadAll(context, wanted, { folder, stagingDir }, show),
    );

    for (const failure of failures) await printLine(terminal.stderr, failure);
    const summary = summarise({
      exported: writtenCount,
      'already there': placements.length - wanted.length,
      'not exported': wanted.length - writtenCount,
    });
    await printLine(terminal.stdout, summary);
    return failures.length > 0 ? 1 : 0;
  });
}
