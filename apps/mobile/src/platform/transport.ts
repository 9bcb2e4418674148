import {
  cancelled,
  formatAddress,
  type DeviceAddress,
  type HttpHeaders,
  type Transport,
} from '@hearthroll/client';
import { once } from 'es-toolkit';
import pLimit from 'p-limit';
import { NativeHearthroll } from '../../specs/NativeHearthroll';
import { callNative } from './faults';
import { runJob } from './native-job';

/** React Native's WebSocket takes headers, which the DOM's types do not know. */
type SocketClass = new (url: string, protocols: null, more: { headers: HttpHeaders }) => WebSocket;

const localPorts = new Map<string, number>();
const inTurn = pLimit(1);

/** A port that was lost while the app was suspended may be another app's by now. */
async function provenPort(address: DeviceAddress, pin: string, serverName: string | null) {
  const route = `${formatAddress(address)}/${pin}/${serverName}`;
  const known = localPorts.get(route);
  if (known && (await NativeHearthroll.checkForwarder(known))) return known;

  const port = await NativeHearthroll.openForwarder(address.host, address.port, pin, serverName);
  // The system may hand out a port that another route has lost.
  for (const [other, its] of localPorts) if (its === port) localPorts.delete(other);
  localPorts.set(route, port);
  return port;
}

export const transport: Transport = {
  readPin: ({ host, port }, signal) =>
    runJob(signal, (job) => NativeHearthroll.readPin(job, host, port)),

  async connect(address, certSha256, serverName) {
    const port = await callNative('DEVICE_UNREACHABLE', () =>
      inTurn(provenPort, address, certSha256.toLowerCase(), serverName ?? null),
    );
    return `http://127.0.0.1:${port}`;
  },

  request: ({ url, method, headers, body, signal }) =>
    callNative('DEVICE_UNREACHABLE', async () => {
      try {
        const response = await fetch(url, { method, headers, body, signal, credentials: 'omit' });
        const fields: HttpHeaders = {};
        response.headers.forEach((value, name) => (fields[name] = value));
        return { status: response.status, headers: fields, body: await response.text() };
      } catch (error) {
        throw signal.aborted ? cancelled() : error;
      }
    }),

  openSocket({ url, headers }, handlers) {
    const Socket = WebSocket as unknown as SocketClass;
    const socket = new Socket(url.replace(/^http/, 'ws'), null, { headers });
    socket.onmessage = ({ data }) => {
      if (typeof data === 'string') handlers.onMessage(data);
    };
    socket.onclose = once(() => handlers.onClose());
    return () => {
      socket.onmessage = null;
      // Android ignores a close that comes before the socket is open.
      socket.onopen = () => socket.close();
      socket.close();
    };
  },
};
