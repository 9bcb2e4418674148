import type { Asset } from '@hearthroll/contracts';
import { clamp, range } from 'es-toolkit';

/** In fractions of the mosaic. */
export interface Cell {
  x: number;
  y: number;
  width: number;
  height: number;
}

const TALLEST = 4 / 5;
const WIDEST = 2;

const row = (count: number, y: number, height: number): Cell[] =>
  range(count).map((index) => ({ x: index / count, y, width: 1 / count, height }));

const turned = ({ x, y, width, height }: Cell): Cell => ({
  x: y,
  y: x,
  width: height,
  height: width,
});

/** Up to five cells that fill a frame. The first picture leads, in a cell of its own shape. */
export function layOutMosaic(count: number, lead?: Pick<Asset, 'width' | 'height'>) {
  const shape = lead?.width && lead.height ? lead.width / lead.height : 4 / 3;
  if (count <= 1) return { aspectRatio: clamp(shape, TALLEST, WIDEST), cells: row(1, 0, 1) };
  if (count === 2) return { aspectRatio: shape < 1 ? 3 / 2 : 2, cells: row(2, 0, 1) };
  if (count > 4) return { aspectRatio: 6 / 5, cells: [...row(2, 0, 0.6), ...row(3, 0.6, 0.4)] };
  const cells = [...row(1, 0, 2 / 3), ...row(count - 1, 2 / 3, 1 / 3)];
  return { aspectRatio: 1, cells: shape < 1 ? cells.map(turned) : cells };
}
