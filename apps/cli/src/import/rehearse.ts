import type { MediaStore } from '@hearthroll/client';
import pLimit from 'p-limit';
import { ridingOutDrops } from '../patience';
import { reasonOf } from '../platform/files';
import type { Courier, Receipt } from './delivery';
import { hashEntry, type MediaEntry } from './entry';

const FILES_AT_ONCE = 4;

/** For a dry run: reads every file and asks the device about it, but sends nothing. */
export function createRehearsal(media: MediaStore): Courier {
  const wouldSend = new Set<string>();
  return {
    async deliver(parcels, onProgress) {
      const receipts = new Map<MediaEntry, Receipt>();
      const done = { files: 0, bytes: 0 };
      const hashed = await pLimit(FILES_AT_ONCE).map(parcels, async (parcel) => {
        try {
          const content = await hashEntry(parcel.file);
          onProgress((done.files += 1), (done.bytes += content.size));
          return [{ parcel, ...content }];
        } catch (error) {
          receipts.set(parcel.file, { outcome: 'failed', reason: reasonOf(error) });
          return [];
        }
      });

      const hashes = hashed.flat().map(({ sha256 }) => sha256);
      const known = await ridingOutDrops(media, () => media.lookUp(hashes));
      const states = new Map(known.map((file) => [file.contentHash, file.state]));
      for (const { parcel, ...content } of hashed.flat()) {
        const { file, restores } = parcel;
        const state = wouldSend.has(content.sha256) ? 'ready' : states.get(content.sha256);
        if (state === 'deleted' && !restores) {
          receipts.set(file, { outcome: 'deleted' });
          continue;
        }
        const outcome = state && state !== 'deleted' ? 'known' : 'sent';
        if (outcome === 'sent') wouldSend.add(content.sha256);
        receipts.set(file, { outcome, file, assetId: null, ...content });
      }
      return receipts;
    },
  };
}
