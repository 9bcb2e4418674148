import { hasErrorCode, HearthrollError } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import { signInWithEmailAndPassword, updatePassword, type User } from 'firebase/auth';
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

function explain(error: unknown): never {
  const reason = codeOf(error);
  if (WRONG_LOGIN.includes(reason)) throw wrongLogin();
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

export type FirebaseSignIn = ReturnType<typeof createFirebaseSignIn>;

/** Firebase's calls cannot be cancelled, so this keeps their late answers from doing harm. */
export function createFirebaseSignIn(ports: Pick<ClientPorts, 'auth' | 'renewToken'>) {
  const { auth } = ports;
  const inTurn = pLimit(1);
  let wantedEmail: string | undefined;

  async function authenticate(email: string, secret: string): Promise<User> {
    const stopGuarding = auth.beforeAuthStateChanged((user) => {
      if (user && user.email !== wantedEmail) throw cancelled();
    });
    const signingIn = signInWithEmailAndPassword(auth, email, secret);
    return (await signingIn.catch(explain).finally(stopGuarding)).user;
  }

  async function authenticateWithAny(email: string, secrets: string[]): Promise<User> {
    for (const secret of secrets) {
      try {
        return await authenticate(email, secret);
      } catch (error) {
        if (!hasErrorCode(error, 'WRONG_PASSWORD')) throw error;
      }
    }
    throw wrongLogin();
  }

  return {
    signIn(email: string, secret: string): Promise<User> {
      wantedEmail = email;
      return authenticate(email, secret);
    },

    /**
     * Changes run in turn, so one that was given up cannot land on top of a later one.
     * `knownSecrets` are those that Firebase may hold now, should it want a fresh sign-in.
     */
    changeSecret: (user: User, secret: string, knownSecrets: string[], signal: AbortSignal) =>
      inTurn(async (): Promise<User> => {
        stopIfAborted(signal);
        try {
          await updatePassword(user, secret);
          return user;
        } catch (error) {
          if (!STALE_SIGN_IN.includes(codeOf(error))) explain(error);
        }
        const freshUser = await authenticateWithAny(user.email ?? '', knownSecrets);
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
      return auth.currentUser.getIdToken(true);
    },

    /** Not waited for: Firebase queues it behind its start-up, which may wait on the network. */
    signOut(): void {
      wantedEmail = undefined;
      auth.signOut().catch(noop);
    },
  };
}
