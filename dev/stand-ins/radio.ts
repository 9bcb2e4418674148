/** A phone's radio without Bluetooth. It carries setup's real frames, at their smallest size. */
import { linkLost, type PhoneRadio } from '@hearthroll/client';
import { asyncNoop, delay, noop, randomInt } from 'es-toolkit';
import { z } from 'zod';

export const STAND_IN_MTU = 23;
const ADVERTISING_INTERVAL_MS = 300;

export const airRequestSchema = z.object({
  action: z.enum(['listen', 'connect', 'write', 'read', 'disconnect']),
  central: z.string().default(''),
  frame: z
    .array(z.int())
    .max(STAND_IN_MTU - 3)
    .default([]),
});

export interface AirReply {
  advertisement?: { name: string; uuid: string };
  frame?: number[];
}

/** Passes a request to a stand-in board. Null means that nothing answered. */
export type Air = (request: z.input<typeof airRequestSchema>) => Promise<AirReply | null>;

export function radioOver(air: Air, ready: PhoneRadio['ready'] = asyncNoop): PhoneRadio {
  return {
    ready,

    async scan(uuid, onFound, signal) {
      while (!signal.aborted) {
        const heard = (await air({ action: 'listen' }))?.advertisement;
        if (heard?.uuid === uuid && !signal.aborted) {
          onFound({ radioId: heard.name, name: heard.name, signalDbm: -randomInt(48, 56) });
        }
        await delay(ADVERTISING_INTERVAL_MS, { signal }).catch(noop);
      }
    },

    async connect() {
      const central = crypto.randomUUID();
      async function send(action: 'connect' | 'write' | 'read', frame: Iterable<number> = []) {
        const reply = await air({ action, central, frame: [...frame] });
        if (!reply) throw linkLost();
        return Uint8Array.from(reply.frame ?? []);
      }
      await send('connect');
      return {
        mtu: STAND_IN_MTU,
        write: (frame) => send('write', frame).then(noop),
        read: () => send('read'),
        close: () => air({ action: 'disconnect', central }).then(noop),
      };
    },
  };
}
