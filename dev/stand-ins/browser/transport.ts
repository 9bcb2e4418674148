import type { Transport } from '@hearthroll/client';
import { FORWARD_PREFIX, urlWithHeaders } from '../../preview/protocol';
import { throughPreview } from './exchange';
import { askPhone, failingAs } from './phone-state';

/** Goes through the preview's forwarder, as a phone goes through its own. */
export const transport: Transport = {
  readPin: ({ host, port }, signal) =>
    askPhone(`/pin?host=${encodeURIComponent(host)}&port=${port}`, 'DEVICE_UNREACHABLE', {
      signal,
    }),

  async connect({ host, port }, certSha256, serverName) {
    const trust = serverName ? `${certSha256}@${serverName}` : certSha256;
    return [location.origin + FORWARD_PREFIX, encodeURIComponent(host), port, trust].join('/');
  },

  request: ({ url, ...init }) =>
    failingAs('DEVICE_UNREACHABLE', init.signal, async () => {
      const response = await fetch(throughPreview(url), {
        ...init,
        cache: 'no-store',
        redirect: 'error',
      });
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: await response.text(),
      };
    }),

  openSocket({ url, headers }, handlers) {
    const resource = { url: throughPreview(url), headers };
    const socket = new WebSocket(urlWithHeaders(resource).replace(/^http/, 'ws'));
    socket.onmessage = ({ data }) => handlers.onMessage(data as string);
    socket.onclose = () => handlers.onClose();
    return () => socket.close();
  },
};
