import { mkdir } from 'node:fs/promises';
import { FRIEND_HOME_NAME, FRIEND_LOGIN } from '../logins';
import { LOOPBACK } from '../loopback';
import { ensureKeys, ensureLogins } from './accounts';
import { storageIn } from './dev-dir';
import { startDeviceProcess, type DeviceSettings } from './device-process';

/** Starts a second family's device, which other homes reach through the relay. */
export async function startFriendHome(
  settings: Pick<DeviceSettings, 'port' | 'relayUrl' | 'functionsUrl'>,
  databaseName: string,
) {
  const storage = await storageIn('friend-home', databaseName);
  await Promise.all(storage.diskDirs.map((dir) => mkdir(dir, { recursive: true })));
  const device = await startDeviceProcess({ ...settings, ...storage }, ['--friend']);
  const address = { host: LOOPBACK, port: settings.port };
  const home = { ...device, name: FRIEND_HOME_NAME, address };
  try {
    await ensureLogins(home.id, [FRIEND_LOGIN]);
    await ensureKeys(home, [FRIEND_LOGIN], { route: 'relay' });
    return home;
  } catch (error) {
    await home.stop();
    throw error;
  }
}
