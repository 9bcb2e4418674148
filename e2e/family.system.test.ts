import { tracesInFirebase } from '@hearthroll/dev/firebase/traces';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { tracesOnDevice } from '@hearthroll/dev/testing/traces';
import { memoize } from 'es-toolkit';
import { expect, test } from './support';

const PASSWORD = 'thimble-orchard-comet-41';
const TWO_PHONES_TIMEOUT_MS = 300_000;

const ownerOf = memoize((rig) => rig.newAccount('owner'));
const text = (phone, words) => phone.page.getByText(words).filter({ visible: true });
const field = (phone, name) => phone.page.getByRole('textbox', { name, exact: true });
const openTab = (phone, name) => phone.page.getByRole('tab', { name }).click();
const addPhoto = async (phone) =>
  phone.roll.add([{ fileName: 'IMG_1.jpg', content: await makeJpeg() }]);
const backedUp = (phone) => phone.page.getByRole('button', { name: /, Backed up$/ }).waitFor();

async function confirmDeletion(phone, password) {
  await field(phone, 'Your password').fill(password);
  await phone.press('Delete my data');
  await phone.press('Delete');
}

test(
  'a member joins by code, is removed and brought back, and deletes their data',
  async ({ rig, newPhone }) => {
    const account = await ownerOf(rig);
    const owner = await newPhone({ account });
    await owner.signIn();
    await openTab(owner, 'Settings');
    await owner.press(/^Family accounts/);
    await owner.press('Add a member');
    await field(owner, 'Their username').fill(account.username);
    await owner.press('Add and get code');
    await text(owner, 'already has that username').waitFor();
    await field(owner, 'Their username').fill(' Grandma ');
    await owner.press('Add and get code');
    await owner.press('Copy code');
    const code = await text(owner, /^(\w{4}-){3}\w{4}$/).textContent();
    expect((await owner.activity()).copiedText).toBe(code);

    const member = await newPhone({ account });
    await addPhoto(member);
    await member.launch();
    await member.press('Connect to an existing device');
    await member.press(/^Use a pairing code/);
    await field(member, 'Pairing code').fill(code.toLowerCase());
    await member.press('Continue');
    await field(member, 'New password').fill(PASSWORD);
    await field(member, 'Type it again').fill(PASSWORD);
    await member.press('Save password');
    await member.page.getByRole('checkbox', { name: 'I have saved my recovery code' }).click();
    await member.press('Open my library');
    await backedUp(member);

    await owner.press('Done');
    await owner.press(/^grandma.*used.*Last backup/s);
    await owner.press('Remove member');
    await owner.press('Remove');
    await text(member, 'The owner has removed your account').waitFor();
    await openTab(member, 'Settings');
    await text(member, 'Delete my data').waitFor();
    expect(await text(member, 'Family accounts').count()).toBe(0);
    await owner.press('Undo removal');
    await text(owner, 'Reset password').waitFor();

    const { id } = JSON.parse((await account.session.call('GET', '/members')).body).members[1];
    expect(await tracesInFirebase(id)).toContain('users');
    await member.press('Delete my data');
    await confirmDeletion(member, 'not-the-password');
    await text(member, 'Nothing was deleted').waitFor();
    await confirmDeletion(member, PASSWORD);
    await text(member, 'The device is erasing your data').waitFor();
    await text(member, 'Connect to an existing device').waitFor();

    await expect.poll(() => tracesInFirebase(id)).toEqual([]);
    const tombstone = { path: expect.stringMatching(/\.snapshot$/) };
    await expect
      .poll(() => tracesOnDevice(rig.device, [id]))
      .toMatchObject({ tables: ['change_counters', 'tombstones'], files: [tombstone, tombstone] });
    expect(await tracesOnDevice(rig.device, ['grandma'])).toEqual({ tables: [], files: [] });
  },
  TWO_PHONES_TIMEOUT_MS,
);

test("after the owner's own deletion, their phone does not upload everything again", async ({
  rig,
  newPhone,
}) => {
  const account = await ownerOf(rig);
  await rig.inviteMember();
  const phone = await newPhone({ account });
  await addPhoto(phone);
  await phone.signIn();
  await backedUp(phone);
  await openTab(phone, 'Settings');
  await phone.press('Delete my data');
  await text(phone, 'Your empty account stays').waitFor();
  await confirmDeletion(phone, account.password);
  await text(phone, 'Connect to an existing device').waitFor();
  await expect
    .poll(async () => (await tracesOnDevice(rig.device, [account.id])).tables)
    .toEqual(['accounts', 'change_counters', 'tombstones']);

  const bytesBefore = phone.link.uploadedBytes();
  await phone.signIn();
  await text(phone, 'Backup is off').first().waitFor();
  expect(phone.link.uploadedBytes()).toBe(bytesBefore);
});
