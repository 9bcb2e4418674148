import type { RouteChoice, RouteFailure, RouteStatus } from '@hearthroll/contracts';
import type { Observable } from '../observable';
import type { AwayRoute, PinnedDevice } from './request';

export interface RouteState {
  /** How this phone reaches the device now. */
  way: 'searching' | 'home' | AwayRoute['kind'] | 'none';
  isHomeOnly: boolean;
  /** The device has restarted, and this phone, being away, holds its key back. */
  isLocked: boolean;
}

/** Why a route failed its test: on the device's side, or on the way from this phone. */
export type RouteFault = RouteFailure | 'noAnswer' | 'notForwarded' | 'notThisDevice' | 'notAtHome';

export interface RouteTest {
  /** Null for a pass. */
  fault: RouteFault | null;
  /** The choice failed from away, so the device goes back to its earlier route. */
  isUndone: boolean;
}

/** The ways to one device. */
export interface Routes {
  state: Observable<RouteState>;
  /** The device, as it can be reached now. */
  reach(): Promise<PinnedDevice>;
  status(): Promise<RouteStatus>;
  /** Tries the chosen route from this phone, wherever it is. */
  test(): Promise<RouteTest>;
  /** For the owner: changes the route and tests it. */
  choose(choice: RouteChoice): Promise<RouteTest>;
  /** Sends this phone's key to the restarted device. Only the person may decide that. */
  confirmRestart(): Promise<void>;
}
