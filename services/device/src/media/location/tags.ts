import { eraseInExif } from './exif';
import { eraseInPhotoshopResources } from './iptc';
import { eraseInXmp } from './xmp';

/**
 * Erases the places in all EXIF, XMP and IPTC among these bytes, whatever contains them. Nothing
 * moves, so each offset to a gain map, a preview or a clip stays true.
 */
export function eraseInTags(bytes: Buffer, { needsNotes = false } = {}): Buffer {
  eraseInExif(bytes, needsNotes);
  eraseInXmp(bytes);
  eraseInPhotoshopResources(bytes);
  return bytes;
}
