import { makePng } from '@hearthroll/dev/testing/media-files';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { SRGB } from '../decode/colour';
import { spaceOfProfile, toSrgbByProfile } from '../decode/profile';
import { expectColour } from './support';

test('a profile is judged by its colours, and not by what it calls itself', async () => {
  const tagged = sharp(await makePng()).withIccProfile('srgb');
  const { icc: srgb } = await sharp(await tagged.toBuffer()).metadata();
  expect(await spaceOfProfile(srgb)).toBe(SRGB);

  const swapped = Buffer.from(srgb);
  swapped.write('bXYZ', srgb.indexOf('rXYZ'));
  swapped.write('rXYZ', srgb.indexOf('bXYZ'));
  const picture = await makePng({ colour: [200, 100, 50] });
  const shown = async (profile) => (await toSrgbByProfile(sharp(picture), profile)).toBuffer();
  await expectColour(await shown(srgb), [200, 100, 50]);
  await expectColour(await shown(swapped), [50, 100, 200]);
});
