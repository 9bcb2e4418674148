import type { Context, KeyHolder } from '../context';
import { paths } from '../disks/paths';
import { findFileRow } from '../health/queries';
import { authenticate } from '../verification/copies';
import { rewriteOriginal } from './mend';
import { findFileByHash } from './queries';
import type { StoredFile } from './stored-file';

/**
 * Call before `fresh` gives way to a stored file of the same bytes. If there is one, it is whole on
 * every sound disk, and so on at least one, once this resolves.
 */
export async function mendTwin(
  context: Context,
  holder: KeyHolder,
  contentHash: string,
  fresh: StoredFile,
): Promise<void> {
  const { db, mirror } = context;
  const { accountId, key } = holder;
  const twin = await findFileByHash(db, accountId, key.keyedHash('content', contentHash));
  const row = twin && (await findFileRow(db, accountId, twin.id));
  if (!row) return;
  mirror.pair.assertSound();

  const { id, byte_size: size } = row;
  const original = { id, size, path: paths.original(accountId, id), key: key.openFileKey(row) };
  const readings = await Promise.allSettled(
    mirror.pair.allSound.map(({ folder }) =>
      authenticate(folder, key, original, { start: 0, end: size }),
    ),
  );
  if (readings.every(({ status }) => status === 'fulfilled')) return;
  await rewriteOriginal(context, holder, id, fresh.read(0, size));
}
