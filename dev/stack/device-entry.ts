/** The real device server, with the verifier that takes the emulator's tokens handed in. */
import { createModels, startDevice } from '@hearthroll/device';
import { once } from 'es-toolkit';
import { getEachMessage, getOneMessage, sendMessage } from 'execa';
import { pino } from 'pino';
import { FRIEND_HOME_NAME, FRIEND_LOGIN, TEST_LOGINS } from '../logins';
import { LOOPBACK } from '../loopback';
import type { DiskSwitches } from '../stand-ins/disk-switches';
import { createStandInDisks } from '../stand-ins/disks';
import { verifyEmulatorToken } from '../stand-ins/emulator-token-verifier';
import { serveTinySiglip } from '../testing/tiny-siglip';
import type { DeviceSettings } from './device-process';
import { runOnStandInBoard } from './on-stand-in-board';

const isFriends = process.argv.includes('--friend');
const start = process.argv.includes('--unconfigured') ? runOnStandInBoard : startDevice;
const disks = createStandInDisks();
const device = await start({
  ...(start === startDevice && disks.options),
  ...((await getOneMessage()) as DeviceSettings),
  name: isFriends ? FRIEND_HOME_NAME : 'Living room',
  host: LOOPBACK,
  createModels,
  freeTextSource: {
    folder: process.env.SEARCH_MODEL_DIR || undefined,
    url: (await serveTinySiglip()).url,
  },
  verifyToken: verifyEmulatorToken,
  now: () => Date.now(),
  logger: pino({ level: 'warn' }),
});

const stop = once(() => void device.close().finally(() => process.exit()));
// The channel closes however `npm run dev` ends, so this process never outlives it.
process.on('disconnect', stop).on('SIGTERM', stop);

for (const { uid, username, role } of isFriends ? [FRIEND_LOGIN] : Object.values(TEST_LOGINS)) {
  if ('addAccount' in device) await device.addAccount({ id: uid, username, role });
}
await sendMessage(device.id);
if (start === startDevice) {
  for await (const change of getEachMessage()) {
    await sendMessage(disks.set(change as Partial<DiskSwitches>));
  }
}
