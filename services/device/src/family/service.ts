import { randomUUID } from 'node:crypto';
import { HearthrollError, type Member, REMOVED_MEMBER_DAYS } from '@hearthroll/contracts';
import pLimit from 'p-limit';
import { getActiveAccount, updateAccount } from '../accounts/queries';
import type { AccountService } from '../accounts/service';
import { assertOwner } from '../auth/roles';
import type { AuthService } from '../auth/service';
import type { Caller, Context } from '../context';
import type { Database } from '../database/tables';
import { daysBefore } from '../days';
import { notFound } from '../not-found';
import { enqueueTelling } from './cloud';
import type { Erasure } from './erasure';
import { findByUsername, findStanding, listMembers } from './queries';

export type FamilyService = ReturnType<typeof createFamilyService>;

/** The owner is none, and neither is someone whose erasure has begun. */
async function getMember(db: Database, id: string) {
  const standing = await findStanding(db, id);
  return standing?.role === 'member' && !standing.erasing ? standing : notFound('member');
}

export function createFamilyService(
  { db, vault, catalog, now }: Context,
  { accounts, auth, erasure }: { accounts: AccountService; auth: AuthService; erasure: Erasure },
) {
  /** So that nobody is added to a device that its owner is just leaving. */
  const inTurn = pLimit(1);

  function asOwner<Args extends unknown[], Result>(action: (...args: Args) => Promise<Result>) {
    return (caller: Caller, ...args: Args) =>
      inTurn(async () => {
        assertOwner(caller);
        await getActiveAccount(db, caller.accountId);
        return action(...args);
      });
  }

  /** It restores sign-in and no more: no key is touched. */
  async function pairingTicket(accountId: string) {
    await getMember(db, accountId);
    const { username } = await getActiveAccount(db, accountId);
    return { ticket: await vault.signTicket({ purpose: 'pair', accountId, username }) };
  }

  const setRemoved = (id: string, at: Date | null) =>
    catalog.commit(id, async (tx) => {
      // Removing twice does not start the days again.
      const since = (await getMember(tx, id)).disabled_at ?? at;
      await updateAccount(tx, id, { disabled_at: at && since });
      await enqueueTelling(tx, id);
    });

  return {
    async list(caller: Caller): Promise<Member[]> {
      assertOwner(caller);
      return (await listMembers(db)).map((row) => ({
        id: row.id,
        username: row.username,
        role: row.role,
        hasJoined: row.key_id !== null,
        storedBytes: row.bytes ?? 0,
        lastBackupAt: row.last_backup_at?.toISOString() ?? null,
        erasesAt:
          row.disabled_at && daysBefore(+row.disabled_at, -REMOVED_MEMBER_DAYS).toISOString(),
      }));
    },

    /** Until its person has joined, a name can be added again: Firebase may have missed it. */
    add: asOwner(async (username: string) => {
      const earlier = await findByUsername(db, username);
      if (earlier?.key_id || earlier?.disabled_at) {
        throw new HearthrollError('USERNAME_TAKEN', 'Someone on this device has that username.');
      }
      const id = earlier?.id ?? randomUUID();
      await accounts.add({ id, username, role: 'member' });
      return pairingTicket(id);
    }),

    reset: asOwner(pairingTicket),

    remove: asOwner(async (id: string, phoneTime?: string) => {
      await getMember(db, id);
      const at = new Date(Math.max(now(), phoneTime ? Date.parse(phoneTime) : 0));
      await setRemoved(id, at).finally(() => auth.shutOut(id));
      // Someone who never joined has nothing that is worth the wait.
      await erasure.begin(id, async (tx) => ((await getMember(tx, id)).key_id ? null : 'account'));
    }),

    restore: asOwner((id: string) => setRemoved(id, null)),

    async eraseOwnData(caller: Caller, password: string): Promise<{ ticket?: string }> {
      const { accountId, role } = caller;
      await accounts.confirmPassword(caller, password);
      const scope = await inTurn(erasure.begin, accountId, async (tx) => {
        await getActiveAccount(tx, accountId);
        return role === 'owner' && (await listMembers(tx)).length > 1 ? 'library' : 'account';
      });
      if (scope !== 'account') return {};
      return { ticket: await vault.signTicket({ purpose: 'delete', accountId }) };
    },
  };
}
