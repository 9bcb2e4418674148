import { expect, test } from './support';

test("Settings lists the app's libraries, each with its licence's text", async ({ phone }) => {
  const { page, press } = phone;
  await phone.signIn();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await press('Open-source licences');
  await page.getByRole('button', { name: /^@babel\/runtime / }).click();
  await expect.poll(() => page.getByText(/^Permission is hereby granted/).count()).toBe(1);
});
