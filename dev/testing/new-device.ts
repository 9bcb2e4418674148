import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runDevice } from '@hearthroll/device';
import { createStandInBoard } from '../stand-ins/board';
import { startTestDevice } from './device';

/** The real server as it comes out of its box, on a stand-in board. */
export async function startNewTestDevice(overrides?: Parameters<typeof startTestDevice>[0]) {
  const boardDir = await mkdtemp(join(tmpdir(), 'hearthroll-board-'));
  const standIn = await createStandInBoard(boardDir);
  let label = { name: '', code: '' };
  const device = await startTestDevice(overrides, async (options) => {
    const running = await runDevice({ ...options, board: standIn.board });
    label = running.label;
    return { ...running, addAccount: () => Promise.reject(new Error('Setup adds the owner.')) };
  });
  return {
    ...device,
    ...standIn,
    label,
    /** Puts a copy of another device's disk in the place of one of its own. */
    plugIn: (id: string, from: string) => cp(from, standIn.diskDir(id), { recursive: true }),
    async stop() {
      await device.stop();
      await rm(boardDir, { recursive: true, force: true });
    },
  };
}
