import { mapKeys, maxBy } from 'es-toolkit';
import type { Job } from '../job';
import { isIndexed } from '../scan-limit';
import type { Pixels } from './pixels';
import { ProblemError } from './problem';
import type { Size } from './sizes';
import { runTool } from './tool';

/** None of these follows a name in the file, as playlists and scripts do. */
const CONTAINERS = 'mov,avi,mpegts,mpeg,mpegvideo,m4v,matroska,asf,dv,flv,mxf';
const STILLS = 'bmp_pipe,j2k_pipe,jpegxl_pipe,psd_pipe';

/** How far past its starting point ffmpeg may look for a frame that decodes. */
const SEARCH_SECONDS = 10;
const MAX_INTERLACED_LINES = 1088;

export interface Stream {
  index: number;
  codec_type?: string;
  codec_name?: string;
  width?: number;
  height?: number;
  sample_aspect_ratio?: string;
  field_order?: string;
  color_space?: string;
  color_primaries?: string;
  color_transfer?: string;
  disposition?: { attached_pic?: number };
  side_data_list?: { rotation?: number }[];
}

interface ProbeOutput {
  streams?: Stream[];
  format?: {
    format_name: string;
    start_time?: string;
    duration?: string;
    tags?: Record<string, string>;
  };
}

/** Opens the job's file, and lets ffmpeg open nothing else. Options for the input go before it. */
export function inputOptions({ format, url }: Job): string[] {
  return [
    ...['-v', 'quiet', '-threads', '1', '-protocol_whitelist', 'http,tcp'],
    ...['-format_whitelist', format.decoder === 'frame' ? STILLS : CONTAINERS, '-i', url],
  ];
}

export type Probe = Pick<Awaited<ReturnType<typeof probe>>, 'streams' | 'seconds' | 'tags'>;

export async function probe(job: Job) {
  const args = [...inputOptions(job), '-show_format', '-show_streams', '-of', 'json'];
  const output = await runTool('ffprobe', args);
  const { format, streams = [] } = JSON.parse(output.toString()) as ProbeOutput;
  if (!format) throw new ProblemError('DAMAGED');
  return {
    streams,
    isMovie: format.format_name.startsWith('mov'),
    startSeconds: Number(format.start_time) || 0,
    seconds: Number(format.duration),
    tags: mapKeys(format.tags ?? {}, (_, key) => key.toLowerCase()),
  };
}

export const pixelsIn = ({ width = 0, height = 0 }: Stream) => width * height;

export function mainFootage(streams: Stream[]): Stream | undefined {
  const footage = streams.filter(
    ({ codec_type, disposition }) => codec_type === 'video' && !disposition?.attached_pic,
  );
  return maxBy(footage, (stream) => (stream.codec_name ? pixelsIn(stream) : -1));
}

/**
 * One upright frame in the stream's own colours, or null if none decodes there. A rough one is the
 * keyframe before that time.
 */
export async function grabFrame(
  job: Job,
  stream: Stream,
  { width, height }: Size,
  atSeconds: number,
  isRough = false,
): Promise<Pixels | null> {
  // Players take HD without a tag as BT.709; ffmpeg alone would take it as BT.601.
  const isUntaggedHd =
    !stream.color_space && Math.min(stream.width ?? 0, stream.height ?? 0) >= 720;
  // The filter waits for a second frame, which is wasted on what is never interlaced.
  const mayBeInterlaced =
    (stream.height ?? 0) <= MAX_INTERLACED_LINES &&
    stream.field_order !== 'progressive' &&
    stream.codec_name !== 'hevc';
  // ffmpeg would decode some frames first, to learn what the index says.
  const needsNoProbe = atSeconds === 0 && isIndexed(job.format.mimeType);
  const filters = [
    ...(mayBeInterlaced ? ['yadif=deint=interlaced'] : []),
    `scale=${width}:${height}:flags=bicubic+accurate_rnd+full_chroma_int` +
      `:in_color_matrix=${isUntaggedHd ? 'bt709' : 'auto'}`,
  ];
  const data = await runTool('ffmpeg', [
    ...['-nostdin', '-filter_threads', '1', '-t', String(SEARCH_SECONDS)],
    ...(atSeconds ? ['-ss', atSeconds.toFixed(3)] : []),
    ...(isRough ? ['-noaccurate_seek'] : []),
    ...(needsNoProbe ? ['-nofind_stream_info'] : []),
    ...inputOptions(job),
    ...(isRough ? ['-fps_mode', 'passthrough'] : []),
    ...['-map', `0:${stream.index}`, '-frames:v', '1', '-vf', filters.join(',')],
    ...['-threads', '1', '-pix_fmt', 'rgb24', '-f', 'rawvideo', 'pipe:1'],
  ]);
  return data.length === width * height * 3 ? { data, width, height } : null;
}
