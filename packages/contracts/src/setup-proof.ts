import { sha256 } from '@noble/hashes/sha2.js';
import { hex, utf8 } from '@scure/base';

const hash = (text: string) => hex.encode(sha256(utf8.decode(text)));

/**
 * Shows that a phone is signed in, yet opens nothing. It lies between the phone's key and its id,
 * so a device whose accounts are locked can check it, and nobody who knows the id can make it.
 */
export const phoneProofOf = (phoneKey: string) => hash(`hearthroll/phone-proof/${phoneKey}`);

export const phoneIdOfProof = (proof: string) => hash(`hearthroll/phone-id/${proof}`).slice(0, 32);
