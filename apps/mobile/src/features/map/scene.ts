import type { Scheme } from '@hearthroll/design-tokens';
import { once, range } from 'es-toolkit';
import { project, TILE_POINTS, TILES_ACROSS, type Point } from './projection';
import bundled from './tiles.json';

const bodyByTile = once(() => bundled.bodyByTile.split(' ').map(Number));

function labelsIn(tile: number, corner: { left: number; top: number }) {
  const lines = (bundled.labelsByTile as Partial<Record<number, string>>)[tile]?.split('\n') ?? [];
  return lines.map((line) => {
    const [x, y, name = ''] = line.split('\t');
    return {
      name,
      left: corner.left + Number(x) * TILE_POINTS,
      top: corner.top + Number(y) * TILE_POINTS,
    };
  });
}

/** The tiles that fill a view with the point at its centre, and the towns that are named on them. */
export function sceneAround(point: Point, width: number, height: number, scheme: Scheme) {
  const centre = project(point);
  // Whole points, so that no seam shows between two tiles.
  const left = Math.round(centre.x * TILE_POINTS - width / 2);
  const top = Math.round(centre.y * TILE_POINTS - height / 2);
  const across = (start: number, length: number) =>
    range(Math.floor(start / TILE_POINTS), Math.ceil((start + length) / TILE_POINTS));

  return across(top, height).flatMap((y) =>
    across(left, width).map((column) => {
      const x = (column + TILES_ACROSS) % TILES_ACROSS;
      const tile = y * TILES_ACROSS + x;
      const corner = { left: column * TILE_POINTS - left, top: y * TILE_POINTS - top };
      const png = `${bundled.heads[scheme]}${bundled.bodies[bodyByTile()[tile] ?? 0]}`;
      return { x, y, png, corner, labels: labelsIn(tile, corner) };
    }),
  );
}
