import { createBackupEngine, createClient, createLibrary } from '@hearthroll/client';
import { AppState } from 'react-native';
import { fakePlatform } from '../../__tests__/support/fake-platform';
import {
  fakeBackup,
  fakeClient,
  fakeLibrary,
  fakeSession,
} from '../../__tests__/support/fake-services';
import { startAutomaticBackup } from '../../features/backup/automatic-backup';
import { getAppServices } from '../app-services';
import { keepAccountLive } from '../keep-account-live';

jest.mock('@hearthroll/client', () => ({
  ...jest.requireActual('@hearthroll/client'),
  createBackupEngine: jest.fn(),
  createClient: jest.fn(),
  createLibrary: jest.fn(),
}));
jest.mock('../../features/backup/automatic-backup', () => ({
  startAutomaticBackup: jest.fn(() => jest.fn()),
}));

beforeEach(() => {
  jest.clearAllMocks();
  createBackupEngine.mockImplementation(() => fakeBackup());
  createLibrary.mockImplementation(() => fakeLibrary());
});

function launch({ platform = fakePlatform(), signedIn = true } = {}) {
  const session = fakeSession();
  const client = fakeClient({ step: 'restoring' });
  const moveTo = (state) => client.state.setState(state, true);
  client.restore.mockImplementationOnce(async () =>
    moveTo(signedIn ? { step: 'signedIn', session } : { step: 'signedOut' }),
  );
  createClient.mockReturnValue(client);
  return { ...getAppServices(platform), platform, client, session, moveTo };
}

const accountStorage = () => createBackupEngine.mock.lastCall[0].storage;
const returnedBy = (mock) => mock.mock.results[0].value;
const orderOf = (mock) => mock.mock.invocationCallOrder[0];

/** Makes a mock hang. Resolves, once it has been called, with the way to let it go on. */
const hold = (mock) =>
  new Promise<() => void>((called) => mock.mockImplementation(() => new Promise(called)));

test('the screens and the headless task share one client and one engine', async () => {
  const { platform, ready, session } = launch();
  const [first, second] = await Promise.all([ready(), getAppServices(platform).ready()]);
  expect(first.session).toBe(session);
  expect(second).toBe(first);
  expect(createClient).toHaveBeenCalledTimes(1);
  expect(createBackupEngine).toHaveBeenCalledTimes(1);
  expect(createBackupEngine.mock.lastCall[0].intent).toBe('backup');
});

test('an account sees only its own keys', async () => {
  const { platform, ready } = launch();
  await platform.storage.setMany({ 'accounts/account-10/backup/0': 'theirs' });
  await ready();
  await accountStorage().setMany({ 'library/days': 'mine' });
  expect(await accountStorage().getAllKeys()).toEqual(['library/days']);
  expect(await accountStorage().getMany(['library/days', 'backup/0'])).toEqual({
    'library/days': 'mine',
    'backup/0': null,
  });
});

test('a saved page loses a photo that the library finds deleted', async () => {
  const { pages } = await launch().ready();
  await pages.save('album/0', '[{"id":"gone"}]');
  await createLibrary.mock.lastCall[0].onDeltas([{ assets: [], removedIds: ['gone'] }]);
  expect(await pages.read('album/0')).toEqual([]);
});

test('signing out removes even what the engine saves as it stops', async () => {
  const { platform, ready, moveTo } = launch();
  await platform.storage.setMany({ 'app/language': 'en' });
  const { backup, library } = await ready();
  const stopping = hold(backup.stop);

  moveTo({ step: 'signedOut' });
  const finishStopping = await stopping;
  await accountStorage().setMany({ 'backup/0': 'queue' });
  finishStopping();

  expect(await ready()).toBeNull();
  expect(library.close).toHaveBeenCalled();
  expect(await platform.storage.getAllKeys()).toEqual(['app/language']);
  expect(platform.cache.remove).toHaveBeenCalledWith('accounts/account-1');
  expect(platform.background.unschedule).toHaveBeenCalled();
  expect(platform.notifier.hideProgress).toHaveBeenCalled();
  expect(platform.notifier.cancelReminder).toHaveBeenCalled();
});

test('a sign-out that the app was killed in is finished at the next launch', async () => {
  const killed = launch();
  const stopping = hold((await killed.ready()).backup.stop);
  await accountStorage().setMany({ 'library/days': 'private' });
  killed.moveTo({ step: 'signedOut' });
  await stopping;

  const platform = fakePlatform({ storage: killed.platform.storage });
  await launch({ platform, signedIn: false }).ready();
  expect(await platform.storage.getAllKeys()).toEqual([]);
  expect(platform.cache.remove).toHaveBeenCalledWith('accounts/account-1');
});

test('a locked keychain erases nothing, and is read again', async () => {
  const { platform, ready, client, session, moveTo } = launch({ signedIn: false });
  await platform.storage.setMany({ 'accounts/account-1/backup/0': 'queue' });
  expect(await ready()).toBeNull();
  expect(platform.background.unschedule).not.toHaveBeenCalled();

  client.restore.mockImplementationOnce(async () => moveTo({ step: 'signedIn', session }));
  expect((await ready()).session).toBe(session);
  expect(await accountStorage().getAllKeys()).toEqual(['backup/0']);
});

test('asking again for the recovery code keeps the account open', async () => {
  const { ready, session, moveTo } = launch();
  const account = await ready();
  moveTo({ step: 'saveRecoveryCode', session, recoveryCode: 'CODE' });
  expect(await ready()).toBe(account);
  expect(account.backup.stop).not.toHaveBeenCalled();
});

test('a start that fails is reported, and can be tried again', async () => {
  const { platform, ready, session } = launch();
  jest.spyOn(platform.storage, 'getMany').mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(ready()).rejects.toThrow('disk I/O error');
  expect((await ready()).session).toBe(session);
});

describe('while the screens are up', () => {
  let stopLive;
  afterEach(() => stopLive());

  async function launchLive() {
    const app = launch();
    stopLive = keepAccountLive(app.platform);
    return { ...app, ...(await app.ready()) };
  }

  test('the library refreshes on a new mark and when the device is back, and not otherwise', async () => {
    const { session, library } = await launchLive();
    session.live.setState({ mark: { epoch: 'a', change: 1 } });
    session.live.setState({ mark: { epoch: 'a', change: 1 }, tasks: [] });
    session.live.setState({ connection: 'offline' });
    expect(library.refresh).toHaveBeenCalledTimes(1);
    session.live.setState({ connection: 'online' });
    expect(library.refresh).toHaveBeenCalledTimes(2);
  });

  test('a change of network and a return to the app each check the link', async () => {
    const { platform, session } = await launchLive();
    for (const [listener] of platform.network.onChange.mock.calls) listener('cellular');
    for (const state of ['background', 'active']) {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
    }
    expect(session.reconnect).toHaveBeenCalledTimes(2);
  });

  test('signing out stops listening and automatic backup before anything is removed', async () => {
    const { platform, session, moveTo, ready } = await launchLive();
    moveTo({ step: 'signedOut' });
    await ready();
    expect(orderOf(returnedBy(session.listen))).toBeLessThan(orderOf(platform.cache.remove));
    expect(orderOf(returnedBy(startAutomaticBackup))).toBeLessThan(orderOf(platform.cache.remove));
  });
});

test('what is saved after a sign-out is not kept', async () => {
  const { platform, ready, moveTo } = launch();
  const { storage } = await ready();
  moveTo({ step: 'signedOut' });
  await ready();
  await storage.setMany({ 'pages/album/0': '[]' });
  expect(await platform.storage.getAllKeys()).toEqual([]);
});
