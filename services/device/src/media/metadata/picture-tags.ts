import { compact } from 'es-toolkit';
import ExifReader from 'exifreader';
import { NO_FACTS, type Facts } from '../job';
import { parseTimestamp, type Timestamp } from '../timestamp';
import { contentIdInMakerNote } from './apple';
import { readWithExiftool } from './exiftool';
import { cameraDetails, cleanText, placeAt } from './values';

type Group = Partial<Record<string, { value: unknown; description?: unknown }>>;
type Groups = Partial<Record<'exif' | 'xmp' | 'pngText', Group>>;

/** By name, because one tag of a Photoshop TIFF holds all its layers. */
const EXIF_TAGS = (
  'Make Model LensModel ExposureTime FNumber ISOSpeedRatings FocalLength MakerNote ' +
  'DateTime DateTimeOriginal DateTimeDigitized OffsetTime OffsetTimeOriginal OffsetTimeDigitized ' +
  'SubSecTimeOriginal SubSecTimeDigitized InteroperabilityIndex UserComment ' +
  'GPSLatitude GPSLatitudeRef GPSLongitude GPSLongitudeRef GPSDateStamp GPSTimeStamp'
).split(' ');

/** Cameras with changing lenses, of which the older name the lens only in their maker's notes. */
const SYSTEM_CAMERA =
  /\bEOS\b|NIKON (D|1)|OLYMPUS.* (E-|PEN)|PENTAX ([K*Q]|645)|DM?C-G|DSLR-|\bNX/i;
/** A JPEG's EXIF is at its start. */
const EXIF_REACH_BYTES = 256 * 1024;

interface PictureTags {
  facts: Facts;
  /** Cameras mark Adobe RGB by a tag, and embed no profile. */
  isAdobeRgb: boolean;
}

const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : [value]);

/** EXIF's `[1, 250]` or XMP's `1/250`. */
function ratio(value: unknown): number {
  const [top, bottom = 1] = typeof value === 'string' ? value.split('/') : listOf(value);
  return Number(top) / Number(bottom);
}

function degrees(parts: unknown[], side: string | null): number {
  const size = parts.reduce<number>((sum, part, index) => sum + ratio(part) / 60 ** index, 0);
  return /^[SW]/i.test(side ?? '') ? -size : size;
}

/** From `48,24.5N`. */
function xmpDegrees(value: unknown): number {
  const [, number = 'none', side = null] = /^(-?[\d.,]+)([NSEW])?$/.exec(String(value)) ?? [];
  return degrees(number.split(','), side);
}

/** PNG's own date is often in the form that mail uses. */
function parseMailDate(text: string | null): Timestamp | null {
  const clockMs = /\d:\d\d (GMT|UTC|[+-]\d{4})$/.test(text ?? '') ? Date.parse(text ?? '') : NaN;
  return Number.isNaN(clockMs) ? null : { clockMs, clock: 'utc' };
}

function load(bytes: Buffer): Groups {
  try {
    return ExifReader.load(bytes, {
      expanded: true,
      includeTags: { exif: EXIF_TAGS, xmp: true, png: true },
    }) as Groups;
  } catch {
    return {};
  }
}

function gpsTime(exif: Group): Timestamp | null {
  const [hour, minute, second] = listOf(exif.GPSTimeStamp?.value).map(ratio);
  const day = cleanText(listOf(exif.GPSDateStamp?.value)[0]);
  return parseTimestamp(`${day} ${hour}:${minute}:${second}Z`);
}

async function lensInMakerNotes(bytes: Buffer): Promise<string | null> {
  const reading = await readWithExiftool(bytes.subarray(0, EXIF_REACH_BYTES)).catch(() => null);
  return reading?.facts.exif.lens ?? null;
}

/** EXIF and XMP of the common formats. Starting Perl would cost as much as the decoding. */
export async function readPictureTags(bytes: Buffer): Promise<PictureTags> {
  const { exif = {}, xmp = {}, pngText = {} } = load(bytes);
  const value = (name: string) => (exif[name] ?? xmp[name])?.value;
  const textIn = (group: Group, name: string) => cleanText(listOf(group[name]?.value)[0]);
  const text = (name: string) => textIn(exif, name) ?? textIn(xmp, name);
  const exifTime = (which: string) =>
    parseTimestamp(textIn(exif, `DateTime${which}`), {
      offset: text(`OffsetTime${which}`) ?? uneditedOffset(which),
      fraction: text(`SubSecTime${which}`),
    });
  // `OffsetTime` belongs to the last change, which an editor may have made in another zone.
  const uneditedOffset = (which: string) =>
    [null, text(`DateTime${which}`)].includes(text('DateTime')) ? text('OffsetTime') : null;
  const xmpTime = (name: string) => parseTimestamp(textIn(xmp, name));
  const exifDegrees = (name: string) => degrees(listOf(exif[name]?.value), text(`${name}Ref`));
  const pngTime = textIn(pngText, 'Creation Time');
  const makerNote = exif.MakerNote?.value;
  let lens = text('LensModel') ?? textIn(xmp, 'Lens');
  if (makerNote && SYSTEM_CAMERA.test(`${text('Make')} ${text('Model')}`)) {
    lens ??= await lensInMakerNotes(bytes);
  }

  return {
    isAdobeRgb: text('InteroperabilityIndex') === 'R03',
    facts: {
      ...NO_FACTS,
      // As in ExifTool, EXIF's coordinates overrule XMP's even where they are blank.
      ...(exif.GPSLatitude
        ? placeAt(exifDegrees('GPSLatitude'), exifDegrees('GPSLongitude'))
        : placeAt(xmpDegrees(xmp.GPSLatitude?.value), xmpDegrees(xmp.GPSLongitude?.value))),
      times: compact([
        exifTime('Original'),
        xmpTime('DateTimeOriginal'),
        xmpTime('DateCreated'),
        exifTime('Digitized'),
        xmpTime('CreateDate'),
        parseTimestamp(pngTime) ?? parseMailDate(pngTime),
        gpsTime(exif),
        // The time of the last change, which is all that some cameras and scanners write.
        parseTimestamp(text('Make') && text('DateTime'), { offset: text('OffsetTime') }),
      ]),
      exif: cameraDetails({
        make: text('Make'),
        model: text('Model'),
        lens,
        exposure: ratio(value('ExposureTime')),
        fNumber: ratio(value('FNumber')),
        iso: listOf(exif.ISOSpeedRatings?.value)[0] ?? xmp.ISOSpeedRatings?.description,
        focalMm: ratio(value('FocalLength')),
      }),
      isScreenshot: [exif, xmp].some(
        (tags) => cleanText(tags.UserComment?.description) === 'Screenshot',
      ),
      contentId: Array.isArray(makerNote) ? contentIdInMakerNote(Buffer.from(makerNote)) : null,
    },
  };
}
