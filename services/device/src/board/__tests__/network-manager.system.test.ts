import { Variant } from '@jellybrick/dbus-next';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createBoard } from '..';
import { joinWifi, rejoinWifi } from '../network-manager';
import { MOCK, startPrivateBus } from './mock-bus';

const NM = 'org.freedesktop.NetworkManager';
const NM_PATH = '/org/freedesktop/NetworkManager';
const WIRELESS = `${NM}.Device.Wireless`;
const PASSWORD = ' "$(right)" 密码 ';
/** The key management that each network offers. */
const IN_RANGE = { Old: 0x100, 'Café 家': 0x100, Three: 0x400, Mixed: 0x500, Open: 0, Work: 0x200 };

/**
 * The template lets every profile in. This fails one as NetworkManager does: the device goes to
 * FAILED with a reason, and the active connection leaves the bus.
 */
const ACTIVATE = `
settings = objects[args[0]].settings
wifi, security = settings['802-11-wireless'], settings.get('802-11-wireless-security', {})
ssid = bytes(wifi['ssid']).decode()
reason = 0
if ssid == 'No DHCP': reason = 5
elif ssid not in ${JSON.stringify(Object.keys(IN_RANGE))} and not (ssid == 'Hidden' and wifi.get('hidden')): reason = 53
elif ssid != 'Open' and security.get('psk') != ${JSON.stringify(PASSWORD)}: reason = 7
ret = self.activate_connection(self, args[0], args[1], args[2])
if reason:
    objects[args[1]].EmitSignal('${NM}.Device', 'StateChanged', 'uuu', [120, 50, reason])
    self.deactivate_connection(self, ret)
`;
const SCAN = `self.Set('${WIRELESS}', 'LastScan', dbus.Int64(self.Get('${WIRELESS}', 'LastScan') + 1))`;

async function startNetworkManager() {
  const { at, address, startMock } = await startPrivateBus(NM);
  await startMock('networkmanager', NM_PATH);
  const control = at('/org/freedesktop', MOCK);
  await control.call('AddEthernetDevice', 'ssi', 'eth0', 'eth0', 30);
  const device = await control.call('AddWiFiDevice', 'ssi', 'wlan0', 'wlan0', 30);
  for (const [index, [ssid, flags]] of Object.entries(IN_RANGE).entries()) {
    const point = [`ap${index}`, ssid, `00:00:00:00:00:0${index}`, 2, 2412, 54_000, 80, flags];
    await control.call('AddAccessPoint', 'ssssuuuyu', device, ...point);
  }
  await at(device, MOCK).call('AddProperty', 'ssv', WIRELESS, 'LastScan', new Variant('x', -1n));
  await at(device, MOCK).call('AddMethod', 'sssss', WIRELESS, 'RequestScan', 'a{sv}', '', SCAN);
  await at(NM_PATH, MOCK).call(
    'AddMethod',
    'sssss',
    NM,
    'ActivateConnection',
    'ooo',
    'o',
    ACTIVATE,
  );

  async function describeProfile(path) {
    const settings = await at(path, `${NM}.Settings.Connection`).call('GetSettings');
    return {
      ssid: Buffer.from(settings['802-11-wireless'].ssid.value).toString(),
      security: settings['802-11-wireless-security']?.['key-mgmt'].value,
      password: settings['802-11-wireless-security']?.psk.value ?? '',
      rejoins: settings.connection.autoconnect.value,
    };
  }
  return {
    address,
    manager: at(NM_PATH, NM),
    adapter: at(device, `${NM}.Device`),
    join: (ssid, password) => joinWifi(address, { ssid, password }),
    async saved() {
      const paths = await at(`${NM_PATH}/Settings`, `${NM}.Settings`).call('ListConnections');
      return Promise.all(paths.map(describeProfile));
    },
    async active() {
      const { ActiveConnection } = await at(device, `${NM}.Device`).read();
      const { Connection } = await at(ActiveConnection, `${NM}.Connection.Active`).read();
      return describeProfile(Connection);
    },
  };
}

test('joins WPA2, WPA3, open and hidden networks, and keeps only the latest', async () => {
  const { join, saved, manager } = await startNetworkManager();
  await manager.set('WirelessEnabled', new Variant('b', false));
  for (const [ssid, password, security] of [
    ['Café 家', PASSWORD, 'wpa-psk'],
    ['Three', PASSWORD, 'sae'],
    ['Mixed', PASSWORD, 'wpa-psk'],
    ['Open', '', undefined],
    ['Hidden', PASSWORD, 'wpa-psk'],
  ]) {
    await join(ssid, password);
    expect(await saved()).toEqual([{ ssid, password, security, rejoins: true }]);
  }
  expect(await manager.read()).toMatchObject({ WirelessEnabled: true });
});

test('says why a change failed, and goes back to the network that it had', async () => {
  const { join, saved, active } = await startNetworkManager();
  await join('Old', PASSWORD);
  const old = { ssid: 'Old', password: PASSWORD, security: 'wpa-psk', rejoins: true };
  for (const [ssid, password, code] of [
    ['Old', 'mistyped', 'WIFI_PASSWORD_WRONG'],
    ['Three', 'mistyped', 'WIFI_PASSWORD_WRONG'],
    ['Hidden', 'mistyped', 'WIFI_PASSWORD_WRONG'],
    ['Mixed', '', 'WIFI_PASSWORD_WRONG'],
    ['Open', PASSWORD, 'WIFI_PASSWORD_WRONG'],
    ['Next door', PASSWORD, 'WIFI_NOT_FOUND'],
    ['No DHCP', PASSWORD, 'WIFI_FAILED'],
    ['Work', PASSWORD, 'WIFI_FAILED'],
  ]) {
    await expect(join(ssid, password), ssid).rejects.toMatchObject({ code });
    expect(await saved()).toEqual([old]);
    expect(await active()).toEqual(old);
  }
});

test('goes back to its network after NetworkManager has given it up', async () => {
  const { address, adapter, manager, join, active } = await startNetworkManager();
  await rejoinWifi(address);
  expect(await adapter.read()).toMatchObject({ State: 30 });
  await join('Old', PASSWORD);
  const { ActiveConnections } = await manager.read();
  await rejoinWifi(address);
  expect(await manager.read()).toMatchObject({ ActiveConnections });

  await manager.call('DeactivateConnection', 'o', ActiveConnections[0]);
  expect(await adapter.read()).toMatchObject({ State: 30 });
  vi.useFakeTimers({ toFake: ['setInterval'] });
  onTestFinished(() => vi.useRealTimers());
  createBoard({ host: '127.0.0.1', diskDirs: [], busAddress: address });
  vi.advanceTimersByTime(2 * 60_000);
  await expect.poll(active).toMatchObject({ ssid: 'Old' });
});

test('fails plainly with no NetworkManager or no Wi-Fi adapter', async () => {
  const { address, startMock } = await startPrivateBus(NM);
  const join = () => joinWifi(address, { ssid: 'Old', password: PASSWORD });
  await expect(join()).rejects.toMatchObject({ code: 'WIFI_FAILED' });
  await startMock('networkmanager', NM_PATH);
  await expect(join()).rejects.toThrow('no Wi-Fi adapter');
});
