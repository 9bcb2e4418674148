import { convertWithFfmpeg, makeVideo } from '@hearthroll/dev/testing/media-files';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { expectColour, sharedProcessor, sizeOf, whiteQuarter } from './support';

const { analyse } = sharedProcessor();

const colour = [200, 100, 50];
const filtered = async (filter, ...args) =>
  convertWithFfmpeg(await makeVideo({ colour, extension: 'mkv' }), ['-vf', filter, ...args], 'mp4');

describe('a video', () => {
  it.each([
    ['mp4', 'video/mp4', undefined],
    ['mov', 'video/quicktime', undefined],
    ['3gp', 'video/3gpp', ['-c:v', 'mpeg4']],
    ['avi', 'video/x-msvideo', ['-c:v', 'mjpeg']],
    ['ts', 'video/mp2t', undefined],
    ['m2ts', 'video/mp2t', undefined],
    ['vob', 'video/mpeg', ['-c:v', 'mpeg2video', '-g', '1']],
    ['mkv', 'video/x-matroska', undefined],
    ['webm', 'video/webm', ['-c:v', 'libvpx', '-deadline', 'realtime']],
    ['wmv', 'video/x-ms-wmv', ['-c:v', 'wmv2']],
  ])('in %s gets its type, length and poster', async (extension, mimeType, codec) => {
    const report = await analyse(await makeVideo({ colour, extension, codec }));
    expect(report).toMatchObject({ kind: 'video', mimeType, width: 400, height: 300 });
    expect(Math.abs(report.durationMs - 1000)).toBeLessThan(150);
    await expectColour(report.pictures.preview, colour, 6);
  });

  it('from a widescreen DV tape is stretched to its shape', async () => {
    const codec = ['-pix_fmt', 'yuv420p', '-aspect', '16:9'];
    const report = await analyse(
      await makeVideo({ extension: 'dv', width: 720, height: 576, codec }),
    );
    expect(report).toMatchObject({ mimeType: 'video/dv', width: 1024, height: 576 });
    expect(await sizeOf(report.pictures.preview)).toEqual([1024, 576]);
  });

  it('that a phone stored on its side is upright', async () => {
    const video = await makeVideo();
    const matrixAt = video.lastIndexOf('tkhd') + 44;
    [0, 1, 0, -1, 0].forEach((cell, index) => video.writeInt32BE(cell << 16, matrixAt + 4 * index));
    const report = await analyse(video);
    expect(report).toMatchObject({ width: 300, height: 400 });
    expect(await whiteQuarter(report.pictures.preview)).toBe('top right');
  });

  it('that is interlaced shows no comb', async () => {
    const comb = "geq=lum='if(mod(Y,2),200,60)':cb=128:cr=128,setfield=tff";
    const { pictures } = await analyse(await filtered(comb, '-flags', '+ildct'));
    expect((await sharp(pictures.preview).stats()).channels[0].stdev).toBeLessThan(10);
  });

  it('that fades in gets a poster from after the fade', async () => {
    const { pictures } = await analyse(await filtered('fade=in:0:5'));
    await expectColour(pictures.preview, colour, 6);
  });

  // A grey card's signal in each system (ITU-R BT.2408) is 26 nits: 0.128 of white.
  it.each([
    ['arib-std-b67', 0.38, 0.75],
    ['smpte2084', 0.38, 0.58],
  ])('in HDR (%s) keeps its greys and leaves room above white', async (transfer, grey, white) => {
    const tags = `setparams=color_primaries=bt2020:color_trc=${transfer}`;
    const codec = ['-pix_fmt', 'yuv420p10le', '-vf', tags];
    for (const [signal, level] of [
      [grey, 100],
      [white, 225],
    ]) {
      const video = await makeVideo({ colour: Array(3).fill(Math.round(signal * 255)), codec });
      await expectColour((await analyse(video)).pictures.preview, Array(3).fill(level));
    }
  });
});
