import {
  hasErrorCode,
  HearthrollError,
  HOME_PROBE_TIMEOUT_MS,
  ownerDetailsSchema,
  signInEmail,
  type OwnerDetails,
  type SetupDisk,
  type WifiDetails,
} from '@hearthroll/contracts';
import { delay, isEqual, noop, retry } from 'es-toolkit';
import { callCloud } from '../cloud';
import { parseAddress } from '../connection/address';
import { withDeadline } from '../connection/deadline';
import type { DeviceAddress } from '../ports';
import { signInSecret } from '../session/sign-in-secret';
import type { FoundDevice } from '../session/types';
import { alreadySetUp, greet, linkLost } from './carriers';
import { converse, type Conversation } from './conversation';
import type { SetupPorts, SetupTarget } from './types';

const REACH_TRIES = 4;
const CLAIM_RETRIES = 2;
const START_TIMEOUT_MS = 90_000;
const GREET_AGAIN_MS = 500;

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
export interface ReadyDevice {
  device: FoundDevice & { address: DeviceAddress };
  owner: OwnerDetails;
}
export type SetupOutcome = ReadyDevice | { toErase: SetupDisk[] };

interface RunOptions {
  onStep?: (step: SetupStep) => void;
  signal?: AbortSignal;
}

export type NewDevice = Awaited<ReturnType<typeof meetNewDevice>>;

/** Checks the setup code with an unconfigured device, and gives the ways to set it up. */
export async function meetNewDevice(ports: SetupPorts, target: SetupTarget) {
  const { id, isSetUp, addresses } = await converse(ports, target, ({ device }) => device);
  if (isSetUp) throw alreadySetUp();
  let joined: WifiDetails | undefined;
  /** What the device was last told to finish with. It may have, whether or not it said so. */
  let offered: ReadyDevice | undefined;

  const greetingAt = (address: DeviceAddress) =>
    withDeadline({ timeoutMs: HOME_PROBE_TIMEOUT_MS }, (signal) =>
      greet(ports.transport, { id, address }, signal),
    ).catch(noop);

  async function findOnNetwork({ ask }: Conversation): Promise<DeviceAddress> {
    const typed = 'address' in target ? [parseAddress(target.address)] : [];
    for (let tries = 0; tries < REACH_TRIES; tries += 1) {
      for (const address of [...typed, ...(await ask('describe', {})).addresses]) {
        if (await greetingAt(address)) return address;
      }
      await delay(GREET_AGAIN_MS);
    }
    throw new HearthrollError('PHONE_ON_OTHER_NETWORK', 'The device is not on this network.');
  }

  async function takeSteps(
    conversation: Conversation,
    { wifi, confirmed, ...plan }: SetupPlan,
    { onStep = noop, signal }: RunOptions,
  ): Promise<SetupOutcome> {
    const { ask, device } = conversation;
    const owner = ownerDetailsSchema.parse(plan.owner);
    if (device.isSetUp) throw alreadySetUp();
    if (wifi && !(isEqual(wifi, joined) && device.addresses.length > 0)) {
      await ask('joinWifi', wifi);
      joined = wifi;
    }
    const address = await findOnNetwork(conversation);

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
    await retry(claim, { retries: CLAIM_RETRIES, shouldRetry });
    offered = { device: { id, name: owner.deviceName, address }, owner };
    await ask('finish', owner);
    return offered;
  }

  /** A device that is starting for its owner is silent for a while, and then set up. */
  const hasStarted = ({ device }: ReadyDevice, signal?: AbortSignal) =>
    withDeadline(
      { timeoutMs: START_TIMEOUT_MS, signal, timeoutError: linkLost },
      async (inTime) => {
        while (!inTime.aborted) {
          await delay(GREET_AGAIN_MS);
          const greeting = await greetingAt(device.address);
          if (greeting) return greeting.isSetUp;
        }
        return false;
      },
    );

  return {
    /** By cable, or from an earlier attempt. It then needs no Wi-Fi details. */
    isOnNetwork: 'address' in target || addresses.length > 0,

    checkOwner: (owner: OwnerDetails) =>
      converse(ports, target, ({ ask }) => ask('checkOwner', owner)),

    /** Run it again after any failure, and once the owner has confirmed the disks `toErase`. */
    async run(plan: SetupPlan, options: RunOptions = {}): Promise<SetupOutcome> {
      const { signal } = options;
      options.onStep?.('joiningWifi');
      let failure = linkLost();
      try {
        const steps = (conversation: Conversation) => takeSteps(conversation, plan, options);
        const outcome = await converse(ports, target, steps, signal);
        if ('toErase' in outcome) return outcome;
      } catch (error) {
        if (!hasErrorCode(error, 'SETUP_LINK_LOST', 'DEVICE_UNREACHABLE', 'ALREADY_SET_UP')) {
          throw error;
        }
        failure = error;
      }
      if (offered && (await hasStarted(offered, signal))) return offered;
      throw failure;
    },
  };
}
