/**
 * A trimmed movie is the source's own index with shorter tables, before the source's own samples.
 * ffmpeg would write the index anew, which loses Dolby Vision in a QuickTime file and moves an
 * iPhone's date and place, and into a pipe it can write only fragments.
 */
import { sortBy, sumBy } from 'es-toolkit';
import { ProblemError } from '../decode/problem';
import type { Splice } from '../job';
import { findBoxes, readBoxes } from '../metadata/boxes';
import { box, words } from '../write-boxes';
import type { Cut } from './cut-movie';
import { boxAt, bytesIn, idOf, isWide, type Movie, NORMAL_RATE, runsIn } from './read-movie';
import { lengthOf, overlap, type Run, sliceRuns, type Span, totalOf } from './runs';

const NOTHING = Buffer.alloc(0);
const VERSION_1 = 0x01000000;
/** Leaves room for the index before places in the file need eight bytes. */
const MAX_NARROW_BYTES = 2 ** 32 - 2 ** 27;
/** How JPEG and PNG begin. Cameras keep a picture of the first frame among their notes. */
const PICTURES = ['ffd8ffdb', 'ffd8ffe0', 'ffd8ffe1', 'ffd8ffc4', 'ffd8fffe', '89504e47'];

interface Piece extends Span {
  offset: number;
  length: number;
  description: number;
  /** Among the samples of the new file. */
  place: number;
}

const runRows = (runs: Run[]) =>
  words([runs.length, ...runs.flatMap(({ count, value }) => [count, value])]);

/** The same boxes, with new content for those that are named. Null drops a box. */
function rewritten(parent: Buffer, changes: Record<string, (body: Buffer) => Buffer | null>) {
  const boxes = readBoxes(parent).map(({ type, body }) => {
    const content = changes[type] ? changes[type](body) : body;
    return content ? box(type, content) : NOTHING;
  });
  return Buffer.concat(boxes);
}

/** `gap` is how many bytes lie between the header's dates and its duration. */
function lasting(header: Buffer, gap: number, ticks: number): Buffer {
  const changed = Buffer.from(header);
  words([ticks], isWide(header) ? 8 : 4).copy(changed, (isWide(header) ? 20 : 12) + gap);
  return changed;
}

const holdsPicture = (body: Buffer) => PICTURES.some((start) => body.includes(start, 0, 'hex'));

const WITHOUT_PICTURES = {
  free: () => null,
  uuid: (body: Buffer) => (holdsPicture(body) ? null : body),
  meta: (body: Buffer) => (holdsPicture(body) ? null : body),
  udta(body: Buffer) {
    if (!holdsPicture(body)) return body;
    const notes = readBoxes(body).filter((note) => !holdsPicture(note.body));
    return Buffer.concat(notes.map((note) => box(note.type, note.body)));
  },
};

function piecesOf({ track, spans }: Cut): Piece[] {
  return spans.flatMap((span) =>
    track.chunks.flatMap((chunk) => {
      const { from, to } = overlap(span, chunk);
      if (from >= to) return [];
      const offset = chunk.offset + bytesIn(track, chunk.from, from);
      return [{ ...chunk, from, to, offset, length: bytesIn(track, from, to), place: 0 }];
    }),
  );
}

/** The new numbers, from 1, of the samples that are kept. */
function renumbered(samples: number[], spans: Span[]): number[] {
  let before = 0;
  return spans.flatMap((span) => {
    const shift = before + 1 - span.from;
    before += lengthOf(span);
    return samples.filter((at) => at >= span.from && at < span.to).map((at) => at + shift);
  });
}

/** Such as how much sound a decoder needs to get going, without which Apple's players guess. */
function sampleGroups({ track, spans }: Cut): Buffer[] {
  const members = findBoxes(track.table, 'sbgp').map((body) => {
    const countAt = isWide(body) ? 12 : 8;
    const runs = sliceRuns(runsIn(body, countAt), ...spans);
    return box('sbgp', body.subarray(0, countAt), runRows(runs));
  });
  return [...findBoxes(track.table, 'sgpd').map((body) => box('sgpd', body)), ...members];
}

