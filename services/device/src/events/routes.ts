import { type DeviceEvent, EVENT_HEARTBEAT_MS } from '@hearthroll/contracts';
import type { Api } from '../http/api';
import type { EventService } from './service';

export function eventRoutes(api: Api, events: EventService): void {
  api.get('/events', { websocket: true }, (socket, { caller }) => {
    const send = (event: DeviceEvent) => socket.send(JSON.stringify(event));
    const unsubscribe = events.subscribe(caller, { send, drop: () => socket.terminate() });

    // A phone's script cannot see pings, so it gets a message too.
    let answered = true;
    const heartbeat = setInterval(() => {
      if (!answered) return socket.terminate();
      answered = false;
      socket.ping();
      send({ type: 'connection.alive', payload: {} });
    }, EVENT_HEARTBEAT_MS);

    socket.on('pong', () => (answered = true));
    socket.on('close', () => {
      clearInterval(heartbeat);
      unsubscribe();
    });
  });
}
