import { randomUUID } from 'node:crypto';
import { convertWithFfmpeg, makePng } from './media-files';

const words = (text: string) => text.split(' ');

/** With filler, so that every second has the same number of bytes. */
const STEADY_H264 = words(
  '-c:v libx264 -preset veryfast -b:v 400k -maxrate 400k -bufsize 40k ' +
    '-x264-params nal-hrd=cbr:scenecut=0',
);

interface SteadyVideoOptions {
  seconds?: number;
  extension?: string;
  size?: string;
  /** ffmpeg's options for the codecs and the container, in place of steady H.264. */
  codec?: string[];
}

/** A moving test card with a rising tone, 30 frames and one keyframe each second. */
export async function makeSteadyVideo(options: SteadyVideoOptions = {}): Promise<Buffer> {
  const { seconds = 10, extension = 'mp4', size = '160x96', codec = STEADY_H264 } = options;
  const args = words(
    `-f lavfi -i testsrc2=size=${size}:rate=30 -f lavfi -i aevalsrc=sin(2000*t+300*t*t) ` +
      `-map 1 -map 2 -t ${seconds} -g 30 -pix_fmt yuv420p -metadata comment=${randomUUID()}`,
  );
  return convertWithFfmpeg(await makePng({ width: 2, height: 2 }), [...args, ...codec], extension);
}
