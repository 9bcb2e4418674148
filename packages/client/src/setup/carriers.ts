/** The two ways in which setup's packets reach a device. */
import {
  API_PREFIX,
  createFrameJoiner,
  deviceGreetingSchema,
  deviceIdOfPin,
  hasErrorCode,
  HearthrollError,
  setupEnvelopeSchema,
  splitIntoFrames,
} from '@hearthroll/contracts';
import { base64 } from '@scure/base';
import { asyncNoop, delay } from 'es-toolkit';
import { stopIfAborted } from '../connection/deadline';
import { readReply } from '../connection/replies';
import { sendRequest, urlOn } from '../connection/request';
import type { DeviceAddress, Transport } from '../ports';
import type { PhoneRadio } from './types';

const READ_AGAIN_MS = 150;

export interface Carrier {
  exchange(packet: Uint8Array, signal: AbortSignal): Promise<Uint8Array>;
  close(): Promise<void>;
}

export const linkLost = () =>
  new HearthrollError('SETUP_LINK_LOST', 'The connection to the device was lost.');
export const alreadySetUp = () =>
  new HearthrollError('ALREADY_SET_UP', 'This device has an owner.');

/** Gives back a failure after which the last step may have worked, and throws any other. */
export function mayHideSuccess(error: unknown): HearthrollError {
  if (hasErrorCode(error, 'SETUP_LINK_LOST', 'DEVICE_UNREACHABLE', 'ALREADY_SET_UP')) return error;
  throw error;
}

export async function byBluetooth(radio: PhoneRadio, radioId: string): Promise<Carrier> {
  await radio.ready();
  const link = await radio.connect(radioId);
  return {
    async exchange(packet, signal) {
      for (const frame of splitIntoFrames(packet, link.mtu)) {
        stopIfAborted(signal);
        await link.write(frame);
      }
      const join = createFrameJoiner();
      for (;;) {
        stopIfAborted(signal);
        const frame = await link.read();
        const answer = frame.length > 0 ? join(frame) : await delay(READ_AGAIN_MS);
        if (answer === 'broken') throw linkLost();
        if (typeof answer === 'object') return answer;
      }
    },
    close: () => link.close(),
  };
}

export async function greet(
  transport: Transport,
  device: { id: string; address: DeviceAddress },
  signal: AbortSignal,
) {
  const url = await urlOn(transport, device, `${API_PREFIX}/hello`);
  const reply = await sendRequest(transport, 'GET', { url, headers: {} }, { signal });
  return readReply(deviceGreetingSchema, reply);
}

/** Nothing vouches for this certificate yet: the setup code alone protects the packets. */
export async function byAddress(
  transport: Transport,
  address: DeviceAddress,
  firstSignal: AbortSignal,
): Promise<Carrier> {
  const device = { id: deviceIdOfPin(await transport.readPin(address, firstSignal)), address };
  if ((await greet(transport, device, firstSignal)).isSetUp) throw alreadySetUp();
  return {
    async exchange(packet, signal) {
      const to = { url: await urlOn(transport, device, `${API_PREFIX}/setup`), headers: {} };
      const json = JSON.stringify({ packet: base64.encode(packet) });
      const reply = await sendRequest(transport, 'POST', to, { json, signal });
      return base64.decode(readReply(setupEnvelopeSchema, reply).packet);
    },
    close: asyncNoop,
  };
}
