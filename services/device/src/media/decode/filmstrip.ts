import { FILMSTRIP_FRAMES } from '@hearthroll/contracts';
import sharp from 'sharp';
import type { Job } from '../job';
import { colourSpaceOf, toSrgb } from './colour';
import { grabFrame, mainFootage, probe } from './ffmpeg';
import { fromPixels, toPixels } from './pixels';
import { ProblemError } from './problem';
import { shortEdge, sizeFor } from './sizes';
import { displayedSize } from './video';

const EDGE_PX = 144;
/** In anything larger, decoding on from a keyframe to an exact time takes seconds. */
const MAX_EXACT_EDGE_PX = 720;

export async function renderFilmstrip(job: Job): Promise<Uint8Array> {
  const { streams, seconds } = await probe(job);
  const stream = mainFootage(streams);
  const size = stream && displayedSize(stream);
  if (!stream || !size || !(seconds > 0)) throw new ProblemError('UNKNOWN_FORMAT');
  const small = sizeFor({ shortEdgePx: EDGE_PX, longEdgePx: 4 * EDGE_PX }, size);
  const isRough = shortEdge(size) > MAX_EXACT_EDGE_PX;
  const raw = { width: EDGE_PX, height: EDGE_PX, channels: 3 } as const;

  const tiles = [];
  let input: Buffer | undefined;
  for (let index = 0; index < FILMSTRIP_FRAMES; index++) {
    const at = ((index + 0.5) * seconds) / FILMSTRIP_FRAMES;
    const frame = await grabFrame(job, stream, small, at, isRough);
    if (frame) input = await fromPixels(frame).resize(EDGE_PX, EDGE_PX).raw().toBuffer();
    if (input) tiles.push({ input, raw, left: index * EDGE_PX, top: 0 });
  }
  const create = { ...raw, width: FILMSTRIP_FRAMES * EDGE_PX, background: 'black' };
  const strip = fromPixels(await toPixels(sharp({ create }).composite(tiles).removeAlpha()));
  const space = colourSpaceOf(stream.color_primaries, stream.color_transfer);
  return (await toSrgb(strip, space)).jpeg().toBuffer();
}
