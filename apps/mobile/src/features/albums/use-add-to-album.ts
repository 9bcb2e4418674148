import type { AlbumSummary } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { i18n } from '../../i18n';
import { createScreenAnswer } from '../../navigation/screen-answer';
import type { AssetAction } from '../actions/asset-action';

const wasAdded = createScreenAnswer(false);
export const finishAdding = wasAdded.give;

export function tellAdded({ title }: AlbumSummary, count: number): void {
  if (count > 0) showToast(i18n.t('albums.add.done', { count, title }));
  else showToast(i18n.t('albums.add.already', { title }), { tone: 'info' });
}

/** For the person's own assets. */
export function useAddToAlbum(): AssetAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('albums.add.title'),
    icon: ImagePlus,
    run: (assets) =>
      wasAdded.waitAfter(() => {
        navigation.navigate('AddToAlbum', { assetIds: assets.map((asset) => asset.id) });
      }),
  };
}
