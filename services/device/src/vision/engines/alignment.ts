import { meanBy, sumBy, zip } from 'es-toolkit';

export interface Point {
  x: number;
  y: number;
}

export const centreOf = (points: Point[]): Point => ({
  x: meanBy(points, ({ x }) => x),
  y: meanBy(points, ({ y }) => y),
});

const around = (centre: Point, points: Point[]) =>
  points.map(({ x, y }) => ({ x: x - centre.x, y: y - centre.y }));

/** The turn, scale and shift that best lay `from` on `to`, as the two rows of their matrix. */
export function bestFit(from: Point[], to: Point[]): number[] {
  const [origin, target] = [centreOf(from), centreOf(to)];
  const pairs = zip(around(origin, from), around(target, to));
  const spread = sumBy(pairs, ([p]) => p.x * p.x + p.y * p.y);
  const cos = sumBy(pairs, ([p, q]) => p.x * q.x + p.y * q.y) / spread;
  const sin = sumBy(pairs, ([p, q]) => p.x * q.y - p.y * q.x) / spread;
  return [
    [cos, -sin, target.x - cos * origin.x + sin * origin.y],
    [sin, cos, target.y - sin * origin.x - cos * origin.y],
  ].flat();
}
