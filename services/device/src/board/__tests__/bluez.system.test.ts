import {
  SETUP_ADVERTISED_UUIDS,
  SETUP_FRAME_UUID,
  SETUP_SERVICE_UUID,
} from '@hearthroll/contracts';
import { Variant } from '@jellybrick/dbus-next';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createBluezRadio } from '../bluez';
import { OBJECT_MANAGER, openService } from '../bus';
import { MOCK, startPrivateBus } from './mock-bus';

const ADAPTER = '/org/bluez/hci0';
const ADVERTISEMENT = { name: 'Hearthroll AB12', uuid: SETUP_ADVERTISED_UUIDS.claimed };
const MANAGERS = {
  'org.bluez.GattManager1': 'RegisterApplication',
  'org.bluez.LEAdvertisingManager1': 'RegisterAdvertisement',
};

/** The template's adapter has neither manager. */
async function plugInAdapter({ at }) {
  await at('/', 'org.bluez.Mock').call('AddAdapter', 'ss', 'hci0', 'board');
  await at(ADAPTER, 'org.bluez.Adapter1').set('Powered', new Variant('b', false));
  for (const [name, method] of Object.entries(MANAGERS)) {
    await at(ADAPTER, MOCK).call('AddMethod', 'sssss', name, method, 'oa{sv}', '', '');
    await at(ADAPTER, MOCK).call(
      'AddProperty',
      'ssv',
      name,
      'ActiveInstances',
      new Variant('y', 0),
    );
  }
  const added = `self.EmitSignal('${OBJECT_MANAGER}', 'InterfacesAdded', 'oa{sa{sv}}', ['${ADAPTER}', objects['${ADAPTER}'].props])`;
  await at('/', MOCK).call('AddMethod', 'sssss', 'org.bluez.Mock', 'Announce', '', '', added);
  await at('/', 'org.bluez.Mock').call('Announce');
}

async function registeredPaths({ at }) {
  const calls = await at(ADAPTER, MOCK).call('GetCalls');
  return calls.filter(([, name]) => name.startsWith('Register')).map(([, , [path]]) => path.value);
}

async function startServing() {
  const bluez = await startPrivateBus('org.bluez');
  const mock = await bluez.startMock('bluez5', '/');
  await plugInAdapter(bluez);
  const daemon = await openService(bluez.address, 'org.freedesktop.DBus');
  const clients = () => daemon.at('/', 'org.freedesktop.DBus').call('ListNames');
  const others = await clients();

  const handlers = { onWrite: vi.fn(), onRead: vi.fn(), onDisconnect: vi.fn() };
  const stop = await createBluezRadio(bluez.address).serve(ADVERTISEMENT, handlers);
  const name = (await clients()).find((client) => !others.includes(client));
  const radio = await openService(bluez.address, name);
  onTestFinished(stop);
  const [application, advertisement] = await registeredPaths(bluez);
  return { bluez, mock, handlers, stop, radio, application, advertisement, name, clients };
}

test('powers the adapter and advertises, until it is stopped', async () => {
  const { bluez, radio, advertisement, stop, name, clients } = await startServing();
  expect(await bluez.at(ADAPTER, 'org.bluez.Adapter1').read()).toMatchObject({ Powered: true });
  expect(await radio.at(advertisement, 'org.bluez.LEAdvertisement1').read()).toEqual({
    Type: 'peripheral',
    ServiceUUIDs: [ADVERTISEMENT.uuid],
    LocalName: 'Hearthroll AB12',
    Discoverable: true,
  });
  await stop();
  await expect.poll(clients).not.toContain(name);
});

test("carries a phone's frames both ways, and tells when it leaves", async () => {
  const { bluez, radio, application, handlers } = await startServing();
  const objects = await radio.at(application, OBJECT_MANAGER).call('GetManagedObjects');
  const path = Object.keys(objects).find((key) => objects[key]['org.bluez.GattCharacteristic1']);
  const frames = radio.at(path, 'org.bluez.GattCharacteristic1');
  const { Service, ...characteristic } = await frames.read();
  expect(characteristic).toEqual({ UUID: SETUP_FRAME_UUID, Flags: ['read', 'write'] });
  expect(objects[Service]['org.bluez.GattService1'].UUID.value).toBe(SETUP_SERVICE_UUID);

  const control = bluez.at('/', 'org.bluez.Mock');
  const phone = await control.call('AddDevice', 'sss', 'hci0', '11:22:33:44:55:66', 'Phone');
  const access = { device: new Variant('o', phone), mtu: new Variant('q', 185) };
  const further = { ...access, offset: new Variant('q', 3) };

  await frames.call('WriteValue', 'aya{sv}', Buffer.of(128, 0, 255), access);
  await expect(frames.call('WriteValue', 'aya{sv}', Buffer.of(1), further)).rejects.toThrow();
  expect(handlers.onWrite.mock.calls).toEqual([[phone, Uint8Array.of(128, 0, 255)]]);

  handlers.onRead.mockReturnValueOnce(Uint8Array.of()).mockReturnValue(Uint8Array.of(128, 7));
  expect(await frames.call('ReadValue', 'a{sv}', access)).toHaveLength(0);
  expect(await frames.call('ReadValue', 'a{sv}', access)).toEqual(Buffer.of(128, 7));
  expect(await frames.call('ReadValue', 'a{sv}', further)).toHaveLength(0);
  expect(handlers.onRead.mock.calls).toEqual([
    [phone, 185],
    [phone, 185],
  ]);

  await control.call('DisconnectDevice', 'ss', 'hci0', '11:22:33:44:55:66');
  await expect.poll(() => handlers.onDisconnect.mock.calls).toEqual([[phone]]);
});

test('registers again when BlueZ restarts', async () => {
  const { bluez, mock, application, advertisement } = await startServing();
  await mock.stop();
  await bluez.startMock('bluez5', '/');
  await plugInAdapter(bluez);
  await expect.poll(() => registeredPaths(bluez)).toEqual([application, advertisement]);
});

test('rejects with no bus, no BlueZ or no adapter', async () => {
  const bluez = await startPrivateBus('org.bluez');
  const serve = (address) => createBluezRadio(address).serve(ADVERTISEMENT, {});
  await expect(serve(`${bluez.address}-absent`)).rejects.toThrow('ENOENT');
  await expect(serve(bluez.address)).rejects.toThrow('org.bluez');
  await bluez.startMock('bluez5', '/');
  await expect(serve(bluez.address)).rejects.toThrow('No Bluetooth adapter');
});
