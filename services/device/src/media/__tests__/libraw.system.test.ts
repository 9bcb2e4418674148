import { makeDng } from '@hearthroll/dev/testing/media-files';
import { expect, it } from 'vitest';
import { expectColour, sharedProcessor, sizeOf, sourceOf, whiteQuarter } from './support';

const { analyse, processor } = sharedProcessor();

it('develops a RAW file with no preview, upright and in its colours', async () => {
  const colour = [200, 100, 50];
  const dng = await makeDng({ colour, preview: false });
  const { pictures } = await analyse(dng);
  for (const picture of [pictures.preview, await processor.renderFull(sourceOf(dng))]) {
    expect(await sizeOf(picture)).toEqual([300, 400]);
    expect(await whiteQuarter(picture)).toBe('bottom left');
    await expectColour(picture, colour, 8);
  }
});
