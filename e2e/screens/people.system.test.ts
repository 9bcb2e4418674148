import { deviceVision, libraryPeople } from '@hearthroll/client';
import { groupPhoto } from '@hearthroll/dev/testing/portraits';
import { serveTinySiglip } from '@hearthroll/dev/testing/tiny-siglip';
import { createModels } from '@hearthroll/device';
import { afterAll } from 'vitest';
import { expect, testOnDevice } from '../support';
import { LONG, WHILE_THE_DEVICE_WORKS } from './samples';
import { TOUR_PHONE, tourOf } from './tour';

const source = await serveTinySiglip();
afterAll(() => source.stop());
const test = testOnDevice({ createModels, freeTextSource: { url: source.url } });

test('naming, merging and correcting people', async ({ rig, newPhone }) => {
  const phone = await newPhone({ ...TOUR_PHONE, account: await rig.newAccount('owner') });
  const {
    stop,
    stopAtDialog,
    stopWhileLoading,
    button,
    press,
    choose,
    tick,
    openTab,
    fill,
    leave,
  } = await tourOf(phone);
  const { session } = phone.account;
  await deviceVision(session).setFaceRecognition(true);
  await phone.roll.add([
    { fileName: 'a.jpg', content: await groupPhoto(3).resize(900).toBuffer() },
    { fileName: 'b.jpg', content: await groupPhoto(3).resize(1000).flop().toBuffer() },
  ]);
  await phone.signIn();
  const faceCounts = async () =>
    (await libraryPeople(session).list()).people.map(({ faceCount }) => faceCount);
  await expect.poll(faceCounts, WHILE_THE_DEVICE_WORKS).toEqual([2, 2, 2]);

  await openTab('Settings');
  await tick('switch', 'Search by description');
  await stopAtDialog('Settings', 'Download the search model');
  await tick('switch', 'Face recognition');
  await stopAtDialog('Settings', 'Turn off face recognition');
  await stopWhileLoading('People', '/people', () => choose(/^People/));
  await choose('No name yet');
  await press('Name');
  await fill({ Name: LONG.person });
  await stop('PersonName', 'typed', 'Who is this?');
  await press('Save');
  await stop('Person', 'full', LONG.person);
  await press('Merge');
  await stop('MergePerson', 'full', 'No name yet');
  await choose('No name yet');
  await stopAtDialog('MergePerson', 'The same person');
  await leave('MergePerson');
  await press('Review');
  await tick('checkbox', 'Face 1');
  await stop('PersonFaces', 'full', 'Move 1 face');
  await press('Move 1 face');
  await stop('MoveFaces', 'full', 'No name yet');
  await leave('MoveFaces', 'PersonFaces', 'Person');
  await stop('People', 'full', button(LONG.person));
  await tick('radio', 'Hidden');
  await stop('People', 'empty', 'Nobody is hidden');
  await leave('People');
  await openTab('Search');
  await tick('checkbox', LONG.person);
  await stop('Search', 'person', '2 results');
});
