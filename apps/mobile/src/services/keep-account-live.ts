import { focusManager } from '@tanstack/react-query';
import { isEqual, noop } from 'es-toolkit';
import { AppState } from 'react-native';
import { showError } from '../components/Toasts';
import { clearWithdrawnPictures } from '../features/albums/relatives-pictures';
import { startAutomaticBackup } from '../features/backup/automatic-backup';
import { clearGonePictures } from '../features/feed/clear-gone-pictures';
import { keepImporting } from '../features/folders/attend-imports';
import type { Platform, Unsubscribe } from '../platform/types';
import type { AccountServices } from './account-services';
import { getAppServices } from './app-services';

function goLive(platform: Platform, account: AccountServices | null): Unsubscribe {
  if (!account) return noop;
  const { session, library, pictures } = account;

  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') session.reconnect();
  });
  const stops = [
    () => appState.remove(),
    platform.network.onChange(() => session.reconnect()),
    session.live.subscribe((live, before) => {
      const isBack = live.connection === 'online' && before.connection !== 'online';
      if (isBack) pictures.retry();
      if (isBack || !isEqual(live.mark, before.mark)) void library.refresh();
    }),
    clearWithdrawnPictures(account),
    session.listen(),
    clearGonePictures(account),
    account.feed.follow(),
    account.feed.onRefused(showError),
    keepImporting({ platform, ...account }),
    startAutomaticBackup({ platform, ...account }),
  ];
  return () => stops.forEach((stop) => stop());
}

/**
 * Follows the device and backs up, for whoever is signed in, until the returned function is
 * called. A sign-out stops all of it at once, before the account's files are removed.
 */
export function keepAccountLive(platform: Platform): Unsubscribe {
  const { account } = getAppServices(platform);
  let stop = goLive(platform, account.getState());
  const unsubscribe = account.subscribe((current) => {
    stop();
    stop = goLive(platform, current);
  });
  return () => {
    unsubscribe();
    stop();
  };
}
