import { createHash } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MIB } from '@hearthroll/contracts';
import * as files from '@hearthroll/dev/testing/media-files';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { withRangeUrl } from '../range-server';
import { sharedProcessor, sourceOf, startProcessor, written } from './support';

const { analyse, processor } = sharedProcessor();

const WAIT = { timeout: 60_000 };
const hints = { filename: 'Our holiday.mp4' };
const shot = { takenAt: '2023-12-09 20:45:00', make: 'Acme' };
const noise = createHash('shake256', { outputLength: 65_536 }).update('noise').digest();

/** Five gigabytes: `head`, then noise. */
function hugeSource(head) {
  const source = {
    size: 5 * 1024 * MIB,
    bytesRead: 0,
    async *read(start, end) {
      for (let at = start; at < end;) {
        const from = at < head.length ? head.subarray(at) : noise.subarray(at % noise.length);
        const chunk = from.subarray(0, end - at);
        at += chunk.length;
        source.bytesRead += chunk.length;
        yield chunk;
      }
    },
  };
  return source;
}

/** A processor whose PATH starts with a folder of shell scripts, or is that folder alone. */
async function withTools(scripts, { alone = false } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'hearthroll-tools-'));
  for (const [name, script] of Object.entries(scripts)) {
    await writeFile(join(folder, name), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
  }
  vi.stubEnv('PATH', alone ? folder : `${folder}:${process.env.PATH}`);
  const own = startProcessor();
  vi.unstubAllEnvs();
  onTestFinished(async () => {
    await own.close();
    await rm(folder, { recursive: true });
  });
  const noted = () => vi.waitFor(() => readFile(join(folder, 'ffmpeg.note'), 'utf8'), WAIT);
  return { own, noted };
}

const note = (text) => `echo "${text}" > "$0.new" && mv "$0.new" "$0.note"`;
const HANG = `${note('$$')}; exec sleep 600`;

afterEach(() => vi.useRealTimers());

