import {
  DEFAULT_TUNNEL_PORT,
  HearthrollError,
  type LinkReach,
  ROUTE_TRIAL_MS,
  type RouteChoice,
  type RouteStatus,
  tidyRouteUrl,
} from '@hearthroll/contracts';
import { isEqual, pick } from 'es-toolkit';
import pLimit from 'p-limit';
import { assertOwner } from '../auth/roles';
import type { Caller, Context } from '../context';
import type { Listener } from '../http/listener';
import { notFound } from '../not-found';
import type { DeviceKey } from '../vault/device-key';
import { type HomeBrowsers, openToHomeBrowsers } from './home-browsers';
import { openTunnel, proveTunnel } from './tunnel';
import type { LinkStatus, WayIn } from './types';

/** The change of route may have come by the old route, whose answer must still get out. */
const LAST_ANSWER_MS = 2000;

export interface RemoteOptions {
  /** The developer's relay. Without it, that route cannot be chosen. */
  relayUrl?: string;
  tunnelPort?: number;
  host: string;
  /** For links on the home network. Without it, any free port. */
  linkPort?: number;
}

export type RemoteService = ReturnType<typeof createRemoteService>;

/** Keeps the way in from outside as the profile has it. On the home route there is none. */
export function createRemoteService(
  context: Context,
  tls: DeviceKey['tls'],
  { relayUrl, tunnelPort = DEFAULT_TUNNEL_PORT, host, linkPort = 0 }: RemoteOptions,
) {
  const { profile } = context;
  const developerRelayUrl = relayUrl ? tidyRouteUrl(relayUrl) : null;
  const leaving = new Set<WayIn>();
  const inTurn = pLimit(1);
  let listener: Listener | undefined;
  let homeBrowsers: HomeBrowsers | undefined;
  let way: WayIn | undefined;
  let trial: Pick<RouteStatus, 'route' | 'routeUrl'> | undefined;
  let trialEnd: NodeJS.Timeout | undefined;
  let followed = '';

  function chosen() {
    const { route, routeUrl } = trial ?? profile.get();
    const urls = { home: null, relay: developerRelayUrl, tunnel: routeUrl, customRelay: routeUrl };
    return { route, routeUrl, awayUrl: urls[route] };
  }

  async function leave(old: WayIn): Promise<void> {
    await way?.attempt();
    setTimeout(() => leaving.delete(old) && old.sockets.destroy(), LAST_ANSWER_MS).unref();
  }

  async function switchOver(): Promise<void> {
    const { route, awayUrl } = chosen();
    if (!listener || followed === `${route} ${awayUrl}`) return;
    followed = `${route} ${awayUrl}`;
    const home = listener;
    const old = way;
    way = undefined;
    old?.stop();
    if (old) leaving.add(old);

    if (awayUrl && route === 'tunnel') {
      way = openTunnel(home.createTunnelServer, tunnelPort, awayUrl);
    } else if (awayUrl) {
      const { openRelay } = await import('./relay');
      way = await openRelay(context, tls, home, awayUrl);
    }
    if (old) void leave(old);
  }

  const follow = () => inTurn(switchOver);

  function endTrial(): void {
    clearTimeout(trialEnd);
    trial = undefined;
  }

  function linkStatus(): LinkStatus {
    const { route, awayUrl } = chosen();
    if (route === 'home') return { state: 'off', reason: null };
    if (!awayUrl) return { state: 'failed', reason: 'relayNotSet' };
    return way?.status() ?? { state: 'connecting', reason: null };
  }

  const status = (): RouteStatus => ({
    ...chosen(),
    ...linkStatus(),
    isTrial: trial !== undefined,
    developerRelayUrl,
    tunnelPort,
    browser: way?.browser() ?? { state: 'off', url: null },
  });

  return {
    status,

    /** Does not wait for a relay to answer. */
    async start(home: Listener): Promise<void> {
      homeBrowsers = await openToHomeBrowsers(home, host, linkPort, context.log);
      listener = home;
      profile.onChange(follow);
      await follow();
    },

    /** Where links point on the present route, and so who can open them. */
    linkAddress(reachedAt?: string): { origin: string; reach: LinkReach } {
      const { route, state, browser } = status();
      if (browser.url) {
        const by = route === 'tunnel' ? 'tunnel' : 'relay';
        return { origin: browser.url, reach: state === 'failed' ? 'routeDown' : by };
      }
      const origin = homeBrowsers?.origin(reachedAt) ?? notFound('route');
      if (route === 'home') return { origin, reach: 'home' };
      return {
        origin,
        reach: browser.state === 'noAuthority' ? 'relayWithoutLinks' : 'relayNotReady',
      };
    },

    async choose(caller: Caller, { route, routeUrl }: RouteChoice, atHome: boolean) {
      assertOwner(caller);
      if (route === 'relay' && !developerRelayUrl) {
        throw new HearthrollError('RELAY_NOT_SET', 'This device has no RELAY_URL setting.');
      }
      const takesUrl = route === 'tunnel' || route === 'customRelay';
      const choice = { route, routeUrl: takesUrl ? tidyRouteUrl(routeUrl ?? '') : null };
      const stands = isEqual(
        { ...choice, state: 'ready' },
        pick(status(), ['route', 'routeUrl', 'state']),
      );

      endTrial();
      trial = choice;
      trialEnd = setTimeout(() => {
        endTrial();
        follow().catch((error) => context.log.fault('The saved route did not open', error));
      }, ROUTE_TRIAL_MS).unref();
      if (atHome || stands) {
        await profile.update(choice);
        if (trial === choice) endTrial();
      }
      await follow();
      await way?.attempt();
      return status();
    },

    proveTunnel(nonce: string) {
      const { route, awayUrl } = chosen();
      return route === 'tunnel' && awayUrl ? proveTunnel(tls, awayUrl, nonce) : notFound('tunnel');
    },

    close: () =>
      inTurn(() => {
        listener = undefined;
        homeBrowsers?.close();
        endTrial();
        way?.stop();
        for (const each of [way, ...leaving]) each?.sockets.destroy();
        way = undefined;
      }),
  };
}
