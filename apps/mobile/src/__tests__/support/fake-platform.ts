import type { KeyValueStore } from '@hearthroll/client';
import type { Platform } from '../../platform/types';

export function memoryStorage(entries: Record<string, string> = {}): KeyValueStore {
  const values = new Map(Object.entries(entries));
  return {
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: async (added) => Object.entries(added).forEach((entry) => values.set(...entry)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

const resolving = (value?: unknown) => jest.fn(async () => value);
const subscribing = () => jest.fn(() => jest.fn());

/** A phone on Wi-Fi with full access to an empty camera roll. Its methods are Jest mocks. */
export function fakePlatform(overrides: Partial<Platform> = {}): Platform {
  return {
    phoneName: 'Test phone',
    storage: memoryStorage(),
    files: { discard: resolving() },
    photos: {
      list: resolving({ items: [], nextCursor: null }),
      access: resolving({ level: 'full', keepsLocation: true }),
      requestAccess: resolving({ level: 'full', keepsLocation: true }),
      openSystemSettings: resolving(),
      albums: resolving([]),
      pictureUri: (localId: string) => localId,
      videoUri: (localId: string) => localId,
      onChange: subscribing(),
      save: resolving(),
    },
    network: { current: resolving('wifi'), onChange: subscribing() },
    cache: {
      download: resolving(1),
      locate: resolving(null),
      list: resolving([]),
      remove: resolving(),
    },
    background: { schedule: resolving(), unschedule: resolving(), keepScreenAwake: jest.fn() },
    notifier: {
      requestPermission: resolving(),
      showProgress: resolving(),
      hideProgress: resolving(),
      remindAt: resolving(),
      cancelReminder: resolving(),
    },
    radio: { ready: resolving(), scan: resolving(), connect: jest.fn() },
    sharing: {
      shareFiles: resolving(),
      shareText: resolving(),
      copyText: jest.fn(),
      pasteText: jest.fn(async () => ''),
    },
    locale: {
      languages: jest.fn(() => ['en-US']),
      timeZone: jest.fn(() => 'UTC'),
      uses24HourClock: jest.fn(() => false),
    },
    ClockPicker: jest.fn(() => null),
    VideoPlayer: jest.fn(() => null),
    ...overrides,
  } as Platform;
}
