import { REMOVED_MEMBER_DAYS } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { listAccountIds, updateAccount } from '../accounts/queries';
import type { AuthService } from '../auth/service';
import type { Context } from '../context';
import type { Database, Tables } from '../database/tables';
import { daysBefore } from '../days';
import { clearAccount, clearErasedAccounts } from '../disks/clear-account';
import { enqueueUnpairings } from '../feed/telling';
import { buryUnnamedOriginals } from '../health/bury-unnamed';
import { dropJobs, enqueue, type Jobs } from '../jobs/queue';
import type { UploadService } from '../uploads/service';
import { createActivity } from './activity';
import { createCloudTeller, enqueueTelling } from './cloud';
import * as queries from './queries';

export type Erasure = ReturnType<typeof createErasure>;
type Scope = Tables['accounts']['erasing'];

export interface ErasureOptions {
  /** Where the Cloud Functions are. Without it, Firebase hears of no removal. */
  functionsUrl?: string;
  /** Called once the last account has gone, and at each start from then until there is a new one. */
  onAbandoned?: () => void;
}

export const enqueueErasure = (db: Database, accountId: string) =>
  enqueue(db, 'eraseAccount', { accountId }, { key: accountId });

/** Erases an account, or only its library. Every step can be done again, so a restart is no harm. */
export function createErasure(
  context: Context,
  { auth, uploads }: { auth: AuthService; uploads: UploadService },
  { functionsUrl, onAbandoned }: ErasureOptions,
) {
  const { db, mirror, vault, catalog, log, now } = context;
  const activity = createActivity();
  const tellCloud = createCloudTeller(context, functionsUrl);
  const oneAtATime = pLimit(1);

  /** `decide` runs under the account's lock. Once it has named a scope, there is no way back. */
  async function begin(accountId: string, decide: (tx: Database) => Promise<Scope>) {
    let scope = null as Scope;
    try {
      await catalog.commit(accountId, async (tx) => {
        scope = await decide(tx);
        if (!scope) return;
        await updateAccount(tx, accountId, { erasing: scope, disabled_at: new Date(now()) });
        while (await queries.burySome(tx, accountId, 'phone'));
        await enqueueErasure(tx, accountId);
      });
    } finally {
      if (scope) auth.shutOut(accountId);
    }
    return scope;
  }

  async function reportIfAbandoned(): Promise<void> {
    if ((await listAccountIds(db)).length > 0) return;
    const buried = await queries.findBuriedAccounts(db);
    if (buried.length === 0) return;
    // No job runs on a device that waits for setup. If this fails, the next claim sees to it.
    await Promise.all(buried.map(({ id }) => tellCloud({ accountId: id }))).catch(noop);
    await clearErasedAccounts(mirror, buried);
    onAbandoned?.();
  }

  async function erase(accountId: string): Promise<void> {
    const standing = await queries.findStanding(db, accountId);
    const scope = standing ? standing.erasing : 'account';
    if (!scope) return;
    const commit = <T>(work: (tx: Database) => Promise<T>) => catalog.commit(accountId, work);

    await activity.close(accountId);
    await commit(async (tx) => {
      // Where the sign-in goes too, Firebase ends its pairs by itself.
      if (scope === 'library') await enqueueUnpairings(tx, accountId);
      await queries.deleteBelongings(tx, accountId);
    });
    if (scope === 'library') await buryUnnamedOriginals(context, accountId);
    await clearAccount(mirror, accountId, scope === 'account' ? ['catalog'] : ['catalog', 'keys']);
    for (const { id } of await queries.listUploads(db, accountId)) {
      await uploads.cancel({ accountId }, id);
    }
    for (const kind of ['phone', 'asset', 'file'] as const) {
      while (await commit((tx) => queries.burySome(tx, accountId, kind)));
    }
    for (const { id } of await queries.listBuriedPhones(db, accountId)) {
      await vault.removePhoneKey(accountId, id);
    }
    await commit(async (tx) => {
      await queries.deleteTraces(tx, accountId);
      await dropJobs(tx, accountId);
      if (scope === 'library') return;
      await queries.buryAccount(tx, accountId);
      await enqueueTelling(tx, accountId);
    });
    await catalog.snapshot(accountId);

    if (scope === 'account') return reportIfAbandoned();
    activity.reopen(accountId);
    const emptied = { erasing: null, disabled_at: null, emptied: true };
    await commit((tx) => updateAccount(tx, accountId, emptied));
  }

  /** Begins with every member who was removed long enough ago. */
  async function beginOverdue(): Promise<void> {
    const before = daysBefore(now(), REMOVED_MEMBER_DAYS);
    const isDue = (row?: { role: string; disabled_at: Date | null }) =>
      row?.role === 'member' && row.disabled_at !== null && row.disabled_at <= before;
    for (const { id } of (await queries.listMembers(db)).filter(isDue)) {
      await begin(id, async (tx) => (isDue(await queries.findStanding(tx, id)) ? 'account' : null));
    }
  }

  return {
    activity,
    begin,
    beginOverdue,
    jobs: {
      eraseAccount: ({ accountId }: Jobs['eraseAccount']) => oneAtATime(erase, accountId),
      tellCloud,
    },

    /** For each start, once a new owner's account is there. */
    async catchUp(): Promise<void> {
      for (const step of [beginOverdue, reportIfAbandoned]) {
        await step().catch((error) => log.fault('An erasure is behind', error));
      }
    },
  };
}
