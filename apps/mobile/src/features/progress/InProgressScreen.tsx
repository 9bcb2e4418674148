import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { AccessNotices } from '../backup/AccessNotices';
import { Imports } from '../folders/Imports';
import { DeviceTasks } from './DeviceTasks';
import { Failures } from './Failures';
import { Overview } from './Overview';
import { Uploads } from './Uploads';

export function InProgressScreen({ navigation }: RootScreenProps<'InProgress'>) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('progress.title')}
      onBack={() => navigation.goBack()}
      actions={
        <IconButton
          icon={SlidersHorizontal}
          label={t('progress.backupSettings')}
          onPress={() => navigation.navigate('Backup', undefined, { pop: true })}
        />
      }
    >
      <Overview />
      <AccessNotices />
      {/* Above the rows that come and go, so that Retry holds still under a thumb. */}
      <Failures />
      <Imports />
      <Uploads />
      <DeviceTasks />
    </Screen>
  );
}
