import { sizes, spacing } from '@hearthroll/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { makeStyles, touchStyles, useTheme, type Tone } from '../theme';
import { Beside } from './Beside';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface RowContent {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
  disabled?: boolean;
}

interface RowProps extends RowContent {
  /** Takes the place of the chevron that a row with `onPress` has. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'switch' | 'checkbox' | 'radio';
  checked?: boolean;
}

export function Row({
  icon,
  tone,
  title,
  subtitle,
  disabled,
  trailing,
  onPress,
  role = 'button',
  checked,
}: RowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Beside end={trailing ?? (onPress && <ChevronRight size={18} color={colors.inputOutline} />)}>
        <Text variant="row">{title}</Text>
        {subtitle !== undefined && <Text tone="neutral">{subtitle}</Text>}
      </Beside>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        pressed && styles.pressed,
        disabled && touchStyles.disabled,
      ]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: sizes.row,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
  },
  pressed: { backgroundColor: colors.inset },
}));
