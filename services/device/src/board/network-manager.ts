import { randomUUID } from 'node:crypto';
import { HearthrollError, type WifiDetails } from '@hearthroll/contracts';
import { DBusError, Variant } from '@jellybrick/dbus-next';
import { compact, delay, noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { type Dictionary, openService, type Service } from './bus';
import {
  type AccessPoint,
  failed,
  failureOf,
  PROFILE_NAME,
  profileOf,
  securityOf,
} from './wifi-profile';

const NM = 'org.freedesktop.NetworkManager';
const NM_PATH = '/org/freedesktop/NetworkManager';
const SETTINGS_PATH = `${NM_PATH}/Settings`;
const PROFILE = `${NM}.Settings.Connection`;
const NO_OBJECT = '/';

const POLL_MS = 250;
const RADIO_ON_LIMIT_MS = 5000;
const SCAN_LIMIT_MS = 8000;
/** NetworkManager itself gives an access point 25 s to let it in. */
const JOIN_LIMIT_MS = 42_000;

// From NetworkManager's nm-dbus-interface.h.
const WIFI_DEVICE_TYPE = 2;
const DEVICE_STATE = { disconnected: 30, failed: 120 };
const ACTIVE_STATE = { activated: 2, deactivated: 4 };

type Device = { DeviceType: number; State: number; ActiveConnection: string };

/** Returns at the limit too. A new board's clock jumps once it is online, so it is not used. */
async function waitUntil(limitMs: number, isSo: () => Promise<boolean>): Promise<void> {
  const endMs = performance.now() + limitMs;
  while (!(await isSo()) && performance.now() < endMs) await delay(POLL_MS);
}

async function findWifiDevice({ at }: Service): Promise<string> {
  for (const path of await at(NM_PATH, NM).call<string[]>('GetDevices')) {
    const { DeviceType } = await at(path, `${NM}.Device`).read<Device>();
    if (DeviceType === WIFI_DEVICE_TYPE) return path;
  }
  throw failed('the device has no Wi-Fi adapter');
}

/** The saved profiles that this server made. */
async function findOwnProfiles({ at }: Service): Promise<string[]> {
  const own = [];
  for (const path of await at(SETTINGS_PATH, `${NM}.Settings`).call<string[]>('ListConnections')) {
    const { connection } = await at(path, PROFILE).call<{ connection: Dictionary }>('GetSettings');
    if (connection.id?.value === PROFILE_NAME) own.push(path);
  }
  return own;
}

const activate = ({ at }: Service, profile: string, device: string) =>
  at(NM_PATH, NM).call<string>('ActivateConnection', 'ooo', profile, device, NO_OBJECT);

async function join(service: Service, wifi: WifiDetails): Promise<void> {
  const { at } = service;
  const settings = at(SETTINGS_PATH, `${NM}.Settings`);
  const profileAt = (path: string) => at(path, PROFILE);
  const device = await findWifiDevice(service);
  const readDevice = () => at(device, `${NM}.Device`).read<Device>();
  /** An active connection leaves the bus soon after it has ended. */
  const readActive = (path: string) =>
    at(path, `${NM}.Connection.Active`)
      .read<{ State: number; Connection: string }>()
      .catch(() => ({ State: ACTIVE_STATE.deactivated, Connection: NO_OBJECT }));

  async function scan(): Promise<AccessPoint[]> {
    const ssid = Buffer.from(wifi.ssid);
    const wireless = at(device, `${NM}.Device.Wireless`);
    const lastScan = async () => (await wireless.read<{ LastScan: bigint }>()).LastScan;
    const before = await lastScan();
    await wireless.call('RequestScan', 'a{sv}', { ssids: new Variant('aay', [ssid]) }).then(
      () => waitUntil(SCAN_LIMIT_MS, async () => (await lastScan()) !== before),
      // A busy adapter refuses. What it saw last will do.
      noop,
    );
    const paths = await wireless.call<string[]>('GetAllAccessPoints');
    const readPoint = (path: string) => at(path, `${NM}.AccessPoint`).read<AccessPoint>();
    const points = await Promise.all(paths.map((path) => readPoint(path).catch(() => undefined)));
    return compact(points).filter((point) => ssid.equals(point.Ssid));
  }

  async function tryOut(profile: string): Promise<void> {
    let reason: number | undefined;
    await service.onSignal<number[]>(`${NM}.Device`, 'StateChanged', (path, [state, , why]) => {
      if (path === device && state === DEVICE_STATE.failed) reason = why;
    });
    const active = await activate(service, profile, device);
    const state = async () => (await readActive(active)).State;
    await waitUntil(JOIN_LIMIT_MS, async () => (await state()) >= ACTIVE_STATE.activated);
    if ((await state()) !== ACTIVE_STATE.activated) throw failureOf(reason);
  }

  async function forgetAllBut(kept: string): Promise<void> {
    for (const path of await findOwnProfiles(service)) {
      if (path !== kept) await profileAt(path).call('Delete');
    }
  }

  await at(NM_PATH, NM).set('WirelessEnabled', new Variant('b', true));
  const isReady = async () => (await readDevice()).State >= DEVICE_STATE.disconnected;
  await waitUntil(RADIO_ON_LIMIT_MS, isReady);
  const security = securityOf(await scan(), wifi.password);
  const { Connection: previous } = await readActive((await readDevice()).ActiveConnection);

  // Until it has worked the profile is only in memory, so a power cut brings the old network back.
  const uuid = randomUUID();
  const trial = profileOf(wifi, security, uuid, false);
  const profile = await settings.call<string>('AddConnectionUnsaved', 'a{sa{sv}}', trial);
  try {
    await tryOut(profile);
    await profileAt(profile).call('Update', 'a{sa{sv}}', profileOf(wifi, security, uuid, true));
  } catch (error) {
    await profileAt(profile).call('Delete').catch(noop);
    if (previous !== NO_OBJECT) await activate(service, previous, device).catch(noop);
    throw error;
  }
  await forgetAllBut(profile).catch(noop);
}

/** One at a time, so that going back to the old network never cuts into the trial of a new one. */
const inTurn = pLimit(1);

const withNetworkManager = (busAddress: string, work: (service: Service) => Promise<void>) =>
  inTurn(async () => {
    const service = await openService(busAddress, NM);
    await work(service).finally(() => service.bus.disconnect());
  });

/**
 * Has an idle adapter try the saved network. NetworkManager takes one handshake that breaks off for
 * a wrong password, and then tries no more until someone types another, or the board restarts.
 */
export const rejoinWifi = (busAddress: string) =>
  withNetworkManager(busAddress, async (service) => {
    const [profile] = await findOwnProfiles(service);
    if (!profile) return;
    const device = await findWifiDevice(service);
    const { State } = await service.at(device, `${NM}.Device`).read<Device>();
    if (State === DEVICE_STATE.disconnected) await activate(service, profile, device);
  });

export async function joinWifi(busAddress: string, wifi: WifiDetails): Promise<void> {
  try {
    await withNetworkManager(busAddress, (service) => join(service, wifi));
  } catch (error) {
    if (error instanceof HearthrollError) throw error;
    // Only the refusal's name: its text may quote a setting.
    throw failed(error instanceof DBusError ? error.type : 'NetworkManager did not answer');
  }
}
