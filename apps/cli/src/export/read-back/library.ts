import { basename } from 'node:path';
import { correctAssets } from '@hearthroll/client';
import { MAX_BATCH_SIZE } from '@hearthroll/contracts';
import { compact } from 'es-toolkit';
import { pMapIterable } from 'p-map';
import type { CommandContext } from '../../context';
import { ridingOutDrops, stopsAllWork } from '../../patience';
import type { ShowProgress } from '../../progress';
import { type AssetRecord, type ManifestLine, readManifest } from '../manifest';
import { createAlbumRestorer, restoreFolders } from './collections';
import { correctionsOf, withChangedSidecar } from './details';
import { createSender, originalOf } from './files';
import { matchAssets } from './matches';
import type { Tally } from './tally';
import { hasVersions, showAsBefore } from './versions';

const ASSETS_AT_ONCE = { concurrency: 4, backpressure: 1000 };

async function readCollections(path: string) {
  const lines: ManifestLine[] = [];
  for await (const line of readManifest(path)) {
    if (line.type === 'asset') break;
    lines.push(line);
  }
  return {
    folders: lines.filter((line) => line.type === 'folder'),
    albums: lines.filter((line) => line.type === 'album'),
  };
}

/** Sends every file first, so that the device has read most by the time that their edits are due. */
export async function restoreLibrary(
  context: CommandContext,
  { path, assetCount, writtenAtMs }: { path: string; assetCount: number; writtenAtMs: number },
  tally: Tally,
  show: ShowProgress,
): Promise<void> {
  const { session } = context;
  const { media } = session;
  const { folders, albums } = await readCollections(path);
  const folderIds = await restoreFolders(session, folders);

  async function* records(): AsyncGenerator<AssetRecord> {
    for await (const line of readManifest(path)) {
      if (line.type === 'asset') yield { ...line, folderId: folderIds.get(line.folderId ?? '') };
    }
  }
  async function* forEach<Result>(doing: string, work: (record: AssetRecord) => Promise<Result>) {
    const underWay = new Set<Promise<Result>>();
    const begin = (record: AssetRecord) => {
      const working = work(record).finally(() => underWay.delete(working));
      underWay.add(working);
      return working;
    };
    let doneCount = 0;
    try {
      for await (const result of pMapIterable(records(), begin, ASSETS_AT_ONCE)) {
        show(++doneCount / assetCount, `${doing} ${doneCount} of ${assetCount}`);
        yield result;
      }
    } finally {
      await Promise.allSettled(underWay);
    }
  }
  const excuse = (name: string, what: string) => (error: unknown) => {
    if (stopsAllWork(error)) throw error;
    tally.fail(name, error, what);
  };

  const matches = await matchAssets(media, records());
  const sender = createSender(
    context,
    tally,
    [...matches.values()].map(({ id }) => id),
  );
  const assetIds = new Map<string, string | undefined>();
  const send = async (record: AssetRecord) =>
    [record.id, await sender.sendFiles(record, matches.get(record.id)?.id)] as const;
  for await (const [id, assetId] of forEach('sending', send)) assetIds.set(id, assetId);

  const members = new Map(albums.map(({ id }) => [id, new Array<string>()]));
  async function arrange(record: AssetRecord) {
    const sentId = assetIds.get(record.id);
    if (!sentId) return undefined;
    const { name } = originalOf(record);
    const assetId = await sender.awaitJoin(record, sentId);
    assetIds.set(record.id, assetId);
    if (hasVersions(record)) {
      await showAsBefore({ media, sender, tally }, record, assetId).catch(
        excuse(name, 'It arrived without its edit.'),
      );
    }
    for (const id of record.albumIds) members.get(id)?.push(assetId);
    return correctionsOf(
      await withChangedSidecar(record, writtenAtMs, tally),
      { assetId, contentHash: tally.hashOf(name) },
      matches.get(record.id)?.uncorrected,
    );
  }

  const due: ReturnType<typeof correctionsOf>[] = [];
  async function correctDue(): Promise<void> {
    const batch = due.splice(0);
    for (const source of ['sidecar', 'user'] as const) {
      const corrections = compact(batch.map((each) => each[source]));
      await ridingOutDrops(media, () => correctAssets(session, source, corrections));
    }
  }
  for await (const corrections of forEach('arranging', arrange)) {
    if (corrections && due.push(corrections) === MAX_BATCH_SIZE) await correctDue();
  }
  await correctDue();

  const restoreAlbum = await createAlbumRestorer(session, albums);
  for (const album of albums) {
    const coverId = assetIds.get(album.coverId ?? '');
    await restoreAlbum({ ...album, coverId }, members.get(album.id) ?? []).catch(
      excuse(`${basename(path)}: album "${album.title}"`, ''),
    );
  }
}
