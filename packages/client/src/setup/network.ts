/** Getting a device onto the phone's network, and hearing from it there. */
import { HearthrollError, HOME_PROBE_TIMEOUT_MS, type WifiDetails } from '@hearthroll/contracts';
import { delay, isEqual, noop } from 'es-toolkit';
import { parseAddress } from '../connection/address';
import { withDeadline } from '../connection/deadline';
import type { DeviceAddress } from '../ports';
import { alreadySetUp, greet, linkLost } from './carriers';
import type { Conversation } from './conversation';
import type { SetupPorts, SetupTarget } from './types';

const REACH_TRIES = 4;
const GREET_AGAIN_MS = 500;

interface Place {
  id: string;
  address: DeviceAddress;
}

export type SetupNetwork = ReturnType<typeof createSetupNetwork>;

export function createSetupNetwork({ transport }: SetupPorts, target: SetupTarget) {
  let joined: WifiDetails | undefined;

  const greetingAt = (place: Place) =>
    withDeadline({ timeoutMs: HOME_PROBE_TIMEOUT_MS }, (signal) =>
      greet(transport, place, signal),
    ).catch(noop);

  return {
    /** Resolves to an address at which this phone reaches the device. */
    async join({ ask, device }: Conversation, wifi: WifiDetails | null): Promise<DeviceAddress> {
      if (device.isSetUp) throw alreadySetUp();
      if (wifi && !(isEqual(wifi, joined) && device.addresses.length > 0)) {
        await ask('joinWifi', wifi);
        joined = wifi;
      }
      const typed = 'address' in target ? [parseAddress(target.address)] : [];
      for (let tries = 0; tries < REACH_TRIES; tries += 1) {
        for (const address of [...typed, ...(await ask('describe', {})).addresses]) {
          if (await greetingAt({ id: device.id, address })) return address;
        }
        await delay(GREET_AGAIN_MS);
      }
      throw new HearthrollError('PHONE_ON_OTHER_NETWORK', 'The device is not on this network.');
    },

    /** A device that is starting for its family is silent for a while, and then set up. */
    hasStarted: (ids: string[], address: DeviceAddress, timeoutMs: number, signal?: AbortSignal) =>
      withDeadline({ timeoutMs, signal, timeoutError: linkLost }, async (inTime) => {
        while (!inTime.aborted) {
          for (const id of ids) {
            await delay(GREET_AGAIN_MS);
            const greeting = await greetingAt({ id, address });
            if (greeting) return greeting.isSetUp;
          }
        }
        return false;
      }),
  };
}
