import type { Asset } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useTranslation } from 'react-i18next';
import type { AssetAction } from '../actions/asset-action';

export const countEarlier = (asset: Asset) =>
  asset.parts.filter((part) => part.role === 'earlier').length;

/** Earlier versions outlast their folder, and a phone's edit is kept while it does not show. */
export const hasHistory = (asset: Asset) =>
  asset.folderId !== null ||
  countEarlier(asset) > 0 ||
  asset.parts.some(({ id, role }) => role === 'edit' && id !== asset.currentPartId);

/** For one of the person's own assets. */
export function useVersionHistory(): AssetAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('folders.versions.title'),
    icon: RotateCcwClock,
    async run([asset]) {
      if (asset) navigation.navigate('Versions', { assetId: asset.id });
      return true;
    },
  };
}
