import { HearthrollError, PHONE_KEY_HEADER, phonePassOf } from '@hearthroll/contracts';
import { delay } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { DEVICE_ID, never, PHONE_KEY, scriptedSession } from './scripted-session';

const [HOME, RELAY, MOVED] = ['device.invalid', 'relay.invalid', 'moved.invalid'];
const HEARTBEAT = JSON.stringify({ type: 'connection.alive', payload: {} });
const pass = (ms) => vi.advanceTimersByTimeAsync(ms);
const hostOf = ({ url }) => new URL(url).host;

/** `answerMs` says how long each host takes to answer a probe. The others never do. */
function phoneWith(answerMs, options = {}) {
  const phone = scriptedSession({ away: { kind: 'relay', url: `https://${RELAY}` }, ...options });
  phone.hello.mockImplementation((host) => (host in answerMs ? delay(answerMs[host]) : never()));
  return {
    ...phone,
    answerMs,
    way: () => phone.session.routes.state.getState().way,
    probed: () => phone.hello.mock.calls.flat(),
    /** Where a call ends up, having been given this long. */
    async callWithin(ms) {
      await Promise.all([phone.media.timeline(), pass(ms)]);
      return hostOf(phone.request.mock.lastCall[0]);
    },
  };
}

const announcing = (...hosts) => ({
  scan: vi.fn(async (onFound) => {
    for (const host of hosts) onFound({ id: DEVICE_ID, address: { host, port: 8443 } });
  }),
});

test('home wins when it answers within two seconds, is asked once, and the relay hears nothing', async () => {
  const phone = phoneWith({ [HOME]: 1999, [RELAY]: 1 });
  void phone.media.timeline();
  expect(await phone.callWithin(1999)).toBe(HOME);
  await pass(600_000);
  expect(await phone.callWithin(0)).toBe(HOME);
  expect(phone.probed()).toEqual([HOME]);
});

test('after two seconds the route is taken, with a pass in place of the key', async () => {
  const phone = phoneWith({ [HOME]: 2100, [RELAY]: 50 });
  expect(await phone.callWithin(2050)).toBe(RELAY);
  expect(await phone.callWithin(0)).toBe(RELAY);
  expect(phone.probed()).toEqual([HOME, RELAY]);

  await phone.revokePhoneKey();
  const sent = [...phone.request.mock.calls.flat(), await phone.media.get('asset', 'version')];
  for (const { headers } of sent) expect(headers[PHONE_KEY_HEADER]).toBe(phonePassOf(PHONE_KEY));
});

test('a device that only pretends to be unlocked is sent no call', async () => {
  const phone = phoneWith({ [RELAY]: 1 });
  phone.prove.mockReturnValue('a guess');
  await expect(phone.callWithin(2001)).rejects.toMatchObject({ code: 'DEVICE_LOCKED' });
  expect(phone.request).not.toHaveBeenCalled();
  expect(phone.session.routes.state.getState().isLocked).toBe(true);
});

test('with no route, a slow home is waited for and a silent one is given up', async () => {
  const phone = phoneWith({ [HOME]: 5000 }, { away: undefined });
  expect(await phone.callWithin(5000)).toBe(HOME);

  delete phone.answerMs[HOME];
  phone.session.reconnect();
  await expect(phone.callWithin(10_000)).rejects.toMatchObject({ code: 'DEVICE_UNREACHABLE' });
  expect(phone.session.routes.state.getState()).toMatchObject({ way: 'none', isHomeOnly: true });
});

test('a failed read is repeated by the route, and a failed change is not', async () => {
  const phone = phoneWith({ [HOME]: 1, [RELAY]: 1 });
  const cut = new HearthrollError('DEVICE_UNREACHABLE', 'Cut.');
  await phone.callWithin(1);

  delete phone.answerMs[HOME];
  phone.request.mockRejectedValueOnce(cut);
  expect(await phone.callWithin(2001)).toBe(RELAY);

  phone.answerMs[HOME] = 1;
  phone.request.mockClear().mockRejectedValueOnce(cut);
  await expect(phone.media.delete(['a'])).rejects.toBe(cut);
  expect(phone.request).toHaveBeenCalledOnce();
  expect(await phone.callWithin(1)).toBe(HOME);
});

test('the socket leaves home with the network, and comes back by itself', async () => {
  const phone = phoneWith({ [HOME]: 1, [RELAY]: 1 });
  phone.session.listen();
  await pass(1);
  expect(phone.sockets.map(hostOf)).toEqual([HOME]);

  delete phone.answerMs[HOME];
  phone.session.reconnect();
  await pass(2001);
  expect(phone.sockets.map(hostOf)).toEqual([HOME, RELAY]);

  phone.answerMs[HOME] = 1;
  for (const waitMs of [20_000, 20_000, 1]) {
    phone.sockets[1].onMessage(HEARTBEAT);
    await pass(waitMs);
  }
  expect(phone.sockets.map(hostOf)).toEqual([HOME, RELAY, HOME]);
  expect(phone.sockets[1].close).toHaveBeenCalled();
});

test('a wake away from home holds no call up', async () => {
  const phone = phoneWith({ [RELAY]: 1 });
  await phone.callWithin(2001);
  phone.session.reconnect();
  expect(await phone.callWithin(0)).toBe(RELAY);
});

test('a search begun on the last network does not overrule a later one', async () => {
  const phone = phoneWith({});
  phone.session.reconnect();
  await pass(1000);
  phone.answerMs[HOME] = 1;
  phone.session.reconnect();
  await pass(20_000);
  expect(phone.way()).toBe('home');
});

test('an announced address is saved once it answers, even after the relay has', async () => {
  const discovery = announcing('silent.invalid', MOVED);
  const phone = phoneWith({ [RELAY]: 1, [MOVED]: 500 }, { discovery });
  expect(await phone.callWithin(2001)).toBe(RELAY);
  expect(phone.save).not.toHaveBeenCalled();

  await pass(500);
  expect(await phone.callWithin(0)).toBe(MOVED);
  expect(phone.save.mock.lastCall[0].device.address.host).toBe(MOVED);
  expect(discovery.scan.mock.lastCall[1].aborted).toBe(true);
});
