import { assertReachable, type LocalItem, type TimelineItem } from '@hearthroll/client';
import { hasErrorCode, HearthrollError, type Asset, type AssetPart } from '@hearthroll/contracts';
import { sumBy } from 'es-toolkit';
import { showError, showToast } from '../../components';
import { describeError, i18n } from '../../i18n';
import type { Platform } from '../../platform/types';
import type { AccountServices } from '../../services/account-services';
import { filesToSave, fileToShare, safeFileName } from './outgoing-files';
import { beginTransfer, transferProgress, type Transfer } from './transfer';

/** Android's sheet closes before the chosen app has read its files, so they stay a while. */
export const SHARED_COPY_LIFETIME_MS = 15 * 60_000;

/** Says itself how it went, and never rejects. Resolves to whether all of it was done. */
type Action<More extends unknown[] = [], Item = Asset> = (
  items: Item[],
  ...more: More
) => Promise<boolean>;

export interface AssetActions {
  /** From this phone's own copy, where the device has none or is out of reach. */
  share: Action<[], Pick<TimelineItem, 'asset' | 'local'>>;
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
  { cache, files, photos, sharing }: Pick<Platform, 'cache' | 'files' | 'photos' | 'sharing'>,
  { session, library }: Pick<AccountServices, 'session' | 'library'>,
  refresh = () => library.refresh(),
): AssetActions {
  const { media } = session;
  const source = { cache, media, accountId: session.account.id };

  const isOffline = () => session.live.getState().connection === 'offline';

  function action<More extends unknown[] = [], Item = Asset>(
    work: Action<More, Item>,
    needsDevice: (item: Item) => boolean = () => true,
  ): Action<More, Item> {
    return async (items, ...more) => {
      if (items.length === 0) return false;
      try {
        if (items.some(needsDevice)) assertReachable(session);
        return await work(items, ...more);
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
      void refresh();
      throw error;
    }
    await refresh();
  }

  async function copyFromPhone(transfer: Transfer, { localId, kind, byteSize }: LocalItem) {
    const parts = await files.listParts(localId);
    // As of an asset, the edit is shared rather than what it cropped away.
    const part = parts.find(({ role }) => role === 'edit') ?? parts[0];
    if (!part) throw new HearthrollError('FILE_MISSING', 'It has no file behind it.');
    const file = { name: safeFileName(part.fileName), byteSize: byteSize ?? 0 };
    const uri = await transfer.copy(file, (path, signal) =>
      photos.copyToCache(part.ref, path, signal),
    );
    return { uri, mimeType: kind === 'video' ? 'video/*' : 'image/*' };
  }

  const shareItems: AssetActions['share'] = async (items) => {
    if (transferProgress.getState()) return false;
    const outgoing = items.flatMap(({ asset, local }) =>
      asset && !isOffline() ? fileToShare(asset) : (local ?? []),
    );
    const totalBytes = sumBy(outgoing, ({ byteSize }) => byteSize ?? 0);
    const transfer = beginTransfer({
      ...source,
      purpose: 'share',
      count: items.length,
      totalBytes,
    });
    try {
      const copies = [];
      for (const file of outgoing) {
        copies.push(
          'localId' in file
            ? await copyFromPhone(transfer, file)
            : { uri: await transfer.download(file), mimeType: file.mimeType },
        );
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
  };
  const share = action(shareItems, ({ local }) => !local);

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
