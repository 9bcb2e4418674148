import { setTimeout as delay } from 'node:timers/promises';
import { createFrameJoiner, splitIntoFrames } from '@hearthroll/contracts';
import { noop, once } from 'es-toolkit';
import type { Log } from '../log';
import type { Advertisement, Radio, RadioHandlers } from './board';
import type { Responder } from './responder';

const RADIO_RETRY_MS = 10_000;
const NOTHING = new Uint8Array();

/** One phone's latest packet, and what it has yet to read of the answer. */
interface Turn {
  join: ReturnType<typeof createFrameJoiner>;
  isHeard?: boolean;
  answer?: Uint8Array;
  unread?: Uint8Array[];
}

function carryFrames(respond: Responder): RadioHandlers {
  const turns = new Map<string, Turn>();
  return {
    onWrite(central, frame) {
      const latest = turns.get(central);
      const turn = latest && !latest.isHeard ? latest : { join: createFrameJoiner() };
      turns.set(central, turn);
      const packet = turn.join(frame);
      if (packet === 'incomplete') return;
      turn.isHeard = true;
      void respond(packet === 'broken' ? NOTHING : packet).then((answer) => (turn.answer = answer));
    },
    onRead(central, mtu) {
      const turn = turns.get(central);
      if (!turn?.answer) return NOTHING;
      turn.unread ??= splitIntoFrames(turn.answer, mtu);
      return turn.unread.shift() ?? NOTHING;
    },
    onDisconnect: (central) => void turns.delete(central),
  };
}

/** Gives the way to stop. Bluetooth may come up late, or never: the device runs without it. */
export function serveBluetooth(
  radio: Radio,
  advertisement: Advertisement,
  respond: Responder,
  log: Log,
) {
  const stopping = new AbortController();
  const report = once((error: unknown) => log.fault('Bluetooth is not available', error));

  async function keepTrying() {
    const { signal } = stopping;
    while (!signal.aborted) {
      const stop = await radio.serve(advertisement, carryFrames(respond)).catch(report);
      if (stop) return stop;
      await delay(RADIO_RETRY_MS, undefined, { signal }).catch(noop);
    }
  }

  const serving = keepTrying();
  return async () => {
    stopping.abort();
    await (await serving)?.().catch(report);
  };
}
