import {
  API_PREFIX,
  deviceGreetingSchema,
  deviceIdOfPin,
  HearthrollError,
  SIGN_IN_TIMEOUT_MS,
} from '@hearthroll/contracts';
import type { Transport } from '../ports';
import type { FoundDevice } from '../session/types';
import { formatAddress, parseAddress } from './address';
import { withDeadline } from './deadline';
import { errorOfReply, parseJson } from './replies';
import { sendRequest, urlOn } from './request';

/** The id comes from the certificate, so nothing can claim another device's. */
export async function findDevice(transport: Transport, typed: string): Promise<FoundDevice> {
  const address = parseAddress(typed);
  return withDeadline({ timeoutMs: SIGN_IN_TIMEOUT_MS }, async (signal) => {
    const id = deviceIdOfPin(await transport.readPin(address, signal));
    const url = await urlOn(transport, { id, address }, `${API_PREFIX}/hello`);
    const reply = await sendRequest(transport, 'GET', { url, headers: {} }, { signal });

    const greeting = parseJson(deviceGreetingSchema, reply.body);
    const subject = `What answers at ${formatAddress(address)}`;
    if (!greeting) {
      const error = errorOfReply(reply);
      if (error.code !== 'UNEXPECTED_REPLY') throw error;
      throw new HearthrollError('NOT_A_DEVICE', `${subject} is not a Hearthroll device.`);
    }
    if (greeting.id !== id) {
      throw new HearthrollError('DEVICE_MISMATCH', `${subject} is not the device it claims to be.`);
    }
    return { id, name: greeting.name, address };
  });
}
