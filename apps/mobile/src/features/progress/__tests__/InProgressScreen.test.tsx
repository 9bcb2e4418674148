import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeBackup } from '../../../__tests__/support/fake-services';
import { renderScreen } from '../../../__tests__/support/render-screen';
import { InProgressScreen } from '../InProgressScreen';

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 5, 2, 9, 0) }));
afterEach(() => jest.useRealTimers());

const show = (status) => renderScreen(InProgressScreen, { backup: fakeBackup(status) });
const job = (fileName, fields) => ({
  localId: `id-${fileName}`,
  fileName,
  total: 0,
  retryAtMs: null,
  ...fields,
});
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const bar = (name) => screen.getByRole('progressbar', { name });
const expectTexts = (...texts) =>
  texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());

test('shows this phone’s uploads and the device’s tasks together, live', async () => {
  const { session } = await show({
    activity: 'sending',
    roundDoneCount: 30,
    remainingCount: 10,
    remainingBytes: 500e6,
    bytesPerSecond: 4e6,
    secondsLeft: 125,
    active: [
      { job: job('a.mp4', { total: 80e6 }), step: 'sending', fraction: 0.25 },
      { job: job('b.heic'), step: 'downloading', fraction: 0.5 },
    ],
  });
  expectTexts(
    '30 of 40',
    '500 MB',
    '4 MB/s',
    '2 min',
    '20 MB of 80 MB',
    'Downloading from iCloud',
    '8 more are waiting',
  );
  expect(bar('a.mp4')).toHaveAccessibilityValue({ now: 25 });

  const task = { id: '1', kind: 'thumbnail', state: 'running', progress: 40, remaining: 18 };
  act(() => session.live.setState({ tasks: [task] }));
  expect(bar('Making previews')).toHaveAccessibilityValue({ now: 40 });

  act(() => session.live.setState({ connection: 'offline' }));
  expect(screen.queryByText('Making previews')).toBeNull();
  expectTexts('Device unreachable');
});

test('does not pass a part of the size off as the whole', async () => {
  await show({ remainingCount: 900, unsizedCount: 896, remainingBytes: 12e6 });
  expectTexts('Over 12 MB');
});

test('names each failure with its reason, and retries one or all', async () => {
  const { backup } = await show({
    doneCount: 8,
    remainingCount: 2,
    faulted: [
      job('a.jpg', { fault: { code: 'FILE_MISSING' }, attempts: 5 }),
      job('b.jpg', { fault: { code: 'FILE_READ_TIMEOUT' }, retryAtMs: Date.now() + 300_000 }),
    ],
  });
  expectTexts(
    /its file is missing/,
    'Failed after 5 tries',
    /took too long/,
    /^Next try: 9:05\sAM$/,
  );
  press('Retry b.jpg');
  press('Retry all');
  expect(backup.retry.mock.calls).toEqual([['id-b.jpg'], []]);
});

test('draws thousands of failures a page at a time', async () => {
  const faulted = Array.from({ length: 5000 }, (_, index) => job(`${index}.jpg`, { attempts: 5 }));
  await show({ remainingCount: 5000, faulted });
  expect(screen.getAllByText('Retry')).toHaveLength(20);
  press('Show more');
  expect(screen.getAllByText('Retry')).toHaveLength(40);
});

test('says what to do about a full device', async () => {
  const { backup } = await show({ pauseReason: 'deviceFull', remainingCount: 4 });
  expectTexts('The home device is full', /empty Recently deleted/);
  press('Try now');
  expect(backup.retry).toHaveBeenCalledWith();
});

test('tells when the last backup was, and leads to its settings', async () => {
  const lastDoneAtMs = new Date(2026, 5, 1, 20, 45).getTime();
  const { currentRoute } = await show({ doneCount: 1200, lastDoneAtMs });
  expectTexts('All backed up', '1,200', /^Yesterday, 8:45\sPM$/);
  press('Backup settings');
  expect(currentRoute().name).toBe('Backup');
});
