import type { Database } from '../database/tables';

export async function isOwnersPhone(db: Database, phoneId: string): Promise<boolean> {
  const account = await db
    .selectFrom('phones')
    .innerJoin('accounts', 'accounts.id', 'phones.account_id')
    .select('role')
    .where('phones.id', '=', phoneId)
    .executeTakeFirst();
  return account?.role === 'owner';
}
