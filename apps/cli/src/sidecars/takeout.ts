/** Reads the JSON files of a Google Takeout. Their keys are English in every language. */
import { attempt, isPlainObject, mapKeys } from 'es-toolkit';
import { z } from 'zod';
import { decode } from './text';
import type { Sidecar } from './types';

/** The years 1 to 9999. */
const SECONDS = { min: -62_135_596_800, max: 253_402_300_799 };

const number = (min: number, max: number) =>
  z
    .union([z.number(), z.string().transform(Number)])
    .pipe(z.number().min(min).max(max))
    .optional();
const flag = z.union([z.boolean(), z.stringbool()]).optional();
const text = z.string().trim().optional();
const moment = z.object({ timestamp: number(SECONDS.min, SECONDS.max) }).optional();
const point = z.object({ latitude: number(-90, 90), longitude: number(-180, 180) }).optional();

const fileSchema = z.object({
  title: text,
  description: text,
  phototakentime: moment,
  creationtime: moment,
  geodata: point,
  geodataexif: point,
  favorited: flag,
  trashed: flag,
  albumdata: z.object({ title: text }).optional(),
});

export interface TakeoutSidecar extends Sidecar {
  /** When Google got the file. It is also the `time` of one in which Google found no date. */
  uploadedMs?: number;
  isTrashed?: boolean;
  /** For a file that describes its folder, and not a photo. Empty if the album has no title. */
  albumTitle?: string;
}

function tidy(_: string, value: unknown): unknown {
  return isPlainObject(value)
    ? mapKeys(value, (_, key) => String(key).toLowerCase())
    : (value ?? undefined);
}

function parse(content: string) {
  const [error, json] = attempt((): unknown => JSON.parse(content, tidy));
  if (error) throw new Error('It is not valid JSON.');
  const result = fileSchema.safeParse(json);
  if (result.success) return result.data;
  const key = result.error.issues[0]?.path.join('.');
  throw new Error(key ? `Its ${key} is not valid.` : 'It is not from Google Takeout.');
}

/** Google writes zeros where it has no time or place. */
export function readTakeoutJson(bytes: Uint8Array): TakeoutSidecar {
  const file = parse(decode(bytes));
  const { title, description, phototakentime: taken, creationtime: uploaded } = file;
  // The first is what Google Photos showed, which its user may have corrected.
  const [location] = [file.geodata, file.geodataexif].flatMap((each) => {
    const { latitude: lat, longitude: lon } = each ?? {};
    return lat !== undefined && lon !== undefined && (lat || lon) ? { lat, lon } : [];
  });
  const albumTitle = taken || uploaded ? undefined : (file.albumdata ?? file).title;
  return {
    ...(taken?.timestamp && { time: { kind: 'instant', epochMs: taken.timestamp * 1000 } }),
    ...(uploaded?.timestamp && { uploadedMs: uploaded.timestamp * 1000 }),
    ...(location && { location }),
    ...(description && { caption: description.replace(/\r\n?/g, '\n') }),
    ...(file.favorited && { favourite: true }),
    ...(file.trashed && { isTrashed: true }),
    ...(title && { fileName: title }),
    ...(albumTitle !== undefined && { albumTitle }),
  };
}
