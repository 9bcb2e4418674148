import { memoryFileRoom, withMemoryFile } from '../decode/memory-file';
import { SIDE_INPUT } from '../decode/tool';
import { exiftoolOn, runExiftool } from '../metadata/exiftool';

/**
 * By name, since thumbnails, depth maps and faces that were cropped away hide in all sorts of
 * places: makers' notes and XMP among them.
 */
const KEPT_TAGS = [
  ...(
    'Make Model LensMake LensModel LensInfo ExposureTime FNumber ISO FocalLength ' +
    'FocalLengthIn35mmFormat ExposureProgram ExposureCompensation MeteringMode Flash WhiteBalance ' +
    'DateTimeOriginal CreateDate ModifyDate OffsetTime* SubSecTime* Artist Copyright ImageDescription'
  )
    .split(' ')
    .map((name) => `EXIF:${name}`),
  ...['GPS:all', 'XMP-dc:all', 'XMP-exif:GPS*', 'XMP-exif:Date*', 'XMP:CreateDate'],
  ...['XMP:DateCreated', 'XMP:Rating', 'XMP:Lens', 'PNG:CreationTime'],
];
/** How cameras mark Adobe RGB. */
const COLOUR_TAGS = ['EXIF:ColorSpace', 'EXIF:InteropIndex'];

function rewrite(input: Buffer, changes: string[], sideInput?: Buffer): Promise<Buffer> {
  const args = ['-ignoreMinorErrors', '--printConv', ...changes, '-out', '-'];
  return sideInput
    ? runExiftool([...args, '-'], { input, sideInput, mustSucceed: true })
    : exiftoolOn(input, args, { mustSucceed: true });
}

const copying = (from: string, tags: string[]) => [
  ...['-tagsFromFile', from],
  ...tags.map((tag) => `-${tag}`),
];

/** Changes nothing else, unless the EXIF is so broken that it has to be made anew. */
export function withOrientation(jpeg: Buffer, orientation: number): Promise<Buffer> {
  const turn = `-Orientation=${orientation}`;
  const anew = ['-EXIF:all=', ...copying('@', [...KEPT_TAGS, ...COLOUR_TAGS])];
  return rewrite(jpeg, [turn]).catch(() => rewrite(jpeg, [...anew, turn]));
}

/** Gives a bare picture the camera, date, place and caption of its source. */
export async function withTagsOf(source: Buffer, picture: Buffer, hasSameColours: boolean) {
  const tags = hasSameColours ? [...KEPT_TAGS, ...COLOUR_TAGS] : KEPT_TAGS;
  const copy = (path: string, piped?: Buffer) =>
    rewrite(picture, [...copying(path, tags), '-Software=Hearthroll'], piped);
  if ((await memoryFileRoom()) < source.length) return copy(SIDE_INPUT, source);
  return withMemoryFile(source, (path) => copy(path));
}
