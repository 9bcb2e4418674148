import { hash } from 'node:crypto';
import {
  HearthrollError,
  isPhonePass,
  phoneIdOf,
  type SignedInPhone,
  type UnlockChallenge,
  unlockProofOf,
} from '@hearthroll/contracts';
import { getActiveAccount } from '../accounts/queries';
import type { Caller, Context, KeyHolder, Visitor } from '../context';
import { notFound } from '../not-found';
import {
  deletePhone,
  findPhone,
  insertPhone,
  listPhones,
  saveLastCall,
  saveLastSeen,
} from './queries';
import { invalidToken, type TokenVerifier } from './token-verifier';

const LAST_SEEN_STEP_MS = 60_000;

export type AuthService = ReturnType<typeof createAuthService>;

const hashOf = (text: string) => hash('sha256', text, 'buffer');

export const signedOut = () =>
  new HearthrollError('PHONE_KEY_INVALID', 'This phone is not signed in. Sign in again.');

/** Decides who is calling, and which phones are signed in. */
export function createAuthService(context: Context, verifyToken: TokenVerifier) {
  const { db, vault, catalog, log, now } = context;
  /** By phone id, so that a repeated call costs no query. */
  const admitted = new Map<string, { token: string; caller: Caller; seenAtMs: number }>();
  /** By the hash of an admitted phone's key or pass, as an id takes three slow ones to work out. */
  const phoneIds = new Map<string, string>();
  /** A call that was being checked while anyone was turned away is checked again. */
  let dismissals = 0;
  const signOutListeners: ((phoneId: string) => void)[] = [];

  async function accountIdOf(token: string): Promise<string> {
    const { uid, deviceId } = await verifyToken(token);
    if (deviceId !== context.deviceId) throw invalidToken();
    return uid;
  }

  function unlockedKeyOf(accountId: string) {
    const key = vault.keyOf(accountId);
    if (key) return key;
    throw new HearthrollError('DEVICE_LOCKED', 'The home device has restarted, and is locked.');
  }

  function recall(phoneId: string, token: string): Caller | undefined {
    const known = admitted.get(phoneId);
    if (known?.token !== token) return undefined;
    if (Math.abs(now() - known.seenAtMs) >= LAST_SEEN_STEP_MS) {
      known.seenAtMs = now();
      saveLastSeen(db, phoneId, new Date(now())).catch((error) =>
        log.fault("A phone's visit was not noted", error),
      );
    }
    return known.caller;
  }

  /**
   * For the home listener alone: the last token verified for a phone stays good past its
   * expiry, so that an internet outage stops nothing at home. `phoneKey` may be its pass.
   */
  async function admitAtHome(token: string, phoneKey: string): Promise<Caller> {
    const keyHash = hash('sha256', phoneKey);
    const phoneId = phoneIds.get(keyHash) ?? phoneIdOf(phoneKey);
    const known = recall(phoneId, token);
    if (known) {
      phoneIds.set(keyHash, phoneId);
      return known;
    }

    const dismissalsBefore = dismissals;
    const phone = await findPhone(db, phoneId);
    // Said whatever the token's age, so that a phone learns it also with Firebase out of reach.
    if (!phone) throw signedOut();
    const isLastToken = phone.token_hash?.equals(hashOf(token));
    const accountId = isLastToken ? phone.account_id : await accountIdOf(token);
    if (phone.account_id !== accountId) throw signedOut();

    const { username, role } = await getActiveAccount(db, accountId);
    const key = isPhonePass(phoneKey)
      ? unlockedKeyOf(accountId)
      : await vault.openByPhoneKey(accountId, phoneKey);
    await saveLastCall(db, phoneId, hashOf(token), new Date(now()));
    if (dismissals !== dismissalsBefore) return admitAtHome(token, phoneKey);

    const caller = { accountId, phoneId, username, role, key };
    admitted.set(phoneId, { token, caller, seenAtMs: now() });
    vault.unlock(caller);
    return caller;
  }

  function dismiss(matches: (caller: Caller) => boolean): void {
    dismissals++;
    for (const [phoneId, { caller }] of admitted) {
      if (!matches(caller)) continue;
      admitted.delete(phoneId);
      for (const listener of signOutListeners) listener(phoneId);
    }
  }

  return {
    async identify(token: string): Promise<Visitor> {
      const account = await getActiveAccount(db, await accountIdOf(token));
      const { id: accountId, username, role, keyId } = account;
      return { accountId, username, role, hasKey: keyId !== null, token };
    },

    admitAtHome,

    /** For every other listener, where a token counts only until it expires. */
    async admitFromAway(token: string, phoneKey: string): Promise<Caller> {
      await accountIdOf(token);
      return admitAtHome(token, phoneKey);
    },

    proveUnlocked: ({ accountId }: Visitor, { salt, nonce }: UnlockChallenge) =>
      unlockProofOf(unlockedKeyOf(accountId).unlockSecretFor(salt), nonce),

    /** Signs a phone in, and resolves to its key. */
    async addPhone({ accountId, key }: KeyHolder, token: string, name: string): Promise<string> {
      const phoneKey = await vault.makePhoneKey(accountId, key);
      const id = phoneIdOf(phoneKey);
      const sealed = key.seal('phones', id, { name });
      const at = new Date(now());
      await catalog.commit(accountId, async (tx) => {
        await insertPhone(tx, { id, account_id: accountId, sealed, created_at: at });
        await saveLastCall(tx, id, hashOf(token), at);
      });
      await admitAtHome(token, phoneKey);
      return phoneKey;
    },

    async listPhones({ accountId, phoneId, key }: Caller): Promise<SignedInPhone[]> {
      return (await listPhones(db, accountId)).map((phone) => ({
        id: phone.id,
        name: key.open('phones', phone).name,
        signedInAt: phone.created_at.toISOString(),
        lastSeenAt: phone.seen_at?.toISOString() ?? null,
        isCurrent: phone.id === phoneId,
      }));
    },

    async signOut({ accountId }: Caller, phoneId: string): Promise<void> {
      if ((await findPhone(db, phoneId))?.account_id !== accountId) notFound('phone');
      await catalog
        .commit(accountId, (tx) => deletePhone(tx, accountId, phoneId))
        .finally(() => dismiss((caller) => caller.phoneId === phoneId));
      await vault.removePhoneKey(accountId, phoneId);
    },

    /**
     * Drops an account's admitted callers, sockets and transfers, and forgets its key.
     * Call it once the account's disabling, or the removal of its phones, is committed.
     */
    shutOut(accountId: string): void {
      dismiss((caller) => caller.accountId === accountId);
      vault.lock(accountId);
    },

    onSignOut: (listener: (phoneId: string) => void) => void signOutListeners.push(listener),
  };
}
