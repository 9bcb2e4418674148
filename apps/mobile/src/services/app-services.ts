import { createClient, type Client, type Observable } from '@hearthroll/client';
import { memoize, noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { restoreLanguage } from '../i18n';
import type { Platform } from '../platform/types';
import {
  closeAccount,
  finishInterruptedSignOut,
  openAccount,
  type AccountServices,
} from './account-services';

export interface AppServices {
  client: Client;
  /** The signed-in account's services, once they are open. */
  account: Observable<AccountServices | null>;
  /**
   * Restores the language and the session, and gives the account's services, or null when nobody
   * is signed in. What could not be read (a keychain still locked) is read again by the next call.
   */
  ready(): Promise<AccountServices | null>;
}

function createAppServices(platform: Platform): AppServices {
  const client = createClient(platform);
  const account = createStore<AccountServices | null>(() => null);
  const inTurn = pLimit(1);

  async function followSession(): Promise<void> {
    const open = account.getState();
    const before = client.state.getState();
    if (open && !('session' in before && before.session === open.session)) {
      account.setState(null, true);
      await closeAccount(platform, open);
    }
    const state = client.state.getState();
    if (state.step === 'signedIn' && !account.getState()) {
      account.setState(openAccount(platform, state.session), true);
    }
  }

  async function restore(): Promise<AccountServices | null> {
    const { step } = client.state.getState();
    await restoreLanguage(platform);
    if (step === 'restoring') await finishInterruptedSignOut(platform);
    if (step === 'restoring' || step === 'signedOut') await client.restore();
    await followSession();
    return account.getState();
  }

  // A failure here comes up again in `ready`, where someone is there to be told.
  client.state.subscribe(() => void inTurn(followSession).catch(noop));
  return { client, account, ready: () => inTurn(restore) };
}

/** The screens and the headless task share these, so that one engine owns the queue. */
export const getAppServices = memoize(createAppServices);
