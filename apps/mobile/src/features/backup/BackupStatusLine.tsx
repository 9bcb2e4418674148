import { radii, sizes, spacing } from '@hearthroll/design-tokens';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '../../components';
import { makeStyles, touchStyles, useTheme } from '../../theme';
import { fractionOf } from './backup-state';
import { useBackupSummary } from './use-backup-summary';

/** The line atop the Library. Its bar lies over its lower edge, so the grid below never jumps. */
export function BackupStatusLine() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, state, line, tone, icon: Icon } = useBackupSummary();
  const { ink, tint } = useTheme().tones[tone];
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      aria-label={line}
      accessibilityHint={t('backup.line.hint')}
      onPress={() => navigation.navigate('InProgress', undefined, { pop: true })}
      style={({ pressed }) => [
        styles.line,
        { backgroundColor: tint },
        pressed && touchStyles.pressed,
      ]}
    >
      <Icon size={18} color={ink} />
      <Text variant="row" tone={tone} style={styles.words}>
        {line}
      </Text>
      <ChevronRight size={16} color={ink} />
      {state === 'sending' && (
        <View style={[styles.bar, { width: `${fractionOf(status) * 100}%` }]} />
      )}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.snug,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.tight,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  words: { flex: 1, fontVariant: ['tabular-nums'] },
  bar: { position: 'absolute', left: 0, bottom: 0, height: 3, backgroundColor: colors.button },
}));
