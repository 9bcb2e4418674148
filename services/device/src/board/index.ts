import { HearthrollError } from '@hearthroll/contracts';
import { asyncNoop, noop } from 'es-toolkit';
import type { DiskCare } from '../disks/care';
import { offerFolders } from '../disks/prepare-folders';
import { reachDiskHelper } from '../disks/prepare-protocol';
import type { Board } from '../setup/board';
import { isWildcard, networkAddresses } from './addresses';

const REJOIN_INTERVAL_MS = 2 * 60_000;

interface BoardOptions {
  host: string;
  diskDirs: readonly string[];
  /** Where BlueZ and NetworkManager are. Without it the machine's radios are left alone. */
  busAddress: string | undefined;
  /** The disk helper's socket. Without it no disk is erased, and `diskDirs` serve as they are. */
  diskHelper: string | undefined;
}

/** For as long as the process runs. A try that fails is followed by the next. */
function stayOnWifi(busAddress: string): void {
  const rejoin = async () => (await import('./network-manager')).rejoinWifi(busAddress);
  setInterval(() => void rejoin().catch(noop), REJOIN_INTERVAL_MS).unref();
}

/** The real machine. D-Bus is loaded only on one that uses it. */
export function createBoard({
  host,
  diskDirs,
  busAddress,
  diskHelper,
}: BoardOptions): Board & { disks: DiskCare } {
  if (busAddress) stayOnWifi(busAddress);
  return {
    radio: {
      async serve(advertisement, handlers) {
        if (!busAddress) return asyncNoop;
        const { createBluezRadio } = await import('./bluez');
        return createBluezRadio(busAddress).serve(advertisement, handlers);
      },
    },
    network: {
      async joinWifi(wifi) {
        if (!busAddress) throw new HearthrollError('WIFI_FAILED', 'This device needs a cable.');
        const { joinWifi } = await import('./network-manager');
        await joinWifi(busAddress, wifi);
      },
      addresses: async () => (isWildcard(host) ? networkAddresses() : [host]),
    },
    disks: diskHelper ? reachDiskHelper(diskHelper) : offerFolders(diskDirs),
  };
}
