import { HearthrollError } from '@hearthroll/contracts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { fakeSession } from '../../../__tests__/support/fake-services';
import { renderScreen } from '../../../__tests__/support/render-screen';
import { sampleAsset } from '../../pictures/__tests__/sample-asset';
import { daysLeft } from '../days-left';
import { RecentlyDeletedScreen } from '../RecentlyDeletedScreen';

const PAGE_SIZE = 2;

function deviceWith(count: number) {
  const device = {
    assets: range(count).map((id) => sampleAsset(String(id))),
    listDeleted: jest.fn(async ({ cursor = '0' }) => {
      const end = Number(cursor) + PAGE_SIZE;
      const nextCursor = end < device.assets.length ? String(end) : null;
      return { assets: device.assets.slice(Number(cursor), end), nextCursor };
    }),
    async purge(ids) {
      device.assets = device.assets.filter(({ id }) => !ids.includes(id));
    },
  };
  return device;
}

const show = (media) => renderScreen(RecentlyDeletedScreen, { session: fakeSession({ media }) });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('counts every page for Delete all, and spares what arrives after the question', async () => {
  const device = deviceWith(5);
  await show(device);
  await press('Delete all');
  await screen.findByText('Delete 5 items for good?');

  device.assets.unshift(sampleAsset('late'));
  await press('Delete for good');
  await screen.findByText('5 items deleted for good');
  expect(device.assets.map(({ id }) => id)).toEqual(['late']);
});

it('says why the list did not load, and tries again', async () => {
  const device = deviceWith(0);
  device.listDeleted.mockRejectedValueOnce(new HearthrollError('INTERNAL', 'Failed'));
  await show(device);
  await screen.findByText(/ran into a problem/);

  await press('Try again');
  expect(await screen.findByText('Nothing recently deleted')).toBeOnTheScreen();
});

it('loads by itself once the device is back', async () => {
  const device = deviceWith(1);
  device.listDeleted.mockRejectedValueOnce(new HearthrollError('DEVICE_UNREACHABLE', 'No answer'));
  const { session } = await show(device);
  act(() => session.live.setState({ connection: 'offline' }));
  await screen.findByText('Device unreachable');

  act(() => session.live.setState({ connection: 'online' }));
  expect(await screen.findByRole('button', { name: 'Restore all' })).toBeOnTheScreen();
});

it.each([
  ['2024-03-01T11:00:00Z', 30],
  ['2024-03-01T12:00:05Z', 30],
  ['2024-03-11T12:00:00Z', 20],
  ['2024-03-30T11:00:00Z', 1],
  ['2024-03-30T13:00:00Z', 0],
  ['2024-04-20T12:00:00Z', 0],
  ['2020-01-01T00:00:00Z', 30],
])('at %s gives a photo deleted at noon on 1 March %d days', (now, days) => {
  expect(daysLeft('2024-03-01T12:00:00Z', Date.parse(now))).toBe(days);
});
