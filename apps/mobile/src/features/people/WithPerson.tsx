import { hasErrorCode, type Person } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { PeopleNotLoaded } from './PortraitGrid';
import { usePerson } from './queries';

interface WithPersonProps {
  id: string;
  children: (person: Person) => ReactNode;
}

/** Shows a screen for as long as its person is there. Another phone may merge them away. */
export function WithPerson({ id, children }: WithPersonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePerson(id);
  const isGone = hasErrorCode(query.error, 'NOT_FOUND');
  if (query.data && !isGone) return children(query.data);
  return (
    <Screen title={t('people.title')} onBack={() => navigation.goBack()}>
      {isGone ? (
        <EmptyState
          icon={UserRoundX}
          tone="neutral"
          title={t('people.gone.title')}
          message={t('people.gone.message')}
        />
      ) : (
        <PeopleNotLoaded query={query} />
      )}
    </Screen>
  );
}
