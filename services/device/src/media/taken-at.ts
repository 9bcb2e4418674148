import {
  DAY_MS,
  EARLIEST_YEAR,
  LATEST_YEAR,
  MINUTE_MS,
  type DateHints,
} from '@hearthroll/contracts';
import { clamp } from 'es-toolkit';
import { DateTime, FixedOffsetZone, IANAZone, type Zone } from 'luxon';
import { timeInName } from './name-time';
import { parseOffset, type Timestamp } from './timestamp';
import type { MediaReport, TakenAt } from './types';

/** Within those years in every zone. */
const EARLIEST_MS = Date.UTC(EARLIEST_YEAR, 0, 2);
const LATEST_MS = Date.UTC(LATEST_YEAR, 11, 30);

/** Generous, because a board with no battery runs behind until it reaches a time server. */
const MAX_AHEAD_MS = 365 * DAY_MS;

/** What QuickTime, Unix and FAT show for a time that was never set. */
const ZERO_TIMES_MS = [Date.UTC(1904, 0), 0, Date.UTC(1980, 0)];

/** What a file says of when it was taken. */
export interface FileDates {
  /** Best first. */
  times: Timestamp[];
  /** The IANA zone of its coordinates. */
  placeZone: string | null;
}

export function isPlausible({ clockMs, clock }: Timestamp, nowMs: number): boolean {
  // A zero that went through a zone is hours off. A local 1 January may be the date of a scan.
  const isZero =
    clock === 'utc'
      ? ZERO_TIMES_MS.some((zeroMs) => Math.abs(clockMs - zeroMs) < DAY_MS)
      : ZERO_TIMES_MS.includes(clockMs);
  return !isZero && clockMs >= EARLIEST_MS && clockMs <= Math.min(nowMs + MAX_AHEAD_MS, LATEST_MS);
}

/** Holds only real zones, by lower-case name, so that senders cannot make it grow. */
const namedZones = new Map<string, Zone>();

export function parseZone(text: string | null | undefined): Zone | undefined {
  if (!text) return undefined;
  const offset = parseOffset(text);
  if (offset !== null) return FixedOffsetZone.instance(offset);
  const name = text.trim().toLowerCase();
  if (!namedZones.has(name) && IANAZone.isValidZone(name)) {
    namedZones.set(name, IANAZone.create(name));
  }
  return namedZones.get(name);
}

/** The first of these that names a zone or has an offset, or else UTC. */
export function firstZoneOf(...sources: (Timestamp | string | null | undefined)[]): Zone {
  for (const source of sources) {
    if (typeof source === 'string') {
      const zone = parseZone(source);
      if (zone) return zone;
    } else if (typeof source?.clock === 'number') return FixedOffsetZone.instance(source.clock);
  }
  return FixedOffsetZone.utcInstance;
}

/** A time that has an offset of its own keeps it. */
export function inZone({ clockMs, clock }: Timestamp, zone: Zone): TakenAt {
  // Before standard time, zones were not whole minutes from UTC.
  const whole = (minutes: number) => Math.round(minutes) || 0;
  if (clock === 'utc') return { epochMs: clockMs, offsetMinutes: whole(zone.offset(clockMs)) };
  const shown = DateTime.fromMillis(clockMs, { zone: 'utc', locale: 'en' });
  const offsetMinutes =
    clock === 'local' ? whole(shown.setZone(zone, { keepLocalTime: true }).offset) : clock;
  return { epochMs: clockMs - offsetMinutes * MINUTE_MS, offsetMinutes };
}

export const timestampOf = ({ epochMs, offsetMinutes }: TakenAt): Timestamp => ({
  clockMs: epochMs + offsetMinutes * MINUTE_MS,
  clock: offsetMinutes,
});

export function formatTakenAt({ epochMs, offsetMinutes }: TakenAt): string {
  const clock = new Date(epochMs + offsetMinutes * MINUTE_MS);
  // `Z` would say that the place's offset is not known.
  const offset = FixedOffsetZone.instance(offsetMinutes).formatOffset(epochMs, 'short');
  return clock.toISOString().replace(/(\.000)?Z$/, offset);
}

const instant = (epochMs = NaN): Timestamp => ({ clockMs: Math.round(epochMs), clock: 'utc' });

/**
 * The date is the first of: the file's, the phone's library's, the name's, the file time, now.
 * The zone is the first of: the file's, that of its coordinates, the sender's, UTC.
 */
export function dateOf(
  file: FileDates,
  hints: DateHints,
  nowMs: number,
): Pick<MediaReport, 'takenAt' | 'dating'> {
  const zone = firstZoneOf(file.placeZone, hints.timeZone);
  const firstOf = (...times: (Timestamp | null)[]) =>
    times.find((candidate) => candidate && isPlausible(candidate, nowMs));
  const dayOf = (time: Timestamp) => Math.floor(timestampOf(inZone(time, zone)).clockMs / DAY_MS);

  function guess(): Timestamp {
    const nameTime = timeInName(hints.filename);
    const named = firstOf(nameTime);
    const modified = firstOf(instant(hints.fileTimeMs));
    if (nameTime?.dayOnly && named && modified && dayOf(named) === dayOf(modified)) return modified;
    return named ?? modified ?? instant(clamp(nowMs, EARLIEST_MS, LATEST_MS));
  }

  const captured = firstOf(...file.times);
  const time = captured ?? firstOf(instant(hints.libraryTimeMs)) ?? guess();
  return { takenAt: inZone(time, zone), dating: { time, isInFile: Boolean(captured) } };
}

/** The date to show until the file has been read. */
export function guessTakenAt(hints: DateHints, nowMs: number): TakenAt {
  return dateOf({ times: [], placeZone: null }, hints, nowMs).takenAt;
}
