import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { difference, partition } from 'es-toolkit';
import type { Folder } from './folder';
import type { Mirror } from './mirror';
import { paths } from './paths';

/** One branch at a time, so that a large library does not hold up everyone else's reads. */
async function removeTree(folder: Folder, path: string): Promise<void> {
  for (const branch of [...((await folder.list(path).catch(() => [])) ?? []), '']) {
    await rm(join(folder.root, path, branch), { recursive: true, force: true });
  }
  await folder.flushName(path);
}

/** Removes all that is in an account's folder but what is `kept`. Its keys go first. */
export function clearAccount(mirror: Mirror, accountId: string, kept: ('catalog' | 'keys')[]) {
  const home = `${paths.accounts}/${accountId}`;
  return mirror.each(async (folder) => {
    const names = difference((await folder.list(home)) ?? [], kept);
    for (const name of partition(names, (name) => name === 'keys').flat()) {
      await removeTree(folder, `${home}/${name}`);
    }
  });
}

export function clearAllAccounts(mirror: Mirror): Promise<void> {
  return mirror.each((folder) => removeTree(folder, paths.accounts));
}
