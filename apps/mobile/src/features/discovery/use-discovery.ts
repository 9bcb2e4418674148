import { formatAddress, type Discovery, type NetworkKind } from '@hearthroll/client';
import { hasErrorCode, HearthrollError } from '@hearthroll/contracts';
import { noop, uniq } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../../services';
import { useTimedScan, type Scanner } from './use-timed-scan';

/** A device on both cable and Wi-Fi has two addresses, and the phone may reach only one. */
export interface Sighting {
  id: string;
  name: string;
  addresses: string[];
}

function scannerOf(discovery?: Discovery): Scanner<Sighting> {
  return {
    async ready() {
      if ((await discovery?.requestAccess()) === false) {
        throw new HearthrollError('LOCAL_NETWORK_DENIED', 'Local Network access is off.');
      }
    },
    async scan(onFound, signal) {
      const seen = new Map<string, string[]>();
      await discovery?.scan(({ id, name, address }) => {
        const addresses = uniq([...(seen.get(id) ?? []), formatAddress(address)]);
        seen.set(id, addresses);
        onFound(id, { id, name, addresses });
      }, signal);
    },
  };
}

/** Scans again by itself once the person has joined Wi-Fi or is back from the system's settings. */
export function useDiscovery() {
  const { network, discovery } = usePlatform();
  const scanner = useMemo(() => scannerOf(discovery), [discovery]);
  const scan = useTimedScan(scanner);
  const { error, scanAgain } = scan;
  const isDenied = hasErrorCode(error, 'LOCAL_NETWORK_DENIED');
  // Metered Wi-Fi counts as mobile data, so this only explains a scan that found nothing.
  const [isOffWifi, setOffWifi] = useState(false);

  useEffect(() => {
    function follow(kind: NetworkKind) {
      setOffWifi(kind !== 'wifi');
      if (isOffWifi && kind === 'wifi') scanAgain();
    }
    network.current().then(follow, noop);
    return network.onChange(follow);
  }, [isOffWifi, network, scanAgain]);

  useEffect(() => {
    if (!isDenied) return;
    const appState = AppState.addEventListener('change', (now) => now === 'active' && scanAgain());
    return () => appState.remove();
  }, [isDenied, scanAgain]);

  return { ...scan, isDenied, isOffWifi };
}
