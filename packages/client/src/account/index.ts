import {
  hasErrorCode,
  phoneListSchema,
  recoveryCodeReplySchema,
  type SignedInPhone,
} from '@hearthroll/contracts';
import { readReply } from '../connection/replies';
import type { Session } from '../session/types';

export async function listPhones(session: Session): Promise<SignedInPhone[]> {
  return readReply(phoneListSchema, await session.call('GET', '/phones')).phones;
}

/** A phone that is signed out already is no fault. */
export async function signOutPhone(session: Session, phoneId: string): Promise<void> {
  await session.call('DELETE', `/phones/${phoneId}`).catch((error: unknown) => {
    if (!hasErrorCode(error, 'NOT_FOUND')) throw error;
  });
}

/** The old code goes on working until `keepRecoveryCode`. */
export async function makeRecoveryCode(session: Session, password: string): Promise<string> {
  const reply = await session.call('POST', '/account/recovery-code/new', { password });
  return readReply(recoveryCodeReplySchema, reply).recoveryCode;
}

export async function keepRecoveryCode(session: Session, recoveryCode: string): Promise<void> {
  await session.call('POST', '/account/recovery-code/keep', { recoveryCode });
}
