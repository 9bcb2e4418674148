import { HearthrollError } from '@hearthroll/contracts';
import { act, screen } from '@testing-library/react-native';
import { fakeSession } from '../../../__tests__/support/fake-services';
import { press, renderScreen } from '../../../__tests__/support/render-screen';
import { DeviceUpdateScreen } from '../DeviceUpdateScreen';

const OFFER = {
  version: '1.0.0',
  check: 'available',
  release: { version: '1.1.0', notes: 'Faster.', byteSize: 4e7 },
  obstacle: null,
  progress: null,
  outcome: null,
};
const reply = (status) => ({
  status: 200,
  headers: {},
  body: JSON.stringify({ ...OFFER, ...status }),
});
const show = (status) =>
  renderScreen(DeviceUpdateScreen, {
    session: fakeSession({ call: jest.fn(async () => reply(status)) }),
  });
const waitAWhile = () => act(() => jest.advanceTimersByTimeAsync(5000));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [{ obstacle: 'node' }, /another version of Node/],
  [{ check: 'untrusted', release: null }, /right signature/],
])('says why %j cannot be started', async (status, reason) => {
  await show(status);
  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.queryByText('Update now')).toBeNull();
});

test("follows another phone's update through the restart, with no word of an error", async () => {
  const { session } = await show();
  await screen.findByText('Update now');

  session.call.mockRejectedValue(new HearthrollError('DEVICE_UNREACHABLE', ''));
  act(() =>
    session.live.setState({ connection: 'offline', tasks: [{ kind: 'update', progress: 90 }] }),
  );
  await waitAWhile();
  expect(screen.getByText('Restarting…')).toBeOnTheScreen();
  expect(screen.queryByText('Could not check for updates')).toBeNull();

  const outcome = { version: '1.1.0', failure: null, atMs: 0 };
  session.call.mockResolvedValue(reply({ version: '1.1.0', check: 'upToDate', outcome }));
  await waitAWhile();
  expect(screen.getByText('The device was updated to version 1.1.0.')).toBeOnTheScreen();
  expect(session.reconnect).toHaveBeenCalled();
});

test('withdraws the offer while the device does not answer', async () => {
  const { session } = await show();
  await screen.findByText('Update now');
  session.call.mockRejectedValue(new HearthrollError('DEVICE_UNREACHABLE', ''));
  await press('Update now');
  expect(await screen.findByText('Could not check for updates')).toBeOnTheScreen();
  expect(screen.queryByText('Update now')).toBeNull();
});
