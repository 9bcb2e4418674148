import {
  beginHandshake,
  errorBodySchema,
  HearthrollError,
  kindOfPacket,
  readRefusalPacket,
  setupCalls,
  setupCodeSchema,
  type SetupCall,
  type SetupReply,
  type SetupRequest,
} from '@hearthroll/contracts';
import { attempt, noop } from 'es-toolkit';
import { z } from 'zod';
import { parseAddress } from '../connection/address';
import { withDeadline } from '../connection/deadline';
import { byAddress, byBluetooth, linkLost, type Carrier } from './carriers';
import type { SetupPorts, SetupTarget } from './types';

const CONNECT_TIMEOUT_MS = 20_000;
/** Any call may have to wait for disks that an earlier attempt began to format. */
const CALL_TIMEOUT_MS = 10 * 60_000;

const answerSchema = z.object({
  reply: z.unknown().optional(),
  refusal: errorBodySchema.optional(),
});

export interface Conversation {
  device: SetupReply<'describe'>;
  ask: <Call extends SetupCall>(
    call: Call,
    request: SetupRequest<Call>,
  ) => Promise<SetupReply<Call>>;
}

async function begin(carrier: Carrier, code: string, signal?: AbortSignal): Promise<Conversation> {
  const exchange = (packet: Uint8Array, timeoutMs: number) =>
    withDeadline({ timeoutMs, signal, timeoutError: linkLost }, (inTime) =>
      carrier.exchange(packet, inTime),
    );
  const handshake = beginHandshake('phone', code);
  const theirHello = await exchange(handshake.hello, CONNECT_TIMEOUT_MS);
  const [, channel] = attempt(() => handshake.complete(theirHello));
  if (!channel) throw linkLost();

  const ask: Conversation['ask'] = async (call, request) => {
    const packet = await exchange(channel.seal({ call, request }), CALL_TIMEOUT_MS);
    const isSealed = kindOfPacket(packet) === 'sealed';
    const [, answer] = attempt(() =>
      answerSchema.parse(isSealed ? channel.open(packet) : readRefusalPacket(packet)),
    );
    const refusal = answer?.refusal;
    if (refusal) throw new HearthrollError(refusal.code, refusal.message, refusal.params);
    if (!answer || !isSealed) throw linkLost();
    return setupCalls[call].reply.parse(answer.reply) as SetupReply<typeof call>;
  };
  // This answer shows that the device knows the code too, before it is told any secret.
  return { ask, device: await ask('describe', {}) };
}

/** The phone's end of the exchange. Each has fresh keys, and its link closes after `work`. */
export async function converse<Result>(
  { radio, transport }: Pick<SetupPorts, 'radio' | 'transport'>,
  target: SetupTarget,
  work: (conversation: Conversation) => Result | Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const code = setupCodeSchema.safeParse(target.code).data;
  if (!code) throw new HearthrollError('SETUP_CODE_WRONG', 'A setup code has 16 characters.');
  const deadline = { timeoutMs: CONNECT_TIMEOUT_MS, signal, timeoutError: linkLost };
  const carrier = await withDeadline(deadline, async (inTime) => {
    const opened = await ('radioId' in target
      ? byBluetooth(radio, target.radioId)
      : byAddress(transport, parseAddress(target.address), inTime));
    if (inTime.aborted) await opened.close();
    return opened;
  });
  try {
    return await work(await begin(carrier, code, signal));
  } finally {
    await carrier.close().catch(noop);
  }
}
