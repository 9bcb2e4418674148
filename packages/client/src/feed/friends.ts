import {
  FRIEND_CODE_LIFETIME_MS,
  hasErrorCode,
  type FriendCode,
  type KeyedFriend,
} from '@hearthroll/contracts';
import { isEqual, noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { callCloud } from '../cloud';
import type { FeedContext } from './context';
import type { StoredPair } from './store';

/** After any other failure the cloud may have made the pair, which then completes by itself. */
const CERTAIN_REFUSALS = [
  'ALREADY_FRIENDS',
  'FRIEND_CODE_INVALID',
  'TOO_MANY_FRIENDS',
  'TOO_MANY_GUESSES',
] as const;

/** The device cannot read Firestore, so phones carry what the cloud knows of each pair to it. */
export function createFriends(context: FeedContext, onLoaded: () => void) {
  const { accountId, ports, device, store, state, pairKeys, ensureSignedIn } = context;
  const inTurn = pLimit(1);

  async function load(): Promise<KeyedFriend[]> {
    const { friends: keyed, ownName } = await device.listFriends();
    pairKeys.clear();
    for (const { id, pairKey } of keyed) if (pairKey) pairKeys.set(id, pairKey);
    const friends = keyed.map(({ pairKey, card, ...friend }) => friend);
    if (!isEqual(friends, state.getState().friends)) {
      state.setState(({ posts, recentComments }) => ({
        friends,
        posts: posts.filter(({ friendIds }) => friendIds.some((id) => pairKeys.has(id))),
        recentComments: recentComments.filter(({ friendId }) => pairKeys.has(friendId)),
      }));
    }
    state.setState({ ownName });
    onLoaded();
    return keyed;
  }

  const reload = () => inTurn(load);

  /** A listener may be behind, so only the server's own word counts for a pair that it lacks. */
  async function hasEnded({ id, state: standing, createdAt }: KeyedFriend): Promise<boolean> {
    const mayBeOnItsWay = Date.now() - Date.parse(createdAt) < FRIEND_CODE_LIFETIME_MS;
    if (standing === 'invited' && mayBeOnItsWay) return false;
    return !(await store().hasPair(accountId, id));
  }

  /** Resolves to whether the device had to be told anything. */
  async function catchUp(friend: KeyedFriend, pair: StoredPair | undefined): Promise<boolean> {
    if (friend.state === 'removed') return false;
    const isOver = pair ? pair.sides.length === 0 : await hasEnded(friend);
    if (isOver) {
      await device.remove(friend.id, true);
      return true;
    }

    const side = pair?.sides.find((each) => each.accountId !== accountId);
    if (!side || (friend.state === 'paired' && side.card === friend.card)) return false;
    await device.meet(friend.id, side).catch((error: unknown) => {
      // Whoever joined did not have the whole code.
      if (hasErrorCode(error, 'FRIEND_CODE_INVALID')) return device.remove(friend.id);
      throw error;
    });
    return true;
  }

  async function change(work: Promise<unknown>): Promise<void> {
    await work;
    await reload();
  }

  return {
    reload,

    /** The device has each pair before the cloud does, so its list is read after `pairs` were. */
    reconcile: (pairs: StoredPair[] | null) =>
      inTurn(async () => {
        const friends = await load();
        if (!pairs) return;
        const answers = [];
        const unknown = new Map(pairs.map((pair) => [pair.id, pair]));
        for (const friend of friends) {
          answers.push(await catchUp(friend, unknown.get(friend.id)));
          unknown.delete(friend.id);
        }
        for (const id of unknown.keys()) await device.remove(id);
        if (answers.some(Boolean)) await load();
      }),

    /** Resolves to the id of the invited friend, whose `invitation` has the code. */
    async invite(ownName: string): Promise<string> {
      const { pairId, hello } = await device.beginPairing({ ownName });
      try {
        await ensureSignedIn();
        const invitation = await callCloud(ports, 'inviteFriend', { pairId, hello });
        await change(device.change(pairId, { invitation }));
        return pairId;
      } catch (error) {
        await device.remove(pairId).catch(noop);
        throw error;
      }
    },

    /** It needs neither the inviter's phone nor their device. Resolves to the friend's id. */
    async accept({ cloudHalf, secretHalf }: FriendCode, ownName: string): Promise<string> {
      const { pairId, hello } = await device.beginPairing({ ownName, secretHalf });
      try {
        await ensureSignedIn();
        const side = await callCloud(ports, 'acceptFriend', { pairId, hello, cloudHalf });
        await device.meet(pairId, side);
        return pairId;
      } catch (error) {
        if (hasErrorCode(error, ...CERTAIN_REFUSALS)) await device.remove(pairId).catch(noop);
        throw error;
      } finally {
        await reload().catch(noop);
      }
    },

    rename: (id: string, displayName: string) => change(device.change(id, { displayName })),
    /** Ends a pair or an invitation. The device sees to the cloud, however long that takes. */
    remove: (id: string) => change(device.remove(id)),
    forget: (id: string) => change(device.forget(id)),
  };
}
