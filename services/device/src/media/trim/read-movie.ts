/** The index of an MP4, QuickTime or 3GP file (ISO/IEC 14496-12). */
import { maxBy, range, sumBy } from 'es-toolkit';
import { ProblemError } from '../decode/problem';
import { findBoxes } from '../metadata/boxes';
import { expandRuns, type Run, type Span } from './runs';

/** Nine hours at 60 frames a second. */
const MAX_FRAMES = 2_000_000;
export const NORMAL_RATE = 0x10000;

/** Samples that lie together in the file. */
export interface Chunk extends Span {
  offset: number;
  description: number;
}

export interface Track {
  /** The content of its `trak` and `stbl` boxes. */
  trak: Buffer;
  table: Buffer;
  id: number;
  timescale: number;
  /** After how many seconds of the movie it begins, and at which of its own ticks. */
  delay: number;
  firstTick: number;
  sampleCount: number;
  durations: Run[];
  /** How much later than it is decoded each sample shows. */
  offsets: Run[];
  /** Of every sample; or 0, and then `sizes` has four bytes for each. */
  sampleSize: number;
  sizes: Buffer;
  chunks: Chunk[];
}

export interface Movie {
  ftyp: Buffer | undefined;
  moov: Buffer;
  timescale: number;
  video: Track;
  sounds: Track[];
  /** When each frame shows, in seconds, in the order of decoding. */
  frameTimes: Float64Array;
  keyframes: number[];
}

export function boxAt(bytes: Buffer, ...path: string[]): Buffer {
  const [body] = findBoxes(bytes, ...path);
  if (!body) throw new ProblemError('DAMAGED');
  return body;
}

/** A header's version 1 has times of eight bytes. */
export const isWide = (body: Buffer) => body.readUInt8() === 1;
/** What follows a header's two dates: a timescale, or a track's id. */
export const afterDates = (body: Buffer) => body.readUInt32BE(isWide(body) ? 20 : 12);

/** The rows of a table that starts with their number at `countAt`. */
function rowsOf<Row>(body: Buffer, rowBytes: number, read: (at: number) => Row, countAt = 4) {
  const end = countAt + 4 + body.readUInt32BE(countAt) * rowBytes;
  if (end > body.length) throw new ProblemError('DAMAGED');
  return range(countAt + 4, end, rowBytes).map(read);
}

export function runsIn(body: Buffer | undefined, countAt?: number): Run[] {
  if (!body) return [];
  const run = (at: number) => ({ count: body.readUInt32BE(at), value: body.readInt32BE(at + 4) });
  return rowsOf(body, 8, run, countAt);
}

export const idOf = (trak: Buffer) => afterDates(boxAt(trak, 'tkhd'));
export const handlerOf = (trak: Buffer) => boxAt(trak, 'mdia', 'hdlr').toString('latin1', 8, 12);

export const readSizes = (stsz: Buffer) => ({
  sampleSize: stsz.readUInt32BE(4),
  sizes: stsz.subarray(12),
});

export function bytesIn(
  { sampleSize, sizes }: ReturnType<typeof readSizes>,
  from: number,
  to: number,
) {
  if (sampleSize) return sampleSize * (to - from);
  let bytes = 0;
  for (let index = from; index < to; index++) bytes += sizes.readUInt32BE(4 * index);
  return bytes;
}

export function readChunks(table: Buffer): Chunk[] {
  const [wide] = findBoxes(table, 'co64');
  const places = wide ?? boxAt(table, 'stco');
  const offsets = rowsOf(places, wide ? 8 : 4, (at) =>
    wide ? Number(places.readBigUInt64BE(at)) : places.readUInt32BE(at),
  );
  const stsc = boxAt(table, 'stsc');
  const kinds = rowsOf(stsc, 12, (at) => ({
    first: stsc.readUInt32BE(at) - 1,
    samples: stsc.readUInt32BE(at + 4),
    description: stsc.readUInt32BE(at + 8),
  }));
  let from = 0;
  return kinds.flatMap(({ first, samples, description }, index) =>
    offsets
      .slice(first, kinds[index + 1]?.first)
      .map((offset) => ({ offset, description, from, to: (from += samples) })),
  );
}

/** Null for an edit list that does more than say where the track begins. */
function readStart(trak: Buffer, movieTimescale: number) {
  const [list] = findBoxes(trak, 'edts', 'elst');
  if (!list) return { delay: 0, firstTick: 0 };
  const width = isWide(list) ? 8 : 4;
  const number = (at: number) =>
    width === 8 ? Number(list.readBigInt64BE(at)) : list.readInt32BE(at);
  const steps = rowsOf(list, 2 * width + 4, (at) => ({
    seconds: number(at) / movieTimescale,
    tick: number(at + width),
    rate: list.readUInt32BE(at + 2 * width),
  }));
  const pauses = steps.findIndex(({ tick }) => tick >= 0);
  const [played, ...more] = steps.filter(({ tick }) => tick >= 0);
  if (played?.rate !== NORMAL_RATE || more.length > 0) return null;
  return { delay: sumBy(steps.slice(0, pauses), ({ seconds }) => seconds), firstTick: played.tick };
}

function readTrack(trak: Buffer, movieTimescale: number): Track | null {
  const table = boxAt(trak, 'mdia', 'minf', 'stbl');
  const [stsz] = findBoxes(table, 'stsz');
  const start = readStart(trak, movieTimescale);
  // Old QuickTime sound gives every size as 1, and only its codec knows the real one.
  if (!stsz || stsz.readUInt32BE(4) === 1 || !start) return null;
  return {
    trak,
    table,
    id: idOf(trak),
    timescale: afterDates(boxAt(trak, 'mdia', 'mdhd')),
    ...start,
    sampleCount: stsz.readUInt32BE(8),
    durations: runsIn(boxAt(table, 'stts')),
    offsets: runsIn(findBoxes(table, 'ctts')[0]),
    ...readSizes(stsz),
    chunks: readChunks(table),
  };
}

function frameTimesOf(video: Track): Float64Array {
  const offsets = expandRuns(video.offsets, video.sampleCount);
  let tick = -video.firstTick;
  return expandRuns(video.durations, video.sampleCount).map((duration, index) => {
    const showsAt = tick + (offsets[index] ?? 0);
    tick += duration;
    return video.delay + showsAt / video.timescale;
  });
}

/** Null for a file that its index alone does not describe, such as a fragmented one. */
export function readMovie(boxes: Buffer): Movie | null {
  const [moov] = findBoxes(boxes, 'moov');
  const [mvhd] = findBoxes(boxes, 'moov', 'mvhd');
  if (!moov || !mvhd || findBoxes(moov, 'mvex').length > 0) return null;
  const timescale = afterDates(mvhd);
  const traksOf = (handler: string) =>
    findBoxes(moov, 'trak').filter((trak) => handlerOf(trak) === handler);
  const widest = maxBy(traksOf('vide'), (trak) => boxAt(trak, 'tkhd').subarray(-8).readUInt32BE());
  const video = widest && readTrack(widest, timescale);
  const sounds = traksOf('soun').map((trak) => readTrack(trak, timescale));
  if (!video || video.sampleCount > MAX_FRAMES || !sounds.every((sound) => !!sound)) return null;

  const [stss] = findBoxes(video.table, 'stss');
  return {
    ftyp: findBoxes(boxes, 'ftyp')[0],
    moov,
    timescale,
    video,
    sounds,
    frameTimes: frameTimesOf(video),
    keyframes: stss ? rowsOf(stss, 4, (at) => stss.readUInt32BE(at) - 1) : range(video.sampleCount),
  };
}
