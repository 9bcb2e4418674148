import type { Locator } from 'playwright-core';
import { expect, type Phone } from './support';
import { fingersOn, tileOf, viewerOf } from './viewer-screen';

export const assetsOf = async ({ account }: Phone) => (await account.media.listAssets()).assets;

/** Backs one file up, and opens it in the viewer. */
export async function viewing(phone: Phone, file) {
  await phone.roll.add([file]);
  await phone.signIn();
  await expect.poll(() => assetsOf(phone)).toMatchObject([{ pictureState: 'ready' }]);
  await tileOf(phone, file.fileName).click();
  return viewerOf(phone);
}

export async function editorOf(phone: Phone) {
  const { page } = phone;
  const fingers = await fingersOn(phone);
  const handle = (name: string) => page.getByRole('slider', { name, exact: true });
  const middleOf = async (place: Locator) => {
    // Waits until it has stopped moving.
    await place.hover({ trial: true });
    const { x, y, width, height } = await place.boundingBox();
    return [x + width / 2, y + height / 2];
  };
  const closed = () =>
    page.getByRole('button', { name: 'Reset', includeHidden: true }).waitFor({ state: 'detached' });
  async function chooseSave(choice: string) {
    await phone.press('Save');
    await page.getByRole('button', { name: choice }).click();
  }

  return {
    handle,
    closed,
    chooseSave,
    says: (text: string) => page.getByText(text, { exact: true }).first().waitFor(),
    /** Its last move outruns the handle, as any move does on a busy machine. */
    async drag(name: string, right: number, down = 0) {
      const [x, y] = await middleOf(handle(name));
      await fingers.press([x, y]);
      await fingers.slide([
        [x, y],
        [x + right / 2, y + down / 2],
      ]);
      await fingers.leap([x + right, y + down]);
      await fingers.lift();
    },
    async save(choice: string) {
      await chooseSave(choice);
      await closed();
    },
  };
}

/** The file that the viewer's Share hands over. */
export async function sharedFile(phone: Phone) {
  await viewerOf(phone).button('Share').click();
  await expect.poll(() => phone.sharedFiles()).toHaveLength(1);
  return (await phone.sharedFiles())[0];
}
