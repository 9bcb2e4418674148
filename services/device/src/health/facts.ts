import { basename } from 'node:path';
import { idSchema } from '@hearthroll/contracts';
import type { Context } from '../context';
import { kindOf, placeOf } from '../disks/kinds';
import type { FileFacts } from '../disks/reconcile';
import { findFates } from './queries';

/** The wraps that an account has for as long as it lasts. */
const KEPT_WRAP = /\/keys\/(password|recovery)\.(age|id)$/;

/** The file or phone that a path is named for. */
const idIn = (path: string) => basename(path).replace(/^phone-|\..*/g, '');

export const originalIdsIn = (filePaths: string[]) =>
  filePaths
    .filter((path) => kindOf(path) === 'original')
    .map(idIn)
    .filter((id) => idSchema.safeParse(id).success);

/** Asks the catalog about some files of one account, which were seen on a disk before this call. */
export async function findFacts({ db, catalog }: Context, filePaths: string[]) {
  const { accountId } = placeOf(filePaths[0] ?? '');
  if (!accountId) return (): FileFacts => ({ isPrecious: true });

  const fates = await findFates(db, accountId, filePaths.map(idIn), originalIdsIn(filePaths));
  const buried = new Set(fates.buried);
  const erased = buried.has(accountId) ? 'account' : fates.erasing;
  // Bytes leave the disks only after the journal has their tombstones.
  if (erased && (buried.size > 0 || erased !== 'nothing')) await catalog.settle(accountId);

  return (path: string): FileFacts => {
    const id = idIn(path);
    const isErased =
      erased === 'account' || (erased === 'library' && placeOf(path).area !== 'keys');
    const isPassphrase = KEPT_WRAP.test(path);
    const isNeeded = kindOf(path) === 'original' || isPassphrase || fates.phones.includes(id);
    return {
      isPassphrase,
      checksum: fates.checksums?.[id],
      isCondemned: isErased || buried.has(id),
      // Nothing is thrown away of an account that the database has never heard of.
      isPrecious: isNeeded || erased === null,
    };
  };
}
