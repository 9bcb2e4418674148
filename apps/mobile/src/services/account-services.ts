import {
  createBackupEngine,
  createLibrary,
  type BackupEngine,
  type Library,
  type Session,
} from '@hearthroll/client';
import { createPictureCache, type PictureCache } from '../features/pictures/picture-cache';
import type { Platform } from '../platform/types';
import { scopedStorage } from './scoped-storage';

const ACCOUNTS_PREFIX = 'accounts/';

export interface AccountServices {
  session: Session;
  backup: BackupEngine;
  library: Library;
  pictures: PictureCache;
}

export async function openAccount(platform: Platform, session: Session): Promise<AccountServices> {
  const { media, account } = session;
  const storage = scopedStorage(platform.storage, `${ACCOUNTS_PREFIX}${account.id}/`);
  const backup = await createBackupEngine({
    media,
    files: platform.files,
    source: platform.photos,
    storage,
    intent: 'backup',
    timeZone: () => platform.locale.timeZone(),
  });
  return {
    session,
    backup,
    library: await createLibrary({ media, backup, storage }),
    pictures: createPictureCache({ cache: platform.cache, media, accountId: account.id }),
  };
}

/** Stops all the account's work, and then removes what it kept on this phone. */
export async function closeAccount(platform: Platform, account: AccountServices): Promise<void> {
  await Promise.allSettled([account.backup.stop(), account.library.close()]);
  const storage = scopedStorage(platform.storage, ACCOUNTS_PREFIX);
  await Promise.allSettled([
    storage.getAllKeys().then((keys) => storage.removeMany(keys)),
    account.pictures.clear(),
    platform.background.unschedule(),
    platform.notifier.hideProgress(),
    platform.notifier.cancelReminder(),
  ]);
}
