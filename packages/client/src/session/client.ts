import {
  hasErrorCode,
  HearthrollError,
  SIGN_IN_TIMEOUT_MS,
  type ErrorCode,
} from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { stopIfAborted, withDeadline } from '../connection/deadline';
import { findDevice } from '../connection/find-device';
import type { ClientPorts } from '../ports';
import { beginEnrolment, type Enrolled, type Enrolment } from './enrolment';
import { createFirebaseSignIn } from './firebase-sign-in';
import { openSession, type OpenSession } from './open-session';
import { createSessionStorage, type SavedSession } from './saved-session';
import type { Client, SignInState } from './types';

const timeoutError = () =>
  new HearthrollError('SIGN_IN_TIMEOUT', 'Signing in took too long. Try again.');
const notSignedIn = () => new HearthrollError('SIGNED_OUT', 'Sign in first.');

export function createClient(ports: ClientPorts): Client {
  const state = createStore<SignInState>(() => ({ step: 'restoring' }));
  const storage = createSessionStorage(ports.secrets);
  const firebase = createFirebaseSignIn(ports);
  let current: OpenSession | undefined;
  /** Set while a first sign-in waits for its password. */
  let enrolment: Enrolment | undefined;
  let step = new AbortController();

  const show = (next: SignInState) => state.setState(next, true);

  /** Cancels the step under way, so that only the latest can change anything. */
  function beginStep() {
    step.abort();
    step = new AbortController();
    const timeoutMs = SIGN_IN_TIMEOUT_MS;
    return { timeoutMs, timeoutError, signal: step.signal, endsAtMs: Date.now() + timeoutMs };
  }

  async function dropSession(reason?: ErrorCode): Promise<void> {
    current?.close();
    current = enrolment = undefined;
    const cleared = storage.clear();
    show(reason ? { step: 'signedOut', reason } : { step: 'signedOut' });
    await cleared;
  }

  function forget(reason?: ErrorCode): Promise<void> {
    step.abort();
    firebase.signOut();
    return dropSession(reason);
  }

  function open(saved: SavedSession) {
    const opened = openSession({
      transport: ports.transport,
      files: ports.files,
      saved,
      save: storage.save,
      fetchToken: () => firebase.fetchToken(saved),
      onRevoked: forget,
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

  async function enter(enrolled: Enrolled, { signal, endsAtMs }: ReturnType<typeof beginStep>) {
    stopIfAborted(signal);
    await storage.save(enrolled.saved);
    stopIfAborted(signal);
    enrolment = undefined;
    const { session, offerRecoveryCode } = open(enrolled.saved);
    const { recoveryCode } = enrolled;
    if (recoveryCode) return show({ step: 'saveRecoveryCode', session, recoveryCode });

    // The phone is signed in by now, whether or not a code arrives in the time that is left.
    await withDeadline({ timeoutMs: endsAtMs - Date.now() }, offerRecoveryCode).catch(noop);
    stopIfAborted(signal);
    if (state.getState().step !== 'saveRecoveryCode') show({ step: 'signedIn', session });
  }

  return {
    state,
    findDevice: (address) => findDevice(ports.transport, address),

    async restore() {
      const stepBefore = step;
      // A keychain that is still locked erases nothing: the next call reads it again.
      const saved = await storage.load().catch(() => undefined);
      if (current || enrolment || step !== stepBefore) return;
      if (saved && !step.signal.aborted) show({ step: 'signedIn', session: open(saved).session });
      else if (state.getState().step === 'restoring') show({ step: 'signedOut' });
    },

    async signIn(device, username, password, options) {
      if (enrolment) await forget();
      const deadline = beginStep();
      try {
        const { begun, enrolled } = await withDeadline(deadline, async (signal) => {
          options?.onProgress?.('checkingPassword');
          const login = { device, username, password };
          const begun = await beginEnrolment(ports, firebase, login, signal);
          stopIfAborted(signal);
          options?.onProgress?.('unlocking');
          return { begun, enrolled: await begun.unlock(signal) };
        });
        // A session in hand is given up only now, so a mistyped password does not cost it.
        if (current) await Promise.all([current.revokePhoneKey(), dropSession()]);
        stopIfAborted(deadline.signal);
        if (enrolled) return await enter(enrolled, deadline);
        enrolment = begun;
        show({ step: 'choosePassword', device, username: begun.username });
      } catch (error) {
        if (!deadline.signal.aborted && !current) firebase.signOut();
        throw error;
      }
    },

    async choosePassword(password) {
      const begun = enrolment;
      if (!begun) throw notSignedIn();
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
