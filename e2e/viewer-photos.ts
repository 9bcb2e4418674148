import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { expect, type Phone } from './support';
import { tileOf, viewerOf } from './viewer-screen';

/** Taken that many minutes after ten, so the highest number is the first tile. */
export const photo = async (minute: number, options = {}) => ({
  fileName: `IMG_${minute}.jpg`,
  content: await makeJpeg({ takenAt: `2024-05-04 10:0${minute}:00`, offset: '+00:00', ...options }),
});

export const onDevice = async ({ account }: Phone) => (await account.media.listAssets()).assets;

export const picturesMade = (phone: Phone, count: number) =>
  expect
    .poll(async () => (await onDevice(phone)).filter((asset) => asset.pictureState !== 'pending'))
    .toHaveLength(count);

/** A signed-in phone that has backed these files up. */
export async function backUp(newPhone, files): Promise<Phone> {
  const phone = await newPhone({ hasTouch: true });
  await phone.roll.add(await Promise.all(files));
  await phone.signIn();
  await picturesMade(phone, files.length);
  return phone;
}

export async function open(phone: Phone, fileName: string) {
  const viewer = viewerOf(phone);
  await tileOf(phone, fileName).click();
  await viewer.figure.waitFor();
  return viewer;
}
