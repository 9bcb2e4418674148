import type { PhoneRadio } from '@hearthroll/client';
import { SETUP_FRAME_UUID, SETUP_SERVICE_UUID } from '@hearthroll/contracts';
import { boot, createPhone, withCode, type Phone } from './support/phone';

const SCAN_MODE_LOW_LATENCY = 2;
const DEVICE = {
  id: 'AA:BB',
  name: 'raspberrypi',
  localName: 'Hearthroll 7K2M',
  rssi: -61,
  mtu: 185,
};
/** The library's native half gives every error as JSON. */
const nativeError = (errorCode: number) => JSON.stringify({ errorCode });

function radioOf(phone: Phone, state = 'PoweredOn') {
  const { emit } = boot(phone);
  const answering = (value?: unknown) => jest.fn().mockResolvedValue(value);
  const ble = {
    ScanEvent: 'ScanEvent',
    StateChangeEvent: 'StateChangeEvent',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    state: answering(state),
    startDeviceScan: answering(),
    stopDeviceScan: answering(),
    isDeviceConnected: answering(false),
    connectToDevice: answering(DEVICE),
    discoverAllServicesAndCharacteristicsForDevice: answering(DEVICE),
    servicesForDevice: answering([]),
    cancelDeviceConnection: answering(DEVICE),
    writeCharacteristicForDevice: answering({}),
    readCharacteristicForDevice: answering({ value: null }),
  };
  require('react-native').NativeModules.BlePlx = ble;
  return { ble, emit, radio: require('../radio').radio as PhoneRadio };
}

test.each([
  [30, ['ACCESS_FINE_LOCATION']],
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])('Android API %i is asked for %j, and may refuse', async (apiLevel, permissions) => {
  const phone = createPhone('android', apiLevel);
  phone.granted.clear();
  const { radio } = radioOf(phone);
  phone.willGrant = () => false;
  await expect(radio.ready()).rejects.toMatchObject(withCode('BLUETOOTH_DENIED'));
  phone.willGrant = () => true;
  await radio.ready();
  expect([...phone.granted]).toEqual(permissions);
});

test.each([
  ['Unauthorized', 'BLUETOOTH_DENIED'],
  ['PoweredOff', 'BLUETOOTH_OFF'],
])('iOS prompts only at first use, and its answer %s is waited for', async (state, code) => {
  const { radio, ble, emit } = radioOf(createPhone('ios'), 'Unknown');
  expect(ble.createClient).not.toHaveBeenCalled();
  const ready = radio.ready();
  emit('StateChangeEvent', 'Resetting');
  emit('StateChangeEvent', state);
  await expect(ready).rejects.toMatchObject(withCode(code));
});

test('a scan tells advertised names and strengths until it is stopped, or fails', async () => {
  const { radio, ble, emit } = radioOf(createPhone('android', 30));
  const stop = new AbortController();
  const onFound = jest.fn();
  const scan = radio.scan(SETUP_SERVICE_UUID, onFound, stop.signal);
  emit('ScanEvent', [null, DEVICE]);
  stop.abort();
  await scan;
  emit('ScanEvent', [null, DEVICE]);
  expect(ble.startDeviceScan.mock.calls).toEqual([
    [[SETUP_SERVICE_UUID], { allowDuplicates: true, scanMode: SCAN_MODE_LOW_LATENCY }],
  ]);
  expect(onFound.mock.calls).toEqual([
    [{ radioId: 'AA:BB', name: 'Hearthroll 7K2M', signalDbm: -61 }],
  ]);

  const failing = radio.scan(SETUP_SERVICE_UUID, onFound, new AbortController().signal);
  emit('ScanEvent', [nativeError(601), null]);
  await expect(failing).rejects.toMatchObject(withCode('BLUETOOTH_NEEDS_LOCATION'));
  expect(ble.stopDeviceScan).toHaveBeenCalledTimes(2);
});

test('frames are written with a response and read back, until the link drops', async () => {
  const { radio, ble } = radioOf(createPhone('android'));
  const link = await radio.connect(DEVICE.id);
  expect(link.mtu).toBe(185);
  await link.write(Uint8Array.of(128, 255));
  expect(ble.writeCharacteristicForDevice.mock.calls[0].slice(0, 5)).toEqual([
    DEVICE.id,
    SETUP_SERVICE_UUID,
    SETUP_FRAME_UUID,
    'gP8=',
    true,
  ]);
  expect(await link.read()).toHaveLength(0);
  ble.readCharacteristicForDevice.mockResolvedValueOnce({ value: 'gAE=' });
  expect([...(await link.read())]).toEqual([128, 1]);
  ble.readCharacteristicForDevice.mockRejectedValueOnce(new Error(nativeError(201)));
  await expect(link.read()).rejects.toMatchObject(withCode('SETUP_LINK_LOST'));
});

test('a connection that fails half-way is given up', async () => {
  const { radio, ble } = radioOf(createPhone('ios'));
  ble.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(new Error(nativeError(300)));
  await expect(radio.connect(DEVICE.id)).rejects.toMatchObject(withCode('SETUP_LINK_LOST'));
  expect(ble.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE.id);
});
