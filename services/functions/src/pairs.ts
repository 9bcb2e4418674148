import { randomBytes } from 'node:crypto';
import {
  CLOUD_HALF_BYTES,
  type CloudRequest,
  feedPaths,
  FRIEND_CODE_LIFETIME_MS,
  MAX_FRIENDS,
  MAX_SECRET_GUESSES,
} from '@hearthroll/contracts';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { refusal } from './callable';
import { checkGuesses } from './codes';
import { friendLists, pairs, sha256, store } from './firebase';

/** In the time that wrong guesses are counted over. */
const MAX_INVITATIONS = 20;

const invalidCode = () =>
  refusal('FRIEND_CODE_INVALID', 'That code is used or expired. Ask for a new one.');

async function friendsOf(tx: Transaction, accountId: string) {
  return (await tx.get(friendLists.doc(accountId))).data()?.pairs ?? {};
}

export async function openPair(accountId: string, { pairId, hello }: CloudRequest<'inviteFriend'>) {
  const cloudHalf = randomBytes(CLOUD_HALF_BYTES).toString('hex');
  const expiresAt = Timestamp.fromMillis(Date.now() + FRIEND_CODE_LIFETIME_MS);
  await store.runTransaction(async (tx) => {
    const count = await checkGuesses(tx, `invitations/${accountId}`, MAX_INVITATIONS);
    const ref = pairs.doc(pairId);
    if ((await tx.get(ref)).exists) throw refusal('BAD_REQUEST', 'That pair exists.');
    count();
    const sides = [{ accountId, hello, card: null }];
    tx.create(ref, {
      id: pairId,
      members: [accountId],
      sides,
      codeHash: sha256(cloudHalf),
      expiresAt,
    });
  });
  return { cloudHalf, expiresAt: expiresAt.toDate().toISOString() };
}

export async function joinPair(accountId: string, request: CloudRequest<'acceptFriend'>) {
  const { pairId, cloudHalf, hello } = request;
  const joined = await store.runTransaction(async (tx) => {
    const countWrong = await checkGuesses(tx, `friend-codes/${accountId}`, MAX_SECRET_GUESSES);
    const ref = pairs.doc(pairId);
    const {
      sides: [inviter, invited] = [],
      codeHash,
      expiresAt,
    } = (await tx.get(ref)).data() ?? {};
    if (invited?.accountId === accountId) return inviter;
    if (!inviter || codeHash !== sha256(cloudHalf) || (expiresAt?.toMillis() ?? 0) <= Date.now()) {
      countWrong();
      return undefined;
    }
    if (inviter.accountId === accountId) throw refusal('FRIEND_CODE_OWN', 'That is your own code.');

    const [own, theirs] = [await friendsOf(tx, accountId), await friendsOf(tx, inviter.accountId)];
    if (Object.values(own).includes(inviter.accountId)) {
      throw refusal('ALREADY_FRIENDS', 'You are paired already.');
    }
    if ([own, theirs].some((list) => Object.keys(list).length >= MAX_FRIENDS)) {
      throw refusal('TOO_MANY_FRIENDS', `One of you has ${MAX_FRIENDS} friends already.`);
    }
    tx.set(ref, {
      id: pairId,
      members: [inviter.accountId, accountId],
      sides: [inviter, { accountId, hello, card: null }],
    });
    tx.set(friendLists.doc(accountId), { pairs: { ...own, [pairId]: inviter.accountId } });
    tx.set(friendLists.doc(inviter.accountId), { pairs: { ...theirs, [pairId]: accountId } });
    return inviter;
  });
  if (!joined) throw invalidCode();
  return joined;
}

export function putCard(accountId: string, pairId: string, card: string): Promise<void> {
  return store.runTransaction(async (tx) => {
    const ref = pairs.doc(pairId);
    const pair = (await tx.get(ref)).data();
    if (!pair?.members.includes(accountId)) return;
    const sides = pair.sides.map((side) =>
      side.accountId === accountId ? { ...side, card } : side,
    );
    tx.update(ref, { sides });
  });
}

/** Shuts both out first, and deletes the pair last, so that a repeat finishes what was begun. */
export async function endPair(accountId: string, pairId: string): Promise<void> {
  const ref = pairs.doc(pairId);
  const isMember = await store.runTransaction(async (tx) => {
    const members = (await tx.get(ref)).data()?.members ?? [];
    if (!members.includes(accountId)) return false;
    const lists = await Promise.all(
      members.map(async (member) => ({ member, list: await friendsOf(tx, member) })),
    );
    for (const { member, list } of lists) {
      const { [pairId]: ended, ...kept } = list;
      if (Object.keys(kept).length > 0) tx.set(friendLists.doc(member), { pairs: kept });
      else tx.delete(friendLists.doc(member));
    }
    tx.set(ref, { id: pairId, members, sides: [] });
    return true;
  });
  if (!isMember) return;
  await store.recursiveDelete(store.doc(feedPaths.feed(pairId)));
  await ref.delete();
}

export async function endAllPairs(accountId: string): Promise<void> {
  const { docs } = await pairs.where('members', 'array-contains', accountId).get();
  for (const { id } of docs) await endPair(accountId, id);
}

/** The post goes first, after which the rules take no comment or like. A repeat finishes. */
export async function deleteOwnPost(accountId: string, pairId: string, postId: string) {
  const ref = store.doc(feedPaths.post(pairId, postId));
  const [pair, post] = await Promise.all([pairs.doc(pairId).get(), ref.get()]);
  if (!pair.data()?.members.includes(accountId)) return;
  if (post.exists && post.get('authorId') !== accountId) return;
  await ref.delete();
  await store.recursiveDelete(ref);
}
