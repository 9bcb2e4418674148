/** Trimming by ffmpeg, for every container that has no whole index to rewrite. */
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import type { Trim } from '@hearthroll/contracts';
import { inputOptions, mainFootage, probe, type Stream } from '../decode/ffmpeg';
import { memoryFileRoom, withMemoryFile } from '../decode/memory-file';
import { ProblemError } from '../decode/problem';
import { readRange } from '../decode/read-range';
import { streamTool } from '../decode/tool';
import type { Job } from '../job';
import type { Consume } from '../types';
import { framesAfter, startingPoints } from './frames';

/** Up to this size the result is made in memory, where ffmpeg can go back and add its index. */
const MAX_INDEXED_BYTES = 192 * 1024 * 1024;
const RUN_UP_SECONDS = 10;
const TS_SYNC_BYTE = 0x47;

const MUXERS: Record<string, string> = {
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/3gpp': '3gp',
  'video/3gpp2': '3g2',
  'video/x-msvideo': 'avi',
  'video/mp2t': 'mpegts',
  'video/mpeg': 'vob',
  'video/x-matroska': 'matroska',
  'video/webm': 'webm',
  'video/x-ms-wmv': 'asf',
  'video/x-flv': 'flv',
  'video/dv': 'dv',
  'application/mxf': 'mxf',
};

type Survey = Awaited<ReturnType<typeof survey>>;

/** Reads the whole file for its keyframes. Their times count from the file's own start. */
export async function survey(job: Job, signal: AbortSignal) {
  const { streams, startSeconds, isMovie, tags } = await probe(job);
  const footage = mainFootage(streams);
  if (!footage) throw new ProblemError('UNKNOWN_FORMAT');
  const args = [
    ...inputOptions(job),
    ...['-select_streams', String(footage.index), '-of', 'csv=p=0'],
    ...['-show_entries', 'packet=pts_time,dts_time,flags'],
  ];
  const frameTimes: number[] = [];
  const keyframes = [];
  const input = Readable.from(streamTool('ffprobe', args, signal));
  for await (const line of createInterface({ input })) {
    const [showing, decoding, flags] = line.split(',');
    if (flags === undefined) continue;
    // Some containers give a frame only one of its times, or none.
    const times = [showing, decoding].map((time) => Number(time) - startSeconds);
    const [seconds, decodedAt = seconds] = times.filter(Number.isFinite);
    if (flags.includes('K') && seconds !== undefined && decodedAt !== undefined) {
      keyframes.push({ index: frameTimes.length, seconds, decodedAt });
    }
    frameTimes.push(seconds ?? frameTimes.at(-1) ?? 0);
  }
  const sounds = streams.filter((stream) => stream.codec_type === 'audio' && stream.codec_name);
  return {
    footage,
    sounds,
    isMovie,
    hasPhoneTags: Object.keys(tags).some((name) => name.startsWith('com.')),
    startSeconds,
    frameTimes,
    starts: startingPoints(keyframes),
  };
}

/** Plain sound is cut to the sample, which changes none of them. */
function soundOptions({ index, codec_name = '' }: Stream, place: number): string[] {
  const isPlain = /^pcm_[su]\d/.test(codec_name);
  return ['-map', `0:${index}`, `-c:a:${place}`, isPlain ? codec_name : 'copy'];
}

/**
 * ffmpeg seeks only roughly in these containers, so it starts early and copies from the moment at
 * which the keyframe is decoded, by the file's own clock. A filter then drops frames by their number.
 */
function cutOptions(job: Job, surveyed: Survey, trim: Trim): string[] {
  const { starts, frameTimes, startSeconds, footage, sounds } = surveyed;
  const key = starts.find(({ ms }) => ms === trim.trimStartMs);
  if (!key) throw new ProblemError('DAMAGED');
  const end = trim.trimEndMs / 1000;
  const { from, to } = framesAfter(key.index, frameTimes, end);
  const isOutside = `gt(n,0)*lt(n,${from - key.index})+gte(n,${to - key.index})`;
  const origin = key.ms === 0 ? 0 : key.decodedAt - 0.001;
  const skipped = Math.floor(origin) - RUN_UP_SECONDS;
  return [
    ...(skipped > 0 ? ['-ss', String(skipped)] : []),
    // At a high bitrate the first sound lies further in than ffmpeg looks by itself.
    ...['-probesize', '100M'],
    ...inputOptions(job),
    ...(key.ms === 0 ? [] : ['-copyts', '-ss', (startSeconds + origin).toFixed(6)]),
    ...['-t', (end - origin).toFixed(6), '-map', `0:${footage.index}`, '-c:v', 'copy'],
    ...['-bsf:v', `noise=amount=0:drop=${isOutside.replaceAll(',', '\\,')}`],
    ...sounds.flatMap(soundOptions),
    ...['-map_metadata', '0', '-map_chapters', '-1', '-strict', 'unofficial'],
  ];
}

async function containerOptions(job: Job, { isMovie, hasPhoneTags }: Survey, canGoBack: boolean) {
  const muxer = MUXERS[job.format.mimeType];
  if (!muxer) throw new ProblemError('UNKNOWN_FORMAT');
  // A camcorder's transport stream has four bytes of time before each packet.
  const isTimed = muxer === 'mpegts' && (await readRange(job, 0, 1))[0] !== TS_SYNC_BYTE;
  const flags = [
    canGoBack ? 'faststart' : 'frag_keyframe+delay_moov+default_base_moof',
    ...(hasPhoneTags ? ['use_metadata_tags'] : []),
  ];
  return [
    ...(isTimed ? ['-mpegts_m2ts_mode', '1'] : []),
    ...(isMovie ? ['-movflags', flags.join('+')] : []),
    ...['-f', muxer],
  ];
}

/** ffmpeg fills in an AVI's lengths last, which it cannot do in a pipe. */
async function* withAviLengths(avi: AsyncIterable<Buffer>, seconds: number) {
  let isHeader = true;
  for await (const piece of avi) {
    if (isHeader) {
      const header = piece.toString('latin1', 0, piece.indexOf('movi'));
      // The file's size, as in a capture that is still going on.
      piece.writeUInt32LE(0, 4);
      for (const { index } of header.matchAll(/strh.{4}(vids|auds)/gs)) {
        const perSecond = piece.readUInt32LE(index + 32) / piece.readUInt32LE(index + 28);
        piece.writeUInt32LE(Math.round(seconds * perSecond), index + 40);
      }
    }
    isHeader = false;
    yield piece;
  }
}

export async function remux<Result>(
  job: Job,
  surveyed: Survey,
  trim: Trim,
  signal: AbortSignal,
  consume: Consume<Result>,
): Promise<Result> {
  const fits = job.size <= Math.min(MAX_INDEXED_BYTES, await memoryFileRoom());
  const args = [
    ...['-nostdin', '-y', ...cutOptions(job, surveyed, trim)],
    ...(await containerOptions(job, surveyed, fits)),
  ];
  if (!fits) {
    const piped = streamTool('ffmpeg', [...args, 'pipe:1'], signal);
    const seconds = (trim.trimEndMs - trim.trimStartMs) / 1000;
    return consume(MUXERS[job.format.mimeType] === 'avi' ? withAviLengths(piped, seconds) : piped);
  }
  return withMemoryFile(Buffer.alloc(0), (path, file) => {
    async function* written() {
      yield* streamTool('ffmpeg', [...args, path], signal);
      yield* file.createReadStream({ start: 0, autoClose: false }) as AsyncIterable<Buffer>;
    }
    return consume(written());
  });
}
