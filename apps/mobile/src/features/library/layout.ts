/** Where everything in the grid lies, worked out from day counts alone. Lengths are in points. */
import type { TimelineDay } from '@hearthroll/client';
import { sizes, spacing, typeScale } from '@hearthroll/design-tokens';
import { clamp } from 'es-toolkit';
import sortedLastIndexBy from 'es-toolkit/compat/sortedLastIndexBy';

const TILE_GAP = spacing.hair;
export const GRID_GUTTER = spacing.gutter;
/** Headings have a fixed height, so their text may grow only this much. */
export const MAX_HEADING_SCALE = 1.7;

export interface GridShape {
  width: number;
  columns: number;
  fontScale: number;
  /** The height of whatever scrolls above the first month. */
  headerHeight: number;
}

interface PlacedDay extends TimelineDay {
  column: number;
}

/** One line of day headings with its tiles: a single day, or small days side by side. */
interface Band {
  top: number;
  tilesTop: number;
  start: number;
  opensMonth: MonthMark | null;
  days: PlacedDay[];
}

export interface MonthMark {
  /** `2023-12` */
  month: string;
  top: number;
  /** The position of its first item in the whole timeline. */
  start: number;
}

export interface GridLayout extends GridShape {
  tileSize: number;
  /** From one tile's edge to the next one's. */
  pitch: number;
  monthHeight: number;
  dayHeight: number;
  height: number;
  bands: Band[];
  months: MonthMark[];
}

export interface Point {
  x: number;
  y: number;
}

export interface GridWindow {
  months: MonthMark[];
  days: (TimelineDay & Point & { width: number })[];
  tiles: (Point & { index: number })[];
}

export function tileSizeFor(width: number, columns: number): number {
  return (width - 2 * GRID_GUTTER + TILE_GAP) / columns - TILE_GAP;
}

export function layOut(days: TimelineDay[], shape: GridShape): GridLayout {
  const { columns } = shape;
  const tileSize = tileSizeFor(shape.width, columns);
  const pitch = tileSize + TILE_GAP;
  const textScale = clamp(shape.fontScale, 1, MAX_HEADING_SCALE);
  const monthHeight = Math.ceil(typeScale.section.lineHeight * textScale) + spacing.gutter;
  const dayHeight = Math.ceil(sizes.touchTarget + typeScale.row.lineHeight * (textScale - 1));

  const bands: Band[] = [];
  const months: MonthMark[] = [];
  let height = shape.headerHeight;
  let column = 0;
  for (const { day, count, start } of days) {
    const month = day.slice(0, 7);
    const opensMonth = month === months.at(-1)?.month ? null : { month, top: height, start };
    if (opensMonth) months.push(opensMonth);
    if (opensMonth || column + count > columns) {
      const tilesTop = height + (opensMonth ? monthHeight : 0) + dayHeight;
      bands.push({ top: height, tilesTop, start, opensMonth, days: [] });
      height = tilesTop + Math.ceil(count / columns) * pitch;
      column = 0;
    }
    bands.at(-1)?.days.push({ day, count, start, column });
    column += count;
  }
  return { ...shape, tileSize, pitch, monthHeight, dayHeight, height, bands, months };
}

/** The headings and tiles that lie between two heights, and a heading more at either end. */
export function windowOf(layout: GridLayout, top: number, bottom: number): GridWindow {
  const { bands, columns, pitch } = layout;
  const found: GridWindow = { months: [], days: [], tiles: [] };
  for (const band of bands.slice(lastAbove(bands, top), lastAbove(bands, bottom) + 1)) {
    if (band.opensMonth) found.months.push(band.opensMonth);
    const firstRow = Math.max(0, Math.floor((top - band.tilesTop) / pitch));
    const endRow = Math.ceil((bottom - band.tilesTop) / pitch);

    band.days.forEach(({ column, ...day }, position) => {
      const span = (band.days[position + 1]?.column ?? columns) - column;
      const x = GRID_GUTTER + column * pitch;
      found.days.push({ ...day, x, y: band.tilesTop - layout.dayHeight, width: span * pitch });
      for (let at = firstRow * columns; at < Math.min(day.count, endRow * columns); at++) {
        found.tiles.push({ index: day.start + at, ...cornerIn(layout, band, day.start + at) });
      }
    });
  }
  return found;
}

/** The top left corner of the tile at this position in the timeline. */
export function cornerOf(layout: GridLayout, index: number): Point {
  const { bands } = layout;
  const band = bands[sortedLastIndexBy<{ start: number }>(bands, { start: index }, 'start') - 1];
  return band ? cornerIn(layout, band, index) : { x: 0, y: 0 };
}

/** The tile under a point, or else the nearest one in its row or under its heading. */
export function indexNear(layout: GridLayout, { x, y }: Point): number | undefined {
  const { bands, columns, pitch } = layout;
  const band = bands[lastAbove(bands, y)];
  const lastDay = band?.days.at(-1);
  if (!band || !lastDay) return undefined;
  const row = Math.max(0, Math.floor((y - band.tilesTop) / pitch));
  const column = clamp(Math.floor((x - GRID_GUTTER) / pitch), 0, columns - 1);
  return Math.min(band.start + row * columns + column, lastDay.start + lastDay.count - 1);
}

export function indexAt(layout: GridLayout, point: Point): number | undefined {
  const index = indexNear(layout, point);
  if (index === undefined) return undefined;
  const corner = cornerOf(layout, index);
  const offsets = [point.x - corner.x, point.y - corner.y];
  return offsets.every((offset) => offset >= 0 && offset <= layout.pitch) ? index : undefined;
}

/** The position of the last entry that begins at or above a height, or else of the first. */
export function lastAbove(entries: { top: number }[], y: number): number {
  return Math.max(0, sortedLastIndexBy(entries, { top: y }, 'top') - 1);
}

function cornerIn({ columns, pitch }: GridLayout, band: Band, index: number): Point {
  const cell = index - band.start;
  return {
    x: GRID_GUTTER + (cell % columns) * pitch,
    y: band.tilesTop + Math.floor(cell / columns) * pitch,
  };
}
