import { SETUP_FRAME_UUID, SETUP_SERVICE_UUID } from '@hearthroll/contracts';
import { DBusError, Message, Variant } from '@jellybrick/dbus-next';
import { findKey, noop, retry } from 'es-toolkit';
import type { Advertisement, Radio, RadioHandlers } from '../setup/board';
import { type Dictionary, OBJECT_MANAGER, openService, PROPERTIES, type Service } from './bus';

const ADVERTISING_MANAGER = 'org.bluez.LEAdvertisingManager1';
const CHARACTERISTIC = 'org.bluez.GattCharacteristic1';
const APPLICATION_PATH = '/org/hearthroll/gatt';
const SERVICE_PATH = `${APPLICATION_PATH}/setup`;
const FRAME_PATH = `${SERVICE_PATH}/frame`;
const ADVERTISEMENT_PATH = '/org/hearthroll/advertisement';
const MIN_MTU_BYTES = 23;
const REGISTER_RETRY_MS = 2000;

/** Properties, by interface, by path. */
type Objects = Record<string, Record<string, Dictionary>>;
type Access = { device?: Variant<string>; mtu?: Variant<number>; offset?: Variant<number> };

const GATT_OBJECTS: Objects = {
  [SERVICE_PATH]: {
    'org.bluez.GattService1': {
      UUID: new Variant('s', SETUP_SERVICE_UUID),
      Primary: new Variant('b', true),
    },
  },
  [FRAME_PATH]: {
    [CHARACTERISTIC]: {
      UUID: new Variant('s', SETUP_FRAME_UUID),
      Service: new Variant('o', SERVICE_PATH),
      // No pairing: the exchange brings its own encryption.
      Flags: new Variant('as', ['read', 'write']),
    },
  },
};

/** Gives the reply to each of BlueZ's calls, or nothing for a method that is not served. */
function createApplication({ name, uuid }: Advertisement, handlers: RadioHandlers) {
  const objects: Objects = {
    ...GATT_OBJECTS,
    [ADVERTISEMENT_PATH]: {
      'org.bluez.LEAdvertisement1': {
        Type: new Variant('s', 'peripheral'),
        ServiceUUIDs: new Variant('as', [uuid]),
        LocalName: new Variant('s', name),
        Discoverable: new Variant('b', true),
      },
    },
  };

  return (call: Message): Message | undefined => {
    const reply = (signature = '', ...body: unknown[]) =>
      Message.newMethodReturn(call, signature, body);

    if (call.interface === PROPERTIES) {
      const [owner = '', key = ''] = call.body as string[];
      const properties = objects[call.path]?.[owner];
      if (call.member === 'GetAll' && properties) return reply('a{sv}', properties);
      if (call.member === 'Get' && properties?.[key]) return reply('v', properties[key]);
    }
    switch (`${call.path} ${call.member}`) {
      case `${APPLICATION_PATH} GetManagedObjects`:
        return reply('a{oa{sa{sv}}}', GATT_OBJECTS);
      case `${ADVERTISEMENT_PATH} Release`:
        return reply();
      case `${FRAME_PATH} ReadValue`: {
        const [{ device, mtu, offset }] = call.body as [Access];
        // A frame fits one read, so a phone that asks for its rest must not use up the next.
        if (!device || offset?.value) return reply('ay', Buffer.of());
        return reply('ay', Buffer.from(handlers.onRead(device.value, mtu?.value ?? MIN_MTU_BYTES)));
      }
      case `${FRAME_PATH} WriteValue`: {
        const [frame, { device, offset }] = call.body as [Buffer, Access];
        if (!device || offset?.value) {
          return Message.newError(call, 'org.bluez.Error.NotSupported', 'Write whole frames.');
        }
        handlers.onWrite(device.value, Uint8Array.from(frame));
        return reply();
      }
    }
  };
}

function unlessRegistered(error: unknown): void {
  if (!(error instanceof DBusError && error.type === 'org.bluez.Error.AlreadyExists')) throw error;
}

async function register({ at }: Service): Promise<void> {
  const objects = await at('/', OBJECT_MANAGER).call<Objects>('GetManagedObjects');
  const adapter = findKey(objects, (interfaces) => ADVERTISING_MANAGER in interfaces);
  if (!adapter) throw new Error('No Bluetooth adapter can advertise.');
  await at(adapter, 'org.bluez.Adapter1').set('Powered', new Variant('b', true));
  await at(adapter, 'org.bluez.GattManager1')
    .call('RegisterApplication', 'oa{sv}', APPLICATION_PATH, {})
    .catch(unlessRegistered);
  await at(adapter, ADVERTISING_MANAGER)
    .call('RegisterAdvertisement', 'oa{sv}', ADVERTISEMENT_PATH, {})
    .catch(unlessRegistered);
}

export function createBluezRadio(busAddress: string): Radio {
  return {
    async serve(advertisement, handlers) {
      const bluez = await openService(busAddress, 'org.bluez');
      const { bus, onSignal } = bluez;
      const stopping = new AbortController();
      // BlueZ drops whatever a client has registered once that client leaves the bus.
      const stop = async () => {
        stopping.abort();
        bus.disconnect();
      };

      const answer = createApplication(advertisement, handlers);
      bus.addMethodHandler((call) => {
        if (stopping.signal.aborted) return true;
        const reply = answer(call);
        if (reply) bus.send(reply);
        return reply !== undefined;
      });

      try {
        await onSignal<[string, Dictionary]>(PROPERTIES, 'PropertiesChanged', (path, [of, now]) => {
          const hasLeft = of === 'org.bluez.Device1' && now.Connected?.value === false;
          if (hasLeft) handlers.onDisconnect(path);
        });
        // The adapter comes anew, with nothing registered, when it is reset or BlueZ restarts.
        await onSignal<[string, object]>(OBJECT_MANAGER, 'InterfacesAdded', (_, [, added]) => {
          if (!(ADVERTISING_MANAGER in added)) return;
          const { signal } = stopping;
          retry(() => register(bluez), { delay: REGISTER_RETRY_MS, signal }).catch(noop);
        });
        await register(bluez);
        return stop;
      } catch (error) {
        await stop();
        throw error;
      }
    },
  };
}
