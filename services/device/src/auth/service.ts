import { createHash } from 'node:crypto';
import { HearthrollError } from '@hearthroll/contracts';
import { findAccount } from '../accounts/queries';
import type { Caller, Context, KeyHolder, Visitor } from '../context';
import { phoneIdOf } from '../vault/vault';
import { deletePhone, findPhone, insertPhone, saveLastToken } from './queries';
import { invalidToken, type TokenVerifier } from './token-verifier';

export type AuthService = ReturnType<typeof createAuthService>;

const hashOf = (token: string) => createHash('sha256').update(token).digest();

const signedOut = () =>
  new HearthrollError('PHONE_KEY_INVALID', 'This phone is not signed in. Sign in again.');

/** Decides who is calling, and which phones are signed in. */
export function createAuthService(context: Context, verifyToken: TokenVerifier) {
  const { db, vault, catalog, now } = context;
  /** By phone id, so that a repeated call costs one hash and no query. */
  const admitted = new Map<string, { token: string; caller: Caller }>();
  /** Guards against a call that was being checked while its phone signed out. */
  const removed = new Set<string>();
  const signOutListeners: ((phoneId: string) => void)[] = [];

  async function accountIdOf(token: string): Promise<string> {
    const { uid, deviceId } = await verifyToken(token);
    if (deviceId !== context.deviceId) throw invalidToken();
    return uid;
  }

  /**
   * For the home listener alone: the last token verified for a phone stays good past its
   * expiry, so that an internet outage stops nothing at home.
   */
  async function admitAtHome(token: string, phoneKey: string): Promise<Caller> {
    const phoneId = phoneIdOf(phoneKey);
    const known = admitted.get(phoneId);
    if (known?.token === token) return known.caller;

    const phone = await findPhone(db, phoneId);
    const isLastToken = phone?.token_hash?.equals(hashOf(token));
    const accountId = phone && isLastToken ? phone.account_id : await accountIdOf(token);
    if (phone?.account_id !== accountId) throw signedOut();

    const caller = { accountId, phoneId, key: await vault.openByPhoneKey(accountId, phoneKey) };
    if (!isLastToken) await saveLastToken(db, phoneId, hashOf(token));
    if (removed.has(phoneId)) throw signedOut();
    admitted.set(phoneId, { token, caller });
    return caller;
  }

  return {
    async identify(token: string): Promise<Visitor> {
      const account = await findAccount(db, await accountIdOf(token));
      if (!account) {
        throw new HearthrollError('ACCOUNT_UNKNOWN', 'This device has no such account.');
      }
      const { id: accountId, username, role, keyId } = account;
      return { accountId, username, role, hasKey: keyId !== null, token };
    },

    admitAtHome,

    /** For every other listener, where a token counts only until it expires. */
    async admitFromAway(token: string, phoneKey: string): Promise<Caller> {
      await accountIdOf(token);
      return admitAtHome(token, phoneKey);
    },

    /** Signs a phone in, and resolves to its key. */
    async addPhone({ accountId, key }: KeyHolder, token: string, name: string): Promise<string> {
      const phoneKey = await vault.makePhoneKey(accountId, key);
      const id = phoneIdOf(phoneKey);
      const sealed = key.seal('phones', id, { name });
      await catalog.commit(accountId, async (tx) => {
        await insertPhone(tx, { id, account_id: accountId, sealed, created_at: new Date(now()) });
        await saveLastToken(tx, id, hashOf(token));
      });
      return phoneKey;
    },

    async signOut({ accountId, phoneId }: Caller): Promise<void> {
      await catalog.commit(accountId, async (tx) => {
        await deletePhone(tx, accountId, phoneId);
        removed.add(phoneId);
        admitted.delete(phoneId);
        for (const listener of signOutListeners) listener(phoneId);
      });
      await vault.removePhoneKey(accountId, phoneId);
    },

    onSignOut: (listener: (phoneId: string) => void) => void signOutListeners.push(listener),
  };
}
