import { setTimeout } from 'node:timers/promises';
import type { MediaStore } from '@hearthroll/client';
import { HearthrollError, MAX_BATCH_SIZE, type KnownFile } from '@hearthroll/contracts';
import { chunk, uniq } from 'es-toolkit';
import { ridingOutDrops } from '../patience';
import type { ShowProgress } from '../progress';

const HOLD_UPS = {
  DEVICE_FULL:
    'The device is full. What was sent is stored, and gets its previews once there is room.',
  NO_SOUND_DISK: 'Neither of the disks in the device is working, so it can make no previews.',
};
const SHORTEST_POLL_MS = 200;
/** A long wait is polled less often, to leave the device to its work. */
const POLL_MS_PER_FILE = 2;

/** Resolves when the device has no work left on these files, with what it knows of each. */
export async function waitForDevice(media: MediaStore, allHashes: string[], show: ShowProgress) {
  const hashes = uniq(allHashes);
  const settled = new Map<string, KnownFile>();
  for (let waiting of chunk(hashes, MAX_BATCH_SIZE)) {
    while (waiting.length > 0) {
      const files = await ridingOutDrops(media, () => media.lookUp(waiting));
      waiting = [];
      for (const file of files) {
        if (file.heldUpBy) throw new HearthrollError(file.heldUpBy, HOLD_UPS[file.heldUpBy]);
        if (file.state === 'processing') waiting.push(file.contentHash);
        else settled.set(file.contentHash, file);
      }
      show(settled.size / hashes.length, `${settled.size} of ${hashes.length} files`);
      if (waiting.length > 0)
        await setTimeout(SHORTEST_POLL_MS + waiting.length * POLL_MS_PER_FILE);
    }
  }
  return settled;
}
