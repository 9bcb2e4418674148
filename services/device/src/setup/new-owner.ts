import type { AccountService } from '../accounts/service';

export interface NewOwner {
  id: string;
  username: string;
  /** Lost in a power cut. The owner then gets their key at the first sign-in, as members do. */
  password?: string;
}

export async function addNewOwner(accounts: AccountService, { id, username, password }: NewOwner) {
  await accounts.add({ id, username, role: 'owner' });
  if (password) await accounts.createOwner({ username, password });
}
