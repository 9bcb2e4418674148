/** The real server, as the crash test runs it. */
import { type DeviceOptions, type NewAccount, startDevice } from '@hearthroll/device';
import { pino } from 'pino';
import { verifyEmulatorToken } from '../stand-ins/emulator-token-verifier';
import { createForgetfulDisk, type ForgetfulDisk } from '../stand-ins/forgetful-disk';

export interface EntrySettings extends Omit<DeviceOptions, 'logger' | 'now' | 'verifyToken'> {
  newAccount?: NewAccount;
  forgetfulDisk?: ForgetfulDisk;
}

process.on('disconnect', () => process.exit(1));

const { newAccount, forgetfulDisk, ...options } = JSON.parse(
  process.argv[2] ?? '',
) as EntrySettings;
const device = await startDevice({
  ...options,
  fileSystem: forgetfulDisk && createForgetfulDisk(forgetfulDisk),
  verifyToken: verifyEmulatorToken,
  now: Date.now,
  logger: pino({ level: 'warn' }),
});
if (newAccount) await device.addAccount(newAccount);
process.send?.(device.id);
