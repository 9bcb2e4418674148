import { updateStatusSchema } from '@hearthroll/contracts';
import { readReply } from '../connection/replies';
import type { Session } from '../session/types';

/** The device's software updates. Each call resolves to how things then stand. */
export function deviceUpdates(session: Pick<Session, 'call'>) {
  const ask = async (...request: Parameters<Session['call']>) =>
    readReply(updateStatusSchema, await session.call(...request));
  return {
    /** From the device's last check, if that is recent. */
    status: () => ask('GET', '/update'),
    check: () => ask('POST', '/update/check', {}),
    /** For the owner. The device carries on by itself. */
    start: (version: string) => ask('POST', '/update', { version }),
  };
}
