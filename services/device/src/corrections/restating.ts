/** Most sidecars only repeat what their file says, and less exactly. These tell them from the rest. */
import { DAY_MS, MINUTE_MS } from '@hearthroll/contracts';
import type { Timestamp } from '../media/timestamp';

/** About 50 metres: more than any tool's rounding. */
const ROUNDING_DEGREES = 0.0005;

interface Point {
  lat: number;
  lon: number;
}

const instantOf = ({ clockMs, clock }: Timestamp) =>
  typeof clock === 'number' ? clockMs - clock * MINUTE_MS : NaN;

/** A time in UTC has been through a zone that was guessed. Noon or midnight stands for its day. */
export function restatesTime(sidecar: Timestamp, file: Timestamp): boolean {
  const isRough =
    sidecar.clock === 'utc' || file.clock === 'utc' || sidecar.clockMs % (DAY_MS / 2) === 0;
  return (
    Math.abs(sidecar.clockMs - file.clockMs) < (isRough ? DAY_MS : 1000) ||
    Math.abs(instantOf(sidecar) - instantOf(file)) < 1000
  );
}

export const restatesPoint = (sidecar: Point, file: Point) =>
  Math.hypot(sidecar.lat - file.lat, sidecar.lon - file.lon) < ROUNDING_DEGREES;
