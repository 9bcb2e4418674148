import { spacing } from '@hearthroll/design-tokens';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../theme';

/** Fills the space of whatever is still on its way. */
export function Loading({ label }: { label?: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      aria-label={label ?? t('common.loading')}
      size="large"
      color={colors.button}
      style={styles.space}
    />
  );
}

const styles = StyleSheet.create({ space: { flexGrow: 1, padding: spacing.section } });
