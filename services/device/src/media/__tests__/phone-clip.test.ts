import { makeVideo } from '@hearthroll/dev/testing/media-files';
import { expect, test } from 'vitest';
import { probePhoneClip } from '../metadata/phone-clip';
import { sharedProcessor } from './support';

const { analyse } = sharedProcessor();

const SDR = 'color_primaries=bt709:color_trc=bt709:colorspace=bt709';
const HLG = 'color_primaries=bt2020:color_trc=arib-std-b67:colorspace=bt2020nc';

const clipOf = (colours, more = {}) =>
  makeVideo({
    extension: 'mov',
    createdAt: '2026-05-01T11:00:00Z',
    localTime: '2026-05-01T12:00:00+0100',
    gps: { lat: 38.7, lon: -9.1 },
    contentId: 'A1B2',
    codec: ['-vf', `loop=-1:1,format=yuv420p,setparams=${colours}`, '-preset', 'ultrafast'],
    ...more,
  });

test.each([
  [SDR, [1, 0, 0, 0, 1]],
  [HLG, [0, 1, 0, -1, 0]],
  [`${SDR},setsar=2`, [0, -1, 0, 1, 0]],
  [SDR, [-1, 0, 0, 0, -1]],
])("a phone's clip in %s, turned by %o, reads as it does with ffprobe", async (colours, matrix) => {
  const clip = await clipOf(colours);
  const matrixAt = clip.lastIndexOf('tkhd') + 44;
  matrix.forEach((cell, index) => clip.writeInt32BE(cell << 16, matrixAt + 4 * index));
  const forFfprobe = Buffer.from(clip);
  forFfprobe.write('free', clip.lastIndexOf('colr'));

  expect(probePhoneClip(clip)).not.toBeNull();
  expect(probePhoneClip(forFfprobe)).toBeNull();
  const report = await analyse(clip);
  expect(report).toMatchObject({ problem: null, lat: 38.7, durationMs: 1000 });
  expect(report).toEqual(await analyse(forFfprobe));
});

test("a camera's clip is left to ffprobe", async () => {
  expect(probePhoneClip(await clipOf(SDR, { localTime: undefined }))).toBeNull();
});
