import { randomBytes } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { freePort } from '@hearthroll/dev/free-port';
import { makeJpeg, makeVideo } from '@hearthroll/dev/testing/media-files';
import { expect, it } from 'vitest';
import { filesUnder, outcomeOf, pathOf, useHome } from '../../__tests__/support';
import { bytesAt, itemUrl, share } from '../../links/__tests__/support';
import { film, inspect } from './support';

const home = useHome({ linkPort: await freePort() });

const copiesOn = async (disk) =>
  (await filesUnder(home.pathOn(disk, 'derived'))).filter((path) => path.endsWith('.playback'));
const statusOf = async (url) => (await fetch(`${url}/status`)).json();
const near = (colour, slack) =>
  colour.map((level) => expect.toSatisfy((got) => Math.abs(got - level) <= slack, `near ${level}`));

async function shared(bytes, filename) {
  const asset = await home.api.add(bytes, { filename });
  return { asset, url: itemUrl(await share(home.api, [asset]), asset, 'playback') };
}

async function playable(url) {
  await expect.poll(async () => (await statusOf(url)).state).not.toBe('making');
  return bytesAt(url);
}

async function expectRangesAsSafariAsks(url, whole) {
  const { length } = whole;
  const middle = Math.floor(length / 2);
  for (const [range, start, end] of [
    ['0-1', 0, 1],
    [`100-${middle}`, 100, middle],
    [`${middle}-`, middle, length - 1],
    ['-99', length - 99, length - 1],
  ]) {
    const reply = await fetch(url, { headers: { range: `bytes=${range}` } });
    expect([
      reply.status,
      reply.headers.get('content-range'),
      reply.headers.get('content-type'),
    ]).toEqual([206, `bytes ${start}-${end}/${length}`, 'video/mp4']);
    expect(Buffer.from(await reply.arrayBuffer()).equals(whole.subarray(start, end + 1))).toBe(
      true,
    );
  }
}

it('gives a video that plays everywhere as it is, and makes no copy', async () => {
  const bytes = await makeVideo();
  const { url } = await shared(bytes, 'plain.mp4');
  await expectRangesAsSafariAsks(url, bytes);
  await expectRangesAsSafariAsks(url.replace(/playback$/, 'file'), bytes);
  expect(await copiesOn(0)).toEqual([]);
});

it("makes a sealed, upright H.264 copy of a phone's HEVC, which goes with its file", async () => {
  const bytes = await film(
    `-f lavfi -i color=0x2060c0:320x180:24:5,drawbox=0:0:160:90:white:fill,drawbox=160:90:160:90:red:fill:enable=gte(t\\,4)
     -f lavfi -i sine=d=5 -c:v libx265 -preset ultrafast -x265-params log-level=none -c:a pcm_s16le flat.mov`,
    '-i flat.mov -c copy -metadata:s:v rotate=270 -metadata location=+38.7-009.1/ -metadata creation_time=2024-05-11T10:00:00Z out.mov',
  );
  const { asset, url } = await shared(bytes, 'IMG_1.MOV');
  const copy = await playable(url);

  const { format, video, audio, complaints, quarters } = await inspect(copy, 4);
  expect(complaints).toBe('');
  expect(video).toMatchObject({
    codec_name: 'h264',
    pix_fmt: 'yuv420p',
    width: asset.width,
    height: asset.height,
    nb_read_frames: '120',
  });
  expect(video.side_data_list).toBeUndefined();
  expect(audio.codec_name).toBe('aac');
  for (const { duration } of [format, video, audio]) expect(Number(duration)).toBeCloseTo(5, 1);
  expect(JSON.stringify([format, video, audio])).not.toMatch(/38\.7|2024-05/);
  expect(quarters).toEqual((await inspect(bytes, 4)).quarters.map((colour) => near(colour, 8)));
  expect([copy.indexOf('moov') < copy.indexOf('mdat'), copy.includes('mvex')]).toEqual([
    true,
    false,
  ]);

  await expectRangesAsSafariAsks(url, copy);
  expect((await home.api.bytes(pathOf(asset, 'playback'))).equals(copy)).toBe(true);
  for (const disk of [0, 1]) {
    const [stored, ...others] = await copiesOn(disk);
    expect(others).toEqual([]);
    expect(await readFile(stored, 'latin1')).not.toMatch(/ftypisom|VideoHandler|x264 - core/);
  }

  for (const step of ['delete', 'purge'])
    await home.api.post(`/assets/${step}`, { assetIds: [asset.id] });
  await expect.poll(() => Promise.all([0, 1].map(copiesOn))).toEqual([[], []]);
});

