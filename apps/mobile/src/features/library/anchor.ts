import { dayAt, type Library } from '@hearthroll/client';
import { cornerOf, type GridLayout } from './layout';

/** A tile that someone is looking at, and how far below the grid's upper edge its middle lies. */
export interface Anchor {
  key: string | undefined;
  day: string;
  positionInDay: number;
  depth: number;
}

type Timeline = Pick<Library, 'state' | 'itemAt' | 'indexOf'>;

const middleOf = (layout: GridLayout, index: number) =>
  cornerOf(layout, index).y + layout.pitch / 2;

export function anchorsAt(
  library: Timeline,
  layout: GridLayout,
  offset: number,
  indexes: number[],
): Anchor[] {
  const { days } = library.state.getState();
  return indexes.flatMap((index) => {
    const day = dayAt(days, index);
    if (!day) return [];
    return {
      key: library.itemAt(index)?.key,
      day: day.day,
      positionInDay: index - day.start,
      depth: middleOf(layout, index) - offset,
    };
  });
}

/**
 * The scroll offset that keeps the first surviving anchor where it was. A photo that has moved to
 * another day is not followed; if none is left, its place in its day, or the next day, stands in.
 */
export function offsetKeeping(
  library: Timeline,
  layout: GridLayout,
  anchors: Anchor[],
): number | undefined {
  const { days } = library.state.getState();
  for (const { key, day, depth } of anchors) {
    const index = key === undefined ? -1 : library.indexOf(key);
    if (dayAt(days, index)?.day === day) return middleOf(layout, index) - depth;
  }

  const [anchor] = anchors;
  const nearest = anchor && days.find(({ day }) => day <= anchor.day);
  if (!nearest) return undefined;
  const position = nearest.day === anchor.day ? anchor.positionInDay : 0;
  return middleOf(layout, nearest.start + Math.min(position, nearest.count - 1)) - anchor.depth;
}
