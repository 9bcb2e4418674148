import { box } from '@hearthroll/dev/testing/media-containers';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { makeSteadyVideo } from '@hearthroll/dev/testing/steady-video';
import { expect, test } from 'vitest';
import { readBoxes } from '../metadata/boxes';
import { cutMovie } from '../trim/cut-movie';
import { readMovie } from '../trim/read-movie';
import { writeMovie } from '../trim/write-movie';
import { expectTrimOf, sharedEditor } from './editing';

const { openVideo } = sharedEditor();

const H264 = '-c:v libx264 -preset veryfast -x264-params scenecut=0';
const video = (extension, codec) =>
  makeSteadyVideo({ seconds: 4, extension, codec: codec.split(' ') });

test.each([
  ['an upright MP4', 'mp4', `${H264} -metadata:s:v rotate=90`],
  [
    'HDR in open groups, as an iPhone writes it',
    'mov',
    '-c:v libx265 -preset ultrafast -x265-params log-level=none:open-gop=1:scenecut=0 -tag:v hvc1 ' +
      '-color_trc arib-std-b67 -movflags negative_cts_offsets',
  ],
  ['a fragmented MP4', 'mp4', `${H264} -movflags frag_keyframe+delay_moov`],
  ["an old camera's MOV", 'mov', '-c:v mjpeg -pix_fmt yuvj420p -c:a pcm_s16le'],
  ["a camcorder's MTS", 'm2ts', `${H264} -c:a ac3 -ar 48000`],
  ['an MPEG-2 program', 'vob', '-c:v mpeg2video -sc_threshold 1000000000 -c:a mp2'],
  ['Matroska', 'mkv', H264],
])('%s is cut with its packets unchanged and its sound in step', async (_, extension, codec) => {
  const source = await video(extension, codec);
  const { keyframesMs, trim } = await openVideo(source);
  const startMs = keyframesMs.find((ms) => ms >= 1000);
  expect(startMs).toBeLessThan(1100);
  const cut = await trim(startMs, 2600);
  await expectTrimOf(source, cut, startMs, 2600);
  expect(cut.subarray(4, 5)).toEqual(source.subarray(4, 5));
});

test('a cut far into a stream with no index starts at the very keyframe', async () => {
  const source = await makeSteadyVideo({
    seconds: 15,
    size: '32x32',
    extension: 'ts',
    codec: H264.split(' '),
  });
  const { keyframesMs, trim } = await openVideo(source);
  await expectTrimOf(source, await trim(keyframesMs[13], 14_500), keyframesMs[13], 14_500);
});

test("a camera's picture of the first frame leaves the file", async () => {
  const still = await makeJpeg();
  const boxes = readBoxes(await video('mov', H264)).map(({ type, body }) =>
    box(type, body, type === 'moov' ? box('udta', box('CNTH', still), box('CNMN', 'EOS R')) : ''),
  );
  const cut = await (await openVideo(Buffer.concat(boxes))).trim(1000, 3000);
  expect([cut.includes(still), cut.includes('EOS R')]).toEqual([false, true]);
});

test('the index of a result over 4 GB points at every sample', async () => {
  const movie = readMovie(await video('mp4', `${H264} -bf 0 -an`));
  const sampleSize = 60_000_000;
  const chunks = [0, 80].map((from) => ({
    from,
    to: from + 80,
    offset: from * sampleSize,
    description: 1,
  }));
  Object.assign(movie.video, { sampleSize, chunks });
  const cuts = cutMovie(movie, { trimStartMs: 0, trimEndMs: 3000 });
  const { head, ranges } = writeMovie(movie, cuts, Infinity);

  expect(ranges).toEqual([{ start: 0, end: 90 * sampleSize }]);
  expect(head.subarray(-8).readBigUInt64BE()).toBe(BigInt(16 + 90 * sampleSize));
  const offsets = readMovie(head).video.chunks.map(({ offset }) => offset - head.length);
  expect(offsets).toEqual([0, sampleSize, 80 * sampleSize]);
});

test('a video whose end is missing is trimmed only where it is whole', async () => {
  const whole = await video('mp4', `${H264} -movflags faststart`);
  const { trim } = await openVideo(whole.subarray(0, whole.length * 0.6));
  await expectTrimOf(whole, await trim(0, 1500), 0, 1500);
  await expect(trim(1000, 3900)).rejects.toMatchObject({ problem: 'DAMAGED' });
});
