import { HearthrollError } from '@hearthroll/contracts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeBackup, fakeSession, HOME_DEVICE } from '../../../__tests__/support/fake-services';
import { press, renderScreen } from '../../../__tests__/support/render-screen';
import { SettingsScreen } from '../SettingsScreen';

async function show({ diskStates = ['ok', 'ok'], status = {} } = {}) {
  const session = fakeSession();
  session.media.describe.mockResolvedValue({ ...HOME_DEVICE, diskStates });
  const rendered = await renderScreen(SettingsScreen, { session, backup: fakeBackup(status) });
  await screen.findByText('Device software 1.2.3');
  return rendered;
}

test('shows the device, its disks and the account', async () => {
  await show();
  for (const text of ['Living room', '192.168.1.20:8443', 'Connected', 'maya']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getAllByText('Healthy')).toHaveLength(2);
  expect(screen.queryByText(/one disk only/)).toBeNull();
});

test.each([
  [['ok', 'failed'], 'Disk 2 is not working'],
  [['degraded', 'ok'], 'Disk 1 is degraded'],
  [['degraded', 'failed'], 'Neither disk is healthy'],
])('warns when the disks are %j', async (diskStates, warning) => {
  await show({ diskStates });
  expect(screen.getByText(warning)).toBeOnTheScreen();
});

test('out of reach, it calls no disk healthy but keeps a warning', async () => {
  const { session } = await show({ diskStates: ['ok', 'failed'] });
  act(() => session.live.setState({ connection: 'offline' }));
  expect(screen.getByText('Device unreachable')).toBeOnTheScreen();
  expect(screen.queryByText('Healthy')).toBeNull();
  expect(screen.getByText('Disk 2 is not working')).toBeOnTheScreen();
});

test('a failed check of the disks can be tried again', async () => {
  const session = fakeSession();
  session.media.describe.mockRejectedValueOnce(new HearthrollError('INTERNAL', 'Failed'));
  await renderScreen(SettingsScreen, { session });
  await screen.findByText('The disks could not be checked');
  await press('Try again');
  expect(await screen.findAllByText('Healthy')).toHaveLength(2);
});

test('the subtitles follow the backup and the device’s work', async () => {
  const { backup, session } = await show();
  expect(screen.getByText('On · Wi-Fi only')).toBeOnTheScreen();
  act(() => {
    const settings = { enabled: true, wifiOnly: false, includeVideos: false, albumIds: ['a'] };
    backup.status.setState({ settings, activity: 'sending', remainingCount: 1200 });
    session.live.setState({ tasks: [{ state: 'running', remaining: 7 }] });
  });
  expect(screen.getByText('On · Wi-Fi and mobile data · No videos · 1 album')).toBeOnTheScreen();
  expect(screen.getByText(/1,200.*working on 7 items/)).toBeOnTheScreen();
});

test.each([
  ['In progress', 'InProgress'],
  ['Backup', 'Backup'],
  ['Recently deleted', 'RecentlyDeleted'],
])('opens %s', async (row, route) => {
  const { currentRoute } = await show();
  await press(row);
  expect(currentRoute().name).toBe(route);
});

test('changes the language at once, and back to the phone’s', async () => {
  await show();
  await press('Language');
  await press('繁體中文', 'radio');
  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
  await press('語言');
  await press('與手機相同', 'radio');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('signing out asks first, and says what is not backed up', async () => {
  const { client } = await show({ status: { remainingCount: 1200 } });
  await press('Sign out');
  expect(screen.getByText('1,200 photos and videos are not backed up yet.')).toBeOnTheScreen();
  await press('Cancel');
  expect(client.signOut).not.toHaveBeenCalled();

  await press('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  expect(client.signOut).toHaveBeenCalledTimes(1);
});

test('signing out warns unless a scan of the whole phone has found nothing left', async () => {
  const { backup } = await show({ status: { activity: 'starting' } });
  await press('Sign out');
  expect(screen.getByText(/may not be backed up/)).toBeOnTheScreen();
  act(() => backup.status.setState({ activity: 'idle', doneCount: 3 }));
  expect(screen.queryByText(/not be backed up/)).toBeNull();
  act(() => backup.status.setState({ access: { level: 'limited', keepsLocation: true } }));
  expect(screen.getByText(/may not be backed up/)).toBeOnTheScreen();
});
