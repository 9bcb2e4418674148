import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { deviceEventSchema } from '@hearthroll/contracts';
import { expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { PATIENTLY, useHome } from '../../__tests__/support';

const home = useHome();

function listen(headers) {
  const { host, port } = home.device.address;
  const socket = new WebSocket(`wss://${host}:${port}/api/v1/events`, {
    headers,
    rejectUnauthorized: false,
  });
  const events = [];
  socket.on('message', (text) => {
    const event = deviceEventSchema.parse(JSON.parse(text));
    if (event.type !== 'connection.alive') events.push(event);
  });
  return { socket, events };
}

test("a phone hears of its own account's changes, and of no other's", async () => {
  const member = await home.join('member');
  const [own, other] = [listen(home.api.headers), listen(member.headers)];
  await vi.waitFor(() => expect([...own.events, ...other.events]).toHaveLength(6), PATIENTLY);

  await home.api.add(randomBytes(100));
  const { epoch, change } = await home.api.get('/timeline');
  await vi.waitFor(() => {
    expect(own.events.slice(-2)).toEqual([
      { type: 'library.changed', payload: { epoch, change } },
      { type: 'tasks.changed', payload: { tasks: [] } },
    ]);
  }, PATIENTLY);
  expect(other.events).toHaveLength(3);
});

test('signing out closes the socket, and it cannot be opened again', async () => {
  const { socket } = listen(home.api.headers);
  await once(socket, 'message');
  await Promise.all([once(socket, 'close'), home.api.call('DELETE', '/phones/current')]);
  await expect(once(listen(home.api.headers).socket, 'open')).rejects.toThrow('401');
});
