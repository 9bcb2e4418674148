import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { keptPixels, MIN_TRIM_MS, snapStart } from '@hearthroll/contracts';
import { pick } from 'es-toolkit';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { difference, expectTrimOf, sharedEditor } from './editing';
import { sharedProcessor, written } from './support';

const { analyse } = sharedProcessor();
const editor = sharedEditor();

const folder = process.env.CORPUS_DIR;
const read = (file) => readFile(join(folder, file));
const entries = folder ? JSON.parse(await read('expected.json')) : [];

const factsOf = (report) => ({
  clock: written(report.takenAt).slice(0, 19),
  ...pick(report.exif, ['make', 'model']),
  ...(report.lat && { place: [report.lat.toFixed(5), report.lon.toFixed(5)], ...report.takenAt }),
});

describe.skipIf(!folder)('editing files from real phones and cameras', () => {
  const pictures = entries.filter(({ kind }) => kind === 'photo' || kind === 'raw');
  const videos = entries.filter(({ durationMs }) => durationMs >= MIN_TRIM_MS + 200);

  it.each(pictures)('$file is cropped at full resolution, as it was shown', async ({ file }) => {
    const edit = { rotate: 90, crop: { x: 0.1, y: 0.2, w: 0.5, h: 0.4 } };
    const source = await analyse(await read(file));
    const bytes = await editor.edit(await read(file), edit);
    const edited = await analyse(bytes);

    const kept = keptPixels(edit, source);
    expect(edited.width / kept.width).toBeCloseTo(1, source.kind === 'raw' ? 1 : 9);
    expect(edited.height / kept.height).toBeCloseTo(1, source.kind === 'raw' ? 1 : 9);
    expect(factsOf(edited)).toMatchObject(factsOf(source));
    expect(edited.embeddedClip).toBeNull();
    if (edited.mimeType === 'image/jpeg') expect(bytes.indexOf('ffd8ff', 2, 'hex')).toBe(-1);

    const preview = sharp(source.pictures.preview);
    const part = keptPixels(edit, await preview.metadata());
    const shown = await preview.rotate(90).extract(part).toBuffer();
    // A RAW file's preview may be the camera's, with other tones than the sensor's data gives.
    const tolerance = source.kind === 'raw' ? 60 : 5;
    expect(await difference(shown, edited.pictures.preview)).toBeLessThan(tolerance);
  });

  const jpegs = pictures.filter(({ file }) => /\.jpg$/i.test(file));
  it.each(jpegs)('$file is turned without touching its picture', async ({ file, width }) => {
    const source = await read(file);
    const turned = await editor.edit(source, { rotate: 270 });
    const stored = (bytes) => sharp(bytes, { failOn: 'none' }).resize(400).raw().toBuffer();
    expect((await stored(turned)).equals(await stored(source))).toBe(true);
    expect((await sharp(turned, { failOn: 'none' }).metadata()).autoOrient.height).toBe(width);
  });

  it.each(videos)('$file is trimmed', async ({ file, durationMs }) => {
    const bytes = await read(file);
    const video = await editor.openVideo(bytes);
    const trimEndMs = Math.min(durationMs - 150, 4500);
    const trimStartMs = snapStart({ trimStartMs: 3000, trimEndMs }, video.keyframesMs);
    const cut = await video.trim(trimStartMs, trimEndMs);

    const { source, trimmed } = await expectTrimOf(bytes, cut, trimStartMs, trimEndMs);
    expect(trimmed.tags).toMatchObject(source.tags);
    expect(factsOf(await analyse(cut))).toMatchObject(
      source.format_name === 'avi' ? {} : factsOf(await analyse(bytes)),
    );
  });
});
