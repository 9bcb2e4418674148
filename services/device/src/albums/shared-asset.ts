import { type Asset, EMPTY_EXIF, type SharedItem } from '@hearthroll/contracts';

/** Another person's asset is its current version and no more. */
export function toSharedAsset(item: SharedItem, accountId: string): Asset {
  return {
    ...item,
    accountId,
    exif: EMPTY_EXIF,
    lat: null,
    lon: null,
    placeName: null,
    fileHasLocation: false,
    caption: null,
    uncorrected: {},
    folderId: null,
    originalVersionId: item.currentVersionId,
    currentPartId: null,
    edit: null,
    uploadState: 'done',
    deletedAt: null,
    favourite: false,
    parts: [],
    hasMotion: false,
    pictureProblem: item.pictureState === 'failed' ? 'UNKNOWN_FORMAT' : null,
  };
}
