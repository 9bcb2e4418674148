import type { Role } from '@hearthroll/contracts';
import type { Catalog } from './catalog/catalog';
import type { Database } from './database/tables';
import type { Folder } from './disks/folder';
import type { Mirror } from './disks/mirror';
import type { Log } from './log';
import type { Profile } from './profile';
import type { Traffic } from './traffic';
import type { AccountKey } from './vault/account-key';
import type { Vault } from './vault/vault';

/** What every service is built on. */
export interface Context {
  deviceId: string;
  profile: Profile;
  bootMedium: Folder;
  db: Database;
  mirror: Mirror;
  vault: Vault;
  catalog: Catalog;
  traffic: Traffic;
  log: Log;
  now: () => number;
}

/** An account whose key is open: for a caller, or for work done on their behalf. */
export interface KeyHolder {
  accountId: string;
  key: AccountKey;
}

/** Someone who showed both a token and a phone key. */
export interface Caller extends KeyHolder {
  phoneId: string;
  username: string;
  role: Role;
}

/** Someone who showed only a token. They may try a password or recovery code, and no more. */
export interface Visitor {
  accountId: string;
  username: string;
  role: Role;
  hasKey: boolean;
  token: string;
}
