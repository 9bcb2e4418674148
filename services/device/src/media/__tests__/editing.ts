import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { execa } from 'execa';
import { mean } from 'es-toolkit';
import sharp from 'sharp';
import { afterAll, expect } from 'vitest';
import { createMediaEditor } from '../editor';
import { sourceOf } from './support';

export function sharedEditor() {
  const editor = createMediaEditor();
  afterAll(() => editor.close());
  return {
    edit: async (bytes, edit) =>
      Buffer.from((await editor.editPhoto(sourceOf(bytes), '', edit)).bytes),
    videoWithoutLocation: async (bytes) =>
      buffer(editor.readWhole(await editor.hideLocation(sourceOf(bytes)))),
    async openVideo(bytes) {
      const video = await editor.openVideo(sourceOf(bytes));
      const trim = (trimStartMs, trimEndMs) =>
        video.trim(sourceOf(bytes), { trimStartMs, trimEndMs }, buffer);
      return { keyframesMs: video.keyframesMs, trim };
    },
  };
}

/** The mean difference of two pictures' levels as they show, out of 255. */
export async function difference(one, other) {
  const levels = (picture) =>
    sharp(picture, { autoOrient: true, failOn: 'none' })
      .resize(24, 24, { fit: 'fill' })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer();
  const [a, b] = [await levels(one), await levels(other)];
  return mean([...a].map((level, index) => Math.abs(level - b[index])));
}

/** What ffprobe finds in a video, each packet's hash included, and what ffmpeg minds in playing it. */
export async function inspect(bytes: Buffer, { play = false } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'hearthroll-trim-'));
  try {
    const path = join(folder, 'video');
    await writeFile(path, bytes);
    const shown = ['-show_format', '-show_streams', '-show_packets', '-show_data_hash', 'md5'];
    const found = JSON.parse((await execa('ffprobe', [path, ...shown, '-of', 'json'])).stdout);
    const track = (type) => {
      const stream = found.streams.find((each) => each.codec_type === type);
      const packets = found.packets
        .filter((packet) => packet.stream_index === stream?.index)
        .map((packet) => ({
          hash: packet.data_hash,
          at: Number(packet.pts_time ?? packet.dts_time),
        }));
      return { ...stream, packets };
    };
    const playing = ['-v', 'error', '-i', path, '-fps_mode', 'vfr', '-f', 'null', '-'];
    const complaints = play ? (await execa('ffmpeg', playing)).stderr : '';
    return { ...found.format, video: track('video'), sound: track('audio'), complaints };
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** Checks everything that holds of any trim, and gives what was found in both files. */
export async function expectTrimOf(sourceBytes, bytes, startMs, endMs, { play = true } = {}) {
  const [source, trimmed] = [await inspect(sourceBytes), await inspect(bytes, { play })];
  expect(trimmed.complaints).toBe('');
  expect(trimmed.format_name).toBe(source.format_name);
  expect(Math.abs(trimmed.duration - (endMs - startMs) / 1000)).toBeLessThan(0.2);
  const looksOf = ({ video: { side_data_list = [] } }) =>
    side_data_list.filter((data) => data.side_data_type !== 'CPB properties');
  expect(looksOf(trimmed)).toEqual(looksOf(source));
  expect(trimmed.video.color_transfer).toBe(source.video.color_transfer);
  expect(trimmed.sound.codec_name).toBe(source.sound.codec_name);

  const zero = Number(source.start_time);
  const inside = source.video.packets.filter(
    ({ at }) => at - zero > startMs / 1000 - 0.002 && at - zero < endMs / 1000,
  );
  const kept = trimmed.video.packets;
  expect(kept.map(({ hash }) => hash)).toEqual(
    inside.slice(0, kept.length).map(({ hash }) => hash),
  );
  expect(inside.length - kept.length).toBeLessThanOrEqual(4);

  if (source.sound.codec_name && !source.sound.codec_name.startsWith('pcm')) {
    const middle = trimmed.sound.packets[trimmed.sound.packets.length >> 1];
    const wasAt = middle.at + inside[0].at - kept[0].at;
    const same = source.sound.packets.filter(({ hash }) => hash === middle.hash);
    expect(Math.min(...same.map(({ at }) => Math.abs(at - wasAt)))).toBeLessThan(0.003);
  }
  return { source, trimmed };
}
