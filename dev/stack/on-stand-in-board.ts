import path from 'node:path';
import { runDevice, type DeviceOptions } from '@hearthroll/device';
import { getEachMessage, sendMessage } from 'execa';
import { createStandInBoard } from '../stand-ins/board';
import { airRequestSchema } from '../stand-ins/radio';

/** Runs the server from its first start. Its radio reaches the process that started this one. */
export async function runOnStandInBoard(options: DeviceOptions) {
  const { board, air } = await createStandInBoard(path.dirname(options.stateDir));
  const device = await runDevice({ ...options, board });

  async function answerParent() {
    for await (const request of getEachMessage()) {
      await sendMessage({ label: device.label, reply: await air(airRequestSchema.parse(request)) });
    }
  }
  void answerParent();
  return device;
}
