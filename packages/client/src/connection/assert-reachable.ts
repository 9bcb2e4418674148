import { HearthrollError } from '@hearthroll/contracts';
import type { Session } from '../session/types';

/** A change is refused before it is sent, since one that timed out could still take effect later. */
export function assertReachable(session: Pick<Session, 'live' | 'reconnect'>): void {
  if (session.live.getState().connection !== 'offline') return;
  session.reconnect();
  throw new HearthrollError('DEVICE_UNREACHABLE', 'Device unreachable');
}
