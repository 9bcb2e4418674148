/** All that the feed gives the cloud is boxes. One opens only at its own path, as its own author's. */
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { base64, hex, utf8 } from '@scure/base';
import type { z } from 'zod';

/** So that a box's length does not tell one short answer from another. */
const PADDING_BYTES = 64;
const SPACE = 0x20;

export interface BoxPlace {
  path: string;
  authorId: string;
}

const cipherFor = (key: string, { path, authorId }: BoxPlace) =>
  managedNonce(xchacha20poly1305)(
    hex.decode(key),
    utf8.decode(JSON.stringify(['hearthroll/feed/1', path, authorId])),
  );

export function sealBox(key: string, place: BoxPlace, content: object): string {
  const json = utf8.decode(JSON.stringify(content));
  const padded = new Uint8Array(Math.ceil(json.length / PADDING_BYTES) * PADDING_BYTES).fill(SPACE);
  padded.set(json);
  return base64.encode(cipherFor(key, place).encrypt(padded));
}

/** Undefined for a box that was changed or moved, is under another key, or holds something else. */
export function openBox<Content>(
  key: string,
  { box, ...place }: BoxPlace & { box: string },
  schema: z.ZodType<Content>,
): Content | undefined {
  try {
    return schema.parse(JSON.parse(utf8.encode(cipherFor(key, place).decrypt(base64.decode(box)))));
  } catch {
    return undefined;
  }
}
