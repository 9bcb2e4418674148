import type { KnownFile } from '@hearthroll/contracts';
import type { Context, KeyHolder } from '../context';
import { findHoldUp } from '../health/hold-up';
import { findDamagedHashes } from '../health/queries';
import { lookUpFiles } from './known-files';

/** What the catalog knows of these files, as far as the disks bear it out. */
export async function lookUp(context: Context, holder: KeyHolder, contentHashes: string[]) {
  const { accountId, key } = holder;
  const files = await lookUpFiles(context, holder, contentHashes);
  const stored = files.filter((file) => file.state !== 'deleted');
  if (stored.length === 0) return files;

  const hashKeyOf = (file: KnownFile) => key.keyedHash('content', file.contentHash);
  const damaged = await findDamagedHashes(context.db, accountId, () => stored.map(hashKeyOf));
  const isWaiting = (file: KnownFile) => file.state === 'processing';
  const heldUpBy = stored.some(isWaiting) ? await findHoldUp(context.mirror) : undefined;
  return files
    .filter(
      (file) =>
        damaged.size === 0 ||
        file.state === 'deleted' ||
        !damaged.has(hashKeyOf(file).toString('hex')),
    )
    .map((file): KnownFile => (heldUpBy && isWaiting(file) ? { ...file, heldUpBy } : file));
}
