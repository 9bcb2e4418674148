import { buffer } from 'node:stream/consumers';
import { crc32, deflateSync } from 'node:zlib';
import { box, tiffOf } from '@hearthroll/dev/testing/media-containers';
import * as files from '@hearthroll/dev/testing/media-files';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { patched } from '../location/patches';
import { inspect, sharedEditor } from './editing';
import { expectNoPlace, placesAmong, tagsOf, withTags } from './places';
import { sourceOf } from './support';

const editor = sharedEditor();
const gps = { lat: 38.7, lon: -9.1 };
const SHOT = { gps, make: 'Acme', takenAt: '2024-05-01 12:00:00', orientation: 6 };
const NAMES = ['XMP:City', 'XMP:LocationShownCity', 'IPTC:City'].map((tag) => `${tag}=Lisboa`);
const latin1 = (text) => Buffer.from(text, 'latin1');
const inserted = (file, at, more) => Buffer.concat([file.subarray(0, at), more, file.subarray(at)]);

const converted = async (format) =>
  withTags(
    await sharp(await files.makeJpeg(SHOT))
      .keepExif()
      .toFormat(format)
      .toBuffer(),
    'GPSLatitude=38.7',
    ...NAMES,
  );

async function jpegWithPreview() {
  const { file } = await files.makeMotionJpeg(SHOT);
  return Buffer.concat([await withTags(await files.makeP3Jpeg(SHOT), ...NAMES), file]);
}

async function pngFromGimp() {
  const exif = tiffOf({ GPS: { fields: { GPSLatitude: { ratios: [38.7, 0, 0] } } } });
  const hex = `\nexif\n  ${exif.length}\n${exif.toString('hex')}\n`;
  const chunk = box('zTXt', 'Raw profile type exif\0\0', deflateSync(hex), Buffer.alloc(4));
  chunk.writeUInt32BE(chunk.length - 12);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return inserted(await files.makePng(), 33, chunk);
}

/** One entry, tag 0x39, whose 24 bytes follow the directory. */
const NIKON_NOTE = latin1(
  'Nikon\0\x02\x10\0\0MM\0*\0\0\0\x08\0\x01\0\x39\0\x07\0\0\0\x18\0\0\0\x1a\0\0\0\0' +
    '0100\x01PRT\0Lisboa'.padEnd(24, '\0'),
);

test.each([
  ['JPEG with a second picture and a clip', jpegWithPreview],
  ['HEIC', async () => withTags(await files.makeHeic(SHOT), ...NAMES)],
  ['RAW', () => files.makeDng({ ...SHOT, make: 'NIKON', makerNote: NIKON_NOTE })],
  ['PNG with EXIF in packed hex', pngFromGimp],
  ...['png', 'webp', 'avif', 'tiff'].map((format) => [format, () => converted(format)]),
])('a %s loses every place, and keeps the rest', async (_, make) => {
  const source = await make();
  const made = await editor.edit(source, { withoutLocation: true });
  const [before, after] = [await tagsOf(source), await expectNoPlace(made)];
  expect(placesAmong(before)).not.toEqual({});
  expect(made.includes('Lisboa')).toBe(false);
  expect(made.includes('024e83e0000f4240', 0, 'hex'), '38.7 as a ratio').toBe(false);
  const kept = Object.keys(before).filter((name) =>
    /ICC|DataHash|Orient|:Make$|DateTimeO/.test(name),
  );
  expect(kept.map((name) => after[name])).toEqual(kept.map((name) => before[name]));
  expect(Object.keys(after).filter((name) => /Warning/.test(name) && !before[name])).toEqual([]);
});

test('a place that only the second reader finds is a reason to refuse', async () => {
  const tiff = await sharp(await files.makePng())
    .tiff({ bigtiff: true })
    .toBuffer();
  const tiePoint = Buffer.from('82840300', 'hex');
  tiePoint.copy(tiff, tiff.lastIndexOf('53010300', undefined, 'hex'));
  await expect(editor.edit(tiff, { withoutLocation: true })).rejects.toThrow('UNKNOWN_FORMAT');
});

async function droneVideo(...more) {
  const course = latin1('1\n00:00:00,000 --> 00:00:01,000\nGPS (-9.1234, 38.7654, 12)\n');
  const args =
    '-f lavfi -i testsrc=d=1:s=64x64 -f lavfi -i sine=d=1 -map 1 -map 2 -map 0 -c:s mov_text';
  return files.convertWithFfmpeg(course, [...args.split(' '), '-c:a', 'pcm_u8', ...more], 'mov');
}

const appended = async (more) => Buffer.concat([await files.makeVideo({ gps }), more]);

async function nikonVideo() {
  const tags = box(
    'NCTG',
    latin1('\x02\0\0\x39\0\x07\0\x18'),
    NIKON_NOTE.subarray(-24),
    Buffer.alloc(8),
  );
  const video = await appended(box('udta', box('NCDT', tags)));
  const indexAt = video.lastIndexOf('moov') - 4;
  video.writeUInt32BE(video.length - indexAt, indexAt);
  return video;
}

test.each([
  ["an iPhone's keys", () => files.makeVideo({ gps, extension: 'mov', contentId: 'Live-1' })],
  ["a drone's timed course", droneVideo],
  ["a dashboard camera's trailer", () => appended(latin1('freeGPS 38.7654 N'))],
  ["a maker's own box", nikonVideo],
  ['the tag of its fragments', () => files.makeVideo({ gps, codec: ['-movflags', 'empty_moov'] })],
])('a video loses %s, and no packet of picture or sound', async (_, make) => {
  const source = await make();
  const made = await editor.videoWithoutLocation(source);
  const tags = await expectNoPlace(made);
  expect(/38\.7654|Lisboa/.test(made.toString('latin1'))).toBe(false);
  expect(Object.values(tags).includes('Live-1')).toBe(source.includes('Live-1'));
  const [before, after] = [await inspect(source), await inspect(made, { play: true })];
  expect(after).toMatchObject({ video: before.video, sound: before.sound, complaints: '' });
});

test('a video is refused if its frames hold the place, or it has no index', async () => {
  const video = await files.makeVideo();
  video.write('\x9a\x66MDPM\x02\xb1N\0\0\x03\0\xb2\0\x26\0\x01', video.indexOf('x264'), 'latin1');
  for (const source of [video, await files.makeVideo({ extension: 'mkv', gps })]) {
    await expect(editor.videoWithoutLocation(source)).rejects.toThrow('UNKNOWN_FORMAT');
  }
});

test('every range of a patched file reads as the whole does', async () => {
  const file = patched(sourceOf(latin1('abcdefghij')), [
    { start: 1, end: 4, bytes: latin1('XY') },
    { start: 4, end: 5 },
    { start: 8, end: 10, bytes: latin1('PQ') },
  ]);
  for (const [start, end] of range(10).flatMap((from) =>
    range(from + 1, 11).map((to) => [from, to]),
  )) {
    expect(String(await buffer(file.read(start, end)))).toBe('aXY\0\0fghPQ'.slice(start, end));
  }
});
