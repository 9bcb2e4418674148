import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { UPLOAD_BLOCK_BYTES } from '@hearthroll/contracts';
import { range } from 'es-toolkit';
import { makeJpeg } from '../testing/media-files';
import { FULL_WIDTH, type Ledger, type Photo } from './ledger';
import type { Phone } from './phone';

const REQUESTS_AT_ONCE = 3;
/** So that a round costs the same however many came before it. */
const MAX_PHOTOS = 24;
const LONGEST_PAUSE_MS = 30;

export const ACTIONS = ['upload', 'edit', 'delete', 'purge'] as const;
export type Action = (typeof ACTIONS)[number];

export interface Dice {
  (): number;
  pick<Item>(items: readonly Item[]): Item;
}

/** A person who keeps uploading, editing and deleting. */
export async function createWorkload(phone: Phone, ledger: Ledger, dice: Dice) {
  const picture = await makeJpeg({ width: FULL_WIDTH, height: 150 });
  const tookMs = { upload: 50, edit: 50, delete: 10, purge: 10 };
  const acknowledged = { upload: 0, edit: 0, delete: 0, purge: 0 };

  function newPhoto(): Photo {
    const outputLength = 16 + Math.floor(dice() * 15 * UPLOAD_BLOCK_BYTES);
    const filler = createHash('shake128', { outputLength }).update(String(dice())).digest();
    const photo = { bytes: Buffer.concat([picture, filler]), offset: 0, state: null };
    ledger.photos.add(photo);
    return photo;
  }

  /** Undefined if no photo lends itself to the action now. */
  function begin(action: Action): Promise<void> | undefined {
    if (action === 'upload') {
      if (ledger.photos.size >= MAX_PHOTOS) return undefined;
      const photo = newPhoto();
      return ledger.change(photo, { isDeleted: false, width: FULL_WIDTH }, () =>
        ledger.upload(photo),
      );
    }
    const free = [...ledger.photos].filter(
      ({ state, maybe, isRead }) =>
        maybe === undefined &&
        state?.isDeleted === (action === 'purge') &&
        (isRead || action !== 'edit'),
    );
    if (free.length <= (action === 'delete' ? MAX_PHOTOS / 4 : 0)) return undefined;
    const photo = dice.pick(free);
    if (action === 'edit') {
      const width = dice.pick(range(FULL_WIDTH / 2, FULL_WIDTH));
      const edit = { crop: { x: 0, y: 0, w: width / FULL_WIDTH, h: 1 } };
      const send = () =>
        phone.post(`/assets/${photo.assetId}/edits`, { edit, mode: 'replaceThis' });
      return ledger.change(photo, { isDeleted: false, width }, send);
    }
    const next = action === 'delete' && photo.state ? { ...photo.state, isDeleted: true } : null;
    return ledger.change(photo, next, () =>
      phone.post(`/assets/${action}`, { assetIds: [photo.assetId] }),
    );
  }

  // So that there is something to lose from the very first kill.
  await begin('upload');

  return {
    acknowledged,

    start() {
      let isOver = false;
      let onBegun: (action: Action) => void = () => {};

      async function keepGoing(): Promise<void> {
        while (!isOver) {
          const action = dice.pick(ACTIONS);
          if (action === 'edit') await ledger.learnWhichAreRead();
          const startMs = performance.now();
          const answer = begin(action);
          if (answer) {
            onBegun(action);
            await answer;
            tookMs[action] = performance.now() - startMs;
            acknowledged[action] += 1;
          }
          await sleep(dice() * LONGEST_PAUSE_MS);
        }
      }
      const lines = range(REQUESTS_AT_ONCE).map(keepGoing);
      const outcomes = Promise.allSettled(lines);

      return {
        /** Resolves at a random moment in one of the next few such requests. */
        async during(wanted: Action): Promise<void> {
          let toPass = dice.pick([1, 2, 3, 4]);
          const begun = new Promise<void>((resolve) => {
            onBegun = (action) => void (action === wanted && toPass-- === 0 && resolve());
          });
          await Promise.race([begun.then(() => sleep(dice() * tookMs[wanted])), ...lines]);
        },

        /** Begins nothing more, and resolves to the errors of what was under way. */
        async end(): Promise<unknown[]> {
          isOver = true;
          return (await outcomes).flatMap((line) =>
            'reason' in line ? [line.reason as unknown] : [],
          );
        },
      };
    },
  };
}
