import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';

export function NoFriends() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={HeartHandshake}
      title={t('feed.noFriends.title')}
      message={t('feed.noFriends.message')}
      action={{ label: t('feed.pair.title'), onPress: () => navigation.navigate('PairFriend') }}
    />
  );
}
