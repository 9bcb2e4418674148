import { hasErrorCode, HearthrollError, SIGN_IN_TIMEOUT_MS } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import {
  signInWithCustomToken,
  signInWithEmailAndPassword,
  updatePassword,
  type User,
  type UserCredential,
} from 'firebase/auth';
import pLimit from 'p-limit';
import { cancelled, stopIfAborted } from '../connection/deadline';
import type { ClientPorts } from '../ports';
import type { SavedSession } from './saved-session';

const WRONG_LOGIN = [
  'auth/invalid-credential',
  'auth/invalid-email',
  'auth/user-not-found',
  'auth/wrong-password',
];
const STALE_SIGN_IN = [
  'auth/invalid-user-token',
  'auth/requires-recent-login',
  'auth/user-token-expired',
];

const codeOf = (error: unknown) => (error as { code?: string }).code ?? 'auth/internal-error';

export const wrongLogin = () =>
  new HearthrollError('WRONG_PASSWORD', 'The username or password is wrong.');

export const signInDeadline = (signal: AbortSignal) => ({
  signal,
  timeoutMs: SIGN_IN_TIMEOUT_MS,
  timeoutError: () =>
    new HearthrollError('SIGN_IN_TIMEOUT', 'Signing in took too long. Try again.'),
});

function explain(error: unknown): never {
  const reason = codeOf(error);
  if (WRONG_LOGIN.includes(reason)) throw wrongLogin();
  if (reason === 'auth/user-disabled') {
    throw new HearthrollError('ACCOUNT_DISABLED', "The device's owner has removed this account.");
  }
  if (reason === 'auth/too-many-requests') {
    throw new HearthrollError('TOO_MANY_GUESSES', 'Too many tries. Wait a few minutes.');
  }
  if (reason === 'auth/network-request-failed' || reason === 'auth/timeout') {
    throw new HearthrollError(
      'SIGN_IN_UNREACHABLE',
      'The sign-in service cannot be reached. Signing in needs the internet.',
    );
  }
  const message = `The sign-in service refused (${reason}).`;
  throw new HearthrollError('SIGN_IN_REFUSED', message, { reason });
}

export type SignInAgain = (signal: AbortSignal) => Promise<User>;
export type FirebaseSignIn = ReturnType<typeof createFirebaseSignIn>;

/** Firebase's calls cannot be cancelled, so this keeps their late answers from doing harm. */
export function createFirebaseSignIn(ports: Pick<ClientPorts, 'auth' | 'renewToken'>) {
  const { auth } = ports;
  const inTurn = pLimit(1);
  let wantedEmail: string | undefined;

  async function authenticate(email: string, start: () => Promise<UserCredential>): Promise<User> {
    wantedEmail = email;
    const stopGuarding = auth.beforeAuthStateChanged((user) => {
      if (user && user.email !== wantedEmail) throw cancelled();
    });
    return (await start().catch(explain).finally(stopGuarding)).user;
  }

  return {
    /** Tries each secret that Firebase may hold. */
    async signIn(email: string, secrets: string[], signal: AbortSignal): Promise<User> {
      for (const secret of secrets) {
        stopIfAborted(signal);
        try {
          return await authenticate(email, () => signInWithEmailAndPassword(auth, email, secret));
        } catch (error) {
          if (!hasErrorCode(error, 'WRONG_PASSWORD')) throw error;
        }
      }
      throw wrongLogin();
    },

    async signInByToken(email: string, customToken: string, signal: AbortSignal): Promise<User> {
      stopIfAborted(signal);
      return authenticate(email, () => signInWithCustomToken(auth, customToken));
    },

    /**
     * Changes run in turn, so one that was given up cannot land on top of a later one.
     * `signInAgain` is for when Firebase wants a fresh sign-in.
     */
    changeSecret: (user: User, secret: string, signInAgain: SignInAgain, signal: AbortSignal) =>
      inTurn(async (): Promise<User> => {
        stopIfAborted(signal);
        try {
          await updatePassword(user, secret);
          return user;
        } catch (error) {
          if (!STALE_SIGN_IN.includes(codeOf(error))) explain(error);
        }
        const freshUser = await signInAgain(signal);
        stopIfAborted(signal);
        await updatePassword(freshUser, secret).catch(explain);
        return freshUser;
      }),

    async fetchToken({ account, refreshToken }: SavedSession): Promise<string> {
      if (ports.renewToken && refreshToken) return ports.renewToken(refreshToken);
      await auth.authStateReady();
      if (auth.currentUser?.uid !== account.id) {
        throw new HearthrollError('SIGNED_OUT', 'The sign-in service has signed this phone out.');
      }
      return auth.currentUser.getIdToken(true).catch(explain);
    },

    /** Not waited for: Firebase queues it behind its start-up, which may wait on the network. */
    signOut(): void {
      wantedEmail = undefined;
      auth.signOut().catch(noop);
    },
  };
}
