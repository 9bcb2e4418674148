import {
  HearthrollError,
  phonePassOf,
  phoneProofOf,
  type WifiDetails,
} from '@hearthroll/contracts';
import { createSessionStorage } from '../session/saved-session';
import { converse } from './conversation';
import type { SetupPorts, SetupTarget } from './types';

/** Gives the signed-in owner's device new Wi-Fi details. It may be stolen, so it gets no key. */
export async function changeWifi(
  ports: SetupPorts,
  target: SetupTarget,
  wifi: WifiDetails,
): Promise<void> {
  const saved = await createSessionStorage(ports.secrets).load();
  if (!saved) throw new HearthrollError('SIGNED_OUT', 'Sign in first.');
  await converse(ports, target, ({ device, ask }) => {
    if (device.id !== saved.device.id) {
      throw new HearthrollError('DEVICE_MISMATCH', 'That is another home device.');
    }
    return ask('changeWifi', { wifi, phoneProof: phoneProofOf(phonePassOf(saved.phoneKey)) });
  });
}
