/** Lets an import note its steps, and so take each only once. */
import type { ImportMark } from '@hearthroll/contracts';
import { compact } from 'es-toolkit';
import type { Caller, Context } from '../context';
import type { Database } from '../database/tables';
import { findFilesWithProgress } from '../files/queries';
import { findMarks, insertMarks } from './queries';

export type ImportService = ReturnType<typeof createImportService>;

/** A mark for a file that the account lacks has no row. */
async function rowsOf(db: Database, { accountId, key }: Caller, marks: ImportMark[]) {
  const hashKeys = marks.map(({ contentHash }) =>
    contentHash ? key.keyedHash('content', contentHash) : undefined,
  );
  const stored = await findFilesWithProgress(db, accountId, compact(hashKeys));
  const fileIds = new Map(stored.map((file) => [file.hash_key.toString('hex'), file.id]));
  return marks.flatMap((mark, at) => {
    const hashKey = hashKeys[at];
    const file_id = hashKey ? fileIds.get(hashKey.toString('hex')) : null;
    // An imported album's title is a step too, and none starts with a line break.
    const step_key = key.keyedHash('import', `\n${mark.step}`);
    return file_id === undefined ? [] : { mark, row: { account_id: accountId, step_key, file_id } };
  });
}

const identityOf = (row: { file_id: string | null; step_key: Buffer }) =>
  `${row.file_id}/${row.step_key.toString('hex')}`;

export function createImportService({ db, catalog }: Context) {
  return {
    add: (caller: Caller, marks: ImportMark[]) =>
      catalog.commit(caller.accountId, async (tx) => {
        const rows = (await rowsOf(tx, caller, marks)).map(({ row }) => row);
        await insertMarks(tx, rows);
      }),

    /** Those of them that were added before. */
    async find(caller: Caller, marks: ImportMark[]): Promise<ImportMark[]> {
      const asked = await rowsOf(db, caller, marks);
      const fileIds = compact(asked.map(({ row }) => row.file_id));
      const noted = new Set((await findMarks(db, caller.accountId, fileIds)).map(identityOf));
      return asked.filter(({ row }) => noted.has(identityOf(row))).map(({ mark }) => mark);
    },
  };
}
