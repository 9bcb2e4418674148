import { updateStatusSchema } from '@hearthroll/contracts';
import { type Caller, callsOf } from '../connection/calls';

/** The device's software updates. Each call resolves to how things then stand. */
export function deviceUpdates(session: Caller) {
  const { ask, read } = callsOf(session);
  return {
    /** From the device's last check, if that is recent. */
    status: () => read(updateStatusSchema, '/update'),
    check: () => ask(updateStatusSchema, 'POST', '/update/check', {}),
    /** For the owner. The device carries on by itself. */
    start: (version: string) => ask(updateStatusSchema, 'POST', '/update', { version }),
  };
}
