/** What a crash left on one disk only, or on the boot medium only, comes to be on both disks. */
import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Decrypter } from 'age-encryption';
import { attempt } from 'es-toolkit';
import { expect, test } from 'vitest';
import { PATIENTLY } from '../../__tests__/support';
import { useUnluckyHome } from './support';

const home = useUnluckyHome();

test('what a rebuild read from one disk is on the other before anyone is answered', async () => {
  const { id: assetId } = await home.api.add(randomBytes(100));
  await home.idle();
  let plugIn;
  await home.device.restart(async () => (plugIn = await home.shelve(1)));
  const made = await home.api.post('/albums', { title: 'Late', assetIds: [assetId] });
  const { id } = await made.json();

  await home.device.restart(() => plugIn().then(home.loseDatabase));
  // Read at once, before any job can have got that far.
  const names = readdirSync(home.pathOn(1, 'catalog')).filter((name) => name !== 'draft');
  const read = (name) => attempt(() => readFileSync(home.pathOn(1, 'catalog', name)))[1];
  expect(names.map(read).join()).toContain(id);
  await home.idle();
});

test("settings that reached only the boot medium reach the disks once the owner's phone calls", async () => {
  const profile = { name: 'Attic', route: 'home', routeUrl: null };
  await home.device.restart(() =>
    writeFile(join(home.device.stateDir, 'profile.json'), JSON.stringify(profile)),
  );
  await home.api.get('/account');

  const byPassword = new Decrypter();
  byPassword.addPassphrase(home.api.password);
  const wrap = await readFile(home.pathOn(0, 'keys', 'password.age'));
  const byKey = new Decrypter();
  byKey.addIdentity((await byPassword.decrypt(wrap, 'text')).trim());
  for (const dir of home.device.diskDirs) {
    const backup = async () =>
      JSON.parse(await byKey.decrypt(await readFile(join(dir, 'device.age')), 'text'));
    await expect.poll(backup, PATIENTLY).toMatchObject(profile);
  }
});
