import type { NetworkKind } from '@hearthroll/client';
import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { NativeHearthroll } from '../../specs/NativeHearthroll';
import { callNative } from './faults';
import type { NetworkMonitor } from './types';

// By default it polls a Google address. Whether the internet answers is nothing to a home device.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A hotspot, or any Wi-Fi that the system counts as metered, costs mobile data. */
async function kindOf(state: NetInfoState): Promise<NetworkKind> {
  if (!state.isConnected) return 'none';
  const isMetered =
    state.type === NetInfoStateType.cellular ||
    state.details?.isConnectionExpensive ||
    (Platform.OS === 'ios' && (await NativeHearthroll.isNetworkMetered?.()));
  return isMetered ? 'cellular' : 'wifi';
}

export const network: NetworkMonitor = {
  // What netinfo remembers may be from before the app was suspended.
  current: () => callNative('INTERNAL', async () => kindOf(await NetInfo.refresh())),

  onChange(listener) {
    const inTurn = pLimit(1);
    let isListening = true;
    let last: string | undefined;

    async function tell(state: NetInfoState) {
      const kind = await kindOf(state);
      // Another Wi-Fi is a change, since the device may be there. Another signal strength is not.
      const address = state.type === NetInfoStateType.wifi ? state.details.ipAddress : null;
      const now = `${kind} ${address}`;
      if (now === last || !isListening) return;
      last = now;
      listener(kind);
    }

    const unsubscribe = NetInfo.addEventListener((state) => void inTurn(tell, state).catch(noop));
    return () => {
      isListening = false;
      unsubscribe();
    };
  },
};
