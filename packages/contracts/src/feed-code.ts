/**
 * A friend code has two halves and a check. A Cloud Function makes the first half and spends it.
 * The inviter's device makes the second, which authenticates the pair's key and never goes to the
 * cloud.
 */
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32crockford, hex } from '@scure/base';
import { z } from 'zod';
import { DAY_MS } from './durations';
import { codeCharactersOf, inGroups } from './typed-code';

export const FRIEND_CODE_LIFETIME_MS = DAY_MS;
export const CLOUD_HALF_BYTES = 10;
export const SECRET_HALF_BYTES = 16;
const CHECK_BYTES = 4;
const CODE_CHARS = ((CLOUD_HALF_BYTES + SECRET_HALF_BYTES + CHECK_BYTES) * 8) / 5;
/** How much of a pasted message is searched for a code. */
export const MAX_PASTED_CHARS = 4000;

const hexOf = (bytes: number) => z.string().regex(new RegExp(`^[0-9a-f]{${2 * bytes}}$`));

export const friendCodeSchema = z.object({
  cloudHalf: hexOf(CLOUD_HALF_BYTES),
  secretHalf: hexOf(SECRET_HALF_BYTES),
});
export type FriendCode = z.infer<typeof friendCodeSchema>;

function encode(halves: Uint8Array): string {
  return base32crockford.encode(concatBytes(halves, sha256(halves).subarray(0, CHECK_BYTES)));
}

export function writeFriendCode({ cloudHalf, secretHalf }: FriendCode): string {
  return inGroups(encode(hex.decode(cloudHalf + secretHalf)));
}

/** Finds a code by its check, however it is broken up and whatever stands around it. The last wins. */
export function findFriendCode(pasted: string): FriendCode | undefined {
  const characters = codeCharactersOf(pasted.slice(0, MAX_PASTED_CHARS));
  for (let start = characters.length - CODE_CHARS; start >= 0; start--) {
    const candidate = characters.slice(start, start + CODE_CHARS);
    if (candidate.includes('U')) continue;
    const halves = base32crockford.decode(candidate).subarray(0, -CHECK_BYTES);
    if (encode(halves) !== candidate) continue;
    return {
      cloudHalf: hex.encode(halves.subarray(0, CLOUD_HALF_BYTES)),
      secretHalf: hex.encode(halves.subarray(CLOUD_HALF_BYTES)),
    };
  }
  return undefined;
}
