import { crc32 } from 'node:zlib';
import { box } from '@hearthroll/dev/testing/media-containers';
import * as files from '@hearthroll/dev/testing/media-files';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { sharedProcessor, written } from './support';

const { analyse } = sharedProcessor();
const dateOf = async (file, hints) => written((await analyse(await file, hints)).takenAt);

const takenAt = '2023-12-09 20:45:00';
const SYDNEY = { lat: -33.8568, lon: 151.2153 };

describe('capture time', () => {
  it('puts a photo and a video stamped in UTC on the same evening', async () => {
    const hints = { timeZone: '-08:00' };
    const video = files.makeVideo({ createdAt: '2023-12-10T04:47:00Z' });
    expect(await dateOf(video, hints)).toBe('2023-12-09T20:47:00-08:00');
    expect(await dateOf(files.makeJpeg({ takenAt, offset: '-08:00' }), hints)).toBe(
      '2023-12-09T20:45:00-08:00',
    );
  });

  it.each([
    ['the file', { offset: '+05:45', gps: SYDNEY }, 'Europe/Paris', '+05:45'],
    ['its coordinates', { gps: SYDNEY }, 'Europe/Paris', '+11:00'],
    ['the sender', { offset: '+99:99', gps: { lat: 0, lon: 0 } }, 'Europe/Paris', '+01:00'],
    ['UTC', {}, undefined, '+00:00'],
  ])('keeps the wall clock and takes the zone from %s', async (_, options, timeZone, offset) => {
    const hints = { timeZone, libraryTimeMs: Date.UTC(2025, 0) };
    expect(await dateOf(files.makeJpeg({ takenAt, ...options }), hints)).toBe(
      `2023-12-09T20:45:00${offset}`,
    );
  });

  it("prefers a video's local time, then the zone of its coordinates", async () => {
    const options = { createdAt: '2023-12-10T04:47:17Z', gps: SYDNEY, extension: 'mov' };
    const localTime = '2023-12-09T20:47:00-0800';
    expect(await dateOf(files.makeVideo({ ...options, localTime }))).toBe(
      '2023-12-09T20:47:00-08:00',
    );
    expect(await dateOf(files.makeVideo(options))).toBe('2023-12-10T15:47:17+11:00');
  });

  it.each(['0000-00-00 00:00:00', '1970-01-01 00:00:00', '2165-01-01 10:00:00', '    '])(
    'passes over the date "%s"',
    async (absurd) => {
      const hints = { filename: 'IMG-20200914-WA0003.jpg', fileTimeMs: Date.UTC(2026, 4) };
      expect(await dateOf(files.makeJpeg({ takenAt: absurd }), hints)).toMatch(/^2020-09-14/);
    },
  );

  it('gives a scan from before standard time a whole-minute offset', async () => {
    const scan = files.makeJpeg({ takenAt: '1890-05-01 12:00:00' });
    expect(await dateOf(scan, { timeZone: 'Europe/Paris' })).toBe('1890-05-01T12:00:00+00:09');
  });

  it("reads a PNG's own date", async () => {
    const png = await files.makePng();
    const chunk = box('tEXt', 'Creation Time\0Sat, 08 Mar 2025 14:00:00 GMT', Buffer.alloc(4));
    chunk.writeUInt32BE(chunk.length - 12);
    chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
    const dated = Buffer.concat([png.subarray(0, -12), chunk, png.subarray(-12)]);
    expect(await dateOf(dated, { timeZone: '+08:00' })).toBe('2025-03-08T22:00:00+08:00');
  });

  it('dates a screenshot as the phone does', async () => {
    const hints = { libraryTimeMs: Date.parse('2025-03-08T14:00:00Z'), timeZone: '+08:00' };
    expect(await dateOf(files.makePng(), hints)).toBe('2025-03-08T22:00:00+08:00');
  });
});

