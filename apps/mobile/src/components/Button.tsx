import { radii, sizes, spacing } from '@hearthroll/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { touchStyles, useTheme } from '../theme';
import { Text, TIGHT_TEXT_SCALE } from './Text';

/** A button as data, for the components that draw their own. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  /** What a screen reader says, where the label alone would not tell two buttons apart. */
  spokenLabel?: string;
  variant?: 'primary' | 'secondary' | 'danger' | 'plain';
  compact?: boolean;
  /** In a bar, which has little room for large text. */
  tight?: boolean;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'primary',
  compact,
  tight,
  icon: Icon,
  busy,
  disabled,
  style,
}: ButtonProps) {
  const { colors, tones } = useTheme();
  const { ink, tint } = {
    primary: { ink: colors.buttonLabel, tint: colors.button },
    secondary: tones.info,
    danger: tones.danger,
    plain: { ink: colors.link, tint: 'transparent' },
  }[variant];

  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        { backgroundColor: tint },
        pressed && touchStyles.pressed,
        disabled && touchStyles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        Icon && <Icon size={18} color={ink} />
      )}
      <Text
        variant={compact ? 'row' : 'heading'}
        centered
        maxFontSizeMultiplier={tight ? TIGHT_TEXT_SCALE : undefined}
        style={[styles.label, { color: ink }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.snug,
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.snug,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
