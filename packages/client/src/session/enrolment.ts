import {
  API_PREFIX,
  hasErrorCode,
  HearthrollError,
  MAX_PASSWORD_CHARS,
  MIN_PASSWORD_CHARS,
  newKeyReplySchema,
  newPasswordSchema,
  passwordSchema,
  phoneGrantSchema,
  signInEmail,
  signInStatusSchema,
  usernameSchema,
  type PhoneGrant,
} from '@hearthroll/contracts';
import { noop, uniq } from 'es-toolkit';
import { stopIfAborted } from '../connection/deadline';
import { expectSuccess, readReply } from '../connection/replies';
import { bearer, sendRequest, urlOn } from '../connection/request';
import type { ClientPorts } from '../ports';
import { wrongLogin, type FirebaseSignIn } from './firebase-sign-in';
import type { SavedSession } from './saved-session';
import { signInSecret } from './sign-in-secret';
import type { FoundDevice } from './types';

/**
 * The slow hash of a password that Firebase may hold while the device has no key for it yet.
 * After an interruption it tells the person's own choice from the one that they were handed.
 */
const CHOSEN_SECRET_NAME = 'chosen-password';
const MAX_PHONE_NAME_CHARS = 80;

interface Login {
  device: FoundDevice;
  username: string;
  password: string;
}

export interface Enrolled {
  saved: SavedSession;
  /** In hand only when the account's key has just been made. */
  recoveryCode?: string;
}

export interface Enrolment {
  username: string;
  /** Nothing, if the person must first choose a password. */
  unlock(signal: AbortSignal): Promise<Enrolled | undefined>;
  /** `KEY_ALREADY_MADE` means that another password holds: the person must sign in with it. */
  choosePassword(password: string, signal: AbortSignal): Promise<Enrolled>;
}

function readNewPassword(typed: string, handedOut: string): string {
  const password = newPasswordSchema.safeParse(typed).data;
  if (password === undefined) {
    throw new HearthrollError(
      'WEAK_PASSWORD',
      `A password has ${MIN_PASSWORD_CHARS} to ${MAX_PASSWORD_CHARS} characters.`,
      { reason: 'length' },
    );
  }
  if (password.trim() === handedOut.trim()) {
    const message = 'Choose a password of your own, not the one that you were given.';
    throw new HearthrollError('WEAK_PASSWORD', message, { reason: 'reused' });
  }
  return password;
}

const earlierChoiceHolds = () =>
  new HearthrollError(
    'KEY_ALREADY_MADE',
    'The password that you chose earlier was saved after all. Sign in with that one.',
  );

/** Signs in with Firebase, and gives the ways to get this phone its key from the device. */
export async function beginEnrolment(
  ports: ClientPorts,
  firebase: FirebaseSignIn,
  { device, ...typed }: Login,
  firstSignal: AbortSignal,
): Promise<Enrolment> {
  const username = usernameSchema.safeParse(typed.username).data;
  const loginPassword = passwordSchema.safeParse(typed.password).data;
  if (!username || !loginPassword) throw wrongLogin();

  const { transport, secrets } = ports;
  const phoneName = ports.phoneName.trim().slice(0, MAX_PHONE_NAME_CHARS) || username;
  const email = signInEmail(username, device.id);
  const secretOf = (password: string) => signInSecret(ports.pbkdf2.bind(ports), email, password);

  const loginSecret = await secretOf(loginPassword);
  stopIfAborted(firstSignal);
  let user = await firebase.signIn(email, loginSecret);
  const receivedAtMs = Date.now();
  // Anyone can register an address with Firebase, but only the server grants this claim.
  if ((await user.getIdTokenResult()).claims.deviceId !== device.id) {
    throw new HearthrollError('DEVICE_MISMATCH', 'This account does not belong to that device.');
  }

  let token = '';
  /** What Firebase may hold, the likeliest first. */
  let knownSecrets = [loginSecret];
  /** The passwords that the device was asked to make the key with, the latest first. */
  let offered: string[] = [];

  async function call(signal: AbortSignal, method: string, route: string, body?: object) {
    token = await user.getIdToken();
    const url = await urlOn(transport, device, `${API_PREFIX}/sign-in${route}`);
    const to = { url, headers: bearer(token) };
    const json = body && JSON.stringify(body);
    return expectSuccess(await sendRequest(transport, method, to, { json, signal }));
  }

  const hasKey = async (signal: AbortSignal) =>
    readReply(signInStatusSchema, await call(signal, 'GET', '')).hasKey;

  async function enrolledBy(grant: PhoneGrant & { recoveryCode?: string }): Promise<Enrolled> {
    await secrets.removeItem(CHOSEN_SECRET_NAME).catch(noop);
    const { account, phoneKey, recoveryCode } = grant;
    const tokens = { newest: token, accepted: token, receivedAtMs };
    const refreshToken = ports.renewToken ? user.refreshToken : undefined;
    return { saved: { device, account, phoneKey, tokens, refreshToken }, recoveryCode };
  }

  async function addPhone(secret: string, signal: AbortSignal): Promise<PhoneGrant> {
    const reply = await call(signal, 'POST', '/phone', { proof: 'password', secret, phoneName });
    return readReply(phoneGrantSchema, reply);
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
    user = await firebase.changeSecret(user, secret, earlierSecrets, signal);
  }

  /** A request that was given up made the key after all. Firebase must hold its password. */
  async function joinEarlierKey(password: string, signal: AbortSignal): Promise<Enrolled> {
    for (const candidate of uniq([password, ...offered])) {
      const grant = await addPhone(candidate, signal).catch((error: unknown) => {
        if (!hasErrorCode(error, 'WRONG_PASSWORD')) throw error;
      });
      if (!grant) continue;
      await giveToFirebase(candidate, signal);
      if (candidate === password) return enrolledBy(grant);
      break;
    }
    throw earlierChoiceHolds();
  }

  return {
    username,

    async unlock(signal) {
      if (await hasKey(signal)) return enrolledBy(await addPhone(loginPassword, signal));
      const isOwnChoice = (await secrets.getItem(CHOSEN_SECRET_NAME)) === loginSecret;
      return isOwnChoice ? makeKey(loginPassword, signal) : undefined;
    },

    // Firebase goes first: a key whose password Firebase lacks would lock its owner out.
    async choosePassword(typedPassword, signal) {
      const password = readNewPassword(typedPassword, loginPassword);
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
