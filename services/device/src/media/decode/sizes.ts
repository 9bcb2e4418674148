import { PREVIEW_SHORT_EDGE_PX, THUMBNAIL_SHORT_EDGE_PX } from '@hearthroll/contracts';

export interface Size {
  width: number;
  height: number;
}

/** The most that a picture may measure. */
export interface Target {
  shortEdgePx?: number;
  longEdgePx: number;
  pixels?: number;
}

const MAX_JPEG_EDGE_PX = 65_500;
const MAX_WEBP_EDGE_PX = 16_383;

export const fullTarget = (pixels?: number): Target => ({ longEdgePx: MAX_JPEG_EDGE_PX, pixels });
export const PREVIEW: Target = { shortEdgePx: PREVIEW_SHORT_EDGE_PX, longEdgePx: MAX_JPEG_EDGE_PX };
export const THUMBNAIL: Target = {
  shortEdgePx: THUMBNAIL_SHORT_EDGE_PX,
  longEdgePx: MAX_WEBP_EDGE_PX,
};
export const THUMB_HASH: Target = { longEdgePx: 32 };

export const shortEdge = ({ width, height }: Size) => Math.min(width, height);
export const turned = ({ width, height }: Size): Size => ({ width: height, height: width });

/** Keeps the shape and never enlarges. */
export function sizeFor(
  { shortEdgePx = Infinity, longEdgePx, pixels = Infinity }: Target,
  size: Size,
) {
  const { width, height } = size;
  const byEdges = Math.min(1, shortEdgePx / shortEdge(size), longEdgePx / Math.max(width, height));
  const byArea = Math.sqrt(pixels / (width * height));
  const scaled = (edge: number) =>
    Math.max(1, Math.min(Math.round(edge * byEdges), Math.floor(edge * byArea)));
  return { width: scaled(width), height: scaled(height), fit: 'fill' } as const;
}
