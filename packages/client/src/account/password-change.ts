import {
  hasErrorCode,
  changeStatusSchema,
  HearthrollError,
  signInEmail,
} from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import type { User } from 'firebase/auth';
import pLimit from 'p-limit';
import { v4 as randomId } from 'uuid';
import { z } from 'zod';
import { callsOf } from '../connection/calls';
import { stopIfAborted, withDeadline } from '../connection/deadline';
import { parseJson } from '../connection/replies';
import type { ClientPorts, SecretStore } from '../ports';
import { signInDeadline, type FirebaseSignIn, type SignInAgain } from '../session/firebase-sign-in';
import { readNewPassword, signInSecret } from '../session/sign-in-secret';
import type { Session } from '../session/types';

const SECRET_NAME = 'password-change';

/** `secret` is the slow hash that Firebase is to get. The password itself is never stored. */
const changeSchema = z.object({ id: z.string(), secret: z.string() });
type Change = z.infer<typeof changeSchema>;

const noteSchema = z.object({
  /** The person came in by recovery code, and has yet to choose a password. */
  isOwed: z.boolean().optional(),
  unfinished: changeSchema.optional(),
});
type Note = z.infer<typeof noteSchema>;

export type PasswordNotes = ReturnType<typeof createPasswordNotes>;

/** What a change of password must remember across a kill. */
export function createPasswordNotes(secrets: SecretStore) {
  const inTurn = pLimit(1);
  return {
    load: () =>
      inTurn(async () => parseJson(noteSchema, (await secrets.getItem(SECRET_NAME)) ?? '')),
    save: (note: Note) => inTurn(() => secrets.setItem(SECRET_NAME, JSON.stringify(note))),
    clear: () => inTurn(() => secrets.removeItem(SECRET_NAME)),
  };
}

interface ChangerOptions {
  ports: ClientPorts;
  firebase: FirebaseSignIn;
  notes: PasswordNotes;
  signInAgain: SignInAgain;
  /** Aborted when the session ends. */
  signal: AbortSignal;
  onChanged: () => void;
}

const routeOf = ({ id }: Change) => `/account/passwords/${id}`;

/** The device adds the new password, Firebase takes it, and only then is the old one dropped. */
export function createPasswordChanger(
  session: Session,
  { ports, firebase, notes, signInAgain, signal, onChanged }: ChangerOptions,
) {
  const { read, tell } = callsOf(session);
  const inTurn = pLimit(1);
  /** Kept so that Try again succeeds also when the change has finished by itself meanwhile. */
  let interrupted: Change | undefined;

  async function noteUnfinished(unfinished: Change | undefined): Promise<void> {
    const note = await notes.load();
    stopIfAborted(signal);
    await (unfinished || note?.isOwed ? notes.save({ ...note, unfinished }) : notes.clear());
  }

  /** False if the device never got the change, or has had a newer one. */
  async function finish(change: Change, freshUser?: User): Promise<boolean> {
    const { status } = await read(changeStatusSchema, routeOf(change));
    if (status === 'unknown') {
      await noteUnfinished(undefined);
      return false;
    }
    if (status === 'waiting') {
      const user = freshUser ?? (await signInAgain(signal));
      await withDeadline(signInDeadline(signal), (step) =>
        firebase.changeSecret(user, change.secret, signInAgain, step),
      );
      await tell('POST', `${routeOf(change)}/keep`);
    }
    stopIfAborted(signal);
    await notes.clear();
    return true;
  }

  async function change(typed: string, currentPassword?: string): Promise<void> {
    const password = readNewPassword(typed);
    const email = signInEmail(session.account.username, session.device.id);
    const secret = await signInSecret(ports.pbkdf2.bind(ports), email, password);

    const earlier = (await notes.load())?.unfinished ?? interrupted;
    const isDone = earlier && (await finish(earlier)) && earlier.secret === secret;
    interrupted = undefined;
    if (isDone) return;

    // Firebase wants a recent sign-in, and with no internet this fails before anything changes.
    const user = await signInAgain(signal);
    const next = { id: randomId(), secret };
    await noteUnfinished(next);
    await tell('PUT', routeOf(next), { password, currentPassword }).catch(async (error) => {
      await noteUnfinished(undefined);
      throw error;
    });

    const isKept = await finish(next, user).catch((error: unknown) => {
      if (hasErrorCode(error, 'CHANGE_REPLACED', 'CANCELLED')) throw error;
      interrupted = next;
      const message = 'The change was interrupted, and will finish by itself.';
      throw new HearthrollError('PASSWORD_CHANGE_PENDING', message);
    });
    if (!isKept)
      throw new HearthrollError('CHANGE_REPLACED', 'Another phone changed it meanwhile.');
  }

  return {
    change: (password: string, currentPassword?: string) =>
      inTurn(change, password, currentPassword).then(onChanged),

    /** Finishes an interrupted change, if there is one. After a failure, the next call tries again. */
    resume(): void {
      inTurn(async () => {
        const unfinished = (await notes.load())?.unfinished;
        if (unfinished && (await finish(unfinished))) onChanged();
      }).catch(noop);
    },
  };
}
