import { z } from 'zod';
import { MAX_PASSWORD_CHARS, MIN_PASSWORD_CHARS } from './limits';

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

/**
 * 160 bits in Crockford's base 32, as eight groups of four. Case, separators and the
 * look-alike letters O, I and L make no difference when it is typed.
 */
export const recoveryCodeSchema = z
  .string()
  .max(200)
  .overwrite((typed) =>
    typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1')
      .replace(/.{4}(?=.)/g, '$&-'),
  )
  .regex(/^([0-9A-TV-Z]{4}-){7}[0-9A-TV-Z]{4}$/, 'A recovery code has 32 letters and digits');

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

export const phoneGrantSchema = z.object({ phoneKey: z.string(), account: accountSchema });
export type PhoneGrant = z.infer<typeof phoneGrantSchema>;

export const recoveryCodeReplySchema = z.object({ recoveryCode: z.string() });
export const newKeyReplySchema = phoneGrantSchema.extend(recoveryCodeReplySchema.shape);
export type NewKeyReply = z.infer<typeof newKeyReplySchema>;

export const accountChangeSchema = z.object({ recoveryCodeSaved: z.literal(true) });

/** Firebase signs in by e-mail; `.invalid` is reserved, so no mail can ever reach this one. */
export function signInEmail(username: string, deviceId: string): string {
  return `${username}@${deviceId}.hearthroll.invalid`;
}

/** Firebase gets PBKDF2-HMAC-SHA-256 of the password, salted with the e-mail, as 64 hex digits. */
export const SIGN_IN_HASH_ROUNDS = 600_000;
