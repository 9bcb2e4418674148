import { createWriteStream } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createFolders } from '@hearthroll/client';
import type { Timeline } from '@hearthroll/contracts';
import { noop, sumBy } from 'es-toolkit';
import { pMapIterable } from 'p-map';
import type { CommandContext, ExitCode } from '../context';
import { readAlbums } from '../export/albums';
import { type EarlierRun, readEarlierRun } from '../export/earlier-run';
import { FORMAT, type ManifestLine, manifestName } from '../export/manifest';
import { withStagingDir } from '../export/save';
import { walkLibrary } from '../export/walk';
import { createWriter, type Writer } from '../export/writer';
import { printLine, summarise } from '../output';
import { ridingOutDrops } from '../patience';
import { hashFile } from '../platform/files';
import { withProgress, type ShowProgress } from '../progress';

/** Small files go on while a long video arrives. */
const ASSETS_AT_ONCE = { concurrency: 16, backpressure: 1000 };

interface Run {
  context: CommandContext;
  folder: string;
  timeline: Timeline;
  writer: Writer;
  earlier: EarlierRun;
}

/** Saves the library, and gives each line of its manifest once that is true. */
async function* saveLibrary(run: Run, show: ShowProgress): AsyncGenerator<ManifestLine> {
  const { folder, timeline, writer, earlier } = run;
  const { session } = run.context;
  const albums = await readAlbums(session);
  const cameraFolders = await ridingOutDrops(session.media, createFolders(session).list);
  yield { type: 'start', format: FORMAT };
  for (const { id, name, keepVersions } of cameraFolders) {
    yield { type: 'folder', id, name, keepVersions };
  }
  yield* albums.all.map((album) => album.record);

  // Oldest first, so that the first photo to bear a name keeps it.
  async function* plans() {
    for await (const asset of walkLibrary(session.media, timeline)) {
      if (writer.hasGivenUp()) return;
      yield await writer.plan(asset, albums.holding(asset.id));
    }
  }
  const total = sumBy(timeline.days, (day) => day.count);
  let doneCount = 0;
  for await (const record of pMapIterable(plans(), writer.save, ASSETS_AT_ONCE)) {
    show(++doneCount / total, `${doneCount} of ${total}`);
    if (record) yield record;
  }
  if (writer.hasGivenUp()) return;

  await writer.finish();
  yield* earlier.leftOvers();
  for (const { folder: path } of albums.all) {
    await mkdir(join(folder, path), { recursive: true }).catch((error) => writer.fail(path, error));
  }
  yield { type: 'end' };
}

async function* asText(lines: AsyncIterable<ManifestLine>) {
  for await (const line of lines) yield `${JSON.stringify(line)}\n`;
}

async function isSameFile(...paths: [string, string]): Promise<boolean> {
  const [one, other] = await Promise.all(paths.map((path) => hashFile(path).catch(noop)));
  return one?.sha256 === other?.sha256;
}

export function exportLibrary(
  context: CommandContext,
  folder: string,
  { verify }: { verify?: boolean } = {},
): Promise<ExitCode> {
  const { terminal, session } = context;
  return withStagingDir(folder, async (stagingDir) => {
    // A device that is away from the start is reported at once.
    const timeline = await session.media.timeline();
    const name = manifestName(session.account.id);
    const [manifest, partial] = [join(folder, name), join(stagingDir, name)];
    const earlier = await readEarlierRun(folder, manifest, verify);
    const writer = await createWriter(context, { folder, stagingDir }, earlier);
    await withProgress(terminal, 'Exporting', (show) =>
      pipeline(
        asText(saveLibrary({ context, folder, timeline, writer, earlier }, show)),
        createWriteStream(partial, { flush: true }),
      ),
    ).catch(writer.giveUp);

    const { counts, failures, sidecars } = writer;
    failures.sort();
    if (writer.hasGivenUp()) {
      failures.push('The export stopped early. Run it again to fetch the rest.');
    } else if (earlier.hasHashed() || !(await isSameFile(partial, manifest))) {
      // The manifest's time vouches for what was hashed, so that the next run need not.
      await rename(partial, manifest);
    }
    if (writer.undatedCount() > 0) {
      const unread = `The device has yet to read ${writer.undatedCount()} of these`;
      sidecars.notices.push(`${unread}. Run this again later to date their sidecars.`);
    }
    for (const line of [...sidecars.notices.sort(), ...failures]) {
      await printLine(terminal.stderr, line);
    }
    await printLine(terminal.stdout, summarise({ ...counts, ...sidecars.counts }));
    return failures.length > 0 ? 1 : 0;
  });
}
