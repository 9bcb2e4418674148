import { boot, createPhone, SYSTEMS, withCode } from './support/phone';

const ID = 'a'.repeat(52);
const SERVICE = {
  name: 'hearthroll-aaaa',
  port: 8443,
  addresses: ['fd00::20', '192.168.1.20'],
  txt: { id: ID, name: 'Living room', protocol: '1' },
};

describe.each(SYSTEMS)('discovery on %s', (system) => {
  function start() {
    const { emit } = boot(createPhone(system));
    const native = { scan: jest.fn(), stop: jest.fn(), checkLocalNetworkAccess: jest.fn() };
    require('react-native').NativeModules.RNZeroconf = native;
    const { discovery } = require('../discovery');

    function scan() {
      const [found, stop] = [[], new AbortController()];
      const ended = discovery.scan((device) => found.push(device), stop.signal);
      const [scanId, type] = native.scan.mock.lastCall;
      const tell = (event, body) => emit(`RNZeroconf${event}`, { ...body, scanId });
      return { found, stop, ended, scanId, type, tell };
    }
    return { discovery, native, scan };
  }

  test('reports each address of a device, whatever other services do', () => {
    const { found, type, tell } = start().scan();
    tell('Error', { message: 'timed out', code: 'TIMEOUT', serviceName: 'hearthroll-gone' });
    tell('Resolved', { ...SERVICE, txt: { id: 'something else' } });
    tell('Resolved', SERVICE);
    expect(type).toBe('hearthroll');
    expect(found).toEqual([
      { id: ID, name: 'Living room', address: { host: '192.168.1.20', port: 8443 } },
      { id: ID, name: 'Living room', address: { host: 'fd00::20', port: 8443 } },
    ]);
  });

  test('ends one scan and leaves another running', async () => {
    const { scan, native } = start();
    const [first, second] = [scan(), scan()];
    first.tell('Error', { message: 'timed out', code: 'TIMEOUT', serviceName: 'hearthroll-gone' });
    first.stop.abort();
    await first.ended;
    for (const { tell } of [first, second]) tell('Resolved', SERVICE);
    expect(native.stop.mock.calls.map(([scanId]) => scanId)).toEqual([first.scanId]);
    expect([first.found.length, second.found.length]).toEqual([0, 2]);
  });

  test('rejects when the system will not scan', async () => {
    const { ended, tell } = start().scan();
    tell('Error', { message: 'Starting service discovery failed', code: 0 });
    await expect(ended).rejects.toMatchObject(withCode('DEVICE_UNREACHABLE'));
  });

  test('takes only a refusal for one, and on Android asks first', async () => {
    const { discovery, native } = start();
    native.checkLocalNetworkAccess.mockResolvedValueOnce('unknown').mockResolvedValue('denied');
    expect(await discovery.requestAccess()).toBe(true);
    expect(await discovery.requestAccess()).toBe(system === 'android');
  });
});