function sampleTable(movie: Movie, cut: Cut, pieces: Piece[], places: Buffer): Buffer {
  const { track, spans, durations, offsets } = cut;
  const keyframes = track === movie.video ? renumbered(movie.keyframes, spans) : [];
  const sizes = spans.map(({ from, to }) =>
    track.sampleSize ? NOTHING : track.sizes.subarray(4 * from, 4 * to),
  );
  const kinds = pieces
    .map((piece, index) => [index + 1, lengthOf(piece), piece.description])
    .filter((kind, index, all) => kind.slice(1).join() !== all[index - 1]?.slice(1).join());
  return Buffer.concat([
    box('stsd', boxAt(track.table, 'stsd')),
    box('stts', words([0]), runRows(durations)),
    offsets.length > 0 ? box('ctts', words([0]), runRows(offsets)) : NOTHING,
    keyframes.length > 0 ? box('stss', words([0, keyframes.length]), words(keyframes)) : NOTHING,
    box('stsc', words([0, kinds.length]), words(kinds.flat())),
    box('stsz', words([0, track.sampleSize, sumBy(spans, lengthOf)]), ...sizes),
    places,
    ...sampleGroups(cut),
  ]);
}

function editList(delay: number, duration: number, firstTick: number): Buffer {
  const steps = [...(delay > 0 ? [[delay, -1]] : []), [duration, firstTick]];
  const wide = Math.max(duration, firstTick) >= 2 ** 31;
  const rows = steps.flatMap((step) => [words(step, wide ? 8 : 4), words([NORMAL_RATE])]);
  return box('edts', box('elst', words([wide ? VERSION_1 : 0, steps.length]), ...rows));
}

export const linksOnlyTo = (trackIds: number[], tref: Buffer) =>
  readBoxes(tref).every(({ body }) => body.length === 4 && trackIds.includes(body.readInt32BE()));

function trackBox(movie: Movie, cut: Cut, table: Buffer, keptIds: number[]): Buffer {
  const { trak } = cut.track;
  const delay = Math.round(cut.delay * movie.timescale);
  const duration = Math.round(cut.seconds * movie.timescale);
  const rest = rewritten(trak, {
    ...WITHOUT_PICTURES,
    tkhd: () => null,
    edts: () => null,
    tref: (links) => (linksOnlyTo(keptIds, links) ? links : null),
    mdia: (mdia) =>
      rewritten(mdia, {
        mdhd: (mdhd) => lasting(mdhd, 4, totalOf(cut.durations)),
        minf: (minf) => rewritten(minf, { stbl: () => table }),
      }),
  });
  const header = box('tkhd', lasting(boxAt(trak, 'tkhd'), 8, delay + duration));
  return Buffer.concat([header, editList(delay, duration, cut.firstTick), rest]);
}

/** Tracks without a cut, such as depth maps and timed notes, are left out. */
export function writeMovie(movie: Movie, cuts: Cut[], sourceSize: number): Splice {
  const tracks = cuts.map((cut) => ({ cut, pieces: piecesOf(cut) }));
  const ranges: Splice['ranges'] = [];
  let size = 0;
  const allPieces = tracks.flatMap(({ pieces }) => pieces);
  for (const piece of sortBy(allPieces, ['offset'])) {
    const last = ranges.at(-1);
    const end = piece.offset + piece.length;
    if (piece.offset < (last?.end ?? 0) || end > sourceSize) throw new ProblemError('DAMAGED');
    if (last?.end === piece.offset) last.end = end;
    else ranges.push({ start: piece.offset, end });
    piece.place = size;
    size += piece.length;
  }

  const wide = size > MAX_NARROW_BYTES;
  const keptIds = cuts.map(({ track }) => track.id);
  const seconds = Math.max(...cuts.map((cut) => cut.delay + cut.seconds));

  function headBefore(samplesAt: number): Buffer {
    const index = rewritten(movie.moov, {
      ...WITHOUT_PICTURES,
      mvhd: (mvhd) => lasting(mvhd, 4, Math.round(seconds * movie.timescale)),
      trak(trak) {
        const kept = tracks.find(({ cut }) => cut.track.id === idOf(trak));
        if (!kept) return null;
        const { cut, pieces } = kept;
        const offsets = pieces.map(({ place }) => samplesAt + place);
        const rows = [words([0, offsets.length]), words(offsets, wide ? 8 : 4)];
        const table = sampleTable(movie, cut, pieces, box(wide ? 'co64' : 'stco', ...rows));
        return trackBox(movie, cut, table, keptIds);
      },
    });
    return Buffer.concat([
      movie.ftyp ? box('ftyp', movie.ftyp) : NOTHING,
      box('moov', index),
      words([wide ? 1 : size + 8]),
      Buffer.from('mdat'),
      wide ? words([size + 16], 8) : NOTHING,
    ]);
  }
  // The index says where the samples are, and they follow it.
  return { head: headBefore(headBefore(0).length), ranges };
}
