import { MAX_POST_ASSETS } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import type { AssetAction } from '../actions/asset-action';

/** For the account's own assets, from the viewer or a selection. */
export function useShareToFeed(): AssetAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('feed.shareToFeed'),
    icon: MessageCircleHeart,
    async run(assets) {
      const fits = assets.length <= MAX_POST_ASSETS;
      if (fits) navigation.navigate('FeedCompose', { assets });
      else showToast(t('feed.compose.tooMany', { limit: MAX_POST_ASSETS }), { tone: 'warning' });
      return fits;
    },
  };
}
