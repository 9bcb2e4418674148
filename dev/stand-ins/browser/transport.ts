import type { Transport } from '@hearthroll/client';
import { FORWARD_PREFIX, urlWithHeaders } from '../../preview/protocol';
import { askPhone, failingAs } from './phone-state';

/** Goes through the preview's forwarder, as a phone goes through its own. */
export const transport: Transport = {
  readPin: ({ host, port }, signal) =>
    askPhone(`/pin?host=${encodeURIComponent(host)}&port=${port}`, 'DEVICE_UNREACHABLE', {
      signal,
    }),

  connect: async ({ host, port }, certSha256) =>
    [location.origin + FORWARD_PREFIX, encodeURIComponent(host), port, certSha256].join('/'),

  request: ({ url, ...init }) =>
    failingAs('DEVICE_UNREACHABLE', init.signal, async () => {
      const response = await fetch(url, { ...init, cache: 'no-store' });
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: await response.text(),
      };
    }),

  openSocket(resource, handlers) {
    const socket = new WebSocket(urlWithHeaders(resource).replace(/^http/, 'ws'));
    socket.onmessage = ({ data }) => handlers.onMessage(data as string);
    socket.onclose = () => handlers.onClose();
    return () => socket.close();
  },
};
