import { z } from 'zod';
import { HearthrollError } from './errors';

export const MIN_TRIM_MS = 1000;
/** A `filmstrip` is this many square frames side by side, evenly spread over the video. */
export const FILMSTRIP_FRAMES = 8;

/** What sums of fractions may be off by. */
const SLACK = 1e-6;

/** Fractions of the picture as it shows after `rotate`, from its top left corner. */
const cropSchema = z.strictObject({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });
export type Crop = z.infer<typeof cropSchema>;
export const WHOLE_PICTURE: Crop = { x: 0, y: 0, w: 1, h: 1 };

/** All that separates a version from its base: edits replace each other, and never add up. */
export const editSchema = z.strictObject({
  /** Clockwise, from upright. */
  rotate: z.literal([0, 90, 180, 270]).optional(),
  crop: cropSchema.nullish(),
  trimStartMs: z.int().nullish(),
  trimEndMs: z.int().nullish(),
  /** The file names no place. Left out of a request, it stays as it is; `false` undoes it. */
  withoutLocation: z.boolean().optional(),
});
export type Edit = z.infer<typeof editSchema>;
export type Rotation = NonNullable<Edit['rotate']>;

/** Whether a saved edit does more than remove the location. */
export const changesPicture = (edit: Edit | null): boolean =>
  Boolean(edit?.rotate || edit?.crop || edit?.trimEndMs);

export interface Trim {
  trimStartMs: number;
  trimEndMs: number;
}

interface Size {
  width: number;
  height: number;
}

export function sizeAfterTurn({ width, height }: Size, rotate: Rotation = 0): Size {
  return rotate % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** The pixels that an edit keeps of an upright picture of this size, once that is turned. */
export function keptPixels({ rotate, crop }: Edit, upright: Size) {
  const size = sizeAfterTurn(upright, rotate);
  const { x, y, w, h } = crop ?? WHOLE_PICTURE;
  const span = (start: number, length: number, edge: number) => {
    const pixels = Math.min(Math.round(length * edge), edge);
    if (start < -SLACK || start + length > 1 + SLACK || pixels < 1) {
      throw new HearthrollError(
        'CROP_INVALID',
        'A crop must lie inside the picture, in fractions from 0 to 1, and keep at least one pixel.',
      );
    }
    return [Math.max(0, Math.min(Math.round(start * edge), edge - pixels)), pixels] as const;
  };
  const [left, width] = span(x, w, size.width);
  const [top, height] = span(y, h, size.height);
  return { left, top, width, height };
}

/** An edit's start and end, which default to the video's own. */
export function trimOf(edit: Edit, durationMs: number): Trim {
  const trimStartMs = edit.trimStartMs ?? 0;
  const trimEndMs = edit.trimEndMs ?? durationMs;
  if (trimStartMs < 0 || trimEndMs > durationMs || trimEndMs - trimStartMs < MIN_TRIM_MS) {
    throw new HearthrollError(
      'TRIM_INVALID',
      `A trim must lie between 0 and ${durationMs} ms, and last at least ${MIN_TRIM_MS} ms.`,
      { durationMs },
    );
  }
  return { trimStartMs, trimEndMs };
}

/** The keyframe nearest to a trim's start, of those that leave it long enough. */
export function snapStart({ trimStartMs, trimEndMs }: Trim, keyframesMs: number[]): number {
  const distance = (timeMs: number) => Math.abs(timeMs - trimStartMs);
  return keyframesMs
    .filter((timeMs) => timeMs <= trimEndMs - MIN_TRIM_MS)
    .reduce((best, timeMs) => (distance(timeMs) <= distance(best) ? timeMs : best), 0);
}
