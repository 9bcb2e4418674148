import { setTimeout as sleep } from 'node:timers/promises';
import type { StoreApi } from 'zustand/vanilla';
import { networkOf, SLOW_BYTES_PER_MS, type Conditions } from '../protocol';

/** `dropped` closes every connection; `badGateway` answers everything with an HTML 502. */
export type LinkFault = 'dropped' | 'badGateway';

/** `outside` is a relay or a tunnel, which a phone away from home still reaches. */
export type Destination = 'home' | 'outside';

export type Link = ReturnType<typeof createLink>;

/** The way from the stand-in phone to the device, and everything that can go wrong on it. */
export function createLink(conditions: Pick<StoreApi<Conditions>, 'getState' | 'subscribe'>) {
  const inFlight = new Map<{ destroy(): void }, Destination>();
  let fault: LinkFault | null = null;
  let maxBodyBytes = Infinity;
  let uploadedBytes = 0;
  let hold: { atBytes: number; onReached(): void; released: Promise<void> } | null = null;

  function currentFault(to: Destination): LinkFault | null {
    const now = conditions.getState();
    return (now.awayFromHome && to === 'home') || networkOf(now) === 'none' ? 'dropped' : fault;
  }

  function cutIfDown() {
    for (const [transfer, to] of inFlight) if (currentFault(to)) transfer.destroy();
  }
  conditions.subscribe(cutIfDown);

  return {
    fault: currentFault,
    setFault(next: LinkFault | null) {
      fault = next;
      cutIfDown();
    },

    maxBodyBytes: () => maxBodyBytes,
    /** Larger bodies get an HTML 413, as from a proxy. */
    limitBodies(maxBytes: number) {
      maxBodyBytes = maxBytes;
    },

    /** How many bytes of photos and videos have passed. */
    uploadedBytes: () => uploadedBytes,

    /** Stalls uploads once `bytes` more have passed, and then gives the way to let them go on. */
    holdAfter(bytes: number): Promise<() => void> {
      return new Promise((resolve) => {
        let release: () => void;
        hold = {
          atBytes: uploadedBytes + bytes,
          released: new Promise((letGo) => (release = letGo)),
          onReached: () =>
            resolve(() => {
              hold = null;
              release();
            }),
        };
      });
    },

    /** Has a transfer cut if the link goes down before it closes. */
    carry(
      transfer: { destroy(): void; once(event: 'close', listener: () => void): void },
      to: Destination,
    ) {
      inFlight.set(transfer, to);
      transfer.once('close', () => inFlight.delete(transfer));
    },

    /** Passes an upload's body on: counted, and slowed or held when asked. */
    async *meter(body: AsyncIterable<Buffer>, isCut: () => boolean) {
      for await (let chunk of body) {
        if (conditions.getState().slowLink) await sleep(chunk.length / SLOW_BYTES_PER_MS);
        const held = hold;
        if (held && uploadedBytes + chunk.length >= held.atBytes) {
          const room = held.atBytes - uploadedBytes;
          uploadedBytes += room;
          yield chunk.subarray(0, room);
          chunk = chunk.subarray(room);
          held.onReached();
          await held.released;
        }
        if (isCut()) throw new Error('The link was cut.');
        uploadedBytes += chunk.length;
        yield chunk;
      }
    },
  };
}
