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
  const { status, state, headline, reason, line, tone, icon: Icon } = useBackupSummary();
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
      <View style={styles.words}>
        <Text variant="row" tone={tone} style={styles.phrase}>
          {headline}
        </Text>
        {reason !== null && (
          <Text tone={tone} style={styles.phrase}>
            {reason}
          </Text>
        )}
      </View>
      <ChevronRight size={16} color={ink} />
      {state === 'sending' && (
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${fractionOf(status) * 100}%` }]} />
        </View>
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
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.snug,
  },
  phrase: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  track: {
    position: 'absolute',
    left: radii.control,
    right: radii.control,
    bottom: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  bar: { height: 3, borderRadius: radii.pill, backgroundColor: colors.button },
}));
