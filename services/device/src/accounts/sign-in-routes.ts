import {
  addPhoneRequestSchema,
  makeKeyRequestSchema,
  newKeyReplySchema,
  passwordCheckRequestSchema,
  phoneGrantSchema,
  recoveryReplySchema,
  recoveryRequestSchema,
  signInStatusSchema,
  unlockChallengeSchema,
  unlockProofReplySchema,
} from '@hearthroll/contracts';
import type { AuthService } from '../auth/service';
import { type Api, NO_CONTENT, noContent } from '../http/api';
import type { AccountService } from './service';

const config = { admits: 'visitor' } as const;

/** The routes that do without a phone key. */
export function signInRoutes(api: Api, accounts: AccountService, auth: AuthService): void {
  api.get(
    '/sign-in',
    {
      config,
      schema: { summary: 'Whether the account has its key', response: { 200: signInStatusSchema } },
    },
    async ({ visitor }) => ({ hasKey: visitor.hasKey }),
  );

  api.post(
    '/sign-in/password-check',
    {
      config,
      schema: {
        summary: "Check a first password's strength",
        body: passwordCheckRequestSchema,
        response: NO_CONTENT,
      },
    },
    ({ visitor, body }, reply) =>
      noContent(reply, accounts.checkNewPassword(visitor, body.password)),
  );

  api.post(
    '/sign-in/key',
    {
      config,
      schema: {
        summary: 'Make the account key and sign this phone in',
        body: makeKeyRequestSchema,
        response: { 200: newKeyReplySchema },
      },
    },
    ({ visitor, body }) => accounts.makeKey(visitor, body),
  );

  api.post(
    '/sign-in/phone',
    {
      config,
      schema: {
        summary: 'Get a phone key for the password or recovery code',
        body: addPhoneRequestSchema,
        response: { 200: phoneGrantSchema },
      },
    },
    ({ visitor, body }) => accounts.addPhone(visitor, body),
  );

  api.post(
    '/sign-in/unlock-proof',
    {
      config,
      schema: {
        summary: 'Have the device prove that the account is unlocked',
        body: unlockChallengeSchema,
        response: { 200: unlockProofReplySchema },
      },
    },
    async ({ visitor, body }) => ({ proof: auth.proveUnlocked(visitor, body) }),
  );

  api.post(
    '/sign-in/recovery',
    {
      config: { admits: 'anyone' },
      schema: {
        summary: 'Get a ticket that restores the Firebase sign-in',
        body: recoveryRequestSchema,
        response: { 200: recoveryReplySchema },
      },
    },
    ({ ip, body }) => accounts.recover(ip, body),
  );
}
