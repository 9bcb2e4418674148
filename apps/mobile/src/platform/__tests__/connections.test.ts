import { text } from 'node:stream/consumers';
import { setImmediate as settle } from 'node:timers/promises';
import { serve } from './support/http-server';
import { createPhone, launch, neverAborted, withCode } from './support/phone';

afterEach(() => jest.restoreAllMocks());

describe('the transport', () => {
  const address = { host: '127.0.0.1', port: 1 };
  const pin = 'ab'.repeat(32);

  test('keeps one forwarder for each device, and replaces one that a suspension took', async () => {
    const { platform, native } = launch(createPhone('ios'));
    const opened = jest.spyOn(native.NativeHearthroll, 'openForwarder');
    const connect = (certSha256: string) => platform.transport.connect(address, certSha256);

    const [first, same, other] = await Promise.all(
      [pin, pin.toUpperCase(), 'cd'.repeat(32)].map(connect),
    );
    expect(first).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
    expect(same).toBe(first);
    expect(other).not.toBe(first);

    native.NativeHearthroll.loseListeners();
    const { port } = new URL(await connect(pin));
    expect(opened).toHaveBeenCalledTimes(3);
    expect(await native.NativeHearthroll.checkForwarder(Number(port))).toBe(true);
  });

  test("never uses another device's forwarder that was given a lost port", async () => {
    const { platform, native } = launch(createPhone('ios'));
    jest.spyOn(native.NativeHearthroll, 'checkForwarder').mockResolvedValue(true);
    const opened = jest.spyOn(native.NativeHearthroll, 'openForwarder');
    opened
      .mockResolvedValueOnce(50_000)
      .mockResolvedValueOnce(50_000)
      .mockResolvedValueOnce(50_001);

    await platform.transport.connect(address, pin);
    await platform.transport.connect(address, 'cd'.repeat(32));

    expect(await platform.transport.connect(address, pin)).toBe('http://127.0.0.1:50001');
  });

  test('gives any status as a reply, and tells a dropped call from a cancelled one', async () => {
    const phone = createPhone('android');
    const abort = new AbortController();
    const url = await serve(phone, async (request, response) => {
      if (request.url === '/drop') response.destroy();
      else if (request.url === '/hang') abort.abort();
      else
        response.writeHead(403, { 'Hearthroll-Error': 'WRONG_PASSWORD' }).end(await text(request));
    });
    const { transport } = launch(phone).platform;
    const post = (path: string, signal = neverAborted) =>
      transport.request({ url: url + path, method: 'POST', headers: {}, body: '密码', signal });

    expect(await post('/')).toMatchObject({
      status: 403,
      headers: { 'hearthroll-error': 'WRONG_PASSWORD' },
      body: '密码',
    });
    await expect(post('/drop')).rejects.toMatchObject(withCode('DEVICE_UNREACHABLE'));
    await expect(post('/hang', abort.signal)).rejects.toMatchObject(withCode('CANCELLED'));
  });

  function openSocket() {
    const { platform, emit } = launch(createPhone('android'));
    Object.assign(globalThis, {
      WebSocket: require('react-native/Libraries/WebSocket/WebSocket').default,
    });
    const handlers = { onMessage: jest.fn(), onClose: jest.fn() };
    const resource = { url: 'http://127.0.0.1:1/events', headers: { authorization: 'Bearer a' } };
    const close = platform.transport.openSocket(resource, handlers);
    return {
      emit,
      close,
      ...handlers,
      sockets: require('react-native').NativeModules.WebSocketModule,
    };
  }

  test('opens a socket with its headers, and reports its failure once', () => {
    const { emit, sockets, onMessage, onClose } = openSocket();

    emit('websocketOpen', { id: 0 });
    emit('websocketMessage', { id: 0, type: 'text', data: 'hello' });
    emit('websocketFailed', { id: 0, message: 'Software caused connection abort' });

    expect(sockets.connect).toHaveBeenCalledWith(
      'ws://127.0.0.1:1/events',
      null,
      { headers: { authorization: 'Bearer a' } },
      0,
    );
    expect(onMessage.mock.calls).toEqual([['hello']]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes a socket again that opens after it was closed', () => {
    const { emit, close, sockets, onMessage } = openSocket();

    close();
    emit('websocketOpen', { id: 0 });
    emit('websocketMessage', { id: 0, type: 'text', data: 'late' });

    expect(sockets.close).toHaveBeenCalledTimes(2);
    expect(onMessage).not.toHaveBeenCalled();
  });
});

describe('the network monitor', () => {
  const on = (type: string, details: object) => ({ type, isConnected: type !== 'none', details });

  test.each([
    ['wifi', false, 'wifi'],
    ['ethernet', false, 'wifi'],
    ['wifi', true, 'cellular'],
    ['cellular', false, 'cellular'],
    ['vpn', true, 'cellular'],
    ['none', false, 'none'],
  ])(
    'takes %s (metered: %s) for %s, and asks nobody on the internet',
    async (type, isConnectionExpensive, kind) => {
      const fetched = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
      const phone = createPhone('ios');
      const { network } = launch(phone).platform;
      await network.current();

      phone.network = on(type, { isConnectionExpensive });

      expect(await network.current()).toBe(kind);
      expect(fetched).not.toHaveBeenCalled();
    },
  );

  test('tells of another network, but not of another signal strength or a lost internet', async () => {
    const phone = createPhone('android');
    phone.network = on('wifi', { ipAddress: '192.168.1.7', strength: 90 });
    const { platform, emit } = launch(phone);
    await platform.network.current();
    const listener = jest.fn();
    platform.network.onChange(listener);
    await settle();
    listener.mockClear();

    for (const state of [
      { ...on('wifi', { ipAddress: '192.168.1.7', strength: 40 }), isInternetReachable: false },
      on('wifi', { ipAddress: '10.0.0.3', strength: 40 }),
      on('cellular', { isConnectionExpensive: true }),
    ]) {
      emit('netInfo.networkStatusDidChange', state);
    }
    await settle();

    expect(listener.mock.calls).toEqual([['wifi'], ['cellular']]);
  });

  test('on iOS takes a hotspot for mobile data, and tells of changes in order until stopped', async () => {
    const { platform, native, emit } = launch(createPhone('ios'));
    const change = (state: object) => emit('netInfo.networkStatusDidChange', state);
    const hotspot = on('wifi', { ipAddress: '172.20.10.2', isConnectionExpensive: false });
    const listener = jest.fn();
    const stop = platform.network.onChange(listener);
    await settle();

    native.NativeHearthroll.isNetworkMetered.mockResolvedValue(true);
    change(hotspot);
    change(on('none', {}));
    await settle();
    change(hotspot);
    stop();

    expect(await platform.network.current()).toBe('cellular');
    await settle();
    expect(listener.mock.calls).toEqual([['wifi'], ['cellular'], ['none']]);
  });
});
