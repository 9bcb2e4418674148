import { createHash, randomBytes } from 'node:crypto';
import { UPLOAD_CHUNK_BYTES } from '@hearthroll/contracts';
import { makeJpeg, makeVideo } from '@hearthroll/dev/testing/media-files';
import { expect } from './support';

export const VIDEO_BYTES = 3 * UPLOAD_CHUNK_BYTES;

export const fileOf = ({ fileName, content }) => ({
  fileName,
  byteSize: content.length,
  contentHash: createHash('sha256').update(content).digest('hex'),
});

/** Newest first, as the phone and the timeline list them. */
export const makePhotos = (count) =>
  Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      fileName: `IMG_${index + 1}.jpg`,
      content: await makeJpeg(),
      libraryTimeMs: Date.UTC(2025, 4, 1, 12, -index),
    })),
  );

export async function addLongVideo(phone) {
  const content = Buffer.concat([await makeVideo(), randomBytes(VIDEO_BYTES)], VIDEO_BYTES);
  const video = { fileName: 'VID_1.mp4', content };
  await phone.roll.add([video]);
  return video;
}

export const stored = async (phone) => (await phone.account.media.listAssets()).assets;
export const button = (phone, name) => phone.page.getByRole('button', { name, exact: true });
export const doneTiles = (phone) => button(phone, /, Backed up$/).count();
export const chunksOf = (phone) =>
  phone.requests.filter(({ uploadOffset }) => uploadOffset !== null);

export async function expectToResume(phone, video) {
  const chunksBefore = chunksOf(phone).length;
  const bytesBefore = phone.link.uploadedBytes();
  await phone.setNetwork('wifi');
  await expect.poll(() => stored(phone)).toMatchObject([fileOf(video)]);

  const { uploadOffset } = chunksOf(phone)[chunksBefore];
  expect(uploadOffset).toBeGreaterThanOrEqual(UPLOAD_CHUNK_BYTES);
  expect(phone.link.uploadedBytes() - bytesBefore).toBe(VIDEO_BYTES - uploadOffset);
  expect(phone.hashed).toEqual([video.fileName]);
}
