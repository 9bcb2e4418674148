import pLimit from 'p-limit';
import { LOOPBACK } from '../loopback';
import type { NearbyBoard } from '../preview/server/nearby';
import type { Air, AirReply } from '../stand-ins/radio';
import { storageIn } from './dev-dir';
import { startDeviceProcess, type DeviceSettings } from './device-process';

interface Answer extends Pick<NearbyBoard, 'label'> {
  reply: AirReply | null;
}

/** Starts a device that is unconfigured until the app sets it up, and puts it near the phone. */
export async function startSecondDevice(
  settings: Omit<DeviceSettings, 'databaseUrl' | 'stateDir' | 'diskDirs'>,
  databaseName: string,
  place: (board: NearbyBoard) => void,
) {
  const storage = await storageIn('second-device', databaseName);
  const device = await startDeviceProcess({ ...settings, ...storage }, ['--unconfigured']);

  const inTurn = pLimit(1);
  const ask = (request: Parameters<Air>[0]) => inTurn(device.ask, request) as Promise<Answer>;
  place({
    label: (await ask({ action: 'listen' })).label,
    address: { host: LOOPBACK, port: settings.port },
    air: async (request) => (await ask(request)).reply,
  });
  return device;
}
