import { difference, partition } from 'es-toolkit';
import type { Mirror } from './mirror';
import { paths } from './paths';

/** Removes all that is in an account's folder but what is `kept`. Its keys go first. */
export function clearAccount(mirror: Mirror, accountId: string, kept: ('catalog' | 'keys')[]) {
  const home = `${paths.accounts}/${accountId}`;
  return mirror.each(async (folder) => {
    const names = difference((await folder.list(home)) ?? [], kept);
    for (const name of partition(names, (name) => name === 'keys').flat()) {
      await folder.removeTree(`${home}/${name}`);
    }
  });
}

export function clearAllAccounts(mirror: Mirror): Promise<void> {
  return mirror.each((folder) => folder.removeTree(paths.accounts));
}
