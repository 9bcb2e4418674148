import { clamp } from 'es-toolkit';
import { lastAbove, type GridLayout } from './layout';

/** A month on the scrubber's rail, where `top` runs from 0 to 1. */
export interface RailStop {
  month: string;
  top: number;
}

/**
 * Half of the rail is shared out by height and half equally, so that a month of three photos can
 * be reached beside one of three thousand.
 */
export function railStops({ months, height, headerHeight }: GridLayout): RailStop[] {
  return months.map(({ month, top }, position) => ({
    month,
    top: ((top - headerHeight) / (height - headerHeight) + position / months.length) / 2,
  }));
}

export function railFractionAt(layout: GridLayout, stops: RailStop[], y: number): number {
  return translate(y, [layout.months, layout.height], [stops, 1]);
}

export function heightAtRail(layout: GridLayout, stops: RailStop[], fraction: number): number {
  return fraction <= 0 ? 0 : translate(fraction, [stops, 1], [layout.months, layout.height]);
}

/** The years to print beside the rail, each where it begins, leaving out any that would collide. */
export function yearMarks(stops: RailStop[], minGap: number): { year: string; top: number }[] {
  const marks: { year: string; top: number }[] = [];
  stops.forEach(({ month, top }, position) => {
    const year = month.slice(0, 4);
    const hasRoom = top - (marks.at(-1)?.top ?? -Infinity) >= minGap;
    if (hasRoom && !stops[position - 1]?.month.startsWith(year)) marks.push({ year, top });
  });
  return marks;
}

type Scale = [marks: { top: number }[], end: number];

function translate(value: number, from: Scale, to: Scale): number {
  const position = lastAbove(from[0], value);
  const stretch = ([marks, end]: Scale) => {
    const top = marks[position]?.top ?? 0;
    return { top, length: (marks[position + 1]?.top ?? end) - top };
  };
  const [source, target] = [stretch(from), stretch(to)];
  return target.top + clamp((value - source.top) / source.length || 0, 0, 1) * target.length;
}
