import { HearthrollError } from '@hearthroll/contracts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakePlatform } from '../../../__tests__/support/fake-platform';
import { fakeBackup } from '../../../__tests__/support/fake-services';
import { renderScreen } from '../../../__tests__/support/render-screen';
import { BackupNotices } from '../BackupNotices';
import { BackupScreen } from '../BackupScreen';
import { BackupStatusLine } from '../BackupStatusLine';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await pass(0);
}

async function show(Screen, status = {}, platform = fakePlatform()) {
  const backup = fakeBackup(status);
  backup.updateSettings.mockImplementation(async (change) =>
    backup.status.setState(({ settings }) => ({ settings: { ...settings, ...change } })),
  );
  const become = (change) => act(() => backup.status.setState(change));
  return { ...(await renderScreen(Screen, { backup, platform })), become };
}

describe('the status line', () => {
  const expectLine = (line) => expect(screen.getByRole('button')).toHaveAccessibleName(line);
  const sending = { activity: 'sending', pauseReason: null, remainingCount: 3 };

  test('opens In progress', async () => {
    const { currentRoute } = await show(BackupStatusLine, { doneCount: 1 });
    await press('button', 'All backed up');
    expect(currentRoute().name).toBe('InProgress');
  });

  test('lets a quick scan pass, but gives up "All backed up" the moment a photo waits', async () => {
    const { become } = await show(BackupStatusLine, { doneCount: 1 });
    become({ activity: 'scanning' });
    await pass(500);
    expectLine('All backed up');
    become({ activity: 'paused', pauseReason: 'waitingForWifi', remainingCount: 1 });
    expectLine('1 left · Waiting for Wi-Fi');
  });

  test('ignores a blip, and says it is reconnecting before it gives the device up', async () => {
    const { become } = await show(BackupStatusLine, sending);
    become({ pauseReason: 'noNetwork' });
    await pass(600);
    expectLine('Backing up · 3 left');

    become({ pauseReason: 'unreachable' });
    await pass(700);
    await pass(14_000);
    expectLine('3 left · Reconnecting…');
    await pass(1000);
    expectLine('3 left · Can’t reach the home device');
    become(sending);
    expectLine('Backing up · 3 left');
  });
});

describe('the notices', () => {
  test.each([
    ['Allow photo access to back up', { level: 'unasked', keepsLocation: false }],
    ['Allow access to photo locations', { level: 'full', keepsLocation: false }],
  ])('ask the system from "%s", and pass its answer on', async (title, access) => {
    const { backup, platform } = await show(BackupNotices, { access });
    expect(screen.getByText(title)).toBeOnTheScreen();
    await press('button', 'Allow access');
    expect(backup.setAccess).toHaveBeenCalledWith({ level: 'full', keepsLocation: true });
    expect(platform.photos.openSystemSettings).not.toHaveBeenCalled();

    platform.photos.requestAccess.mockResolvedValue(access);
    await press('button', 'Allow access');
    expect(platform.photos.openSystemSettings).toHaveBeenCalled();
  });

  test.each([
    ['Allow photo access to back up', 'denied'],
    ['Hearthroll sees only some photos', 'limited'],
  ])('lead to the phone’s settings from "%s"', async (title, level) => {
    const { platform } = await show(BackupNotices, { access: { level, keepsLocation: true } });
    expect(screen.getByText(title)).toBeOnTheScreen();
    await press('button', 'Open phone settings');
    expect(platform.photos.openSystemSettings).toHaveBeenCalled();
  });

  test('explain originals that are only in iCloud', async () => {
    const { backup } = await show(BackupNotices, { remainingCount: 2, inCloudCount: 2 });
    expect(screen.getByText('2 originals are only in iCloud')).toBeOnTheScreen();
    await press('button', 'Try again');
    expect(backup.retry).toHaveBeenCalledWith();
  });

  test.each([
    ['Keep screen on', true],
    ['No thanks', false],
  ])(
    'offer to stay awake only for a long backup, until the answer "%s"',
    async (answer, keepAwake) => {
      const { backup, become } = await show(BackupNotices, { remainingCount: 5 });
      expect(screen.queryByRole('button')).toBeNull();
      become({ remainingCount: 5000 });
      await press('button', answer);
      expect(backup.updateSettings).toHaveBeenCalledWith({ keepAwake });
      expect(screen.queryByRole('button')).toBeNull();
    },
  );
});

describe('the Backup screen', () => {
  const albums = [
    { id: 'camera', title: 'Camera', count: 1200 },
    { id: 'chat', title: 'Chat', count: 1 },
  ];

  test.each([
    [/Back up this phone/, { enabled: false }],
    [/Wi-Fi only/, { wifiOnly: false }],
    [/Include videos/, { includeVideos: false }],
    [/Keep screen on/, { keepAwake: true }],
  ])('switches %s', async (name, change) => {
    const { backup } = await show(BackupScreen);
    await press('switch', name);
    expect(backup.updateSettings.mock.calls).toEqual([[change]]);
    expect(
      screen.getByRole('switch', { name, checked: Object.values(change)[0] }),
    ).toBeOnTheScreen();
  });

  test('chooses albums, also after a listing that failed', async () => {
    const platform = fakePlatform();
    platform.photos.albums.mockRejectedValueOnce(new Error('Busy')).mockResolvedValue(albums);
    const { backup } = await show(BackupScreen, {}, platform);
    const chosen = () => backup.status.getState().settings.albumIds;

    await press('switch', /All albums/);
    expect(screen.getByText('No albums chosen')).toBeOnTheScreen();
    await press('button', 'Try again');
    for (const name of [/Chat/, /Camera/, /Chat/]) await press('checkbox', name);
    expect(chosen()).toEqual(['camera']);
    await press('switch', /All albums/);
    expect(chosen()).toBeNull();
  });

  test('says when a change could not be saved', async () => {
    const { backup } = await show(BackupScreen);
    backup.updateSettings.mockRejectedValue(new HearthrollError('PHONE_FULL', 'Full'));
    await press('switch', /Wi-Fi only/);
    expect(await screen.findByText(/This phone is out of storage/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /Wi-Fi only/ })).toBeChecked();
  });
});
