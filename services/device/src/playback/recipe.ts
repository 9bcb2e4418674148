/** Which videos play in every browser, and how ffmpeg makes a copy of the others that does. */
import { maxBy } from 'es-toolkit';
import type { Stream } from '../media/decode/ffmpeg';

const SHORT_EDGE_PX = 720;
const LONG_EDGE_PX = 1920;
/** Phones' H.264 decoders end at level 5.2. */
const MAX_DECODED_PIXELS = 4096 * 2304;
const HDR_CURVES = ['arib-std-b67', 'smpte2084'];
/** The frames carry the colour tags: from ffmpeg 7.1, theirs win over the output's options. */
const PLAIN_FRAMES = [
  'format=yuv420p',
  'setsar=1',
  'sidedata=delete',
  'setparams=colorspace=bt709:color_primaries=bt709:color_trc=bt709',
];

interface Track extends Stream {
  pix_fmt?: string;
  field_order?: string;
}

export function tracksOf(streams: Track[]) {
  const named = streams.filter((stream) => stream.codec_name && !stream.disposition?.attached_pic);
  const video = maxBy(
    named.filter((stream) => stream.codec_type === 'video'),
    ({ width = 0, height = 0 }) => width * height,
  );
  return video && { video, audio: named.find((stream) => stream.codec_type === 'audio') };
}

export type Tracks = NonNullable<ReturnType<typeof tracksOf>>;

const isHdr = (video: Track) => HDR_CURVES.includes(video.color_transfer ?? '');

/** For tracks in an MP4 or QuickTime file, which browsers read alike. */
export function playEverywhere({ video, audio }: Tracks): boolean {
  const { codec_name, pix_fmt = '', field_order = 'unknown', width = 0, height = 0 } = video;
  return (
    codec_name === 'h264' &&
    ['yuv420p', 'yuvj420p'].includes(pix_fmt) &&
    ['progressive', 'unknown'].includes(field_order) &&
    width * height <= MAX_DECODED_PIXELS &&
    !isHdr(video) &&
    (!audio || audio.codec_name === 'aac')
  );
}

function filtersFor(video: Track): string[] {
  const shrink = `min(1,min(${SHORT_EDGE_PX}/min(iw*sar,ih),${LONG_EDGE_PX}/max(iw*sar,ih)))`;
  const even = (edge: string) => `'max(2,round(${edge}*${shrink}/2)*2)'`;
  const scale = `scale=${even('iw*sar')}:${even('ih')}`;
  if (isHdr(video)) {
    return [
      scale,
      // As in the poster: white is 203 nits, and only what is above half of that is squeezed.
      `zscale=tin=${video.color_transfer}:pin=bt2020:min=bt2020nc:t=linear:npl=203`,
      'format=gbrpf32le',
      'zscale=pin=bt2020:p=bt709',
      'tonemap=mobius:param=0.5:desat=0',
      'zscale=t=bt709:m=bt709:r=tv',
    ];
  }
  // Players take HD without a tag as BT.709; ffmpeg alone would take it as BT.601.
  const isUntaggedHd = !video.color_space && Math.min(video.width ?? 0, video.height ?? 0) >= 720;
  return [
    'yadif=deint=interlaced',
    `${scale}:in_color_matrix=${isUntaggedHd ? 'bt709' : 'auto'}:out_color_matrix=bt709:out_range=tv`,
  ];
}

/** Upright H.264 and AAC with no metadata, in fragments, since a pipe cannot seek. */
export function outputOptions({ video, audio }: Tracks): string[] {
  return [
    ...['-map', `0:${video.index}`, ...(audio ? ['-map', `0:${audio.index}`] : [])],
    ...['-map_metadata', '-1', '-map_chapters', '-1'],
    ...['-vf', [...filtersFor(video), ...PLAIN_FRAMES].join(',')],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23', '-threads', '2', '-fpsmax', '60'],
    // Without B-frames, frames are shown in the order in which they lie: `defragment` counts on it.
    ...['-maxrate', '4M', '-bufsize', '8M', '-g', '60', '-bf', '0'],
    ...['-c:a', 'aac', '-b:a', '128k', '-ac', '2', '-af', 'aresample=48000:async=1:first_pts=0'],
    ...['-movflags', 'empty_moov+frag_keyframe+default_base_moof+skip_trailer'],
    ...['-frag_duration', '2000000', '-f', 'mp4', 'pipe:1'],
  ];
}
