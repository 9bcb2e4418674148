/**
 * A phone for the real adapters and the real libraries' JavaScript. Only the native modules are
 * stand-ins. Their shapes and errors follow the libraries' Java and Objective-C.
 */
import { EventEmitter } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Platform } from '../../types';
import { fileSystemModule } from './file-system';
import { ownModule } from './own-module';
import { photoModules, type PhoneItem } from './photos';
import { systemModules } from './system';

export type Phone = ReturnType<typeof createPhone>;

// These keep no state, and loading them would be most of each boot.
for (const name of ['@hearthroll/contracts', 'es-toolkit', 'zod']) {
  const loaded = jest.requireActual(name);
  jest.doMock(name, () => loaded);
}

const cleanups: (() => unknown)[] = [];
afterEach(async () => {
  while (cleanups.length > 0) await cleanups.shift()?.();
  jest.useRealTimers();
});

export const SYSTEMS = ['android', 'ios'] as const;
export const neverAborted = new AbortController().signal;
export const withCode = (code: string) => ({ name: 'HearthrollError', code });

export function createPhone(os: 'ios' | 'android', apiLevel = 35) {
  const cacheDir = mkdtempSync(path.join(tmpdir(), 'hearthroll-cache-'));
  cleanups.push(() => rmSync(cacheDir, { recursive: true }));
  return {
    os,
    apiLevel,
    cacheDir,
    cleanups,
    appState: 'active',
    /** Newest first. */
    items: [] as PhoneItem[],
    iosAccess: 'granted',
    granted: new Set(['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO', 'ACCESS_MEDIA_LOCATION']),
    /** What the person allows when Android asks. */
    willGrant: (permission: string) => Boolean(permission),
    /** How many assets iOS has stepped over or read while listing. */
    assetsWalked: 0,
    network: {
      type: 'wifi',
      isConnected: true,
      details: { isConnectionExpensive: false } as object,
    },
    databases: new Map<string, Map<string, string>>(),
    keychain: new Map<string, string>(),
    ignoresBatteryOptimisation: false,
    isServiceRunning: false,
    notifications: new Map<string, { title: string; android: Record<string, unknown> }>(),
    /** The events of our own module. */
    events: new EventEmitter(),
  };
}

/** Starts a fresh JavaScript context on the phone, with nothing of the app loaded yet. */
export function boot(phone: Phone) {
  jest.resetModules();
  const { AppRegistry, AppState, DeviceEventEmitter, NativeModules } = require('react-native');
  const system = require('react-native').Platform;
  const taskEnds: (() => void)[] = [];
  const emit = (name: string, event: unknown) => DeviceEventEmitter.emit(name, event);
  const runHeadless = (name: string, data: object) =>
    new Promise<void>((resolve) => {
      taskEnds.push(resolve);
      AppRegistry.startHeadlessTask(taskEnds.length - 1, name, data);
    });

  const native = {
    ...photoModules(phone),
    ...systemModules(phone),
    RNFSManager: fileSystemModule(phone, emit),
    NativeHearthroll: ownModule(phone),
    HeadlessJsTaskSupport: { notifyTaskFinished: (id: number) => taskEnds[id]?.() },
  };
  Object.assign(NativeModules, native);
  Object.defineProperties(system, {
    OS: { value: phone.os },
    Version: { value: phone.os === 'ios' ? '18.5' : phone.apiLevel },
    constants: { value: { ...system.constants, Model: 'Pixel 8' } },
  });
  Object.defineProperty(AppState, 'currentState', { get: () => phone.appState });

  function setAppState(state: string) {
    phone.appState = state;
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
  }
  return { native, emit, runHeadless, setAppState };
}

const FIREBASE = { projectId: 'demo-hearthroll', apiKey: 'emulator' };

export function launch(phone: Phone) {
  const booted = boot(phone);
  const platform: Platform = require('../../phone-platform').createPhonePlatform(FIREBASE);
  return { ...booted, platform };
}
