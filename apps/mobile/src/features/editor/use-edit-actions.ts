import type { Asset, AssetVersion } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import Crop from 'lucide-react-native/icons/crop';
import Scissors from 'lucide-react-native/icons/scissors';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { showError, showToast } from '../../components';
import { assertReachable, useAccountServices, useRefresh } from '../../services';
import type { AssetAction } from '../actions/asset-action';

export const isEdited = (asset: Asset) => asset.currentVersionId !== asset.originalVersionId;

function useAttempt() {
  const { session } = useAccountServices();
  return async (work: () => unknown): Promise<boolean> => {
    try {
      assertReachable(session);
      await work();
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}

/** The viewer's Edit: the photo editor, or the trimmer. */
export function useEdit(asset: Asset) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  return {
    label: t('editor.edit'),
    icon: asset.kind === 'video' ? Scissors : Crop,
    onPress: () => void attempt(() => navigation.navigate('Edit', { asset })),
  };
}

/** Revert to Original. It asks nothing, as Undo makes the same edit again. */
export function useRevert(): AssetAction {
  const { t } = useTranslation();
  const { media } = useAccountServices().session;
  const refresh = useRefresh();
  const attempt = useAttempt();

  async function bringBack(versions: AssetVersion[]) {
    for (const { id, assetId, edit, baseVersionId } of versions) {
      await media.revert(assetId, baseVersionId ?? id);
      if (edit) await media.edit(assetId, { edit, mode: 'replaceThis' });
    }
    await refresh();
  }

  async function revert(assets: Asset[]) {
    const shownBefore: AssetVersion[] = [];
    for (const asset of assets) {
      const { versions, currentVersionId } = await media.listVersions(asset.id);
      shownBefore.push(...versions.filter(({ id }) => id === currentVersionId));
      await media.revert(asset.id);
    }
    await refresh();
    const onPress = () => void attempt(() => bringBack(shownBefore));
    showToast(t('editor.reverted'), { action: { label: t('actions.undo'), onPress } });
  }

  return { label: t('editor.revert'), icon: Undo2, run: (assets) => attempt(() => revert(assets)) };
}
