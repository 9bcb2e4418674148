/**
 * Turns ffmpeg's fragments into an ordinary MP4 whose index comes first, which is the one form that
 * every player starts at once and seeks in. ffmpeg itself writes that only to a file in plain.
 */
import { sum } from 'es-toolkit';
import { BOX_HEADER_BYTES } from '../media/metadata/boxes';
import { box } from '../media/write-boxes';
import { bodiesOf, bodyAt, boxesFrom, boxesIn, uint32s, uint64s } from './mp4-boxes';

const FILE_TYPE = box('ftyp', Buffer.from('isom\0\0\x02\0isomiso2avc1mp41', 'latin1'));
const LARGE_HEADER_BYTES = 16;
const NOT_A_KEYFRAME = 0x10000;

interface Samples {
  durations: number[];
  sizes: number[];
  /** Counted from 1. */
  keyframes: number[];
  /** Runs of samples that lie together. An offset counts from the first byte of all media. */
  chunks: { offset: number; count: number }[];
}

/** Reads a box's 32-bit fields in turn. One that is asked for by a flag is there if that is set. */
function fieldsOf(body: Buffer, start: number) {
  const flags = body.readUInt32BE();
  let at = start - 4;
  return (flag: number) => (flags & flag ? body.readUInt32BE((at += 4)) : undefined);
}

/** `base` is where the fragment's `moof` would begin, if it lay among the media. */
function addRuns(samples: Samples, traf: Buffer, base: number): void {
  const usual = fieldsOf(bodyAt(traf, 'tfhd'), 8);
  const [, duration = 0, size = 0, flags = 0] = [0x2, 0x8, 0x10, 0x20].map(usual);
  for (const trun of bodiesOf(traf, 'trun')) {
    const count = trun.readUInt32BE(4);
    const field = fieldsOf(trun, 8);
    samples.chunks.push({ offset: base + (field(0x1) ?? 0), count });
    const firstFlags = field(0x4) ?? flags;
    for (let index = 0; index < count; index++) {
      samples.durations.push(field(0x100) ?? duration);
      samples.sizes.push(field(0x200) ?? size);
      const own = field(0x400) ?? (index === 0 ? firstFlags : flags);
      if (!(own & NOT_A_KEYFRAME)) samples.keyframes.push(samples.sizes.length);
      if (field(0x800)) throw new Error('Frames are shown in another order than they lie in');
    }
  }
}

const table = (type: string, rows: number[][]) =>
  box(type, uint32s([0, rows.length]), uint32s(rows.flat()));

function sampleTables({ durations, sizes, keyframes, chunks }: Samples, mediaStart: number) {
  const repeats: [count: number, duration: number][] = [];
  for (const duration of durations) {
    const last = repeats.at(-1);
    if (last?.[1] === duration) last[0]++;
    else repeats.push([1, duration]);
  }
  const offsets = chunks.map(({ offset }) => mediaStart + offset);
  const chunkLengths = chunks.map(({ count }, index) => [index + 1, count, 1]);
  return [
    table('stts', repeats),
    table('stsc', chunkLengths),
    box('stsz', uint32s([0, 0, sizes.length]), uint32s(sizes)),
    box('co64', uint32s([0, offsets.length]), uint64s(offsets)),
    ...(keyframes.length < sizes.length
      ? [box('stss', uint32s([0, keyframes.length]), uint32s(keyframes))]
      : []),
  ];
}

/** Where a header of version 0 has its time scale and its duration. A track's has no scale. */
const SCALE_AT = 12;
const DURATION_AT = { mvhd: 16, mdhd: 16, tkhd: 20 };

function indexOf(moov: Buffer, tracks: Samples[], mediaStart: number): Buffer {
  const mvhd = bodyAt(moov, 'mvhd');
  const lasting = (type: keyof typeof DURATION_AT, header: Buffer, duration: number) => {
    const at = DURATION_AT[type];
    return box(type, header.subarray(0, at), uint32s([duration]), header.subarray(at + 4));
  };

  let longest = 0;
  const traks = bodiesOf(moov, 'trak').flatMap((trak, index) => {
    const samples = tracks[index];
    if (!samples) return [];
    const ticks = sum(samples.durations);
    const seconds = ticks / bodyAt(trak, 'mdia', 'mdhd').readUInt32BE(SCALE_AT);
    const movieTicks = Math.ceil(seconds * mvhd.readUInt32BE(SCALE_AT));
    longest = Math.max(longest, movieTicks);

    const fill = (parent: Buffer): Buffer[] =>
      boxesIn(parent).map(({ type, body }) => {
        if (type === 'tkhd') return lasting(type, body, movieTicks);
        if (type === 'mdhd') return lasting(type, body, ticks);
        if (type === 'mdia' || type === 'minf') return box(type, ...fill(body));
        if (type !== 'stbl') return box(type, body);
        return box(type, box('stsd', bodyAt(body, 'stsd')), ...sampleTables(samples, mediaStart));
      });
    return box('trak', ...fill(trak));
  });
  return box('moov', lasting('mvhd', mvhd, longest), ...traks);
}

/** The file is `head()`, which can be had once `media` has ended, and then that media. */
export function defragment(fragments: AsyncIterable<Buffer>) {
  const tracks: Samples[] = [];
  let moov: Buffer | undefined;
  let mediaBytes = 0;

  async function* media(): AsyncGenerator<Buffer> {
    for await (const { type, body } of boxesFrom(fragments)) {
      if (type === 'moov') moov = Buffer.from(body);
      for (const traf of type === 'moof' ? bodiesOf(body, 'traf') : []) {
        const index = bodyAt(traf, 'tfhd').readUInt32BE(4) - 1;
        tracks[index] ??= { durations: [], sizes: [], keyframes: [], chunks: [] };
        addRuns(tracks[index], traf, mediaBytes - body.length - 2 * BOX_HEADER_BYTES);
      }
      if (type !== 'mdat') continue;
      mediaBytes += body.length;
      yield body;
    }
  }

  return {
    media: media(),

    /** How much of the first track has passed so far. */
    seconds(): number {
      if (!moov || !tracks[0]) return 0;
      return sum(tracks[0].durations) / bodyAt(moov, 'trak', 'mdia', 'mdhd').readUInt32BE(SCALE_AT);
    },

    /** Undefined if the first track stayed empty. */
    head(): Buffer | undefined {
      if (!moov || !tracks[0]) return undefined;
      const mediaStart = FILE_TYPE.length + indexOf(moov, tracks, 0).length + LARGE_HEADER_BYTES;
      const mdat = [uint32s([1]), Buffer.from('mdat'), uint64s([LARGE_HEADER_BYTES + mediaBytes])];
      return Buffer.concat([FILE_TYPE, indexOf(moov, tracks, mediaStart), ...mdat]);
    },
  };
}
