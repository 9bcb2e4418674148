import {
  createBackupEngine,
  type BackupStatus,
  type KeyValueStore,
  type LocalItem,
  type PauseReason,
} from '@hearthroll/client';
import { partition, sumBy } from 'es-toolkit';
import prettyBytes from 'pretty-bytes';
import type { CommandContext } from '../context';
import { deviceReturns, MAX_TRIES } from '../patience';
import type { ShowProgress } from '../progress';
import type { LeftOut } from './scan';

const PAUSES: Partial<Record<PauseReason, string>> = {
  unreachable: 'The device stopped answering.',
  deviceLocked: 'The device has restarted. If it is in safe hands, add --confirm-restart.',
  accountDisabled: "The device's owner has removed this account.",
  deviceFull: 'The device is full.',
  noSoundDisk: 'Neither of the disks in the device is working.',
  signedOut: 'This computer is signed out. Run `hearthroll login`.',
};

/** The queue lives in memory: the device knows what it has, so a second run resumes by itself. */
const NO_STORAGE: KeyValueStore = {
  getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, null])),
  getAllKeys: async () => [],
  async setMany() {},
  async removeMany() {},
};

/** Runs the backup engine once over `items`, with short retries in place of a phone's long waits. */
export async function send(
  context: CommandContext,
  items: LocalItem[],
  show: ShowProgress,
  folderId?: string,
) {
  const { media } = context.session;
  const engine = createBackupEngine({
    media,
    files: context.ports.files,
    source: { list: async () => ({ items, nextCursor: null }) },
    storage: NO_STORAGE,
    intent: 'import',
    folderOf: () => folderId,
    timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  });

  const totalBytes = sumBy(items, (item) => item.byteSize ?? 0);
  engine.status.subscribe((status: BackupStatus) => {
    const { doneCount, remainingCount, remainingBytes, bytesPerSecond } = status;
    if (doneCount + remainingCount < items.length) return;
    const speed = bytesPerSecond ? `, ${prettyBytes(bytesPerSecond)}/s` : '';
    show(1 - remainingBytes / totalBytes, `${doneCount} of ${items.length} files${speed}`);
  });

  let pauseReason: PauseReason | null = null;
  try {
    let leastBytesLeft = totalBytes;
    for (let fruitlessRuns = 0; fruitlessRuns < MAX_TRIES;) {
      engine.retry();
      await engine.run();
      const status = engine.status.getState();
      pauseReason = status.pauseReason;
      if (status.remainingCount === 0) break;
      if (pauseReason && !(pauseReason === 'unreachable' && (await deviceReturns(media)))) break;
      fruitlessRuns = status.remainingBytes < leastBytesLeft ? 0 : fruitlessRuns + 1;
      leastBytesLeft = Math.min(leastBytesLeft, status.remainingBytes);
    }
  } finally {
    await engine.stop();
  }

  const [done, undone] = partition([...engine.jobs().values()], (job) => job.state === 'done');
  const pause = (pauseReason && PAUSES[pauseReason]) ?? 'It could not be sent.';
  const failed = undone.map((job): LeftOut => ({
    path: job.localId,
    reason: job.fault?.message ?? pause,
    isFailure: true,
  }));
  return { done, failed };
}
