import { MAX_SEARCH_LENGTH } from '@hearthroll/contracts';
import { radii, sizes, spacing, typeScale } from '@hearthroll/design-tokens';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../components';
import { makeStyles, useTheme } from '../../theme';

interface SearchFieldProps {
  value: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
  /** Given while there are words or chips to clear. */
  onClear?: () => void;
}

export function SearchField({ value, onChange, onSubmit, onClear }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.pill, isFocused && styles.focused]}>
      <Search size={20} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={t('search.field')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        value={value}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {onClear && (
        <IconButton
          icon={CircleX}
          label={t('search.clear')}
          variant="plain"
          tone="neutral"
          onPress={onClear}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    paddingLeft: spacing.card,
    paddingRight: spacing.tight,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.row,
  },
  focused: { borderColor: colors.button },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: 10,
    color: colors.text,
    fontSize: typeScale.lead.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
