import { correctAssets } from '@hearthroll/client';
import { type ImportMark, MAX_BATCH_SIZE } from '@hearthroll/contracts';
import { compact, identity } from 'es-toolkit';
import { pMapIterable } from 'p-map';
import type { CommandContext } from '../../context';
import { ridingOutDrops, stopsAllWork } from '../../patience';
import type { ShowProgress } from '../../progress';
import {
  type AlbumRecord,
  type AssetRecord,
  type FolderRecord,
  type ManifestLine,
  originalOf,
  readManifest,
} from '../../export/manifest';
import { DELETED } from '../report';
import { createAlbumRestorer, restoreFolders } from './collections';
import type { Manifest } from './contents';
import { findDeleted } from './deleted';
import { correctionsOf, withChangedSidecar } from './details';
import { createSender } from './files';
import { matchAssets, readLibrary } from './matches';
import { createSteps, finished, made, putInAlbum, shown, type Target } from './steps';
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

async function isExportOf(library: Map<string, unknown>, path: string): Promise<boolean> {
  for await (const line of readManifest(path)) {
    if (line.type === 'asset' && library.has(line.id)) return true;
  }
  return false;
}

/** Sends every file first, so that the device has read most by the time that their edits are due. */
export async function restoreLibrary(
  {
    context,
    tally,
    restoreDeleted,
  }: { context: CommandContext; tally: Tally; restoreDeleted: boolean },
  { path, assetCount, writtenAtMs }: Manifest,
  show: ShowProgress,
): Promise<void> {
  const { session } = context;
  const { media } = session;
  const { folders, albums } = await readCollections(path);
  const steps = createSteps(session);
  const library = await readLibrary(media);
  const neverHere = (await isExportOf(library, path))
    ? []
    : await steps.due([...folders, ...albums], ({ id }) => made(id));
  const isNew = (record: AlbumRecord | FolderRecord) => neverHere.includes(record);
  const folderIds = await restoreFolders({ session, steps }, folders, isNew);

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
  const excuse = (subject: string) => (error: unknown) => {
    if (stopsAllWork(error)) throw error;
    tally.notApplied(subject, error);
  };

  const matches = await matchAssets(library, records());
  const sender = createSender(
    context,
    tally,
    [...matches.values()].map(({ id }) => id),
  );
  const deletedIds = restoreDeleted
    ? new Set()
    : await findDeleted({ media, steps }, records(), matches);
  const assetIds = new Map<string, string | undefined>();
  const filledAlbumIds = new Set<string>();
  async function send(record: AssetRecord): Promise<[string, string?]> {
    const { id, files, albumIds } = record;
    for (const albumId of albumIds) filledAlbumIds.add(albumId);
    if (!deletedIds.has(id)) return [id, await sender.sendFiles(record, matches.get(id)?.id)];
    for (const { name } of files) tally.skip(name, DELETED);
    return [id];
  }
  for await (const [id, assetId] of forEach('sending', send)) assetIds.set(id, assetId);

  async function showOnce(record: AssetRecord, target: Target): Promise<void> {
    const marks = await steps.due([shown(target, record, tally)], identity);
    if (marks.length === 0) return;
    await showAsBefore({ media, sender, tally }, record, target.assetId);
    await steps.note(marks);
  }

  const members = new Map(albums.map(({ id }) => [id, new Array<Target>()]));
  const arrivals: ImportMark[] = [];
  /** The very asset that was exported has had its edit and its albums. */
  const isImported = ({ assetId }: Target) => assetIds.get(assetId) !== assetId;
  async function arrange(record: AssetRecord) {
    const { name } = originalOf(record);
    const [sentId, contentHash] = [assetIds.get(record.id), tally.hashOf(name)];
    if (!sentId || !contentHash) return undefined;
    const target = { assetId: await sender.awaitJoin(record, sentId), contentHash };
    assetIds.set(record.id, target.assetId);
    if (isImported(target)) {
      arrivals.push(finished(record));
      if (hasVersions(record))
        await showOnce(record, target).catch(excuse(`The edit of ${tally.pathOf(name)}`));
    }
    for (const id of record.albumIds) members.get(id)?.push(target);
    return correctionsOf(
      await withChangedSidecar(record, writtenAtMs, tally),
      target,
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
  async function fillOnce(album: AlbumRecord): Promise<void> {
    const idsOf = (some: Target[]) => some.map(({ assetId }) => assetId);
    const stepOf = (target: Target) => putInAlbum(target, album.id);
    const all = members.get(album.id) ?? [];
    const fresh = await steps.due(all.filter(isImported), stepOf);
    const mayBeEmpty = isNew(album) && !filledAlbumIds.has(album.id);
    await restoreAlbum(
      { ...album, coverId: assetIds.get(album.coverId ?? '') },
      { assetIds: idsOf(all), dueIds: idsOf(fresh), mayBeEmpty },
    );
    await steps.note([...fresh.map(stepOf), made(album.id)]);
  }
  for (const album of albums) await fillOnce(album).catch(excuse(`The album ${album.title}`));
  await steps.note(await steps.due(arrivals, identity));
}
