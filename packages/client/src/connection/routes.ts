import {
  hasErrorCode,
  ignoring,
  ROUTE_TRIAL_MS,
  routeStatusSchema,
  type RouteChoice,
  type RouteStatus,
} from '@hearthroll/contracts';
import { delay, isEqual, noop } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Transport } from '../ports';
import type { DeviceLink } from './link';
import { readReply } from './replies';
import { awayRouteOf, type AwayRoute, type PinnedDevice } from './request';
import type { Router } from './router';
import { probe } from './search';
import type { RouteFault, Routes, RouteTest } from './types';

/** How soon a phone that is in touch with the device follows the owner's choice. */
const LEARN_EVERY_MS = 60_000;
const RETRY_AFTER_MS = 1000;

const routeOf = ({ route, awayUrl }: RouteStatus) => awayRouteOf(route, awayUrl);

function faultOf(error: unknown): RouteFault {
  if (hasErrorCode(error, 'DEVICE_UNREACHABLE') && error.params.status) return 'notForwarded';
  return hasErrorCode(error, 'DEVICE_MISMATCH') ? 'notThisDevice' : 'noAnswer';
}

/** Follows the route that the owner chose, tests it, and changes it. */
export function createRoutes(transport: Transport, router: Router, link: DeviceLink) {
  /** So that a slow answer never undoes a later choice. */
  const inTurn = pLimit(1);
  let learntAtMs = -Infinity;

  const ask = async (method: string, choice?: RouteChoice) =>
    readReply(routeStatusSchema, await link.call(method, '/route', choice));

  async function adopt(status: RouteStatus): Promise<RouteStatus> {
    if (!status.isTrial) await router.setRoute(routeOf(status));
    return status;
  }

  const learn = async () => adopt(await ask('GET'));

  const tryFromHere = (device: PinnedDevice, away: AwayRoute | undefined) =>
    probe(transport, { ...device, away, isAway: away !== undefined }).then(() => null, faultOf);

  async function test(device: PinnedDevice, status: RouteStatus): Promise<RouteTest> {
    const away = routeOf(status);
    return { fault: status.reason ?? (await tryFromHere(device, away)), isUndone: false };
  }

  /** Has the device try a route out. Its answer may be cut off with the old route. */
  async function tryOut(device: PinnedDevice, choice: RouteChoice, away: AwayRoute) {
    const giveUpAtMs = Date.now() + ROUTE_TRIAL_MS / 3;
    const status = await ask('PUT', choice).catch(ignoring('DEVICE_UNREACHABLE'));
    let fault = status?.reason ?? (await tryFromHere(device, away));
    while (fault && !status && Date.now() < giveUpAtMs) {
      await delay(RETRY_AFTER_MS);
      fault = await tryFromHere(device, away);
    }
    return fault;
  }

  /** The device goes back to its old route unless the choice is repeated, over the new one. */
  async function keep(device: PinnedDevice, choice: RouteChoice, away: AwayRoute) {
    const isKept = () => ask('PUT', choice).then(({ isTrial }) => !isTrial, noop);
    await router.setRoute(away);
    if ((await isKept()) || (await isKept())) return null;
    await router.setRoute(device.away);
    return 'noAnswer';
  }

  async function choose(choice: RouteChoice): Promise<RouteTest> {
    const running = await learn();
    const url = choice.route === 'relay' ? running.developerRelayUrl : (choice.routeUrl ?? '');
    const away = awayRouteOf(choice.route, url);
    const device = await router.reach();
    if (device.isAway && choice.route === 'home') return { fault: 'notAtHome', isUndone: false };
    if (!device.isAway || !away || isEqual(away, device.away)) {
      return test(device, await adopt(await ask('PUT', choice)));
    }
    // A second try at a route that is still on trial must not pass for the word that keeps it.
    const isOnTrial = isEqual(away, routeOf(running));
    const fault =
      (await (isOnTrial ? tryFromHere(device, away) : tryOut(device, choice, away))) ??
      (await keep(device, choice, away));
    return { fault, isUndone: fault !== null };
  }

  const routes: Routes = {
    state: router.state,
    reach: router.reach,
    confirmRestart: link.unlock,
    status: () => inTurn(learn),
    test: () => inTurn(async () => test(await router.reach(), await learn())),
    choose: (choice) => inTurn(choose, choice),
  };

  return {
    routes,

    /** For each message of the event socket, so that an idle phone, too, comes home and learns. */
    keepUp: (isNewSocket: boolean): void => {
      router.reach().catch(noop);
      if (!isNewSocket && Math.abs(Date.now() - learntAtMs) < LEARN_EVERY_MS) return;
      learntAtMs = Date.now();
      routes.status().catch(noop);
    },
  };
}
