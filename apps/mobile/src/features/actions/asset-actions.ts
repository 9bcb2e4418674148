import { hasErrorCode, HearthrollError, type Asset, type AssetPart } from '@hearthroll/contracts';
import { sumBy } from 'es-toolkit';
import { showError, showToast } from '../../components';
import { describeError, i18n } from '../../i18n';
import type { Platform } from '../../platform/types';
import type { AccountServices } from '../../services/account-services';
import { filesToSave, fileToShare } from './outgoing-files';
import { beginTransfer, transferProgress } from './transfer';

/** Android's sheet closes before the chosen app has read its files, so they stay a while. */
export const SHARED_COPY_LIFETIME_MS = 15 * 60_000;

/** Says itself how it went, and never rejects. Resolves to whether all of it was done. */
type Action<More extends unknown[] = []> = (assets: Asset[], ...more: More) => Promise<boolean>;

export interface AssetActions {
  share: Action;
  /** With a part of the one asset, such as the RAW beside a JPEG, it saves that instead. */
  saveToPhone: Action<[part?: AssetPart]>;
  setFavourite: Action<[on: boolean]>;
  /** To Recently deleted, with Undo. */
  remove: Action;
  /** Out of Recently deleted. */
  restore: Action;
  /** From Recently deleted, for good. Ask first. */
  purge: Action;
}

export function createAssetActions(
  { cache, photos, sharing }: Pick<Platform, 'cache' | 'photos' | 'sharing'>,
  { session, library }: Pick<AccountServices, 'session' | 'library'>,
): AssetActions {
  const { media } = session;
  const source = { cache, media, accountId: session.account.id };

  function action<More extends unknown[] = []>(work: Action<More>): Action<More> {
    return async (assets, ...more) => {
      if (assets.length === 0) return false;
      try {
        // Refused here, since a request that timed out could still take effect later.
        if (session.live.getState().connection === 'offline') {
          session.reconnect();
          throw new HearthrollError('DEVICE_UNREACHABLE', 'Device unreachable');
        }
        return await work(assets, ...more);
      } catch (error) {
        showError(error);
        return false;
      }
    };
  }

  async function change(assets: Asset[], send: (ids: string[]) => Promise<void>) {
    try {
      await send(assets.map(({ id }) => id));
    } catch (error) {
      // A long list goes in batches, of which the first may have landed.
      void library.refresh();
      throw error;
    }
    await library.refresh();
  }

  const share = action(async (assets) => {
    if (transferProgress.getState()) return false;
    const files = assets.map(fileToShare);
    const totalBytes = sumBy(files, ({ byteSize }) => byteSize);
    const transfer = beginTransfer({
      ...source,
      purpose: 'share',
      count: files.length,
      totalBytes,
    });
    try {
      const copies = [];
      for (const file of files) {
        copies.push({ uri: await transfer.download(file), mimeType: file.mimeType });
      }
      transfer.hideProgress();
      await sharing.shareFiles(copies);
    } catch (error) {
      transfer.hideProgress();
      await transfer.removeCopies();
      throw error;
    }
    setTimeout(() => void transfer.removeCopies(), SHARED_COPY_LIFETIME_MS);
    return true;
  });

  const saveToPhone = action(async (assets, part?: AssetPart) => {
    if (transferProgress.getState()) return false;
    const items = assets.map((asset) => filesToSave(asset, part));
    const count = items.length;
    const totalBytes = sumBy(items, (item) => item.file.byteSize + (item.clip?.byteSize ?? 0));
    const transfer = beginTransfer({ ...source, purpose: 'save', count, totalBytes });
    let saved = 0;
    try {
      // One at a time, so that the phone needs spare room for only one copy.
      for (const { kind, file, clip } of items) {
        const uri = await transfer.download(file);
        await photos.save({ uri, kind, motionUri: clip && (await transfer.download(clip)) });
        saved += 1;
        await transfer.removeCopies();
      }
      showToast(i18n.t('actions.saved', { count }));
    } catch (error) {
      await transfer.removeCopies();
      if (saved === 0) throw error;
      const tally = i18n.t('actions.savedSome', { saved, total: count });
      if (hasErrorCode(error, 'CANCELLED')) showToast(tally, { tone: 'info' });
      else showToast(`${tally} ${describeError(error)}`, { tone: 'danger' });
    } finally {
      transfer.hideProgress();
    }
    return saved === count;
  });

  const setFavourite = action(async (assets, on: boolean) => {
    await change(assets, (ids) => media.setFavourite(ids, on));
    return true;
  });

  const restore = action(async (assets) => {
    await change(assets, (ids) => media.restore(ids));
    showToast(i18n.t('actions.restored', { count: assets.length }));
    return true;
  });

  const remove = action(async (assets) => {
    await change(assets, (ids) => media.delete(ids));
    showToast(i18n.t('actions.removed', { count: assets.length }), {
      action: { label: i18n.t('actions.undo'), onPress: () => void restore(assets) },
    });
    return true;
  });

  const purge = action(async (assets) => {
    await media.purge(assets.map(({ id }) => id));
    showToast(i18n.t('actions.purged', { count: assets.length }));
    return true;
  });

  return { share, saveToPhone, setFavourite, remove, restore, purge };
}
