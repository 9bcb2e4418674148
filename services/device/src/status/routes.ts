import {
  deviceGreetingSchema,
  type HomeDevice,
  homeDeviceSchema,
  PROTOCOL_VERSION,
  taskListSchema,
  formatAddress,
} from '@hearthroll/contracts';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { reachedAt } from '../http/reached-at';
import { SERVER_VERSION } from '../version';
import type { Tasks } from './tasks';

/** The address at which this connection reached the home listener. */
function localAddressOf(request: FastifyRequest): string | null {
  const [host, port] = [reachedAt(request), request.socket.localPort];
  return host && port ? formatAddress({ host, port }) : null;
}

export function statusRoutes(api: Api, { deviceId: id, profile, mirror }: Context, work: Tasks) {
  api.get(
    '/hello',
    {
      config: { admits: 'anyone' },
      schema: { summary: "The device's id and name", response: { 200: deviceGreetingSchema } },
    },
    async ({ atHome }) => ({
      id,
      // Through a tunnel, anyone on the internet can ask.
      name: atHome ? profile.get().name : '',
      protocolVersion: PROTOCOL_VERSION,
      isSetUp: true,
    }),
  );

  api.get(
    '/device',
    { schema: { summary: 'The device and its disks', response: { 200: homeDeviceSchema } } },
    async (request): Promise<HomeDevice> => ({
      id,
      ...profile.get(),
      localAddress: localAddressOf(request),
      serverVersion: SERVER_VERSION,
      editingSupported: true,
      diskStates: await mirror.states(),
    }),
  );

  api.get(
    '/tasks',
    {
      schema: { summary: "The device's work for this account", response: { 200: taskListSchema } },
    },
    async ({ caller }) => ({ tasks: await work.tasksOf(caller) }),
  );
}
