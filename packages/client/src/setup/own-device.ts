import {
  HearthrollError,
  phonePassOf,
  phoneProofOf,
  type WifiDetails,
} from '@hearthroll/contracts';
import { createSessionStorage } from '../session/saved-session';
import { converse, type Conversation } from './conversation';
import type { SetupPorts, SetupTarget } from './types';

export type OwnDevice = Awaited<ReturnType<typeof meetOwnDevice>>;

/** Checks the setup code with the device that this phone is signed in to. */
export async function meetOwnDevice(ports: SetupPorts, target: SetupTarget) {
  const saved = await createSessionStorage(ports.secrets).load();
  if (!saved) throw new HearthrollError('SIGNED_OUT', 'Sign in first.');

  const assertOwn = ({ device }: Conversation) => {
    if (device.id === saved.device.id) return;
    throw new HearthrollError('DEVICE_MISMATCH', 'That is another home device.');
  };
  await converse(ports, target, assertOwn);

  // The device may have been stolen, so it gets nothing that unlocks or admits.
  const phoneProof = phoneProofOf(phonePassOf(saved.phoneKey));
  return {
    changeWifi: (wifi: WifiDetails) =>
      converse(ports, target, (conversation) => {
        assertOwn(conversation);
        return conversation.ask('changeWifi', { wifi, phoneProof });
      }),
  };
}
