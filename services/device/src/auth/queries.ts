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

export async function saveLastToken(db: Database, phoneId: string, tokenHash: Buffer) {
  await sql`
    insert into phone_tokens select id, ${tokenHash} from phones where id = ${phoneId}
    on conflict (phone_id) do update set token_hash = excluded.token_hash`.execute(db);
}

export async function deletePhone(tx: Database, accountId: string, phoneId: string) {
  await sql`
    with gone as (delete from phones where id = ${phoneId} and account_id = ${accountId} returning *)
    insert into tombstones (id, account_id, kind) select id, account_id, 'phone' from gone
  `.execute(tx);
}
