import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

export function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Error('Its text is neither UTF-8 nor UTF-16.', { cause });
  }
}
