/**
 * Two friends' devices agree on a key by X25519. Each public key travels in a box under the friend
 * code's secret half, so the cloud that carries them can neither read nor replace one.
 */
import {
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  generateKeyPairSync,
  randomBytes,
} from 'node:crypto';
import {
  deviceIdSchema,
  feedPaths,
  friendNameSchema,
  openBox,
  type PairSide,
  sealBox,
  SECRET_HALF_BYTES,
} from '@hearthroll/contracts';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { deriveKey } from './cipher';

/** How other homes reach a device. Null for Home only. */
const awaySchema = z.object({ kind: z.enum(['relay', 'tunnel']), url: z.string() }).nullable();
export type Away = z.infer<typeof awaySchema>;

const cardSchema = z.object({ away: awaySchema });
const introductionSchema = cardSchema.extend({ name: friendNameSchema, deviceId: deviceIdSchema });
const helloSchema = introductionSchema.extend({ publicKey: z.string() });

/** One side's secrets, from its hello until it has the other's. */
export interface Handshake {
  secretHalf: string;
  privateKey: string;
  hello: string;
}

export const newSecretHalf = () => randomBytes(SECRET_HALF_BYTES).toString('hex');

export function pairIdOf(secretHalf: string): string {
  const digits = deriveKey(secretHalf, 'hearthroll/pair-id').toString('hex');
  return digits.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

const helloKeyOf = (secretHalf: string) =>
  deriveKey(secretHalf, 'hearthroll/pair-hello').toString('hex');
const placeOf = (pairId: string, authorId: string) => ({ path: feedPaths.pair(pairId), authorId });

export function beginHandshake(
  secretHalf: string,
  accountId: string,
  introduction: z.infer<typeof introductionSchema>,
): Handshake {
  const { publicKey, privateKey } = generateKeyPairSync('x25519', {
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const place = placeOf(pairIdOf(secretHalf), accountId);
  const hello = sealBox(helloKeyOf(secretHalf), place, { ...introduction, publicKey });
  return { secretHalf, privateKey, hello };
}

/** Undefined unless the hello was made with this code, by the account that the cloud names. */
export function completeHandshake(own: Handshake, accountId: string, side: PairSide) {
  const { secretHalf } = own;
  const boxed = { ...placeOf(pairIdOf(secretHalf), side.accountId), box: side.hello };
  const hello = openBox(helloKeyOf(secretHalf), boxed, helloSchema);
  if (!hello || side.accountId === accountId) return undefined;

  const { publicKey, ...introduction } = hello;
  const [, shared] = attempt(() =>
    diffieHellman({
      privateKey: createPrivateKey(own.privateKey),
      publicKey: createPublicKey(publicKey),
    }),
  );
  if (!shared) return undefined;
  const label = `hearthroll/pair-key/${[accountId, side.accountId].sort().join('/')}`;
  const pairKey = deriveKey(shared, label, Buffer.from(secretHalf, 'hex')).toString('hex');
  return { ...introduction, pairKey };
}

export function sealCard(pairKey: string, pairId: string, accountId: string, away: Away): string {
  return sealBox(pairKey, placeOf(pairId, accountId), { away });
}

export function openCard(pairKey: string, pairId: string, { accountId, card }: PairSide) {
  return openBox(pairKey, { ...placeOf(pairId, accountId), box: card ?? '' }, cardSchema);
}
