import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { connect as connectTls } from 'node:tls';
import { relayServerName } from '@hearthroll/contracts';
import { makeDeviceKey, openLink, startTestRelay } from '@hearthroll/dev/testing/relay';
import fc from 'fast-check';
import { pino } from 'pino';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { GREETING_MS } from '../relay';
import * as wire from '../wire';

const [ours, theirs] = [await makeDeviceKey(), await makeDeviceKey()];
const APP = relayServerName(ours.deviceId);
const BROWSER = wire.browserName(ours.deviceId, '127.0.0.1');

const clientHello = (servername, ALPNProtocols) =>
  new Promise((write) => {
    connectTls({ servername, ALPNProtocols, socket: new Duplex({ read() {}, write }) });
  });
const closed = (socket) =>
  new Promise((done) =>
    socket.closed ? done(true) : socket.resume().on('close', () => done(true)),
  );
const rest = (socket) => buffer(socket.iterator({ destroyOnReturn: false }));
const stopClock = () =>
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'performance', 'hrtime'],
  });

afterEach(() => vi.useRealTimers());

/** A relay to which one device is linked. */
async function setUp(settings) {
  const log = [];
  const relay = await startTestRelay(
    settings,
    pino({ base: null }, { write: (line) => log.push(JSON.parse(line)) }),
  );
  onTestFinished(relay.stop);
  const link = (key, prove) => openLink(relay.address.port, key.tls, prove);
  const dial = (options) => connect({ ...relay.address, ...options }).on('error', () => {});
  const say = (message, options) => {
    const socket = dial(options);
    wire.send(socket, message);
    return socket;
  };
  const device = await link(ours);

  async function knock(name, options) {
    const visitor = dial(options);
    const hello = await clientHello(name, options?.alpn);
    visitor.write(hello);
    return { visitor, hello };
  }

  async function join(name = APP, { via = device, ...options } = {}) {
    const { visitor, hello } = await knock(name, options);
    const { visit, kind } = await via.next();
    const answer = say({ type: 'answer', visit }, options);
    await wire.peek(answer, (bytes) => bytes.length >= hello.length);
    expect(answer.read()).toEqual(hello);
    return { visitor, answer, visit, kind };
  }

  const turnsAway = async (name) => closed((await knock(name)).visitor);
  return { log, device, link, dial, say, knock, join, turnsAway };
}

describe('routing', () => {
  it('tells the app, browsers and authorities apart, and knows no other name', async () => {
    const { join, link, turnsAway } = await setUp();
    expect((await join(APP)).kind).toBe('app');
    expect((await join(BROWSER.toUpperCase())).kind).toBe('browser');
    expect((await join(BROWSER, { alpn: ['acme-tls/1'] })).kind).toBe('acme');
    const other = relayServerName(theirs.deviceId);
    for (const name of [other, `x.${APP}`, undefined]) expect(await turnsAway(name)).toBe(true);
    expect((await join(other, { via: await link(theirs) })).kind).toBe('app');
  });

  it.each([
    ['visitor', 'answer', undefined],
    ['answer', 'visitor', undefined],
    ['visitor', 'answer', 1000],
  ])('lets the %s end, and still carries all that the %s sends (limit %s)', async (a, b, limit) => {
    const { join } = await setUp({ MEGABITS_PER_DEVICE: limit });
    const { [a]: first, [b]: second } = await join(APP, { allowHalfOpen: true });
    const [question, reply] = [randomBytes(3e6), randomBytes(9e6)];
    first.end(question);
    expect((await rest(second)).equals(question)).toBe(true);
    second.end(reply);
    expect((await rest(first)).equals(reply)).toBe(true);
  });

  it('takes from a sender no faster than its reader reads', async () => {
    const { visitor, answer } = await (await setUp()).join();
    const megabyte = Buffer.alloc(1e6);
    let [sent, read, mostAhead] = [0, 0, 0];
    const pour = (error) =>
      error || answer.write(megabyte, (failed) => pour(failed, (sent += 1e6)));
    pour();
    // Each turn of the event loop lets the relay move far more than this reader takes.
    for (let turn = 0; turn < 5000; turn++) {
      await new Promise(setImmediate);
      read += visitor.read(100)?.length ?? 0;
      mostAhead = Math.max(mostAhead, sent - read);
    }
    expect(read).toBeGreaterThan(0);
    expect(mostAhead).toBeLessThan(100e6);
  });

  it('closes one side when the other breaks', async () => {
    const { visitor, answer } = await (await setUp()).join();
    visitor.resetAndDestroy();
    expect(await closed(answer)).toBe(true);
  });
});

