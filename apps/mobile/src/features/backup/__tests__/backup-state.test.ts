import { DAY_MS } from '@hearthroll/contracts';
import { fakeBackup } from '../../../__tests__/support/fake-services';
import { fractionOf, stateOf } from '../backup-state';
import { reminderTimeOf } from '../notifications';
import { STATE_LOOKS } from '../state-looks';
import { summarize } from '../summary';

function statusWith({ settings, ...change }) {
  const status = fakeBackup({ doneCount: 8, ...change }).status.getState();
  return { ...status, settings: { ...status.settings, ...settings } };
}

const limited = { level: 'limited', keepsLocation: true };
const paused = (pauseReason, remainingCount) => ({
  activity: 'paused',
  pauseReason,
  remainingCount,
});

test.each([
  ['All backed up', {}],
  ['Nothing here to back up', { doneCount: 0 }],
  ['Checking for new photos…', { activity: 'starting' }],
  ['Checking for new photos…', { activity: 'scanning' }],
  ['Couldn’t check for new photos', { scanFault: { code: 'FILE_UNREADABLE' } }],
  ['Couldn’t check for new photos · 2 not backed up', { scanFault: {}, remainingCount: 2 }],
  ['Backing up · 20,000 left', { activity: 'starting', remainingCount: 20_000 }],
  ['Backing up · 3 left', { activity: 'sending', remainingCount: 3, faulted: [{}] }],
  ['2 left · 2 need attention', { remainingCount: 2, faulted: [{}, {}] }],
  ['5 left · 1 needs attention', { remainingCount: 5, faulted: [{}], inCloudCount: 4 }],
  ['4 left · Waiting for iCloud', { remainingCount: 4, inCloudCount: 4 }],
  ['12 left · Waiting for Wi-Fi', paused('waitingForWifi', 12)],
  ['1 left · The home device is full', paused('deviceFull', 1)],
  ['Backup is paused · A permission is missing', paused('locationAccess', 0)],
  ['Not backing up · No photo access', paused('photoAccess', 0)],
  ['Backup is off', paused('turnedOff', 0)],
  ['Backup is off · 7 not backed up', paused('turnedOff', 7)],
  ['Partly backed up · Limited photo access', { access: limited }],
  ['Nothing backed up · Limited photo access', { access: limited, doneCount: 0 }],
  ['Partly backed up · Videos left out', { settings: { includeVideos: false } }],
  ['Partly backed up · Chosen albums only', { settings: { albumIds: ['a'] } }],
  [
    'Partly backed up · Chosen albums only, no videos',
    { settings: { albumIds: ['a'], includeVideos: false } },
  ],
  ['Not backing up · No albums chosen', { settings: { albumIds: [] } }],
])('the line reads "%s"', (line, change) => {
  const status = statusWith(change);
  const state = stateOf(status);
  expect(summarize(state, status).line).toBe(line);
  expect(STATE_LOOKS[state].tone === 'success').toBe(line === 'All backed up');
});

test('the bar counts bytes that were sent, and not files that are only being read', () => {
  const active = [
    { step: 'sending', fraction: 0.5 },
    { step: 'hashing', fraction: 0.9 },
  ];
  expect(fractionOf(statusWith({ roundDoneCount: 2, remainingCount: 3, active }))).toBe(0.5);
  expect(fractionOf(statusWith({}))).toBe(0);
});

const waiting = { waitingSinceMs: 0, remainingCount: 1 };

test.each([
  ['comes three days after the oldest was queued', waiting, 1, 3 * DAY_MS],
  ['is left alone while the system may still show it', waiting, 3.5, 'asItIs'],
  ['comes again three days later', waiting, 4.5, 6 * DAY_MS],
  ['does not come again for a broken file', { ...waiting, faulted: [{}] }, 4.5, 'asItIs'],
  ['goes when nothing waits', {}, 1, 'never'],
  ['goes when backup is off', { ...waiting, settings: { enabled: false } }, 1, 'never'],
  ['outlives a launch that has not read the queue yet', { activity: 'starting' }, 1, 'asItIs'],
])('the reminder %s', (_, change, day, expected) => {
  expect(reminderTimeOf(statusWith(change), day * DAY_MS)).toBe(expected);
});
