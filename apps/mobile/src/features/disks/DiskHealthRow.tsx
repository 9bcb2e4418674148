import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../components';
import { useDiskNews } from './use-disks';

export function DiskHealthRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const news = useDiskNews();
  const count = news?.damagedCount ?? 0;
  return (
    <Row
      icon={HardDrive}
      tone={count > 0 ? 'danger' : undefined}
      title={t('disks.title')}
      subtitle={count > 0 ? t('disks.damaged.count', { count }) : t('disks.summary')}
      trailing={news?.isFull ? <Badge tone="warning" label={t('disks.space.full')} /> : undefined}
      onPress={() => navigation.navigate('DiskHealth')}
    />
  );
}
