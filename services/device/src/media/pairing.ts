import type { Facts } from './job';
import type { MediaType, PairingClue } from './types';

const CAMERA_STILLS = ['image/jpeg', 'image/heic', 'image/heif'];

/** The extension, and what Pixel phones put before it: `.RAW-01.MP.COVER.jpg`, `.NIGHT.jpg`. */
const ENDING = /(\.raw-\d+\..*|(\.(mp|night|portrait))*\.[^.]*)$/;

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
