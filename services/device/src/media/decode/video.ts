import { MAX_PICTURE_PIXELS } from '@hearthroll/contracts';
import { attempt } from 'es-toolkit';
import type { Job } from '../job';
import { probePhoneClip } from '../metadata/phone-clip';
import { positive } from '../metadata/values';
import { readMovieIndex, readVideoTags } from '../metadata/video-tags';
import { isIndexed } from '../scan-limit';
import { colourSpaceOf, toSrgb } from './colour';
import { grabFrame, mainFootage, pixelsIn, probe, type Stream } from './ffmpeg';
import type { OpenFile } from './open-file';
import { fromPixels, type Pixels } from './pixels';
import { ProblemError } from './problem';
import { sizeFor, turned, type Size } from './sizes';

/** Where to look for a poster when a video fades in. */
const AFTER_FADE_SECONDS = 2;
const BLANK_SPREAD = 24;

function isBlank({ data }: Pixels): boolean {
  const first = data.readUInt8();
  return data.every((level) => Math.abs(level - first) < BLANK_SPREAD);
}

/** Camcorders store pixels that are not square, and phones store upright video on its side. */
export function displayedSize(stream: Stream): Size | null {
  const [across = NaN, down = NaN] = (stream.sample_aspect_ratio ?? '').split(':').map(Number);
  const stretch = across / down >= 1 / 4 && across / down <= 4 ? across / down : 1;
  const [width, height] = [positive((stream.width ?? 0) * stretch), positive(stream.height)];
  if (!width || !height) return null;
  const rotation = stream.side_data_list?.find((data) => data.rotation)?.rotation ?? 0;
  return Math.abs(rotation) % 180 === 90 ? turned({ width, height }) : { width, height };
}

async function describe(job: Job) {
  const index = isIndexed(job.format.mimeType) ? await readMovieIndex(job) : null;
  const [, ofPhone] = attempt(() => index && probePhoneClip(index));
  return { ...(ofPhone ?? (await probe(job))), index };
}

/** Also opens the still formats that only ffmpeg reads. */
export async function openVideo(job: Job): Promise<OpenFile> {
  const { streams, seconds, tags, index } = await describe(job);
  const stream = mainFootage(streams);
  const size = stream && displayedSize(stream);
  const durationMs = job.format.kind === 'video' ? positive(seconds * 1000) : null;

  return {
    facts: { ...(await readVideoTags(job, tags, index)), ...size, durationMs },
    async decode(target) {
      if (!stream) throw new ProblemError(streams.length ? 'UNKNOWN_FORMAT' : 'DAMAGED');
      if (!stream.codec_name) throw new ProblemError('DECODER_MISSING');
      if (!size) throw new ProblemError('DAMAGED');
      if (pixelsIn(stream) > MAX_PICTURE_PIXELS) throw new ProblemError('TOO_LARGE');

      const frameAt = (at: number) => grabFrame(job, stream, sizeFor(target, size), at);
      let frame = await frameAt(0);
      if (!frame) throw new ProblemError('DAMAGED');
      if (durationMs && isBlank(frame)) {
        frame = (await frameAt(Math.min(AFTER_FADE_SECONDS, seconds / 2))) ?? frame;
      }
      const space = colourSpaceOf(stream.color_primaries, stream.color_transfer);
      return toSrgb(fromPixels(frame), space);
    },
  };
}
