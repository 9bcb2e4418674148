import type { Asset } from '@hearthroll/contracts';
import { compact } from 'es-toolkit';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useAccountServices } from '../../services';
import { useAddToAlbum } from '../albums/use-add-to-album';
import { useCorrections } from '../corrections/use-corrections';
import { useShareToFeed } from '../feed/use-share-to-feed';
import { isEdited, useRevert } from '../editor/use-edit-actions';
import { hasHistory, useVersionHistory } from '../folders/use-version-history';
import type { AssetAction } from './asset-action';
import { useAssetActions } from './use-asset-actions';

/** What the viewer and a selection offer under More. */
export function useMoreActions(assets: Asset[]) {
  const { t } = useTranslation();
  const { saveToPhone } = useAssetActions();
  const shareToFeed = useShareToFeed();
  const { account } = useAccountServices().session;
  const areOwn = assets.every(({ accountId }) => accountId === account.id);
  const [addToAlbum, versionHistory] = [useAddToAlbum(), useVersionHistory()];
  const revert = useRevert();
  const corrections = Object.values(useCorrections());
  const actions: AssetAction[] = compact([
    areOwn && addToAlbum,
    areOwn && shareToFeed,
    areOwn && assets.length === 1 && assets.every(hasHistory) && versionHistory,
    { label: t('actions.saveToPhone'), icon: Download, run: saveToPhone },
    ...(areOwn ? corrections : []),
    areOwn && assets.every(isEdited) && revert,
  ]);
  return actions;
}
