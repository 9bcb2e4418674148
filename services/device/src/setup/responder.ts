import {
  beginHandshake,
  channelIdOf,
  HearthrollError,
  kindOfPacket,
  MAX_WRONG_SETUP_CODES,
  refusalPacket,
  SETUP_BLOCK_MS,
  type SetupCall,
  setupCalls,
  type SetupChannel,
  type SetupReply,
  type SetupRequest,
} from '@hearthroll/contracts';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { Log } from '../log';

const MAX_CHANNELS = 16;

const messageSchema = z.object({
  call: z.enum(Object.keys(setupCalls) as SetupCall[]),
  request: z.unknown(),
});

export type SetupHandlers = {
  [Call in SetupCall]: (request: SetupRequest<Call>) => Promise<SetupReply<Call>>;
};

/** Answers one packet. It never rejects. */
export type Responder = (packet: Uint8Array) => Promise<Uint8Array>;

interface ResponderOptions {
  code: string;
  now: () => number;
  log: Log;
  handle<Call extends SetupCall>(call: Call, request: SetupRequest<Call>): Promise<unknown>;
}

const badRequest = () => new HearthrollError('BAD_REQUEST', 'That is not a setup message.');

/** The device's end of the exchange, for Bluetooth and the network alike. */
export function createResponder(options: ResponderOptions): Responder {
  const { code, now, log } = options;
  // Kept apart, so that a stranger's hellos cannot push out a phone that knows the code.
  let greeted: SetupChannel[] = [];
  let proven: SetupChannel[] = [];
  let wrongCodes = 0;
  let blockedAtMs = -Infinity;

  function refusalOf(error: unknown) {
    if (error instanceof HearthrollError) {
      return { code: error.code, message: error.message.slice(0, 200), params: error.params };
    }
    log.fault('A setup step failed', error);
    return { code: 'INTERNAL', message: 'Something went wrong during setup.', params: {} };
  }

  function greet(hello: Uint8Array): Uint8Array {
    const handshake = beginHandshake('device', code);
    const [, channel] = attempt(() => handshake.complete(hello));
    if (!channel) throw badRequest();
    greeted = [...greeted, channel].slice(-MAX_CHANNELS);
    return handshake.hello;
  }

  /** A channel's first message is its one guess at the code. */
  function openFirst(channel: SetupChannel, packet: Uint8Array): unknown {
    greeted = greeted.filter((other) => other !== channel);
    // A new board's clock may be set back at any moment.
    const waitMs = SETUP_BLOCK_MS - Math.abs(now() - blockedAtMs);
    if (waitMs > 0) {
      throw new HearthrollError('SETUP_BLOCKED', 'Too many wrong setup codes. Wait a minute.');
    }
    const [failure, message] = attempt(() => channel.open(packet));
    if (failure) {
      wrongCodes += 1;
      if (wrongCodes % MAX_WRONG_SETUP_CODES === 0) blockedAtMs = now();
      throw new HearthrollError('SETUP_CODE_WRONG', "That is not this device's setup code.");
    }
    wrongCodes = 0;
    proven = [...proven, channel].slice(-MAX_CHANNELS);
    return message;
  }

  async function carryOut(message: unknown) {
    const { data } = messageSchema.safeParse(message);
    const request = data && setupCalls[data.call].request.safeParse(data.request).data;
    if (!data || !request) throw badRequest();
    return { reply: await options.handle(data.call, request) };
  }

  async function answer(packet: Uint8Array): Promise<Uint8Array> {
    const kind = kindOfPacket(packet);
    if (kind === 'hello') return greet(packet);
    if (kind !== 'sealed') throw badRequest();
    const channel = [...proven, ...greeted].find(({ id }) => id === channelIdOf(packet));
    if (!channel) throw new HearthrollError('SETUP_LINK_LOST', 'Begin the exchange again.');
    const message = proven.includes(channel)
      ? attempt(() => channel.open(packet))[1]
      : openFirst(channel, packet);
    if (!message) throw badRequest();
    return channel.seal(await carryOut(message).catch((error) => ({ refusal: refusalOf(error) })));
  }

  return (packet) => answer(packet).catch((error) => refusalPacket(refusalOf(error)));
}
