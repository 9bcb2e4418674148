import { buffer } from 'node:stream/consumers';
import { kindOfName } from '@hearthroll/contracts';
import { fileTypeFromBuffer } from 'file-type';
import { readDirectory } from './tiff';
import type { MediaSource, MediaType } from './types';

/** How much of a file's start tells its format. */
const HEAD_BYTES = 64 * 1024;

/** `frame` is a still picture that only ffmpeg reads. */
type Decoder = 'picture' | 'raw' | 'video' | 'frame';

export interface Format extends MediaType {
  decoder: Decoder | null;
}

const picture = (subtype: string): Format => ({
  kind: 'photo',
  mimeType: `image/${subtype}`,
  decoder: 'picture',
});
const frame = (subtype: string): Format => ({ ...picture(subtype), decoder: 'frame' });
const raw = (name: string): Format => ({
  kind: 'raw',
  mimeType: `image/x-${name}`,
  decoder: 'raw',
});
const video = (subtype: string): Format => ({
  kind: 'video',
  mimeType: `video/${subtype}`,
  decoder: 'video',
});

/** By file-type's answer. Only what is listed is ever served, so never HTML or SVG. */
const FORMATS: Record<string, Format> = {
  'image/jpeg': picture('jpeg'),
  'image/png': picture('png'),
  'image/apng': picture('png'),
  'image/webp': picture('webp'),
  'image/gif': picture('gif'),
  'image/tiff': picture('tiff'),
  'image/avif': picture('avif'),
  'image/heic': picture('heic'),
  'image/heic-sequence': picture('heic'),
  'image/heif': picture('heif'),
  'image/heif-sequence': picture('heif'),
  'image/bmp': frame('bmp'),
  'image/jp2': frame('jp2'),
  'image/jxl': frame('jxl'),
  'image/vnd.adobe.photoshop': frame('vnd.adobe.photoshop'),
  'image/x-canon-cr3': raw('canon-cr3'),
  'image/x-fujifilm-raf': raw('fujifilm-raf'),
  'video/mp4': video('mp4'),
  'video/x-m4v': video('mp4'),
  'video/quicktime': video('quicktime'),
  'video/3gpp': video('3gpp'),
  'video/3gpp2': video('3gpp2'),
  'video/vnd.avi': video('x-msvideo'),
  'video/mp2t': video('mp2t'),
  'video/mpeg': video('mpeg'),
  'video/MP1S': video('mpeg'),
  'video/MP2P': video('mpeg'),
  'video/matroska': video('x-matroska'),
  'video/webm': video('webm'),
  'video/x-ms-asf': video('x-ms-wmv'),
  // file-type judges by the first stream, and a WMV often has its sound first.
  'audio/x-ms-asf': video('x-ms-wmv'),
  'application/vnd.ms-asf': video('x-ms-wmv'),
  'video/x-flv': video('x-flv'),
  'application/mxf': { ...video('mxf'), mimeType: 'application/mxf' },
};

/** What file-type misses or knows only in part, matched against the first bytes in hex. */
const SIGNATURES: [RegExp, Format][] = [
  [/^89504e470d0a1a0a/, picture('png')],
  [/^(4949524f|49495253|4d4d4f52)/, raw('olympus-orf')],
  [/^49495500/, raw('panasonic-rw2')],
  [/^4949.{8}4845415043434452/, raw('canon-crw')],
  [/^004d524d/, raw('minolta-mrw')],
  [/^464f5662/, raw('sigma-x3f')],
  [/^3026b2758e66cf11/, video('x-ms-wmv')],
  [/^1f0700[3b]f/, video('dv')],
];

const RAW_BY_MAKE: [RegExp, string][] = [
  [/^nikon/i, 'nikon-nef'],
  [/^sony/i, 'sony-arw'],
  [/^(pentax|ricoh)/i, 'pentax-pef'],
  [/^samsung/i, 'samsung-srw'],
];

const TAG = {
  subfileType: 254,
  photometric: 262,
  make: 271,
  subDirectories: 330,
  dngVersion: 50706,
};
const PHOTOMETRIC_SENSOR = 32803;

/** Most RAW files are TIFFs, whose first directory is the sensor's data or points to it. */
function identifyTiff(head: Buffer, fileName: string): Format {
  if (head.toString('latin1', 8, 10) === 'CR') return raw('canon-cr2');
  const littleEndian = head[0] === 0x49;
  const offset = littleEndian ? head.readUInt32LE(4) : head.readUInt32BE(4);
  const entries = readDirectory(head, offset, littleEndian);
  if (entries.has(TAG.dngVersion)) return raw('adobe-dng');

  const makeAt = entries.get(TAG.make)?.value;
  const photometric = entries.get(TAG.photometric)?.value;
  // In a scan or an export it is the other way round: the picture first, smaller copies below it.
  const isMainPicture = photometric !== undefined && entries.get(TAG.subfileType)?.value !== 1;
  const isRaw =
    photometric === PHOTOMETRIC_SENSOR ||
    (makeAt !== undefined && entries.has(TAG.subDirectories) && !isMainPicture) ||
    kindOfName(fileName) === 'raw';
  if (!isRaw) return picture('tiff');
  const make = makeAt === undefined ? '' : head.toString('latin1', makeAt, makeAt + 16);
  return raw(RAW_BY_MAKE.find(([pattern]) => pattern.test(make))?.[1] ?? 'raw');
}

export async function identify(head: Buffer, fileName: string): Promise<Format> {
  const start = head.toString('hex', 0, 16);
  if (/^(49492a00|4d4d002a).{8}/.test(start)) return identifyTiff(head, fileName);
  const signed = SIGNATURES.find(([pattern]) => pattern.test(start));
  if (signed) return signed[1];
  // It throws when a structure runs past the end of `head`.
  const detected = await fileTypeFromBuffer(head).catch(() => undefined);
  return (
    FORMATS[detected?.mime ?? ''] ?? {
      kind: kindOfName(fileName) ?? 'photo',
      mimeType: 'application/octet-stream',
      decoder: null,
    }
  );
}

export async function formatOf(source: MediaSource, fileName = ''): Promise<Format> {
  const length = Math.min(source.size, HEAD_BYTES);
  return identify(length ? await buffer(source.read(0, length)) : Buffer.alloc(0), fileName);
}

/** By content; the name counts only where the content says nothing. */
export async function guessType(head: Buffer, fileName: string): Promise<MediaType> {
  const { kind, mimeType } = await identify(head, fileName);
  return { kind, mimeType };
}
