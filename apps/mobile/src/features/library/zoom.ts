import { sizes } from '@hearthroll/design-tokens';
import { minBy } from 'es-toolkit';
import { tileSizeFor } from './layout';

/** Gives three columns on every phone from 320 to 430 points wide. */
export const USUAL_TILE_SIZE = 112;
const MAX_TILE_SIZE = 260;
const COLUMN_STEPS = [2, 3, 4, 5, 7, 9, 12];

/** The column counts whose tiles are big enough to tap, and small enough to stay sharp. */
export function columnChoices(width: number): number[] {
  return COLUMN_STEPS.filter((columns) => {
    const size = tileSizeFor(width, columns);
    return size >= sizes.touchTarget && size <= MAX_TILE_SIZE;
  });
}

export function columnsFor(width: number, wantedTileSize: number): number {
  const misfit = (columns: number) =>
    Math.abs(Math.log(tileSizeFor(width, columns) / wantedTileSize));
  return minBy(columnChoices(width), misfit) ?? 1;
}

/** The next larger or smaller tile size, if there is one. */
export function steppedTileSize(
  { width, columns }: { width: number; columns: number },
  step: 'larger' | 'smaller',
): number | undefined {
  const choices = columnChoices(width);
  const next = choices[choices.indexOf(columns) + (step === 'larger' ? -1 : 1)];
  return next && tileSizeFor(width, next);
}
