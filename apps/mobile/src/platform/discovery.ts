import type { Discovery } from '@hearthroll/client';
import { announcementSchema, MDNS_SERVICE_TYPE } from '@hearthroll/contracts';
import Zeroconf from 'react-native-zeroconf';
import { callNative } from './faults';

/** Each instance has a scan of its own, so scans can overlap. */
function withZeroconf<T>(work: (zeroconf: Zeroconf) => Promise<T>): Promise<T> {
  return callNative('DEVICE_UNREACHABLE', () => {
    const zeroconf = new Zeroconf();
    return work(zeroconf).finally(() => zeroconf.removeDeviceListeners());
  });
}

export const discovery: Discovery = {
  scan: (onFound, signal) =>
    withZeroconf(async (zeroconf) => {
      if (signal.aborted) return;
      zeroconf.on('resolved', ({ txt, addresses, port }) => {
        const { data } = announcementSchema.safeParse(txt);
        if (!data) return;
        const { id, name } = data;
        for (const host of addresses) onFound({ id, name, address: { host, port } });
      });
      await new Promise((resolve, reject) => {
        signal.addEventListener('abort', resolve);
        zeroconf.on('error', (error) => {
          // One service that cannot be resolved must not hide the others.
          if (!error.serviceName) reject(error);
        });
        zeroconf.scan({ type: MDNS_SERVICE_TYPE });
      }).finally(() => zeroconf.stop());
    }),

  requestAccess: () =>
    withZeroconf(
      async (zeroconf) =>
        (await zeroconf.checkLocalNetworkAccess({ type: MDNS_SERVICE_TYPE })) !== 'denied',
    ),
};
