import {
  hasErrorCode,
  HearthrollError,
  ignoring,
  newKeyReplySchema,
  phoneGrantSchema,
  signInEmail,
  signInStatusSchema,
  type PhoneGrant,
} from '@hearthroll/contracts';
import { uniq } from 'es-toolkit';
import { stopIfAborted } from '../connection/deadline';
import { readReply } from '../connection/replies';
import type { ClientPorts } from '../ports';
import { callSignIn, forgetPairing, type Entry, type Proof } from './entry';
import type { FirebaseSignIn } from './firebase-sign-in';
import type { SavedSession } from './saved-session';
import { readNewPassword, signInSecret } from './sign-in-secret';

/**
 * The slow hash of a password that Firebase may hold while the device has no key for it yet.
 * After an interruption it tells the person's own choice from the one that they were handed.
 */
const CHOSEN_SECRET_NAME = 'chosen-password';
const MAX_PHONE_NAME_CHARS = 80;

export interface Enrolled {
  saved: SavedSession;
  /** In hand only when the account's key has just been made. */
  recoveryCode?: string;
  /** The recovery code opened the library, so the person has no password that they know. */
  owesPassword?: boolean;
}

export interface Enrolment extends Pick<Entry, 'device' | 'username'> {
  /** Or the step that the person must take first. */
  unlock(signal: AbortSignal): Promise<Enrolled | 'choosePassword' | 'openLibrary'>;
  openLibrary(recoveryCode: string, signal: AbortSignal): Promise<Enrolled>;
  /** `KEY_ALREADY_MADE` means that another password holds: the person must sign in with it. */
  choosePassword(password: string, signal: AbortSignal): Promise<Enrolled>;
}

function assertOwnChoice(password: string, handedOut: string | undefined): void {
  if (password.trim() !== handedOut?.trim()) return;
  const message = 'Choose a password of your own, not the one that you were given.';
  throw new HearthrollError('WEAK_PASSWORD', message, { reason: 'reused' });
}

const earlierChoiceHolds = () =>
  new HearthrollError(
    'KEY_ALREADY_MADE',
    'The password that you chose earlier was saved after all. Sign in with that one.',
  );

/** The ways for someone whom Firebase has signed in to get this phone its key from the device. */
export async function beginEnrolment(
  ports: ClientPorts,
  firebase: FirebaseSignIn,
  { device, username, user, proof, loginSecret, signInAgain }: Entry,
): Promise<Enrolment> {
  const { transport, secrets } = ports;
  const phoneName = ports.phoneName.trim().slice(0, MAX_PHONE_NAME_CHARS) || username;
  const email = signInEmail(username, device.id);
  const secretOf = (password: string) => signInSecret(ports.pbkdf2.bind(ports), email, password);

  const receivedAtMs = Date.now();
  // Anyone can register an address with Firebase, but only the server grants this claim.
  if ((await user.getIdTokenResult()).claims.deviceId !== device.id) {
    throw new HearthrollError('DEVICE_MISMATCH', 'This account does not belong to that device.');
  }

  let token = '';
  /** What Firebase may hold, the likeliest first. */
  let knownSecrets = loginSecret ? [loginSecret] : [];
  /** The passwords that the device was asked to make the key with, the latest first. */
  let offered: string[] = [];

  async function call(signal: AbortSignal, method: string, route: string, body?: object) {
    token = await user.getIdToken();
    return callSignIn(transport, device, { method, route, body, token, signal });
  }

  const hasKey = async (signal: AbortSignal) =>
    readReply(signInStatusSchema, await call(signal, 'GET', '')).hasKey;

  async function enrolledBy(grant: PhoneGrant & { recoveryCode?: string }): Promise<Enrolled> {
    await Promise.allSettled([secrets.removeItem(CHOSEN_SECRET_NAME), forgetPairing(secrets)]);
    const { account, phoneKey, recoveryCode } = grant;
    const tokens = { newest: token, accepted: token, receivedAtMs };
    const refreshToken = ports.renewToken ? user.refreshToken : undefined;
    return { saved: { device, account, phoneKey, tokens, refreshToken }, recoveryCode };
  }

  async function addPhone(shown: Proof, signal: AbortSignal): Promise<PhoneGrant> {
    const reply = await call(signal, 'POST', '/phone', { ...shown, phoneName });
    return readReply(phoneGrantSchema, reply);
  }

  async function openLibrary(secret: string, signal: AbortSignal): Promise<Enrolled> {
    const grant = await addPhone({ proof: 'recovery', secret }, signal);
    return { ...(await enrolledBy(grant)), owesPassword: true };
  }

  async function makeKey(password: string, signal: AbortSignal): Promise<Enrolled> {
    const reply = await call(signal, 'POST', '/key', { password, phoneName });
    return enrolledBy(readReply(newKeyReplySchema, reply));
  }

  async function giveToFirebase(password: string, signal: AbortSignal): Promise<void> {
    const secret = await secretOf(password);
    stopIfAborted(signal);
    await secrets.setItem(CHOSEN_SECRET_NAME, secret);
    const earlierSecrets = knownSecrets;
    knownSecrets = uniq([secret, ...earlierSecrets]);
    const again = signInAgain ?? (() => firebase.signIn(email, earlierSecrets, signal));
    user = await firebase.changeSecret(user, secret, again, signal);
  }

  /** A request that was given up made the key after all. Firebase must hold its password. */
  async function joinEarlierKey(password: string, signal: AbortSignal): Promise<Enrolled> {
    for (const candidate of uniq([password, ...offered])) {
      const grant = await addPhone({ proof: 'password', secret: candidate }, signal).catch(
        ignoring('WRONG_PASSWORD'),
      );
      if (!grant) continue;
      await giveToFirebase(candidate, signal);
      if (candidate === password) return enrolledBy(grant);
      break;
    }
    throw earlierChoiceHolds();
  }

  return {
    device,
    username,
    openLibrary,

    async unlock(signal) {
      if (proof?.proof === 'recovery') return openLibrary(proof.secret, signal);
      if (await hasKey(signal)) {
        // After a reset, Firebase may take a password that the library's key knows nothing of.
        const grant = proof && (await addPhone(proof, signal).catch(ignoring('WRONG_PASSWORD')));
        return grant ? enrolledBy(grant) : 'openLibrary';
      }
      const isOwnChoice = proof && (await secrets.getItem(CHOSEN_SECRET_NAME)) === loginSecret;
      return isOwnChoice ? makeKey(proof.secret, signal) : 'choosePassword';
    },

    // Firebase goes first: a key whose password Firebase lacks would lock its owner out.
    async choosePassword(typedPassword, signal) {
      const password = readNewPassword(typedPassword);
      assertOwnChoice(password, proof?.secret);
      if (!(await hasKey(signal))) {
        try {
          await call(signal, 'POST', '/password-check', { password });
          await giveToFirebase(password, signal);
          offered = uniq([password, ...offered]);
          return await makeKey(password, signal);
        } catch (error) {
          if (!hasErrorCode(error, 'KEY_ALREADY_MADE')) throw error;
        }
      }
      return joinEarlierKey(password, signal);
    },
  };
}
