import { type Account, HearthrollError } from '@hearthroll/contracts';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database, Tables } from '../database/tables';

type Accounts = Tables['accounts'];

function toAccount(row: Selectable<Accounts>): Account {
  return {
    id: row.id,
    username: row.username,
    role: row.role,
    keyId: row.key_id,
    faceRecognition: row.face_recognition,
    recoveryCodeSaved: row.key_id !== null && row.sealed === null,
    emptied: row.emptied,
    createdAt: row.created_at.toISOString(),
  };
}

const byId = (db: Database, id: string) =>
  db.selectFrom('accounts').selectAll().where('id', '=', id);

export async function findAccount(db: Database, id: string): Promise<Account | undefined> {
  const row = await byId(db, id).executeTakeFirst();
  return row && toAccount(row);
}

/** Rejects unless the account is there and its person may use it. */
export async function getActiveAccount(db: Database, id: string): Promise<Account> {
  const row = await byId(db, id).executeTakeFirst();
  if (!row) throw new HearthrollError('ACCOUNT_UNKNOWN', 'This device has no such account.');
  if (row.erasing) {
    throw new HearthrollError('ERASURE_UNDER_WAY', "This account's data is being erased.");
  }
  if (row.disabled_at) {
    throw new HearthrollError('ACCOUNT_DISABLED', "The device's owner has removed this account.");
  }
  return toAccount(row);
}

export async function findOwner(db: Database): Promise<Account | undefined> {
  const owners = db.selectFrom('accounts').selectAll().where('role', '=', 'owner');
  const row = await owners.orderBy('created_at').executeTakeFirst();
  return row && toAccount(row);
}

export async function listAccountIds(db: Database): Promise<string[]> {
  return (await db.selectFrom('accounts').select('id').execute()).map(({ id }) => id);
}

export async function getAccount(db: Database, id: string): Promise<Account> {
  return toAccount(await byId(db, id).executeTakeFirstOrThrow());
}

export async function findSealedRecoveryCode(db: Database, id: string): Promise<Buffer | null> {
  return (await byId(db, id).executeTakeFirstOrThrow()).sealed;
}

export async function insertAccount(tx: Database, account: Insertable<Accounts>): Promise<void> {
  await tx
    .insertInto('accounts')
    .values(account)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

export async function updateAccount(tx: Database, id: string, change: Updateable<Accounts>) {
  const update = tx.updateTable('accounts').set(change).where('id', '=', id).returningAll();
  return toAccount(await update.executeTakeFirstOrThrow());
}
