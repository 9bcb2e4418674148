/** The crop frame's rules. Crops and distances are fractions of the turned picture. */
import type { Crop } from '@hearthroll/contracts';
import { clamp } from 'es-toolkit';
import { fitWithin, type Size } from '../viewer/geometry';

/** The stage closes in on a crop until it takes this share, which leaves room to widen it again. */
const CLOSE_UP_SHARE = 0.62;
const MAX_ZOOM = 6;

/** Which side of the frame a handle moves, on each axis: the near one, neither, or the far one. */
export interface Grip {
  x: -1 | 0 | 1;
  y: -1 | 0 | 1;
}

interface Point {
  x: number;
  y: number;
}

interface CropRules {
  picture: Size;
  least: Pick<Crop, 'w' | 'h'>;
  keepsShape: boolean;
}

export const isSameCrop = (a: Crop, b: Crop) =>
  (['x', 'y', 'w', 'h'] as const).every((key) => Math.abs(a[key] - b[key]) < 1e-6);

export function moveCrop(crop: Crop, by: Point): Crop {
  return {
    ...crop,
    x: clamp(crop.x + by.x, 0, 1 - crop.w),
    y: clamp(crop.y + by.y, 0, 1 - crop.h),
  };
}

/** The opposite side stays where it is. Along an edge's own axis the frame grows from its middle. */
export function resizeCrop(crop: Crop, grip: Grip, by: Point, rules: CropRules): Crop {
  const room = (side: number, start: number, length: number) =>
    side === 0 ? 1 : side < 0 ? start + length : 1 - start;
  const most = { w: room(grip.x, crop.x, crop.w), h: room(grip.y, crop.y, crop.h) };
  const least = {
    w: clamp(rules.least.w, 1 / rules.picture.width, crop.w),
    h: clamp(rules.least.h, 1 / rules.picture.height, crop.h),
  };
  const wanted = { w: crop.w + grip.x * by.x, h: crop.h + grip.y * by.y };

  const growth = (wanted.w / crop.w + wanted.h / crop.h - 2) / (grip.x && grip.y ? 2 : 1);
  const scale = clamp(
    1 + growth,
    Math.max(least.w / crop.w, least.h / crop.h),
    Math.min(most.w / crop.w, most.h / crop.h),
  );
  const w = rules.keepsShape ? crop.w * scale : clamp(wanted.w, least.w, most.w);
  const h = rules.keepsShape ? crop.h * scale : clamp(wanted.h, least.h, most.h);
  const shift = { x: ((crop.w - w) * (1 - grip.x)) / 2, y: ((crop.h - h) * (1 - grip.y)) / 2 };
  return moveCrop({ ...crop, w, h }, shift);
}

/** The same part of the picture after a quarter turn clockwise. */
export const turnCrop = ({ x, y, w, h }: Crop): Crop => ({ x: 1 - y - h, y: x, w: h, h: w });

/** Width over height, in pixels. */
export const ratioOf = ({ w, h }: Crop, picture: Size) =>
  (w * picture.width) / (h * picture.height);

/** Around the same middle, and as large as before where the picture has room for that. */
export function reshapeCrop(crop: Crop, ratio: number, picture: Size): Crop {
  const longEdge = Math.max(crop.w * picture.width, crop.h * picture.height);
  const { width, height } = fitWithin(
    { width: ratio, height: 1 },
    { width: Math.min(longEdge, picture.width), height: Math.min(longEdge, picture.height) },
  );
  const [w, h] = [Math.max(1, width) / picture.width, Math.max(1, height) / picture.height];
  return moveCrop({ ...crop, w, h }, { x: (crop.w - w) / 2, y: (crop.h - h) / 2 });
}

/** Where the picture lies on the stage: whole, or enlarged around a small crop. */
export function placePicture(picture: Size, stage: Size, focus: Crop) {
  const fitted = fitWithin(picture, stage);
  const filling = Math.min(
    stage.width / (fitted.width * focus.w),
    stage.height / (fitted.height * focus.h),
  );
  const zoom = clamp(CLOSE_UP_SHARE * filling, 1, MAX_ZOOM);
  const [width, height] = [fitted.width * zoom, fitted.height * zoom];
  const start = (length: number, space: number, middle: number) =>
    length <= space ? (space - length) / 2 : clamp(space / 2 - middle * length, space - length, 0);
  return {
    left: start(width, stage.width, focus.x + focus.w / 2),
    top: start(height, stage.height, focus.y + focus.h / 2),
    width,
    height,
    zoom,
  };
}
