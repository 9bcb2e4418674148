import { radii, sizes, spacing } from '@hearthroll/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { Text, TIGHT_TEXT_SCALE, type Action } from '../../components';
import { makeStyles, touchStyles, useTheme } from '../../theme';

/** One of a row of equal buttons, each with its icon over its label. */
export function QuickAction({ icon: Icon, label, onPress }: Action & { icon: LucideIcon }) {
  const { ink } = useTheme().tones.info;
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.action, pressed && touchStyles.pressed]}
    >
      <Icon size={20} color={ink} />
      <Text variant="label" tone="info" centered maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
    minHeight: sizes.row,
    paddingVertical: spacing.snug,
    borderRadius: radii.control,
    backgroundColor: tones.info.tint,
  },
}));
