import { onPhoto, radii, sizes } from '@hearthroll/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { makeStyles, touchStyles, useTheme, type Tone } from '../theme';
import type { Action } from './Button';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  variant?: 'glass' | 'plain' | 'onPhoto';
  tone?: Tone;
  disabled?: boolean;
}

/** `label` is what a screen reader says. */
export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'glass',
  tone,
  disabled,
}: IconButtonProps) {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const plainInk = variant === 'onPhoto' ? onPhoto.text : colors.text;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.plain,
        styles[variant],
        pressed && touchStyles.pressed,
        disabled && touchStyles.disabled,
      ]}
    >
      <Icon size={22} color={tone ? tones[tone].ink : plainInk} />
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  plain: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  glass: {
    backgroundColor: colors.card,
    borderColor: colors.glassBorder,
    borderWidth: 1,
    boxShadow: shadows.row,
  },
  onPhoto: { backgroundColor: onPhoto.shade },
}));
