/** A movie without its location has the size of its source, and every sample where it was. */
import { isEqual, sortBy, sumBy } from 'es-toolkit';
import { ProblemError } from '../decode/problem';
import { BOX_HEADER_BYTES, findBoxes, MAX_BOX_HEADER_BYTES, readBox } from '../metadata/boxes';
import { boxAt, bytesIn, handlerOf, readChunks, readSizes } from '../trim/read-movie';
import { words } from '../write-boxes';
import { namesAPlace } from './check';
import { indexWithoutLocation } from './movie-index';
import { startsWith } from './occurrences';
import type { Patch } from './patches';

const MAX_INDEX_BYTES = 64 * 1024 * 1024;
const DESCRIBING = ['ftyp', 'moov', 'uuid', 'meta'];
const FRAGMENTS = ['moof', 'sidx', 'styp', 'mfra'];
/** AVCHD's notes inside a frame: a count, then five bytes each. This one is the latitude's. */
const FRAME_NOTES = { signature: '\x9a\x66MDPM', latitude: 0xb2, withinBytes: 4096 };

type Read = (start: number, length: number) => Promise<Buffer>;
type Stretch = Pick<Patch, 'start' | 'end'>;

/** What is no box, such as a maker's trailer, counts as one last box. */
async function readOutline(read: Read, size: number) {
  const outline = [];
  for (let start = 0; start < size;) {
    const head = await read(start, MAX_BOX_HEADER_BYTES);
    const end = start + (readBox(head, size - start)?.size ?? size - start);
    const headerBytes = startsWith(head, '\0\0\0\x01') ? MAX_BOX_HEADER_BYTES : BOX_HEADER_BYTES;
    outline.push({ type: head.toString('latin1', 4, 8), start, bodyAt: start + headerBytes, end });
    start = end;
  }
  return outline;
}

/** Old QuickTime sound gives every size as 1, and the real one in its description. */
function soundSampleSize(table: Buffer): number {
  const format = boxAt(table, 'stsd').subarray(16);
  return format.readUInt16BE(8) === 1
    ? format.readUInt32BE(36) / format.readUInt32BE(28)
    : (format.readUInt16BE(16) * format.readUInt16BE(18)) / 8;
}

function samplesOf(trak: Buffer): Stretch[] {
  const table = boxAt(trak, 'mdia', 'minf', 'stbl');
  const sizes = readSizes(boxAt(table, 'stsz'));
  if (sizes.sampleSize === 1 && handlerOf(trak) === 'soun') {
    sizes.sampleSize = soundSampleSize(table);
  }
  return readChunks(table).map(({ offset, from, to }) => ({
    start: offset,
    end: offset + Math.ceil(bytesIn(sizes, from, to)),
  }));
}

function gapsIn({ start, end }: Stretch, samples: Stretch[]): Patch[] {
  const gaps = [];
  let at = start;
  for (const sample of [...samples, { start: end, end }]) {
    const until = Math.min(sample.start, end);
    if (until > at) gaps.push({ start: at, end: until });
    at = Math.max(at, sample.end);
  }
  return gaps;
}

/** These boxes, and an empty one for the rest of the stretch. */
function refilled({ start, end }: Stretch, boxes: Buffer = Buffer.alloc(0)): Patch {
  const left = end - start - boxes.length;
  const filler = left < BOX_HEADER_BYTES ? [] : [words([left]), Buffer.from('free')];
  return { start, end, bytes: Buffer.concat([boxes, ...filler]) };
}

function hasPlaceInside(frame: Buffer): boolean {
  const at = frame.indexOf(FRAME_NOTES.signature, 0, 'latin1');
  if (at < 0) return false;
  const escaped = frame.toString('latin1', at + FRAME_NOTES.signature.length);
  const [count = 0, ...notes] = Buffer.from(escaped.replaceAll('\0\0\x03', '\0\0'), 'latin1');
  return notes
    .slice(0, 5 * count)
    .some((byte, at) => at % 5 === 0 && byte === FRAME_NOTES.latitude);
}

/**
 * Besides the tags, all goes that is no sample of a kept track: timed GPS, a dashboard camera's
 * blocks between the frames, and earlier copies of the index.
 */
export async function planMovie(read: Read, size: number, keepsNotes = true): Promise<Patch[]> {
  const outline = await readOutline(read, size);
  const describing = outline.filter(({ type }) => DESCRIBING.includes(type));
  if (sumBy(describing, ({ start, end }) => end - start) > MAX_INDEX_BYTES) {
    throw new ProblemError('TOO_LARGE');
  }
  const parts = [];
  for (const stretch of describing) {
    const before = await read(stretch.start, stretch.end - stretch.start);
    parts.push({ stretch, before, after: indexWithoutLocation(before, keepsNotes) });
  }
  const index = Buffer.concat(parts.map(({ after }) => after));
  if (await namesAPlace(index)) {
    if (keepsNotes) return planMovie(read, size, false);
    throw new ProblemError('UNKNOWN_FORMAT');
  }

  const moov = boxAt(index, 'moov');
  const tracks = findBoxes(moov, 'trak').map((trak) => ({ trak, samples: samplesOf(trak) }));
  const isFragmented = findBoxes(moov, 'mvex').length > 0;
  const trackCount = sumBy(parts, ({ before }) => findBoxes(before, 'moov', 'trak').length);
  const frame = tracks.find(({ trak }) => handlerOf(trak) === 'vide')?.samples[0];
  if (
    (isFragmented && tracks.length < trackCount) ||
    (frame && hasPlaceInside(await read(frame.start, FRAME_NOTES.withinBytes)))
  ) {
    throw new ProblemError('UNKNOWN_FORMAT');
  }

  const samples = sortBy(
    tracks.flatMap((track) => track.samples),
    ['start'],
  );
  const inIndex = parts
    .filter(({ before, after }) => !after.equals(before))
    .map(({ stretch, after }) => refilled(stretch, after));
  const elsewhere = outline.flatMap(({ type, bodyAt, ...stretch }) => {
    if (DESCRIBING.includes(type) || FRAGMENTS.includes(type)) return [];
    const body = { ...stretch, start: bodyAt };
    if (type === 'mdat') return isFragmented ? [] : gapsIn(body, samples);
    // Some cameras state too small a size for `mdat`, so that samples lie after it.
    return gapsIn(body, samples).map((gap) => (isEqual(gap, body) ? refilled(stretch) : gap));
  });
  return sortBy([...inIndex, ...elsewhere], ['start']);
}
