import { type Asset, type AssetVersion, changesPicture } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import Crop from 'lucide-react-native/icons/crop';
import Scissors from 'lucide-react-native/icons/scissors';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { useAccountServices } from '../../services';
import type { AssetAction } from '../actions/asset-action';
import { useChange } from '../actions/use-change';

/** A removed location outlasts Revert, so it counts only over a phone's edit. */
export const isEdited = (asset: Asset) =>
  asset.edit && !changesPicture(asset.edit)
    ? asset.parts.some(({ id, role }) => role === 'edit' && id !== asset.currentPartId)
    : asset.currentVersionId !== asset.originalVersionId;

/** The viewer's Edit: the photo editor, or the trimmer. */
export function useEdit(asset: Asset) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { attempt } = useChange();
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
  const { tryChange } = useChange();

  async function bringBack(versions: AssetVersion[]) {
    for (const { id, assetId, edit, baseVersionId } of versions) {
      await media.revert(assetId, baseVersionId ?? id);
      if (edit) await media.edit(assetId, { edit, mode: 'replaceThis' });
    }
  }

  async function revert(assets: Asset[]) {
    const shownBefore: AssetVersion[] = [];
    for (const asset of assets) {
      const { versions, currentVersionId } = await media.listVersions(asset.id);
      shownBefore.push(...versions.filter(({ id }) => id === currentVersionId));
      await media.revert(asset.id);
    }
    const onPress = () => void tryChange(() => bringBack(shownBefore));
    showToast(t('editor.reverted'), { action: { label: t('actions.undo'), onPress } });
  }

  return {
    label: t('editor.revert'),
    icon: Undo2,
    run: (assets) => tryChange(() => revert(assets)),
  };
}
