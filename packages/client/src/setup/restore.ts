import {
  HOUR_MS,
  type OwnerSecret,
  ownerSecretSchema,
  type WifiDetails,
} from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import type { DeviceAddress } from '../ports';
import type { FoundDevice } from '../session/types';
import { linkLost, mayHideSuccess } from './carriers';
import { converse, type Conversation } from './conversation';
import type { SetupNetwork } from './network';
import type { RunOptions, SetupPorts, SetupTarget } from './types';

/** The device answers nobody until it has read the whole catalog, which may be of a million photos. */
const RESTORE_TIMEOUT_MS = 3 * HOUR_MS;

export const RESTORE_STEPS = ['joiningWifi', 'checkingDisks', 'restoring'] as const;
export type RestoreStep = (typeof RESTORE_STEPS)[number];

export interface RestorePlan {
  /** Null for a device that is on the network already. */
  wifi: WifiDetails | null;
  secret: OwnerSecret;
}

export interface RestoredDevice {
  device: FoundDevice & { address: DeviceAddress };
  /** The owner's. */
  username: string;
  diskCount: number;
}

/** The ways to make the unconfigured device `newId` into the one whose disks it has. */
export function createRestore(
  ports: SetupPorts,
  target: SetupTarget,
  network: SetupNetwork,
  newId: string,
) {
  /** What the device was last told to become. It may have, whether or not it said so. */
  let offered: RestoredDevice | undefined;

  return {
    findUsedDisks: () =>
      converse(ports, target, async ({ ask }) => (await ask('findUsedDisks', {})).disks),

    checkSecret: (secret: OwnerSecret) =>
      converse(ports, target, ({ ask }) => ask('openUsedDisks', secret)),

    /** Run it again after any failure. */
    async restore(
      plan: RestorePlan,
      { onStep = noop, signal }: RunOptions<RestoreStep> = {},
    ): Promise<RestoredDevice> {
      const secret = ownerSecretSchema.parse(plan.secret);

      async function takeSteps(conversation: Conversation) {
        const address = await network.join(conversation, plan.wifi);
        onStep('checkingDisks');
        const { id, name, ...rest } = await conversation.ask('openUsedDisks', secret);
        offered = { device: { id, name, address }, ...rest };
        await conversation.ask('restore', secret);
      }

      onStep('joiningWifi');
      const failure = await converse(ports, target, takeSteps, signal).then(
        linkLost,
        mayHideSuccess,
      );
      if (!offered) throw failure;
      onStep('restoring');
      const { id, address } = offered.device;
      if (await network.hasStarted([id, newId], address, RESTORE_TIMEOUT_MS, signal))
        return offered;
      throw failure;
    },
  };
}
