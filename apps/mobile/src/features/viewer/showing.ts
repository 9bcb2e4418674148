/** What the viewer shows of an item. */
import type { TimelineItem } from '@hearthroll/client';
import {
  LARGE_PICTURE_PIXELS,
  PREVIEW_SHORT_EDGE_PX,
  type Asset,
  type Rendition,
} from '@hearthroll/contracts';
import { i18n } from '../../i18n';
import type { Size } from './geometry';

/** Decoded, this is a quarter of a gigabyte: an iPhone's largest panorama. */
const MAX_FULL_PIXELS = 65_000_000;
const MAX_ANIMATION_BYTES = 50_000_000;
const MAX_ANIMATION_PIXELS = 4_000_000;

export function pixelsOf(asset: Asset | null | undefined): Size | null {
  return asset?.width && asset.height ? { width: asset.width, height: asset.height } : null;
}

export function hasPicture({ asset, local }: TimelineItem): boolean {
  return asset?.pictureState === 'ready' || (local !== null && asset?.pictureState !== 'failed');
}

/** Whether to show the file itself, since it may move. A camera's WebP is a still. */
export function mayBeAnimated(asset: Asset): boolean {
  const { mimeType, exif, width, height } = asset;
  return (
    (mimeType === 'image/gif' || (mimeType === 'image/webp' && exif.make === null)) &&
    (asset.currentVersionId === asset.originalVersionId || Boolean(asset.edit)) &&
    asset.byteSize <= MAX_ANIMATION_BYTES &&
    (width ?? 0) * (height ?? 0) <= MAX_ANIMATION_PIXELS
  );
}

/** The sharpest rendition that the system can draw; null where the preview has every pixel. */
export function closeUpRendition({ width, height }: Size, system: string): Rendition | null {
  if (Math.min(width, height) <= PREVIEW_SHORT_EDGE_PX) return null;
  // Android ends an app that draws a bitmap of more than 100 MiB.
  const limit = system === 'android' ? LARGE_PICTURE_PIXELS : MAX_FULL_PIXELS;
  return width * height > limit ? 'large' : 'full';
}

/** Why an item has no picture, and what that means for its file. */
export function explainNoPicture({ asset }: TimelineItem): { title: string; message: string } {
  const { t } = i18n;
  if (!asset) return { title: t('viewer.noPicture.title'), message: t('viewer.noPicture.onPhone') };
  if (asset.pictureState === 'pending') {
    return { title: t('viewer.noPicture.pendingTitle'), message: t('viewer.noPicture.pending') };
  }
  const reason = t(`pictures.problem.${asset.pictureProblem ?? 'UNKNOWN_FORMAT'}`);
  return { title: t('viewer.noPicture.title'), message: t('viewer.noPicture.kept', { reason }) };
}
