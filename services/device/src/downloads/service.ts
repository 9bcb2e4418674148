import {
  HearthrollError,
  LARGE_PICTURE_PIXELS,
  type PictureProblem,
  type Rendition,
} from '@hearthroll/contracts';
import pLimit from 'p-limit';
import { findAsset } from '../assets/queries';
import type { Caller, Context } from '../context';
import { findPartFiles } from '../files/queries';
import { openStoredFile } from '../files/stored-file';
import type { MediaProcessor, MediaSource } from '../media';
import { notFound } from '../not-found';
import { noPlayback, type Playback } from '../playback/service';
import type { ProcessingService } from '../processing/service';
import { createVersionFinder } from './queries';

export type Download =
  | { mimeType: string; bytes: Uint8Array }
  | { mimeType: string; fileName: string; source: MediaSource };

export interface Sharer {
  /** A rendition of someone else's photo, if it is shared with the caller. */
  findShared?(
    caller: Caller,
    assetId: string,
    versionId: string,
    rendition: Rendition,
  ): Promise<Download | undefined>;
}

export type DownloadService = ReturnType<typeof createDownloadService>;

type PartFile = Awaited<ReturnType<typeof findPartFiles>>[number];

function noPicture(problem: PictureProblem | null): never {
  throw problem
    ? new HearthrollError('NO_PICTURE', 'No picture can be made of this file.', { problem })
    : new HearthrollError('NO_PICTURE', 'The picture is not ready yet.');
}

export function createDownloadService(
  context: Context,
  media: MediaProcessor,
  processing: ProcessingService,
  sharers: Sharer[],
  playback: Playback,
) {
  const { db } = context;
  const findVersionFile = createVersionFinder(db);
  const oneRenderAtATime = pLimit(1);

  async function findPart(caller: Caller, assetId: string, matches: (file: PartFile) => boolean) {
    const file = (await findPartFiles(db, caller, assetId)).find(matches);
    return file && { ...file.details, source: openStoredFile(context, caller, file) };
  }

  async function findShared(...wanted: Parameters<NonNullable<Sharer['findShared']>>) {
    for (const sharer of sharers) {
      const download = await sharer.findShared?.(...wanted);
      if (download) return download;
    }
    return notFound('version');
  }

  const render = (file: MediaSource, name: 'full' | 'large' | 'filmstrip') =>
    name === 'filmstrip'
      ? media.renderFilmstrip(file)
      : media.renderFull(file, name === 'large' ? LARGE_PICTURE_PIXELS : undefined);

  return {
    async rendition(
      caller: Caller,
      assetId: string,
      versionId: string,
      name: Rendition,
      isStillWanted: () => boolean,
    ): Promise<Download> {
      const row = await findVersionFile(caller.accountId, versionId);
      if (row?.asset_id !== assetId) return findShared(caller, assetId, versionId, name);
      if (name === 'file') {
        return (await findPart(caller, assetId, ({ id }) => id === row.id)) ?? notFound('version');
      }
      if (name === 'playback') {
        const { accountId } = caller;
        if ((await findAsset(db, accountId, assetId))?.kind !== 'video') noPlayback();
        const key = caller.key.openFileKey(row);
        return playback.open({ accountId, fileId: row.id, size: row.byte_size, key });
      }
      if (row.picture_state !== 'ready') noPicture(row.picture_problem);

      const file = openStoredFile(context, caller, row);
      const bytes =
        name === 'thumbnail' || name === 'preview'
          ? ((await file.readPicture(name)) ??
            (await processing.makePictures(caller, versionId))?.report.pictures?.[name])
          : await oneRenderAtATime(() => (isStillWanted() ? render(file, name) : null));
      return {
        mimeType: name === 'thumbnail' ? 'image/webp' : 'image/jpeg',
        bytes: bytes ?? noPicture('UNKNOWN_FORMAT'),
      };
    },

    async part(caller: Caller, assetId: string, partId: string): Promise<Download> {
      return (
        (await findPart(caller, assetId, (file) => file.part_id === partId)) ?? notFound('part')
      );
    },

    /** A Live Photo's clip, or the one inside a motion photo. */
    async motion(caller: Caller, assetId: string): Promise<Download> {
      const clip = await findPart(caller, assetId, (file) => file.role === 'motion');
      if (clip) return clip;

      const asset = await findAsset(db, caller.accountId, assetId);
      const inside = asset && caller.key.open('assets', asset).embeddedClip;
      const photo = await findPart(caller, assetId, (file) => file.role === 'original');
      if (!inside || !photo) notFound('clip');
      return {
        mimeType: 'video/mp4',
        fileName: `${photo.fileName}.mp4`,
        source: {
          size: inside.length,
          read: (start, end) => photo.source.read(inside.offset + start, inside.offset + end),
        },
      };
    },
  };
}
