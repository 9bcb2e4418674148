import type { CallableRequest } from 'firebase-functions/https';
import { callable, refusal } from './callable';
import { issueCode, spendCode, voidCodes } from './codes';
import { auth } from './firebase';
import { deleteOwnPost, endPair, joinPair, openPair, putCard } from './pairs';
import { spendTicket } from './tickets';
import {
  activeCaller,
  eraseUser,
  grantOwnership,
  grantSignIn,
  lookUp,
  reclaimSignIn,
} from './users';

const ownerOnly = () => refusal('OWNER_ONLY', "Only the device's owner can do that.");

/** Google's front end appends the address that it saw. Whatever stands before it is hearsay. */
function addressOf({ rawRequest }: CallableRequest<unknown>): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? '';
}

export const claimDevice = callable('claimDevice', async ({ ticket, secret }) => {
  await grantOwnership(await spendTicket(ticket, 'claim'), secret);
  return {};
});

export const pairMember = callable('pairMember', async ({ ticket, device }, call) => {
  if (call.auth?.token.role !== 'owner') throw ownerOnly();
  const member = await spendTicket(ticket, 'pair');
  const { accountId, deviceId, username } = member;
  if (call.auth.token.deviceId !== deviceId) throw ownerOnly();
  if (call.auth.uid === accountId) throw refusal('BAD_REQUEST', 'An owner is not paired by code.');
  await grantSignIn(member, 'member');
  return issueCode(accountId, { username, device: { ...device, id: deviceId } });
});

export const redeemCode = callable('redeemCode', async (request, call) => {
  const { accountId, username, device } = await spendCode(request, addressOf(call));
  return { customToken: await auth.createCustomToken(accountId), username, device };
});

export const recoverSignIn = callable('recoverSignIn', async ({ ticket }) => {
  const person = await spendTicket(ticket, 'recover');
  await reclaimSignIn(person);
  return { customToken: await auth.createCustomToken(person.accountId) };
});

export const changeStanding = callable('changeStanding', async ({ ticket }) => {
  const { purpose, ...subject } = await spendTicket(ticket, 'disable', 'enable', 'delete');
  const { user } = await lookUp(subject);
  if (purpose === 'delete') await eraseUser(subject.accountId);
  else if (user) await auth.updateUser(user.uid, { disabled: purpose === 'disable' });
  if (purpose === 'disable') await voidCodes(subject.accountId);
  return {};
});

export const inviteFriend = callable('inviteFriend', async (request, call) =>
  openPair(await activeCaller(call), request),
);

export const acceptFriend = callable('acceptFriend', async (request, call) =>
  joinPair(await activeCaller(call), request),
);

export const changePair = callable('changePair', async ({ ticket }) => {
  const claims = await spendTicket(ticket, 'card', 'unpair');
  await lookUp(claims);
  if (claims.purpose === 'card') await putCard(claims.accountId, claims.pairId, claims.card);
  else await endPair(claims.accountId, claims.pairId);
  return {};
});

export const deletePost = callable('deletePost', async ({ postId, pairIds }, call) => {
  const accountId = await activeCaller(call);
  await Promise.all(pairIds.map((pairId) => deleteOwnPost(accountId, pairId, postId)));
  return {};
});
