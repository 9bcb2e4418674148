import type { Suggestion } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Text } from '../../components';
import { makeStyles, useTheme } from '../../theme';
import { Cover } from './CoverTile';
import { KIND_ICONS } from './kind-icons';

const COVER_SIZE = 44;

interface SuggestionListProps {
  suggestions: Suggestion[];
  onChoose: (text: string) => void;
}

export function SuggestionList({ suggestions, onChoose }: SuggestionListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <ScrollView
      role="group"
      aria-label={t('search.suggestions')}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    >
      {suggestions.map(({ kind, text, detail, cover }) => {
        const Icon = KIND_ICONS[kind];
        const note = detail ?? t(`search.kind.${kind}`);
        return (
          <Pressable
            key={text}
            role="button"
            aria-label={`${text}, ${note}`}
            onPress={() => onChoose(text)}
            style={({ pressed }) => [styles.row, pressed && styles.pressed]}
          >
            <Cover cover={cover} icon={Icon} size={COVER_SIZE} />
            <View style={styles.words}>
              <Text variant="heading" numberOfLines={2}>
                {text}
              </Text>
              <Text tone="neutral" numberOfLines={1}>
                {note}
              </Text>
            </View>
            <Icon size={18} color={colors.inputOutline} />
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { flexGrow: 0, maxHeight: '50%' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
  },
  pressed: { backgroundColor: colors.inset },
  words: { flex: 1 },
}));
