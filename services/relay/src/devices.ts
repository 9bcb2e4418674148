import type { Socket } from 'node:net';
import { relayServerName } from '@hearthroll/contracts';
import { RateLimiter, TokenBucket } from 'limiter';
import type { Settings } from './settings';
import { browserName } from './wire';

const BYTES_PER_MEGABIT = 125_000;
/** More than a socket hands over at once. */
const MIN_BURST_BYTES = 256 * 1024;

export interface Device {
  link?: Socket;
  owesPong: boolean;
  /** The link and the visitors. Limits last while any is open, so linking again resets none. */
  sockets: number;
  bytes?: TokenBucket;
  names: string[];
}

/** Each name has its own allowance, so that the public one cannot lock the family out. */
interface Entrance {
  device: Device;
  kind: 'app' | 'browser';
  visitors: number;
  arrivals?: RateLimiter;
}

/** The devices that are linked now, by server name, and what each may still use. */
export function createDevices(settings: Settings) {
  const all = new Set<Device>();
  const entrances = new Map<string, Entrance>();

  function add(id: string): Device | undefined {
    if (all.size >= settings.MAX_DEVICES) return;
    const [app, browser] = [relayServerName(id), browserName(id, settings.DOMAIN)];
    const device: Device = { owesPong: false, sockets: 0, names: [app, browser] };
    if (settings.MEGABITS_PER_DEVICE) {
      const tokensPerInterval = settings.MEGABITS_PER_DEVICE * BYTES_PER_MEGABIT;
      const bucketSize = Math.max(tokensPerInterval, MIN_BURST_BYTES);
      device.bytes = new TokenBucket({ bucketSize, tokensPerInterval, interval: 'second' });
      device.bytes.content = bucketSize;
    }
    all.add(device);
    entrances.set(app, { device, kind: 'app', visitors: 0 });
    entrances.set(browser, { device, kind: 'browser', visitors: 0 });
    return device;
  }

  function keepWhileOpen(device: Device, socket: Socket, closed: () => void): void {
    device.sockets++;
    socket.once('close', () => {
      closed();
      if (--device.sockets > 0) return;
      all.delete(device);
      for (const name of device.names) entrances.delete(name);
    });
  }

  return {
    all,
    find: (serverName: string) => entrances.get(serverName.toLowerCase()),

    /** A newer link replaces the older, which may have died unseen. Undefined when full. */
    link(id: string, socket: Socket): Device | undefined {
      const device = entrances.get(relayServerName(id))?.device ?? add(id);
      if (!device) return;
      device.link?.destroy();
      device.link = socket;
      device.owesPong = false;
      keepWhileOpen(device, socket, () => {
        if (device.link === socket) device.link = undefined;
      });
      return device;
    },

    admit(entrance: Entrance, visitor: Socket): boolean {
      entrance.arrivals ??= new RateLimiter({
        tokensPerInterval: settings.CONNECTIONS_PER_DEVICE_PER_MINUTE,
        interval: 'minute',
      });
      if (entrance.visitors >= settings.CONNECTIONS_PER_DEVICE) return false;
      if (!entrance.arrivals.tryRemoveTokens(1)) return false;
      entrance.visitors++;
      keepWhileOpen(entrance.device, visitor, () => entrance.visitors--);
      return true;
    },
  };
}
