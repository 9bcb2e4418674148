import {
  createBackupEngine,
  createFeed,
  createCameraImports,
  createLibrary,
  type BackupEngine,
  type Feed,
  type CameraImports,
  type Library,
  type Session,
} from '@hearthroll/client';
import { accountFolder } from '../features/pictures/cache-folders';
import { createPictureCache, type PictureCache } from '../features/pictures/picture-cache';
import type { Platform } from '../platform/types';
import { createSavedAnswers, type SavedAnswers } from './saved-answers';
import { createSavedPages, type SavedPages } from './saved-pages';
import { scopedStorage, type ScopedStorage } from './scoped-storage';

/** Names an account from its sign-out until nothing of it is left, in case the app is killed. */
const LEAVING_KEY = 'app/leaving-account';

export interface AccountServices {
  session: Session;
  backup: BackupEngine;
  imports: CameraImports;
  feed: Feed;
  library: Library;
  answers: SavedAnswers;
  pages: SavedPages;
  pictures: PictureCache;
  /** The account's own part of the phone's storage, which goes when it signs out. */
  storage: ScopedStorage;
}

const storageOf = (platform: Platform, accountId: string) =>
  scopedStorage(platform.storage, `accounts/${accountId}/`);

export function openAccount(platform: Platform, session: Session): AccountServices {
  const { media, account } = session;
  const storage = storageOf(platform, account.id);
  const answers = createSavedAnswers(storage, session);
  const pages = createSavedPages(storage, session);
  const backup = createBackupEngine({
    media,
    files: platform.files,
    source: platform.photos,
    storage,
    intent: 'backup',
    startsOff: account.emptied,
    timeZone: () => platform.locale.timeZone(),
  });
  return {
    session,
    backup,
    feed: createFeed(platform, session, storage),
    imports: createCameraImports({
      media,
      picker: platform.picker,
      storage: scopedStorage(storage, 'imports/'),
      timeZone: () => platform.locale.timeZone(),
    }),
    storage,
    library: createLibrary({
      media,
      backup,
      storage,
      onDeltas: (deltas) => pages.follow(deltas).then(() => answers.follow(deltas)),
    }),
    answers,
    pages,
    pictures: createPictureCache({ cache: platform.cache, media, accountId: account.id }),
  };
}

/** One step that fails holds up no other, and is tried again at the next launch. */
async function erase(platform: Platform, accountId: string): Promise<void> {
  const storage = storageOf(platform, accountId);
  const results = await Promise.allSettled([
    storage.getAllKeys().then((keys) => storage.removeMany(keys)),
    platform.cache.remove(accountFolder(accountId)),
  ]);
  await Promise.allSettled([
    platform.background.unschedule(),
    platform.notifier.hideProgress(),
    platform.notifier.cancelReminder(),
  ]);
  if (results.every(({ status }) => status === 'fulfilled')) {
    await platform.storage.removeMany([LEAVING_KEY]);
  }
}

/** Stops all the account's work, and then removes what it kept on this phone. */
export async function closeAccount(
  platform: Platform,
  { session, backup, imports, feed, library, pictures, storage }: AccountServices,
): Promise<void> {
  await Promise.allSettled([
    platform.storage.setMany({ [LEAVING_KEY]: session.account.id }),
    backup.stop(),
    imports.close(),
    feed.close(),
    library.close(),
    pictures.clear(),
  ]);
  // An answer that arrives later must not be saved behind the erasure.
  storage.close();
  await erase(platform, session.account.id);
}

export async function finishInterruptedSignOut(platform: Platform): Promise<void> {
  const accountId = (await platform.storage.getMany([LEAVING_KEY]))[LEAVING_KEY];
  if (accountId) await erase(platform, accountId);
}
