import {
  accountChangeSchema,
  accountSchema,
  addPhoneRequestSchema,
  makeKeyRequestSchema,
  newKeyReplySchema,
  passwordCheckRequestSchema,
  phoneGrantSchema,
  recoveryCodeReplySchema,
  signInStatusSchema,
} from '@hearthroll/contracts';
import type { AuthService } from '../auth/service';
import { type Api, NO_CONTENT, noContent } from '../http/api';
import type { AccountService } from './service';

const config = { admits: 'visitor' } as const;

export function accountRoutes(api: Api, accounts: AccountService, auth: AuthService): void {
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

  api.get(
    '/account',
    { schema: { summary: "The caller's account", response: { 200: accountSchema } } },
    ({ caller }) => accounts.get(caller),
  );

  api.patch(
    '/account',
    {
      schema: {
        summary: 'Confirm that the recovery code is saved',
        body: accountChangeSchema,
        response: { 200: accountSchema },
      },
    },
    ({ caller }) => accounts.confirmRecoveryCode(caller),
  );

  api.post(
    '/account/recovery-code',
    {
      schema: {
        summary: 'Get the recovery code again, until it is confirmed as saved',
        response: { 200: recoveryCodeReplySchema },
      },
    },
    ({ caller }) => accounts.unsavedRecoveryCode(caller),
  );

  api.delete(
    '/phones/current',
    { schema: { summary: 'Sign this phone out', response: NO_CONTENT } },
    ({ caller }, reply) => noContent(reply, auth.signOut(caller)),
  );
}
