import { once } from 'node:events';
import { API_PREFIX } from '@hearthroll/contracts';
import { makeDeviceKey, startTestRelay, throughRelay } from '@hearthroll/dev/testing/relay';
import { HEARTBEAT_MS } from '@hearthroll/relay/wire';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { listen } from '../../http/listener';
import { keepOpen } from '../keep-open';
import { holdLink } from '../relay-link';
import { createRemoteService } from '../service';

const { tls, deviceId } = await makeDeviceKey();
afterEach(() => vi.useRealTimers());

it('tries less and less often, down to about once a minute, until stopped', async () => {
  vi.useFakeTimers();
  const times = [];
  const link = keepOpen(async () => times.push(Date.now()) && 'unreachable');
  for (let retry = 0; retry < 9; retry++) {
    await vi.advanceTimersToNextTimerAsync();
    const mostMs = Math.min(1000 * 2 ** retry, 60_000);
    expect(times.at(-1) - times.at(-2)).toSatisfy((ms) => ms >= mostMs / 2 && ms <= mostMs);
  }
  link.stop();
  expect(vi.getTimerCount()).toBe(0);
});

it('gives up a link on which the relay has fallen silent', async () => {
  const { address, stop } = await startTestRelay();
  onTestFinished(stop);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const onAlive = () => vi.advanceTimersByTime(3 * HEARTBEAT_MS);
  const { signal } = new AbortController();
  expect(await holdLink({ address, tls, signal, onAlive })).toBe('dropped');
});

it("says so where the developer's relay is not set", async () => {
  const profile = { get: () => ({ route: 'relay', routeUrl: null }) };
  const remote = createRemoteService({ profile }, tls, {});
  expect(remote.status()).toMatchObject({ developerRelayUrl: null, reason: 'relayNotSet' });
  await expect(remote.choose({ role: 'owner' }, { route: 'relay' }, true)).rejects.toMatchObject({
    code: 'RELAY_NOT_SET',
  });
});

it('takes only the home listener for home, though all three are reached from one address', async () => {
  const home = await listen({ tls, host: '127.0.0.1', port: 0 }, (api) => {
    api.get('/where', async ({ atHome }) => atHome);
  });
  const [relayed, tunnel] = [home.createRelayServer(), home.createTunnelServer()];
  onTestFinished(() => Promise.all([home, relayed, tunnel].map((server) => server.close())));
  for (const server of [relayed, tunnel]) await once(server.listen(0, '127.0.0.1'), 'listening');
  const replies = await Promise.all([
    throughRelay(home.port, deviceId).call('/where'),
    throughRelay(relayed.address().port, deviceId).call('/where'),
    fetch(`http://127.0.0.1:${tunnel.address().port}${API_PREFIX}/where`),
  ]);
  expect(await Promise.all(replies.map((reply) => reply.json()))).toEqual([true, false, false]);
});
