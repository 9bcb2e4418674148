import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components';
import { useAccountServices } from '../../services';
import { SetupSteps } from './SetupSteps';

/** Settings' way in, for the owner, whose phone stays signed in throughout. */
export function RestoreDeviceRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon={ArchiveRestore}
      title={t('setup.restore.row')}
      subtitle={t('setup.restore.rowDetail')}
      onPress={() => navigation.navigate('RestoreDevice')}
    />
  );
}

export function RestoreDeviceScreen() {
  return <SetupSteps session={useAccountServices().session} />;
}
