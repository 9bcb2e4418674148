import { createFileSender, type UploadDetails } from '@hearthroll/client';
import { hasErrorCode, partRoleSchema } from '@hearthroll/contracts';
import { compact, difference, noop } from 'es-toolkit';
import type { CommandContext } from '../../context';
import { waitForDevice } from '../wait';
import { ridingOutDrops, stopsAllWork } from '../../patience';
import { hashFile } from '../../platform/files';
import { type AssetRecord, type FileRecord, originalOf } from '../../export/manifest';
import type { Tally } from './tally';

export type Sender = ReturnType<typeof createSender>;

const NO_ORIGINAL = new Error('Its original did not arrive. Name it to import it anyway.');

/** Outside a camera folder, an earlier version can come back only as an edit of its original. */
const arrivalsOf = ({ files, folderId }: AssetRecord) =>
  files.filter(({ role }) => role === 'original' || (role === 'earlier' && folderId));

/** Sends an export's files so that each record gets an asset of its own. */
export function createSender({ session }: CommandContext, tally: Tally, matchedIds: string[]) {
  const { media } = session;
  const sender = createFileSender(media);
  const takenIds = new Set(matchedIds);

  async function send({ name, fileName }: FileRecord, more: Partial<UploadDetails>) {
    const handle = tally.pathOf(name);
    const file = { handle, ...(await hashFile(handle)) };
    const details = { ...more, filename: fileName, intent: 'import' as const };
    const { signal } = new AbortController();
    const events = { signal, onOpened: noop, onLeft: noop, onAcknowledged: noop };
    const { assetId, sent } = await ridingOutDrops(media, () => sender.send(file, details, events));
    tally.stored(name, file.sha256, sent);
    return assetId;
  }

  async function sendOriginal(record: AssetRecord, file: FileRecord): Promise<string> {
    const { folderId } = record;
    const takenAt = record.uncorrected.takenAt ?? record.takenAt;
    const hints = { folderId, libraryTimeMs: Date.parse(takenAt), timeZone: takenAt.slice(-6) };
    let assetId = await send(file, hints);
    if (takenIds.has(assetId)) assetId = await send(file, { ...hints, ifKnown: 'copy' });
    takenIds.add(assetId);
    return assetId;
  }

  function excuse(file: FileRecord, error: unknown): undefined {
    if (stopsAllWork(error)) throw error;
    const isPruned = hasErrorCode(error, 'DELETED_ON_DEVICE');
    return isPruned ? tally.skip(file.name, error.message) : tally.fail(file.name, error);
  }

  async function sendPart(record: AssetRecord, file: FileRecord, hostId: string): Promise<void> {
    const partOf = tally.hashOf(originalOf(record).name);
    const role = partRoleSchema.catch('edit').parse(file.role);
    await send(file, { partOf, role, hostId }).catch((error) => excuse(file, error));
  }

  async function sendParts(record: AssetRecord, assetId: string | undefined): Promise<void> {
    for (const file of difference(record.files, arrivalsOf(record))) {
      if (!assetId) tally.fail(file.name, NO_ORIGINAL);
      else if (file.role !== 'rendered') await sendPart(record, file, assetId);
    }
  }

  return {
    sendPart,

    /** Sends all but what the device can render again. Resolves to the original's asset for now. */
    async sendFiles(record: AssetRecord, matchedId?: string): Promise<string | undefined> {
      const arrivals = arrivalsOf(record);
      let assetId;
      for (const file of arrivals) {
        // Offered even if it is there, since that mends a file which the device has lost.
        const sending = matchedId
          ? send(file, { folderId: record.folderId })
          : sendOriginal(record, file);
        const id = await sending.catch((error) => excuse(file, error));
        if (file.role === 'original') assetId = id && (matchedId ?? id);
      }
      if (arrivals.length === 1 || !assetId) await sendParts(record, assetId);
      return assetId;
    },

    /** The device makes one asset of a folder's versions once it has read them. Parts join that. */
    async awaitJoin(record: AssetRecord, assetId: string): Promise<string> {
      const arrivals = arrivalsOf(record);
      if (arrivals.length === 1) return assetId;
      await waitForDevice(media, compact(arrivals.map(({ name }) => tally.hashOf(name))), noop);
      const joinedId = await send(originalOf(record), { folderId: record.folderId });
      await sendParts(record, joinedId);
      return joinedId;
    },
  };
}
