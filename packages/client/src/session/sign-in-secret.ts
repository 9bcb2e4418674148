import {
  HearthrollError,
  MAX_PASSWORD_CHARS,
  MIN_PASSWORD_CHARS,
  newPasswordSchema,
  passwordSchema,
  SIGN_IN_HASH_ROUNDS,
} from '@hearthroll/contracts';
import type { ClientPorts } from '../ports';

/** What Firebase is given in place of the password, which also opens the account's key. */
export function signInSecret(
  pbkdf2: ClientPorts['pbkdf2'],
  email: string,
  password: string,
): Promise<string> {
  return pbkdf2(passwordSchema.parse(password), email, SIGN_IN_HASH_ROUNDS);
}

export function readNewPassword(typed: string): string {
  const password = newPasswordSchema.safeParse(typed).data;
  if (password !== undefined) return password;
  throw new HearthrollError(
    'WEAK_PASSWORD',
    `A password has ${MIN_PASSWORD_CHARS} to ${MAX_PASSWORD_CHARS} characters.`,
    { reason: 'length' },
  );
}
