/** Chooses the samples that a trim keeps. */
import type { Trim } from '@hearthroll/contracts';
import { ProblemError } from '../decode/problem';
import { framesAfter, startingPoints } from './frames';
import type { Movie, Track } from './read-movie';
import { countUpTo, lengthOf, type Run, sliceRuns, type Span, totalBefore, totalOf } from './runs';

/** What is left of a track. */
export interface Cut extends Pick<Track, 'delay' | 'firstTick' | 'durations' | 'offsets'> {
  track: Track;
  spans: Span[];
  /** How long it plays, after its delay. */
  seconds: number;
}

const tickAt = (track: Track, seconds: number) =>
  Math.round(track.firstTick + Math.max(0, seconds - track.delay) * track.timescale);

export function startsIn({ keyframes, frameTimes }: Movie) {
  return startingPoints(keyframes.map((index) => ({ index, seconds: frameTimes[index] ?? NaN })));
}

/** The last frame is held until the end, in place of any that had to go with those after it. */
function cutVideo({ video, frameTimes }: Movie, key: number, start: number, end: number): Cut {
  const keyTime = frameTimes[key] ?? 0;
  const { from, to } = framesAfter(key, frameTimes, end);

  // The keyframe is decoded in the place of the last frame that is left out.
  const origin = totalBefore(video.durations, from - 1);
  const keyTick = Math.round(video.firstTick + (keyTime - video.delay) * video.timescale);
  const offsets: Run[] =
    video.offsets.length > 0
      ? [{ count: 1, value: keyTick - origin }, ...sliceRuns(video.offsets, { from, to })]
      : [];
  // Not every player takes a frame that shows before it is decoded, as iPhones write them.
  const shift = offsets.reduce((most, { value }) => Math.max(most, -value), 0);

  const firstTick = tickAt(video, start) - origin + shift;
  const delay = Math.max(0, video.delay - start);
  const durations = sliceRuns(video.durations, { from: from - 1, to: to - 1 });
  const held = tickAt(video, end) - keyTick - totalOf(durations);
  return {
    track: video,
    spans: [
      { from: key, to: key + 1 },
      { from, to },
    ],
    durations: [...durations, { count: 1, value: Math.max(1, held) }],
    offsets: offsets.map(({ count, value }) => ({ count, value: value + shift })),
    delay,
    firstTick: Math.max(0, firstTick),
    seconds: end - start - delay,
  };
}

/** Whole packets. Play begins inside the first, so that sound and picture stay in step. */
function cutSound(track: Track, start: number, end: number): Cut {
  const from = Math.floor(countUpTo(track.durations, tickAt(track, start)));
  const to = Math.min(track.sampleCount, Math.ceil(countUpTo(track.durations, tickAt(track, end))));
  const durations = sliceRuns(track.durations, { from, to });
  const firstTick = tickAt(track, start) - totalBefore(track.durations, from);
  const delay = Math.max(0, track.delay - start);
  const seconds = Math.min(end - start - delay, (totalOf(durations) - firstTick) / track.timescale);
  return { track, spans: [{ from, to }], durations, offsets: [], delay, firstTick, seconds };
}

export function cutMovie(movie: Movie, { trimStartMs, trimEndMs }: Trim): Cut[] {
  const key = startsIn(movie).find(({ ms }) => ms === trimStartMs);
  if (!key) throw new ProblemError('DAMAGED');
  const start = trimStartMs === 0 ? 0 : key.seconds;
  const end = start + (trimEndMs - trimStartMs) / 1000;
  return [
    cutVideo(movie, key.index, start, end),
    ...movie.sounds
      .map((sound) => cutSound(sound, start, end))
      .filter(({ spans, seconds }) => seconds > 0 && spans.every((span) => lengthOf(span) > 0)),
  ];
}
