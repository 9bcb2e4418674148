import type { Context } from '../context';
import { paths } from '../disks/paths';
import { walk } from '../disks/survey';
import { originalIdsIn } from './facts';
import { buryFiles, findUnnamedAmong } from './queries';

/**
 * For a library that is being erased. An original that no row names, as after a power cut, would
 * leave no tombstone, and a disk that is away could then bring it back.
 */
export async function buryUnnamedOriginals({ db, mirror, catalog }: Context, accountId: string) {
  for await (const { files } of walk(mirror.pair, `${paths.accounts}/${accountId}/originals`)) {
    const fileIds = await findUnnamedAmong(db, originalIdsIn(files));
    if (fileIds.length === 0) continue;
    await catalog.commit(accountId, (tx) => buryFiles(tx, accountId, fileIds));
  }
}
