import { peopleShelfSchema, type PeopleShelf, type Person } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import EyeOff from 'lucide-react-native/icons/eye-off';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components';
import { PersonTile } from './PersonTile';
import { PortraitGrid } from './PortraitGrid';
import { useShelf } from './queries';
import { Segments } from './Segments';

interface PeopleShelvesProps {
  without?: string;
  header?: ReactNode;
  onPress: (person: Person) => void;
}

/** Everyone in the library: the familiar, those seen once, and the hidden. */
export function PeopleShelves({ without, header, onPress }: PeopleShelvesProps) {
  const { t } = useTranslation();
  const [shelf, setShelf] = useState<PeopleShelf>('familiar');
  return (
    <PortraitGrid
      key={shelf}
      list={useShelf(shelf)}
      without={without}
      header={
        <View style={styles.header}>
          {header}
          <Segments
            options={peopleShelfSchema.options}
            value={shelf}
            labelOf={(each) => t(`people.shelves.${each}.label`)}
            onChange={setShelf}
          />
        </View>
      }
      empty={
        <EmptyState
          icon={shelf === 'hidden' ? EyeOff : UsersRound}
          title={t(without ? 'people.nobodyElse' : `people.shelves.${shelf}.none`)}
          message={t(`people.shelves.${shelf}.about`)}
        />
      }
      render={(person, width) => <PersonTile person={person} width={width} onPress={onPress} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.card, paddingTop: spacing.snug, paddingBottom: spacing.tight },
});
