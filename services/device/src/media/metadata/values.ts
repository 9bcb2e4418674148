import type { Exif } from '@hearthroll/contracts';
import zoneAt from '@photostructure/tz-lookup';
import { round } from 'es-toolkit';
import type { Facts } from '../job';

const MAX_TEXT_CHARS = 120;
const MAX_INT4 = 2 ** 31 - 1;

/** What cameras write when they do not know, as with a manual lens. */
const NO_VALUE = /^(-*|n\/a|none|unknown.*|0(\.0)? ?mm.*|0|65535)$/i;

/** One short, printable line. */
export function cleanText(value: unknown): string | null {
  if (typeof value !== 'string' && typeof value !== 'number') return null;
  const [terminated = ''] = String(value).split('\0', 1);
  const text = terminated
    .trim()
    .slice(0, MAX_TEXT_CHARS)
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cc}\p{Cf}\p{Cs}\uFFFD]/gu, '')
    .trim();
  return NO_VALUE.test(text) ? null : text;
}

/** A number above zero that PostgreSQL's `integer` has room for. */
export function positive(value: unknown, decimals = 0): number | null {
  const number = round(Number.parseFloat(String(value)), decimals);
  return number > 0 && number <= MAX_INT4 ? number : null;
}

function exposureText(value: unknown): string | null {
  const seconds = positive(value, 9);
  if (seconds === null) return null;
  return seconds < 0.29 ? `1/${Math.round(1 / seconds)}` : String(round(seconds, 1));
}

/** `exposure` is in seconds. */
export function cameraDetails(values: Partial<Record<keyof Exif, unknown>>): Exif {
  return {
    make: cleanText(values.make),
    model: cleanText(values.model),
    lens: cleanText(values.lens),
    exposure: exposureText(values.exposure),
    fNumber: positive(values.fNumber, 2),
    iso: positive(values.iso),
    focalMm: positive(values.focalMm, 2),
  };
}

/** Null for 0/0, which is what a receiver without a fix writes. */
export function placeAt(
  latitude: unknown,
  longitude: unknown,
): Pick<Facts, 'lat' | 'lon' | 'placeZone'> | null {
  const degrees = (value: unknown) => round(Number.parseFloat(String(value)), 7);
  const [lat, lon] = [degrees(latitude), degrees(longitude)];
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isOnEarth && (lat || lon) ? { lat, lon, placeZone: zoneAt(lat, lon) } : null;
}
