import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base32crockford, hex, utf8 } from '@scure/base';
import { z } from 'zod';
import { MAX_PASSWORD_CHARS, MIN_PASSWORD_CHARS } from './limits';
import { phoneIdOfProof, phoneProofOf } from './setup-proof';
import { typedCodeSchema } from './typed-code';

/** A Firebase uid. It names a folder on the disks, hence the narrow alphabet. */
export const accountIdSchema = z.string().regex(/^[\w-]{1,128}$/);

export const usernameSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(32)
  .regex(/^[a-z0-9]+([._-][a-z0-9]+)*$/);

/** Keyboards spell accents in two ways, so a password is normalised before any use. */
export const passwordSchema = z.string().normalize('NFC').min(1).max(MAX_PASSWORD_CHARS);
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_CHARS);

export const recoveryCodeSchema = typedCodeSchema(32, 'A recovery code');
export const RECOVERY_SECRET_BYTES = 16;
const RECOVERY_CHECK_BYTES = 4;

/** A code ends in a check of its secret and its device's id. */
export function recoveryCodeOf(secret: Uint8Array, deviceId: string): string {
  const check = hmac(sha256, secret, utf8.decode(deviceId)).subarray(0, RECOVERY_CHECK_BYTES);
  return recoveryCodeSchema.parse(base32crockford.encode(Uint8Array.of(...secret, ...check)));
}

/** Lets a phone catch a slip of the finger, or an impostor, before the code goes anywhere. */
export function isRecoveryCodeFor(code: string, deviceId: string): boolean {
  const bytes = base32crockford.decode(code.replaceAll('-', ''));
  return recoveryCodeOf(bytes.subarray(0, RECOVERY_SECRET_BYTES), deviceId) === code;
}

export const roleSchema = z.enum(['owner', 'member']);
export type Role = z.infer<typeof roleSchema>;

export const accountSchema = z.object({
  id: accountIdSchema,
  username: z.string(),
  role: roleSchema,
  /** The public half of the account key; null until the person has chosen their password. */
  keyId: z.string().nullable(),
  faceRecognition: z.boolean(),
  /** False until the person says that they have written their recovery code down. */
  recoveryCodeSaved: z.boolean(),
  /** From its person's Delete my data until their next upload. */
  emptied: z.boolean().optional(),
  createdAt: z.iso.datetime(),
});
export type Account = z.infer<typeof accountSchema>;

export const signInStatusSchema = z.object({ hasKey: z.boolean() });

const phoneNameSchema = z.string().trim().min(1).max(80);

export const passwordCheckRequestSchema = z.object({ password: newPasswordSchema });

export const makeKeyRequestSchema = z.object({
  password: newPasswordSchema,
  phoneName: phoneNameSchema,
});
export type MakeKeyRequest = z.infer<typeof makeKeyRequestSchema>;

export const addPhoneRequestSchema = z.discriminatedUnion('proof', [
  z.object({ proof: z.literal('password'), secret: passwordSchema, phoneName: phoneNameSchema }),
  z.object({
    proof: z.literal('recovery'),
    secret: recoveryCodeSchema,
    phoneName: phoneNameSchema,
  }),
]);
export type AddPhoneRequest = z.infer<typeof addPhoneRequestSchema>;

export const phoneGrantSchema = z.object({
  phoneKey: z.string(),
  account: accountSchema,
});
export type PhoneGrant = z.infer<typeof phoneGrantSchema>;

export const recoveryCodeReplySchema = z.object({ recoveryCode: z.string() });
export const newKeyReplySchema = phoneGrantSchema.extend(recoveryCodeReplySchema.shape);
export type NewKeyReply = z.infer<typeof newKeyReplySchema>;

export const accountChangeSchema = z.object({ recoveryCodeSaved: z.literal(true) });

/**
 * Stands in for a phone's key away from home. It unwraps nothing, so it counts only with a device
 * on which the account is unlocked already, and a stolen one gains nothing by it.
 */
export const phonePassOf = (phoneKey: string) =>
  `pass.${hex.encode(sha256(utf8.decode(`hearthroll/phone-pass/${phoneKey}`)))}`;
export const phonePassSchema = z.string().regex(/^pass\.[0-9a-f]{64}$/);

export const isPhonePass = (keyOrPass: string) => keyOrPass.startsWith('pass.');

/** Key, pass, proof, id: each is a hash of the one before, and allows less. */
export const phoneIdOf = (keyOrPass: string) =>
  phoneIdOfProof(phoneProofOf(isPhonePass(keyOrPass) ? keyOrPass : phonePassOf(keyOrPass)));
export const phoneIdSchema = z.string().regex(/^[0-9a-f]{32}$/);

/**
 * A phone key is `<random>.<salt>.<unlock secret>`. The device can derive that secret from the salt
 * only with the account key, so its answer to a fresh nonce shows that the account is unlocked.
 */
export const unlockProofOf = (unlockSecret: string, nonce: string) =>
  hex.encode(hmac(sha256, utf8.decode(unlockSecret), utf8.decode(nonce)));
export const unlockChallengeSchema = z.object({ salt: z.guid(), nonce: z.guid() });
export type UnlockChallenge = z.infer<typeof unlockChallengeSchema>;
export const unlockProofReplySchema = z.object({ proof: z.string() });

/** Either one earns a ticket that restores the Firebase sign-in. */
export const recoveryRequestSchema = z.discriminatedUnion('proof', [
  z.object({ proof: z.literal('recovery'), secret: recoveryCodeSchema }),
  z.object({ proof: z.literal('phonePass'), secret: phonePassSchema }),
]);
export type RecoveryRequest = z.infer<typeof recoveryRequestSchema>;
export const recoveryReplySchema = z.object({ username: z.string(), ticket: z.string() });

export const passwordChangeRequestSchema = z.object({
  password: newPasswordSchema,
  /** Left out by someone who has forgotten it: their phone's key is then the proof. */
  currentPassword: passwordSchema.optional(),
});
export type PasswordChangeRequest = z.infer<typeof passwordChangeRequestSchema>;

/** A `waiting` password works beside the old one; a `kept` one has taken its place. */
export const changeStatusSchema = z.object({ status: z.enum(['waiting', 'kept', 'unknown']) });
export type ChangeStatus = z.infer<typeof changeStatusSchema>['status'];

export const signedInPhoneSchema = z.object({
  id: phoneIdSchema,
  name: z.string(),
  signedInAt: z.iso.datetime(),
  /** Null where it has not called since the database was rebuilt. */
  lastSeenAt: z.iso.datetime().nullable(),
  isCurrent: z.boolean(),
});
export type SignedInPhone = z.infer<typeof signedInPhoneSchema>;
export const phoneListSchema = z.object({ phones: z.array(signedInPhoneSchema) });

/** Firebase signs in by e-mail; `.invalid` is reserved, so no mail can ever reach this one. */
export function signInEmail(username: string, deviceId: string): string {
  return `${username}@${deviceId}.hearthroll.invalid`;
}

/** Firebase gets PBKDF2-HMAC-SHA-256 of the password, salted with the e-mail, as 64 hex digits. */
export const SIGN_IN_HASH_ROUNDS = 600_000;
