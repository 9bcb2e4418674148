import { MAX_PICTURE_PIXELS } from '@hearthroll/contracts';
import { compact } from 'es-toolkit';
import type { Sharp } from 'sharp';
import { readWithExiftool, type ExiftoolReading } from '../metadata/exiftool';
import { cleanText, positive } from '../metadata/values';
import { parseTimestamp } from '../timestamp';
import { develop } from './libraw';
import type { OpenFile } from './open-file';
import { decodePicture, readHeader, type Picture } from './picture';
import { fromPixels, toPixels } from './pixels';
import { ProblemError } from './problem';
import { PREVIEW, shortEdge, sizeFor, turned, type Size, type Target } from './sizes';

const RAW_TAGS = (
  'JpgFromRaw JpgFromRaw2 PreviewImage OtherImage ThumbnailImage Orientation# CanonRaw:Rotation# ' +
  'ImageSize# DefaultCropSize# ColorSpace InteropIndex# EXIF:ModifyDate'
).split(' ');

/** Below this share of a preview's edge, the sensor's data beats the camera's own JPEG. */
const USABLE_SHARE = 0.5;
/** A JPEG with this share of the sensor's edge is the whole picture, without the margins. */
const WHOLE_SHARE = 0.96;

/** For EXIF's orientations 1 to 8. sharp mirrors first, then turns. */
const DEGREES = [0, 0, 180, 180, 270, 90, 90, 270];
const MIRRORED = [2, 4, 5, 7];

interface Turn {
  degrees: number;
  mirrored: boolean;
}

const NO_TURN: Turn = { degrees: 0, mirrored: false };

interface Embedded extends Picture {
  turn: Turn;
  shown: Size;
}

const isPortrait = ({ width, height }: Size) => height > width;
const after = ({ degrees }: Turn, size: Size) => (degrees % 180 ? turned(size) : size);

function turnOf({ tag }: ExiftoolReading): Turn {
  const orientation = Number(tag('Orientation'));
  const degrees = DEGREES[orientation - 1] ?? DEGREES.find((known) => known === tag('Rotation'));
  return { degrees: degrees ?? 0, mirrored: MIRRORED.includes(orientation) };
}

function sensorSize({ tag }: ExiftoolReading): Size | null {
  const edges = String(tag('DefaultCropSize') ?? tag('ImageSize')).split(/[ x]/);
  const [width, height] = edges.map((edge) => positive(edge));
  return width && height ? { width, height } : null;
}

/** The JPEGs that the camera put into the file, largest first. */
async function embeddedPictures(reading: ExiftoolReading, sensor: Size | null) {
  const { tag, binaries } = reading;
  const isAdobeRgb = tag('ColorSpace') === 'Adobe RGB' || tag('InteropIndex') === 'R03';
  const pictures: Embedded[] = [];
  for (const bytes of binaries) {
    const header = bytes.length ? await readHeader(bytes) : null;
    if (!header) continue;
    // Most lie as the sensor does. Some say which way is up, and some are turned already.
    const isUpright =
      (header.orientation ?? 1) > 1 || (sensor && isPortrait(header) !== isPortrait(sensor));
    const turn = isUpright ? NO_TURN : turnOf(reading);
    pictures.push({ bytes, header, isAdobeRgb, turn, shown: after(turn, header.autoOrient) });
  }
  return pictures.sort((a, b) => shortEdge(b.shown) - shortEdge(a.shown));
}

async function decodeEmbedded(picture: Embedded, target: Target): Promise<Sharp> {
  const pixels = await toPixels(await decodePicture(picture, target));
  return fromPixels(pixels).flop(picture.turn.mirrored).rotate(picture.turn.degrees);
}

async function decodeSensor(bytes: Buffer, size: Size | null, target: Target): Promise<Sharp> {
  if (size && size.width * size.height > MAX_PICTURE_PIXELS) throw new ProblemError('TOO_LARGE');
  const halfSize = !!size && shortEdge(size) >= 2 * shortEdge(sizeFor(target, size));
  const image = await develop(bytes, halfSize);
  return image.resize(sizeFor(target, await image.metadata()));
}

function isEnough({ shown }: Embedded, size: Size | null, target: Target): boolean {
  const wanted = size ? shortEdge(sizeFor(target, size)) : Infinity;
  const needed = wanted * (target === PREVIEW ? USABLE_SHARE : WHOLE_SHARE);
  return shortEdge(shown) >= needed;
}

export async function openRaw(bytes: Buffer): Promise<OpenFile> {
  const reading = await readWithExiftool(bytes, RAW_TAGS);
  const sensor = sensorSize(reading);
  const [best] = await embeddedPictures(reading, sensor);

  let size = sensor && after(turnOf(reading), sensor);
  if (best && (!size || WHOLE_SHARE * shortEdge(size) <= shortEdge(best.shown))) size = best.shown;
  if (best && size && isPortrait(size) !== isPortrait(best.shown)) size = turned(size);

  // Nothing edits a RAW file, so its only date, as in some phones' DNGs, is the capture's.
  const modified = parseTimestamp(cleanText(reading.tag('ModifyDate')));
  return {
    facts: { ...reading.facts, ...size, times: compact([...reading.facts.times, modified]) },
    decode(target) {
      const fromSensor = () => decodeSensor(bytes, size, target);
      if (!best) return fromSensor();
      const fromEmbedded = () => decodeEmbedded(best, target);
      return isEnough(best, sensor, target)
        ? fromEmbedded().catch(fromSensor)
        : fromSensor().catch(fromEmbedded);
    },
  };
}
