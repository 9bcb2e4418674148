import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import sharp, { type Sharp } from 'sharp';
import { nextColour, type Rgb } from './colours';
import { heifOf, tiffOf, type TiffFields } from './media-containers';

interface Canvas {
  /** As stored, before orientation. 400 by 300 unless given. */
  width?: number;
  height?: number;
  /** A new one unless given. The stored top left quarter is white, to show which way is up. */
  colour?: Rgb;
  /** The path of a picture to show instead. */
  picture?: string;
}

export interface PhotoOptions extends Canvas {
  /** The camera's clock: `2023-12-09 20:45:00`. */
  takenAt?: string;
  /** `-08:00`. */
  offset?: string;
  gps?: { lat: number; lon: number };
  make?: string;
  model?: string;
  lens?: string;
  /** An iPhone writes `Screenshot`. */
  comment?: string;
  /** EXIF's, 1 to 8. */
  orientation?: number;
  /** A Live Photo's identifier. */
  contentId?: string;
  makerNote?: Buffer;
  /** Marked as cameras do it, with no profile. */
  adobeRgb?: boolean;
}

function paint({ width = 400, height = 300, colour, picture }: Canvas): Sharp {
  if (picture) return sharp(picture).resize(width, height);
  const fill = colour ?? nextColour();
  const data = Buffer.alloc(width * height * 3, Buffer.from(fill));
  for (let row = 0; row < height >> 1; row++) {
    data.fill(255, row * width * 3, (row * width + (width >> 1)) * 3);
  }
  return sharp(data, { raw: { width, height, channels: 3 } });
}

function appleMakerNote(contentId: string): Buffer {
  const header = Buffer.from('Apple iOS\0\0\x01MM');
  // One entry: tag 0x11, text, its length, and its offset of 32.
  const directory = Buffer.from('000100110002000000000000002000000000', 'hex');
  directory.writeUInt32BE(contentId.length + 1, 6);
  return Buffer.concat([header, directory, Buffer.from(`${contentId}\0`)]);
}

/** With a make, it also says 1/250 s, f/2.8, ISO 200 and 35 mm. */
function exifFields(options: PhotoOptions): TiffFields {
  const { takenAt, offset, gps, make, model, lens, orientation, contentId } = options;
  return {
    Make: make,
    Model: model,
    Orientation: orientation === undefined ? undefined : { shorts: [orientation] },
    Exif: {
      fields: {
        DateTimeOriginal: takenAt?.replaceAll('-', ':').replace('T', ' '),
        OffsetTimeOriginal: offset,
        LensModel: lens,
        UserComment: options.comment && Buffer.from(`ASCII\0\0\0${options.comment}`),
        MakerNote: contentId ? appleMakerNote(contentId) : options.makerNote,
        ImageUniqueID: randomUUID().replaceAll('-', ''),
        Interop: options.adobeRgb ? { fields: { InteropIndex: 'R03' } } : undefined,
        ...(make && {
          ExposureTime: { ratios: [1 / 250] },
          FNumber: { ratios: [2.8] },
          ISO: { shorts: [200] },
          FocalLength: { ratios: [35] },
        }),
      },
    },
    GPS: gps && {
      fields: {
        GPSLatitudeRef: gps.lat < 0 ? 'S' : 'N',
        GPSLatitude: { ratios: [Math.abs(gps.lat), 0, 0] },
        GPSLongitudeRef: gps.lon < 0 ? 'W' : 'E',
        GPSLongitude: { ratios: [Math.abs(gps.lon), 0, 0] },
      },
    },
  };
}

export const exifBlock = (options: PhotoOptions) =>
  Buffer.concat([Buffer.from('Exif\0\0'), tiffOf(exifFields(options))]);

function withSegment(jpeg: Buffer, marker: number, content: Buffer): Buffer {
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(content.length + 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, content, jpeg.subarray(2)]);
}

/** No two files made here have the same bytes, whatever their options. */
export async function makeJpeg(options: PhotoOptions = {}): Promise<Buffer> {
  const jpeg = await paint(options).jpeg({ quality: 92 }).toBuffer();
  return withSegment(jpeg, 0xe1, exifBlock(options));
}

export async function displayP3Profile(): Promise<Buffer> {
  const { icc } = await sharp(await paint({}).withIccProfile('p3').jpeg().toBuffer()).metadata();
  if (!icc) throw new Error('sharp attached no profile');
  return icc;
}

/** Filled with (200, 100, 50) in Display P3, which is (215, 93, 31) in sRGB. */
export async function makeP3Jpeg(options: PhotoOptions = {}): Promise<Buffer> {
  const segment = Buffer.concat([Buffer.from('ICC_PROFILE\0\x01\x01'), await displayP3Profile()]);
  return withSegment(await makeJpeg({ colour: [200, 100, 50], ...options }), 0xe2, segment);
}

/** Like a screenshot: no date, camera or place. */
export function makePng(options: Canvas = {}): Promise<Buffer> {
  const exif = { IFD0: { ImageDescription: randomUUID() } };
  return paint(options).withExif(exif).png().toBuffer();
}

/** What ffmpeg makes of `input`, in the container that the extension names. */
export async function convertWithFfmpeg(input: Buffer, args: string[], extension: string) {
  const folder = await mkdtemp(join(tmpdir(), 'hearthroll-media-'));
  try {
    const path = join(folder, `made.${extension}`);
    await execa('ffmpeg', ['-v', 'error', '-i', 'pipe:0', ...args, path], { input });
    return await readFile(path);
  } finally {
    await rm(folder, { recursive: true });
  }
}

