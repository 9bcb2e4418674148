/** MP4's run-length tables. They stay in runs, as plain sound has 48,000 samples a second. */
import { sumBy } from 'es-toolkit';

export interface Run {
  count: number;
  value: number;
}

/** Samples by their place from 0, up to and not including `to`. */
export interface Span {
  from: number;
  to: number;
}

export const overlap = (a: Span, b: Span): Span => ({
  from: Math.max(a.from, b.from),
  to: Math.min(a.to, b.to),
});

export const lengthOf = ({ from, to }: Span) => to - from;
export const totalOf = (runs: Run[]) => sumBy(runs, ({ count, value }) => count * value);

export function sliceRuns(runs: Run[], ...spans: Span[]): Run[] {
  return spans.flatMap((span) => {
    let from = 0;
    return runs.flatMap(({ count, value }) => {
      const shared = lengthOf(overlap(span, { from, to: (from += count) }));
      return shared > 0 ? [{ count: shared, value }] : [];
    });
  });
}

export const totalBefore = (runs: Run[], to: number) => totalOf(sliceRuns(runs, { from: 0, to }));

/** How many samples it takes for their values to add up to `total`; a fraction between two. */
export function countUpTo(runs: Run[], total: number): number {
  let samples = 0;
  let rest = Math.max(0, total);
  for (const { count, value } of runs) {
    if (rest < count * value) return samples + rest / value;
    samples += count;
    rest -= count * value;
  }
  return samples;
}

export function expandRuns(runs: Run[], length: number): Float64Array {
  const values = new Float64Array(length);
  let at = 0;
  for (const { count, value } of runs) values.fill(value, at, (at += count));
  return values;
}
