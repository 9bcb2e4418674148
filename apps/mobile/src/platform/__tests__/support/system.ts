import { emitting, nativeError } from './native-error';
import type { Phone } from './phone';

type Shown = { id: string; title: string; android: Record<string, unknown> };
type Entry = { service: string };

function asyncStorage(phone: Phone) {
  function open(name: string, keys: string[] = []) {
    if (keys.length > 999) throw nativeError('AsyncStorageError', 'too many SQL variables');
    const database = phone.databases.get(name) ?? new Map<string, string>();
    phone.databases.set(name, database);
    return database;
  }
  return {
    getValues: jest.fn(async (name: string, keys: string[]) =>
      keys.map((key) => ({ key, value: open(name, keys).get(key) ?? null })),
    ),
    setValues: jest.fn(async (name: string, entries: { key: string; value: string }[]) => {
      for (const { key, value } of entries) open(name).set(key, value);
      return entries;
    }),
    removeValues: async (name: string, keys: string[]) =>
      keys.forEach((key) => open(name, keys).delete(key)),
    getKeys: async (name: string) => [...open(name).keys()],
  };
}

function notifications(phone: Phone) {
  const cancel = async (id: string) => void phone.notifications.delete(id);
  return {
    ...emitting,
    ANDROID_API_LEVEL: phone.apiLevel,
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(
      async (shown: Shown) => void phone.notifications.set(shown.id, shown),
    ),
    displayNotification: jest.fn(async (shown: Shown) => {
      if (shown.android.asForegroundService && !phone.isServiceRunning) {
        if (phone.appState !== 'active' && !phone.ignoresBatteryOptimisation) {
          throw nativeError(
            'unknown',
            'startForegroundService() not allowed due to mAllowStartForeground false',
          );
        }
        phone.isServiceRunning = true;
      }
      phone.notifications.set(shown.id, shown);
    }),
    stopForegroundService: async () => void (phone.isServiceRunning = false),
    cancelNotification: cancel,
    cancelAllNotificationsWithIds: (ids: string[]) => Promise.all(ids.map(cancel)),
  };
}

export const systemModules = (phone: Phone) => ({
  RNAsyncStorage: asyncStorage(phone),
  NotifeeApiModule: notifications(phone),

  RNKeychainManager: {
    getConstants: () => ({}),
    setGenericPasswordForOptions: jest.fn(
      async ({ service }: Entry, _user: string, password: string) => {
        phone.keychain.set(service, password);
        return { service, storage: 'keychain' };
      },
    ),
    getGenericPasswordForOptions: jest.fn(
      async ({ service }: Entry) =>
        phone.keychain.has(service) && { service, password: phone.keychain.get(service) },
    ),
    resetGenericPasswordForOptions: async ({ service }: Entry) => phone.keychain.delete(service),
    getAllGenericPasswordServices: async () => [...phone.keychain.keys()],
  },

  RNCNetInfo: { ...emitting, configure() {}, getCurrentState: async () => phone.network },

  RNBackgroundFetch: {
    ...emitting,
    configure: jest.fn(async () => 2),
    scheduleTask: jest.fn(async () => true),
    stop: jest.fn(async () => true),
    finish: jest.fn(),
  },

  RNLocalize: {
    getLocales: () => [
      {
        languageCode: 'zh',
        scriptCode: 'Hant',
        countryCode: 'TW',
        languageTag: 'zh-Hant-TW',
        isRTL: false,
      },
    ],
    getTimeZone: () => 'Asia/Taipei',
    uses24HourClock: () => true,
  },

  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({ success: false, message: '' })),
  },
  RNDocumentPicker: {
    pick: jest.fn(),
    releaseSecureAccess: jest.fn(async () => null),
    releaseLongTermAccess: jest.fn(async () => []),
  },
  RNCClipboard: { ...emitting, setString: jest.fn() },
});
