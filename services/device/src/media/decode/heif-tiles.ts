/** A phone's HEIC is a grid of small pictures, which ffmpeg reads as the frames of a video. */
import { MAX_PICTURE_BYTES, MAX_WHOLE_HEIC_PIXELS } from '@hearthroll/contracts';
import { sumBy } from 'es-toolkit';
import type { Sharp } from 'sharp';
import { colourCodesOf, numbersIn, readItems } from './heif-items';
import { fromPixels } from './pixels';
import { ProblemError } from './problem';
import { type Size, turned } from './sizes';
import { runTool } from './tool';

const START_CODE = Buffer.from([0, 0, 0, 1]);
/** Where `hvcC` gives the size of a unit's length. The parameter sets follow. */
const LENGTH_SIZE_AT = 21;
/** By the numbers of ITU-T H.273. */
const MATRICES: Record<number, string> = { 1: 'bt709', 9: 'bt2020' };
/** ffmpeg's filters for each number of them, anticlockwise. */
const QUARTER_TURNS = [[], ['transpose=cclock'], ['hflip', 'vflip'], ['transpose=clock']];

/** Puts start codes in the place of lengths. */
function unpack(bytes: Buffer, lengthBytes: number, start = 0, count = Infinity) {
  const pieces = [];
  let end = start;
  for (let left = count; left > 0 && end < bytes.length; left--) {
    const from = end + lengthBytes;
    end = from + bytes.readUIntBE(end, lengthBytes);
    if (end === from) throw new ProblemError('DAMAGED');
    pieces.push(START_CODE, bytes.subarray(from, end));
  }
  return { pieces, end };
}

function streamOf(configuration: Buffer, tiles: Buffer[]): Buffer {
  const lengthBytes = (configuration.readUInt8(LENGTH_SIZE_AT) & 3) + 1;
  const sets = [];
  let at = LENGTH_SIZE_AT + 2;
  for (let left = configuration.readUInt8(LENGTH_SIZE_AT + 1); left > 0; left--) {
    const { pieces, end } = unpack(configuration, 2, at + 3, configuration.readUInt16BE(at + 1));
    sets.push(pieces);
    at = end;
  }
  return Buffer.concat([...sets, ...tiles.map((tile) => unpack(tile, lengthBytes).pieces)].flat());
}

function readGrid(file: Buffer) {
  const items = readItems(file);
  const ids = items?.tilesOf(items.main) ?? [];
  if (!items || ids.length === 0) throw new ProblemError('TOO_LARGE');
  const contents = items.contents();
  const tiles = ids.flatMap((id) => contents.get(id) ?? []);
  if (sumBy(tiles, ({ length }) => length) > MAX_PICTURE_BYTES) throw new ProblemError('TOO_LARGE');

  // The tiles become one stream, so they must agree in these.
  const [configuration, size] = ['hvcC', 'ispe'].map((wanted) => {
    const [first, ...rest] = ids.map(
      (id) => items.propertiesOf(id).find(({ type }) => type === wanted)?.body,
    );
    return first && rest.every((body) => body?.equals(first)) ? first : undefined;
  });
  const layout = contents.get(items.main);
  if (!configuration || !size || !layout) throw new ProblemError('DAMAGED');
  const next = numbersIn(layout, 1);
  const [edgeBytes, rows, columns] = [next(1) & 1 ? 4 : 2, next(1) + 1, next(1) + 1];
  if (tiles.length !== rows * columns) throw new ProblemError('DAMAGED');
  return {
    layout: `${columns}x${rows}`,
    across: { whole: next(edgeBytes), tile: size.readUInt32BE(4) },
    down: { whole: next(edgeBytes), tile: size.readUInt32BE(8) },
    stream: streamOf(configuration, tiles),
    properties: items.propertiesOf(items.main),
  };
}

export const fitsWhole = ({ width, height }: Size) => width * height <= MAX_WHOLE_HEIC_PIXELS;

/** Too large a picture is shrunk tile by tile, and then comes out a little larger than wanted. */
function filtersFor(grid: ReturnType<typeof readGrid>, wanted: Size, codes: Buffer | undefined) {
  const { across, down } = grid;
  const colours = codes
    ? `:in_color_matrix=${MATRICES[codes.readUInt16BE(8)] ?? 'bt601'}` +
      `:in_range=${codes.readUInt8(10) & 0x80 ? 'full' : 'limited'}`
    : '';
  const scale = ({ width, height }: Size) =>
    `scale=${width}:${height}:flags=lanczos+accurate_rnd+full_chroma_int${colours},format=rgb24`;
  const join = ({ width, height }: Size) =>
    `tile=${grid.layout},crop=${width}:${height}:0:0:exact=1`;

  const whole = { width: across.whole, height: down.whole };
  if (fitsWhole(whole)) return { ...wanted, filters: [join(whole), scale(wanted)] };
  const tile = {
    width: Math.ceil((across.tile * wanted.width) / whole.width),
    height: Math.ceil((down.tile * wanted.height) / whole.height),
  };
  const size = {
    width: Math.round((whole.width * tile.width) / across.tile),
    height: Math.round((whole.height * tile.height) / down.tile),
  };
  return { ...size, filters: [scale(tile), join(size)] };
}

function turnsFor({ type, body }: { type: string; body: Buffer }): string[] {
  if (type === 'irot') return QUARTER_TURNS[body.readUInt8() & 3] ?? [];
  return type === 'imir' ? [body.readUInt8() & 1 ? 'hflip' : 'vflip'] : [];
}

/** Upright, in the file's own colours, and at least as large as `needed`. */
export async function decodeTiles(file: Buffer, needed: Size): Promise<Sharp> {
  const grid = readGrid(file);
  const propertyOf = (wanted: string) => grid.properties.find(({ type }) => type === wanted)?.body;
  // A crop in the container is left to libheif.
  if (propertyOf('clap')) throw new ProblemError('TOO_LARGE');
  const isOnItsSide = (propertyOf('irot')?.readUInt8() ?? 0) & 1;
  const wanted = isOnItsSide ? turned(needed) : needed;
  const { width, height, filters } = filtersFor(grid, wanted, colourCodesOf(file));
  filters.push(...grid.properties.flatMap(turnsFor));
  const data = await runTool(
    'ffmpeg',
    [
      ...['-v', 'quiet', '-xerror', '-filter_threads', '1', '-threads', '1'],
      ...[
        '-noautorotate',
        '-probesize',
        '32',
        '-protocol_whitelist',
        'pipe',
        '-f',
        'hevc',
        '-i',
        'pipe:0',
      ],
      ...['-vf', filters.join(','), '-frames:v', '1', '-threads', '1', '-f', 'rawvideo', 'pipe:1'],
    ],
    { input: grid.stream },
  );
  if (data.length !== width * height * 3) throw new ProblemError('DAMAGED');
  return fromPixels({ data, ...(isOnItsSide ? turned({ width, height }) : { width, height }) });
}
