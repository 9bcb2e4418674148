import { randomBytes } from 'node:crypto';
import { type Role, signInEmail } from '@hearthroll/contracts';
import type { FirebaseAuthError, UserIdentifier } from 'firebase-admin/auth';
import type { CallableRequest } from 'firebase-functions/https';
import { refusal } from './callable';
import { voidCodes } from './codes';
import { auth, devices, members } from './firebase';
import { endAllPairs } from './pairs';
import { invalidTicket } from './tickets';

/** An account, as a device names it in a ticket. */
interface Subject {
  deviceId: string;
  accountId: string;
}
type Named = Subject & { username: string };

const unknownPassword = () => randomBytes(32).toString('hex');
const accountDisabled = () => refusal('ACCOUNT_DISABLED', 'This account has been removed.');
const findUser = async (by: UserIdentifier) => (await auth.getUsers([by])).users[0];

/** What Firebase holds of an account. It refuses an account of another device. */
export async function lookUp({ deviceId, accountId }: Subject) {
  const [user, member] = await Promise.all([
    findUser({ uid: accountId }),
    members.doc(accountId).get(),
  ]);
  const grant: { deviceId?: string; role?: Role } = member.data() ?? user?.customClaims ?? {};
  if (grant.deviceId && grant.deviceId !== deviceId) throw invalidTicket();
  return { user, role: grant.role };
}

/** The id of the family member who calls. A token outlives its account, so that is looked up. */
export async function activeCaller(call: CallableRequest<unknown>): Promise<string> {
  const user = call.auth && (await findUser({ uid: call.auth.uid }));
  if (!user?.customClaims?.deviceId) throw refusal('TOKEN_INVALID', 'Sign in first.');
  if (user.disabled) throw accountDisabled();
  return user.uid;
}

/** `members/` goes last: until then the account id stays its device's, and a repeat finishes. */
export async function eraseUser(accountId: string): Promise<void> {
  await voidCodes(accountId);
  await auth.deleteUser(accountId).catch((error: FirebaseAuthError) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  await endAllPairs(accountId);
  const owned = await devices.where('ownerId', '==', accountId).get();
  await Promise.all(owned.docs.map(({ ref }) => ref.delete()));
  await members.doc(accountId).delete();
}

/** Sees that the account has its user, with the right address and claims. */
async function ensureUser(subject: Named, role: Role): Promise<void> {
  const { deviceId, accountId: uid } = subject;
  const { user } = await lookUp(subject);
  await members.doc(uid).set({ deviceId, role });

  // Anyone can register an address, or change theirs to it, but the device says whose it is.
  const email = signInEmail(subject.username, deviceId);
  const holder = await findUser({ email });
  if (holder && holder.uid !== uid) await eraseUser(holder.uid);

  if (!user?.customClaims?.deviceId) {
    if (user) await auth.deleteUser(uid);
    await auth.createUser({ uid, email, password: unknownPassword() });
  } else if (user.email !== email) {
    await auth.updateUser(uid, { email });
  }
  await auth.setCustomUserClaims(uid, { deviceId, role });
}

/** Gives an account its sign-in, and ends the password, sessions and codes that it had. */
export async function grantSignIn(subject: Named, role: Role, password = unknownPassword()) {
  await ensureUser(subject, role);
  await voidCodes(subject.accountId);
  await auth.updateUser(subject.accountId, { password, disabled: false });
  await auth.revokeRefreshTokens(subject.accountId);
}

/** Makes a device's owner. If it had another, it was set up afresh, and that family's sign-ins go. */
export async function grantOwnership(subject: Named, secret: string): Promise<void> {
  const { deviceId, accountId } = subject;
  await lookUp(subject);
  const earlier = (await devices.doc(deviceId).get()).data();
  if (earlier?.ownerId !== accountId) {
    const { docs } = await members.where('deviceId', '==', deviceId).get();
    await Promise.all(docs.map(({ id }) => eraseUser(id)));
  }
  await grantSignIn(subject, 'owner', secret);
  await devices.doc(deviceId).set({ ownerId: accountId });
}

/** Readies a sign-in for its person, who has proved to the device that they hold its key. */
export async function reclaimSignIn(subject: Named): Promise<void> {
  const { user, role } = await lookUp(subject);
  if (!role || user?.disabled) throw accountDisabled();
  // Whoever was signed in after a reset could have deleted the user, or changed its address.
  await ensureUser(subject, role);
}
