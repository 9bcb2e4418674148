import { sql } from 'kysely';
import type { Database } from '../database/tables';

/** Each kind of background job and what it carries: ids only. */
export interface Jobs {
  analyse: { accountId: string; versionId: string };
  erase: { accountId: string; fileIds: string[] };
  eraseAccount: { accountId: string };
  snapshot: { accountId: string };
  sweep: { accountId: string };
  tellCloud: { accountId: string };
  /** With no `accountId` it outlasts the account's erasure, which it may have to report. */
  tellPair: { memberId: string; pairId: string };
  tidy: object;
}

/** The lowest runs first. */
const PRIORITY: Record<keyof Jobs, number> = {
  erase: 0,
  eraseAccount: 0,
  tellCloud: 0,
  tellPair: 0,
  snapshot: 1,
  tidy: 1,
  sweep: 2,
  analyse: 2,
};
/** Others give up after a few days. A disk or the internet can be away for longer. */
const MAX_ATTEMPTS: Partial<Record<keyof Jobs, number>> = {
  eraseAccount: 30_000,
  tellCloud: 30_000,
  tellPair: 30_000,
};

interface JobOptions {
  /** A job replaces a waiting one of the same kind and key. */
  key?: string;
  delayMs?: number;
}

const jobKey = (kind: keyof Jobs, key: string) => `${kind}/${key}`;

/** Given a transaction, the job exists exactly if that commits. */
export async function enqueue<Kind extends keyof Jobs>(
  db: Database,
  kind: Kind,
  payload: Jobs[Kind],
  { key, delayMs = 0 }: JobOptions = {},
): Promise<void> {
  const { rows } = await sql<{ id: number | null }>`
    select id from graphile_worker.add_job(
      ${kind},
      ${JSON.stringify(payload)}::json,
      priority => ${PRIORITY[kind]},
      max_attempts => ${MAX_ATTEMPTS[kind] ?? null},
      flags => ${'accountId' in payload ? [payload.accountId] : null},
      job_key => ${key === undefined ? null : jobKey(kind, key)},
      run_at => now() + ${delayMs} * interval '1 millisecond'
    )`.execute(db);
  // The queue adds nothing if a worker takes the job with this key in that very moment.
  if (rows[0]?.id === null) await enqueue(db, kind, payload, { key, delayMs });
}

export function enqueueAnalysis(db: Database, accountId: string, versionId: string) {
  return enqueue(db, 'analyse', { accountId, versionId }, { key: versionId });
}

/** The same for any number of versions, in one statement and in their order. */
export async function enqueueAnalyses(db: Database, accountId: string, versionIds: string[]) {
  const specs = versionIds.map((versionId) => ({
    identifier: 'analyse',
    payload: { accountId, versionId } satisfies Jobs['analyse'],
    priority: PRIORITY.analyse,
    flags: [accountId],
    job_key: jobKey('analyse', versionId),
  }));
  await sql`
    select from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}::json)
    ))`.execute(db);
}

export function enqueueSnapshot(db: Database, accountId: string, delayMs = 0) {
  return enqueue(db, 'snapshot', { accountId }, { key: accountId, delayMs });
}

/** Drops the jobs that wait to be done for an account. */
export async function dropJobs(db: Database, accountId: string): Promise<void> {
  await sql`
    select from graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where flags ? ${accountId})
    )`.execute(db);
}
