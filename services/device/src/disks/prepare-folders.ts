import { realpath, statfs } from 'node:fs/promises';
import type { SetupDisk } from '@hearthroll/contracts';
import { asyncNoop, compact, uniqBy } from 'es-toolkit';
import type { DiskTools } from '../setup/board';

async function describe(dir: string): Promise<SetupDisk> {
  const { blocks, bsize } = await statfs(dir);
  return { id: await realpath(dir), name: dir, sizeBytes: blocks * bsize, holds: 'nothing' };
}

/**
 * For disks that are mounted already. Nothing is ever erased, so there is nothing to confirm:
 * labelling refuses a folder that is not empty.
 */
export function offerFolders(dirs: readonly string[]): DiskTools {
  return {
    async list() {
      const found = await Promise.all(dirs.map((dir) => describe(dir).catch(() => undefined)));
      return uniqBy(compact(found), ({ id }) => id);
    },
    prepare: asyncNoop,
  };
}
