import { MAX_UNFINISHED_UPLOADS } from '@hearthroll/contracts';
import { type Insertable, type Selectable, sql } from 'kysely';
import { PREPARED } from '../database/prepared';
import type { Database, Tables } from '../database/tables';

export type UploadRow = Selectable<Tables['uploads']>;

export function findUpload(db: Database, accountId: string, uploadId: string) {
  return db
    .selectFrom('uploads')
    .selectAll()
    .where('account_id', '=', accountId)
    .where('id', '=', uploadId)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
}

/**
 * The same bytes continue the same upload, under the newest sender's name and dates. Resolves to
 * its id, or to undefined if the account has too many others.
 */
export async function upsertUpload(db: Database, upload: UploadRow) {
  const { id, account_id, hash_key, byte_size, sealed, touched_at, mends } = upload;
  const { rows } = await sql<{ id: string }>`
    insert into uploads (id, account_id, hash_key, byte_size, sealed, touched_at, mends)
    select ${id}, ${account_id}, ${hash_key}, ${byte_size}, ${sealed}, ${touched_at}, ${mends}
    where ${MAX_UNFINISHED_UPLOADS} > (
      select count(*) from uploads where account_id = ${account_id} and hash_key <> ${hash_key}
    )
    on conflict (account_id, hash_key, byte_size) do update
    set sealed = excluded.sealed, touched_at = excluded.touched_at, mends = excluded.mends
    returning id ${PREPARED}`.execute(db);
  return rows[0]?.id;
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
    .modifyEnd(PREPARED)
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
