import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { memoize } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { DISPLAY_P3, SRGB } from '../decode/colour';
import { readHeader } from '../decode/picture';
import { spaceOfProfile } from '../decode/profile';
import { probePhoneClip } from '../metadata/phone-clip';
import { NOW_MS, sharedProcessor, sizeOf, written } from './support';

const { analyse } = sharedProcessor();

const folder = process.env.CORPUS_DIR;
const read = (file) => readFile(join(folder, file));
const entries = folder ? JSON.parse(await read('expected.json')) : [];

/** Without its name, so that everything comes from the content. */
const reportOn = memoize(async (file) => analyse(await read(file)));

const near = (value, tolerance) =>
  value === null ? null : expect.toSatisfy((found) => Math.abs(found - value) <= tolerance);

describe.skipIf(!folder)('files from real phones and cameras', () => {
  it.each(entries.filter(({ kind }) => kind !== 'sidecar'))('$file', async (entry) => {
    const { pictures, exif, takenAt, ...report } = await reportOn(entry.file);
    const margin = entry.kind === 'raw' ? 0.04 : 0;
    const expected = {
      problem: null,
      kind: entry.kind,
      width: near(entry.width, entry.width * margin),
      height: near(entry.height, entry.height * margin),
      durationMs: near(entry.durationMs, 1),
      takenLocal: entry.takenLocal,
      ...(entry.offset && { offset: entry.offset }),
      make: entry.make,
      model: entry.model,
      lens: entry.lens,
      iso: entry.iso,
      focalMm: near(entry.focalMm, 0.011),
      lat: near(entry.lat, 1e-6),
      lon: near(entry.lon, 1e-6),
    };
    for (const field of entry.unsure) delete expected[field];
    expect({
      ...report,
      ...exif,
      takenLocal: takenAt.epochMs === NOW_MS ? null : written(takenAt).slice(0, 19),
      offset: written(takenAt).slice(19),
    }).toMatchObject(expected);

    const [width, height] = await sizeOf(pictures.thumbnail);
    expect(Math.min(width, height)).toBe(Math.min(250, report.width, report.height));
    expect(width / height).toBeCloseTo(entry.width / entry.height, 1);
  });

  it.each([
    ['photo/IMG_4394.HEIC', DISPLAY_P3],
    ['photo/pixel-8a-motion.jpg', DISPLAY_P3],
    ['photo/PXL_20231006_063000139.jpg', SRGB],
    ['photo/nikon-d5000.jpg', SRGB],
  ])('%s has a known profile', async (file, space) => {
    expect(await spaceOfProfile((await readHeader(await read(file))).icc)).toBe(space);
  });

  it.each(['video/iphone15pro-hdr.MOV', 'video/android-nokia-6.1.mp4'])(
    '%s needs no ffprobe',
    async (file) => expect(probePhoneClip(await read(file))).not.toBeNull(),
  );

  it("pair an iPhone's still with its clip", async () => {
    const [{ key }] = (await reportOn('video/IMG_4394.mov')).pairing;
    expect((await reportOn('photo/IMG_4394.HEIC')).pairing).toContainEqual({
      key,
      role: 'original',
    });
  });

  it.each(['photo/pixel-8a-motion.jpg', 'photo/samsung-motion.heic'])(
    '%s holds a clip that plays',
    async (file) => {
      const { offset, length } = (await reportOn(file)).embeddedClip;
      const clip = (await read(file)).subarray(offset, offset + length);
      expect(await analyse(clip)).toMatchObject({ kind: 'video', problem: null });
    },
  );
});
