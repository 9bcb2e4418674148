/** What a user and a sidecar have said of an asset. It is sealed beside what the file says. */
import {
  type Correction,
  EARLIEST_YEAR,
  HearthrollError,
  LATEST_YEAR,
} from '@hearthroll/contracts';
import { difference, isUndefined, omit, omitBy, union, uniqBy } from 'es-toolkit';
import { inZone, isPlausible, parseZone, timestampOf } from '../media/taken-at';
import { parseTimestamp, type Timestamp } from '../media/timestamp';
import type { NamedPoint } from '../places/place';

interface Layer {
  takenAt?: Timestamp;
  place?: NamedPoint | null;
  caption?: string;
}

type Overruling = Required<Pick<Layer, 'takenAt' | 'place'>>;

interface SidecarLayer extends Layer, Pick<Correction, 'overrules'> {
  /** Says that the mark has been set once, whatever became of it. */
  favourite?: true;
  /** What overruled before. It counts again if all that came later only repeats the file. */
  earlier?: { [Field in keyof Overruling]: Overruling[Field][] };
}

const MAX_EARLIER_VALUES = 8;

export interface Corrections {
  user?: Layer;
  sidecar?: SidecarLayer;
}

/** A correction whose time has been checked, and whose place has its name. */
export type Change = Layer & Pick<Correction, 'favourite' | 'overrules' | 'reset'>;

function refuse(message: string): never {
  throw new HearthrollError('BAD_REQUEST', message);
}

export function timeIn({ takenAt, timeZone }: Correction): Timestamp | undefined {
  if (!takenAt) return timeZone ? refuse('timeZone goes with takenAt.') : undefined;
  const time = parseTimestamp(takenAt) ?? refuse('takenAt is not in the calendar.');
  if (time.clock === 'local' && /[+-]\d\d:\d\d$/.test(takenAt)) {
    refuse('No time zone is more than 14 hours from UTC.');
  }
  if (!timeZone) return time;
  const zone = parseZone(timeZone) ?? refuse('timeZone is neither an IANA name nor an offset.');
  return timestampOf(inZone(time, zone));
}

export function withUserChange(before: Corrections, change: Change): Corrections {
  const { takenAt, place, caption, reset = [] } = change;
  const year = takenAt && new Date(takenAt.clockMs).getUTCFullYear();
  if (year !== undefined && (year < EARLIEST_YEAR || year > LATEST_YEAR)) {
    refuse(`A date must lie in the years ${EARLIEST_YEAR} to ${LATEST_YEAR}.`);
  }
  const given = omitBy({ takenAt, place, caption }, isUndefined);
  return { ...before, user: { ...omit(before.user ?? {}, reset), ...given } };
}

/** The values with which sidecars have overruled the file, the latest first. */
export function overrulingValues<Field extends keyof Overruling>(
  field: Field,
  sidecar: SidecarLayer = {},
): Overruling[Field][] {
  if (!sidecar.overrules?.includes(field)) return [];
  return [sidecar[field], ...(sidecar.earlier?.[field] ?? [])] as Overruling[Field][];
}

/** The upper one's values win, except that a guess never replaces a value that overrules. */
function overlaid(lower: SidecarLayer = {}, upper: SidecarLayer = {}): SidecarLayer {
  const [below, above] = [lower.overrules ?? [], upper.overrules ?? []];
  const overrules = union(below, above);
  function replaced<Field extends keyof Overruling>(field: Field) {
    const values = [...overrulingValues(field, upper), ...overrulingValues(field, lower)];
    return uniqBy(values, (value) => JSON.stringify(value)).slice(1, 1 + MAX_EARLIER_VALUES);
  }
  const earlier = { takenAt: replaced('takenAt'), place: replaced('place') };
  return {
    ...lower,
    ...omit(upper, difference(below, above)),
    overrules: overrules.length > 0 ? overrules : undefined,
    earlier: earlier.takenAt.length + earlier.place.length > 0 ? earlier : undefined,
  };
}

/** Where a tool has no value, it writes a zero date, 0/0 or an empty text. */
export function withSidecarChange(before: Corrections, change: Change, nowMs: number): Corrections {
  const { takenAt, place, overrules = [] } = change;
  const isRemoved = place === null && overrules.includes('place');
  const given = {
    takenAt: takenAt && isPlausible(takenAt, nowMs) ? takenAt : undefined,
    place: place?.lat || place?.lon || isRemoved ? place : undefined,
    caption: change.caption || undefined,
    favourite: change.favourite || undefined,
  };
  const sidecar = {
    ...omitBy(given, isUndefined),
    overrules: overrules.filter((field) => given[field] !== undefined),
  };
  return { ...before, sidecar: overlaid(before.sidecar, sidecar) };
}

/** Of two assets that become one. Where both have a value of one rank, the heir's stays. */
export const joined = (heir: Corrections, other: Corrections): Corrections => ({
  user: { ...other.user, ...heir.user },
  sidecar: overlaid(other.sidecar, heir.sidecar),
});