describe('camera and place', () => {
  it.each(['makeJpeg', 'makeHeic', 'makeDng'])('are read from what %s makes', async (make) => {
    const names = { make: 'Canon', model: 'Canon EOS R6', lens: 'RF35mm F1.8' };
    expect(await analyse(await files[make]({ ...names, gps: SYDNEY }))).toMatchObject({
      ...SYDNEY,
      exif: { ...names, exposure: '1/250', fNumber: 2.8, iso: 200, focalMm: 35 },
    });
  });

  it('are read from XMP where there is no EXIF', async () => {
    const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
      <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" exif:GPSLatitude="48,24.0N"
        exif:GPSLongitude="3,6.0W" exif:DateTimeOriginal="2019-07-01T08:00:00"/>
      </rdf:RDF></x:xmpmeta>`;
    const report = await analyse(
      await sharp(await files.makePng())
        .withXmp(xmp)
        .jpeg()
        .toBuffer(),
    );
    expect(report).toMatchObject({ lat: 48.4, lon: -3.1 });
    expect(written(report.takenAt)).toBe('2019-07-01T08:00:00+02:00');
  });

  it.each([
    { lat: 0, lon: 0 },
    { lat: 95, lon: 10 },
  ])('take %o for no place', async (gps) => {
    expect(await analyse(await files.makeJpeg({ gps }))).toMatchObject({ lat: null, lon: null });
  });

  it('are short and printable', async () => {
    const names = { make: ' Acme\r\n\x07Co \0junk', model: 'x'.repeat(5000), lens: '----' };
    expect((await analyse(await files.makeJpeg(names))).exif).toMatchObject({
      make: 'Acme Co',
      model: 'x'.repeat(120),
      lens: null,
    });
  });
});

describe('several files of one picture', () => {
  it("gives a Live Photo's still and clip one key", async () => {
    const { still, clip } = await files.makeLivePair();
    const [{ key, role }] = (await analyse(still)).pairing;
    expect(role).toBe('original');
    expect((await analyse(clip)).pairing).toEqual([{ key, role: 'motion' }]);
    const other = await analyse(await files.makeJpeg({ contentId: 'another-identifier' }));
    expect(other.pairing[0].key).not.toBe(key);
  });

  it('pairs RAW and JPEG only when name, time and camera agree', async () => {
    const shot = { takenAt, make: 'Google', model: 'Pixel 7' };
    const keyOf = async (filename, options) =>
      (await analyse(await files.makeJpeg({ ...shot, ...options }), { filename })).pairing[0].key;
    const raw = await analyse(await files.makeDng(shot), { filename: 'PXL_7.RAW-02.ORIGINAL.dng' });
    const [{ key, role }] = raw.pairing;

    expect(role).toBe('alternate');
    expect(await keyOf('pxl_7.JPG', { offset: '-08:00' })).toBe(key);
    expect(await keyOf('PXL_7.RAW-01.MP.COVER.jpg')).toBe(key);
    expect(await keyOf('PXL_8.jpg')).not.toBe(key);
    expect(await keyOf('PXL_7.jpg', { takenAt: '2021-12-09 20:45:00' })).not.toBe(key);
    expect(await keyOf('PXL_7.jpg', { model: 'Pixel 8' })).not.toBe(key);
  });

  it('pairs nothing by its name alone', async () => {
    expect((await analyse(await files.makeJpeg(), { filename: 'IMG_7.JPG' })).pairing).toEqual([]);
  });

  it('finds exactly the clip in a motion photo', async () => {
    const { file, clip } = await files.makeMotionJpeg();
    const samsungJpeg = Buffer.concat([file, Buffer.from('SEFHk\0\0\0\x01\0\0\0SEFT')]);
    const samsungHeic = Buffer.concat([
      await files.makeHeic(),
      box('mpvd', clip, box('sefd', 'SEFT')),
    ]);
    for (const bytes of [file, samsungJpeg, samsungHeic]) {
      expect(await analyse(bytes)).toMatchObject({
        kind: 'photo',
        problem: null,
        embeddedClip: { offset: bytes.indexOf(clip), length: clip.length },
      });
    }
    expect((await analyse(file.subarray(0, -100))).embeddedClip).toBeNull();
  });
});
