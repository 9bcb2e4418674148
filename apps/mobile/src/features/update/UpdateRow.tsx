import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../components';
import { updateStepAt } from './step';
import { useUpdate } from './use-update';

export function UpdateRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, progress } = useUpdate();
  const isOnOffer = progress === null && status?.check === 'available';

  return (
    <Row
      icon={Download}
      title={t('update.title')}
      subtitle={
        progress === null
          ? status && t(`update.headline.${status.check}`, { version: status.release?.version })
          : t(`update.steps.${updateStepAt(progress)}`)
      }
      trailing={isOnOffer ? <Badge tone="info" label={t('update.new')} /> : undefined}
      onPress={() => navigation.navigate('DeviceUpdate')}
    />
  );
}
