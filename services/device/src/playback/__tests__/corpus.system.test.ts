import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { outcomeOf, pathOf, useHome } from '../../__tests__/support';
import { inspect } from './support';

const folder = process.env.CORPUS_DIR;

describe.skipIf(!folder)("real cameras' videos", () => {
  const home = useHome();

  it.each(folder ? readdirSync(join(folder, 'video')) : [''])('%s plays anywhere', async (name) => {
    const asset = await home.api.add(await readFile(join(folder, 'video', name)), {
      filename: name,
    });
    const path = pathOf(asset, 'playback');
    await expect
      .poll(() => outcomeOf(home.api.call('HEAD', path)), { timeout: 540_000 })
      .not.toContain('NOT_READY');

    const { format, video, audio, complaints } = await inspect(await home.api.bytes(path));
    const isTurned = Math.abs(video.side_data_list?.[0].rotation) === 90;
    const shape = isTurned ? video.height / video.width : video.width / video.height;
    expect([complaints, video.codec_name, audio?.codec_name ?? 'aac']).toEqual(['', 'h264', 'aac']);
    expect(shape).toBeCloseTo(asset.width / asset.height, 1);
    expect(Math.abs(1000 * format.duration - asset.durationMs)).toBeLessThan(200);
  });
});
