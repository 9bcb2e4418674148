import { once } from 'node:events';
import { Message, MessageType, sessionBus, type Variant } from '@jellybrick/dbus-next';
import { mapValues, noop } from 'es-toolkit';

const DAEMON = 'org.freedesktop.DBus';
export const PROPERTIES = `${DAEMON}.Properties`;
export const OBJECT_MANAGER = `${DAEMON}.ObjectManager`;
const CALL_TIMEOUT_MS = 15_000;

export type Dictionary = Record<string, Variant>;
export type Service = Awaited<ReturnType<typeof openService>>;

/** The library itself would wait for ever for an answer. */
async function inTime<T>(work: Promise<T>): Promise<T> {
  let timer: NodeJS.Timeout | undefined;
  const silence = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('D-Bus did not answer.')), CALL_TIMEOUT_MS);
  });
  return Promise.race([work, silence]).finally(() => clearTimeout(timer));
}

/** A connection of its own to one service on the bus. */
export async function openService(busAddress: string, destination: string) {
  // Despite its name, this is the library's way to reach a bus by address.
  const bus = sessionBus({ busAddress });
  // A broken connection shows in the calls that then fail.
  bus.on('error' as 'connect', noop);
  await inTime(once(bus, 'connect'));

  async function send<Reply>(message: ConstructorParameters<typeof Message>[0]): Promise<Reply> {
    return (await inTime(bus.call(new Message({ destination, ...message }))))?.body[0] as Reply;
  }

  function at(path: string, name: string) {
    const callOn =
      (target: string) =>
      <Reply = void>(member: string, signature = '', ...body: unknown[]) =>
        send<Reply>({ path, interface: target, member, signature, body });
    return {
      call: callOn(name),
      set: (key: string, value: Variant) => callOn(PROPERTIES)('Set', 'ssv', name, key, value),
      async read<Properties>() {
        const all = await callOn(PROPERTIES)<Dictionary>('GetAll', 's', name);
        return mapValues(all, ({ value }) => value) as Properties;
      },
    };
  }

  async function onSignal<Body extends unknown[]>(
    name: string,
    member: string,
    listener: (path: string, body: Body) => void,
  ): Promise<void> {
    bus.on('message', (message) => {
      if (message.type !== MessageType.SIGNAL || message.interface !== name) return;
      if (message.member === member) listener(message.path, message.body as Body);
    });
    await send({
      destination: DAEMON,
      path: '/org/freedesktop/DBus',
      interface: DAEMON,
      member: 'AddMatch',
      signature: 's',
      body: [`type='signal',sender='${destination}',interface='${name}',member='${member}'`],
    });
  }

  return { bus, at, onSignal };
}
