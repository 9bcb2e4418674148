import type { Person } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { PeopleShelves } from './PeopleShelves';
import { Prompt } from './Prompt';
import { useMerge } from './use-merge';
import { WithPerson } from './WithPerson';

export function MergePersonScreen({ route }: RootScreenProps<'MergePerson'>) {
  return <WithPerson id={route.params.id}>{(person) => <Choice person={person} />}</WithPerson>;
}

function Choice({ person }: { person: Person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { question, ask } = useMerge(person, () => navigation.isFocused() && navigation.goBack());
  return (
    <Screen scroll={false} title={t('people.merge.title')} onBack={() => navigation.goBack()}>
      <PeopleShelves
        without={person.id}
        header={<Prompt faceId={person.coverFaceId} text={t('people.merge.prompt')} />}
        onPress={ask}
      />
      {question}
    </Screen>
  );
}
