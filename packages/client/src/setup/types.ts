import type { ClientPorts } from '../ports';

export interface NearbyDevice {
  /** What this phone's radio calls it. */
  radioId: string;
  name: string;
  signalDbm: number;
}

/** A connection to a device's setup characteristic. */
interface RadioLink {
  mtu: number;
  write(frame: Uint8Array): Promise<void>;
  /** Empty while the device has nothing to say. */
  read(): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** The phone's Bluetooth. Its faults are the `BLUETOOTH_` codes and `SETUP_LINK_LOST`. */
export interface PhoneRadio {
  /** Asks for permission if need be, and resolves once the radio can be used. */
  ready(): Promise<void>;
  /** Tells of each device that advertises `uuid`, maybe often. Resolves once `signal` is aborted. */
  scan(uuid: string, onFound: (device: NearbyDevice) => void, signal: AbortSignal): Promise<void>;
  connect(radioId: string): Promise<RadioLink>;
}

export interface SetupPorts extends Pick<
  ClientPorts,
  'transport' | 'functions' | 'pbkdf2' | 'secrets'
> {
  radio: PhoneRadio;
}

/** A device that Bluetooth found, or an address as it was typed, with the code on its label. */
export type SetupTarget = ({ radioId: string } | { address: string }) & { code: string };

export interface RunOptions<Step> {
  onStep?: (step: Step) => void;
  signal?: AbortSignal;
}
