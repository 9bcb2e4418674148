import { createAlbums } from '@hearthroll/client';
import { noop } from 'es-toolkit';
import { test } from '../support';
import { LONG, scene, whenBackedUp } from './samples';
import { addressOf, TOUR_PHONE, tourOf } from './tour';

const SHOT = { make: 'Canon', model: 'EOS R6', takenAt: '2024-05-04 10:11:12' };

test('an album, its family and its links', async ({ rig, newPhone }) => {
  const phone = await newPhone(TOUR_PHONE);
  const {
    page,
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
  await rig.device.signUp(LONG.username);
  for (const number of [15, 16, 17]) {
    await phone.roll.add([{ fileName: `IMG_${number}.jpg`, content: await scene(number) }]);
  }
  await phone.signIn();
  await whenBackedUp(phone);

  await openTab('Albums');
  await press('Create');
  await stopAtDialog('Albums', 'Create', 'New album');
  await press('Create album');
  await stop('AlbumTitle', 'invalid', 'Type a title');
  await fill({ Title: LONG.album });
  await press('Create album');
  await stop('Album', 'empty', 'This album is empty');
  await press('Family');
  await tick('checkbox', LONG.username);
  await stop('AlbumPeople', 'full', 'Choose who can see');
  await press('Save');
  await press('Add photos');
  for (const number of [15, 16, 17]) await choose(new RegExp(`^IMG_${number}.*Backed up$`));
  await stop('PickAssets', 'full', '3 selected');
  await press('Add');
  await stop('Album', 'full', button('IMG_15'));

  await stopWhileLoading('Album', '/albums/*/links', () => press('Share link'));
  await stop('Album', 'new link', button('Create link'));
  await press('Create link');
  await stop('Album', 'link', button('Copy link'));
  await press('Revoke');
  await stopAtDialog('Album', 'Revoke this link', 'Revoke link');
  await page.getByText('Earlier links').waitFor();
  await stopAtDialog('Album', 'Share link');
  await press('Album options');
  await stopAtDialog('Album', 'Album options', 'Delete album');
  await stopAtDialog('Album', 'Delete');

  await press('Select');
  await choose('IMG_15');
  await stop('Album', 'selecting', '1 selected');
  await press('More');
  await press('Add to album');
  await stop('AddToAlbum', 'full', LONG.album);
  await leave('AddToAlbum', 'Album');

  const theirs = createAlbums((await rig.newAccount()).session);
  await theirs.create('Birthday');
  await theirs.setMembers((await theirs.list())[0].id, [phone.account.id]);
  await stop('Albums', 'full', button('Birthday'));
  await choose('Birthday');
  await press('Family');
  await stop('AlbumPeople', 'as a member', 'Everyone here can see');
  await leave('AlbumPeople');
  await press('Album options');
  await press('Leave album');
  await stopAtDialog('Album', 'Leave');
  await leave('Album');

  await choose(LONG.album);
  await button('IMG_15').waitFor();
  await phone.setNetwork('none');
  await stop('Album', 'offline', 'Showing what is saved');
  await leave('Album');
  await stop('Albums', 'offline', 'Showing what is saved');
});

test('a camera folder and its versions', async ({ newPhone }) => {
  const phone = await newPhone(TOUR_PHONE);
  const { page, stop, stopAtDialog, stopWhileLoading, press, choose, openTab, fill, leave } =
    await tourOf(phone);
  async function importFiles(label: string, files: Record<string, Buffer>) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(label)]);
    await chooser.setFiles(
      Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: '' })),
    );
  }

  await phone.signIn();
  await openTab('Albums');
  await press('Create');
  await press('Camera import');
  await stop('CameraImport', 'empty', 'Make one first');
  await choose('Make one first');
  await fill({ Name: LONG.folder });
  await stop('FolderSettings', 'new', 'Earlier versions to keep');
  await press('Create folder');
  await stop('CameraImport', 'full', LONG.folder);
  await importFiles('Choose files', { [LONG.file]: await scene(1, SHOT) });
  await stop('Folder', 'imported', 'Import finished');
  await whenBackedUp(phone, 1);
  await importFiles('Import files', {
    [LONG.file]: await scene(2, SHOT),
    'Empty.jpg': Buffer.alloc(0),
  });
  await stop('Folder', 'import failed', '1 file was not imported');
  await press('Stop');
  await stopAtDialog('Folder', 'Stop this import', 'Stop import');
  await stop('Folder', 'full', page.getByLabel('2 versions'));

  await choose(LONG.file);
  await press('More');
  await stopWhileLoading('Versions', '/assets/*/versions', () => press('Version history'));
  await stop('Versions', 'full', 'Current');
  await leave('Versions');
  await page.route(addressOf('/assets/*/versions/*/file'), noop);
  await press('Share');
  await stopAtDialog('Viewer', 'Getting ready to share');
  await press('More');
  await press('Save to phone');
  await stopAtDialog('Viewer', 'Saving to this phone');
  await leave('Viewer');
  await press('Folder options');
  await stopAtDialog('Folder', 'Folder options', 'Delete folder');
  await stopAtDialog('Folder', 'Delete');
  await press('Folder options');
  await press('Name and versions');
  await fill({ 'Earlier versions to keep': '1' });
  await press('Save');
  await stopAtDialog('FolderSettings', 'Keep fewer');
});
