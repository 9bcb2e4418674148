import { type Insertable, sql } from 'kysely';
import type { Database, Tables } from '../database/tables';

export function findPhone(db: Database, phoneId: string) {
  return db
    .selectFrom('phones')
    .leftJoin('phone_tokens', 'phone_id', 'id')
    .select(['account_id', 'token_hash'])
    .where('id', '=', phoneId)
    .executeTakeFirst();
}

export async function insertPhone(tx: Database, phone: Insertable<Tables['phones']>) {
  await tx.insertInto('phones').values(phone).execute();
}

export function listPhones(db: Database, accountId: string) {
  return db
    .selectFrom('phones')
    .leftJoin('phone_tokens', 'phone_id', 'id')
    .select(['id', 'sealed', 'created_at', 'seen_at'])
    .where('account_id', '=', accountId)
    .orderBy('created_at', 'desc')
    .execute();
}

export async function saveLastCall(db: Database, phoneId: string, tokenHash: Buffer, at: Date) {
  await sql`
    insert into phone_tokens (phone_id, token_hash, seen_at)
    select id, ${tokenHash}, ${at} from phones where id = ${phoneId}
    on conflict (phone_id) do update set token_hash = excluded.token_hash, seen_at = excluded.seen_at
  `.execute(db);
}

export async function saveLastSeen(db: Database, phoneId: string, at: Date) {
  await db
    .updateTable('phone_tokens')
    .set({ seen_at: at })
    .where('phone_id', '=', phoneId)
    .execute();
}

export async function deletePhone(tx: Database, accountId: string, phoneId: string) {
  await sql`
    with gone as (delete from phones where id = ${phoneId} and account_id = ${accountId} returning *)
    insert into tombstones (id, account_id, kind) select id, account_id, 'phone' from gone
  `.execute(tx);
}
