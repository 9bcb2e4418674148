/** A board without hardware: folders for disks, two made-up Wi-Fi networks and a radio. */
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HearthrollError, type SetupDisk } from '@hearthroll/contracts';
import type { Board } from '@hearthroll/device';
import { LOOPBACK } from '../loopback';
import { airRequestSchema, STAND_IN_MTU, type Air } from './radio';

export const WIFI_NETWORKS = [
  { ssid: 'Maple House', password: 'teapot-window-42' },
  { ssid: 'New Router', password: 'pebble-lighthouse' },
] as const;

export const DISKS = [
  { id: 'first', name: 'Portable SSD', sizeBytes: 2_000_398_934_016 },
  { id: 'second', name: 'Desktop Drive', sizeBytes: 4_000_787_030_016 },
] as const;

function createRadio() {
  let serving: Parameters<Board['radio']['serve']> | undefined;
  const centrals = new Set<string>();

  function dropLinks() {
    for (const central of centrals) serving?.[1].onDisconnect(central);
    centrals.clear();
  }

  const radio: Board['radio'] = {
    async serve(...service) {
      serving = service;
      return async () => {
        dropLinks();
        serving = undefined;
      };
    },
  };

  const air: Air = async (request) => {
    const { action, central, frame } = airRequestSchema.parse(request);
    if (!serving) return null;
    const [advertisement, handlers] = serving;
    if (action === 'listen') return { advertisement };
    if (action === 'connect') centrals.add(central);
    if (!centrals.has(central)) return null;
    if (action === 'read') return { frame: [...handlers.onRead(central, STAND_IN_MTU)] };
    if (action === 'write') handlers.onWrite(central, Uint8Array.from(frame));
    if (action === 'disconnect' && centrals.delete(central)) handlers.onDisconnect(central);
    return {};
  };

  return { radio, air, dropLinks };
}

/** All that outlasts a restart is in `dir`. A disk whose folder is missing is unplugged. */
export async function createStandInBoard(dir: string) {
  const diskDir = (id: string) => join(dir, 'disks', id);
  const wifiFile = join(dir, 'joined-wifi');
  if (!existsSync(diskDir(''))) {
    for (const { id } of DISKS) await mkdir(diskDir(id), { recursive: true });
  }

  async function inspect(disk: (typeof DISKS)[number]): Promise<SetupDisk> {
    const names = await readdir(diskDir(disk.id));
    if (names.includes('disk.json')) return { ...disk, holds: 'hearthroll' };
    return { ...disk, holds: names.length > 0 ? 'data' : 'nothing' };
  }

  const { radio, air, dropLinks } = createRadio();
  const board: Board = {
    radio,
    network: {
      async joinWifi({ ssid, password }) {
        const network = WIFI_NETWORKS.find((known) => known.ssid === ssid);
        if (!network) throw new HearthrollError('WIFI_NOT_FOUND', 'There is no such network.');
        if (network.password !== password) {
          throw new HearthrollError('WIFI_PASSWORD_WRONG', 'The network refused the password.');
        }
        await writeFile(wifiFile, ssid);
      },
      addresses: async () => (existsSync(wifiFile) ? [LOOPBACK] : []),
    },
    disks: {
      list: () => Promise.all(DISKS.filter(({ id }) => existsSync(diskDir(id))).map(inspect)),
      async prepare({ id }, mountPoint, { keep } = {}) {
        for (const path of keep ? [mountPoint] : [mountPoint, diskDir(id)])
          await rm(path, { recursive: true, force: true });
        await mkdir(diskDir(id), { recursive: true });
        await symlink(diskDir(id), mountPoint);
      },
    },
  };
  return { board, air, dropLinks, diskDir, joinedWifi: () => readFile(wifiFile, 'utf8') };
}
