import { hasErrorCode, type KnownFile } from '@hearthroll/contracts';
import { JOURNAL_RESERVE_BYTES, type Mirror } from '../disks/mirror';

/** A file's pictures are well within this. */
const PICTURE_BYTES = 8 * 1024 * 1024;

/** What keeps the device's own work from writing, if anything does. */
export async function findHoldUp(mirror: Mirror): Promise<KnownFile['heldUpBy']> {
  try {
    await mirror.assertRoomFor(PICTURE_BYTES, JOURNAL_RESERVE_BYTES);
  } catch (error) {
    return hasErrorCode(error, 'DEVICE_FULL') ? 'DEVICE_FULL' : 'NO_SOUND_DISK';
  }
}