it('makes a lost copy again while the account is locked', async () => {
  const { url } = await shared(
    await makeVideo({ extension: 'avi', codec: ['-c:v', 'mpeg4', '-aspect', '16:9'] }),
    'tape.avi',
  );
  await playable(url);
  await home.device.restart(async () => {
    for (const path of [...(await copiesOn(0)), ...(await copiesOn(1))]) await rm(path);
  });
  await expect.poll(() => outcomeOf(fetch(url))).toBe('200');
  expect(await inspect(await bytesAt(url))).toMatchObject({
    video: { codec_name: 'h264', width: 534, height: 300 },
    audio: undefined,
  });
});

it('brings HDR down to what a plain screen shows, at no more than 720p', async () => {
  // In HLG, 38% is a mid grey and 75% is the white of paper.
  const bytes = await film(
    `-f lavfi -i color=0x616161:1920x1080:10:0.3,drawbox=0:0:960:540:0xbfbfbf:fill -c:v libx265 -preset ultrafast -x265-params log-level=none
     -pix_fmt yuv420p10le -vf setparams=color_primaries=bt2020:color_trc=arib-std-b67:colorspace=bt2020nc out.mp4`,
  );
  const { video, quarters } = await inspect(await playable((await shared(bytes, 'hdr.mp4')).url));
  expect(video).toMatchObject({
    width: 1280,
    height: 720,
    pix_fmt: 'yuv420p',
    color_transfer: 'bt709',
    color_primaries: 'bt709',
  });
  expect(quarters.slice(0, 2)).toEqual([near([228, 228, 228], 12), near([104, 104, 104], 12)]);
});

it('says so where no copy can be made', async () => {
  const { asset, url } = await shared(randomBytes(5000).fill(7, 0, 16), 'broken.mp4');
  expect((await statusOf(url)).state).toBe('impossible');
  const photo = await home.api.add(await makeJpeg(), { filename: 'still.jpg' });
  for (const each of [asset, photo]) {
    expect(await outcomeOf(home.api.call('GET', pathOf(each, 'playback')))).toBe('404 NO_PLAYBACK');
  }
});

it('puts a long video aside for one that someone waits for, and drops it at an erasure', async () => {
  const member = await home.join('robin');
  // Two frames and ten hours, every moment of which the copy has to spell out.
  const tenHours = await film(
    '-f lavfi -i color=gray:320x240:25:0.08 -vf noise=alls=100,setpts=N*36000/TB -fps_mode vfr -c:v mjpeg out.mkv',
  );
  await share(member, [await member.add(tenHours, { filename: 'long.mkv' })]);
  const membersFiles = () => filesUnder(home.pathOn(0, '..', member.account.id, 'derived'));
  const isBeingMade = async () => (await membersFiles()).some((path) => path.includes('.playback'));
  await expect.poll(isBeingMade).toBe(true);

  const clip = await makeVideo({ extension: 'avi', codec: ['-c:v', 'mjpeg'] });
  expect((await playable((await shared(clip, 'short.avi')).url)).includes('avc1')).toBe(true);

  await expect.poll(isBeingMade).toBe(true);
  await member.post('/account/erase', { password: member.password });
  await expect.poll(membersFiles).toEqual([]);
});
