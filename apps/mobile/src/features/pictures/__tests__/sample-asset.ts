import { EMPTY_EXIF, type Asset } from '@hearthroll/contracts';

export function sampleAsset(id: string, change: Partial<Asset> = {}): Asset {
  return {
    id,
    kind: 'photo',
    fileName: `${id}.jpg`,
    mimeType: 'image/jpeg',
    byteSize: 1000,
    takenAt: '2023-12-09T20:45:00-08:00',
    width: 4032,
    height: 3024,
    durationMs: null,
    exif: EMPTY_EXIF,
    lat: null,
    lon: null,
    placeName: null,
    fileHasLocation: false,
    caption: null,
    uncorrected: {},
    originalVersionId: `${id}-1`,
    currentVersionId: `${id}-1`,
    parts: [],
    pictureState: 'ready',
    thumbHash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
    ...change,
  };
}

export const itemOf = (asset: Asset) => ({
  key: asset.id,
  takenAt: asset.takenAt,
  uploadState: 'done',
  asset,
  local: null,
});
