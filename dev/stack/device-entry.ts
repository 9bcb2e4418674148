/** The real device server, with the verifier that takes the emulator's tokens handed in. */
import { startDevice } from '@hearthroll/device';
import { once } from 'es-toolkit';
import { getOneMessage, sendMessage } from 'execa';
import { pino } from 'pino';
import { TEST_LOGINS } from '../logins';
import { LOOPBACK } from '../loopback';
import { verifyEmulatorToken } from '../stand-ins/emulator-token-verifier';
import type { DeviceSettings } from './device-process';
import { runOnStandInBoard } from './on-stand-in-board';

const start = process.argv.includes('--unconfigured') ? runOnStandInBoard : startDevice;
const device = await start({
  ...((await getOneMessage()) as DeviceSettings),
  name: 'Living room',
  host: LOOPBACK,
  verifyToken: verifyEmulatorToken,
  now: () => Date.now(),
  logger: pino({ level: 'warn' }),
});

const stop = once(() => void device.close().finally(() => process.exit()));
// The channel closes however `npm run dev` ends, so this process never outlives it.
process.on('disconnect', stop).on('SIGTERM', stop);

for (const { uid, username, role } of Object.values(TEST_LOGINS)) {
  if ('addAccount' in device) await device.addAccount({ id: uid, username, role });
}
await sendMessage(device.id);
