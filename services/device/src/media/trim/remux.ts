/** Trimming by ffmpeg, for every container that has no whole index to rewrite. */
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import type { Trim } from '@hearthroll/contracts';
import { inputOptions, mainFootage, probe, type Stream } from '../decode/ffmpeg';
import { withMemoryFile } from '../decode/memory-file';
import { ProblemError } from '../decode/problem';
import { readRange } from '../decode/read-range';
import { streamTool } from '../decode/tool';
import type { Job } from '../job';
import type { Consume } from '../types';
import { startingPoints } from './starting-points';

/** Up to this size the result is made in memory, where ffmpeg can go back and add its index. */
const MAX_INDEXED_BYTES = 192 * 1024 * 1024;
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

export type Survey = Awaited<ReturnType<typeof survey>>;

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
  const keyframes = [];
  const input = Readable.from(streamTool('ffprobe', args, signal));
  for await (const line of createInterface({ input })) {
    if (!line.includes('K')) continue;
    const times = line.split(',', 2).map((time) => Number(time) - startSeconds);
    const [seconds, decodedAt = seconds] = times.filter(Number.isFinite);
    if (seconds !== undefined && decodedAt !== undefined) keyframes.push({ seconds, decodedAt });
  }
  const sounds = streams.filter((stream) => stream.codec_type === 'audio' && stream.codec_name);
  return { footage, sounds, isMovie, tags, starts: startingPoints(keyframes) };
}

/** Plain sound is cut to the sample, which changes none of them. */
function soundOptions({ index, codec_name = '' }: Stream, place: number): string[] {
  const isPlain = /^pcm_[su]\d/.test(codec_name);
  return ['-map', `0:${index}`, `-c:a:${place}`, isPlain ? codec_name : 'copy'];
}

/**
 * ffmpeg cuts by when frames are decoded, and seeks only roughly in these containers. So it starts
 * early, and a filter drops what shows before the keyframe, and all from the first frame past the end.
 */
function cutOptions(job: Job, { starts, footage, sounds }: Survey, trim: Trim): string[] {
  const key = starts.find(({ ms }) => ms === trim.trimStartMs);
  if (!key) throw new ProblemError('DAMAGED');
  const origin = key.ms === 0 ? 0 : key.decodedAt - 0.001;
  const skipped = Math.max(0, Math.floor(origin) - 10);
  const first = (key.seconds - origin - 0.002).toFixed(6);
  const end = (trim.trimEndMs / 1000 - origin - 0.002).toFixed(6);
  const isOutside = `not(eq(pts,nopts))*lt(pts*tb,${first})+st(0,ld(0)+gte(pts*tb,${end}))`;
  return [
    ...(skipped > 0 ? ['-ss', String(skipped)] : []),
    ...inputOptions(job),
    ...(origin > 0 ? ['-ss', (origin - skipped).toFixed(6)] : []),
    ...['-t', end, '-map', `0:${footage.index}`, '-c:v', 'copy'],
    ...['-bsf:v', `noise=amount=0:drop=${isOutside.replaceAll(',', '\\,')}`],
    ...sounds.flatMap(soundOptions),
    ...['-map_metadata', '0', '-map_chapters', '-1', '-strict', 'unofficial'],
  ];
}

async function containerOptions(job: Job, { isMovie, tags }: Survey, canGoBack: boolean) {
  const muxer = MUXERS[job.format.mimeType];
  if (!muxer) throw new ProblemError('UNKNOWN_FORMAT');
  // A camcorder's transport stream has four bytes of time before each packet.
  const isTimed = muxer === 'mpegts' && (await readRange(job, 0, 1))[0] !== TS_SYNC_BYTE;
  const flags = [
    canGoBack ? 'faststart' : 'frag_keyframe+delay_moov+default_base_moof',
    ...(Object.keys(tags).some((name) => name.startsWith('com.')) ? ['use_metadata_tags'] : []),
  ];
  return [
    ...(isTimed ? ['-mpegts_m2ts_mode', '1'] : []),
    ...(isMovie ? ['-movflags', flags.join('+')] : []),
    ...['-f', muxer],
  ];
}

export async function remux<Result>(
  job: Job,
  surveyed: Survey,
  trim: Trim,
  signal: AbortSignal,
  consume: Consume<Result>,
): Promise<Result> {
  const fits = job.size <= MAX_INDEXED_BYTES;
  const args = [
    ...['-nostdin', '-y', ...cutOptions(job, surveyed, trim)],
    ...(await containerOptions(job, surveyed, fits)),
  ];
  if (!fits) return consume(streamTool('ffmpeg', [...args, 'pipe:1'], signal));
  return withMemoryFile(Buffer.alloc(0), (path, file) => {
    async function* written() {
      yield* streamTool('ffmpeg', [...args, path], signal);
      yield* file.createReadStream({ start: 0, autoClose: false }) as AsyncIterable<Buffer>;
    }
    return consume(written());
  });
}
