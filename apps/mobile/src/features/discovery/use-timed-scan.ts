import { SCAN_LIMIT_MS } from '@hearthroll/contracts';
import { useCallback, useEffect, useState } from 'react';

export interface Scanner<Item> {
  /** May ask for a permission, which does not count against the time limit. */
  ready(): Promise<void>;
  scan(onFound: (key: string, item: Item) => void, signal: AbortSignal): Promise<void>;
}

interface Scan<Item> {
  round: number;
  isScanning: boolean;
  /** In the order found, so that no row moves under a thumb. */
  found: ReadonlyMap<string, Item>;
  error?: unknown;
}

const starting = <Item>(round: number): Scan<Item> => ({
  round,
  isScanning: true,
  found: new Map(),
});

/** Scans for a limited time, from when the screen opens. `scanner` must stay the same object. */
export function useTimedScan<Item>(scanner: Scanner<Item>) {
  const [{ round, isScanning, found, error }, setScan] = useState(starting<Item>(0));
  const scanAgain = useCallback(() => setScan((scan) => starting(scan.round + 1)), []);

  useEffect(() => {
    const stop = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function end(error?: unknown) {
      if (!stop.signal.aborted) setScan((scan) => ({ ...scan, isScanning: false, error }));
      stop.abort();
    }
    const add = (key: string, item: Item) =>
      setScan((scan) => ({ ...scan, found: new Map(scan.found).set(key, item) }));

    scanner
      .ready()
      .then(() => {
        if (stop.signal.aborted) return;
        timer = setTimeout(() => end(), SCAN_LIMIT_MS);
        return scanner.scan(add, stop.signal);
      })
      .catch(end);
    return () => {
      clearTimeout(timer);
      stop.abort();
    };
  }, [scanner, round]);

  return { isScanning, devices: [...found.values()], error, scanAgain };
}
