import { PREVIEW_SHORT_EDGE_PX, THUMBNAIL_SHORT_EDGE_PX } from '@hearthroll/contracts';

export interface Size {
  width: number;
  height: number;
}

const MAX_JPEG_EDGE_PX = 65_500;
const MAX_WEBP_EDGE_PX = 16_383;

const EDGES_PX = {
  full: { short: Infinity, long: MAX_JPEG_EDGE_PX },
  preview: { short: PREVIEW_SHORT_EDGE_PX, long: MAX_JPEG_EDGE_PX },
  thumbnail: { short: THUMBNAIL_SHORT_EDGE_PX, long: MAX_WEBP_EDGE_PX },
  thumbHash: { short: Infinity, long: 48 },
};

/** What a file is decoded for. The smaller pictures come from the preview's pixels. */
export type Target = 'preview' | 'full';

/** Keeps the shape and never enlarges. */
export function sizeFor(use: keyof typeof EDGES_PX, { width, height }: Size) {
  const { short, long } = EDGES_PX[use];
  const scale = Math.min(1, short / Math.min(width, height), long / Math.max(width, height));
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height), fit: 'fill' } as const;
}

export const turned = ({ width, height }: Size): Size => ({ width: height, height: width });
