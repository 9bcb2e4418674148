import { makeDng, makeJpeg } from '@hearthroll/dev/testing/media-files';
import { makeSteadyVideo } from '@hearthroll/dev/testing/steady-video';
import { expect, test, vi } from 'vitest';
import { withTagsOf } from '../edit/tags';
import { readPictureTags } from '../metadata/picture-tags';
import { expectTrimOf, sharedEditor } from './editing';

// As on macOS, which has no /dev/shm.
vi.mock('node:fs/promises', async (original) => ({
  ...(await original()),
  statfs: () => Promise.reject(new Error('ENOENT')),
}));

const { openVideo } = sharedEditor();

test.each([makeJpeg, makeDng])('a crop gets its tags through a pipe', async (make) => {
  const source = Buffer.concat([await make({ model: 'EOS R6' }), Buffer.alloc(3_000_000)]);
  const tagged = await withTagsOf(source, await makeJpeg(), true);
  expect((await readPictureTags(tagged)).facts.exif.model).toBe('EOS R6');
});

test('a small video is trimmed through a pipe', async () => {
  const source = await makeSteadyVideo({ seconds: 3, extension: 'mkv' });
  const { keyframesMs, trim } = await openVideo(source);
  await expectTrimOf(source, await trim(keyframesMs[1], 2600), keyframesMs[1], 2600);
});
