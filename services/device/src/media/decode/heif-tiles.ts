/** A HEIC too large to hold is a grid of small pictures, which ffmpeg shrinks one at a time. */
import { MAX_PICTURE_BYTES } from '@hearthroll/contracts';
import { sumBy } from 'es-toolkit';
import type { Sharp } from 'sharp';
import { colourCodesOf, numbersIn, readItems } from './heif-items';
import { fromPixels, toPixels } from './pixels';
import { ProblemError } from './problem';
import { runTool } from './tool';

const START_CODE = Buffer.from([0, 0, 0, 1]);
/** Where `hvcC` gives the size of a unit's length. The parameter sets follow. */
const LENGTH_SIZE_AT = 21;
/** By the numbers of ITU-T H.273. */
const MATRICES: Record<number, string> = { 1: 'bt709', 9: 'bt2020' };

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
  if (!items || ids[0] === undefined) throw new ProblemError('TOO_LARGE');
  const contents = items.contents();
  const tiles = ids.flatMap((id) => contents.get(id) ?? []);
  if (sumBy(tiles, ({ length }) => length) > MAX_PICTURE_BYTES) throw new ProblemError('TOO_LARGE');

  const ofTiles = items.propertiesOf(ids[0]);
  const [configuration, size] = ['hvcC', 'ispe'].map(
    (wanted) => ofTiles.find(({ type }) => type === wanted)?.body,
  );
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

/** Upright, in the file's own colours, and at least `scale` times its size. */
export async function decodeTiles(file: Buffer, scale: number): Promise<Sharp> {
  const grid = readGrid(file);
  function shrink({ whole, tile }: typeof grid.across) {
    const shrunk = Math.ceil(tile * scale);
    return [Math.round((whole * shrunk) / tile), shrunk] as const;
  }
  const [[width, tileWidth], [height, tileHeight]] = [shrink(grid.across), shrink(grid.down)];
  const codes = colourCodesOf(file);
  const colours = codes
    ? `:in_color_matrix=${MATRICES[codes.readUInt16BE(8)] ?? 'bt601'}` +
      `:in_range=${codes.readUInt8(10) & 0x80 ? 'full' : 'limited'}`
    : '';
  const filters = [
    `scale=${tileWidth}:${tileHeight}:flags=bicubic+accurate_rnd+full_chroma_int${colours}`,
    ...['format=rgb24', `tile=${grid.layout}`, `crop=${width}:${height}:0:0`],
  ];
  const data = await runTool(
    'ffmpeg',
    [
      ...['-v', 'quiet', '-xerror', '-filter_threads', '1', '-threads', '1'],
      ...['-protocol_whitelist', 'pipe', '-f', 'hevc', '-i', 'pipe:0'],
      ...['-vf', filters.join(','), '-frames:v', '1', '-threads', '1', '-f', 'rawvideo', 'pipe:1'],
    ],
    { input: grid.stream },
  );
  if (data.length !== width * height * 3) throw new ProblemError('DAMAGED');

  let image = fromPixels({ data, width, height });
  // In the file's order. Within one pass, sharp has an order of its own.
  for (const { type, body } of grid.properties) {
    if (type === 'irot') image.rotate(-90 * (body.readUInt8() & 3));
    else if (type === 'imir') image[body.readUInt8() & 1 ? 'flop' : 'flip']();
    else continue;
    image = fromPixels(await toPixels(image));
  }
  return image;
}
