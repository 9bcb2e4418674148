import { randomUUID } from 'node:crypto';
import { HearthrollError, type WifiDetails } from '@hearthroll/contracts';
import { DBusError, Variant } from '@jellybrick/dbus-next';
import { compact, delay, noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { type Dictionary, openService, type Service } from './bus';

const NM = 'org.freedesktop.NetworkManager';
const NM_PATH = '/org/freedesktop/NetworkManager';
const SETTINGS_PATH = `${NM_PATH}/Settings`;
const PROFILE = `${NM}.Settings.Connection`;
const NO_OBJECT = '/';
const PROFILE_NAME = 'Hearthroll';

const POLL_MS = 250;
const RADIO_ON_LIMIT_MS = 5000;
const SCAN_LIMIT_MS = 8000;
/** NetworkManager itself gives an access point 25 s to let it in. */
const JOIN_LIMIT_MS = 42_000;

// From NetworkManager's nm-dbus-interface.h and nm-setting-wireless.h.
const WIFI_DEVICE_TYPE = 2;
const DEVICE_STATE = { disconnected: 30, failed: 120 };
const ACTIVE_STATE = { activated: 2, deactivated: 4 };
const REASON = { noSecrets: 7, supplicantDisconnect: 8, ssidNotFound: 53 };
const POWER_SAVING_OFF = 2;
const PRIVACY_FLAG = 0x1;
const KEY_FLAG = { psk: 0x100, sae: 0x400, owe: 0x800 };

type Device = { DeviceType: number; State: number; ActiveConnection: string };
type AccessPoint = { Ssid: Buffer; Flags: number; WpaFlags: number; RsnFlags: number };
type Security = 'open' | 'owe' | 'wpa-psk' | 'sae';

const wrongPassword = () =>
  new HearthrollError('WIFI_PASSWORD_WRONG', 'That is not the password of this Wi-Fi network.');
const failed = (why: string) => new HearthrollError('WIFI_FAILED', `Wi-Fi failed: ${why}.`);

function failureOf(reason: number | undefined): HearthrollError {
  if (reason === REASON.noSecrets || reason === REASON.supplicantDisconnect) return wrongPassword();
  if (reason === REASON.ssidNotFound) {
    return new HearthrollError('WIFI_NOT_FOUND', 'No Wi-Fi network of that name is in range.');
  }
  return failed(reason ? `NetworkManager's reason ${reason}` : 'the network gave no address');
}

/** A password never leads to an open network, which anyone could have put up under that name. */
function securityOf(points: AccessPoint[], password: string): Security {
  if (points.length === 0) return password ? 'wpa-psk' : 'open';
  const offers = (flag: number) => points.some((point) => (point.WpaFlags | point.RsnFlags) & flag);
  const isOpen = points.some((point) => !(point.Flags & PRIVACY_FLAG));
  const withPassword = offers(KEY_FLAG.psk) ? 'wpa-psk' : offers(KEY_FLAG.sae) && 'sae';
  const without = offers(KEY_FLAG.owe) ? 'owe' : isOpen && 'open';
  const security = password ? withPassword : without;
  if (security) return security;
  throw withPassword || without ? wrongPassword() : failed('WEP and 802.1X are not supported');
}

function profileOf(wifi: WifiDetails, security: Security, uuid: string, autoconnect: boolean) {
  return {
    connection: {
      id: new Variant('s', PROFILE_NAME),
      uuid: new Variant('s', uuid),
      type: new Variant('s', '802-11-wireless'),
      autoconnect: new Variant('b', autoconnect),
      // For ever: after a power cut the router may be the last to start.
      'autoconnect-retries': new Variant('i', 0),
    },
    '802-11-wireless': {
      ssid: new Variant('ay', Buffer.from(wifi.ssid)),
      // A hidden network that has answered a scan looks like any other, so all are asked for by name.
      hidden: new Variant('b', true),
      // A dozing adapter answers late, and a phone gives home two seconds.
      powersave: new Variant('u', POWER_SAVING_OFF),
    },
    ...(security !== 'open' && {
      '802-11-wireless-security': {
        'key-mgmt': new Variant('s', security),
        ...(wifi.password && { psk: new Variant('s', wifi.password) }),
      },
    }),
    ipv4: { method: new Variant('s', 'auto'), 'may-fail': new Variant('b', false) },
    ipv6: { method: new Variant('s', 'auto') },
  };
}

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
