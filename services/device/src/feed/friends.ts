import { randomUUID } from 'node:crypto';
import {
  type FriendChange,
  HearthrollError,
  type KeyedFriend,
  MAX_FRIENDS,
  type NewFriend,
  type PairSide,
  writeFriendCode,
} from '@hearthroll/contracts';
import { isEqual } from 'es-toolkit';
import type { Caller, Context } from '../context';
import type { Grants } from '../grants';
import { enqueueSnapshot } from '../jobs/queue';
import { notFound } from '../not-found';
import * as pairKeys from '../vault/pair-key';
import * as queries from './friend-queries';
import type { ReceivedService } from './received';
import { enqueuePairTelling } from './telling';

/** Until a snapshot replaces it, the journal holds a removed friend's key. */
const SNAPSHOT_AFTER_REMOVAL_MS = 60_000;

interface Parts {
  grants: Grants;
  received: ReceivedService;
  ownAway: () => pairKeys.Away;
}

export type FriendService = ReturnType<typeof createFriendService>;

const invalidCode = () =>
  new HearthrollError('FRIEND_CODE_INVALID', 'That code is used or expired. Ask for a new one.');

const toFriend = ({ peer, pairing, ...row }: queries.FriendRow): KeyedFriend => ({
  id: row.pair_id,
  accountId: row.account_id,
  peerAccountId: row.peerAccountId ?? null,
  peerDeviceId: peer?.deviceId ?? null,
  displayName: row.displayName,
  state: row.state,
  isHomeOnly: peer?.away === null,
  createdAt: row.created_at.toISOString(),
  pairKey: peer?.pairKey ?? null,
  card: peer?.card ?? null,
  invitation: pairing?.invitation ?? null,
});

/** A code that this account has met before is good only to carry on accepting it. */
function resumed({ state, pairing }: queries.FriendRow): pairKeys.Handshake {
  if (state === 'paired') throw new HearthrollError('ALREADY_FRIENDS', 'You are paired already.');
  if (!pairing) throw invalidCode();
  if (pairing.isInviter) throw new HearthrollError('FRIEND_CODE_OWN', 'That is your own code.');
  return pairing;
}

export function createFriendService(context: Context, { grants, received, ownAway }: Parts) {
  const { db, catalog, deviceId, now } = context;

  return {
    async list(caller: Caller) {
      const rows = await queries.listFriends(db, caller);
      return { friends: rows.map(toFriend), ownName: rows[0]?.ownName ?? caller.username };
    },

    begin: (caller: Caller, { ownName, secretHalf: given }: NewFriend) =>
      catalog.commit(caller.accountId, async (tx) => {
        const secretHalf = given ?? pairKeys.newSecretHalf();
        const pairId = pairKeys.pairIdOf(secretHalf);
        const friends = await queries.listFriends(tx, caller);
        const earlier = friends.find((friend) => friend.pair_id === pairId);
        if (earlier) return { pairId, secretHalf, hello: resumed(earlier).hello };
        if (friends.filter(({ state }) => state !== 'removed').length >= MAX_FRIENDS) {
          throw new HearthrollError('TOO_MANY_FRIENDS', `You have ${MAX_FRIENDS} friends already.`);
        }

        const away = ownAway();
        const introduction = { name: ownName, deviceId, away };
        const handshake = pairKeys.beginHandshake(secretHalf, caller.accountId, introduction);
        await queries.putFriend(tx, caller, {
          id: randomUUID(),
          account_id: caller.accountId,
          pair_id: pairId,
          state: 'invited',
          created_at: new Date(now()),
          displayName: '',
          ownName,
          toldAway: away,
          pairing: { ...handshake, isInviter: !given },
        });
        return { pairId, secretHalf, hello: handshake.hello };
      }),

    change: (caller: Caller, pairId: string, { displayName, invitation }: FriendChange) =>
      catalog.commit(caller.accountId, async (tx) => {
        const friend = (await queries.findFriend(tx, caller, pairId)) ?? notFound('friend');
        if (displayName) friend.displayName = displayName;
        if (invitation && friend.pairing?.isInviter) {
          const code = writeFriendCode({ ...invitation, ...friend.pairing });
          friend.pairing.invitation = { code, expiresAt: invitation.expiresAt };
        }
        await queries.putFriend(tx, caller, friend);
      }),

    /** Takes what the cloud holds of the other side. The first time, that completes the pairing. */
    meet: (caller: Caller, pairId: string, side: PairSide) =>
      catalog.commit(caller.accountId, async (tx) => {
        const friends = await queries.listFriends(tx, caller);
        const { pairing, ...friend } =
          friends.find((each) => each.pair_id === pairId) ?? notFound('friend');
        if (pairing) {
          const met = pairKeys.completeHandshake(pairing, caller.accountId, side);
          if (!met) throw invalidCode();
          const { name, ...peer } = met;
          friend.state = 'paired';
          friend.displayName = name;
          friend.peerAccountId = side.accountId;
          friend.peer = { ...peer, card: null };
          for (const { id, state, peerAccountId } of friends) {
            const isTheirPast = state === 'removed' && peerAccountId === side.accountId;
            if (isTheirPast) await queries.deleteFriend(tx, id);
          }
          const hasMoved = !isEqual(friend.toldAway, ownAway());
          if (hasMoved) await enqueuePairTelling(tx, caller.accountId, pairId);
        }
        if (!friend.peer || friend.peerAccountId !== side.accountId) notFound('friend');
        const card = pairKeys.openCard(friend.peer.pairKey, pairId, side);
        const peer = { ...friend.peer, ...card, card: side.card };
        await queries.putFriend(tx, caller, { ...friend, peer });
      }),

    /** Also for an invitation, and for a pair that only the cloud still knows of. */
    async remove(caller: Caller, pairId: string, hasEnded = false): Promise<void> {
      const { accountId } = caller;
      const removed = await catalog.commit(accountId, async (tx) => {
        if (!hasEnded) await enqueuePairTelling(tx, accountId, pairId);
        const friend = await queries.findFriend(tx, caller, pairId);
        if (friend?.state === 'invited') await queries.deleteFriend(tx, friend.id);
        if (friend?.state === 'paired') {
          const given = await queries.findPostGrants(tx, accountId, 'friend_id', friend.id);
          const grantIds = given.map(({ id }) => id);
          await grants.revoke(tx, accountId, grantIds);
          await queries.putFriend(tx, caller, { ...friend, state: 'removed', peer: undefined });
          await enqueueSnapshot(tx, accountId, SNAPSHOT_AFTER_REMOVAL_MS);
        }
        return friend;
      });
      if (removed) await received.clearFriend(removed);
    },

    /** Takes a removed friend off the list. */
    forget: (caller: Caller, pairId: string) =>
      catalog.commit(caller.accountId, async (tx) => {
        const friend = await queries.findFriend(tx, caller, pairId);
        await queries.deleteFriend(
          tx,
          friend?.state === 'removed' ? friend.id : notFound('friend'),
        );
      }),
  };
}
