import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import type { Phone } from './support';

export const text = ({ page }: Phone, words: string) =>
  page.getByText(words).filter({ visible: true });
export const says = (phone: Phone, words: string) => text(phone, words).last().waitFor();
export const openTab = ({ page }: Phone, name: string) => page.getByRole('tab', { name }).click();
export const takePhoto = async ({ roll }: Phone) =>
  roll.add([{ fileName: 'away.jpg', content: await makeJpeg() }]);

export async function openRouteScreen(phone: Phone) {
  await openTab(phone, 'Settings');
  await phone.page.getByRole('button', { name: /Connection route/ }).click();
}
