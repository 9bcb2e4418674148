import { isEqual, noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { AwayRoute, PinnedDevice } from './request';
import { chooseWay, inTimeForHome, lookUp, probe, type SearchPorts } from './search';
import type { RouteState } from './types';

/** How often a phone that is not at home looks for it, while it has anything to say or hear. */
const LOOK_FOR_HOME_MS = 30_000;

export type Router = ReturnType<typeof createRouter>;

/** Decides the way to the device, and keeps to it until there is cause for doubt. */
export function createRouter(
  ports: SearchPorts,
  device: PinnedDevice,
  save: (learnt: Pick<PinnedDevice, 'address' | 'away'>) => Promise<void>,
) {
  const { transport } = ports;
  const state = createStore<RouteState>(() => ({
    way: 'searching',
    isHomeOnly: !device.away,
    isLocked: false,
  }));
  const movers = new Set<() => void>();
  /** What the last search found. A search that finds the same keeps the same object. */
  let way: PinnedDevice | undefined;
  let isTrusted = false;
  let search: Promise<PinnedDevice> | undefined;
  let lookedAtMs = -Infinity;

  function show(change: Partial<RouteState>): void {
    const shown = state.getState();
    if (!isEqual(shown, { ...shown, ...change })) state.setState(change);
  }

  async function remember(change: Partial<PinnedDevice>): Promise<void> {
    const { address, away } = { ...device, ...change };
    if (isEqual([address, away], [device.address, device.away])) return;
    device = { ...device, address, away };
    show({ isHomeOnly: !away });
    // What cannot be saved is learnt again after the next launch.
    await save({ address, away }).catch(noop);
  }

  function take(found: PinnedDevice | undefined): void {
    const endOf = (each?: PinnedDevice) => (each?.isAway ? each.away : each?.address);
    const isFirst = state.getState().way === 'searching';
    isTrusted = found !== undefined;
    if (!isFirst && isEqual(endOf(found), endOf(way))) return;
    way = found;
    if (!found) show({ way: 'none' });
    else if (found.isAway && found.away) show({ way: found.away.kind });
    else {
      void remember({ address: found.address });
      show({ way: 'home', isLocked: false });
    }
    if (!isFirst) for (const onMove of [...movers]) onMove();
  }

  function isTimeToLook(): boolean {
    if (Math.abs(Date.now() - lookedAtMs) < LOOK_FOR_HOME_MS) return false;
    lookedAtMs = Date.now();
    return true;
  }

  /** Home counts whenever it is found, even after the route has answered. */
  function comeHome(finding: Promise<PinnedDevice>): Promise<PinnedDevice> {
    finding.then((home) => {
      search = undefined;
      take(home);
    }, noop);
    return finding;
  }

  function startSearch(): Promise<PinnedDevice> {
    const elsewhere = () => (isTimeToLook() ? comeHome(lookUp(ports, device)) : undefined);
    const outcome = chooseWay(transport, device, elsewhere);
    const mine: Promise<PinnedDevice> = outcome
      .catch(() => undefined)
      .then((found) => {
        // What was found on the last network says nothing about this one.
        if (search !== mine) return reach();
        search = undefined;
        take(found);
        return way ?? outcome;
      });
    mine.catch(noop);
    return (search = mine);
  }

  async function reach(): Promise<PinnedDevice> {
    if (!way || !isTrusted) return search ?? startSearch();
    if (way.isAway && !search && isTimeToLook()) {
      const home = inTimeForHome(probe(transport, { ...device, isAway: false }));
      void comeHome(home.catch(() => lookUp(ports, device)));
    }
    return way;
  }

  return {
    state,
    reach,
    setLocked: (isLocked: boolean) => show({ isLocked }),

    /** Tells of each change of way, after which nothing sent the old way may ever be answered. */
    onMove(listener: () => void): () => void {
      movers.add(listener);
      return () => movers.delete(listener);
    },

    /** A call sent that way got no answer, so the next one decides again. */
    doubt(failed = way): void {
      if (failed === way) isTrusted = false;
    },

    /** For a change of network, or a wake. A route goes on carrying calls meanwhile. */
    searchAgain(): void {
      lookedAtMs = -Infinity;
      if (!way?.isAway) isTrusted = false;
      void startSearch();
    },

    async setRoute(away: AwayRoute | undefined): Promise<void> {
      if (isEqual(away, device.away)) return;
      if (way?.isAway) isTrusted = false;
      search = undefined;
      await remember({ away });
    },
  };
}
