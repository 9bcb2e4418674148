import { HOUR_MS } from '@hearthroll/contracts';
import type { Facts } from './job';
import { isPlausible } from './taken-at';
import type { Timestamp } from './timestamp';
import type { MediaType, PairingClue, Shot } from './types';

const CAMERA_STILLS = ['image/jpeg', 'image/heic', 'image/heif'];

/** The extension, and what Pixel phones put before it: `.RAW-01.MP.COVER.jpg`, `.NIGHT.jpg`. */
const ENDING = /(\.raw-\d+\..*|(\.(mp|night|portrait))*\.[^.]*)$/;

/**
 * Many pictures share a day that was typed in, as for scans, and the start of the year from which
 * a camera counts each time that its clock has lost power.
 */
const isOwnMoment = ({ clockMs, precision }: Timestamp) =>
  precision !== 'day' &&
  clockMs % (24 * HOUR_MS) !== 0 &&
  clockMs >= Date.UTC(new Date(clockMs).getUTCFullYear(), 0) + HOUR_MS;

/** Name, capture time and camera. Saving a file again can lose its zone. */
export function shotOf({ times, exif }: Facts, fileName: string, nowMs: number): Shot | null {
  const time = times.find((each) => isPlausible(each, nowMs) && isOwnMoment(each));
  if (!time) return null;
  const second = Math.floor(time.clockMs / 1000);
  return {
    key: JSON.stringify([fileName.normalize('NFC'), second, exif.model ?? exif.make]).toLowerCase(),
    millisecond: time.precision === 'fraction' ? time.clockMs - 1000 * second : null,
  };
}

export function pairingClues(type: MediaType, facts: Facts, fileName: string): PairingClue[] {
  const clues: PairingClue[] = [];
  const isStill = CAMERA_STILLS.includes(type.mimeType);

  if (facts.contentId && (isStill || type.kind === 'video')) {
    const key = JSON.stringify(['live', facts.contentId.toLowerCase()]);
    clues.push({ key, role: isStill ? 'original' : 'motion' });
  }

  const [time] = facts.times;
  const camera = facts.exif.model ?? facts.exif.make;
  if (time && camera && (isStill || type.kind === 'raw')) {
    const baseName = fileName.normalize('NFC').toLowerCase().replace(ENDING, '');
    // The camera's own clock to the second: often only one of the two has a zone or a fraction.
    const second = Math.floor(time.clockMs / 1000);
    const key = JSON.stringify(['shot', baseName, second, camera.toLowerCase()]);
    clues.push({ key, role: isStill ? 'original' : 'alternate' });
  }
  return clues;
}
