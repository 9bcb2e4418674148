import { readdir, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { testOnDevice } from '../support';
import { LONG, scene, whenBackedUp } from './samples';
import { tenOClockOn, TOUR_PHONE, tourOf } from './tour';

const test = testOnDevice({ name: LONG.device });

test('backup, its progress, and freeing space', async ({ newPhone }) => {
  const phone = await newPhone(TOUR_PHONE);
  const { stop, stopAtDialog, press, choose, tick, openTab, leave } = await tourOf(phone);
  const old = { libraryTimeMs: tenOClockOn('2020-02-29'), album: LONG.album };
  await phone.roll.add([{ ...old, fileName: LONG.file, content: await scene(1) }]);
  await phone.setAccess('denied');
  await phone.signIn();
  await stop('Library', 'no access', 'Allow photo access to back up');

  const held = phone.link.holdAfter(9000);
  await phone.setAccess('full');
  const letGo = await held;
  await stop('Library', 'sending', '1 left');
  await choose('1 left');
  await stop('InProgress', 'sending', 'Left to send');
  letGo();
  await whenBackedUp(phone);
  await stop('InProgress', 'done', 'All backed up');
  await phone.roll.add([
    { ...old, fileName: `Lost_${LONG.file}`, content: await scene(2), behaviour: 'missing' },
  ]);
  await stop('InProgress', 'failed', 'its file is missing');
  await leave('InProgress');
  await choose('Lost_');
  await stop('Viewer', 'not backed up', 'Only on this phone');
  await leave('Viewer');

  await openTab('Settings');
  await choose('Free up space');
  await stop('FreeSpace', 'offer', 'Check and remove');
  await press('Check and remove');
  await press('Delete');
  await stop('FreeSpace', 'done', 'has left this phone');
  await leave('FreeSpace');
  await press('Sign out');
  await stopAtDialog('Settings', 'Sign out');
  await choose(/^Backup/);
  await tick('switch', 'All albums');
  await stop('Backup', 'albums', LONG.album);
});

test('the account and the device', async ({ rig, newPhone }) => {
  const account = await rig.newAccount('owner');
  const phone = await newPhone({ ...TOUR_PHONE, account });
  const { stop, stopAtDialog, stopWhileLoading, press, choose, tick, openTab, fill, leave } =
    await tourOf(phone);
  const [photo] = await phone.roll.add([{ fileName: LONG.file, content: await scene(3) }]);
  await phone.signIn();
  await whenBackedUp(phone);
  await openTab('Settings');
  await stop('Settings', 'owner', 'All backed up');
  await phone.roll.remove([photo.localId]);
  await choose('Language');
  await stopAtDialog('Settings', 'Language');

  await choose('Change password');
  await press('Save password');
  await stop('ChangePassword', 'invalid', 'Enter your password');
  await leave('ChangePassword');
  await choose('New recovery code');
  await stop('NewRecoveryCode', 'new', 'Make a new code');
  await leave('NewRecoveryCode');
  await stopWhileLoading('SignedInPhones', '/phones', () => choose('Signed-in phones'));
  await stop('SignedInPhones', 'full', 'Test phone');
  await press('Sign out Test phone');
  await stopAtDialog('SignedInPhones', 'Sign out');
  await leave('SignedInPhones');

  await stopWhileLoading('ConnectionRoute', '/route', () => choose('Connection route'));
  await tick('radio', 'Tunnel URL');
  await fill({ 'Tunnel address': 'my tunnel' });
  await press('Save and test');
  await stop('ConnectionRoute', 'invalid', 'not a web address');
  await leave('ConnectionRoute');
  await choose('Change Wi-Fi');
  await stop('ChangeWifi', 'scanning', 'Nearby');
  await leave('ChangeWifi');
  await choose('Restore on a new device');
  await choose('Enter its address');
  await stop('RestoreDevice', 'address', 'Set up by address');
  await press('Back');
  await leave('RestoreDevice');
  await choose('Device update');
  await stop('DeviceUpdate', 'no source', 'No update source');
  await leave('DeviceUpdate');
  await choose('Export diagnostics');
  await stop('Diagnostics', 'full', 'The whole report');
  await leave('Diagnostics');
  await choose('Open-source licences');
  await stop('Licences', 'full', '@babel/runtime');
  await choose('@babel/runtime');
  await stop('Licence', 'full', 'Permission is hereby granted');
  await leave('Licence', 'Licences');

  await stopWhileLoading('DiskHealth', '/disks', () => choose('Disk health'));
  await stop('DiskHealth', 'healthy', 'Both disks are healthy');
  for (const disk of rig.device.diskDirs) {
    const folder = join(disk, 'accounts', account.id, 'originals');
    const names = await readdir(folder, { recursive: true });
    await truncate(
      join(
        folder,
        names.find((name) => name.endsWith('.age')),
      ),
      300,
    );
  }
  await press('Check the disks now');
  await press('See which');
  await stop('DamagedFiles', 'full', LONG.file);
  await leave('DamagedFiles');
  rig.disks.set({ conditions: ['sound', 'unplugged'], hasSpare: true });
  await stop('DiskHealth', 'one disk', 'The device cannot find this disk');
  await press('Replace disk 2');
  await tick('radio', 'Desktop Drive XL');
  await stop('ReplaceDisk', 'steps', 'Unplug the old disk');
  await press('Use this disk');
  await stopAtDialog('ReplaceDisk', 'Erase this disk');
  await leave('ReplaceDisk', 'DiskHealth');

  await phone.setConditions({ awayFromHome: true });
  await stop('Settings', 'offline', 'Device unreachable');
  await openTab('Library');
  await stop('Library', 'away', 'Away from home');
});
