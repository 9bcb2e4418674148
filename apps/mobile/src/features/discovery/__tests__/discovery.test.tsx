import { HearthrollError } from '@hearthroll/contracts';
import { act, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { fakePlatform } from '../../../__tests__/support/fake-platform';
import { DEVICE } from '../../../__tests__/support/fake-services';
import { press, renderScreen } from '../../../__tests__/support/render-screen';
import { ConnectScreen } from '../../onboarding/ConnectScreen';

const refusal = (code) => new HearthrollError(code, 'For the command line');
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function open({ isAllowed = true, network = 'wifi' } = {}) {
  const discovery = {
    scan: jest.fn(async () => {}),
    requestAccess: jest.fn(async () => isAllowed),
  };
  const platform = fakePlatform({ discovery });
  platform.network.current.mockResolvedValue(network);
  const announce = (host) =>
    act(async () => discovery.scan.mock.lastCall[0]({ ...DEVICE, address: { host, port: 8443 } }));
  return { ...(await renderScreen(ConnectScreen, { platform })), discovery, announce };
}

test('gives up after 8 s, and scans again when asked', async () => {
  const { discovery } = await open();
  await wait(7900);
  expect(screen.getByText('Scanning…')).toBeOnTheScreen();
  await wait(100);
  expect(screen.getByText('No device answered')).toBeOnTheScreen();
  expect(discovery.scan.mock.lastCall[1].aborted).toBe(true);
  await press('Scan again');
  expect(discovery.scan).toHaveBeenCalledTimes(2);
});

test('lists a device once, says when it is silent, and takes the address that answers', async () => {
  const { announce, client } = await open();
  await announce('10.0.0.9');
  client.findDevice.mockImplementation(async (address) => {
    if (address === '192.168.1.20:8443') return DEVICE;
    throw refusal('DEVICE_UNREACHABLE');
  });
  await press(/Living room/);
  await wait(0);
  expect(screen.getByRole('alert')).toHaveTextContent(/Living room did not answer/);

  await announce('192.168.1.20');
  await press(/Living room/);
  expect(screen.getByLabelText('Username')).toBeOnTheScreen();
});

test('leads to setup for a device that is not set up', async () => {
  const { announce, client, currentRoute } = await open();
  client.findDevice.mockRejectedValue(refusal('DEVICE_NOT_SET_UP'));
  await announce('192.168.1.20');
  await press(/Living room/);
  await wait(0);
  expect(currentRoute()).toMatchObject({ name: 'Setup', params: { address: '192.168.1.20:8443' } });
});

test('offers Settings without Local Network access, and scans on the way back', async () => {
  const { discovery, platform } = await open({ isAllowed: false });
  await press('Open Settings');
  expect(platform.photos.openSystemSettings).toHaveBeenCalled();
  expect(discovery.scan).not.toHaveBeenCalled();

  discovery.requestAccess.mockResolvedValue(true);
  await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
  expect(discovery.scan).toHaveBeenCalledTimes(1);
});

test('scans on a metered network too, and then offers a pairing code', async () => {
  const { discovery, currentRoute } = await open({ network: 'cellular' });
  expect(discovery.scan).toHaveBeenCalledTimes(1);
  await wait(8000);
  await press('Connect with a code');
  expect(currentRoute().name).toBe('PairingCode');
});

test('puts the list away while the keyboard is up, and keeps what it found', async () => {
  const { announce } = await open();
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }),
  );
  await announce('192.168.1.20');
  expect(screen.queryByText('Living room')).toBeNull();
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getByText('Living room')).toBeOnTheScreen();
});
