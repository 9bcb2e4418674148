import type { ErrorCode } from '@hearthroll/contracts';
import { attempt, isString } from 'es-toolkit';
import { z } from 'zod';
import { newJob, type Job } from './job';

/** A job as it is saved. Few jobs have begun and not finished, and only they have a last cell. */
type Row = [
  localId: string,
  kind: number,
  fileName: string,
  byteSize: number | null,
  libraryTimeMs: number | null,
  modifiedMs: number,
  durationMs: number | null,
  doneOrQueuedAtMs: number,
  total: number,
  outcome: number,
  assetId: string | null,
  contentHash: string | null,
  partHashes: string,
  progress?: unknown,
];

const KINDS = ['photo', 'video'] as const;
const OUTCOMES = [null, 'sent', 'duplicate', 'deleted'] as const;

const partShape = { ref: z.string(), sha256: z.string(), size: z.number() };
const progressSchema = z.object({
  state: z.enum(['queued', 'paused', 'failed']),
  bytesSent: z.number(),
  attempts: z.number(),
  fault: z.object({ code: z.custom<ErrorCode>(isString), message: z.string() }).nullable(),
  retryAtMs: z.number().nullable(),
  staged: z.object({ ...partShape, handle: z.string() }).nullable(),
  stored: z.array(z.object({ ...partShape, assetId: z.string(), sent: z.boolean() })),
});

// Every launch reads a row for each photo on the phone, which is too many for a schema.
type Check = (cell: unknown) => boolean;
const orNull = (check: Check) => (cell: unknown) => cell === null || check(cell);
const CELL_CHECKS: Check[] = [
  isString,
  Number.isInteger,
  isString,
  orNull(Number.isFinite),
  orNull(Number.isFinite),
  Number.isFinite,
  orNull(Number.isFinite),
  Number.isFinite,
  Number.isFinite,
  Number.isInteger,
  orNull(isString),
  orNull(isString),
  isString,
];

function isRow(value: unknown): value is Row {
  return Array.isArray(value) && CELL_CHECKS.every((check, index) => check(value[index]));
}

function toRow(job: Job): Row {
  const row: Row = [
    job.localId,
    KINDS.indexOf(job.kind),
    job.fileName,
    job.byteSize,
    job.libraryTimeMs,
    job.modifiedMs,
    job.durationMs,
    job.doneAtMs ?? job.queuedAtMs,
    job.total,
    OUTCOMES.indexOf(job.outcome),
    job.assetId,
    job.contentHash,
    job.partHashes.join(' '),
  ];
  const { bytesSent, attempts, fault, retryAtMs, staged, stored } = job;
  if (job.state !== 'done' && (attempts > 0 || fault || staged || stored.length > 0)) {
    const state = job.state === 'sending' ? 'paused' : job.state;
    row.push({ state, bytesSent, attempts, fault, retryAtMs, staged, stored });
  }
  return row;
}

function fromRow(row: Row): Job {
  const item = {
    localId: row[0],
    kind: KINDS[row[1]] ?? 'photo',
    fileName: row[2],
    byteSize: row[3],
    libraryTimeMs: row[4],
    modifiedMs: row[5],
    durationMs: row[6],
  };
  const job = newJob(item, row[7], row[11]);
  job.total = row[8];
  job.outcome = OUTCOMES[row[9]] ?? null;
  if (job.outcome) {
    job.state = 'done';
    job.doneAtMs = row[7];
    job.bytesSent = job.total;
    job.assetId = row[10];
    if (row[12]) job.partHashes = row[12].split(' ');
  } else if (row[13]) {
    Object.assign(job, progressSchema.safeParse(row[13]).data);
  }
  return job;
}

export function encodeJobs(jobs: Job[]): string {
  return JSON.stringify(jobs.map(toRow));
}

/** Leaves out whatever is damaged. The next scan queues those items again. */
export function decodeJobs(text: string): Job[] {
  const [, rows] = attempt((): unknown => JSON.parse(text));
  return Array.isArray(rows) ? rows.filter(isRow).map(fromRow) : [];
}
