import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { omit, pick, pickBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { inspect, sharedEditor } from './editing';
import { expectNoPlace, placesAmong, tagsOf, withTags } from './places';
import { sharedProcessor } from './support';

const { analyse } = sharedProcessor();
const editor = sharedEditor();

const folder = process.env.CORPUS_DIR;
const read = (file) => readFile(join(folder, file));
const entries = folder ? JSON.parse(await read('expected.json')) : [];

const KEPT =
  /ICC|MPF|MPImage|hdrgm|HDRGain|Apple:|ImageDataHash|(IFD0|ExifIFD|Keys|Track1|IPTC|XMP-dc):(Orientation|Matrix|Make$|Model|Lens|Date|Creat|Offset|Keywords|Descr)/;
const PLACE = ['GPSLatitude*=38.7', 'GPSLongitude*=-9.1', 'XMP:City=Lisboa', 'IPTC:City=Lisboa'];

async function expectSameMovie(before, after) {
  const [source, made] = [await inspect(before), await inspect(after)];
  expect(made.video.packets).toEqual(source.video.packets);
  expect(made.sound.packets).toEqual(source.sound.packets);
  expect(made.video.side_data_list).toEqual(source.video.side_data_list);
}

describe.skipIf(!folder)('removing the location from files of real phones and cameras', () => {
  const files = entries.filter(
    ({ kind, file }) => ['photo', 'raw', 'video'].includes(kind) && !/\.(avi|mts)$/i.test(file),
  );

  it.each(files)('$file loses its place and nothing of its picture', async (entry) => {
    const isVideo = entry.kind === 'video';
    const stored = await read(entry.file);
    const isGivenAPlace = !entry.lat && !isVideo && !/\.jpg$/i.test(entry.file);
    const source = isGivenAPlace ? await withTags(stored, ...PLACE) : stored;
    const made = isVideo
      ? await editor.videoWithoutLocation(source)
      : await editor.edit(source, { withoutLocation: true });

    const [tagsBefore, tags] = [await tagsOf(source), await expectNoPlace(made)];
    if (entry.lat || isGivenAPlace) expect(placesAmong(tagsBefore)).not.toEqual({});
    expect(made.includes('Lisboa')).toBe(false);
    const keptOf = (all) =>
      Object.values(pickBy(all, (_, name) => KEPT.test(name.replace(/Copy\d+:/, ''))));
    expect(keptOf(tags)).toEqual(keptOf(tagsBefore));

    const [before, after] = [await analyse(source), await analyse(made)];
    expect(after).toMatchObject({
      ...pick(before, ['mimeType', 'width', 'height', 'durationMs', 'embeddedClip', 'shot']),
      exif: omit(before.exif, ['lens']),
      lat: null,
    });
    expect(Buffer.compare(after.pictures.preview, before.pictures.preview)).toBe(0);

    if (isVideo) await expectSameMovie(source, made);
    if (before.embeddedClip) {
      const { offset, length } = before.embeddedClip;
      const [was, is] = [source, made].map((file) => file.subarray(offset, offset + length));
      await expectSameMovie(was, is);
      await expectNoPlace(is);
    }
  });
});
