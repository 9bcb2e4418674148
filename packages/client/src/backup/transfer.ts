import { hasErrorCode, HearthrollError, type ErrorCode } from '@hearthroll/contracts';
import { sumBy } from 'es-toolkit';
import { cancelled, stopIfAborted } from '../connection/deadline';
import type { UploadDetails } from '../media-store/types';
import type { LocalPart } from '../ports';
import type { FileSender } from './file-sender';
import { discardCopy, type Job, type StagedPart } from './job';
import type { ActiveUpload, BackupOptions } from './types';
import { whileAdvancing } from './watch';

/** While sending, these mean that what was prepared or stored earlier no longer holds. */
const STALE_CODES: ErrorCode[] = [
  'CHUNK_TOO_SMALL',
  'FILE_MISSING',
  'FILE_UNREADABLE',
  'HASH_MISMATCH',
  'NOT_FOUND',
  'SIZE_EXCEEDED',
];

const readTimedOut = () =>
  new HearthrollError('FILE_READ_TIMEOUT', 'Reading the file made no progress for a minute.');
const downloadStalled = () =>
  new HearthrollError('FILE_IN_CLOUD', 'The original could not be downloaded from iCloud.');

export interface TransferContext extends Pick<
  BackupOptions,
  'files' | 'folderOf' | 'intent' | 'timeZone'
> {
  sender: FileSender;
  put(job: Job): void;
  save(): Promise<unknown>;
  onProgress(bytesSent: number): void;
  onAcknowledged(job: Job): void;
}

/** One go at one job: each of its parts in turn. Once aborted, it records nothing more. */
export class Transfer implements ActiveUpload {
  job: Job;
  step: ActiveUpload['step'];
  fraction: number;
  private readonly context: TransferContext;
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;

  constructor(job: Job, context: TransferContext) {
    this.job = job;
    this.context = context;
    this.step = job.staged ? 'sending' : 'hashing';
    this.fraction = job.bytesSent / (job.total || 1);
  }

  get unacknowledgedBytes(): number {
    const { total, bytesSent } = this.job;
    return this.step === 'sending' ? Math.round(this.fraction * total) - bytesSent : 0;
  }

  abort() {
    this.controller.abort();
  }

  /** Resolves with the finished job. */
  async run(): Promise<Job> {
    this.record({ state: 'sending', fault: null, retryAtMs: null });
    try {
      await this.sendParts();
    } catch (error) {
      if (this.signal.aborted || !this.job.staged || !hasErrorCode(error, ...STALE_CODES)) {
        throw error;
      }
      await this.unstage({ stored: [], bytesSent: 0 });
      await this.sendParts();
    }
    return finished(this.job);
  }

  private record(change: Partial<Job>) {
    stopIfAborted(this.signal);
    this.job = { ...this.job, ...change };
    this.context.put(this.job);
  }

  private show(step: ActiveUpload['step'], fraction: number, bytesSent = 0) {
    if (this.signal.aborted) return;
    this.step = step;
    this.fraction = fraction;
    this.context.onProgress(bytesSent);
  }

  private async sendParts() {
    const parts = await whileAdvancing(this.signal, readTimedOut, () =>
      this.context.files.listParts(this.job.localId),
    );
    if (parts.length === 0) throw new HearthrollError('FILE_MISSING', 'It has no file behind it.');

    for (const part of parts) {
      if (this.job.stored.some(({ ref }) => ref === part.ref)) continue;
      const { staged } = this.job;
      try {
        await this.sendPart(part, staged?.ref === part.ref ? staged : await this.stage(part));
      } catch (error) {
        if (!hasErrorCode(error, 'DELETED_ON_DEVICE')) throw error;
        if (part.role === 'original') break;
      }
    }
    await this.unstage();
  }

  private async stage({ ref, role }: LocalPart): Promise<StagedPart> {
    const { files } = this.context;
    await this.unstage();
    this.show('hashing', 0);
    const stalled = () => (this.step === 'downloading' ? downloadStalled() : readTimedOut());

    const staged = await whileAdvancing(this.signal, stalled, async (signal, advanced) => {
      const file = await files.prepare(ref, {
        // Nothing runs on a network that the settings rule out, so iCloud may use this one.
        allowNetwork: true,
        signal,
        onProgress: (step, fraction) => {
          if (signal.aborted) return;
          advanced();
          this.show(step, fraction);
        },
      });
      if (signal.aborted || this.signal.aborted) {
        await discardCopy(files, file);
        throw cancelled();
      }
      const part = { ...file, ref };
      const bytesSent = this.storedBytes();
      const contentHash = role === 'original' ? file.sha256 : this.job.contentHash;
      this.record({ staged: part, contentHash, bytesSent, total: bytesSent + file.size });
      return part;
    });
    await this.context.save();
    return staged;
  }

  /** The copy goes before the note of it, so being killed in between leaves nothing behind. */
  private async unstage(change: Partial<Job> = {}) {
    if (!this.job.staged) return;
    await discardCopy(this.context.files, this.job.staged);
    this.record({ ...change, staged: null });
  }

  private async sendPart(part: LocalPart, file: StagedPart) {
    const before = this.storedBytes();
    const showAt = (position: number, bytesSent?: number) =>
      this.show('sending', (before + position) / (this.job.total || 1), bytesSent);
    const reach = (offset: number) => {
      this.record({ bytesSent: before + offset });
      showAt(offset);
    };

    const result = await this.context.sender.send(file, this.detailsOf(part), {
      signal: this.signal,
      onOpened: reach,
      onLeft: (bytes, position) => showAt(position, bytes),
      onAcknowledged: (offset) => {
        reach(offset);
        this.context.onAcknowledged(this.job);
      },
    });
    const { ref, sha256, size } = file;
    await this.unstage({ stored: [...this.job.stored, { ref, sha256, size, ...result }] });
  }

  private storedBytes(): number {
    return sumBy(this.job.stored, ({ size }) => size);
  }

  private detailsOf({ role, fileName }: LocalPart): UploadDetails {
    const { libraryTimeMs, modifiedMs, contentHash } = this.job;
    const folderId = this.context.folderOf?.(this.job.localId);
    return {
      filename: fileName,
      intent: this.context.intent,
      timeZone: this.context.timeZone(),
      ...(folderId && { folderId }),
      ...(libraryTimeMs !== null && { libraryTimeMs }),
      ...(modifiedMs > 0 && { fileTimeMs: modifiedMs }),
      ...(role !== 'original' && contentHash !== null && { partOf: contentHash, role }),
    };
  }
}

function finished(job: Job): Job {
  const last = job.stored[job.stored.length - 1];
  const sent = job.stored.some((part) => part.sent);
  return {
    ...job,
    state: 'done',
    outcome: last ? (sent ? 'sent' : 'duplicate') : 'deleted',
    // Adding a part can merge two assets, so the last answer is the one that holds.
    assetId: last?.assetId ?? null,
    partHashes: job.stored.slice(1).map(({ sha256 }) => sha256),
    stored: [],
    bytesSent: job.total,
    doneAtMs: Date.now(),
  };
}
