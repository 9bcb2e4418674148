/** The names under which files are handed out, in an export or a ZIP: safe on any computer. */
import sanitize from 'sanitize-filename';
import truncate from 'truncate-utf8-bytes';
import { utf8ToBytes } from '@noble/hashes/utils.js';

const MAX_NAME_BYTES = 255;
const NUMBER_BYTES = ' (9999999)'.length;

export interface Name {
  stem: string;
  ending: string;
}

/** Many disks take names that differ only in case or in the spelling of accents to be the same. */
export const fold = (name: string) => name.normalize('NFC').toLowerCase();

export function split(name: string): Name {
  const ending = /(?<=.)\.[^. ]{1,16}$/u.exec(name)?.[0] ?? '';
  return { stem: name.slice(0, name.length - ending.length), ending };
}

/** With a `suffix`, it leaves room for that after any number. */
export function safeName(fileName: string, suffix = ''): Name {
  const spareBytes = suffix ? NUMBER_BYTES + suffix.length : 0;
  const { stem, ending } = split(fileName);
  // Shortened here, as the library would cut the ending off.
  const short = truncate(stem, MAX_NAME_BYTES - spareBytes - utf8ToBytes(ending).length) + ending;
  const clean = (name: string) => split(sanitize(name, { replacement: '_' }) || '_');
  // A name that Windows reserves, such as AUX.JPG, would be replaced whole.
  return ending && !clean(short).ending ? clean(`_${short}`) : clean(short);
}

/** `IMG_1.JPG`, then `IMG_1 (2).JPG` and so on. */
export function numbered({ stem, ending }: Name, number: number): string {
  if (number === 1) return stem + ending;
  const room = MAX_NAME_BYTES - NUMBER_BYTES - utf8ToBytes(ending).length;
  return `${truncate(stem, room)} (${number})${ending}`;
}
