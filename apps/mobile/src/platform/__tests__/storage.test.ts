import { nativeError } from './support/native-error';
import { boot, createPhone, launch, withCode } from './support/phone';

test('the store takes more keys at once than SQLite does', async () => {
  const { storage } = launch(createPhone('android', 28)).platform;
  const entries = Object.fromEntries(Array.from({ length: 2500 }, (_, n) => [`key/${n}`, `${n}`]));
  const keys = Object.keys(entries);

  await storage.setMany(entries);
  expect(await storage.getMany([...keys, 'absent'])).toEqual({ ...entries, absent: null });
  expect(await storage.getAllKeys()).toEqual(keys);

  await storage.removeMany(keys);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a full database is a full phone', async () => {
  const { platform, native } = launch(createPhone('android'));
  native.RNAsyncStorage.setValues.mockRejectedValue(
    nativeError('AsyncStorageError', 'database or disk is full (code 13 SQLITE_FULL)'),
  );
  await expect(platform.storage.setMany({ a: 'b' })).rejects.toMatchObject(withCode('PHONE_FULL'));
});

test('a secret stays on this phone, can be read while it is locked, and outlasts a restart', async () => {
  const phone = createPhone('ios');
  const { platform, native } = launch(phone);
  await platform.secrets.setItem('session', 'phone key');

  expect(native.RNKeychainManager.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: 'session',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    }),
    expect.any(String),
    'phone key',
  );
  const { secrets } = launch(phone).platform;
  expect(await secrets.getItem('session')).toBe('phone key');
  await secrets.removeItem('session');
  expect(await secrets.getItem('session')).toBeNull();
});

test.each([1, 2])('on iOS a secret outlasts changes that fail at write %i', async (failing) => {
  const phone = createPhone('ios');
  await launch(phone).platform.secrets.setItem('session', 'old');

  for (let writesLeft of [failing, 1]) {
    const { platform, native } = launch(phone);
    native.RNKeychainManager.setGenericPasswordForOptions.mockImplementation(
      async ({ service }, _user, password) => {
        phone.keychain.delete(service);
        if (--writesLeft === 0) throw nativeError('E_STORAGE_ACCESS_ERROR', 'I/O error.');
        phone.keychain.set(service, password);
        return { service, storage: 'keychain' };
      },
    );
    await expect(platform.secrets.setItem('session', 'new')).rejects.toMatchObject(
      withCode('INTERNAL'),
    );
    expect(await platform.secrets.getItem('session')).toBe('old');
  }

  await launch(phone).platform.secrets.removeItem('session');
  expect([...phone.keychain.values()]).not.toContain('old');
});

test('a changed secret leaves no copy of the old one', async () => {
  const phone = createPhone('ios');
  const { secrets } = launch(phone).platform;
  await secrets.setItem('session', 'old');
  await secrets.setItem('session', 'new');

  expect(await secrets.getItem('session')).toBe('new');
  expect([...phone.keychain.values()]).not.toContain('old');
});

test('a reinstall starts signed out, though iOS kept the keychain', async () => {
  const phone = createPhone('ios');
  phone.keychain.set('session', 'phone key');

  expect(await launch(phone).platform.secrets.getItem('session')).toBeNull();
  expect(phone.keychain.has('session')).toBe(false);
});

test('a store that cannot be read is not taken for a reinstall', async () => {
  const phone = createPhone('ios');
  await launch(phone).platform.secrets.setItem('session', 'phone key');
  const { native } = boot(phone);
  const { secrets } = require('../secrets');
  native.RNAsyncStorage.getValues.mockRejectedValueOnce(
    nativeError('AsyncStorageError', 'unable to open database file'),
  );

  await expect(secrets.getItem('session')).rejects.toMatchObject(withCode('INTERNAL'));
  expect(await secrets.getItem('session')).toBe('phone key');
});

test('Firebase looks for its sign-in in the keychain', async () => {
  const { platform, native } = launch(createPhone('android'));

  await platform.auth.authStateReady();

  expect(native.RNKeychainManager.getGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({ service: 'firebase:authUser:emulator:[DEFAULT]' }),
  );
});
