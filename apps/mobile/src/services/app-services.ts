import { createClient, type Client, type Observable } from '@hearthroll/client';
import { memoize } from 'es-toolkit';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { restoreLanguage } from '../i18n';
import type { Platform } from '../platform/types';
import { closeAccount, openAccount, type AccountServices } from './account-services';

export interface AppServices {
  client: Client;
  /** The signed-in account's services, once they are open. */
  account: Observable<AccountServices | null>;
  /**
   * Restores the language and the session, and gives the account's services, or null when nobody
   * is signed in. If it rejects (the keychain is locked, say), the next call tries again.
   */
  ready(): Promise<AccountServices | null>;
}

function createAppServices(platform: Platform): AppServices {
  const client = createClient(platform);
  const account = createStore<AccountServices | null>(() => null);
  const inTurn = pLimit(1);

  async function followSession(): Promise<AccountServices | null> {
    if (client.state.getState().step === 'restoring') {
      await restoreLanguage(platform);
      await client.restore();
    }
    const state = client.state.getState();
    const session = state.step === 'signedIn' ? state.session : undefined;
    const open = account.getState();
    if (open?.session === session) return open;

    account.setState(null, true);
    if (open) await closeAccount(platform, open);
    if (session) account.setState(await openAccount(platform, session), true);
    return account.getState();
  }

  const ready = () => inTurn(followSession);
  client.state.subscribe(() => void ready());
  return { client, account, ready };
}

/** The screens and the headless task share these, so that one engine owns the queue. */
export const getAppServices = memoize(createAppServices);
