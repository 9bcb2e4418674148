import type { AccountKey } from '../vault/account-key';

/** As many as a JavaScript number holds. */
const TERM_BYTES = 6;

/** How the index knows a facet or a word. No two accounts give one the same number. */
export const termOf = (key: AccountKey, text: string) =>
  key.keyedHash('term', text).readUIntBE(0, TERM_BYTES);
