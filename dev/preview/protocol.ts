/** What the preview's server, its phone page, its panel and the e2e harness agree on. */
import type { AnnouncedDevice, LocalItem, NetworkKind, Resource } from '@hearthroll/client';
import type { PartRole, WifiDetails } from '@hearthroll/contracts';
import type { Notice, PhotoAccess } from '@hearthroll/mobile/src/platform/types';
import type { StoreApi } from 'zustand/vanilla';

export const PHONE_API = '/phone-api';
export const STATE_SOCKET = `${PHONE_API}/state`;
export const FORWARD_PREFIX = '/forward';
export const HEADERS_PARAM = 'forwarded-headers';
export const SLOW_BYTES_PER_MS = 100;
export const SAVED_ALBUM = 'Saved';
/** The phone page raises this on the window around it, once `devPhone` is there. */
export const PHONE_STARTED_EVENT = 'phone-started';

/** A browser's video and WebSocket cannot set headers, so the forwarder takes them in the query. */
export function urlWithHeaders({ url, headers }: Resource): string {
  const carrying = new URL(url);
  if (Object.keys(headers).length)
    carrying.searchParams.set(HEADERS_PARAM, JSON.stringify(headers));
  return carrying.href;
}

/** The stand-in phone's switches. */
export interface Conditions {
  wifi: boolean;
  mobileData: boolean;
  awayFromHome: boolean;
  /** Slows uploads enough to watch them. */
  slowLink: boolean;
  access: PhotoAccess;
  localNetworkDenied?: boolean;
  /** What mDNS would find on the home Wi-Fi. */
  announced?: AnnouncedDevice[];
  bluetooth: 'on' | 'off' | 'denied';
}

export function networkOf({ wifi, mobileData }: Conditions): NetworkKind {
  if (wifi) return 'wifi';
  return mobileData ? 'cellular' : 'none';
}

/** Kept by the server, and pushed to every page whenever it changes. */
export interface PhoneState extends Conditions {
  /** Names the app's storage in the browser, so a new one is a fresh install. */
  installId: string;
  projectId: string;
  authEmulatorUrl: string;
  firestoreEmulatorUrl: string;
  functionsUrl: string;
  deviceAddress: string;
  /** The device within the radio's reach, and the Wi-Fi networks that it can join. */
  nearby: { name: string; code: string; address: string; networks: readonly WifiDetails[] } | null;
  rollCount: number;
  /** Grows with each change to the camera roll that the app is told of. */
  rollRevision: number;
}

/** `missing` has no file behind it, reading a `hanging` one never returns. */
export type RollBehaviour = 'normal' | 'missing' | 'hanging' | 'inCloud';

export interface RollItemDetails extends LocalItem {
  behaviour: RollBehaviour;
  parts: { role: 'original' | PartRole; fileName: string }[];
}

interface SharedFile {
  name: string;
  mimeType: string;
  url: string;
}

/** What the app has asked of the phone's system since the page loaded. */
export interface SystemActivity {
  progress: (Notice & { fraction: number }) | null;
  reminder: (Notice & { timeMs: number }) | null;
  backgroundScheduled: boolean;
  screenKeptAwake: boolean;
  shared: SharedFile[];
  sharedText: string | null;
  copiedText: string | null;
}

/** By key: how often it was written, and the length of its longest value. */
export type StorageWrites = Record<string, { count: number; longestChars: number }>;

/** How the panel and tests reach into the phone page. */
export interface DevPhone {
  state: StoreApi<PhoneState>;
  activity: StoreApi<SystemActivity>;
  runInBackground(timeLimitMs?: number): Promise<void>;
  takeStorageWrites(): StorageWrites;
}

declare global {
  interface Window {
    devPhone?: DevPhone;
  }
}
