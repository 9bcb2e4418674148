/** Everything that an account keeps in the cache lies under this, so signing out removes it all. */
export function accountFolder(accountId: string): string {
  return `accounts/${accountId}`;
}
