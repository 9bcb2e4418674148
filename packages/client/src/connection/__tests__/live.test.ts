import { EVENT_HEARTBEAT_MS } from '@hearthroll/contracts';
import { expect, test, vi } from 'vitest';
import { refusal, scriptedSession } from './scripted-session';

const HEARTBEAT = JSON.stringify({ type: 'connection.alive', payload: {} });

async function listening() {
  const scripted = scriptedSession();
  const stop = scripted.session.listen();
  await vi.advanceTimersByTimeAsync(0);
  return { ...scripted, stop, connection: () => scripted.session.live.getState().connection };
}

test('heartbeats keep a socket, and silence replaces it', async () => {
  const { sockets, connection } = await listening();
  for (let beat = 0; beat < 5; beat += 1) {
    sockets[0].onMessage(HEARTBEAT);
    await vi.advanceTimersByTimeAsync(EVENT_HEARTBEAT_MS);
  }
  expect([connection(), sockets.length]).toEqual(['online', 1]);

  await vi.advanceTimersByTimeAsync(1.5 * EVENT_HEARTBEAT_MS + 1000);
  expect([connection(), sockets.length]).toEqual(['offline', 2]);
  expect(sockets[0].close).toHaveBeenCalled();

  sockets[0].onMessage(HEARTBEAT);
  expect(connection()).toBe('offline');
  sockets[1].onMessage('{"type":"from.the.future"}');
  expect(connection()).toBe('online');
});

test('waits grow to a limit, and reconnect skips them', async () => {
  const { sockets, session } = await listening();
  const waitsMs = [];
  for (let failure = 0; failure < 10; failure += 1) {
    const closedAtMs = Date.now();
    sockets.at(-1).onClose();
    await vi.advanceTimersToNextTimerAsync();
    waitsMs.push(Date.now() - closedAtMs);
  }
  expect(waitsMs[0]).toBeLessThanOrEqual(500);
  expect(waitsMs[9]).toBeGreaterThanOrEqual(7500);
  expect(Math.max(...waitsMs)).toBeLessThanOrEqual(15_000);

  sockets.at(-1).onClose();
  session.reconnect();
  await vi.advanceTimersByTimeAsync(0);
  expect(sockets).toHaveLength(12);
});

test('listeners share one socket, which closes with the last of them', async () => {
  const { sockets, session, stop } = await listening();
  const stopSecond = session.listen();
  stop();
  stop();
  expect(sockets[0].close).not.toHaveBeenCalled();
  stopSecond();
  expect(sockets[0].close).toHaveBeenCalledOnce();
  expect([sockets.length, vi.getTimerCount()]).toEqual([1, 0]);
});

test('a refused socket finds out that the phone was removed', async () => {
  const { sockets, request, onRevoked } = await listening();
  request.mockResolvedValue(refusal('PHONE_KEY_INVALID'));
  sockets[0].onClose();
  await vi.advanceTimersByTimeAsync(0);
  expect(onRevoked).toHaveBeenCalledWith('PHONE_KEY_INVALID');
});
