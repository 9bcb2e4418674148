import { functionsEmulatorUrl } from '@hearthroll/dev/firebase/emulators';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { makeJpeg, makeVideo } from '@hearthroll/dev/testing/media-files';
import { startTestRelay } from '@hearthroll/dev/testing/relay';
import { range } from 'es-toolkit';
import { filesUnder } from '../services/device/src/__tests__/support';
import { expect, test } from './support';
import { pictureWidth, tileOf, viewerOf } from './viewer-screen';

const sees = ({ page }, text) => page.getByText(text).filter({ visible: true }).last().waitFor();
const tab = ({ page }, name) => page.getByRole('tab', { name, exact: true });
const fill = ({ page }, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);
const pressRow = ({ page }, name) => page.getByRole('button', { name }).click();
const confirm = ({ page }, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

test('two homes pair, post 20 assets, comment, like, delete and unpair', async ({
  rig,
  newPhone,
  onTestFinished,
}) => {
  const relay = await startTestRelay();
  onTestFinished(() => relay.stop());
  const otherHome = await startTestDevice({ functionsUrl: functionsEmulatorUrl() });
  onTestFinished(() => otherHome.stop());
  const [ada, ben] = await Promise.all(
    [rig.device, otherHome].map(async (home) => {
      const account = await rig.newAccount('owner', home);
      await account.session.routes.choose({ route: 'customRelay', routeUrl: relay.url });
      return newPhone({ account });
    }),
  );
  const bensCopies = async () =>
    (await filesUnder(`${otherHome.diskDirs[0]}/accounts/${ben.account.id}/feed`)).filter((file) =>
      file.endsWith('.age'),
    );
  const files = await Promise.all(
    range(20).map(async (n) =>
      n === 1
        ? { fileName: 'clip.mp4', content: await makeVideo({ width: 160, height: 120 }) }
        : { fileName: `${n}.jpg`, content: await makeJpeg({ width: 160, height: 120 }) },
    ),
  );
  await ada.roll.add(files);
  await Promise.all([ada.signIn(), ben.signIn()]);

  for (const [phone, name] of [
    [ada, 'Ada'],
    [ben, 'Ben'],
  ]) {
    await tab(phone, 'Feed').click();
    await sees(phone, 'Pair a friend to start');
    await phone.press('Pair a friend');
    await fill(phone, 'Your name', name);
  }
  await ada.press('Make a code');
  await ada.press('Send code');
  const { sharedText } = await ada.activity();
  await fill(ben, 'Friend code', sharedText.slice(0, -1));
  await ben.press('Pair');
  await sees(ben, 'There is no friend code in that');
  await fill(ben, 'Friend code', sharedText);
  await ben.press('Pair');
  await sees(ben, 'No posts yet');
  await tab(ben, 'Library').click();
  await sees(ada, 'You are paired with Ben');
  await ada.press('Done');

  await tab(ada, 'Library').click();
  await expect
    .poll(async () => (await ada.account.media.listAssets()).assets.map((a) => a.pictureState))
    .toEqual(files.map(() => 'ready'));
  await tileOf(ada, '0.jpg').click();
  await viewerOf(ada).button('More').click();
  await ada.press('Share to feed');
  await fill(ada, 'Your message', 'x'.repeat(2001));
  await sees(ada, '1 character too many');
  await fill(ada, 'Your message', 'A week by the sea');
  await ada.press('Add photos or videos');
  for (const { fileName } of files.slice(1)) {
    await ada.page.locator(`[aria-pressed][aria-label^="${fileName},"]`).click();
  }
  await ada.press('Add');
  await ada.press('Post');
  await ada.page.getByRole('button', { name: 'Photo 1 of 20' }).waitFor();

  await tab(ben, 'Feed, 1 new').click();
  await sees(ben, 'A week by the sea');
  await expect.poll(bensCopies).toHaveLength(3 * files.length);
  await rig.device.restart(async () => {
    const viewer = viewerOf(ben);
    await ben.press('Video 2 of 20');
    await expect.poll(() => viewer.figure.locator('video').evaluate((v) => v.videoWidth)).toBe(160);
    await viewer.close();
    await ben.press('Photo 3 of 20');
    await expect.poll(() => pictureWidth(viewer.figure)).toBe(160);
    await viewer.button('More').click();
    await ben.press('Save to phone');
    await expect.poll(ben.savedFiles).toEqual([{ name: '2.jpg', bytes: files[2].content }]);
    await viewer.close();
  });

  await ben.setNetwork('none');
  await ben.launch();
  await tab(ben, 'Feed').click();
  const offlineNotice = ben.page.getByText('This is the feed as you last saw it');
  await offlineNotice.waitFor();
  const like = ben.page.getByRole('checkbox', { name: 'Like' });
  await like.click();
  await ben.page.getByRole('alert').getByText('Device unreachable').waitFor();
  await expect.poll(() => like.isChecked()).toBe(false);
  await ben.setNetwork('wifi');
  await offlineNotice.waitFor({ state: 'hidden' });

  await ada.launch();
  await like.click();
  await ben.press('Comment');
  await fill(ben, 'Comment to Ada', 'Look at that water');
  await ben.press('Send comment');
  await tab(ada, 'Feed, 1 new').click();
  await sees(ada, 'Liked by Ben');
  await pressRow(ada, 'Look at that water');
  await fill(ada, 'Comment to Ben', 'Come along next time');
  await ada.press('Send comment');
  await sees(ben, 'Come along next time');

  await ada.press('Delete post');
  await confirm(ada, 'Delete');
  for (const phone of [ada, ben]) await phone.press('Back to the feed');
  await expect.poll(bensCopies).toEqual([]);

  await ben.press('Friends');
  await pressRow(ben, 'In another home');
  await ben.press('Remove friend');
  await confirm(ben, 'Remove');
  await sees(ben, 'No longer paired');
  await sees(ada, 'Pair a friend to start');
});
