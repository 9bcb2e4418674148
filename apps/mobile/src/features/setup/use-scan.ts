import type { NearbyDevice } from '@hearthroll/client';
import { SCAN_LIMIT_MS } from '@hearthroll/contracts';
import { useEffect, useState } from 'react';
import { usePlatform } from '../../services';

interface Scan {
  isScanning: boolean;
  /** In the order found, so that no row moves under a thumb. */
  found: ReadonlyMap<string, NearbyDevice>;
  error?: unknown;
}

const STARTING: Scan = { isScanning: true, found: new Map() };

export function useScan(uuid: string) {
  const { radio } = usePlatform();
  const [{ round, isScanning, found, error }, setScan] = useState({ ...STARTING, round: 0 });
  const scanAgain = () => setScan((scan) => ({ ...STARTING, round: scan.round + 1 }));

  useEffect(() => {
    const stop = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function end(error?: unknown) {
      if (!stop.signal.aborted) setScan((scan) => ({ ...scan, isScanning: false, error }));
      stop.abort();
    }
    const add = (device: NearbyDevice) =>
      setScan((scan) => ({ ...scan, found: new Map(scan.found).set(device.radioId, device) }));

    radio
      .ready()
      .then(() => {
        timer = setTimeout(() => end(), SCAN_LIMIT_MS);
        return radio.scan(uuid, add, stop.signal);
      })
      .catch(end);
    return () => {
      clearTimeout(timer);
      stop.abort();
    };
  }, [radio, uuid, round]);

  return { isScanning, devices: [...found.values()], error, scanAgain };
}
