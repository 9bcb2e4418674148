import { film } from '@hearthroll/dev/samples/encode';
import { planShots } from '@hearthroll/dev/samples/trips';
import { makeJpeg, makeVideo, type PhotoOptions } from '@hearthroll/dev/testing/media-files';
import sharp from 'sharp';
import { expect, type Phone } from '../support';

const SIZE = { width: 480, height: 360 };
/** Every build of Chromium plays this. */
const VP9 = '-c:v libvpx-vp9 -deadline realtime -pix_fmt yuv420p -r 2 -g 2'.split(' ');

export const WHILE_THE_DEVICE_WORKS = { timeout: 200_000, interval: 500 };

/** Near each limit, with a word that is wider than a small phone's line. */
export const LONG = {
  album: 'A fortnight in Llanfairpwllgwyngyllgogerychwyrndrobwll with all of the cousins',
  device: 'The cupboard under Grandmother’s stairs',
  file: 'Grandmothers_ninetieth_birthday_the_cake_before_the_candles_0001.jpg',
  folder: 'Weddings, christenings and other long afternoons with the second camera',
  person: 'Wilhelmina Featherstonehaugh-Cholmondley',
  text: 'We walked the whole ridge before breakfast, and the cloud lifted just as we reached the top.',
  username: 'wilhelmina.featherstonehaugh1952',
};

/** One of the dev stack's painted scenes, small. */
export async function scene(number: number, options?: PhotoOptions) {
  const pixels = film(planShots(0)[number], [SIZE.width, SIZE.height])(0);
  const picture = await sharp(pixels, { raw: { ...SIZE, channels: 4 } })
    .jpeg()
    .toBuffer();
  return makeJpeg({ ...SIZE, picture, ...options });
}

export const clip = () =>
  makeVideo({ width: 160, height: 90, seconds: 4, colour: [30, 90, 160], codec: VP9 });

/** Gives the library, newest first, once the device has made all of its pictures. */
export async function whenBackedUp({ account, roll }: Phone, count = roll.items().length) {
  const ready = async () =>
    (await account.media.listAssets()).assets.filter((asset) => asset.pictureState !== 'pending');
  await expect.poll(ready, WHILE_THE_DEVICE_WORKS).toHaveLength(count);
  return ready();
}
