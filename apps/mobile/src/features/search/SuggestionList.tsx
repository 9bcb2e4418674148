import type { Suggestion } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Text, useTabBarInset } from '../../components';
import { makeStyles, useTheme } from '../../theme';
import { Cover } from './CoverTile';
import { KIND_ICONS } from './kind-icons';

const COVER_SIZE = 44;

interface SuggestionListProps {
  suggestions: Suggestion[];
  /** Leaves half the space for the results under it. */
  compact: boolean;
  onChoose: (text: string) => void;
}

export function SuggestionList({ suggestions, compact, onChoose }: SuggestionListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const paddingBottom = useTabBarInset();
  return (
    <ScrollView
      role="group"
      aria-label={t('search.suggestions')}
      keyboardShouldPersistTaps="handled"
      style={[styles.list, compact && styles.compact]}
      contentContainerStyle={!compact && { paddingBottom }}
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
  list: { flexGrow: 0 },
  compact: { maxHeight: '50%', marginBottom: spacing.snug },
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