export interface VideoOptions extends Canvas {
  /** The container: `mp4` unless given, `mov`, `avi`, `mts`… */
  extension?: string;
  seconds?: number;
  /** The container's time, in UTC: `2023-12-10T04:47:00Z`. */
  createdAt?: string;
  /** An iPhone's local time: `2023-12-09T20:47:00-0800`. */
  localTime?: string;
  gps?: { lat: number; lon: number };
  contentId?: string;
  /** ffmpeg's options for the codec, in place of H.264. */
  codec?: string[];
}

export async function makeVideo(options: VideoOptions = {}): Promise<Buffer> {
  const { extension = 'mp4', seconds = 1, createdAt, localTime, gps, contentId } = options;
  const signed = (degrees: number) => (degrees < 0 ? '' : '+') + degrees.toFixed(4);
  const tags = Object.entries({
    comment: randomUUID(),
    creation_time: createdAt,
    location: gps && `${signed(gps.lat)}${signed(gps.lon)}/`,
    'com.apple.quicktime.creationdate': localTime,
    'com.apple.quicktime.content.identifier': contentId,
  });
  const args = [
    ...['-vf', 'loop=-1:1', '-t', String(seconds)],
    ...(options.codec ?? ['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p']),
    ...tags.flatMap(([name, value]) => (value ? ['-metadata', `${name}=${value}`] : [])),
    ...(localTime || contentId ? ['-movflags', 'use_metadata_tags'] : []),
  ];
  return convertWithFfmpeg(await paint(options).png().toBuffer(), args, extension);
}

export interface HeicOptions extends PhotoOptions {
  /** The container's rotation, anticlockwise: 3 is the turn that orientation 6 describes. */
  quarterTurns?: number;
  /** Repeats the picture as the tiles of a grid of this size. */
  tiledTo?: { width: number; height: number };
  /** An ICC profile, or H.273's codes for primaries and transfer. */
  colourSpace?: Buffer | [primaries: number, transfer: number];
}

export async function makeHeic(options: HeicOptions = {}): Promise<Buffer> {
  const { width = 400, height = 300, quarterTurns = 0, colourSpace = [1, 13], tiledTo } = options;
  const stream = await convertWithFfmpeg(
    await paint(options).png().toBuffer(),
    ['-c:v', 'libx265', '-pix_fmt', 'yuvj420p', '-x265-params', 'log-level=none:info=0:qp=10'],
    'hevc',
  );
  return heifOf({
    stream,
    exif: exifBlock(options),
    width,
    height,
    quarterTurns,
    colourSpace,
    tiledTo,
  });
}

/** A HEIC and a MOV that share a content identifier. */
export async function makeLivePair(options: HeicOptions = {}) {
  const { contentId = randomUUID().toUpperCase(), takenAt, offset = '' } = options;
  const localTime = takenAt && takenAt.replace(' ', 'T') + offset;
  return {
    still: await makeHeic({ ...options, contentId }),
    clip: await makeVideo({ ...options, extension: 'mov', contentId, localTime }),
  };
}

/** An Android motion photo: `file` is a JPEG with `clip` appended. */
export async function makeMotionJpeg(options: PhotoOptions = {}) {
  const clip = await makeVideo(options);
  return { file: Buffer.concat([await makeJpeg(options), clip]), clip };
}

/**
 * A RAW file with orientation 8 unless given. Its embedded JPEG has no orientation of its own.
 * Give it and `makeJpeg` the same `takenAt`, `make` and `model` for a RAW+JPEG pair.
 */
export async function makeDng(options: PhotoOptions & { preview?: boolean } = {}): Promise<Buffer> {
  const { data, info } = await paint(options).raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const mosaic = Buffer.alloc(width * height * 2);
  for (let at = 0; at < width * height; at++) {
    const channel = (Math.floor(at / width) % 2) + ((at % width) % 2);
    const light = (data.readUInt8(at * 3 + channel) / 255) ** 2.2;
    mosaic.writeUInt16BE(Math.round(light * 65535), at * 2);
  }
  const strip = (bytes: Buffer) => ({
    ImageWidth: { longs: [width] },
    ImageLength: { longs: [height] },
    StripOffsets: { pointsTo: bytes },
    StripByteCounts: { longs: [bytes.length] },
  });
  const preview: TiffFields = {
    ...strip(await sharp(data, { raw: info }).jpeg({ quality: 92 }).toBuffer()),
    NewSubfileType: { longs: [1] },
    BitsPerSample: { shorts: [8, 8, 8] },
    Compression: { shorts: [7] },
    Photometric: { shorts: [6] },
    SamplesPerPixel: { shorts: [3] },
  };
  return tiffOf({
    ...exifFields({ make: 'Hearthroll', model: 'Test camera', orientation: 8, ...options }),
    ...strip(mosaic),
    NewSubfileType: { longs: [0] },
    BitsPerSample: { shorts: [16] },
    Compression: { shorts: [1] },
    Photometric: { shorts: [32803] },
    SamplesPerPixel: { shorts: [1] },
    CFARepeatPatternDim: { shorts: [2, 2] },
    CFAPattern: { bytes: [0, 1, 1, 2] },
    DNGVersion: { bytes: [1, 4, 0, 0] },
    AsShotNeutral: { ratios: [1, 1, 1] },
    SubIFDs: options.preview === false ? undefined : { fields: preview },
  });
}
