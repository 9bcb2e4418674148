import { makeSteadyVideo } from '@hearthroll/dev/testing/steady-video';
import { expect, test } from 'vitest';
import { expectTrimOf, sharedEditor } from './editing';
import { sharedProcessor } from './support';

const { analyse } = sharedProcessor();
const { openVideo } = sharedEditor();

const PADDED_H264 =
  '-c:v libx264 -preset ultrafast -b:v 420M -maxrate 420M -bufsize 20M -x264-params nal-hrd=cbr';

test.each([
  ['m2ts', '-c:a ac3 -ar 48000'],
  ['mkv', '-c:a aac'],
  ['mp4', '-movflags frag_keyframe+delay_moov'],
  ['avi', '-c:a pcm_s16le'],
])('a .%s file too large for memory is trimmed through a pipe', async (extension, more) => {
  const codec = `${PADDED_H264} ${more}`.split(' ');
  const source = await makeSteadyVideo({ seconds: 4, extension, codec });
  expect(source.length).toBeGreaterThan(192 * 1024 * 1024);
  const { keyframesMs, trim } = await openVideo(source);
  const cut = await trim(keyframesMs[1], 2600);
  expect(await analyse(cut)).toMatchObject({ kind: 'video', problem: null });
  await expectTrimOf(source, cut, keyframesMs[1], 2600);
});
