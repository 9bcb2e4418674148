import { addLongVideo, button, expectToResume, stored, VIDEO_BYTES } from '../backup-screen';
import { expect, test } from './home';

test('an upload that loses Wi-Fi halfway resumes from its byte offset', async ({ phone }) => {
  await phone.signIn();
  const [, video] = await Promise.all([
    phone.cutAfterUploadBytes(VIDEO_BYTES / 2),
    addLongVideo(phone),
  ]);
  await button(phone, '1 left · No connection').waitFor();
  expect(await stored(phone)).toEqual([]);

  await expectToResume(phone, video);
  await button(phone, 'All backed up').waitFor();
});
