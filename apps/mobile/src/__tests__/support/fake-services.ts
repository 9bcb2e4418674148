/** Services whose methods are Jest mocks, and whose stores a test can `setState` on. */
import type { BackupStatus, SignInState } from '@hearthroll/client';
import type { Account, HomeDevice } from '@hearthroll/contracts';
import { createStore } from 'zustand/vanilla';

export const DEVICE = {
  id: 'a'.repeat(52),
  name: 'Living room',
  address: { host: '192.168.1.20', port: 8443 },
};

export const HOME_DEVICE: HomeDevice = {
  id: DEVICE.id,
  name: DEVICE.name,
  localAddress: null,
  route: 'home',
  routeUrl: null,
  serverVersion: '1.2.3',
  editingSupported: false,
  diskStates: ['ok', 'ok'],
};

const ACCOUNT: Account = {
  id: 'account-1',
  username: 'maya',
  role: 'owner',
  keyId: 'age1key',
  faceRecognition: false,
  recoveryCodeSaved: true,
  createdAt: '2024-01-01T00:00:00.000Z',
};

const asyncMocks = (...names: string[]) =>
  Object.fromEntries(names.map((name) => [name, jest.fn(async () => {})]));

export function fakeSession(overrides = {}) {
  return {
    account: ACCOUNT,
    device: DEVICE,
    media: { describe: jest.fn(async () => HOME_DEVICE) },
    live: createStore(() => ({ connection: 'online', mark: null, tasks: [] })),
    listen: jest.fn(() => jest.fn()),
    reconnect: jest.fn(),
    routes: { state: createStore(() => ({ way: 'home', isHomeOnly: true, isLocked: false })) },
    ...overrides,
  };
}

export function fakeBackup(status: Partial<BackupStatus> = {}) {
  return {
    status: createStore<BackupStatus>(() => ({
      settings: {
        enabled: true,
        wifiOnly: true,
        includeVideos: true,
        albumIds: null,
        keepAwake: null,
      },
      access: { level: 'full', keepsLocation: true },
      scanFault: null,
      inCloudCount: 0,
      unsizedCount: 0,
      activity: 'idle',
      pauseReason: null,
      isAwayFromHome: false,
      doneCount: 0,
      remainingCount: 0,
      remainingBytes: 0,
      roundDoneCount: 0,
      bytesPerSecond: null,
      secondsLeft: null,
      active: [],
      faulted: [],
      lastDoneAtMs: null,
      waitingSinceMs: null,
      ...status,
    })),
    jobs: jest.fn(() => new Map()),
    onJobsChanged: jest.fn(() => jest.fn()),
    start: jest.fn(),
    setNetwork: jest.fn(),
    setRoute: jest.fn(),
    setEpoch: jest.fn(),
    setAccess: jest.fn(),
    retry: jest.fn(),
    ...asyncMocks('run', 'stop', 'updateSettings'),
  };
}

export function fakeLibrary() {
  return {
    state: createStore(() => ({ phase: 'ready', days: [], count: 0, revision: 0 })),
    itemAt: jest.fn(),
    indexOf: jest.fn(() => -1),
    countOnDevice: jest.fn(() => 0),
    ...asyncMocks('load', 'refresh', 'close'),
  };
}

export function fakeClient(state: SignInState = { step: 'signedOut' }) {
  return {
    state: createStore(() => state),
    findDevice: jest.fn(async () => DEVICE),
    ...asyncMocks('restore', 'signIn', 'choosePassword', 'confirmRecoveryCode', 'signOut'),
    ...asyncMocks('signInByPairingCode', 'signInByRecoveryCode', 'openLibrary', 'changePassword'),
  };
}
