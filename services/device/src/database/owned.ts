/** A row of one account. */
export interface Owned {
  id: string;
  account_id: string;
}
