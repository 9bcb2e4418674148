import { compact } from 'es-toolkit';
import { withMemoryFile } from '../decode/memory-file';
import { runTool, type ToolOptions } from '../decode/tool';
import { NO_FACTS, type Facts } from '../job';
import { parseTimestamp } from '../timestamp';
import { askRunningExiftool, exiftoolCommand } from './running-exiftool';
import { cameraDetails, cleanText, placeAt } from './values';

/** A `#` asks for the number and not its wording. */
const FACT_TAGS = (
  'Make Model XML:DeviceManufacturer DeviceModelName LensModel LensID ExposureTime# FNumber# ISO ' +
  'FocalLength# GPSPosition# SubSecDateTimeOriginal DateTimeOriginal EXIF:CreateDate ' +
  'CreationDate CreationDateValue'
).split(' ');

/** Best first. */
const TIME_TAGS = [
  'SubSecDateTimeOriginal',
  'DateTimeOriginal',
  'CreateDate',
  'CreationDate',
  'CreationDateValue',
];

const BINARY_PREFIX = 'base64:';

export interface ExiftoolReading {
  facts: Facts;
  /** The value that ExifTool prefers, of those with this name. */
  tag: (name: string) => unknown;
  /** Every binary value that was asked for. */
  binaries: Buffer[];
}

export async function runExiftool(args: string[], options: ToolOptions): Promise<Buffer> {
  return runTool('perl', await exiftoolCommand(args), options);
}

/** What ExifTool prints for this file. */
export function exiftoolOn(input: Buffer, args: string[], { mustSucceed = false } = {}) {
  // A pipe is second best: there, one wrong offset in a maker's notes asks for gigabytes.
  return withMemoryFile(input, (path) => askRunningExiftool([...args, path], mustSucceed)).catch(
    () => runExiftool([...args, '-'], { input, mustSucceed }),
  );
}

export async function askExiftool(bytes: Buffer, asked: string[]) {
  const output = await exiftoolOn(bytes, ['-json', '-duplicates', '-G4', ...asked]);
  const [tags = {}] = JSON.parse(output.toString()) as Record<string, unknown>[];
  return tags;
}

/** For what only ExifTool knows: RAW files, cameras' videos and makers' own notes. */
export async function readWithExiftool(
  bytes: Buffer,
  moreTags: string[] = [],
): Promise<ExiftoolReading> {
  const asked = [...FACT_TAGS, ...moreTags].map((name) => `-${name}`);
  const tags = await askExiftool(bytes, ['-binary', ...asked]);
  const tag = (name: string) => tags[`:${name}`] ?? tags[name];

  return {
    tag,
    binaries: Object.values(tags).flatMap((value) =>
      typeof value === 'string' && value.startsWith(BINARY_PREFIX)
        ? [Buffer.from(value.slice(BINARY_PREFIX.length), 'base64')]
        : [],
    ),
    facts: {
      ...NO_FACTS,
      ...placeAt(...(String(tag('GPSPosition')).split(' ') as [string, string])),
      times: compact(TIME_TAGS.map((name) => parseTimestamp(cleanText(tag(name))))),
      exif: cameraDetails({
        make: tag('Make') ?? tag('DeviceManufacturer'),
        model: tag('Model') ?? tag('DeviceModelName'),
        lens: cleanText(tag('LensModel')) ?? tag('LensID'),
        exposure: tag('ExposureTime'),
        fNumber: tag('FNumber'),
        iso: tag('ISO'),
        focalMm: tag('FocalLength'),
      }),
    },
  };
}
