import { compact, isNull, omitBy } from 'es-toolkit';
import { readRange } from '../decode/read-range';
import { NO_FACTS, type Facts, type Job } from '../job';
import { parseOffset, parseTimestamp, type Timestamp } from '../timestamp';
import { lensInMovie } from './apple';
import { MAX_BOX_HEADER_BYTES, MAX_BOXES, readBox } from './boxes';
import { readWithExiftool } from './exiftool';
import { isFromPhone } from './phone-clip';
import { cameraDetails, cleanText, placeAt } from './values';

const MAX_MOVIE_INDEX_BYTES = 16 * 1024 * 1024;
const STREAM_START_BYTES = 2 * 1024 * 1024;
const DESCRIBING_BOXES = ['ftyp', 'moov', 'uuid', 'meta', 'udta'];

/** An MP4 or QuickTime file without its footage, wherever in the file the rest is. */
export async function readMovieIndex(job: Job): Promise<Buffer> {
  const parts: Buffer[] = [];
  let room = MAX_MOVIE_INDEX_BYTES;
  for (let at = 0, count = 0; at < job.size && count < MAX_BOXES; count++) {
    const box = readBox(await readRange(job, at, MAX_BOX_HEADER_BYTES), job.size - at);
    if (!box || box.type === 'moof') break;
    if (DESCRIBING_BOXES.includes(box.type) && box.size <= room) {
      parts.push(await readRange(job, at, box.size));
      room -= box.size;
    }
    at += box.size;
  }
  return Buffer.concat(parts);
}

function inOffset(time: Timestamp | null, offsetMinutes: number | null): Timestamp | null {
  if (time?.clock !== 'utc' || offsetMinutes === null) return time;
  return { clockMs: time.clockMs + offsetMinutes * 60_000, clock: offsetMinutes };
}

/**
 * A phone says everything in the container's `tags`. Cameras and camcorders use blocks of their
 * own, or the picture stream itself, so for those ExifTool is started.
 */
export async function readVideoTags(
  job: Job,
  tags: Record<string, string>,
  index: Buffer | null,
): Promise<Facts> {
  const text = (name: string) => cleanText(tags[name]);
  const apple = (name: string) => text(`com.apple.quicktime.${name}`);

  const description = index ?? (await readRange(job, 0, STREAM_START_BYTES));
  const reading = isFromPhone(tags) ? null : await readWithExiftool(description).catch(() => null);
  const camera = reading?.facts ?? NO_FACTS;

  const location = apple('location.iso6709') ?? text('location') ?? '';
  const [, lat, lon] = /^([+-][\d.]+)([+-][\d.]+)/.exec(location) ?? [];
  const date = parseTimestamp(text('date'));
  const samsungOffset = parseOffset(text('com.samsung.android.utc_offset') ?? '');
  const phone = cameraDetails({
    make: apple('make') ?? text('com.android.manufacturer') ?? text('make'),
    model: apple('model') ?? text('com.android.model') ?? text('model'),
    lens: index && lensInMovie(index),
  });

  return {
    ...camera,
    ...placeAt(lat, lon),
    exif: { ...camera.exif, ...omitBy(phone, isNull) },
    times: compact([
      parseTimestamp(apple('creationdate')),
      ...camera.times,
      typeof date?.clock === 'number' && date,
      inOffset(parseTimestamp(text('creation_time')), samsungOffset),
      date,
    ]),
    contentId: apple('content.identifier'),
  };
}
