import type { Role } from '@hearthroll/contracts';
import { openCopy } from '../catalog/copy';
import { openHistory } from '../catalog/history';
import type { Folder } from '../disks/folder';
import { paths } from '../disks/paths';

/** Without a readable catalog, only the id is known. */
export interface DiskAccount {
  id: string;
  username?: string;
  role?: Role;
}

/** A catalog begins with its account's row, and no later one changes what is read here. */
async function identify(folder: Folder, id: string): Promise<DiskAccount> {
  for await (const { entries } of (await openHistory(await openCopy(folder, id))).batches()) {
    const entry = entries.find(({ table }) => table === 'accounts');
    if (!entry || !('put' in entry)) continue;
    const { username, role } = entry.put as DiskAccount;
    return { id, username, role };
  }
  return { id };
}

export async function listDiskAccounts(folder: Folder): Promise<DiskAccount[]> {
  const ids = (await folder.list(paths.accounts).catch(() => undefined)) ?? [];
  return Promise.all(ids.sort().map((id) => identify(folder, id)));
}
