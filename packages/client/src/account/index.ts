import {
  ignoring,
  phoneListSchema,
  recoveryCodeReplySchema,
  type SignedInPhone,
} from '@hearthroll/contracts';
import { type Caller, callsOf } from '../connection/calls';

export async function listPhones(session: Caller): Promise<SignedInPhone[]> {
  return (await callsOf(session).read(phoneListSchema, '/phones')).phones;
}

/** A phone that is signed out already is no fault. */
export async function signOutPhone(session: Caller, phoneId: string): Promise<void> {
  await callsOf(session).tell('DELETE', `/phones/${phoneId}`).catch(ignoring('NOT_FOUND'));
}

/** The old code goes on working until `keepRecoveryCode`. */
export async function makeRecoveryCode(session: Caller, password: string): Promise<string> {
  const { ask } = callsOf(session);
  const route = '/account/recovery-code/new';
  return (await ask(recoveryCodeReplySchema, 'POST', route, { password })).recoveryCode;
}

export async function keepRecoveryCode(session: Caller, recoveryCode: string): Promise<void> {
  await callsOf(session).tell('POST', '/account/recovery-code/keep', { recoveryCode });
}
