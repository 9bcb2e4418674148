import type { NetworkKind } from '@hearthroll/client';
import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import { callNative } from './faults';
import type { NetworkMonitor } from './types';

// By default it polls a Google address. Whether the internet answers is nothing to a home device.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A hotspot, or any Wi-Fi that the system counts as metered, costs mobile data. */
function kindOf(state: NetInfoState): NetworkKind {
  if (!state.isConnected) return 'none';
  const isMetered =
    state.type === NetInfoStateType.cellular || state.details?.isConnectionExpensive;
  return isMetered ? 'cellular' : 'wifi';
}

export const network: NetworkMonitor = {
  // What netinfo remembers may be from before the app was suspended.
  current: () => callNative('INTERNAL', async () => kindOf(await NetInfo.refresh())),

  onChange(listener) {
    let last: string | undefined;
    return NetInfo.addEventListener((state) => {
      // Another Wi-Fi is a change, since the device may be there. Another signal strength is not.
      const address = state.type === NetInfoStateType.wifi ? state.details.ipAddress : null;
      const now = `${kindOf(state)} ${address}`;
      if (now === last) return;
      last = now;
      listener(kindOf(state));
    });
  },
};
