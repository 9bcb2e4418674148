/** Turns and crops a photo, in a worker. */
import {
  changesPicture,
  type Edit,
  keptPixels,
  MAX_PICTURE_BYTES,
  MAX_PICTURE_PIXELS,
} from '@hearthroll/contracts';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { toSrgb } from '../decode/colour';
import { decodeHeic, heifColourSpace } from '../decode/heif';
import type { OpenFile } from '../decode/open-file';
import { loadOptions, readHeader } from '../decode/picture';
import { fromPixels, toPixels } from '../decode/pixels';
import { ProblemError } from '../decode/problem';
import { applyProfile } from '../decode/profile';
import { openRaw } from '../decode/raw';
import { readStart } from '../decode/read-range';
import { fullTarget, shortEdge, type Size } from '../decode/sizes';
import { openVideo } from '../decode/video';
import { identify } from '../format';
import type { EditedPhoto, Job } from '../job';
import { photoWithoutLocation } from '../location/photo';
import { wakeExiftool } from '../metadata/running-exiftool';
import { removeOnlyLocation } from './location-only';
import { withOrientation, withTagsOf } from './tags';

/** Optimised coding holds the whole picture in memory. */
const JPEG = { quality: 95, optimiseCoding: false };
/** EXIF's orientations, each followed by the one that is a quarter turn clockwise from it. */
const TURNS = [1, 6, 3, 8, 1, 6, 3, 2, 7, 4, 5, 2, 7, 4];
/** Less of a RAW file's edge than this is not the sensor's picture, but the camera's small one. */
const WHOLE_SHARE = 0.9;

const cut = (image: Sharp, upright: Size, edit: Edit) =>
  image.rotate(edit.rotate ?? 0).extract(keptPixels(edit, upright));

/** Whatever has lost nothing so far, or is transparent, stays so. */
function encodeLike(image: Sharp, source: Metadata, bytes: Buffer): Promise<Buffer> {
  if (source.format === 'tiff') return image.tiff({ compression: 'deflate' }).toBuffer();
  const isLossy =
    source.format === 'webp' ? !bytes.includes('VP8L') : ['jpeg', 'heif'].includes(source.format);
  if (!isLossy || source.hasAlpha) return image.png().toBuffer();
  const chromaSubsampling = /^4:[42]:[42]/.test(source.chromaSubsampling ?? '') ? '4:4:4' : '4:2:0';
  return image.jpeg({ ...JPEG, chromaSubsampling }).toBuffer();
}

async function displayP3(): Promise<Buffer | undefined> {
  const dot = sharp(Buffer.alloc(3), { raw: { width: 1, height: 1, channels: 3 } });
  return (await sharp(await dot.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

/** HEIC and AVIF may name their colours by a code, for which other formats need a profile. */
async function cutHeif(bytes: Buffer, header: Metadata, edit: Edit): Promise<Sharp> {
  const whole =
    header.compression === 'hevc'
      ? await decodeHeic(bytes, header)
      : sharp(bytes, { ...loadOptions(header), ignoreIcc: true });
  const image = cut(header.hasAlpha ? whole : whole.removeAlpha(), header.autoOrient, edit);
  const space = heifColourSpace(bytes);
  const isP3 = space.gamut === 'p3' && space.curve === 'srgb';
  const profile = header.icc ?? (isP3 ? await displayP3() : undefined);
  return profile ? (await applyProfile(image, profile)).keepIccProfile() : toSrgb(image, space);
}

/** With the same numbers in its pixels: 16 bits, greys and CMYK stay what they are. */
function cutStill(bytes: Buffer, header: Metadata, edit: Edit): Sharp {
  return cut(sharp(bytes, loadOptions(header)), header.autoOrient, edit)
    .keepIccProfile()
    .pipelineColourspace(header.space)
    .toColourspace(header.space);
}

/** sharp cannot turn an animation, so each frame is turned by itself. */
async function cutAnimation(bytes: Buffer, header: Metadata, edit: Edit): Promise<Buffer> {
  const all = sharp(bytes, { ...loadOptions(header), autoOrient: false, animated: true });
  const pixels = await all.ensureAlpha().raw().toBuffer();
  const raw = { width: header.width, height: header.height, channels: 4 } as const;
  const frameBytes = raw.width * raw.height * raw.channels;
  const frames = [];
  for (let at = 0; at < pixels.length; at += frameBytes) {
    const frame = sharp(pixels.subarray(at, at + frameBytes), { raw });
    frames.push(await cut(frame, raw, edit).raw().toBuffer());
  }

  const { width, height } = keptPixels(edit, raw);
  const image = sharp(Buffer.concat(frames), {
    raw: { ...raw, width, height: height * frames.length, pageHeight: height },
    limitInputPixels: false,
  });
  const timing = { delay: header.delay, loop: header.loop };
  return header.format === 'gif'
    ? image.gif({ ...timing, dither: 0, effort: 4 }).toBuffer()
    : image.webp({ ...timing, lossless: true, effort: 1 }).toBuffer();
}

/** RAW files, and the formats that only ffmpeg reads: from the picture that the viewer shows. */
async function cutDecoded({ facts, decode }: OpenFile, edit: Edit): Promise<Sharp> {
  const pixels = await toPixels(await decode(fullTarget()));
  if (shortEdge(pixels) < WHOLE_SHARE * Math.min(facts.width ?? 0, facts.height ?? 0)) {
    throw new ProblemError('DECODER_MISSING');
  }
  return cut(fromPixels(pixels), pixels, edit);
}

/** A file that holds the edited picture, and nothing of what was cropped away. */
async function changePicture(job: Job, bytes: Buffer, isRaw: boolean, edit: Edit): Promise<Buffer> {
  if (isRaw) {
    const image = await cutDecoded(await openRaw(bytes), edit);
    return withTagsOf(bytes, await image.jpeg(JPEG).toBuffer(), false);
  }
  if (job.format.decoder === 'frame') {
    const image = await cutDecoded(await openVideo(job), edit);
    return withTagsOf(bytes, await image.png().toBuffer(), false);
  }

  const header = await readHeader(bytes);
  if (!header) throw new ProblemError('DAMAGED');
  if (header.format === 'jpeg' && !edit.crop) {
    const from = Math.max(0, TURNS.indexOf(header.orientation ?? 1));
    return withOrientation(bytes, TURNS[from + (edit.rotate ?? 0) / 90] ?? 1);
  }
  const frameCount = header.delay?.length ?? 1;
  if (header.width * header.height * frameCount > MAX_PICTURE_PIXELS) {
    throw new ProblemError('TOO_LARGE');
  }
  if (frameCount > 1) return cutAnimation(bytes, header, edit);

  const isHeif = header.format === 'heif';
  const image = isHeif ? await cutHeif(bytes, header, edit) : cutStill(bytes, header, edit);
  return withTagsOf(bytes, await encodeLike(image, header, bytes), !isHeif);
}

export async function renderEdit(job: Job, edit: Edit): Promise<EditedPhoto> {
  if (job.size > MAX_PICTURE_BYTES) throw new ProblemError('TOO_LARGE');
  const bytes = await readStart(job, job.size);
  const isRaw = job.format.kind === 'raw' || (await identify(bytes, '')).kind === 'raw';
  if (edit.withoutLocation && !changesPicture(edit)) return removeOnlyLocation(bytes, isRaw);
  wakeExiftool();
  const changed = await changePicture(job, bytes, isRaw, edit);
  return {
    head: edit.withoutLocation ? await photoWithoutLocation(changed, false) : changed,
    ranges: [],
    showsTheSame: false,
  };
}
