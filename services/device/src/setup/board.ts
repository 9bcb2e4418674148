/** What setup needs of the computer that the server runs on. The entry point hands these in. */
import type { SetupDisk, WifiDetails } from '@hearthroll/contracts';

export interface Advertisement {
  name: string;
  /** One of `SETUP_ADVERTISED_UUIDS`. The GATT service is the same under both. */
  uuid: string;
}

/**
 * Serves `SETUP_FRAME_UUID`, the one characteristic of `SETUP_SERVICE_UUID`. A phone writes frames
 * to it and reads the answer's frames from it. Nothing is notified, as that would reach every
 * connected phone. `central` tells phones apart.
 */
export interface RadioHandlers {
  onWrite(central: string, frame: Uint8Array): void;
  /** The next frame, which fits `mtu`; empty while there is none. */
  onRead(central: string, mtu: number): Uint8Array;
  onDisconnect(central: string): void;
}

export interface Radio {
  /** Advertises and serves until the returned function is called. It may then be called again. */
  serve(advertisement: Advertisement, handlers: RadioHandlers): Promise<() => Promise<void>>;
}

interface Network {
  /**
   * Resolves within a minute, once the board has an address there and will rejoin after a restart.
   * Rejects with `WIFI_PASSWORD_WRONG`, `WIFI_NOT_FOUND` or `WIFI_FAILED`, and then keeps the
   * network that it had.
   */
  joinWifi(wifi: WifiDetails): Promise<void>;
  /** The board's IP addresses on the home network, by Wi-Fi or cable. */
  addresses(): Promise<string[]>;
}

export interface DiskTools {
  /** Every whole disk that is attached now, never the boot medium. */
  list(): Promise<SetupDisk[]>;
  /**
   * Erases a disk that `list` has just given and mounts it at `mountPoint`, now and after every
   * restart, in place of whatever was there. It can be run again after a power cut. To `keep` one
   * that a Hearthroll has used is to mount it as it is.
   */
  prepare(disk: SetupDisk, mountPoint: string, options?: { keep?: boolean }): Promise<void>;
}

export interface Board {
  radio: Radio;
  network: Network;
  disks: DiskTools;
}
