import { readdir, realpath, statfs } from 'node:fs/promises';
import type { SetupDisk } from '@hearthroll/contracts';
import { asyncNoop, compact, uniqBy } from 'es-toolkit';
import type { DiskCare } from './care';
import { paths } from './paths';

async function describe(dir: string): Promise<SetupDisk> {
  const { blocks, bsize } = await statfs(dir);
  const holds = (await readdir(dir)).includes(paths.deviceKey) ? 'hearthroll' : 'nothing';
  return { id: await realpath(dir), name: dir, sizeBytes: blocks * bsize, holds };
}

/**
 * For disks that are mounted already. Nothing is ever erased, so there is nothing to confirm:
 * labelling refuses a folder that is not empty.
 */
export function offerFolders(dirs: readonly string[]): DiskCare {
  return {
    async list() {
      const found = await Promise.all(dirs.map((dir) => describe(dir).catch(() => undefined)));
      return uniqBy(compact(found), ({ id }) => id);
    },
    prepare: asyncNoop,
    examine: (dir) =>
      describe(dir).then(
        ({ holds, ...disk }) => ({ ...disk, serial: null, smart: null }),
        () => null,
      ),
    remount: asyncNoop,
  };
}
