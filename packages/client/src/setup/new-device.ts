import {
  hasErrorCode,
  ownerDetailsSchema,
  signInEmail,
  type OwnerDetails,
  type SetupDisk,
  type WifiDetails,
} from '@hearthroll/contracts';
import { isEqual, noop, retry } from 'es-toolkit';
import { callCloud } from '../cloud';
import type { DeviceAddress } from '../ports';
import { signInSecret } from '../session/sign-in-secret';
import type { FoundDevice } from '../session/types';
import { alreadySetUp, linkLost, mayHideSuccess } from './carriers';
import { converse, type Conversation } from './conversation';
import { createSetupNetwork } from './network';
import { createRestore } from './restore';
import type { RunOptions, SetupPorts, SetupTarget } from './types';

const CLAIM_RETRIES = 2;
/** Each waits a second longer than the last: about a minute in all. */
const CLOCK_RETRIES = 10;
const START_TIMEOUT_MS = 90_000;

export const SETUP_STEPS = [
  'joiningWifi',
  'checkingDisks',
  'buildingMirror',
  'makingAccount',
] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export interface SetupPlan {
  /** Null for a device that is on the network already. */
  wifi: WifiDetails | null;
  owner: OwnerDetails;
  /** The disks whose contents the owner has agreed to lose. */
  confirmed: SetupDisk[];
}

/** The owner can sign in now. */
interface ReadyDevice {
  device: FoundDevice & { address: DeviceAddress };
  owner: OwnerDetails;
}
export type SetupOutcome = ReadyDevice | { toErase: SetupDisk[] };

export type NewDevice = Awaited<ReturnType<typeof meetNewDevice>>;

/** Checks the setup code with an unconfigured device, and gives the ways to set it up. */
export async function meetNewDevice(ports: SetupPorts, target: SetupTarget) {
  const { id, addresses, disks } = await converse(ports, target, async ({ ask, device }) => {
    if (device.isSetUp) throw alreadySetUp();
    return { ...device, ...(await ask('findUsedDisks', {})) };
  });
  const network = createSetupNetwork(ports, target);
  /** What the device was last told to finish with. It may have, whether or not it said so. */
  let offered: ReadyDevice | undefined;

  async function takeSteps(
    conversation: Conversation,
    { wifi, confirmed, ...plan }: SetupPlan,
    { onStep = noop, signal }: RunOptions<SetupStep>,
  ): Promise<SetupOutcome> {
    const { ask } = conversation;
    const owner = ownerDetailsSchema.parse(plan.owner);
    const address = await network.join(conversation, wifi);

    onStep('checkingDisks');
    const { toErase } = await ask('checkDisks', {});
    const isConfirmed = (disk: SetupDisk) => confirmed.some((agreed) => isEqual(agreed, disk));
    if (!toErase.every(isConfirmed)) return { toErase };

    onStep('buildingMirror');
    await ask('buildMirror', { confirmed });

    // Firebase goes first: a claimed device whose owner cannot sign in would be of no use.
    onStep('makingAccount');
    const { username, password } = owner;
    const secret = await signInSecret(
      ports.pbkdf2.bind(ports),
      signInEmail(username, id),
      password,
    );
    async function claim() {
      const { ticket } = await ask('issueTicket', { username });
      await callCloud(ports, 'claimDevice', { ticket, secret }, signal);
    }
    // The first call may spend its time waking the function.
    const shouldRetry = (error: unknown) => hasErrorCode(error, 'SIGN_IN_TIMEOUT');
    // A board keeps no time in its box. Until the network has told it, its tickets are expired.
    await retry(() => retry(claim, { retries: CLAIM_RETRIES, shouldRetry }), {
      retries: CLOCK_RETRIES,
      delay: (attempt) => (attempt + 1) * 1000,
      shouldRetry: (error) => hasErrorCode(error, 'TICKET_INVALID'),
    });
    offered = { device: { id, name: owner.deviceName, address }, owner };
    await ask('finish', owner);
    return offered;
  }

  return {
    /** By cable, or from an earlier attempt. It then needs no Wi-Fi details. */
    isOnNetwork: 'address' in target || addresses.length > 0,

    /** Those that another Hearthroll has used, from which that one can be restored. */
    usedDisks: disks,
    ...createRestore(ports, target, network, id),

    checkOwner: (owner: OwnerDetails) =>
      converse(ports, target, ({ ask }) => ask('checkOwner', owner)),

    /** Run it again after any failure, and once the owner has confirmed the disks `toErase`. */
    async run(plan: SetupPlan, options: RunOptions<SetupStep> = {}): Promise<SetupOutcome> {
      const { signal } = options;
      options.onStep?.('joiningWifi');
      let failure = linkLost();
      try {
        const steps = (conversation: Conversation) => takeSteps(conversation, plan, options);
        const outcome = await converse(ports, target, steps, signal);
        if ('toErase' in outcome) return outcome;
      } catch (error) {
        failure = mayHideSuccess(error);
      }
      if (!offered) throw failure;
      if (await network.hasStarted([id], offered.device.address, START_TIMEOUT_MS, signal))
        return offered;
      throw failure;
    },
  };
}
