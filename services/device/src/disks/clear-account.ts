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

/** Only those that are known to be erased. The database may never have heard of another. */
export function clearErasedAccounts(mirror: Mirror, erased: { id: string }[]): Promise<void> {
  return mirror.each(async (folder) => {
    for (const name of (await folder.list(paths.accounts)) ?? []) {
      if (erased.some(({ id }) => id === name))
        await folder.removeTree(`${paths.accounts}/${name}`);
    }
    await folder.removeIfEmpty(paths.accounts);
  });
}