describe('a file that cannot be decoded', () => {
  it.each([
    ['nothing', Buffer.alloc(0)],
    ['noise', noise],
    ['a drawing', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a playlist', Buffer.from('#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nother.ts\n')],
  ])('is of unknown format when it holds %s', async (_, bytes) => {
    expect(await analyse(bytes, hints)).toMatchObject({
      kind: 'video',
      pictures: null,
      problem: 'UNKNOWN_FORMAT',
    });
    expect(await processor.renderFull(sourceOf(bytes))).toBeNull();
  });

  it.each([
    ['makeJpeg', 400],
    ['makeHeic', undefined],
  ])('keeps the date and camera of what %s made', async (make, cutAt) => {
    const bytes = (await files[make](shot)).subarray(0, cutAt);
    if (!cutAt) bytes.fill(0xff, bytes.indexOf('mdat') + 4, bytes.lastIndexOf('Exif') - 4);
    const report = await analyse(bytes);
    expect(report).toMatchObject({ problem: 'DAMAGED', pictures: null, exif: { make: 'Acme' } });
    expect(written(report.takenAt)).toMatch(/^2023-12-09T20:45/);
  });

  it.each([
    ['makePng', 'a.png'],
    ['makeVideo', 'a.mp4'],
    ['makeDng', 'a.dng'],
  ])('is damaged when it is half of what %s made', async (make, filename) => {
    const bytes = await files[make]();
    const report = await analyse(bytes.subarray(0, bytes.length >> 1), { filename });
    expect(report).toMatchObject({ problem: 'DAMAGED', pictures: null });
  });

  it('still shows when it is a JPEG that lost only its end', async () => {
    expect((await analyse((await files.makeJpeg()).subarray(0, -50))).problem).toBeNull();
  });

  it('is too large when it has too many pixels', async () => {
    const jpeg = await files.makeJpeg(shot);
    const sizeAt = jpeg.indexOf('ffc00011', 0, 'hex') + 5;
    jpeg.writeUInt16BE(30_000, sizeAt);
    jpeg.writeUInt16BE(40_000, sizeAt + 2);
    expect(await analyse(jpeg)).toMatchObject({ problem: 'TOO_LARGE', width: 40_000 });
  });
});

describe('a file of five gigabytes', () => {
  const start = (extension, length) => async () =>
    (await files.makeVideo({ extension })).subarray(0, length);

  it.each([
    ['noise', async () => noise, 'UNKNOWN_FORMAT'],
    ['a photo', files.makeJpeg, 'TOO_LARGE'],
    ['a video', start('mp4'), null],
    ["an MP4's signature", start('mp4', 32), 'DAMAGED'],
    ["a camcorder's signature", start('m2ts', 576), 'DAMAGED'],
    ['a Matroska header', start('mkv', 600), 'DAMAGED'],
  ])('that starts with %s is answered from a small part of it', async (_, makeHead, problem) => {
    const source = hugeSource(await makeHead());
    expect((await processor.analyse(source, hints)).problem).toBe(problem);
    expect(source.bytesRead).toBeLessThan(source.size / 8);
  });
});

describe('a decoder', () => {
  it('that hangs is killed, and the next file is read', async () => {
    const { own, noted } = await withTools({ ffmpeg: HANG });
    const video = sourceOf(await files.makeVideo());
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const report = own.analyse(video, hints);
    const pid = Number(await noted());
    vi.advanceTimersToNextTimer();
    vi.useRealTimers();

    expect(await report).toMatchObject({ problem: 'TOO_SLOW', width: 400, durationMs: 1000 });
    await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow(), WAIT);
    expect((await own.analyse(sourceOf(await files.makeJpeg()), hints)).problem).toBeNull();
  });

  it('that takes its worker down costs only that file', async () => {
    const { own } = await withTools({ ffmpeg: 'kill -9 $PPID' });
    const sources = [await files.makeVideo(), await files.makeJpeg()].map(sourceOf);
    expect(await Promise.all(sources.map((source) => own.analyse(source, hints)))).toMatchObject([
      { problem: 'DAMAGED', durationMs: 1000 },
      { problem: null },
    ]);
  });

  it('that is not installed is named as the reason, and photos need none', async () => {
    const { own } = await withTools({}, { alone: true });
    const problemOf = async (file) => (await own.analyse(sourceOf(await file), hints)).problem;
    expect(await problemOf(files.makeVideo())).toBe('DECODER_MISSING');
    expect(await problemOf(files.makeDng())).toBe('DECODER_MISSING');
    expect(await problemOf(files.makeHeic())).toBeNull();
  });

  it('learns no name, and an address that ends with its job', async () => {
    const { own, noted } = await withTools({ ffmpeg: note('$* $(env)') });
    await own.analyse(sourceOf(await files.makeVideo()), hints);
    const seen = await noted();
    expect(seen).not.toContain('holiday');
    await expect(fetch(/http:\S+/.exec(seen)[0])).rejects.toThrow('fetch failed');
  });

  it('gets ranges at its own address and nothing at any other', async () => {
    await withRangeUrl(sourceOf(Buffer.from('0123456789')), vi.fn(), async (url) => {
      const ask = (range) => fetch(url, { headers: { range } });
      expect(await (await ask('bytes=2-4')).text()).toBe('234');
      expect((await ask('bytes=10-')).status).toBe(416);
      expect((await fetch(`${url.slice(0, -1)}x`)).status).toBe(404);
    });
  });
});

describe('work that can be tried again', () => {
  it.each(['makeJpeg', 'makeVideo'])('rejects when the disk fails under %s', async (make) => {
    const sound = sourceOf(await files[make]());
    const read = vi.fn(() => {
      throw new Error('disk gone');
    });
    read.mockImplementationOnce(sound.read);
    await expect(processor.analyse({ ...sound, read }, hints)).rejects.toThrow('disk gone');
  });

  it.each([
    ['is at work', HANG],
    ['gets no time on a core', `kill -STOP $PPID; ${note('stopped')}`],
  ])('rejects when the processor closes while its worker %s', async (_, ffmpeg) => {
    const { own, noted } = await withTools({ ffmpeg });
    const video = sourceOf(await files.makeVideo());
    const failure = () => own.analyse(video, hints).catch(({ message }) => message);
    const earlier = [failure(), failure()];
    await noted();
    await own.close();
    expect(await Promise.all([...earlier, failure()])).toEqual(
      Array(3).fill('The media processor is closed'),
    );
  });
});
