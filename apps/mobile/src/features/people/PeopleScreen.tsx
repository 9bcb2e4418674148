import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice, Screen } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { PeopleShelves } from './PeopleShelves';

export function PeopleScreen({ navigation }: RootScreenProps<'People'>) {
  const { t } = useTranslation();
  const count = useStore(
    useAccountServices().session.live,
    ({ connection, tasks }) =>
      connection === 'online' &&
      tasks.find(({ kind, state }) => kind === 'faces' && state === 'running')?.remaining,
  );
  return (
    <Screen scroll={false} title={t('people.title')} onBack={() => navigation.goBack()}>
      <PeopleShelves
        header={count ? <Notice icon={ScanFace} message={t('people.looking', { count })} /> : null}
        onPress={({ id }) => navigation.navigate('Person', { id })}
      />
    </Screen>
  );
}
