import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { EmptyState, Skeleton } from '../../components';
import { useAccountServices } from '../../services';
import { useLasting } from '../backup/use-lasting';
import { useFeedState } from './use-feed';

export function NotLoaded() {
  const { t } = useTranslation();
  const { feed, session } = useAccountServices();
  const isOffline = useLasting(useFeedState((state) => state.isOutOfReach));
  if (!isOffline) return <Skeleton shape="rows" />;

  function onPress() {
    session.reconnect();
    void feed.refresh();
  }
  return (
    <EmptyState
      tone="warning"
      icon={WifiOff}
      title={t('errors.DEVICE_UNREACHABLE')}
      message={t('feed.offlineEmpty')}
      action={{ label: t('common.tryAgain'), onPress }}
    />
  );
}

export function NoFriends() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isKnown = useFeedState(({ source }) => source !== 'nothing');
  if (!isKnown) return <NotLoaded />;
  return (
    <EmptyState
      icon={HeartHandshake}
      title={t('feed.noFriends.title')}
      message={t('feed.noFriends.message')}
      action={{ label: t('feed.pair.title'), onPress: () => navigation.navigate('PairFriend') }}
    />
  );
}
