import { DAY_MS } from '@hearthroll/contracts';
import { chunk, sortBy, sumBy } from 'es-toolkit';
import { untilAborted, whileAdvancing } from '../backup/watch';
import type { LocalItem } from '../ports';
import { HASHES_PER_LOOK, lookFor, objectionTo } from './device-checks';
import { hindranceOf, phoneStalled, standingsOf } from './phone-checks';
import type { Candidate, FreeSpacePorts, Stayer, StayReason, Survey } from './types';

/** Backup takes these to be done, and would never look at them again by itself. */
const CURED_BY_BACKUP: StayReason[] = ['unsent', 'changed', 'partMissing'];

export function handToBackup({ backup }: FreeSpacePorts, stayers: Stayer[]): void {
  const curable = stayers.filter(({ reason }) => CURED_BY_BACKUP.includes(reason));
  if (curable.length > 0) backup.sendAgain(curable.map(({ item }) => item.localId));
}

/** An item with no date at all counts as the newest. */
const timeOf = ({ item }: { item: LocalItem }) =>
  item.libraryTimeMs ?? (item.modifiedMs || Number.MAX_SAFE_INTEGER);

async function listEverything({ photos }: FreeSpacePorts, signal: AbortSignal) {
  // Pages can overlap while the library changes.
  const items = new Map<string, LocalItem>();
  let cursor: string | undefined;
  do {
    const page = await whileAdvancing(signal, phoneStalled, () => photos.list({ cursor }));
    for (const item of page.items) items.set(item.localId, item);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return [...items.values()];
}

interface Sent extends Omit<Candidate, 'byteSize'> {
  /** Backup found it deleted on the device, and so never looked at its further parts. */
  wasSkipped: boolean;
}

function askBackup({ backup }: FreeSpacePorts, items: LocalItem[]) {
  const sent: Sent[] = [];
  const stayers: Stayer[] = [];
  for (const item of items) {
    const job = backup.jobs().get(item.localId);
    if (job?.state !== 'done' || !job.contentHash) stayers.push({ item, reason: 'unsent' });
    else if (job.modifiedMs !== item.modifiedMs) stayers.push({ item, reason: 'changed' });
    else {
      const contentHashes = [job.contentHash, ...job.partHashes];
      sent.push({ item, contentHashes, wasSkipped: job.outcome === 'deleted' });
    }
  }
  return { sent, stayers };
}

async function askDevice(ports: FreeSpacePorts, sent: Sent[], signal: AbortSignal) {
  const hashes = sent.flatMap(({ contentHashes }) => contentHashes);
  const findings = await lookFor(ports.session, hashes, signal);
  const standings = await untilAborted(signal, () => standingsOf(ports, sent));
  const sizeOf = (contentHash: string) => {
    const file = findings.get(contentHash);
    return file?.state === 'present' ? file.byteSize : 0;
  };

  const { candidates, stayers }: Survey = { candidates: [], stayers: [] };
  for (const { item, contentHashes, wasSkipped } of sent) {
    const standing = standings.get(item.localId);
    if (!standing) continue;
    const reason =
      objectionTo(contentHashes, findings) ?? (wasSkipped ? 'unsent' : hindranceOf(item, standing));
    if (reason) stayers.push({ item, reason });
    else candidates.push({ item, contentHashes, byteSize: sumBy(contentHashes, sizeOf) });
  }
  handToBackup(ports, stayers);
  return { candidates, stayers };
}

/** Sorts the phone's whole library into what may go and what must stay. It opens no file. */
export async function surveyPhone(
  ports: FreeSpacePorts,
  { signal, onProgress }: { signal: AbortSignal; onProgress?: (fraction: number) => void },
): Promise<Survey> {
  const { candidates, stayers }: Survey = { candidates: [], stayers: [] };
  const batches = chunk(await listEverything(ports, signal), HASHES_PER_LOOK);
  for (const [index, items] of batches.entries()) {
    onProgress?.(index / batches.length);
    const byBackup = askBackup(ports, items);
    const byDevice = await askDevice(ports, byBackup.sent, signal);
    candidates.push(...byDevice.candidates);
    stayers.push(...byBackup.stayers, ...byDevice.stayers);
  }
  return { candidates: sortBy(candidates, [timeOf]), stayers };
}

/** The part of a survey that was taken more than `keepDays` ago. With 0, all of it. */
export function olderThan(survey: Survey, keepDays: number, nowMs: number): Survey {
  if (keepDays === 0) return survey;
  const isOld = (entry: { item: LocalItem }) => timeOf(entry) < nowMs - keepDays * DAY_MS;
  return { candidates: survey.candidates.filter(isOld), stayers: survey.stayers.filter(isOld) };
}
