import type { Insertable, Selectable } from 'kysely';
import type { Database, Tables } from '../database/tables';

export type UploadRow = Selectable<Tables['uploads']>;

const ofAccount = (db: Database, accountId: string) =>
  db.selectFrom('uploads').where('account_id', '=', accountId);

export function findUpload(db: Database, accountId: string, uploadId: string) {
  return ofAccount(db, accountId).selectAll().where('id', '=', uploadId).executeTakeFirst();
}

export async function countOtherUploads(db: Database, accountId: string, hashKey: Buffer) {
  const { count } = await ofAccount(db, accountId)
    .where('hash_key', '!=', hashKey)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** The same bytes continue the same upload, under the newest sender's name and dates. */
export function upsertUpload(db: Database, upload: Insertable<Tables['uploads']>) {
  return db
    .insertInto('uploads')
    .values(upload)
    .onConflict((conflict) =>
      conflict
        .columns(['account_id', 'hash_key', 'byte_size'])
        .doUpdateSet({ sealed: upload.sealed, touched_at: upload.touched_at, mends: upload.mends }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function touchUpload(db: Database, uploadId: string, at: Date): Promise<void> {
  await db.updateTable('uploads').set({ touched_at: at }).where('id', '=', uploadId).execute();
}

export async function deleteUpload(db: Database, uploadId: string): Promise<void> {
  await db.deleteFrom('uploads').where('id', '=', uploadId).execute();
}

/** Ends the upload of the file's id. Resolves to false if the account has those bytes already. */
export async function turnIntoFile(tx: Database, file: Insertable<Tables['files']>) {
  const inserted = await tx
    .with('ended', (db) => db.deleteFrom('uploads').where('id', '=', file.id))
    .insertInto('files')
    .values(file)
    .onConflict((conflict) => conflict.columns(['account_id', 'hash_key']).doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted !== undefined;
}

export function findUploadsUntouchedSince(db: Database, since: Date) {
  return db
    .selectFrom('uploads')
    .select(['id', 'account_id'])
    .where('touched_at', '<', since)
    .execute();
}
