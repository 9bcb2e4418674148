import type { Person } from '@hearthroll/contracts';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Shelf } from '../search/Shelf';
import { useVisionStatus } from '../vision/use-vision';
import { PersonTile } from './PersonTile';
import { useShelf } from './queries';

const CHIP_WIDTH = 80;
const limit = 20;

interface PeopleRowProps {
  selectedIds: string[];
  onToggle: (person: Person) => void;
}

/** The People chips of the Search tab. There are none while face recognition is off. */
export function PeopleRow(props: PeopleRowProps) {
  const { data: status } = useVisionStatus({ subscribed: useIsFocused() });
  return status?.faceRecognition ? <Chips {...props} /> : null;
}

function Chips({ selectedIds, onToggle }: PeopleRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: familiar } = useShelf('familiar', { limit });
  const isEveryoneNew = familiar?.length === 0;
  const { data: seenOnce } = useShelf('seenOnce', { limit, enabled: isEveryoneNew });
  const seeAll = {
    label: t('people.seeAll'),
    spokenLabel: t('people.seeAllPeople'),
    onPress: () => navigation.navigate('People'),
  };
  return (
    <Shelf title={t('people.title')} action={seeAll}>
      {((isEveryoneNew ? seenOnce : familiar) ?? []).map((person) => (
        <PersonTile
          key={person.id}
          person={person}
          width={CHIP_WIDTH}
          chosen={selectedIds.includes(person.id)}
          onPress={onToggle}
        />
      ))}
    </Shelf>
  );
}
