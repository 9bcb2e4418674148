import { startNewTestDevice } from '@hearthroll/dev/testing/new-device';
import { onTestFinished } from 'vitest';
import type { Phone } from './support';

const PASSWORD = 'violet-anchor-meadow-7';
export const OWNER = {
  'Device name': 'Attic',
  Username: 'Mara',
  Password: PASSWORD,
  'Type it again': PASSWORD,
};

export async function unboxBeside(phone: Phone) {
  const { page } = phone;
  const box = await startNewTestDevice();
  onTestFinished(box.stop);
  const field = (label: string) => page.getByLabel(label, { exact: true });
  return {
    box,
    field,
    see: (text: string) => page.getByText(text).first().waitFor(),
    seeStep: (name: string) => page.getByRole('listitem', { name }).waitFor(),
    choose: (name: string) => page.getByRole('button', { name }).click(),
    submit: async (values: Record<string, string>, button = 'Continue') => {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value);
      await phone.press(button);
    },
    /** From the screen that says the device is ready. */
    openLibrary: async () => {
      await phone.press('Continue');
      await page.getByRole('checkbox', { name: 'I have saved my recovery code' }).click();
      await phone.press('Continue');
      await page.getByText('Home only').first().waitFor();
      await phone.press('Open my library');
    },
  };
}