describe('registration', () => {
  it('refuses another key, a replayed proof and one made for another relay', async () => {
    const { device, link, join } = await setUp();
    for (const prove of [
      (tls, host, nonce) => wire.prove({ ...tls, key: theirs.tls.key }, host, nonce),
      () => device.proof,
      (tls, _, nonce) => wire.prove(tls, 'other.example', nonce),
    ]) {
      expect((await link(ours, prove)).reply).toEqual({ type: 'refusal', reason: 'refused' });
    }
    expect((await join()).kind).toBe('app');
  });

  it('says when a device has another name for it, or another version', async () => {
    const { say } = await setUp();
    const reasonFor = async (version, relayHost) =>
      (await wire.receive(say({ type: 'hello', version, relayHost }), wire.relayMessageSchema))
        .reason;
    expect(await reasonFor(wire.WIRE_VERSION, 'other.example')).toBe('wrongName');
    expect(await reasonFor(99, '127.0.0.1')).toBe('refused');
  });

  it("replaces a device's older link, even when full, and keeps its visitors", async () => {
    const { device, link, join } = await setUp({ MAX_DEVICES: 1 });
    const { visitor, answer } = await join();
    expect((await link(theirs)).reply.reason).toBe('relayFull');
    const via = await link(ours);
    await closed(device.socket);
    await join(APP, { via });
    answer.end('still here');
    expect(String(await rest(visitor))).toBe('still here');
  });

  it('gives a visitor to one answer only', async () => {
    const { join, say } = await setUp();
    const { visit } = await join();
    expect(await rest(say({ type: 'answer', visit }))).toHaveLength(0);
  });

  it('drops a link that misses a heartbeat, and keeps one that answers', async () => {
    stopClock();
    const { device, link, join } = await setUp();
    const silent = await link(theirs);
    for (let beat = 0; beat < 2; beat++) {
      vi.advanceTimersByTime(wire.HEARTBEAT_MS);
      expect(await device.next()).toEqual({ type: 'ping' });
      wire.send(device.socket, { type: 'pong' });
      await join();
    }
    expect(await closed(silent.socket)).toBe(true);
  });
});

describe('limits', () => {
  it('counts browsers apart from the app, frees closed connections, and logs only counts', async () => {
    stopClock();
    const { join, link, turnsAway, log } = await setUp({ CONNECTIONS_PER_DEVICE: 1 });
    const { visitor, answer } = await join(BROWSER);
    const via = await link(ours);
    await turnsAway(BROWSER);
    await join(APP, { via });
    visitor.resetAndDestroy();
    await closed(answer);
    await join(BROWSER, { via });

    vi.advanceTimersByTime(wire.HEARTBEAT_MS);
    const overLimit = { relay: 0, address: 0, device: 1 };
    const msg = 'Connections were turned away';
    expect(log).toEqual([{ level: 40, time: expect.any(Number), devices: 1, overLimit, msg }]);
  });

  it('takes only so many connections a minute for a device', async () => {
    const { join, turnsAway } = await setUp({ CONNECTIONS_PER_DEVICE_PER_MINUTE: 1 });
    await join();
    expect(await turnsAway(APP)).toBe(true);
  });

  it('carries only so many bytes a second for a device', async () => {
    stopClock();
    const { visitor, answer } = await (await setUp({ MEGABITS_PER_DEVICE: 1 })).join();
    const startMs = performance.now();
    answer.end(Buffer.alloc(1e6));
    const arriving = rest(visitor);
    while (!visitor.readableEnded) await vi.advanceTimersByTimeAsync(20);
    expect(await arriving).toHaveLength(1e6);
    // By the stopped clock, and less the first burst of 256 KiB.
    expect(performance.now() - startMs).toBeGreaterThanOrEqual(5900);
  });

  it('takes only so many connections from one address', async () => {
    stopClock();
    const { join, dial } = await setUp({ CONNECTIONS_PER_ADDRESS: 3 });
    await join();
    expect(await closed(dial())).toBe(true);
  });

  it('drops an oversized greeting at once, and a slow or unanswered one in time', async () => {
    stopClock();
    const { device, dial, knock, join } = await setUp();
    for (const greeting of ['x'.repeat(wire.MAX_MESSAGE_BYTES), Buffer.from('160301ffff', 'hex')]) {
      const stranger = dial();
      stranger.write(greeting);
      await closed(stranger);
    }
    const slow = dial();
    slow.write('{"type"');
    await once(slow, 'connect');
    const unanswered = await knock(APP);
    await device.next();
    const { visitor, answer } = await join();
    vi.advanceTimersByTime(GREETING_MS);
    await Promise.all([closed(slow), closed(unanswered.visitor)]);
    answer.end('still here');
    expect(String(await rest(visitor))).toBe('still here');
  });

  it('closes every damaged greeting, and goes on', async () => {
    stopClock();
    const { dial, join } = await setUp();
    const hello = await clientHello('nobody.example');
    const position = fc.nat(hello.length - 1);
    const changes = fc.array(fc.tuple(position, fc.nat(255)));
    await fc.assert(
      fc.asyncProperty(changes, fc.option(position, { freq: 2 }), async (bytes, cut) => {
        const damaged = Buffer.from(hello);
        for (const [at, value] of bytes) damaged[at] = value;
        return closed(dial().end(damaged.subarray(0, cut ?? undefined)));
      }),
      { seed: 1, numRuns: 300 },
    );
    expect((await join()).kind).toBe('app');
  });
});
