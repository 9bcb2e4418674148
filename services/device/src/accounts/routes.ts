import {
  accountChangeSchema,
  accountSchema,
  changeStatusSchema,
  passwordChangeRequestSchema,
  passwordSchema,
  phoneIdSchema,
  phoneListSchema,
  recoveryCodeReplySchema,
  recoveryCodeSchema,
} from '@hearthroll/contracts';
import { z } from 'zod';
import type { AuthService } from '../auth/service';
import { cutTransfersAtSignOut } from '../auth/transfers';
import { type Api, NO_CONTENT, noContent } from '../http/api';
import type { AccountService } from './service';
import { signInRoutes } from './sign-in-routes';

const changeParams = z.object({ id: z.uuid() });

export function accountRoutes(api: Api, accounts: AccountService, auth: AuthService): void {
  signInRoutes(api, accounts, auth);
  cutTransfersAtSignOut(api, auth);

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

  api.post(
    '/account/recovery-code/new',
    {
      schema: {
        summary: 'Make a recovery code that works beside the old one',
        body: z.object({ password: passwordSchema }),
        response: { 200: recoveryCodeReplySchema },
      },
    },
    ({ caller, body }) => accounts.offerRecoveryCode(caller, body.password),
  );

  api.post(
    '/account/recovery-code/keep',
    {
      schema: {
        summary: 'Keep the new recovery code and drop the old one',
        body: z.object({ recoveryCode: recoveryCodeSchema }),
        response: NO_CONTENT,
      },
    },
    ({ caller, body }, reply) =>
      noContent(reply, accounts.keepRecoveryCode(caller, body.recoveryCode)),
  );

  api.put(
    '/account/passwords/:id',
    {
      schema: {
        summary: 'Add a password that works beside the old one',
        params: changeParams,
        body: passwordChangeRequestSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params, body }, reply) =>
      noContent(reply, accounts.offerPassword(caller, params.id, body)),
  );

  api.get(
    '/account/passwords/:id',
    {
      schema: {
        summary: 'How far a change of password has come',
        params: changeParams,
        response: { 200: changeStatusSchema },
      },
    },
    async ({ caller, params }) => ({ status: await accounts.passwordStatus(caller, params.id) }),
  );

  api.post(
    '/account/passwords/:id/keep',
    {
      schema: {
        summary: 'Keep the new password and drop the old one',
        params: changeParams,
        response: NO_CONTENT,
      },
    },
    ({ caller, params }, reply) => noContent(reply, accounts.keepPassword(caller, params.id)),
  );

  api.get(
    '/phones',
    { schema: { summary: "The account's signed-in phones", response: { 200: phoneListSchema } } },
    async ({ caller }) => ({ phones: await auth.listPhones(caller) }),
  );

  api.delete(
    '/phones/current',
    { schema: { summary: 'Sign this phone out', response: NO_CONTENT } },
    ({ caller }, reply) => noContent(reply, auth.signOut(caller, caller.phoneId)),
  );

  api.delete(
    '/phones/:id',
    {
      schema: {
        summary: "Sign one of the account's phones out",
        params: z.object({ id: phoneIdSchema }),
        response: NO_CONTENT,
      },
    },
    ({ caller, params }, reply) => noContent(reply, accounts.signOutPhone(caller, params.id)),
  );
}
