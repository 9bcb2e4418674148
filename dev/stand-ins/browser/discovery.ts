import type { Discovery } from '@hearthroll/client';
import { phoneState } from './phone-state';

/** A browser hears no mDNS, so the preview's server says which devices are at home. */
export const discovery: Discovery = {
  async scan(onFound, signal) {
    if (signal.aborted) return;
    function listen() {
      const { wifi, awayFromHome, localNetworkDenied, announced = [] } = phoneState.getState();
      if (wifi && !awayFromHome && !localNetworkDenied) announced.forEach((one) => onFound(one));
    }
    const stopped = new Promise((resolve) => signal.addEventListener('abort', resolve));
    const unsubscribe = phoneState.subscribe(listen);
    listen();
    await stopped;
    unsubscribe();
  },

  requestAccess: async () => !phoneState.getState().localNetworkDenied,
};
