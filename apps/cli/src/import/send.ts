import {
  type BackupEngine,
  createBackupEngine,
  type KeyValueStore,
  type MediaStore,
  type PauseReason,
  type UploadJob,
} from '@hearthroll/client';
import { partition, sumBy } from 'es-toolkit';
import type { CommandContext } from '../context';
import { deviceReturns, MAX_TRIES } from '../patience';
import type { Courier, Parcel, Receipt } from './delivery';
import type { MediaEntry } from './entry';
import { itemOf, parcelFiles } from './parcel-files';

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

const NOT_SENT = 'It could not be sent.';

/** With short retries in place of a phone's long waits. Resolves to what stopped it, if anything. */
async function runToEnd(engine: BackupEngine, media: MediaStore, totalBytes: number) {
  let pauseReason: PauseReason | null = null;
  try {
    let leastBytesLeft = totalBytes;
    for (let fruitlessRuns = 0; fruitlessRuns < MAX_TRIES;) {
      engine.retry();
      await engine.run();
      const status = engine.status.getState();
      pauseReason = status.pauseReason;
      if (status.remainingCount === 0) break;
      if (pauseReason && !(pauseReason === 'unreachable' && (await deviceReturns(media)))) {
        return { pauseReason, isHopeless: true };
      }
      fruitlessRuns = status.remainingBytes < leastBytesLeft ? 0 : fruitlessRuns + 1;
      leastBytesLeft = Math.min(leastBytesLeft, status.remainingBytes);
    }
    return { pauseReason, isHopeless: false };
  } finally {
    await engine.stop();
  }
}

function receiptOf(file: MediaEntry, job: UploadJob | undefined, pause: string): Receipt {
  if (job?.state !== 'done') return { outcome: 'failed', reason: job?.fault?.message ?? pause };
  const { assetId, contentHash: sha256, total: size } = job;
  if (!assetId || !sha256) return { outcome: 'deleted' };
  return { outcome: job.outcome === 'sent' ? 'sent' : 'known', file, assetId, sha256, size };
}

/** The device leaves deleted whatever is offered as a backup. */
const leavingDeleted = (media: MediaStore): MediaStore => ({
  ...media,
  initUpload: (hash, size, details) =>
    media.initUpload(hash, size, { ...details, intent: 'backup' }),
});

/** Sends through the backup engine. Once the device is gone or full, the rest fails at once. */
export function createCourier({ session, ports }: CommandContext, folderId?: string): Courier {
  const { media } = session;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  let stoppedBy: string | undefined;

  return {
    async deliver(all, onProgress) {
      const receipts = new Map<MediaEntry, Receipt>();
      for (const parcels of partition(all, (parcel: Parcel) => parcel.restores)) {
        const [first] = parcels;
        if (!first) continue;
        const engine = createBackupEngine({
          media: first.restores ? media : leavingDeleted(media),
          files: parcelFiles(ports.files, parcels),
          source: { list: async () => ({ items: parcels.map(itemOf), nextCursor: null }) },
          storage: NO_STORAGE,
          intent: 'import',
          folderOf: () => folderId,
          timeZone: () => timeZone,
        });

        const doneBytes = sumBy([...receipts.keys()], (file) => file.size);
        const totalBytes = sumBy(parcels, ({ file }) => file.size);
        const unsubscribe = engine.status.subscribe(
          ({ doneCount, remainingCount, remainingBytes }) => {
            if (doneCount + remainingCount < parcels.length) return;
            onProgress(receipts.size + doneCount, doneBytes + totalBytes - remainingBytes);
          },
        );

        let pause = stoppedBy;
        if (!pause) {
          const { pauseReason, isHopeless } = await runToEnd(engine, media, totalBytes);
          pause = (pauseReason && PAUSES[pauseReason]) ?? NOT_SENT;
          if (isHopeless) stoppedBy = pause;
        }
        unsubscribe();
        for (const [index, { file }] of parcels.entries()) {
          receipts.set(file, receiptOf(file, engine.jobs().get(String(index)), pause));
        }
      }
      return receipts;
    },
  };
}
