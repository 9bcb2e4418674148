import { linkLost, type PhoneRadio } from '@hearthroll/client';
import {
  HearthrollError,
  SETUP_FRAME_UUID,
  SETUP_SERVICE_UUID,
  type ErrorCode,
} from '@hearthroll/contracts';
import { base64 } from '@scure/base';
import { noop, once } from 'es-toolkit';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleErrorCode, BleManager, ScanMode, State, type BleError } from 'react-native-ble-plx';

const ANDROID_12 = 31;
const CONNECT_TIMEOUT_MS = 15_000;
/** Android starts at 23 and must ask. iOS agrees on at least this much by itself. */
const WANTED_MTU = 185;
const FAINTEST_DBM = -100;
/** By default Android listens only now and then, and may keep missing a slow advertiser. */
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
const FRAMES = [SETUP_SERVICE_UUID, SETUP_FRAME_UUID] as const;

const STATE_FAULTS: Partial<Record<State, ErrorCode>> = {
  [State.PoweredOff]: 'BLUETOOTH_OFF',
  [State.Unauthorized]: 'BLUETOOTH_DENIED',
  [State.Unsupported]: 'BLUETOOTH_UNAVAILABLE',
};
const CALL_FAULTS: Partial<Record<BleErrorCode, ErrorCode>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'BLUETOOTH_OFF',
  [BleErrorCode.BluetoothUnauthorized]: 'BLUETOOTH_DENIED',
  [BleErrorCode.BluetoothUnsupported]: 'BLUETOOTH_UNAVAILABLE',
  [BleErrorCode.ScanStartFailed]: 'BLUETOOTH_UNAVAILABLE',
  [BleErrorCode.LocationServicesDisabled]: 'BLUETOOTH_NEEDS_LOCATION',
};

/** Made at first use, since making it is what shows iOS's prompt. */
const manager = once(() => new BleManager());

const unusable = (code: ErrorCode) => new HearthrollError(code, 'Bluetooth cannot be used.');

function explain({ errorCode }: BleError): never {
  const code = CALL_FAULTS[errorCode];
  throw code ? unusable(code) : linkLost();
}

async function askAndroid(): Promise<void> {
  const wanted: Permission[] =
    Number(Platform.Version) >= ANDROID_12
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];
  const answers = await PermissionsAndroid.requestMultiple(wanted);
  if (wanted.some((name) => answers[name] !== 'granted')) throw unusable('BLUETOOTH_DENIED');
}

/** The state is unknown while the radio starts, and while iOS's prompt is up. */
const settledState = () =>
  new Promise<State>((resolve) => {
    const watch = manager().onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      watch.remove();
      resolve(state);
    }, true);
  });

export const radio: PhoneRadio = {
  async ready() {
    if (Platform.OS === 'android') await askAndroid();
    const code = STATE_FAULTS[await settledState()];
    if (code) throw unusable(code);
  },

  async scan(uuid, onFound, signal) {
    if (signal.aborted) return;
    await new Promise((resolve, reject: (error: BleError) => void) => {
      signal.addEventListener('abort', resolve);
      manager()
        .startDeviceScan([uuid], SCAN_OPTIONS, (error, device) => {
          if (error) reject(error);
          if (!device) return;
          const { id: radioId, localName, name, rssi } = device;
          // iOS gives 127 for a strength that it could not measure.
          const signalDbm = rssi !== null && rssi < 0 ? rssi : FAINTEST_DBM;
          onFound({ radioId, name: localName ?? name ?? 'Hearthroll', signalDbm });
        })
        .catch(reject);
    })
      .catch(explain)
      .finally(() => manager().stopDeviceScan().catch(noop));
  },

  async connect(radioId) {
    const close = () => manager().cancelDeviceConnection(radioId).then(noop, noop);
    const device = await manager()
      .connectToDevice(radioId, { requestMTU: WANTED_MTU, timeout: CONNECT_TIMEOUT_MS })
      .then((connected) => connected.discoverAllServicesAndCharacteristics())
      .catch((error: BleError) => close().then(() => explain(error)));
    return {
      mtu: device.mtu,
      write: (frame) =>
        device
          .writeCharacteristicWithResponseForService(...FRAMES, base64.encode(frame))
          .then(noop, explain),
      read: () =>
        device
          .readCharacteristicForService(...FRAMES)
          .then(({ value }) => base64.decode(value ?? ''), explain),
      close,
    };
  },
};
