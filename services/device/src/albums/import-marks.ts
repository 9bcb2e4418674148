/** Lets an import note its other steps as those for albums are noted, and so take each only once. */
import type { ImportMark } from '@hearthroll/contracts';
import type { Caller, Context } from '../context';
import type { Database } from '../database/tables';
import { findFilesWithProgress } from '../files/queries';
import { findImportRows, insertImportRows } from './imports';

/** A mark for a file that the account lacks has no row. */
async function rowsOf(db: Database, { accountId, key }: Caller, marks: ImportMark[]) {
  const keyed = marks.map((mark) => ({
    mark,
    hashKey: key.keyedHash('content', mark.contentHash),
  }));
  const stored = await findFilesWithProgress(
    db,
    accountId,
    keyed.map(({ hashKey }) => hashKey),
  );
  const fileIds = new Map(stored.map((file) => [file.hash_key.toString('hex'), file.id]));
  return keyed.flatMap(({ mark, hashKey }) => {
    const file_id = fileIds.get(hashKey.toString('hex'));
    // No album's title starts with a line break.
    const title_key = key.keyedHash('import', `\n${mark.step}`);
    return file_id ? { mark, row: { account_id: accountId, title_key, file_id } } : [];
  });
}

const identityOf = (row: { file_id: string; title_key: Buffer }) =>
  row.file_id + row.title_key.toString('hex');

export function createImportMarks({ db, catalog }: Pick<Context, 'db' | 'catalog'>) {
  return {
    add: (caller: Caller, marks: ImportMark[]) =>
      catalog.commit(caller.accountId, async (tx) => {
        const rows = (await rowsOf(tx, caller, marks)).map(({ row }) => row);
        if (rows.length > 0) await insertImportRows(tx, rows);
      }),

    /** Those of them that were added before. */
    async find(caller: Caller, marks: ImportMark[]): Promise<ImportMark[]> {
      const asked = await rowsOf(db, caller, marks);
      const rows = await findImportRows(
        db,
        asked.map(({ row }) => row.file_id),
      );
      const noted = new Set(rows.map(identityOf));
      return asked.filter(({ row }) => noted.has(identityOf(row))).map(({ mark }) => mark);
    },
  };
}
