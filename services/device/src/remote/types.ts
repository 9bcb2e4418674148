import type { RouteStatus } from '@hearthroll/contracts';
import type { OpenSockets } from '../http/open-sockets';

export type LinkStatus = Pick<RouteStatus, 'state' | 'reason'>;

/** The way in from outside that the chosen route needs. It keeps itself open until stopped. */
export interface WayIn {
  sockets: OpenSockets;
  status(): LinkStatus;
  browser(): RouteStatus['browser'];
  /** Tries now, unless it is open, and resolves once that has worked or failed. */
  attempt(): Promise<void>;
  /** Takes no more connections. Those in `sockets` stay. */
  stop(): void;
}
