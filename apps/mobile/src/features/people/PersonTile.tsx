import type { Person } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Text, TIGHT_TEXT_SCALE } from '../../components';
import { touchStyles } from '../../theme';
import { Portrait } from './Portrait';

interface PersonTileProps {
  person: Person;
  width: number;
  /** Given for a chip that is switched on and off, which leaves the count out. */
  chosen?: boolean;
  onPress: (person: Person) => void;
}

export function PersonTile({ person, width, chosen, onPress }: PersonTileProps) {
  const { t } = useTranslation();
  const name = person.name ?? t('people.unnamed');
  const count = t('people.photos', { count: person.faceCount });
  const isChip = chosen !== undefined;
  return (
    <Pressable
      role={isChip ? 'checkbox' : 'button'}
      aria-label={`${name}, ${count}`}
      aria-checked={chosen}
      onPress={() => onPress(person)}
      style={({ pressed }) => [styles.tile, { width }, pressed && touchStyles.pressed]}
    >
      <Portrait
        faceId={person.coverFaceId}
        size={width - spacing.snug}
        chosen={chosen || undefined}
      />
      <Text
        variant={isChip ? 'label' : 'row'}
        tone={person.name ? undefined : 'neutral'}
        centered
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        numberOfLines={isChip ? 1 : 2}
        style={styles.name}
      >
        {name}
      </Text>
      {!isChip && (
        <Text tone="neutral" centered maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {count}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center' },
  name: { alignSelf: 'stretch', marginTop: spacing.snug },
});
