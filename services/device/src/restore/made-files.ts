import { randomUUID } from 'node:crypto';

const VERSION_DIGIT = 14;
/** RFC 9562 leaves this version to applications. */
const CUSTOM_VERSION = '8';

/**
 * The id of a file that the device makes itself, such as an edit. It tells a half-done one from an
 * upload that has lost its rows, with nothing but a disk to go by.
 */
export function madeFileId(): string {
  const id = randomUUID();
  return id.slice(0, VERSION_DIGIT) + CUSTOM_VERSION + id.slice(VERSION_DIGIT + 1);
}

export const isMadeFileId = (id: string) => id[VERSION_DIGIT] === CUSTOM_VERSION;
