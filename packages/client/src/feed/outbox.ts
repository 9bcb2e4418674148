import {
  feedPaths,
  hasErrorCode,
  HearthrollError,
  sealBox,
  type PostContent,
} from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import type { FeedContext } from './context';
import type { StoreWrite } from './store';
import type { FeedWrite, Outgoing } from './types';

/** What has landed stays on screen as it was until a listener shows it, or for this long. */
const LISTENER_LAG_MS = 3000;

interface OutboxOptions {
  /** Resolves once the outbox is in the phone's storage. */
  save: () => Promise<void>;
  onRefused: (error: unknown) => void;
}

function friendRemoved(): never {
  throw new HearthrollError('FRIEND_REMOVED', 'You are no longer paired.');
}

/**
 * Firestore would queue a write made offline, so each is refused beforehand unless both it and the
 * device answer. Once handed over, a write is kept until it lands, also if the app is killed.
 */
export function createOutbox(context: FeedContext, { save, onRefused }: OutboxOptions) {
  const { accountId: authorId, deviceId, device, store, state, pairKeys } = context;
  const handedOver = new WeakSet<Outgoing>();
  const inTurn = pLimit(1);

  const isWaiting = (entry: Outgoing) => state.getState().outbox.includes(entry);

  function drop(isDone: (entry: Outgoing) => boolean): void {
    const { outbox } = state.getState();
    if (!outbox.some(isDone)) return;
    state.setState({ outbox: outbox.filter((entry) => !isDone(entry)) });
    save().catch(noop);
  }

  const put = (entry: Outgoing) =>
    state.setState(({ outbox }) => ({
      outbox: [...outbox.filter(({ id }) => id !== entry.id), entry],
    }));

  /** Those of its friends who are still paired: at least one. */
  function audienceOf(write: FeedWrite): string[] {
    const asked = write.kind === 'post' ? write.friendIds : [write.friendId];
    const paired = asked.filter((id) => pairKeys.has(id));
    return paired.length > 0 ? paired : friendRemoved();
  }

  function pathOf(write: FeedWrite, friendId: string): string {
    if (write.kind === 'post') return feedPaths.post(friendId, write.id);
    if (write.kind === 'like') return feedPaths.like(friendId, write.postId, authorId);
    return feedPaths.comment(friendId, write.postId, write.id);
  }

  async function seal(write: FeedWrite): Promise<StoreWrite[]> {
    const friendIds = audienceOf(write);
    function sealedFor(pairId: string, content: object): StoreWrite {
      const path = pathOf(write, pairId);
      const box = sealBox(pairKeys.get(pairId) ?? friendRemoved(), { path, authorId }, content);
      const place = write.kind !== 'post' && { pairId, postId: write.postId };
      return { path, fields: { authorId, box, ...place } };
    }
    if (write.kind === 'comment') return [sealedFor(write.friendId, { text: write.text })];
    if (write.kind === 'like') {
      return [write.isOn ? sealedFor(write.friendId, {}) : { path: pathOf(write, write.friendId) }];
    }

    const { text, assetIds } = write;
    const { grants } = await device.grant(write.id, { friendIds, assetIds });
    return friendIds.map((id) => {
      const grant = grants[id] ?? null;
      return sealedFor(id, {
        text,
        assetIds,
        originDeviceId: deviceId,
        grant,
      } satisfies PostContent);
    });
  }

  /** Any failure but a certain refusal leaves it sending, for `resume`. */
  function refuseIfCertain(entry: Outgoing, error: unknown): void {
    handedOver.delete(entry);
    const isCertain = hasErrorCode(error, 'FEED_REFUSED', 'FRIEND_REMOVED', 'NOT_FOUND');
    if (!isCertain || !isWaiting(entry)) return;
    if (entry.kind === 'post') {
      device.revoke(entry.id).catch(noop);
      put({ ...entry, delivery: 'refused' });
      save().catch(noop);
    } else {
      // Its post or its friend has gone, so there is nowhere left to show it.
      drop((each) => each === entry);
    }
    onRefused(error);
  }

  /** A like can be written twice. Anything else would be refused the second time. */
  async function hasLanded(entry: Outgoing): Promise<boolean> {
    for (const friendId of entry.kind === 'like' ? [] : audienceOf(entry)) {
      try {
        return (await store().read(pathOf(entry, friendId)))?.authorId === authorId;
      } catch (error) {
        // That pair has ended, and any other can tell as well.
        if (!hasErrorCode(error, 'FEED_REFUSED')) throw error;
      }
    }
    return false;
  }

  async function handOver(entry: Outgoing, writes: StoreWrite[]): Promise<void> {
    handedOver.add(entry);
    try {
      await store()
        .write(writes)
        .catch(async (error: unknown) => {
          // Firestore repeats a write whose answer was lost.
          if (!(await hasLanded(entry))) throw error;
        });
      const finish = () => drop((each) => each === entry);
      if (writes.every(({ fields }) => !fields)) finish();
      else if (isWaiting(entry)) setTimeout(finish, LISTENER_LAG_MS);
    } catch (error) {
      refuseIfCertain(entry, error);
    }
  }

  return {
    /** Resolves once it is handed over. If it rejects, nothing was written or ever will be. */
    send: (write: FeedWrite) =>
      inTurn(async () => {
        await context.assertInReach();
        const writes = await seal(write);
        const entry: Outgoing = { ...write, delivery: 'sending', createdAtMs: Date.now() };
        put(entry);
        // A phone with no room to keep the draft can still post.
        await save().catch(noop);
        void handOver(entry, writes);
      }),

    /** Carries on with what was being sent when the app last ended. */
    resume: () =>
      inTurn(async () => {
        for (const entry of state.getState().outbox) {
          if (entry.delivery !== 'sending' || handedOver.has(entry)) continue;
          try {
            if (await hasLanded(entry)) drop((each) => each === entry);
            else void handOver(entry, await seal(entry));
          } catch (error) {
            refuseIfCertain(entry, error);
          }
        }
      }),

    /** A listener has shown these. An old like says nothing of the write that takes it back. */
    noteStored: (ids: string[]) =>
      drop((entry) => (entry.kind !== 'like' || entry.isOn) && ids.includes(entry.id)),

    discard: (id: string) => drop((entry) => entry.id === id && entry.delivery === 'refused'),
  };
}
