/** What a phone's photo library works out for itself: a picture, a date and a length. */
import { readFile } from 'node:fs/promises';
import { execa } from 'execa';
import { ExifDateTime, ExifTool } from 'exiftool-vendored';
import decodeHeic from 'heic-decode';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import type { NewRollItem, RollItem } from './camera-roll';

const PICTURE_EDGE_PX = 1024;
const POSTER_TIMEOUT_MS = 20_000;
const fewAtOnce = pLimit(2);

async function decode({ kind, fileName }: RollItem, file: string): Promise<Sharp> {
  if (kind === 'video') {
    const { stdout } = await execa({ encoding: 'buffer', timeout: POSTER_TIMEOUT_MS })`ffmpeg
      -v error -protocol_whitelist file -i ${file} -frames:v 1 -f mjpeg -q:v 3 -`;
    return sharp(stdout);
  }
  if (/\.hei[cf]$/i.test(fileName)) {
    const { data, width, height } = await decodeHeic({ buffer: await readFile(file) });
    return sharp(data, { raw: { width, height, channels: 4 } });
  }
  return sharp(file).autoOrient();
}

/** A JPEG that a browser can show; null for RAW and damaged files. */
export function drawPicture(item: RollItem, file: string): Promise<Buffer | null> {
  return fewAtOnce(async () =>
    (await decode(item, file))
      .resize(PICTURE_EDGE_PX, PICTURE_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .jpeg()
      .toBuffer(),
  ).catch(() => null);
}

export async function readLibraryDetails(
  file: string,
): Promise<Pick<NewRollItem, 'libraryTimeMs' | 'durationMs'>> {
  const exiftool = new ExifTool({ maxProcs: 1 });
  try {
    const tags = await exiftool.read(file);
    const taken = tags.DateTimeOriginal ?? tags.CreateDate;
    return {
      libraryTimeMs: taken instanceof ExifDateTime ? taken.toMillis() : null,
      durationMs: typeof tags.Duration === 'number' ? Math.round(tags.Duration * 1000) : null,
    };
  } catch {
    // A phone also lists files that it cannot make sense of.
    return {};
  } finally {
    await exiftool.end();
  }
}
