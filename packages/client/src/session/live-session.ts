import { hasErrorCode, phonePassOf, type ErrorCode } from '@hearthroll/contracts';
import { createPasswordChanger, type PasswordNotes } from '../account/password-change';
import { withDeadline } from '../connection/deadline';
import type { ClientPorts } from '../ports';
import { createEntries } from './entry';
import { signInDeadline, type FirebaseSignIn, type SignInAgain } from './firebase-sign-in';
import { openSession } from './open-session';
import type { SavedSession } from './saved-session';

interface LiveSessionOptions {
  ports: ClientPorts;
  firebase: FirebaseSignIn;
  notes: PasswordNotes;
  save: (saved: SavedSession) => Promise<void>;
  onRevoked: (reason: ErrorCode) => Promise<void>;
  onPasswordChanged: () => void;
}

export type LiveSession = ReturnType<typeof startLiveSession>;

/** An open session that mends its own Firebase sign-in, and finishes a change of password. */
export function startLiveSession(saved: SavedSession, options: LiveSessionOptions) {
  const { ports, firebase, notes } = options;
  const lifetime = new AbortController();
  let { refreshToken } = saved;

  /** A change or reset of the password ends the Firebase sign-in. The device vouches for us. */
  const signInAgain: SignInAgain = (outer) =>
    withDeadline(signInDeadline(outer), async (signal) => {
      const proof = { proof: 'phonePass', secret: phonePassOf(saved.phoneKey) } as const;
      const device = await opened.session.routes.reach();
      const { user } = await createEntries(ports, firebase).byTicket(device, proof, signal);
      if (ports.renewToken) refreshToken = user.refreshToken;
      return user;
    });

  async function fetchToken(): Promise<string> {
    const token = await firebase.fetchToken({ ...saved, refreshToken }).catch(async (error) => {
      if (hasErrorCode(error, 'SIGN_IN_UNREACHABLE')) throw error;
      return (await signInAgain(lifetime.signal)).getIdToken();
    });
    passwords.resume();
    return token;
  }

  const opened = openSession({
    transport: ports.transport,
    files: ports.files,
    discovery: ports.discovery,
    saved,
    save: (next) => options.save({ ...next, refreshToken }),
    fetchToken,
    onRevoked: options.onRevoked,
  });

  const passwords = createPasswordChanger(opened.session, {
    ports,
    firebase,
    notes,
    signInAgain,
    signal: lifetime.signal,
    onChanged: options.onPasswordChanged,
  });
  passwords.resume();
  opened.session.live.subscribe((live, before) => {
    if (live.connection === 'online' && before.connection !== 'online') passwords.resume();
  });

  return {
    ...opened,
    changePassword: passwords.change,
    close(): void {
      lifetime.abort();
      opened.close();
    },
  };
}
