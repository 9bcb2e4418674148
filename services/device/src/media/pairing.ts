import type { Facts } from './job';
import { isPlausible } from './taken-at';
import type { MediaType, PairingClue } from './types';

const CAMERA_STILLS = ['image/jpeg', 'image/heic', 'image/heif'];

/** The extension, and what Pixel phones put before it: `.RAW-01.MP.COVER.jpg`, `.NIGHT.jpg`. */
const ENDING = /(\.raw-\d+\..*|(\.(mp|night|portrait))*\.[^.]*)$/;

/** A camera whose clock was never set gives every picture the first moment of some year. */
const isUnset = (clockMs: number) => clockMs === Date.UTC(new Date(clockMs).getUTCFullYear(), 0);

/** Name, capture time and camera. Saving a file again can lose its zone and its fraction. */
export function shotOf({ times, exif }: Facts, fileName: string, nowMs: number): string | null {
  const time = times.find((each) => isPlausible(each, nowMs) && !isUnset(each.clockMs));
  if (!time) return null;
  const shot = [
    fileName.normalize('NFC'),
    Math.floor(time.clockMs / 1000),
    exif.model ?? exif.make,
  ];
  return JSON.stringify(shot).toLowerCase();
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
