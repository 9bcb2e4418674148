/** All of this goes by the clock where a photo was taken, which is what the timeline shows. */
import { type Asset, type Correction, EARLIEST_YEAR, LATEST_YEAR } from '@hearthroll/contracts';
import { sortBy } from 'es-toolkit';

type Dated = Pick<Asset, 'id' | 'takenAt'>;

export interface NewDate {
  /** `2019-07-14T15:00`, for the earliest of the assets. */
  minute: string;
  /** Whether the others move by as much as that one, or all get its time. */
  spread: 'shift' | 'same';
  /** An IANA name. Without one, the offsets stay. */
  timeZone?: string;
}

const OFFSET_CHARS = '+00:00'.length;

const offsetOf = (takenAt: string) => takenAt.slice(-OFFSET_CHARS);
const clockMsOf = ({ takenAt }: Dated) => Date.parse(`${takenAt.slice(0, -OFFSET_CHARS)}Z`);
const startMsOf = (minute: string) => Date.parse(`${minute}:00Z`);

export const minuteOf = (takenAt: string): string => takenAt.slice(0, '2019-07-14T15:00'.length);

export function earliestFirst<Item extends Dated>(assets: Item[]): Item[] {
  const timed = assets.map((asset) => ({ asset, clockMs: clockMsOf(asset), id: asset.id }));
  return sortBy(timed, ['clockMs', 'id']).map(({ asset }) => asset);
}

export const shiftMsOf = (earliest: Dated, minute: string): number =>
  startMsOf(minute) - startMsOf(minuteOf(earliest.takenAt));

/** Null if a date would fall outside the years that the device keeps. */
export function redate(
  assets: Dated[],
  { minute, spread, timeZone }: NewDate,
): Correction[] | null {
  const ordered = earliestFirst(assets);
  const [earliest] = ordered;
  if (!earliest) return [];
  const shiftMs = shiftMsOf(earliest, minute);
  const corrections = [];
  for (const [position, asset] of ordered.entries()) {
    // A millisecond apart, scans that are given one time keep their order.
    const clockMs = spread === 'shift' ? clockMsOf(asset) + shiftMs : startMsOf(minute) + position;
    const clock = new Date(clockMs);
    const year = clock.getUTCFullYear();
    if (!(year >= EARLIEST_YEAR && year <= LATEST_YEAR)) return null;
    const offset = timeZone ? '' : offsetOf((spread === 'shift' ? asset : earliest).takenAt);
    const takenAt = clock.toISOString().replace('Z', offset);
    corrections.push({ assetId: asset.id, takenAt, timeZone });
  }
  return corrections;
}

export const originalDates = (assets: Asset[]): Correction[] =>
  assets.map(({ id }) => ({ assetId: id, reset: ['takenAt'] }));

/** Gives the assets the dates that these records of them have, to undo a change made since. */
export const datesAsIn = (assets: Asset[]): Correction[] =>
  assets.flatMap((asset) =>
    asset.uncorrected.takenAt
      ? { assetId: asset.id, takenAt: asset.takenAt }
      : originalDates([asset]),
  );
