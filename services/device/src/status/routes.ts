import { isIPv6, type Socket } from 'node:net';
import {
  deviceGreetingSchema,
  type HomeDevice,
  homeDeviceSchema,
  PROTOCOL_VERSION,
  taskListSchema,
} from '@hearthroll/contracts';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { SERVER_VERSION } from '../version';
import type { Tasks } from './tasks';

/** The address at which this connection reached the home listener. */
function localAddressOf({ localAddress, localPort }: Socket): string | null {
  const host = localAddress?.replace(/^::ffff:/, '');
  if (!host) return null;
  return `${isIPv6(host) ? `[${host}]` : host}:${localPort}`;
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
      localAddress: request.atHome ? localAddressOf(request.socket) : null,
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
