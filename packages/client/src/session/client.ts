import { hasErrorCode, HearthrollError, type ErrorCode } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { createPasswordNotes } from '../account/password-change';
import { stopIfAborted, withDeadline } from '../connection/deadline';
import { findDevice } from '../connection/find-device';
import type { ClientPorts } from '../ports';
import { beginEnrolment, type Enrolled, type Enrolment } from './enrolment';
import { createEntries, readRecoveryCode, type Entry } from './entry';
import { createFirebaseSignIn, signInDeadline } from './firebase-sign-in';
import { startLiveSession, type LiveSession } from './live-session';
import { createSessionStorage, type SavedSession } from './saved-session';
import type { Client, SignInOptions, SignInState } from './types';

const notSignedIn = () => new HearthrollError('SIGNED_OUT', 'Sign in first.');

export function createClient(ports: ClientPorts): Client {
  const state = createStore<SignInState>(() => ({ step: 'restoring' }));
  const storage = createSessionStorage(ports.secrets);
  const firebase = createFirebaseSignIn(ports);
  const entries = createEntries(ports, firebase);
  const notes = createPasswordNotes(ports.secrets);
  let current: LiveSession | undefined;
  /** Set while a sign-in waits for a first password or the recovery code. */
  let enrolment: Enrolment | undefined;
  let step = new AbortController();

  const show = (next: SignInState) => state.setState(next, true);

  /** Cancels the step under way, so that only the latest can change anything. */
  function beginStep() {
    step.abort();
    step = new AbortController();
    const deadline = signInDeadline(step.signal);
    return { ...deadline, endsAtMs: Date.now() + deadline.timeoutMs };
  }

  async function dropSession(reason?: ErrorCode): Promise<void> {
    current?.close();
    current = enrolment = undefined;
    const cleared = Promise.all([storage.clear(), notes.clear()]);
    show(reason ? { step: 'signedOut', reason } : { step: 'signedOut' });
    await cleared;
  }

  function forget(reason?: ErrorCode): Promise<void> {
    step.abort();
    firebase.signOut();
    return dropSession(reason);
  }

  function open(saved: SavedSession) {
    const opened = startLiveSession(saved, {
      ports,
      firebase,
      notes,
      save: storage.save,
      onRevoked: forget,
      onPasswordChanged() {
        if (current !== opened || state.getState().step !== 'choosePassword') return;
        show({ step: 'signedIn', session });
      },
    });
    current = opened;
    const { session } = opened;

    /** After a failure, the next connection to the device asks again. */
    async function offerRecoveryCode(): Promise<void> {
      const isOwed = () =>
        current === opened &&
        !session.account.recoveryCodeSaved &&
        state.getState().step !== 'saveRecoveryCode';
      if (!isOwed()) return;
      const recoveryCode = await opened.fetchRecoveryCode().catch(noop);
      if (recoveryCode && isOwed()) show({ step: 'saveRecoveryCode', session, recoveryCode });
    }

    session.live.subscribe((live, before) => {
      if (live.connection === 'online' && before.connection !== 'online') void offerRecoveryCode();
    });
    return { session, offerRecoveryCode };
  }

  function askForNewPassword(saved: SavedSession): void {
    const { device, account } = open(saved).session;
    show({ step: 'choosePassword', device, username: account.username, isRecovery: true });
  }

  async function enter(enrolled: Enrolled, { signal, endsAtMs }: ReturnType<typeof beginStep>) {
    stopIfAborted(signal);
    await (enrolled.owesPassword ? notes.save({ isOwed: true }) : notes.clear());
    stopIfAborted(signal);
    await storage.save(enrolled.saved);
    stopIfAborted(signal);
    enrolment = undefined;
    if (enrolled.owesPassword) return askForNewPassword(enrolled.saved);
    const { session, offerRecoveryCode } = open(enrolled.saved);
    const { recoveryCode } = enrolled;
    if (recoveryCode) return show({ step: 'saveRecoveryCode', session, recoveryCode });

    // The phone is signed in by now, whether or not a code arrives in the time that is left.
    await withDeadline({ timeoutMs: endsAtMs - Date.now() }, offerRecoveryCode).catch(noop);
    stopIfAborted(signal);
    if (state.getState().step !== 'saveRecoveryCode') show({ step: 'signedIn', session });
  }

  async function signInBy(prove: (signal: AbortSignal) => Promise<Entry>, options?: SignInOptions) {
    if (enrolment) await forget();
    const deadline = beginStep();
    try {
      const { begun, next } = await withDeadline(deadline, async (signal) => {
        const begun = await beginEnrolment(ports, firebase, await prove(signal));
        stopIfAborted(signal);
        options?.onProgress?.('unlocking');
        return { begun, next: await begun.unlock(signal) };
      });
      // A session in hand is given up only now, so a mistyped password does not cost it.
      if (current) await Promise.all([current.revokePhoneKey(), dropSession()]);
      stopIfAborted(deadline.signal);
      if (typeof next !== 'string') return await enter(next, deadline);
      enrolment = begun;
      show({ step: next, device: begun.device, username: begun.username });
    } catch (error) {
      if (!deadline.signal.aborted && !current) firebase.signOut();
      throw error;
    }
  }

  async function changePassword(password: string, currentPassword?: string): Promise<void> {
    if (!current) throw notSignedIn();
    await current.changePassword(password, currentPassword);
  }

  return {
    state,
    findDevice: (address) => findDevice(ports.transport, address),

    async restore() {
      const stepBefore = step;
      // A keychain that is still locked erases nothing: the next call reads it again.
      const [saved, note] = await Promise.all([storage.load(), notes.load()]).catch(() => []);
      if (current || enrolment || step !== stepBefore) return;
      if (!saved || step.signal.aborted) {
        if (state.getState().step === 'restoring') show({ step: 'signedOut' });
      } else if (note?.isOwed) askForNewPassword(saved);
      else show({ step: 'signedIn', session: open(saved).session });
    },

    signIn: (device, username, password, options) =>
      signInBy(
        (signal) => entries.byPassword({ device, username, password }, { ...options, signal }),
        options,
      ),

    signInByPairingCode: (code, options) =>
      signInBy((signal) => entries.byPairingCode(code, { ...options, signal }), options),

    signInByRecoveryCode: (device, code, options) =>
      signInBy((signal) => entries.byRecoveryCode(device, code, { ...options, signal }), options),

    async openLibrary(typed) {
      const begun = enrolment;
      if (!begun) throw notSignedIn();
      const code = readRecoveryCode(typed, begun.device);
      const deadline = beginStep();
      await enter(
        await withDeadline(deadline, (signal) => begun.openLibrary(code, signal)),
        deadline,
      );
    },

    changePassword,

    async choosePassword(password) {
      const begun = enrolment;
      if (!begun) return changePassword(password);
      const deadline = beginStep();
      try {
        const choose = (signal: AbortSignal) => begun.choosePassword(password, signal);
        await enter(await withDeadline(deadline, choose), deadline);
      } catch (error) {
        if (hasErrorCode(error, 'KEY_ALREADY_MADE')) await forget(error.code);
        throw error;
      }
    },

    async confirmRecoveryCode() {
      const opened = current;
      if (!opened) throw notSignedIn();
      if (state.getState().step !== 'saveRecoveryCode') return;
      await withDeadline(beginStep(), () => opened.confirmRecoveryCode());
      if (current === opened) show({ step: 'signedIn', session: opened.session });
    },

    async signOut() {
      await Promise.all([current?.revokePhoneKey(), forget()]);
    },
  };
}
