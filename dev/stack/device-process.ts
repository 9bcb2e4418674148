import path from 'node:path';
import { execaNode } from 'execa';
import { REPO_ROOT } from '../stack-info';

const CLOSE_TIMEOUT_MS = 15_000;

export interface DeviceSettings {
  databaseUrl: string;
  stateDir: string;
  diskDirs: [string, string];
  port: number;
  relayUrl: string;
  functionsUrl: string;
  tunnelPort?: number;
  linkPort?: number;
  updateSource?: { url: string; publicKey: string };
}

/** Starts the device in a process of its own, so that its memory can be measured. */
export async function startDeviceProcess(settings: DeviceSettings, flags: string[] = []) {
  const child = execaNode(path.join(import.meta.dirname, 'device-entry.ts'), flags, {
    cwd: REPO_ROOT,
    nodeOptions: ['--import', 'tsx'],
    ipcInput: settings,
    stdio: ['ignore', 'inherit', 'inherit'],
    // Out of Ctrl-C's reach, so that it and its workers are stopped in order.
    detached: true,
    forceKillAfterDelay: CLOSE_TIMEOUT_MS,
    reject: false,
  });
  const id = await child.getOneMessage().catch(() => {
    throw new Error('The device did not start.');
  });
  return {
    id: id as string,
    pid: child.pid as number,
    ended: child.then(() => undefined),
    ask: async (message: object): Promise<unknown> =>
      (await Promise.all([child.getOneMessage(), child.sendMessage(message)]))[0],
    async stop() {
      child.kill();
      await child;
    },
  };
}
